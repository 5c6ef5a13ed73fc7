import { Router, urlencoded } from 'express';

import { renderApprovalPage } from './approvalPage';
import { approveOrder, findUnexpiredOrder } from './orders';
import { generateId, type OrderRecord, type StandInState } from './state';

/** Applies the payer's choice and returns the URL that the browser continues to. */
function submitChoice(state: StandInState, order: OrderRecord, action: unknown): string {
  const isCancelled = action !== 'approve' && action !== 'decline';
  const url = new URL(isCancelled ? order.experience.cancel_url : order.experience.return_url);
  url.searchParams.set('token', order.id);
  if (isCancelled) return url.href;

  // As at PayPal, a declined funding source shows only when the merchant captures.
  approveOrder(state, order, action === 'approve' ? 'COMPLETED' : 'INSTRUMENT_DECLINED');
  url.searchParams.set('PayerID', generateId());
  return url.href;
}

export function createApprovalRouter(state: StandInState): Router {
  return Router().all('/checkoutnow', urlencoded(), (request, response) => {
    const order = findUnexpiredOrder(state, String(request.query.token));
    if (!order) {
      response.status(404).type('text').send('This payment has expired.');
    } else if (request.method === 'POST') {
      response.redirect(303, submitChoice(state, order, request.body?.action));
    } else {
      response.send(renderApprovalPage(order));
    }
  });
}
