import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { bundleMapPage } from './bundleMapPage';

writeFileSync(
  path.join(__dirname, '../components/map/mapPageScript.generated.ts'),
  `// Generated from page/main.ts by \`npm run generate:map\`. Do not edit.
export const MAP_PAGE_SCRIPT: string = ${JSON.stringify(bundleMapPage())};
`,
);
