import { type ReactNode, useState } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { rankCafes } from '@/lib/history/spending';
import { useLocale } from '@/locales/useLocale';
import type { MonthlyTotals } from '@/types/spending';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CafeSpendingRow } from './CafeSpendingRow';

interface SpendingByCafeProps {
  monthTotals: MonthlyTotals;
  periodTotals: MonthlyTotals;
  onShowOrders: (filter: { cafeId: string; month: string }) => void;
}

export function SpendingByCafe({
  monthTotals,
  periodTotals,
  onShowOrders,
}: SpendingByCafeProps): ReactNode {
  const { t, language } = useLocale();
  const [scope, setScope] = useState<'month' | 'period'>('month');
  const totals = scope === 'month' ? monthTotals : periodTotals;
  const cafes = rankCafes(totals);

  return (
    <Section variant="heading" title={t('spending.byCafe')}>
      <SegmentedControl
        label={t('spending.period')}
        value={scope}
        onChange={setScope}
        options={[
          { value: 'month', label: formatDate(monthTotals.month, 'month', language) },
          { value: 'period', label: t('spending.twelveMonths') },
        ]}
      />
      <ListGroup>
        {cafes.map((cafe) => (
          <CafeSpendingRow
            key={cafe.id}
            cafe={cafe}
            totalCents={totals.spentCents}
            onPress={() => onShowOrders({ cafeId: cafe.id, month: totals.month })}
          />
        ))}
        {cafes.length === 0 && (
          <ListRow icon="cafe-outline" tone="muted" title={t('spending.noOrders')} />
        )}
      </ListGroup>
    </Section>
  );
}
