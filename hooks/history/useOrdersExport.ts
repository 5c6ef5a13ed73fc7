import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useUser } from '@/contexts/UserContext';
import { getBerlinDate } from '@/lib/berlinTime';
import { createOrdersCsv } from '@/lib/history/ordersCsv';
import { useLocale } from '@/locales/useLocale';
import { fetchAllPastOrders } from '@/services/history/pastOrders';
import { shareTextFile } from '@/services/shareFile';
import { getNow } from '@/store/clockStore';

export function useOrdersExport(
  onError: (error: Error) => void,
): UseMutationResult<void, Error, void> {
  const userId = useUser().id;
  const { t } = useLocale();
  return useMutation({
    mutationFn: async () => {
      const orders = await fetchAllPastOrders(userId);
      const fileName = t('historyExport.fileName', { date: getBerlinDate(getNow()) });
      await shareTextFile(fileName, createOrdersCsv(orders, t), 'text/csv');
    },
    onError,
  });
}
