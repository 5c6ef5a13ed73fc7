import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { playHaptic } from '@/components/ui/haptics';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { OwnPayoutCard } from '@/components/wallet/OwnPayoutCard';
import { PayoutForm } from '@/components/wallet/PayoutForm';
import { WalletCard } from '@/components/wallet/WalletCard';
import { useUser } from '@/contexts/UserContext';
import { useCancelPayout } from '@/hooks/wallet/useCancelPayout';
import { useCreditSummary } from '@/hooks/wallet/useCreditSummary';
import { useOwnPayouts } from '@/hooks/wallet/useOwnPayouts';
import { useRequestPayout } from '@/hooks/wallet/useRequestPayout';
import type { PayoutDetails } from '@/lib/referrals/formSchemas';
import { useLocale } from '@/locales/useLocale';
import type { Payout } from '@/types/payout';
import type { ScreenProps } from '@/types/routes';

function CancelDialog({ payout, onClose }: { payout: Payout; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const cancellation = useCancelPayout();
  return (
    <Dialog
      destructive
      title={t('payouts.cancelTitle')}
      message={t('payouts.cancelMessage', { amountCents: payout.amountCents })}
      confirmLabel={t('payouts.cancelConfirm')}
      cancelLabel={t('payouts.keep')}
      loading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate(payout.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

export function PayoutScreen({ navigation }: ScreenProps<'Payout'>): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const creditSummary = useCreditSummary();
  const payouts = useOwnPayouts();
  const request = useRequestPayout();
  const [detailsToConfirm, setDetailsToConfirm] = useState<PayoutDetails | null>(null);
  const [payoutToCancel, setPayoutToCancel] = useState<Payout | null>(null);
  const [formKey, setFormKey] = useState(0);
  const lastPaidEmail = payouts.data?.find(({ status }) => status === 'paid')?.receiverEmail;

  const closeConfirmation = (): void => {
    setDetailsToConfirm(null);
    request.reset();
  };

  const handleRequested = (): void => {
    closeConfirmation();
    setFormKey(formKey + 1);
    playHaptic('success');
    showToast({ title: t('payouts.requested') });
  };

  const header = (
    <>
      <WalletCard query={creditSummary} />
      {creditSummary.data && (
        <PayoutForm
          key={formKey}
          availableCents={creditSummary.data.availableCents}
          suggestedEmail={lastPaidEmail ?? user.email}
          onSubmit={setDetailsToConfirm}
          onRecommendCafe={() => navigation.navigate('NewReferral')}
        />
      )}
      {!!payouts.data?.length && <Section title={t('payouts.listTitle')} variant="heading" />}
    </>
  );

  return (
    <Screen title={t('wallet.payOut')} scroll={false}>
      <List
        query={payouts}
        header={header}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <OwnPayoutCard payout={item} onCancel={() => setPayoutToCancel(item)} />
        )}
        empty={
          <EmptyState
            illustration="doughnut"
            icon="logo-paypal"
            title={t('payouts.emptyTitle')}
            message={t('payouts.emptyMessage')}
          />
        }
      />
      {detailsToConfirm && (
        <Dialog
          title={t('payouts.confirmTitle', { amountCents: detailsToConfirm.amountCents })}
          message={t('payouts.confirmMessage', { receiverEmail: detailsToConfirm.receiverEmail })}
          confirmLabel={t('payouts.confirm')}
          loading={request.isPending}
          error={request.error}
          onConfirm={() => request.mutate(detailsToConfirm, { onSuccess: handleRequested })}
          onCancel={closeConfirmation}
        />
      )}
      {payoutToCancel && (
        <CancelDialog payout={payoutToCancel} onClose={() => setPayoutToCancel(null)} />
      )}
    </Screen>
  );
}
