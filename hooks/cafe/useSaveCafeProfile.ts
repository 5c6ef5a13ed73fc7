import type { CallableInput } from '@/lib/api/callables';
import { saveCafeProfile } from '@/services/cafeEditor';

import { type CafeSave, useCafeSave } from './useCafeSave';

export function useSaveCafeProfile(
  onError: (error: Error) => void,
): CafeSave<CallableInput<'saveCafeProfile'>> {
  return useCafeSave(saveCafeProfile, onError);
}
