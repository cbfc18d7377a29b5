import type { Socket } from 'node:net';
import { createProxyMiddleware } from 'http-proxy-middleware';
import type { DevServer } from './startDevServer';

const APP = /^\/app(\/|(?=\?)|$)/;
// Metro names a lazy bundle after its source file, which may be in app/.
const BUNDLE = /^[^?]*\.(bundle|map)(\?|$)/;
const TOOLING =
  /^\/(assets|_expo|hot|message|symbolicate|open-stack-frame|favicon\.ico)\b/;

/** Serves Metro's web app under /app, so that it shares the API's origin. */
export function proxyToMetro(server: DevServer, metroUrl: string): void {
  const proxy = createProxyMiddleware({
    target: metroUrl,
    pathFilter: path => [APP, BUNDLE, TOOLING].some(kind => kind.test(path)),
    pathRewrite: path => (BUNDLE.test(path) ? path : path.replace(APP, '/')),
  });
  server.pages.use(proxy);
  server.http.on('upgrade', (request, socket, head) =>
    proxy.upgrade(request, socket as Socket, head)
  );
}
