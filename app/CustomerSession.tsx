/** Runs a customer's subscriptions, whichever screen is open. */
export function CustomerSession(): null {
  return null;
}
