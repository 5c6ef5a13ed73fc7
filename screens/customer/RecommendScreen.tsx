import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HowItWorks } from '@/components/referrals/HowItWorks';
import { ReferralCard } from '@/components/referrals/ReferralCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { WalletCard } from '@/components/wallet/WalletCard';
import { useReferrals } from '@/hooks/referrals/useReferrals';
import { useRewardCents } from '@/hooks/referrals/useRewardCents';
import { useNow } from '@/hooks/useNow';
import { useCreditSummary } from '@/hooks/wallet/useCreditSummary';
import { getBerlinDate, HOUR_MS } from '@/lib/berlinTime';
import { useLocale } from '@/locales/useLocale';

export function RecommendScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const today = getBerlinDate(useNow(HOUR_MS));
  const creditSummary = useCreditSummary();
  const referrals = useReferrals();
  const rewardCents = useRewardCents().data;

  const header = (
    <>
      <WalletCard query={creditSummary}>
        <Button
          label={t('wallet.payOut')}
          variant="light"
          size="small"
          onPress={() => navigation.navigate('Payout')}
        />
        <Button
          label={t('wallet.statement')}
          variant="shaded"
          size="small"
          onPress={() => navigation.navigate('CreditStatement')}
        />
      </WalletCard>
      <Button
        label={
          rewardCents ? t('referrals.recommendAndEarn', { rewardCents }) : t('referrals.recommend')
        }
        onPress={() => navigation.navigate('NewReferral')}
      />
      {!!referrals.data?.length && <Section title={t('referrals.listTitle')} variant="heading" />}
    </>
  );

  return (
    <Screen title={t('tabs.Recommend')} header="large" scroll={false}>
      <List
        query={referrals}
        header={header}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ReferralCard
            referral={item}
            today={today}
            onPress={() => navigation.navigate('ReferralDetail', { referralId: item.id })}
          />
        )}
        empty={
          <Column>
            <EmptyState
              illustration="croissant"
              icon="heart"
              title={t('referrals.emptyTitle')}
              message={t('referrals.emptyMessage')}
            />
            <HowItWorks />
          </Column>
        }
      />
    </Screen>
  );
}
