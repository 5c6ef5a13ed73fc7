import { openAuthSessionAsync } from 'expo-web-browser';

export const APPROVAL_PLATFORM = 'native';

const RETURN_URL = 'vorbohne://payment-return';

// The library rejects a second session, which a double tap would start.
let openSession: Promise<unknown> | null = null;

/** Resolves when PayPal's page has closed. Only the server knows whether the customer approved. */
export async function openApprovalPage(approvalUrl: string, _webAppUrl: string): Promise<void> {
  openSession ??= openAuthSessionAsync(approvalUrl, RETURN_URL).finally(() => {
    openSession = null;
  });
  await openSession;
}

/** On a phone the page covers the app, so it has closed before the customer can tap anything. */
export function closeApprovalPage(): void {}
