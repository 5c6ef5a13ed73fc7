export type PayPalGateway = Record<never, never>;
