/** Rejects in a browser without the Web Share API, which reports a dismissal as `AbortError`. */
export async function shareMessage(message: string): Promise<void> {
  try {
    await navigator.share({ text: message });
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  }
}
