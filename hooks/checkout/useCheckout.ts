import type { UseQueryResult } from '@tanstack/react-query';

import { getBerlinDate } from '@/lib/berlinTime';
import { type CheckoutBlocker, findCheckoutBlocker } from '@/lib/ordering/checkoutBlocker';
import { type CheckoutLine, createCheckoutLines } from '@/lib/ordering/checkoutLines';
import { calculateCheckoutPrice, type CheckoutPrice } from '@/lib/ordering/checkoutPrice';
import type { CafeMenu } from '@/lib/ordering/savedMenus';
import { createSlotOptions, resolveSlot, type SlotOption } from '@/lib/ordering/slotOptions';
import { useCartStore } from '@/store/cartStore';

import type { OrderDetails } from '../payment/submitOrder';
import { useIsOnline } from '../useIsOnline';
import { useWallet } from '../useWallet';
import type { CartQuote } from './quoteQuery';
import { useCheckoutQuote } from './useCheckoutQuote';

interface Checkout {
  lines: CheckoutLine[];
  price: CheckoutPrice;
  quote: UseQueryResult<CartQuote>;
  slots: SlotOption[];
  pickupAt: number | null;
  /** The slot that the customer chose, if it has passed or filled up since. */
  unavailableSlot: number | null;
  availableCreditCents: number;
  blocker: CheckoutBlocker | null;
  /** What the order button sends. Null while there is a `blocker` or no quote. */
  orderDetails: OrderDetails | null;
}

/** Derives everything that Checkout shows from the cart, the live menu and the server's quote. */
export function useCheckout({ cafe, menu }: CafeMenu, now: number): Checkout {
  const cart = useCartStore();
  const isOnline = useIsOnline();
  const quote = useCheckoutQuote(cafe.id, cart.promoCode);
  const availableCreditCents = useWallet().data?.availableCents ?? 0;
  const today = getBerlinDate(now);

  const lines = createCheckoutLines(cart.lines, menu, today);
  const orderableLines = lines.filter(({ problem }) => !problem).map(({ line }) => line);
  const price = calculateCheckoutPrice(
    orderableLines,
    quote.data,
    cart.usesCredit ? availableCreditCents : 0,
  );

  const slots = createSlotOptions(cafe, quote.data?.fullSlots ?? [], now);
  const isChosenToday = cart.chosenSlot !== null && getBerlinDate(cart.chosenSlot) === today;
  const chosenSlot = isChosenToday ? cart.chosenSlot : null;
  const pickupAt = resolveSlot(slots, chosenSlot);

  const { subtotalCents } = price;
  const blocker = findCheckoutBlocker({ isOnline, cafe, slots, pickupAt, lines, subtotalCents });
  const orderDetails: OrderDetails | null =
    blocker || !quote.data || pickupAt === null
      ? null
      : {
          cafeId: cafe.id,
          lines: orderableLines.map(({ itemId, optionIds, quantity }) => ({
            itemId,
            optionIds,
            quantity,
          })),
          pickupAt,
          note: cart.note,
          promoCode: quote.data.codePromotion?.code ?? null,
          expectedTotalCents: price.totalCents,
          creditCents: price.creditCents,
        };

  return {
    lines,
    price,
    quote,
    slots,
    pickupAt,
    unavailableSlot: chosenSlot === pickupAt ? null : chosenSlot,
    availableCreditCents,
    blocker,
    orderDetails,
  };
}
