import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { formatEuros } from '@/lib/money';
import type { Statement } from '@/lib/statements/statements';
import { getAdjustmentLines, getEarningLines } from '@/lib/statements/statementTable';
import { getEarnedCents, sumDailyTotals } from '@/lib/totals/dailyTotals';
import { useLocale } from '@/locales/useLocale';
import type { DailyTotals } from '@/types/statistics';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

interface StatementDetailsProps {
  statement: Statement;
  days: readonly DailyTotals[];
}

/** How the payout adds up, and what each day contributed. */
export function StatementDetails({ statement, days }: StatementDetailsProps): ReactNode {
  const { t, language } = useLocale();
  const lines = [
    ...getEarningLines(sumDailyTotals(days), t),
    ...getAdjustmentLines(statement, t, language),
  ].filter((line) => line.cents !== 0);

  if (lines.length === 0) {
    return (
      <EmptyState
        illustration="croissant"
        icon="document-text"
        title={t('statement.emptyTitle')}
        message={t('statement.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Section title={t('statement.breakdown')}>
        <Card gap="sm">
          {lines.map(({ label, cents, isSubtotal }) => (
            <ValueRow
              key={label}
              variant={isSubtotal ? 'strong' : 'body'}
              label={label}
              value={formatEuros(cents, language)}
            />
          ))}
          <Divider />
          <ValueRow
            variant="rowTitle"
            color="accent"
            label={t('statement.payout')}
            value={formatEuros(statement.payoutCents, language)}
          />
        </Card>
        <Text variant="support" color="muted">
          {t('statement.noFees')}
        </Text>
      </Section>
      {days.length > 0 && (
        <Section title={t('statement.byDay')}>
          <ListGroup>
            {days.map((day) => (
              <ListRow
                key={day.date}
                title={formatDate(day.date, 'weekdayDayMonth', language)}
                subtitle={t('statistics.orderCount', { count: day.orderCount })}
                value={formatEuros(getEarnedCents(day), language)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
