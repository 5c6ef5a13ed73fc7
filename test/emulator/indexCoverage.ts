import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import indexConfig from '@/firestore.indexes.json';
import { CommandError } from '@/scripts/command';

import { requestJson } from './emulatorApi';
import { getRunPath, getStack } from './environment';
import { findMissingIndexes, type Index, type IndexField } from './findMissingIndexes';

const USAGE_DIRECTORY = 'index-usage';

interface IndexUsageReport {
  index: { name: string; queryScope: string; fields: IndexField[] };
}

export function clearIndexUsage(): void {
  rmSync(getRunPath(USAGE_DIRECTORY), { recursive: true, force: true });
  mkdirSync(getRunPath(USAGE_DIRECTORY));
}

/** The emulator enforces no indexes, but an undocumented endpoint lists those that were used. */
export async function recordIndexUsage(projectId: string): Promise<void> {
  const project = `projects/${projectId}`;
  const { reports = [] } = await requestJson<{ reports?: IndexUsageReport[] }>(
    'GET',
    `${getStack().firestoreUrl}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const indexes = reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
  writeFileSync(getRunPath(USAGE_DIRECTORY, `${projectId}.json`), JSON.stringify(indexes));
}

/** Fails when a recorded query would be refused in production for lack of an index. */
export function checkIndexCoverage({ isCompleteRun }: { isCompleteRun: boolean }): void {
  const usedIndexes: Index[] = readdirSync(getRunPath(USAGE_DIRECTORY)).flatMap((fileName) =>
    JSON.parse(readFileSync(getRunPath(USAGE_DIRECTORY, fileName), 'utf8')),
  );
  if (isCompleteRun && usedIndexes.length === 0) {
    throw new CommandError('The Firestore emulator reported no index usage.');
  }
  const missingIndexes = findMissingIndexes(usedIndexes, indexConfig);
  if (missingIndexes.length > 0) {
    const lines = missingIndexes.map((index) => JSON.stringify(index));
    throw new CommandError(`firestore.indexes.json lacks these indexes:\n${lines.join(',\n')}`);
  }
}
