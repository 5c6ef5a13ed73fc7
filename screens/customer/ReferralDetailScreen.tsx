import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getRewardBadge } from '@/components/referrals/getRewardBadge';
import { InvitationCard } from '@/components/referrals/InvitationCard';
import { RecommendedCafeHeader } from '@/components/referrals/RecommendedCafeHeader';
import { ReferralNotFound } from '@/components/referrals/ReferralNotFound';
import { ReferralTimeline } from '@/components/referrals/ReferralTimeline';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { AmountCard } from '@/components/wallet/AmountCard';
import { useInvitation } from '@/hooks/referrals/useInvitation';
import { useReferral } from '@/hooks/referrals/useReferral';
import { formatEuros } from '@/lib/money';
import { isEarliestReferral, isReferralOpen } from '@/lib/referrals/referralStates';
import { useLocale } from '@/locales/useLocale';
import type { Referral } from '@/types/referral';
import type { ScreenProps } from '@/types/routes';

function ReferralDetail({ referral }: { referral: Referral }): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { code, url, shareInvitation } = useInvitation(referral);
  const recommendAction = {
    label: t('referrals.detail.recommendAnother'),
    onPress: () => navigation.navigate('NewReferral'),
  };
  const showShareFailure = (): void =>
    showToast({ title: t('referrals.invitation.shareUnavailable'), tone: 'accent', icon: 'link' });

  return (
    <>
      <RecommendedCafeHeader cafeName={referral.cafeName} location={referral.city}>
        <Badge {...getRewardBadge(referral, t)} />
      </RecommendedCafeHeader>
      {!isEarliestReferral(referral) && (
        <Banner
          icon="people"
          message={t('referrals.detail.laterSender')}
          detail={t('referrals.detail.laterSenderDetail')}
        />
      )}
      {isEarliestReferral(referral) && referral.status === 'joined' && (
        <AmountCard
          label={t('referrals.form.rewardLabel')}
          amount={formatEuros(referral.rewardCents, language)}
          caption={t('referrals.detail.rewarded')}
          illustration="cakeSlice"
        >
          <Button {...recommendAction} variant="light" size="small" />
        </AmountCard>
      )}
      <ReferralTimeline progress={referral} />
      {isReferralOpen(referral) && (
        <InvitationCard
          code={code}
          url={url}
          onShare={() => void shareInvitation().catch(showShareFailure)}
        />
      )}
      {referral.status === 'rejected' && (
        <EmptyState
          illustration="pretzel"
          icon="heart"
          title={t('referrals.detail.rejectedTitle')}
          message={t('referrals.detail.rejectedMessage')}
          action={recommendAction}
        />
      )}
      {referral.note !== null && (
        <Section title={t('referrals.detail.note')}>
          <Card>
            <Text color="secondary">{referral.note}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}

export function ReferralDetailScreen({
  navigation,
  route,
}: ScreenProps<'ReferralDetail'>): ReactNode {
  const { t } = useLocale();
  const query = useReferral(route.params.referralId);
  const cafeId = query.data?.cafeId;
  return (
    <Screen
      title={t('referrals.detail.title')}
      footer={
        cafeId && (
          <Button
            label={t('referrals.detail.openCafe')}
            onPress={() => navigation.navigate('CafeDetail', { cafeId })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<CardsSkeleton heights={[72, 150, 320]} />}>
        {(referral) => (referral ? <ReferralDetail referral={referral} /> : <ReferralNotFound />)}
      </QueryView>
    </Screen>
  );
}
