import { callables } from '@/functions/src/callables';

import { CALLABLE_TABLE } from './support/callableTable';
import { CALLERS, type Principal, PRINCIPALS } from './support/principals';
import { setUpScenario } from './support/setUpScenario';

const { server, scenario } = setUpScenario();

/** Someone else's record is reported as missing, so that its existence stays private. */
const ACCESS_REFUSAL = /^(forbidden|\w+_not_found|pickup_code_unknown|deletion_awaits_payout)$/;

function getExpectedOutcome(principal: Principal, allowed: Principal[]) {
  if (allowed.includes(principal)) return 'ok';
  if (principal === 'signedOut' || principal === 'deletedUser') return 'unauthenticated';
  return expect.stringMatching(ACCESS_REFUSAL);
}

test('every callable has a row', () => {
  expect(new Set(CALLABLE_TABLE.map(({ name }) => name))).toEqual(new Set(Object.keys(callables)));
});

test.each(CALLABLE_TABLE)('$name is open to $allowed', async ({ name, allowed, buildRequest }) => {
  // Refused callers go first, while the request can still succeed.
  const refused = PRINCIPALS.filter((principal) => !allowed.includes(principal));
  for (const principal of [...refused, ...allowed]) {
    const outcome = await server.call(CALLERS[principal], name, buildRequest(scenario)).then(
      () => 'ok',
      (error) => error.reason ?? error,
    );
    expect([principal, outcome]).toEqual([principal, getExpectedOutcome(principal, allowed)]);
  }
});
