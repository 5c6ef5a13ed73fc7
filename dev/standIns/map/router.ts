import path from 'node:path';

import { build } from 'esbuild';
import { Router } from 'express';

import { removeQualifier } from '@/functions/src/places/placeNames';
import { getPlaceTable } from '@/functions/src/places/placeTable';

import type { TownRow } from './client/towns';

function listTowns(): TownRow[] {
  const cities = [...getPlaceTable().cities.values()];
  return [
    ...cities.map(({ place, population }): TownRow => [
      removeQualifier(place.name),
      place.lat,
      place.lng,
      population,
    ]),
    ...cities
      .flatMap(({ districts }) => districts)
      .map(({ name, lat, lng }): TownRow => [name.replace(/,.*/, ''), lat, lng, null]),
  ];
}

async function bundleScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'client/ymaps3.ts')],
    bundle: true,
    minify: true,
    globalName: 'ymaps3',
    loader: { '.css': 'text' },
    define: { TOWN_ROWS_JSON: JSON.stringify(JSON.stringify(listTowns())) },
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Serves a script that implements the part of the Yandex JS API v3 which the map page uses. */
export function createMapRouter(): Router {
  let script: Promise<string> | undefined;
  return Router().get('/ymaps3/script.js', async (_request, response) => {
    script ??= bundleScript();
    response.type('text/javascript').send(await script);
  });
}
