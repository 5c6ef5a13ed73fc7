export interface Wallet {
  /** The sum of all rewards; it never decreases. */
  earnedCents: number;
  /** The sum of all ledger entries; it is never negative. */
  availableCents: number;
}

export type CreditEntryKind = 'reward' | 'order' | 'order_return' | 'payout' | 'payout_return';

/** One movement in the append-only ledger. Its id is `<kind>_<sourceId>`. */
export interface CreditEntry {
  id: string;
  kind: CreditEntryKind;
  /** The id of the referral, order or payout. */
  sourceId: string;
  /** Negative for `order` and `payout`. */
  amountCents: number;
  /** Null for payouts. */
  cafeName: string | null;
  createdAt: number;
}
