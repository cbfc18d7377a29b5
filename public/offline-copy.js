// Keeps the app's page and scripts, so that Call 112, the 112 card and the last
// Log open with no connection. No API call is ever cached or replayed.

const CACHE = 'aidbell-app';
const PAGE = self.registration.scope;
const PATIENCE = 3000;

// Where it can, the browser sends API calls without first waking this worker.
self.addEventListener('install', event =>
  event.addRoutes?.({
    condition: { requestDestination: '' },
    source: 'network',
  })
);

self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(loadPage(request));
  if (request.destination === 'script') event.respondWith(loadScript(event));
});

self.addEventListener('message', event => event.waitUntil(keepAll(event.data)));

async function keepAll(scripts) {
  await loadPage(PAGE);
  for (const url of scripts) {
    await fetch(url).then(
      response => keep(url, response),
      () => {}
    );
  }
}

async function loadPage(request) {
  const copy = await caches.match(PAGE).catch(() => undefined);
  const response = await Promise.race([
    fetch(request).catch(() => copy ?? Response.error()),
    new Promise(resolve => copy && setTimeout(resolve, PATIENCE, copy)),
  ]);
  if (copy && (response === copy || response.status >= 500)) return copy;
  if (response.headers.get('content-type')?.startsWith('text/html')) {
    await keep(PAGE, response.clone());
  }
  return response;
}

async function loadScript(event) {
  const { url } = event.request;
  const copy = await caches.match(url).catch(() => undefined);
  // These names hold a hash of their content.
  if (copy && url.includes('/_expo/static/')) return copy;
  try {
    const response = await fetch(event.request);
    event.waitUntil(keep(url, response.clone()));
    return response;
  } catch {
    return copy ?? Response.error();
  }
}

async function keep(url, response) {
  if (!response.ok) return;
  try {
    if (url === PAGE) await dropOlderRelease(await response.clone().text());
    await (await caches.open(CACHE)).put(url, response);
  } catch {
    // With no room for a copy, the app still works online.
  }
}

async function dropOlderRelease(page) {
  const kept = await caches.match(PAGE);
  if (kept && (await kept.text()) !== page) await caches.delete(CACHE);
}
