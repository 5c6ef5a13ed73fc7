import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { formatAccountExport } from '@/lib/account/formatAccountExport';
import { getBerlinDate } from '@/lib/berlinTime';
import { callFunction } from '@/services/firebase/callFunction';
import { shareTextFile } from '@/services/shareFile';

export function useDataExport(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const accountExport = await callFunction('exportAccountData', {});
      const fileName = `vorbohne-${getBerlinDate(accountExport.exportedAt)}.json`;
      await shareTextFile(fileName, formatAccountExport(accountExport), 'application/json');
    },
  });
}
