import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';

/** Unlike Firestore, the emulator can abort both transactions of a lock conflict. */
const MAX_ATTEMPTS = 10;

/**
 * Under contention the emulator closes a transaction with an error that the SDK does not know.
 * Firestore's own errors for this make the SDK retry, and so does the code assigned here.
 */
export function retryClosedTransactions(db: Firestore): void {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (updateFunction, options = { maxAttempts: MAX_ATTEMPTS }) =>
    runTransaction(async (transaction) => {
      try {
        return await updateFunction(transaction);
      } catch (error: any) {
        if (error.details === 'Transaction is invalid or closed.') error.code = GrpcStatus.ABORTED;
        throw error;
      }
    }, options);
}
