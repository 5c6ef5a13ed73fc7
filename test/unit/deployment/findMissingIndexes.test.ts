import { findMissingIndexes } from '@/test/emulator/findMissingIndexes';

function buildIndex(order: string) {
  const fields = [
    { fieldPath: 'customerId', order: 'ASCENDING' },
    { fieldPath: 'createdAt', order },
  ];
  return { collectionGroup: 'orders', queryScope: 'COLLECTION', fields };
}

const config = { indexes: [buildIndex('DESCENDING')], fieldOverrides: [] };

test('accepts a declared index', () => {
  expect(findMissingIndexes([buildIndex('DESCENDING')], config)).toEqual([]);
});

test('reports an index with another direction once', () => {
  const index = buildIndex('ASCENDING');
  expect(findMissingIndexes([index, index], config)).toEqual([index]);
});

test('accepts a single-field collection group index from the field overrides', () => {
  const mode = { queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' };
  const usedIndex = {
    collectionGroup: 'tickets',
    queryScope: mode.queryScope,
    fields: [{ fieldPath: 'status', order: mode.order }],
  };
  const fieldOverrides = [{ collectionGroup: 'tickets', fieldPath: 'status', indexes: [mode] }];
  expect(findMissingIndexes([usedIndex], { indexes: [], fieldOverrides })).toEqual([]);
});
