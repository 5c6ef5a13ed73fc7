import type { PayPalGateway } from './gateway';
import { createOrdersApi } from './ordersApi';
import { createPayoutsApi } from './payoutsApi';
import { createRefundsApi } from './refundsApi';
import { createRestClient, type RestClientSettings } from './restClient';
import { createWebhooksApi } from './webhooksApi';

export interface PayPalSettings extends RestClientSettings {
  webhookId: string;
}

export function createPayPalGateway(settings: PayPalSettings): PayPalGateway {
  const client = createRestClient(settings);
  return {
    ...createOrdersApi(client),
    ...createRefundsApi(client),
    ...createPayoutsApi(client),
    ...createWebhooksApi(client, settings.webhookId),
  };
}
