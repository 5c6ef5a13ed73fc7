import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';

import { COLLECTION_TABLE, type Operation } from './support/collectionTable';
import { CALLERS, type Principal, PRINCIPALS } from './support/principals';
import { isAllowed, setUpRules } from './support/setUpRules';

type CollectionName = keyof typeof collectionPaths;

const COLLECTION_NAMES = Object.keys(COLLECTION_TABLE) as CollectionName[];
const { server, clients } = setUpRules();

function describeCollection(name: CollectionName) {
  const {
    parentId = '',
    id = 'record-1',
    data = { value: 1 },
    ownerField,
  } = COLLECTION_TABLE[name];
  const pathEntry = collectionPaths[name];
  const path = typeof pathEntry === 'string' ? pathEntry : pathEntry(parentId);
  const ownerFilters = ownerField ? [where(ownerField, '==', data[ownerField])] : [];
  const operations: Record<Operation, (db: Firestore) => Promise<unknown>> = {
    get: (db) => getDocFromServer(doc(db, path, id)),
    listOwn: (db) => getDocsFromServer(query(collection(db, path), ...ownerFilters)),
    listAll: (db) => getDocsFromServer(collection(db, path)),
    create: (db) => setDoc(doc(db, path, id), data),
    update: (db) => setDoc(doc(db, path, id), data),
    delete: (db) => deleteDoc(doc(db, path, id)),
  };
  return { operations, data, reference: server.db.collection(path).doc(id) };
}

/** Tries every operation as each principal. Returns "<principal> <operation>" for each success. */
async function listPermissions(name: CollectionName, principals: Principal[]) {
  const { operations, data, reference } = describeCollection(name);
  const permissions: string[] = [];
  for (const [operation, run] of Object.entries(operations)) {
    const resetDocument = () => (operation === 'create' ? reference.delete() : reference.set(data));
    await resetDocument();
    for (const principal of principals) {
      if (!(await isAllowed(run(clients[principal])))) continue;
      permissions.push(`${principal} ${operation}`);
      await resetDocument();
    }
  }
  return permissions.sort();
}

test('every collection has a row', () => {
  expect([...COLLECTION_NAMES].sort()).toEqual(Object.keys(collectionPaths).sort());
});

test.each(COLLECTION_NAMES)('%s allows exactly what its row lists', async (name) => {
  const expected = Object.entries(COLLECTION_TABLE[name].allowed).flatMap(
    ([operation, principals]) => principals.map((principal) => `${principal} ${operation}`),
  );
  expect(await listPermissions(name, PRINCIPALS)).toEqual(expected.sort());
});

// The row of `users` would recreate the user document.
const READABLE_NAMES = COLLECTION_NAMES.filter(
  (name) => name !== 'users' && COLLECTION_TABLE[name].allowed.get,
);

test.each(READABLE_NAMES)('%s allows nothing once the reader is deleted', async (name) => {
  const readers = COLLECTION_TABLE[name].allowed.get ?? [];
  await Promise.all(
    readers.map((reader) => server.db.doc(`users/${CALLERS[reader]?.id}`).delete()),
  );
  expect(await listPermissions(name, readers)).toEqual([]);
});
