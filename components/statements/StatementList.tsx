import { type ReactNode, useState } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { formatEuros } from '@/lib/money';
import type { Statement } from '@/lib/statements/statements';
import { useLocale } from '@/locales/useLocale';

import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StatementStatusBadge } from './StatementStatusBadge';

const RECENT_MONTH_COUNT = 3;

interface StatementListProps {
  statements: readonly Statement[];
  onOpen: (month: string) => void;
}

/** Starts with the recent months and every month that still has to be settled. */
export function StatementList({ statements, onOpen }: StatementListProps): ReactNode {
  const { t, language } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownStatements = statements.filter(
    ({ status }, index) => isExpanded || index < RECENT_MONTH_COUNT || status === 'open',
  );
  return (
    <ListGroup>
      {shownStatements.map(({ month, payoutCents, status }) => (
        <ListRow
          key={month}
          title={formatDate(month, 'monthYear', language)}
          subtitle={formatEuros(payoutCents, language)}
          trailing={<StatementStatusBadge status={status} />}
          onPress={() => onOpen(month)}
        />
      ))}
      {shownStatements.length < statements.length && (
        <Button
          label={t('statement.showAll')}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
