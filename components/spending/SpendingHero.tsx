import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { MonthlyTotals } from '@/types/spending';

import { Illustration } from '../illustrations/Illustration';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SpendingHeroProps {
  title: string;
  totals: MonthlyTotals;
  onShowOrders: () => void;
  onShowSavings: () => void;
}

/** In a narrower window, a three-digit sum needs the card's whole width. */
const MIN_WIDTH_FOR_ILLUSTRATION = 360;

/** One month's sum and savings. */
export function SpendingHero({
  title,
  totals,
  onShowOrders,
  onShowSavings,
}: SpendingHeroProps): ReactNode {
  const { t, language } = useLocale();
  const hasIllustration = useWindowDimensions().width >= MIN_WIDTH_FOR_ILLUSTRATION;
  const { orderCount, spentCents, savedCents } = totals;
  return (
    <Card gradient="hero" role="group" aria-label={title}>
      <Column>
        <Row>
          <Column grow>
            <Text variant="label" color="cream">
              {title}
            </Text>
            <Text variant="display" numeric numberOfLines={1} adjustsFontSizeToFit>
              {formatEuros(spentCents, language)}
            </Text>
          </Column>
          {hasIllustration && <Illustration name="cappuccino" size={68} />}
        </Row>
        <Text variant="support" color="cream">
          {orderCount === 0
            ? t('spending.noOrders')
            : t('spending.orderSummary', {
                count: orderCount,
                averageCents: Math.round(spentCents / orderCount),
              })}
        </Text>
      </Column>
      <Row wrap>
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
      </Row>
    </Card>
  );
}
