import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { rebuildTiles } from '@/functions/src/tiles/rebuildTiles';

async function main(): Promise<void> {
  const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!project) throw new Error('Usage: npm run rebuild-tiles -- --project PROJECT_ID');
  const db = getFirestore(initializeApp({ projectId: project }));
  const { cafeCount, tileCount } = await rebuildTiles(db);
  console.log(`Rebuilt ${tileCount} tiles from ${cafeCount} cafés.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
