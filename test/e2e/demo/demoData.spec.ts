import { loadDemoData } from '@/dev/demo/loadDemoData';
import { DEMO_LOGINS } from '@/dev/demo/logins';
import { toInstant } from '@/test/support/orderFlow';

import { expect, test } from '../support/fixtures';

// The demo café's last slot of the day is gone from 23:46.
for (const clockTime of ['23:59', '00:00']) {
  test(`the demo data loads at ${clockTime} while the jobs run`, async ({
    server,
    serverContext,
    setTime,
  }) => {
    await setTime(toInstant(clockTime));
    // Starts the jobs while the board's other orders are still unpaid.
    const paypal = {
      ...serverContext.paypal,
      createOrder: async (request) => {
        await server.runJobs();
        return serverContext.paypal.createOrder(request);
      },
    };

    await loadDemoData({ ...serverContext, paypal }, () => {});

    expect(await server.readCollection('orders')).toContainEqual(
      expect.objectContaining({
        customerId: DEMO_LOGINS.customer.id,
        status: 'ready',
        isActive: true,
      }),
    );
  });
}
