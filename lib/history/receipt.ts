import type { TFunction } from 'i18next';

import type { Order, OrderLine } from '@/types/order';
import type { Language } from '@/types/user';

import { formatDate, formatTime } from '../dateFormat';
import { formatAddress } from '../geo';
import { formatEuros } from '../money';
import { getLineTotalCents, getPayPalCents, getUnitTotalCents } from '../pricing';
import { getOutstandingRefundCents } from './orderPayment';
import { getVatBreakdown, type VatGroup } from './vatBreakdown';

export interface ReceiptRow {
  label: string;
  /** Right-aligned columns. */
  values: string[];
  detail?: string;
  isEmphasized?: boolean;
}

/** The formatted content that both the screen and the printed document show. */
export interface Receipt {
  title: string;
  language: Language;
  cafeName: string;
  cafeAddress: string;
  sections: ReceiptRow[][];
  footer: string;
}

interface Locale {
  t: TFunction;
  language: Language;
}

function createAmountRow(label: string, cents: number, language: Language): ReceiptRow {
  return { label, values: [formatEuros(cents, language)] };
}

function createHeaderRows(order: Order, { t, language }: Locale): ReceiptRow[] {
  const paidAt = order.statusTimes.paid ?? order.createdAt;
  const dateText = `${formatDate(paidAt, 'full', language)}, ${formatTime(paidAt)}`;
  return [
    { label: t('receipt.number'), values: [order.id] },
    { label: t('receipt.date'), values: [dateText] },
  ];
}

function createLineRow(line: OrderLine, { t, language }: Locale): ReceiptRow {
  const details = line.options.map((option) => option.label);
  if (line.quantity > 1)
    details.push(t('receipt.unitPrice', { unitCents: getUnitTotalCents(line) }));
  details.push(t('receipt.lineVat', { rate: line.vatRate }));
  return {
    ...createAmountRow(
      `${line.quantity} × ${line.nameSnapshot}`,
      getLineTotalCents(line),
      language,
    ),
    detail: details.join(' · '),
  };
}

function createTotalRows(order: Order, { t, language }: Locale): ReceiptRow[] {
  const rows: ReceiptRow[] = [];
  const addRow = (label: string, cents: number, extras?: Partial<ReceiptRow>): void => {
    rows.push({ ...createAmountRow(label, cents, language), ...extras });
  };
  if (order.discountCents > 0) {
    addRow(t('orderSummary.subtotal'), order.subtotalCents);
    addRow(t('orderSummary.discount'), -order.discountCents, {
      detail: order.promotion?.code ?? '',
    });
  }
  addRow(t('orderSummary.total'), order.totalCents, { isEmphasized: true });
  if (order.creditCents > 0) addRow(t('orderSummary.paidWithCredit'), order.creditCents);
  if (getPayPalCents(order) > 0) {
    addRow(t('orderSummary.paidWithPayPal'), getPayPalCents(order), {
      detail: order.paymentRef ?? '',
    });
  }
  if (order.refundedCents > 0) addRow(t('orderSummary.refunded'), -order.refundedCents);
  if (order.refund?.state === 'owed') {
    addRow(t('orderStatus.refund_owed'), -getOutstandingRefundCents(order));
  }
  return rows;
}

/** One column per rate. */
function createVatRows(order: Order, { t, language }: Locale): ReceiptRow[] {
  const groups = getVatBreakdown(order);
  const createRow = (label: string, field: Exclude<keyof VatGroup, 'rate'>): ReceiptRow => ({
    label,
    values: groups.map((group) => formatEuros(group[field], language)),
  });
  const rates = groups.map(({ rate }) => t('receipt.percent', { rate }));
  return [
    { label: t('receipt.vatRate'), values: rates, isEmphasized: true },
    createRow(t('receipt.net'), 'netCents'),
    createRow(t('receipt.vat'), 'vatCents'),
    createRow(t('receipt.gross'), 'grossCents'),
    ...(order.discountCents > 0 ? [createRow(t('receipt.discountShare'), 'discountCents')] : []),
  ];
}

/** Uses only the order's snapshots, so later changes to the café or its menu have no effect. */
export function createReceipt(order: Order, locale: Locale): Receipt {
  return {
    title: locale.t('receipt.title'),
    language: locale.language,
    cafeName: order.cafe.name,
    cafeAddress: formatAddress(order.cafe),
    sections: [
      createHeaderRows(order, locale),
      order.lines.map((line) => createLineRow(line, locale)),
      createTotalRows(order, locale),
      createVatRows(order, locale),
    ],
    footer: locale.t('receipt.footer'),
  };
}
