import type { ReactNode } from 'react';

import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { CreditSummary } from '@/types/referral';

import { AmountCard } from './AmountCard';
import { AmountCardFallback } from './AmountCardFallback';

interface WalletCardProps {
  /** The result of `useCreditSummary`. */
  query: { data: CreditSummary | undefined; error: unknown; refetch: () => void };
  children?: ReactNode;
}

export function WalletCard({ query, children }: WalletCardProps): ReactNode {
  const { t, language } = useLocale();
  if (!query.data) return <AmountCardFallback query={query} height={children ? 192 : 136} />;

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
