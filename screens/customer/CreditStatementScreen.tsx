import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CreditEntryRow } from '@/components/wallet/CreditEntryRow';
import { WalletCard } from '@/components/wallet/WalletCard';
import { useCreditEntries } from '@/hooks/wallet/useCreditEntries';
import { useCreditSummary } from '@/hooks/wallet/useCreditSummary';
import { useLocale } from '@/locales/useLocale';
import type { CreditEntry } from '@/types/credit';
import type { ScreenProps } from '@/types/routes';

export function CreditStatementScreen({ navigation }: ScreenProps<'CreditStatement'>): ReactNode {
  const { t } = useLocale();
  const creditSummary = useCreditSummary();
  const entries = useCreditEntries();

  const openSource = ({ kind, sourceId }: CreditEntry): void => {
    switch (kind) {
      case 'reward':
        return navigation.navigate('ReferralDetail', { referralId: sourceId });
      case 'order':
      case 'order_return':
        return navigation.navigate('OrderDetail', { orderId: sourceId });
      case 'payout':
      case 'payout_return':
        return navigation.navigate('Payout');
    }
  };

  return (
    <Screen title={t('wallet.statement')} scroll={false}>
      <List
        query={entries}
        header={
          <>
            <WalletCard query={creditSummary} />
            {!!entries.data?.length && <Section title={t('wallet.movements')} variant="heading" />}
          </>
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CreditEntryRow entry={item} onPress={() => openSource(item)} />}
        empty={
          <EmptyState
            illustration="cookie"
            icon="wallet"
            title={t('wallet.emptyTitle')}
            message={t('wallet.emptyMessage')}
            action={{
              label: t('referrals.recommend'),
              onPress: () => navigation.navigate('NewReferral'),
            }}
          />
        }
      />
    </Screen>
  );
}
