import type { ReactNode } from 'react';

import { DeletionEffects } from '@/components/account/DeletionEffects';
import { DeletionForm } from '@/components/account/DeletionForm';
import { OpenOrdersNotice } from '@/components/account/OpenOrdersNotice';
import { Banner } from '@/components/ui/Banner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useUser } from '@/contexts/UserContext';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useDeletionPreview } from '@/hooks/account/useDeletionPreview';
import { MIN_PAYOUT_CENTS } from '@/lib/api/referrals';
import { useLocale } from '@/locales/useLocale';
import type { ScreenProps } from '@/types/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useLocale();
  const { role } = useUser();
  const preview = useDeletionPreview();
  const deletion = useDeleteAccount();
  const openPayouts = (): void => navigation.navigate('Payout');

  return (
    <Screen title={t('accountDeletion.title')}>
      <QueryView query={preview} skeleton={<CardsSkeleton heights={[220, 80, 56]} />}>
        {({ openOrders, availableCents, hasOpenPayout }) => (
          <>
            {openOrders.length > 0 && <OpenOrdersNotice orders={openOrders} userRole={role} />}
            {availableCents > 0 && (
              <Banner
                tone="pending"
                icon="wallet"
                message={t('accountDeletion.credit', { availableCents })}
                detail={t('accountDeletion.creditHint', { minimumCents: MIN_PAYOUT_CENTS })}
                action={
                  availableCents >= MIN_PAYOUT_CENTS
                    ? { label: t('accountDeletion.payOut'), onPress: openPayouts }
                    : undefined
                }
              />
            )}
            <DeletionEffects userRole={role} />
            {hasOpenPayout ? (
              <Banner
                icon="hourglass"
                message={t('errors.deletion_awaits_payout')}
                action={{ label: t('accountDeletion.viewPayouts'), onPress: openPayouts }}
              />
            ) : (
              <DeletionForm
                isDeleting={deletion.isPending}
                error={deletion.error}
                onDelete={deletion.mutate}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
