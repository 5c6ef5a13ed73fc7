import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_CLAIM_ATTEMPTS = 30;

/**
 * Pickup codes and slot holds are claimed by creating a document with a computed id. Repeats
 * `runTransaction`, which must choose its ids anew, while its commit hits an existing document.
 */
export async function retryOnClaimConflict<Result>(
  runTransaction: () => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await runTransaction();
    } catch (error) {
      const isConflict = (error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS;
      if (!isConflict || attempt === MAX_CLAIM_ATTEMPTS) throw error;
    }
  }
}
