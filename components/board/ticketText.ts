import type { TFunction } from 'i18next';

import type { Ticket } from '@/types/order';

/** `customerName` is empty after the customer's account is deleted. */
export function getCustomerName(ticket: Pick<Ticket, 'customerName'>, t: TFunction): string {
  return ticket.customerName || t('ticket.anonymousCustomer');
}

/** "Mia, 08:15" */
export function getTicketLabel(ticket: Ticket, t: TFunction): string {
  return t('ticket.label', { customerName: getCustomerName(ticket, t), pickupAt: ticket.pickupAt });
}
