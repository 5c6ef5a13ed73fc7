import type { ReactNode } from 'react';

import { formatEuros } from '@/lib/money';
import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';
import type { CreditSummary } from '@/types/referral';

import { Banner } from '../ui/Banner';
import { CardsSkeleton } from '../ui/Skeleton';
import { AmountCard } from './AmountCard';

interface WalletCardProps {
  /** The result of `useCreditSummary`. */
  query: { data: CreditSummary | undefined; error: unknown; refetch: () => void };
  children?: ReactNode;
}

export function WalletCard({ query, children }: WalletCardProps): ReactNode {
  const { t, language } = useLocale();
  if (query.error) {
    const action = { label: t('common.retry'), onPress: query.refetch };
    return <Banner tone="danger" message={getErrorText(query.error, t)} action={action} />;
  }
  if (!query.data) return <CardsSkeleton heights={[children ? 186 : 130]} />;

  const { availableCents, earnedCents, pendingCents } = query.data;
  return (
    <AmountCard
      label={t('wallet.available')}
      amount={formatEuros(availableCents, language)}
      caption={t('wallet.summary', { earnedCents, pendingCents })}
      illustration="cappuccino"
    >
      {children}
    </AmountCard>
  );
}
