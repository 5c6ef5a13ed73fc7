import type { ReactNode } from 'react';

import { formatEuros } from '@/lib/money';
import type { CheckoutPrice } from '@/lib/ordering/checkoutPrice';
import { getPayPalCents } from '@/lib/pricing';
import { useLocale } from '@/locales/useLocale';

import { DiscountRow } from '../orders/DiscountRow';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

export function CheckoutTotals({ price }: { price: CheckoutPrice }): ReactNode {
  const { t, language } = useLocale();
  const { subtotalCents, discountCents, totalCents, creditCents } = price;
  return (
    <Column gap="sm">
      <ValueRow label={t('orderSummary.subtotal')} value={formatEuros(subtotalCents, language)} />
      <DiscountRow discount={price.promotion} discountCents={discountCents} />
      <Column>
        <ValueRow
          variant="heading"
          label={t('orderSummary.total')}
          value={formatEuros(totalCents, language)}
        />
        <Text variant="support" color="muted">
          {t('checkout.includesVat')}
        </Text>
      </Column>
      {creditCents > 0 && (
        <>
          <ValueRow
            color="accent"
            label={t('checkout.credit')}
            value={formatEuros(-creditCents, language)}
          />
          <ValueRow
            variant="rowTitle"
            label={t('checkout.leftToPay')}
            value={formatEuros(getPayPalCents(price), language)}
          />
        </>
      )}
      {discountCents > 0 && (
        <Banner tone="success" icon="sparkles" message={t('checkout.saving', { discountCents })} />
      )}
    </Column>
  );
}
