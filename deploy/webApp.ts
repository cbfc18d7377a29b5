import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';

/** Files in these folders have their content's hash in their name. */
const HASHED = /^\/(_expo\/static|assets)\//;

/** Serves a web export under /app. */
export function serveWebApp(root: string): Router {
  if (!existsSync(join(root, 'index.html'))) {
    throw new Error(`There is no web app in ${root}. Run "npm run build".`);
  }
  const files = express.static(root, {
    setHeaders: response =>
      response.setHeader(
        'Cache-Control',
        HASHED.test(response.req.url ?? '')
          ? 'public, max-age=31536000, immutable'
          : 'no-cache'
      ),
  });

  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', compression(), files)
    .get('/app/*screen', (request, response, next) => {
      if (extname(request.path)) return next();
      response
        .set('Cache-Control', 'no-cache')
        .sendFile('index.html', { root });
    });
}
