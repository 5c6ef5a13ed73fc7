import type { Firestore } from 'firebase-admin/firestore';

export type DocumentEntry = [path: string, data: object];

const BATCH_SIZE = 500;

export async function writeDocuments(db: Firestore, entries: DocumentEntry[]): Promise<void> {
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const batch = db.batch();
    for (const [path, data] of entries.slice(start, start + BATCH_SIZE))
      batch.set(db.doc(path), data);
    await batch.commit();
  }
}
