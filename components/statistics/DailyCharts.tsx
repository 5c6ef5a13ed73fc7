import { type ReactNode, useState } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { DailyTotals } from '@/types/statistics';

import { Card } from '../ui/Card';
import { ColumnChart } from '../ui/charts/ColumnChart';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { PeriodStepper } from './PeriodStepper';

const DAYS_PER_WEEK = 7;
const DATE_LABEL_COUNT = 3;

/** Revenue and orders by day. Both charts show the figures of one selected day. */
export function DailyCharts({ days }: { days: readonly DailyTotals[] }): ReactNode {
  const { t, language } = useLocale();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days.at(-1);
  if (!selectedDay) return null;
  const selectedIndex = days.indexOf(selectedDay);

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
      <PeriodStepper
        unit="day"
        title={formatDate(selectedDay.date, 'weekdayDayMonth', language)}
        previous={days[selectedIndex - 1]?.date}
        next={days[selectedIndex + 1]?.date}
        onSelect={setSelectedDate}
      />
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
              key: day.date,
              value: day[field],
              axisLabel: getAxisLabel(day.date, index),
              description: `${formatDate(day.date, 'dayMonth', language)}: ${formatValue(day[field])}`,
            }))}
            selectedKey={selectedDay.date}
            onSelect={setSelectedDate}
          />
        </Section>
      ))}
    </Card>
  );
}
