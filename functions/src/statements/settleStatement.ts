import { FieldValue } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { getBerlinMonth } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import { createStatement } from '@/lib/statements/statements';
import type { MonthlyBalance } from '@/types/statistics';

import { writeAuditEntry } from '../core/audit';
import type { Actor } from '../core/authorization';
import { getCafes, getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

/** Records that a month's payout was transferred. A settled month is returned unchanged. */
export async function settleStatement(
  context: ServerContext,
  admin: Actor,
  { cafeId, month, expectedPayoutCents }: CallableRequest<'settleStatement'>,
): Promise<CallableResponse<'settleStatement'>> {
  const { db } = context;
  const settledAt = context.now();
  const currentMonth = getBerlinMonth(settledAt);
  if (month >= currentMonth) throw new RequestError('month_not_over');
  const cafe = await getCafes(db).doc(cafeId).get();
  if (!cafe.exists) throw new RequestError('cafe_not_found');

  const balanceCollection = getCollection<MonthlyBalance>(db, collectionPaths.settlements(cafeId));
  // Reading the current month would lock the document that every hand-over increments.
  const pastBalances = balanceCollection.where('month', '<', currentMonth).orderBy('month');

  return db.runTransaction(async (transaction) => {
    const balances = (await transaction.get(pastBalances)).docs.map((document) => document.data());
    const statement = createStatement(balances, month, currentMonth);
    const { orderCount, earnedCents, corrections, payoutCents } = statement;
    if (statement.status === 'settled') return { statement };
    if (payoutCents !== expectedPayoutCents) {
      throw new RequestError('statement_changed', { payoutCents });
    }

    transaction.set(balanceCollection.doc(month), {
      month,
      orderCount,
      earnedCents,
      settledCents: earnedCents,
      settlement: { settledAt, earnedCents, corrections },
    });
    for (const correction of corrections) {
      transaction.update(balanceCollection.doc(correction.month), {
        settledCents: FieldValue.increment(correction.cents),
      });
    }
    writeAuditEntry(context, transaction, admin, {
      recordPath: cafe.ref.path,
      action: 'statement_settled',
      detail: month,
    });
    return { statement: { ...statement, status: 'settled', settledAt } };
  });
}
