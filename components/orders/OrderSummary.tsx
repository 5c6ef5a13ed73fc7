import type { ReactNode } from 'react';

import { formatLineName } from '@/lib/lineText';
import { formatEuros } from '@/lib/money';
import { getLineTotalCents, getPayPalCents } from '@/lib/pricing';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { Card } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';
import { DiscountRow } from './DiscountRow';

/** An order's lines as they were bought, its discount, and how it was paid. */
export function OrderSummary({ order }: { order: Order }): ReactNode {
  const { t, language } = useLocale();
  const payPalCents = getPayPalCents(order);
  const wasPaid = order.statusTimes.paid !== undefined;
  const usedCredit = wasPaid && order.creditCents > 0;
  const usedOnlyPayPal = wasPaid && !usedCredit && payPalCents > 0;

  return (
    <Card gap="xs">
      {order.lines.map((line, index) => (
        <ValueRow
          key={index}
          label={`${line.quantity} × ${formatLineName(line)}`}
          value={formatEuros(getLineTotalCents(line), language)}
        />
      ))}
      <DiscountRow discount={order.promotion} discountCents={order.discountCents} />
      <ValueRow
        variant="rowTitle"
        label={t(usedOnlyPayPal ? 'orderSummary.paidWithPayPal' : 'orderSummary.total')}
        value={formatEuros(order.totalCents, language)}
      />
      {usedCredit && (
        <ValueRow
          label={t('orderSummary.paidWithCredit')}
          value={formatEuros(order.creditCents, language)}
        />
      )}
      {usedCredit && payPalCents > 0 && (
        <ValueRow
          label={t('orderSummary.paidWithPayPal')}
          value={formatEuros(payPalCents, language)}
        />
      )}
      {order.refundedCents > 0 && (
        <ValueRow
          color="success"
          label={t('orderSummary.refunded')}
          value={formatEuros(-order.refundedCents, language)}
        />
      )}
    </Card>
  );
}
