import fc from 'fast-check';

import { RequestError } from '@/lib/api/requestError';

import { CALLABLE_TABLE } from './support/callableTable';
import { CALLERS } from './support/principals';
import { setUpScenario } from './support/setUpScenario';

const { server, scenario, restoreScenario } = setUpScenario();

// `{}` is the valid request of a callable without parameters.
const RANDOM_REQUESTS = fc
  .sample(fc.jsonValue({ maxDepth: 2 }), { seed: 8, numRuns: 20 })
  .filter((value) => JSON.stringify(value) !== '{}');

const BOUNDARY_VALUES = [
  ...[null, [], {}, true, -1, 0.5, 1e15, Infinity],
  ...['', ' ', '..', 'a/b', '__proto__', 'constructor', '\0', '\ud800', '☕', 'x'.repeat(2000)],
];

/** Returns one copy of `value` for each of its fields, at any depth, with that field replaced. */
function replaceEachField(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    [replacement, ...replaceEachField(child, replacement)].map((changedChild) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: changedChild }),
    ),
  );
}

describe.each(CALLABLE_TABLE)('$name', ({ name, allowed, buildRequest }) => {
  const send = (request: unknown) => server.call(CALLERS[allowed[0]], name, request);

  test('refuses random JSON', async () => {
    await Promise.all(
      RANDOM_REQUESTS.map((request) => expect(send(request)).rejects.toBeInstanceOf(RequestError)),
    );
  });

  test('has no internal error for a boundary value in any field', async () => {
    const requests = BOUNDARY_VALUES.flatMap((value) =>
      replaceEachField(buildRequest(scenario), value),
    );
    const internalErrors: unknown[] = [];
    for (const request of requests) {
      // An accepted request changes the records, which could make later ones fail too early.
      await send(request).then(restoreScenario, (error) => {
        if (!(error instanceof RequestError)) internalErrors.push({ request, error });
      });
    }
    expect(internalErrors).toEqual([]);
  });
});
