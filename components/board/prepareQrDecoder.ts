/** iOS and Android decode QR codes natively, so there is nothing to load. */
export async function prepareQrDecoder(): Promise<void> {}
