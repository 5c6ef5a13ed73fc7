import { useNavigation, useRoute } from '@react-navigation/native';

import { RequestError } from '@/lib/api/requestError';
import { getBerlinDate } from '@/lib/berlinTime';
import { isCafeListed } from '@/lib/cafeStatus';
import { planReorder } from '@/lib/history/planReorder';
import { needsConfirmation, type ReorderProposal } from '@/lib/history/reorderProposal';
import { areLinesEqual } from '@/lib/ordering/cartLines';
import { fetchCafe } from '@/services/cafes';
import { fetchOrderedItems } from '@/services/history/orderedItems';
import { replaceCart, useCartStore } from '@/store/cartStore';
import { getNow } from '@/store/clockStore';
import { setReorderAttempt, useReorderStore } from '@/store/reorderStore';
import type { Order } from '@/types/order';

export interface Reorder {
  startReorder: (order: Order) => void;
  /** The order whose menu items are being loaded. */
  pendingOrderId: string | null;
  /** The props of `ReorderDialog`. */
  dialog: {
    proposal: ReorderProposal | null;
    error: Error | null;
    onConfirm: (proposal: ReorderProposal) => void;
    onOpenMenu: (cafeId: string) => void;
    onDismiss: () => void;
  };
}

async function createProposal(order: Order): Promise<ReorderProposal> {
  const [cafe, items] = await Promise.all([fetchCafe(order.cafeId), fetchOrderedItems(order)]);
  if (!cafe || !isCafeListed(cafe)) throw new RequestError('cafe_not_found');
  if (!cafe.acceptingOrders) throw new RequestError('cafe_not_accepting');

  const plan = planReorder(order.lines, items, getBerlinDate(getNow()));
  const cart = useCartStore.getState();
  const isSameCart = cart.cafe?.id === cafe.id && areLinesEqual(cart.lines, plan.lines);
  return { ...plan, cafe, replacedCafeName: cart.cafe && !isSameCart ? cart.cafe.name : null };
}

function fillCart({ cafe, lines, replacedCafeName }: ReorderProposal): void {
  const { note, promoCode } = useCartStore.getState();
  replaceCart(cafe, lines);
  // A cart with the same lines is refreshed without a question, so what was typed must stay.
  if (replacedCafeName === null) useCartStore.setState({ note, promoCode });
}

function clearAttempt(): void {
  setReorderAttempt(null);
}

/** Fills the cart from a past order and opens checkout, at once if there is nothing to confirm. */
export function useReorder(): Reorder {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const attempt = useReorderStore((state) =>
    state.attempt?.routeKey === routeKey ? state.attempt : null,
  );

  const openCheckout = (proposal: ReorderProposal): void => {
    clearAttempt();
    fillCart(proposal);
    navigation.navigate('Checkout');
  };

  const openMenu = (cafeId: string): void => {
    clearAttempt();
    navigation.navigate('CafeDetail', { cafeId });
  };

  const runAttempt = async (order: Order): Promise<void> => {
    const pendingAttempt = { routeKey, pendingOrderId: order.id };
    setReorderAttempt(pendingAttempt);
    const result = await createProposal(order).catch((error: Error) => error);

    // Meanwhile, the customer may have pressed another order or left the screen.
    if (useReorderStore.getState().attempt !== pendingAttempt) return;
    if (!navigation.isFocused()) clearAttempt();
    else if (result instanceof Error) setReorderAttempt({ routeKey, error: result });
    else if (needsConfirmation(result)) setReorderAttempt({ routeKey, proposal: result });
    else openCheckout(result);
  };

  return {
    startReorder: (order) => void runAttempt(order),
    pendingOrderId: attempt?.pendingOrderId ?? null,
    dialog: {
      proposal: attempt?.proposal ?? null,
      error: attempt?.error ?? null,
      onConfirm: openCheckout,
      onOpenMenu: openMenu,
      onDismiss: clearAttempt,
    },
  };
}
