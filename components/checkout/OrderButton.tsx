import type { ReactNode } from 'react';

import type { CheckoutBlocker } from '@/lib/ordering/checkoutBlocker';
import { useLocale } from '@/locales/useLocale';
import type { PaymentProgress } from '@/types/payment';

import { getProgressText } from '../payment/progressText';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface OrderButtonProps {
  payPalCents: number;
  blocker: CheckoutBlocker | null;
  /** True while the price is not confirmed yet. */
  isPricing: boolean;
  progress: PaymentProgress;
  onPress: () => void;
}

/** The order button, and below it what happens next or why it is disabled. */
export function OrderButton({
  payPalCents,
  blocker,
  isPricing,
  progress,
  onPress,
}: OrderButtonProps): ReactNode {
  const { t } = useLocale();
  const blockerText = blocker && t(`checkout.blockers.${blocker}`);
  const nextStepText =
    payPalCents > 0 ? t('checkout.payNext', { payPalCents }) : t('checkout.nothingToPay');
  return (
    <>
      <Button
        label={t('checkout.order')}
        disabled={blocker !== null}
        loading={progress.activity !== null || (isPricing && !blocker)}
        onPress={onPress}
      />
      <Text
        variant="support"
        color={blocker ? 'pending' : 'muted'}
        align="center"
        aria-live="polite"
      >
        {getProgressText(progress, t) ?? blockerText ?? nextStepText}
      </Text>
    </>
  );
}
