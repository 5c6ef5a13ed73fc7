import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useLocale } from '@/locales/useLocale';

/** Explains the chime, and links to the board, when an order arrives behind another screen. */
export function useNewOrderToast(newTicketCount: number): void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const previousCount = useRef(0);

  useEffect(() => {
    const hasIncreased = newTicketCount > previousCount.current;
    previousCount.current = newTicketCount;
    if (!hasIncreased || navigation.isFocused()) return;
    showToast({
      title: t('board.newOrders', { count: newTicketCount }),
      tone: 'accent',
      icon: 'notifications',
      action: {
        label: t('board.show'),
        onPress: () => navigation.navigate('OperatorTabs', { screen: 'Board' }, { pop: true }),
      },
    });
  }, [newTicketCount, navigation, t]);
}
