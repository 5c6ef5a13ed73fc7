import type { EndpointSetup } from '../core/endpoint';

export function createPaymentEndpoints(_setup: EndpointSetup): Record<string, unknown> {
  return {};
}
