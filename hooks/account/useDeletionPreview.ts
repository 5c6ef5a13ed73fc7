import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DeletionPreview } from '@/lib/api/accounts';
import { callFunction } from '@/services/firebase/callFunction';

/** Reloads when the screen regains focus, for example after the user has cancelled a payout. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: () => callFunction('previewAccountDeletion', {}),
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
