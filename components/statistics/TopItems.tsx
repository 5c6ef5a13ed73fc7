import type { ReactNode } from 'react';

import { formatDecimal } from '@/lib/money';
import type { PeriodStatistics } from '@/lib/statistics/periodStatistics';
import { useLocale } from '@/locales/useLocale';

import { ItemTile } from '../illustrations/ItemTile';
import { Card } from '../ui/Card';
import { ProportionBar } from '../ui/charts/ProportionBar';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

export function TopItems({ topItems }: Pick<PeriodStatistics, 'topItems'>): ReactNode {
  const { t, language } = useLocale();
  const maxQuantity = Math.max(...topItems.map((item) => item.quantity));
  return (
    <Section variant="heading" title={t('statistics.topItems')}>
      <Card gap="lg">
        {topItems.map(({ itemId, name, illustration, quantity, salesCents }) => (
          <Row key={itemId} gap="md">
            <ItemTile illustration={illustration} size={52} />
            <Column grow gap="xs">
              <ValueRow
                variant="strong"
                label={name}
                value={`${formatDecimal(quantity, 0, language)} ×`}
              />
              <ProportionBar fraction={quantity / maxQuantity} />
              <Text variant="caption" color="muted">
                {t('statistics.itemSales', { salesCents })}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
