import type { TFunction } from 'i18next';

import type { VatRate } from '@/types/menu';
import type { Order } from '@/types/order';

import { createCsv, type CsvCell } from '../csv';
import { formatDate, formatTime } from '../dateFormat';
import { getDisplayStatus } from '../displayStatus';
import { formatAddress } from '../geo';
import { hasReceipt } from './orderPayment';
import { formatOrderLines } from './orderText';
import { getVatBreakdown } from './vatBreakdown';

function getVatCents(order: Order, rate: VatRate): number {
  if (!hasReceipt(order)) return 0;
  return getVatBreakdown(order).find((group) => group.rate === rate)?.vatCents ?? 0;
}

/** One row per order. Dates and amounts have German Excel's format in either language. */
export function createOrdersCsv(orders: readonly Order[], t: TFunction): string {
  const columns: [heading: string, getCell: (order: Order) => CsvCell][] = [
    [t('historyExport.columns.date'), (order) => formatDate(order.pickupDate, 'numeric', 'de')],
    [t('historyExport.columns.time'), (order) => formatTime(order.pickupAt)],
    [t('historyExport.columns.orderNumber'), (order) => order.id],
    [t('historyExport.columns.cafe'), (order) => order.cafe.name],
    [t('historyExport.columns.address'), (order) => formatAddress(order.cafe)],
    [t('historyExport.columns.items'), (order) => formatOrderLines(order.lines)],
    [t('historyExport.columns.status'), (order) => t(`orderStatus.${getDisplayStatus(order)}`)],
    [t('historyExport.columns.subtotal'), (order) => ({ cents: order.subtotalCents })],
    [t('historyExport.columns.discount'), (order) => ({ cents: order.discountCents })],
    [t('historyExport.columns.total'), (order) => ({ cents: order.totalCents })],
    [t('historyExport.columns.credit'), (order) => ({ cents: order.creditCents })],
    [t('historyExport.columns.refunded'), (order) => ({ cents: order.refundedCents })],
    [t('historyExport.columns.reducedVat'), (order) => ({ cents: getVatCents(order, 7) })],
    [t('historyExport.columns.standardVat'), (order) => ({ cents: getVatCents(order, 19) })],
    [t('historyExport.columns.paymentRef'), (order) => order.paymentRef ?? ''],
  ];
  return createCsv([
    columns.map(([heading]) => heading),
    ...orders.map((order) => columns.map(([, getCell]) => getCell(order))),
  ]);
}
