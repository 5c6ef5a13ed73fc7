import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { DocumentEntry } from '@/dev/demo/writeDocuments';

/** Walks the whole database, including the subcollections of deleted documents. */
export async function readAllDocuments(
  parent: Firestore | DocumentReference,
): Promise<DocumentEntry[]> {
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  return (await Promise.all(references.flat().map(readDocumentTree))).flat();
}

async function readDocumentTree(reference: DocumentReference): Promise<DocumentEntry[]> {
  const [snapshot, descendants] = await Promise.all([reference.get(), readAllDocuments(reference)]);
  const data = snapshot.data();
  return data ? [[reference.path, data], ...descendants] : descendants;
}
