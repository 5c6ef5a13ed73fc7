interface IndexMode {
  order?: string;
  arrayConfig?: string;
}

export interface IndexField extends IndexMode {
  fieldPath: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface IndexConfig {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (IndexMode & { queryScope: string })[];
  }[];
}

function getIndexKey({ collectionGroup, queryScope, fields }: Index): string {
  const fieldKeys = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return [collectionGroup, queryScope, ...fieldKeys].join();
}

/** Field order counts, so declare equality fields alphabetically, as the emulator reports them. */
export function findMissingIndexes(usedIndexes: Index[], config: IndexConfig): Index[] {
  const singleFieldIndexes = config.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  const missingIndexes = new Map(usedIndexes.map((index) => [getIndexKey(index), index]));
  for (const index of [...config.indexes, ...singleFieldIndexes]) {
    missingIndexes.delete(getIndexKey(index));
  }
  return [...missingIndexes.values()];
}
