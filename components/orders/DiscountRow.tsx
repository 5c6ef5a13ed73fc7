import type { ReactNode } from 'react';

import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { Discount } from '@/types/promotion';

import { ValueRow } from '../ui/ValueRow';

interface DiscountRowProps {
  discount: Discount | null;
  discountCents: number;
}

export function DiscountRow({ discount, discountCents }: DiscountRowProps): ReactNode {
  const { t, language } = useLocale();
  if (discountCents === 0) return null;
  const label =
    discount?.kind === 'percent'
      ? t('orderSummary.percentDiscount', { value: discount.value })
      : t('orderSummary.discount');
  return <ValueRow color="success" label={label} value={formatEuros(-discountCents, language)} />;
}
