import { useCallback, useState } from 'react';

import type { CartLimit } from '@/lib/ordering/cartLines';
import {
  addCartLine,
  type CartCafe,
  replaceCart,
  replaceCartLine,
  useCartStore,
} from '@/store/cartStore';
import type { MenuItem } from '@/types/menu';
import type { OrderLine } from '@/types/order';

interface SheetState {
  itemId: string;
  editedLine?: OrderLine;
  exceededLimit?: CartLimit;
  /** The line that waits for the customer to give up another café's cart. */
  conflictingLine?: OrderLine;
}

interface SheetProps extends Pick<SheetState, 'editedLine' | 'exceededLimit'> {
  item: MenuItem;
  replacePrompt: { cafeName: string; onConfirm: () => void; onCancel: () => void } | null;
  onSubmit: (line: OrderLine) => void;
  onClose: () => void;
}

interface ItemSheetControls {
  openSheet: (item: MenuItem, editedLine?: OrderLine) => void;
  /** Props for `ItemSheet`; null while it is closed. */
  sheet: SheetProps | null;
}

/** Connects the item sheet to the cart, for adding an item of `cafe` or editing a line. */
export function useItemSheet(cafe: CartCafe, menu: readonly MenuItem[]): ItemSheetControls {
  const cartCafe = useCartStore((cart) => cart.cafe);
  const [state, setState] = useState<SheetState | null>(null);
  const openSheet = useCallback(
    (item: MenuItem, editedLine?: OrderLine) => setState({ itemId: item.id, editedLine }),
    [],
  );

  const item = menu.find(({ id }) => id === state?.itemId);
  if (!state || !item) return { openSheet, sheet: null };
  const { editedLine, exceededLimit, conflictingLine } = state;

  const startCart = (line: OrderLine): void => {
    replaceCart(cafe, [line]);
    setState(null);
  };
  const updateCart = (line: OrderLine): void => {
    const limit = editedLine ? replaceCartLine(editedLine, line) : addCartLine(line);
    setState(limit && { ...state, exceededLimit: limit });
  };
  const submitLine = (line: OrderLine): void => {
    if (!cartCafe) startCart(line);
    else if (cartCafe.id === cafe.id) updateCart(line);
    else setState({ ...state, conflictingLine: line });
  };

  const replacePrompt =
    conflictingLine && cartCafe
      ? {
          cafeName: cartCafe.name,
          onConfirm: () => startCart(conflictingLine),
          onCancel: () => setState({ itemId: item.id }),
        }
      : null;

  return {
    openSheet,
    sheet: {
      item,
      editedLine,
      exceededLimit,
      replacePrompt,
      onSubmit: submitLine,
      onClose: () => setState(null),
    },
  };
}
