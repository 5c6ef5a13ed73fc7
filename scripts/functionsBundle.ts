import type { BuildOptions } from 'esbuild';

import functionsPackage from '@/functions/package.json';

/** Bundles everything except the packages that the Cloud Functions runtime installs. */
export function getFunctionsBuildOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    external: Object.keys(functionsPackage.dependencies),
  };
}
