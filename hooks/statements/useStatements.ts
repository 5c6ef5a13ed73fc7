import { getBerlinMonth, MINUTE_MS } from '@/lib/berlinTime';
import { listStatements, type Statement } from '@/lib/statements/statements';
import { watchMonthlyBalances } from '@/services/statements';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';
import { useNow } from '../useNow';

/** A café's monthly statements, starting with the current month's. */
export function useStatements(cafeId: string | undefined): LiveResult<Statement[]> {
  const currentMonth = getBerlinMonth(useNow(MINUTE_MS));
  const query = useLiveQuery(cafeId ? watchMonthlyBalances(cafeId) : null);
  return { ...query, data: query.data && listStatements(query.data, currentMonth) };
}
