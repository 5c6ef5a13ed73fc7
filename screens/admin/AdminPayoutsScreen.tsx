import { type ReactNode, useState } from 'react';

import { AdminTabScreen } from '@/components/admin/AdminTabScreen';
import { AuditTrail } from '@/components/admin/AuditTrail';
import { PayoutQueueCard } from '@/components/admin/payouts/PayoutQueueCard';
import { PayoutSheet } from '@/components/admin/payouts/PayoutSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAuditTrail } from '@/hooks/admin/useAuditTrail';
import { usePayoutQueue } from '@/hooks/admin/usePayoutQueue';
import { usePayoutReview } from '@/hooks/admin/usePayoutReview';
import { collectionPaths } from '@/lib/collectionPaths';
import { useLocale } from '@/locales/useLocale';
import { type Payout, PAYOUT_QUEUES, type PayoutQueue } from '@/types/payout';

function PayoutReview({ payout, onClose }: { payout: Payout; onClose: () => void }): ReactNode {
  const review = usePayoutReview(payout);
  const auditTrail = useAuditTrail(`${collectionPaths.payouts}/${payout.id}`);
  return (
    <PayoutSheet {...review} auditTrail={<AuditTrail query={auditTrail} />} onClose={onClose} />
  );
}

export function AdminPayoutsScreen(): ReactNode {
  const { t } = useLocale();
  const [queue, setQueue] = useState<PayoutQueue>('undecided');
  const [selectedPayout, setSelectedPayout] = useState<Payout | null>(null);
  const payouts = usePayoutQueue(queue);

  return (
    <AdminTabScreen title={t('adminPayouts.title')} scroll={false}>
      <List
        query={payouts}
        header={
          <SegmentedControl
            label={t('adminPayouts.title')}
            options={PAYOUT_QUEUES.map((value) => ({
              value,
              label: t(`adminPayouts.filters.${value}`),
            }))}
            value={queue}
            onChange={setQueue}
          />
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PayoutQueueCard payout={item} onPress={() => setSelectedPayout(item)} />
        )}
        empty={
          <EmptyState
            illustration="doughnut"
            icon="wallet"
            title={t('adminPayouts.emptyTitle')}
            message={t('adminPayouts.emptyMessage')}
          />
        }
      />
      {selectedPayout && (
        <PayoutReview payout={selectedPayout} onClose={() => setSelectedPayout(null)} />
      )}
    </AdminTabScreen>
  );
}
