import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import type { MonthlyBalance } from '@/types/statistics';

import { callFunction } from './firebase/callFunction';
import { type LiveQuery, watchDocuments } from './firebase/liveQuery';

/** One document a month, oldest first. All are needed, since any of them can hold a correction. */
export function watchMonthlyBalances(cafeId: string): LiveQuery<MonthlyBalance[]> {
  return watchDocuments({ path: collectionPaths.settlements(cafeId), orderBy: { month: 'asc' } });
}

export function settleStatement(
  input: CallableInput<'settleStatement'>,
): Promise<CallableResponse<'settleStatement'>> {
  return callFunction('settleStatement', input);
}
