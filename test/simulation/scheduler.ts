import pLimit from 'p-limit';

import { RequestError } from '@/lib/api/requestError';

const CONCURRENCY = 50;

export class SimulatedCrash extends Error {}

export type Scheduler = ReturnType<typeof createScheduler>;

function isExpectedError(error: unknown): boolean {
  if (error instanceof RequestError) return error.reason !== 'invalid_request';
  if (error instanceof SimulatedCrash) return true;
  if (error instanceof AggregateError) return error.errors.every(isExpectedError);
  return error instanceof Error && isExpectedError(error.cause);
}

/** An event queue in simulated minutes. The events of one minute run concurrently. */
export function createScheduler() {
  const limit = pLimit(CONCURRENCY);
  const unexpectedErrors: unknown[] = [];
  let events: { minute: number; action: () => unknown }[] = [];
  let currentMinute = 0;

  /** Returns undefined if `action` is refused or crashes. */
  async function tryAction<Result>(action: () => Result): Promise<Awaited<Result> | undefined> {
    try {
      return await action();
    } catch (error) {
      if (!isExpectedError(error)) unexpectedErrors.push(error);
    }
  }

  function scheduleAction(delayMinutes: number, action: () => unknown) {
    events.push({ minute: currentMinute + delayMinutes, action });
  }

  async function runNextMinute() {
    currentMinute++;
    const dueEvents = events.filter(({ minute }) => minute <= currentMinute);
    events = events.filter(({ minute }) => minute > currentMinute);
    await Promise.all(dueEvents.map(({ action }) => limit(tryAction, action)));
  }

  return {
    tryAction,
    scheduleAction,
    runNextMinute,
    hasEvents: () => events.length > 0,
    unexpectedErrors,
  };
}
