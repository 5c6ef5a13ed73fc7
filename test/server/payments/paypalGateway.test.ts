import { randomBytes } from 'node:crypto';

import { getSandboxSettings, STAND_IN_CREDENTIALS } from '@/dev/functions/paypalSettings';
import {
  PayPalError,
  type PayPalGateway,
  type PayPalOrderRequest,
} from '@/functions/src/paypal/gateway';
import { createPayPalGateway, type PayPalSettings } from '@/functions/src/paypal/restGateway';
import { HOUR_MS } from '@/lib/berlinTime';
import { startPayPalStandIn } from '@/test/support/paypalStandIn';

let standIn: Awaited<ReturnType<typeof startPayPalStandIn>>;
let gateway: PayPalGateway;
let standInTime: number;

beforeAll(async () => {
  standIn = await startPayPalStandIn(() => standInTime);
});
beforeEach(() => {
  standInTime = 0;
  standIn.reset();
  gateway = standIn.createGateway();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => standIn.stop());

function createGatewayWith(overrides: Partial<PayPalSettings>) {
  return createPayPalGateway({
    ...STAND_IN_CREDENTIALS,
    baseUrl: standIn.controls.baseUrl,
    ...overrides,
  });
}

function buildRequest(overrides: Partial<PayPalOrderRequest> = {}): PayPalOrderRequest {
  return {
    orderId: randomBytes(12).toString('hex'),
    description: 'Röstwerk',
    items: [{ name: 'Flat White', unitCents: 320, quantity: 2 }],
    discountCents: 64,
    language: 'de',
    returnUrl: 'https://example.org/paypalReturn',
    ...overrides,
  };
}

async function createApprovedOrder(request = buildRequest()) {
  const { paypalOrderId } = await gateway.createOrder(request);
  standIn.controls.approveOrder(paypalOrderId);
  return paypalOrderId;
}

describe("without a payer (against PayPal's sandbox if its credentials are set)", () => {
  beforeEach(() => {
    gateway = createGatewayWith(getSandboxSettings() ?? {});
  });

  test('a new order awaits approval at its approval URL', async () => {
    const { paypalOrderId, approvalUrl } = await gateway.createOrder(buildRequest());
    expect(approvalUrl).toContain(`token=${paypalOrderId}`);
    expect(await gateway.getOrder(paypalOrderId)).toEqual({ status: 'awaiting_approval' });
  });

  test('a repeated request returns the same order', async () => {
    const request = buildRequest();
    expect(await gateway.createOrder(request)).toEqual(await gateway.createOrder(request));
  });

  test('an overlong name and a free item are accepted', async () => {
    const items = [
      { name: '🥐'.repeat(100), unitCents: 210, quantity: 1 },
      { name: 'Tap water', unitCents: 0, quantity: 1 },
    ];
    await expect(gateway.createOrder(buildRequest({ items }))).resolves.toHaveProperty(
      'approvalUrl',
    );
  });

  test('capturing before approval reports that approval is awaited', async () => {
    const { paypalOrderId } = await gateway.createOrder(buildRequest());
    expect(await gateway.captureOrder(paypalOrderId)).toEqual({ status: 'awaiting_approval' });
  });

  test('an unknown order is not found', async () => {
    expect(await gateway.getOrder('0AA00000AA000000A')).toEqual({ status: 'not_found' });
  });
});

describe('capturing', () => {
  test('returns the amount, the currency and our order id', async () => {
    const request = buildRequest();
    expect(await gateway.captureOrder(await createApprovedOrder(request))).toMatchObject({
      capture: {
        status: 'completed',
        amountCents: 576,
        currency: 'EUR',
        customId: request.orderId,
      },
    });
  });

  test.each([0, 7])('again after %i hours returns the same capture', async (hourCount) => {
    const paypalOrderId = await createApprovedOrder();
    const firstState = await gateway.captureOrder(paypalOrderId);
    standInTime += hourCount * HOUR_MS;
    expect(await gateway.captureOrder(paypalOrderId)).toEqual(firstState);
  });

  test.each(['rate_limited', 'conflict', 'expired_token'] as const)(
    'recovers from %s',
    async (kind) => {
      standIn.controls.injectFault({ operation: 'captureOrder', kind });
      expect((await gateway.captureOrder(await createApprovedOrder())).status).toBe('has_capture');
    },
  );

  test.each([
    'server_error',
    'html_response',
    'lost_reply',
    'rate_limited',
    'expired_token',
  ] as const)('reports a lasting %s as an unknown outcome', async (kind) => {
    standIn.controls.injectFault({ operation: 'captureOrder', kind, count: Infinity });
    await expect(gateway.captureOrder(await createApprovedOrder())).rejects.toThrow(PayPalError);
  });

  test('times out if PayPal never answers', async () => {
    const paypalOrderId = await createApprovedOrder();
    standIn.controls.injectFault({ operation: 'captureOrder', kind: 'timeout' });
    await expect(createGatewayWith({ timeoutMs: 200 }).captureOrder(paypalOrderId)).rejects.toThrow(
      /timeout/i,
    );
  });
});

describe('the access token', () => {
  test('is requested once for concurrent and later calls', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await Promise.all([gateway.getOrder('A'), gateway.getOrder('B')]);
    await gateway.getOrder('C');
    expect(fetchSpy.mock.calls.filter(([url]) => String(url).endsWith('/token'))).toHaveLength(1);
  });

  test('is refused for wrong credentials', async () => {
    await expect(createGatewayWith({ clientSecret: 'wrong' }).getOrder('A')).rejects.toThrow(
      '/v1/oauth2/token failed: status=401',
    );
  });
});

describe('a payout', () => {
  const request = {
    payoutId: 'payout-1',
    receiverEmail: 'mia@example.org',
    amountCents: 1050,
    emailSubject: 'Your payout',
  };

  test('is sent once when its request is repeated', async () => {
    expect(await gateway.createPayout(request)).toEqual(await gateway.createPayout(request));
    expect(standIn.controls.getPayouts()).toMatchObject([{ amountCents: 1050, status: 'PENDING' }]);
  });

  test("reports the item's status, not the batch's", async () => {
    await gateway.createPayout(request);
    standIn.controls.setPayoutStatus(request.payoutId, 'RETURNED');
    const [{ batchId }] = standIn.controls.getPayouts();
    expect(await gateway.getPayoutStatus(batchId)).toBe('RETURNED');
  });

  test('reports a refusal with its issue', async () => {
    standIn.controls.injectFault({ operation: 'createPayout', kind: 'insufficient_funds' });
    expect(await gateway.createPayout(request)).toEqual({
      status: 'refused',
      issue: 'INSUFFICIENT_FUNDS',
    });
  });
});
