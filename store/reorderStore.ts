import { create } from 'zustand';

import type { ReorderProposal } from '@/lib/history/reorderProposal';

/** Pending until it has a `proposal` or an `error`. */
interface ReorderAttempt {
  /** The screen that started the attempt. No other screen shows it. */
  routeKey: string;
  pendingOrderId?: string;
  proposal?: ReorderProposal;
  error?: Error;
}

/** Not component state: a list can remount the pressed card while its attempt is pending. */
export const useReorderStore = create<{ attempt: ReorderAttempt | null }>(() => ({
  attempt: null,
}));

export function setReorderAttempt(attempt: ReorderAttempt | null): void {
  useReorderStore.setState({ attempt });
}
