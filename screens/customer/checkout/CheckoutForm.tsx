import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LegalLinks } from '@/components/auth/LegalLinks';
import { AppliedPromoCode } from '@/components/checkout/AppliedPromoCode';
import { CheckoutLineRow } from '@/components/checkout/CheckoutLineRow';
import { CheckoutTotals } from '@/components/checkout/CheckoutTotals';
import { CreditSwitch } from '@/components/checkout/CreditSwitch';
import { NoteField } from '@/components/checkout/NoteField';
import { OrderButton } from '@/components/checkout/OrderButton';
import { PromoCodeField } from '@/components/checkout/PromoCodeField';
import { SectionLink } from '@/components/checkout/SectionLink';
import { SlotPicker } from '@/components/checkout/SlotPicker';
import { AvailabilityBanner } from '@/components/menu/AvailabilityBanner';
import { ItemSheet } from '@/components/menu/ItemSheet';
import { CancelledPaymentBanner } from '@/components/payment/CancelledPaymentBanner';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { useItemSheet } from '@/hooks/cart/useItemSheet';
import { useCheckout } from '@/hooks/checkout/useCheckout';
import { usePromoCodeInput } from '@/hooks/checkout/usePromoCodeInput';
import type { Payment } from '@/hooks/payment/usePayment';
import { useNow } from '@/hooks/useNow';
import { canTakeOrders } from '@/lib/cafeStatus';
import type { CafeMenu } from '@/lib/ordering/savedMenus';
import { getLineKey } from '@/lib/orderLines';
import { getPayPalCents } from '@/lib/pricing';
import { useLocale } from '@/locales/useLocale';
import {
  removeCartLine,
  setCartLineQuantity,
  setCartNote,
  setCartPromoCode,
  setCartSlot,
  setCartUsesCredit,
  useCartStore,
} from '@/store/cartStore';
import type { Order, OrderLine } from '@/types/order';

interface CheckoutFormProps {
  cafeMenu: CafeMenu;
  payment: Payment;
  /** The order of the previous pay tap on this screen. */
  cancelledOrder: Order | undefined;
}

/** Checkout for a cart whose café and menu are loaded. */
export function CheckoutForm({ cafeMenu, payment, cancelledOrder }: CheckoutFormProps): ReactNode {
  const { cafe, menu } = cafeMenu;
  const { t } = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const { note, promoCode, usesCredit } = useCartStore();
  const checkout = useCheckout(cafeMenu, now);
  const codeInput = usePromoCodeInput(cafe.id);
  const { openSheet, sheet } = useItemSheet(cafe, menu);
  const { quote, price, blocker, orderDetails } = checkout;

  const changeQuantity = (line: OrderLine, quantity: number): void => {
    if (quantity > 0) {
      setCartLineQuantity(line, quantity);
      return;
    }
    const undoRemoval = removeCartLine(line);
    showToast({
      title: t('cart.removed', { name: line.nameSnapshot }),
      action: { label: t('common.undo'), onPress: undoRemoval },
    });
  };

  const submitCheckout = (): void => {
    // A code that is typed but not applied would otherwise be ignored at the full price.
    if (codeInput.isUnchecked) codeInput.applyCode();
    else if (orderDetails) payment.placeOrder(orderDetails);
  };

  const footer =
    quote.error && !blocker && !payment.activity ? (
      <>
        <ErrorBanner error={quote.error} />
        <Button
          label={t('common.retry')}
          variant="secondary"
          loading={quote.isFetching}
          onPress={() => void quote.refetch()}
        />
      </>
    ) : (
      <>
        {cancelledOrder ? (
          <CancelledPaymentBanner order={cancelledOrder} />
        ) : (
          <ErrorBanner error={payment.error} />
        )}
        <OrderButton
          payPalCents={getPayPalCents(price)}
          blocker={blocker}
          isPricing={!quote.data || codeInput.isApplying}
          progress={payment}
          onPress={submitCheckout}
        />
      </>
    );

  return (
    <Screen title={cafe.name} footer={footer}>
      <AvailabilityBanner cafe={cafe} now={now} />
      {canTakeOrders(cafe) && checkout.slots.length > 0 && (
        <SlotPicker
          slots={checkout.slots}
          pickupAt={checkout.pickupAt}
          unavailableSlot={checkout.unavailableSlot}
          now={now}
          onChange={setCartSlot}
        />
      )}
      {promoCode ? (
        <AppliedPromoCode
          code={promoCode}
          isApplied={!!quote.data?.codePromotion}
          error={quote.data?.codeError}
          forgoneCents={price.forgoneCents}
          onRemove={() => setCartPromoCode(null)}
        />
      ) : (
        <PromoCodeField
          text={codeInput.text}
          isApplying={codeInput.isApplying}
          error={codeInput.error}
          onChangeText={codeInput.changeText}
          onApply={codeInput.applyCode}
        />
      )}
      <Section
        title={t('checkout.yourOrder')}
        trailing={
          <SectionLink
            label={t('checkout.addItems')}
            icon="add"
            onPress={() =>
              navigation.dispatch(StackActions.popTo('CafeDetail', { cafeId: cafe.id }))
            }
          />
        }
      >
        {checkout.lines.map((checkoutLine) => (
          <CheckoutLineRow
            key={getLineKey(checkoutLine.line)}
            checkoutLine={checkoutLine}
            onEdit={() => checkoutLine.item && openSheet(checkoutLine.item, checkoutLine.line)}
            onChangeQuantity={(quantity) => changeQuantity(checkoutLine.line, quantity)}
          />
        ))}
      </Section>
      <NoteField note={note} onChange={setCartNote} />
      <CreditSwitch
        availableCents={checkout.availableCreditCents}
        value={usesCredit}
        onChange={setCartUsesCredit}
      />
      <CheckoutTotals price={price} />
      <LegalLinks />
      {sheet && <ItemSheet {...sheet} now={now} />}
    </Screen>
  );
}
