import type { Firestore } from 'firebase-admin/firestore';

import { getPublicReviews, getReviews } from './collections';

const PAGE_SIZE = 200;

/** Removes a customer's id and texts from their reviews. The stars stay in the cafés' ratings. */
export async function anonymizeReviews(db: Firestore, customerId: string): Promise<void> {
  const query = getReviews(db).where('customerId', '==', customerId).limit(PAGE_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = db.batch();
    for (const snapshot of page.docs) {
      const { id, cafeId } = snapshot.data();
      batch.update(snapshot.ref, { customerId: null, text: '' });
      batch.update(getPublicReviews(db, cafeId).doc(id), { text: '' });
    }
    await batch.commit();
  }
}
