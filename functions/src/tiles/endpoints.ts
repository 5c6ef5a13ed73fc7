import type { EndpointSetup } from '../core/endpoint';

export function createTileEndpoints(_setup: EndpointSetup): Record<string, unknown> {
  return {};
}
