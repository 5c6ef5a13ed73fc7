import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { formatEuros } from '@/lib/money';
import type { Statement } from '@/lib/statements/statements';
import { useLocale } from '@/locales/useLocale';

import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { StatementStatusBadge } from './StatementStatusBadge';

export function StatementSummary({ statement }: { statement: Statement }): ReactNode {
  const { t, language } = useLocale();
  const { status, payoutCents, orderCount, settledAt, lateChangeCents } = statement;
  return (
    <>
      <Card role="group" aria-label={t('statement.payout')} gradient="highlight" gap="xs">
        <Text variant="label" color="cream">
          {t(`statement.headlines.${status}`)}
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatEuros(payoutCents, language)}
        </Text>
        <Row wrap>
          <StatementStatusBadge status={status} />
          <Text variant="support" color="cream">
            {settledAt !== null && `${formatDate(settledAt, 'full', language)} · `}
            {t('statistics.orderCount', { count: orderCount })}
          </Text>
        </Row>
      </Card>
      {lateChangeCents !== 0 && (
        <Banner
          tone="pending"
          icon="swap-horizontal"
          message={t('statement.lateChange', { cents: lateChangeCents })}
          detail={t('statement.lateChangeDetail')}
        />
      )}
    </>
  );
}
