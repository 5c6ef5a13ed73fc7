import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { MonthlyTotals } from '@/types/spending';

import { Button } from '../ui/Button';
import { AmountCard } from '../wallet/AmountCard';

interface SpendingHeroProps {
  title: string;
  totals: MonthlyTotals;
  onShowOrders: () => void;
  onShowSavings: () => void;
}

/** One month's sum and savings. */
export function SpendingHero({
  title,
  totals,
  onShowOrders,
  onShowSavings,
}: SpendingHeroProps): ReactNode {
  const { t, language } = useLocale();
  const { orderCount, spentCents, savedCents } = totals;
  const caption =
    orderCount === 0
      ? t('spending.noOrders')
      : t('spending.orderSummary', {
          count: orderCount,
          averageCents: Math.round(spentCents / orderCount),
        });
  return (
    <View role="group" aria-label={title}>
      <AmountCard
        label={title}
        amount={formatEuros(spentCents, language)}
        caption={caption}
        illustration="cappuccino"
      >
        <Button
          variant="light"
          size="small"
          label={t('spending.showOrders')}
          disabled={orderCount === 0}
          onPress={onShowOrders}
        />
        <Button
          variant="shaded"
          size="small"
          label={t('history.saved', { savedCents })}
          disabled={savedCents === 0}
          onPress={onShowSavings}
        />
      </AmountCard>
    </View>
  );
}
