import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { formatEuros } from '@/lib/money';
import { formatInstant } from '@/lib/referrals/dateText';
import { useLocale } from '@/locales/useLocale';
import type { AuditEntry } from '@/types/audit';
import type { RejectionReason } from '@/types/referral';
import type { Language } from '@/types/user';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { RowsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface AuditTrailProps {
  /** The result of `useAuditTrail`. */
  query: { data: AuditEntry[] | undefined; error: unknown; refetch: () => unknown };
}

function formatDetail({ action, detail }: AuditEntry, t: TFunction, language: Language): string {
  switch (action) {
    case 'reward_changed':
    case 'payout_approved':
    case 'payout_rejected':
      return formatEuros(Number(detail), language);
    case 'lead_rejected':
      return t(`referrals.rejectionReasons.${detail as RejectionReason}`);
    case 'statement_settled':
      return formatDate(detail, 'monthYear', language);
    default:
      return detail;
  }
}

function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { t, language } = useLocale();
  const action = t(`audit.actions.${entry.action}`);
  const adminName = entry.adminName ?? t('adminArea.deletedAccount');
  return (
    <ListRow
      icon="shield-checkmark"
      tone="muted"
      title={entry.detail ? `${action}: ${formatDetail(entry, t, language)}` : action}
      subtitle={`${adminName} · ${formatInstant(entry.createdAt, language)}`}
    />
  );
}

/** A section that lists the admins' actions on one record, newest first. */
export function AuditTrail({ query }: AuditTrailProps): ReactNode {
  const { t } = useLocale();
  return (
    <Section title={t('audit.title')}>
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={1} />}>
        {(entries) =>
          entries.length === 0 ? (
            <Text color="muted">{t('audit.empty')}</Text>
          ) : (
            <ListGroup>
              {entries.map((entry) => (
                <AuditRow key={entry.id} entry={entry} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
