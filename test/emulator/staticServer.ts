import compression from 'compression';
import express from 'express';

import { startHttpServer } from './service';
import { LOOPBACK_HOST } from './stack';

/** Serves a web export like a production host: compressed, with `index.html` for app routes. */
export function serveWebExport(directory: string, port: number) {
  const app = express()
    .use(compression(), express.static(directory))
    .use((_request, response) => response.sendFile('index.html', { root: directory }));
  return startHttpServer(app, port, LOOPBACK_HOST);
}
