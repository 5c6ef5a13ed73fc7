import { getBerlinMonth, HOUR_MS } from '@/lib/berlinTime';

import { useNow } from '../useNow';

export function useCurrentMonth(): string {
  return getBerlinMonth(useNow(HOUR_MS));
}
