import type { CallableInput, CallableResponse } from '@/lib/api/callables';

import { callFunction } from '../firebase/callFunction';

export function setAcceptingOrders(
  acceptingOrders: boolean,
): Promise<CallableResponse<'setAcceptingOrders'>> {
  return callFunction('setAcceptingOrders', { acceptingOrders });
}

export function setBusy(input: CallableInput<'setBusy'>): Promise<CallableResponse<'setBusy'>> {
  return callFunction('setBusy', input);
}
