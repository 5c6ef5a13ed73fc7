import { pickupSlots, type SlotRules } from '../pickupSlots';

const QUICK_SLOT_COUNT = 8;
/** More would push the earliest free slot off a narrow screen. */
const MAX_LEADING_FULL_SLOTS = 2;

export interface SlotOption {
  pickupAt: number;
  isFull: boolean;
  /** The first slot that is not full. */
  isEarliest: boolean;
}

export function createSlotOptions(
  cafe: SlotRules,
  fullSlots: readonly number[],
  now: number,
): SlotOption[] {
  const slots = pickupSlots(cafe, now);
  const earliestSlot = slots.find((slot) => !fullSlots.includes(slot));
  return slots.map((pickupAt) => ({
    pickupAt,
    isFull: fullSlots.includes(pickupAt),
    isEarliest: pickupAt === earliestSlot,
  }));
}

/**
 * Returns the first free slot at or after `chosenSlot`, or the earliest without a choice. It never
 * moves a choice to an earlier time, at which the customer may not be there.
 */
export function resolveSlot(
  options: readonly SlotOption[],
  chosenSlot: number | null,
): number | null {
  const option = options.find(({ pickupAt, isFull }) => !isFull && pickupAt >= (chosenSlot ?? 0));
  return option?.pickupAt ?? null;
}

/** Returns the slots of Checkout's row: the earliest, then those from `startSlot` on. */
export function selectQuickSlots(
  options: readonly SlotOption[],
  startSlot: number | null,
): SlotOption[] {
  const earliestIndex = options.findIndex(({ isEarliest }) => isEarliest);
  return options
    .slice(Math.max(0, earliestIndex - MAX_LEADING_FULL_SLOTS))
    .filter(({ pickupAt, isEarliest }) => isEarliest || pickupAt >= (startSlot ?? 0))
    .slice(0, QUICK_SLOT_COUNT);
}
