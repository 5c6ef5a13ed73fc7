/** `salesCents` is at menu prices, before the order's discount. */
export type ItemSales = {
  name: string;
  illustration: string;
  quantity: number;
  salesCents: number;
};

/** A café's collected and not-collected orders on one Berlin date, which is the document id. */
export type DailyTotals = {
  date: string;
  orderCount: number;
  notCollectedCount: number;
  /** After discounts and partial refunds. */
  revenueCents: number;
  refundedCents: number;
  cafeDiscountCents: number;
  /** The platform owes the café this amount on top of `revenueCents`. */
  platformDiscountCents: number;
  /** By item id. */
  items: Record<string, ItemSales>;
  /** Order counts by Berlin pickup hour, "0" to "23". */
  hours: Record<string, number>;
};
