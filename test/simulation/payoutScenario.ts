import { randomUUID } from 'node:crypto';

import { type Scenario, tryCall } from './orderScenario';

/** A payout that competes with the customer's orders for the balance. */
export async function runPayoutScenario(scenario: Scenario) {
  const { scheduler, random, customer, admin } = scenario;
  const request = { requestId: randomUUID(), amountCents: 1000, receiverEmail: 'mia@example.org' };
  const payoutId = (await tryCall(scenario, customer, 'requestPayout', request))?.payout.id;
  if (!payoutId) return;

  const status = random.nextBoolean(0.85) ? 'approved' : 'rejected';
  const decidePayout = () => tryCall(scenario, admin, 'decidePayout', { payoutId, status });
  const cancelPayout = () => tryCall(scenario, customer, 'cancelPayout', { payoutId });
  scheduler.scheduleAction(1, decidePayout);
  if (random.nextBoolean(0.3))
    scheduler.scheduleAction(1, random.pickItem([decidePayout, cancelPayout]));
}
