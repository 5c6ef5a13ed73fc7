import path from 'node:path';

import { buildSync } from 'esbuild';

/** Hermes keeps no function source, so the map page's script is compiled ahead into a string. */
export function bundleMapPage(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, '../components/map/page/main.ts')],
    bundle: true,
    minify: true,
    target: 'es2020',
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
