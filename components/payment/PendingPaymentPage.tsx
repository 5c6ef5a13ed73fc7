import { type ReactNode, use } from 'react';

import { getPaymentDeadline } from '@/lib/ordering/paymentDeadline';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';
import type { PaymentControls } from '@/types/payment';

import { OrderSummary } from '../orders/OrderSummary';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { OnlineContext } from '../ui/OnlineContext';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { getProgressText } from './progressText';

interface PendingPaymentProps {
  order: Order;
  payment: PaymentControls;
  /** For an order whose slot has passed: undefined while loading, null if none is left. */
  nextSlot: number | null | undefined;
}

function Explanation({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const illustration = order.lines[0]?.illustration;
  switch (order.paymentState) {
    case 'awaiting_approval':
      return (
        <EmptyState
          illustration={illustration}
          icon="card"
          title={t('payment.approvalTitle')}
          message={t('payment.approvalMessage', {
            cafeName: order.cafe.name,
            deadline: getPaymentDeadline(order),
          })}
        />
      );
    case 'slot_expired':
      return (
        <EmptyState
          illustration={illustration}
          icon="time"
          title={t('payment.slotTitle', { pickupAt: order.pickupAt })}
          message={t('payment.slotMessage')}
        />
      );
    default:
      return (
        <EmptyState
          illustration={illustration}
          icon="hourglass"
          title={t('payment.captureTitle')}
          message={t('payment.captureMessage')}
        />
      );
  }
}

function MainButton({ order, payment, nextSlot }: PendingPaymentProps): ReactNode {
  const { t } = useLocale();
  const isCancelling = payment.activity === 'cancelling';
  const disabled = !use(OnlineContext) || isCancelling;
  const buttonState = { disabled, loading: payment.activity !== null && !isCancelling };

  if (order.paymentState === 'slot_expired') {
    const waitingLabel = t(nextSlot === null ? 'payment.noSlotLeft' : 'payment.findingSlot');
    return (
      <Button
        {...buttonState}
        label={nextSlot ? t('payment.acceptSlot', { pickupAt: nextSlot }) : waitingLabel}
        disabled={disabled || !nextSlot}
        onPress={() => nextSlot && payment.acceptSlot(order, nextSlot)}
      />
    );
  }
  // After a failed call the customer may already have approved, so the retry asks the server.
  const mayBeApproved = !!payment.error && order.approvalUrl !== null;
  if (order.paymentState !== 'awaiting_approval' || mayBeApproved) {
    return (
      <Button
        {...buttonState}
        label={t('payment.check')}
        onPress={() => payment.checkPayment(order)}
      />
    );
  }
  return (
    <Button
      {...buttonState}
      label={t('payment.continueToPayPal')}
      onPress={() => payment.continueToPayPal(order)}
    />
  );
}

/** A whole screen for an unpaid order: its state and the way to finish or cancel it. */
export function PendingPaymentPage({
  notice,
  ...props
}: PendingPaymentProps & { notice?: ReactNode }): ReactNode {
  const { t } = useLocale();
  const isOnline = use(OnlineContext);
  const { order, payment } = props;
  const progressText = getProgressText(payment, t);

  const footer = (
    <>
      <ErrorBanner error={payment.error} />
      <Text variant="support" color="muted" align="center" aria-live="polite">
        {progressText}
      </Text>
      <MainButton {...props} />
      {order.paymentState !== 'capture_unknown' && (
        <Button
          label={t('common.cancel')}
          variant="secondary"
          disabled={!isOnline || payment.activity !== null}
          loading={payment.activity === 'cancelling'}
          onPress={() => payment.cancelPayment(order)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('payment.title')} footer={footer}>
      {notice}
      <Explanation order={order} />
      <Section title={`${order.cafe.name} · ${t('pickup.pickupAt', { pickupAt: order.pickupAt })}`}>
        <OrderSummary order={order} />
      </Section>
    </Screen>
  );
}
