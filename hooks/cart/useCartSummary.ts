import { countItems } from '@/lib/ordering/cartLines';
import { getSubtotalCents } from '@/lib/pricing';
import { type CartCafe, useCartStore } from '@/store/cartStore';

interface CartSummary {
  cafe: CartCafe;
  itemCount: number;
  subtotalCents: number;
}

/** Returns null while the cart is empty. */
export function useCartSummary(): CartSummary | null {
  const cafe = useCartStore((state) => state.cafe);
  const lines = useCartStore((state) => state.lines);
  return cafe && { cafe, itemCount: countItems(lines), subtotalCents: getSubtotalCents(lines) };
}
