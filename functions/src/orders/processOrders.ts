import pLimit from 'p-limit';

const CONCURRENCY = 20;

/** Processes every order even if some fail, then rejects with all of the errors. */
export async function processOrders<Item extends { id: string }, Result>(
  orders: readonly Item[],
  processOrder: (order: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(CONCURRENCY);
  const tasks = orders.map((order) => limit(processOrder, order));
  const errors = (await Promise.allSettled(tasks)).flatMap((result, index) =>
    result.status === 'rejected'
      ? [new Error(`orderId=${orders[index]?.id}`, { cause: result.reason })]
      : [],
  );
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${orders.length} orders failed`);
  }
  return Promise.all(tasks);
}
