import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';

export const APPROVAL_PLATFORM = 'web';

function isPopupBlocked(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';
}

/** Resolves when PayPal's popup has closed, and at once if the browser blocks it. */
export async function openApprovalPage(approvalUrl: string, webAppUrl: string): Promise<void> {
  // The library does not raise a popup that is still open behind this window.
  closeApprovalPage();
  try {
    await openAuthSessionAsync(approvalUrl, `${webAppUrl}/payment-return`);
  } catch (error) {
    if (!isPopupBlocked(error)) throw error;
  }
}

export function closeApprovalPage(): void {
  dismissAuthSession();
}
