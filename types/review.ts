import type { IllustrationName } from './menu';

/** What a customer enters. `stars` is 0 in a draft until one is selected. */
export interface ReviewInput {
  stars: number;
  text: string;
}

/** The customer's own record. Its document id is `orderId`, which allows one review per order. */
export interface Review extends ReviewInput {
  /** The id of its `PublicReview`. */
  id: string;
  orderId: string;
  cafeId: string;
  /** Null after the customer's account is deleted. */
  customerId: string | null;
  createdAt: number;
}

/** What every user reads. Its id is random: an order id would lead the café to the customer. */
export interface PublicReview extends ReviewInput {
  id: string;
  /** The order's first item. */
  itemName: string;
  illustration: IllustrationName;
  createdAt: number;
}
