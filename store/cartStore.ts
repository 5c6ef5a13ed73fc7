import { z } from 'zod/v3';

import { type OrderLine, orderLineSchema } from '@/types/order';

import { createPersistedStore } from './persistedStore';

const cartSchema = z.object({
  /** Null while the cart is empty. */
  cafe: z.object({ id: z.string(), name: z.string() }).nullable(),
  lines: z.array(orderLineSchema),
  note: z.string(),
  promoCode: z.string().nullable(),
});
type Cart = z.infer<typeof cartSchema>;

const EMPTY_CART: Cart = { cafe: null, lines: [], note: '', promoCode: null };

export const useCartStore = createPersistedStore({
  name: 'cart',
  version: 1,
  schema: cartSchema,
  initialState: EMPTY_CART,
});

export function replaceCart({ id, name }: { id: string; name: string }, lines: OrderLine[]): void {
  useCartStore.setState({ ...EMPTY_CART, cafe: { id, name }, lines });
}
