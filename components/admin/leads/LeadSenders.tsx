import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatInstant } from '@/lib/referrals/dateText';
import { isEarliestReferral } from '@/lib/referrals/referralStates';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';
import type { Referral } from '@/types/referral';

import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { RowsSkeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

interface LeadSendersProps {
  /** The result of `useLeadReferrals`. */
  query: {
    data: Referral[] | undefined;
    error: unknown;
    refetch: () => void;
    hasMore: boolean;
    loadMore: () => void;
  };
}

function SenderRow({ referral }: { referral: Referral }): ReactNode {
  const { t, language } = useLocale();
  const isEarliest = isEarliestReferral(referral);
  return (
    <>
      <ListRow
        icon="person"
        tone={isEarliest ? 'accent' : 'muted'}
        title={referral.referrerName ?? t('adminArea.deletedAccount')}
        subtitle={formatInstant(referral.createdAt, language)}
        trailing={isEarliest && <Badge label={t('leads.detail.firstSender')} tone="accent" />}
      />
      {referral.note !== null && (
        <Text selectable color="secondary" style={styles.note}>
          {referral.note}
        </Text>
      )}
    </>
  );
}

export function LeadSenders({ query }: LeadSendersProps): ReactNode {
  const { t } = useLocale();
  return (
    <Section title={t('leads.detail.senders')}>
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={1} />}>
        {(referrals) => (
          <ListGroup>
            {referrals.map((referral) => (
              <SenderRow key={referral.id} referral={referral} />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {query.hasMore && (
        <Button
          label={t('leads.detail.moreSenders')}
          variant="link"
          size="small"
          onPress={query.loadMore}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: spacing.md } });
