import { collapseWhitespace } from '../text';

export interface OrderFilter {
  field: 'id' | 'paymentRef' | 'pickupCode' | 'customerName' | 'cafeId';
  /** An order matches if its field equals one of these. */
  values: string[];
}

const PICKUP_CODE_PATTERN = /^\d{4}$/;
/** PayPal's transaction ids have 17 letters and digits. */
const TRANSACTION_ID_PATTERN = /^(?=.*\d)[a-z\d]{17}$/i;
const ORDER_ID_PATTERN = /^(?=.*\d)[\w-]{7,}$/;

function toTitleCase(name: string): string {
  return name.toLowerCase().replace(/(^|[\s-])\p{L}/gu, (start) => start.toUpperCase());
}

/** Infers from the form of `text` which field the admin means. Returns null for blank text. */
export function parseOrderSearch(text: string): OrderFilter | null {
  const name = collapseWhitespace(text);
  const identifier = name.normalize('NFKC').replace(/^#|\s/g, '');
  if (identifier === '') return null;
  if (PICKUP_CODE_PATTERN.test(identifier)) return { field: 'pickupCode', values: [identifier] };
  if (TRANSACTION_ID_PATTERN.test(identifier)) {
    return { field: 'paymentRef', values: [identifier.toUpperCase()] };
  }
  if (ORDER_ID_PATTERN.test(identifier)) return { field: 'id', values: [identifier.toLowerCase()] };
  // Firestore compares case-sensitively, so the usual spellings are listed.
  return {
    field: 'customerName',
    values: [...new Set([name, toTitleCase(name), name.toLowerCase()])],
  };
}
