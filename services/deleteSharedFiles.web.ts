/** In a browser, exports are downloads, of which the app keeps no copy. */
export function deleteSharedFiles(): void {}
