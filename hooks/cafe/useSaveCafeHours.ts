import type { CallableInput } from '@/lib/api/callables';
import { saveCafeHours } from '@/services/cafeEditor';

import { type CafeSave, useCafeSave } from './useCafeSave';

export function useSaveCafeHours(): CafeSave<CallableInput<'saveCafeHours'>> {
  return useCafeSave(saveCafeHours);
}
