import { z } from 'zod/v3';

import {
  type CartLimit,
  findExceededLimit,
  mergeLines,
  replaceLine,
  subtractLines,
} from '@/lib/ordering/cartLines';
import { getLineKey } from '@/lib/orderLines';
import { type Order, type OrderLine, orderLineSchema } from '@/types/order';

import { createPersistedStore } from './persistedStore';

const cartCafeSchema = z.object({ id: z.string(), name: z.string() });
export type CartCafe = z.infer<typeof cartCafeSchema>;

const cartSchema = z.object({
  /** Null while the cart is empty. */
  cafe: cartCafeSchema.nullable(),
  /** Snapshots from when each line was added. Checkout compares them with the current menu. */
  lines: z.array(orderLineSchema),
  note: z.string(),
  promoCode: z.string().nullable(),
  /** Null means the earliest slot. */
  chosenSlot: z.number().nullable(),
  usesCredit: z.boolean(),
});
type Cart = z.infer<typeof cartSchema>;

const EMPTY_CART: Cart = {
  cafe: null,
  lines: [],
  note: '',
  promoCode: null,
  chosenSlot: null,
  usesCredit: false,
};

export const useCartStore = createPersistedStore({
  name: 'cart',
  version: 1,
  schema: cartSchema,
  initialState: EMPTY_CART,
});

/** Leaves the cart unchanged and returns the limit if `lines` exceed one. */
function setCartLines(lines: OrderLine[]): CartLimit | null {
  const exceededLimit = findExceededLimit(lines);
  if (!exceededLimit) useCartStore.setState(lines.length > 0 ? { lines } : EMPTY_CART);
  return exceededLimit;
}

export function replaceCart({ id, name }: CartCafe, lines: OrderLine[]): void {
  useCartStore.setState({ ...EMPTY_CART, cafe: { id, name }, lines: mergeLines(lines) });
}

/** `line` must belong to the cart's café. Returns the limit that refused it, if any. */
export function addCartLine(line: OrderLine): CartLimit | null {
  return setCartLines(mergeLines([...useCartStore.getState().lines, line]));
}

/** Returns the limit that refused `replacement`, if any. */
export function replaceCartLine(line: OrderLine, replacement: OrderLine): CartLimit | null {
  return setCartLines(replaceLine(useCartStore.getState().lines, getLineKey(line), replacement));
}

/** Quantity 0 removes the line. */
export function setCartLineQuantity(line: OrderLine, quantity: number): void {
  replaceCartLine(line, { ...line, quantity });
}

/** Returns a function that undoes the removal, unless another café's cart has replaced this one. */
export function removeCartLine(line: OrderLine): () => void {
  const previousCart = useCartStore.getState();
  setCartLineQuantity(line, 0);
  return () => {
    const { cafe } = useCartStore.getState();
    if (cafe === null) useCartStore.setState({ ...previousCart, lines: [line] });
    else if (cafe.id === previousCart.cafe?.id) addCartLine(line);
  };
}

export function setCartNote(note: string): void {
  useCartStore.setState({ note });
}

export function setCartPromoCode(promoCode: string | null): void {
  useCartStore.setState({ promoCode });
}

export function setCartSlot(chosenSlot: number | null): void {
  useCartStore.setState({ chosenSlot });
}

export function setCartUsesCredit(usesCredit: boolean): void {
  useCartStore.setState({ usesCredit });
}

/** Keeps whatever the customer added after placing `order`. */
export function removeOrderedLines(order: Order): void {
  const { cafe, lines } = useCartStore.getState();
  if (cafe?.id === order.cafeId) setCartLines(subtractLines(lines, order.lines));
}
