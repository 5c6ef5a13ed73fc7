import { type ReactNode, useState } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { DailyTotals } from '@/types/statistics';

import { Card } from '../ui/Card';
import { ColumnChart } from '../ui/charts/ColumnChart';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const DAYS_PER_WEEK = 7;
const DATE_LABEL_COUNT = 3;

/** Revenue and orders by day. Both charts show the figures of one selected day. */
export function DailyCharts({ days }: { days: readonly DailyTotals[] }): ReactNode {
  const { t, language } = useLocale();
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const selectedDay = days[selectedIndex];
  if (!selectedDay) return null;

  const getAxisLabel = (date: string, index: number): string | undefined => {
    if (days.length <= DAYS_PER_WEEK) return formatDate(date, 'weekdayShort', language);
    const interval = Math.round(days.length / DATE_LABEL_COUNT);
    const isLabelled = index % interval === Math.floor(interval / 2);
    return isLabelled ? formatDate(date, 'dayMonth', language) : undefined;
  };

  const charts = [
    {
      title: t('statistics.revenueByDay'),
      field: 'revenueCents',
      formatValue: (cents: number) => formatEuros(cents, language),
    },
    { title: t('statistics.ordersByDay'), field: 'orderCount', formatValue: String },
  ] as const;

  return (
    <Card gap="lg">
      {/* The columns of a long period are too narrow for a thumb. */}
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('statistics.previousDay')}
          haptic="tick"
          disabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <Text variant="rowTitle" align="center" aria-live="polite" grow>
          {formatDate(selectedDay.date, 'weekdayDayMonth', language)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('statistics.nextDay')}
          haptic="tick"
          disabled={selectedIndex === days.length - 1}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </Row>
      {charts.map(({ title, field, formatValue }) => (
        <Section
          key={field}
          title={title}
          trailing={<Text variant="heading">{formatValue(selectedDay[field])}</Text>}
        >
          <ColumnChart
            label={title}
            height={96}
            columns={days.map((day, index) => ({
              key: String(index),
              value: day[field],
              axisLabel: getAxisLabel(day.date, index),
              description: `${formatDate(day.date, 'dayMonth', language)}: ${formatValue(day[field])}`,
            }))}
            selectedKey={String(selectedIndex)}
            onSelect={(key) => setSelectedIndex(Number(key))}
          />
        </Section>
      ))}
    </Card>
  );
}
