import type { Cafe } from '@/types/cafe';

import type { ReorderPlan } from './planReorder';

export interface ReorderProposal extends ReorderPlan {
  cafe: Cafe;
  /** The café of the cart that would be lost; null if the cart is empty or has the same lines. */
  replacedCafeName: string | null;
}

export function needsConfirmation({ changes, replacedCafeName }: ReorderProposal): boolean {
  return changes.length > 0 || replacedCafeName !== null;
}
