import { type ReactNode, useState } from 'react';

import { toClockTime } from '@/lib/berlinTime';
import type { PeriodStatistics } from '@/lib/statistics/periodStatistics';
import { useLocale } from '@/locales/useLocale';

import { Card } from '../ui/Card';
import { ColumnChart } from '../ui/charts/ColumnChart';
import { Section } from '../ui/Section';
import { useIsWide } from '../ui/useIsWide';
import { ValueRow } from '../ui/ValueRow';

const AXIS_LABEL_INTERVAL_HOURS = 3;

function formatHour(hour: number): string {
  return `${toClockTime(hour * 60)}–${toClockTime((hour + 1) * 60)}`;
}

/** Orders by pickup hour. The busiest hour is selected until the user selects another. */
export function BusiestHours({ hours }: Pick<PeriodStatistics, 'hours'>): ReactNode {
  const { t } = useLocale();
  const chartHeight = useIsWide() ? 236 : 96;
  const [selectedHour, setSelectedHour] = useState<number>();
  const busiest = hours.reduce((best, entry) =>
    entry.orderCount > best.orderCount ? entry : best,
  );
  const selected = hours.find(({ hour }) => hour === selectedHour) ?? busiest;

  return (
    <Section variant="heading" title={t('statistics.busiestHours')}>
      <Card>
        <ValueRow
          variant="strong"
          label={formatHour(selected.hour)}
          value={t('statistics.orderCount', { count: selected.orderCount })}
        />
        <ColumnChart
          label={t('statistics.busiestHours')}
          height={chartHeight}
          columns={hours.map(({ hour, orderCount }) => ({
            key: String(hour),
            value: orderCount,
            axisLabel: hour % AXIS_LABEL_INTERVAL_HOURS === 0 ? String(hour) : undefined,
            description: `${formatHour(hour)}: ${t('statistics.orderCount', { count: orderCount })}`,
          }))}
          selectedKey={String(selected.hour)}
          onSelect={(key) => setSelectedHour(Number(key))}
        />
      </Card>
    </Section>
  );
}
