import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { getPeriodStart } from '@/lib/history/spending';
import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { MonthlyTotals } from '@/types/spending';

import { Card } from '../ui/Card';
import { type ChartColumn, ColumnChart } from '../ui/charts/ColumnChart';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useIsWide } from '../ui/useIsWide';

interface SpendingChartProps {
  months: MonthlyTotals[];
  lastMonth: string;
  selectedMonth: string;
  hasEarlierPeriod: boolean;
  hasLaterPeriod: boolean;
  onSelectMonth: (month: string) => void;
  onShiftPeriod: (direction: -1 | 1) => void;
  /** The period's figures, below the columns. */
  children: ReactNode;
}

export function SpendingChart({
  months,
  lastMonth,
  selectedMonth,
  hasEarlierPeriod,
  hasLaterPeriod,
  onSelectMonth,
  onShiftPeriod,
  children,
}: SpendingChartProps): ReactNode {
  const { t, language } = useLocale();
  const axisLabelLength = useIsWide() ? 3 : 1;
  const formatMonth = (month: string): string =>
    `${formatDate(month, 'monthShort', language)} ${month.slice(0, 4)}`;
  const columns = months.map(({ month, spentCents }): ChartColumn => ({
    key: month,
    value: spentCents,
    axisLabel: formatDate(month, 'month', language).slice(0, axisLabelLength),
    description: `${formatDate(month, 'monthYear', language)}: ${formatEuros(spentCents, language)}`,
  }));

  return (
    <Card>
      <Row>
        <Text role="heading" aria-level={2} variant="strong" grow>
          {formatMonth(getPeriodStart(lastMonth))} – {formatMonth(lastMonth)}
        </Text>
        {(hasEarlierPeriod || hasLaterPeriod) && (
          <>
            <IconButton
              icon="chevron-back"
              label={t('spending.earlierMonths')}
              disabled={!hasEarlierPeriod}
              onPress={() => onShiftPeriod(-1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('spending.laterMonths')}
              disabled={!hasLaterPeriod}
              onPress={() => onShiftPeriod(1)}
            />
          </>
        )}
      </Row>
      <ColumnChart
        label={t('spending.byMonth')}
        columns={columns}
        selectedKey={selectedMonth}
        onSelect={onSelectMonth}
        height={112}
      />
      <Row align="stretch">{children}</Row>
    </Card>
  );
}
