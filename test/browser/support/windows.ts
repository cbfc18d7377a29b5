import {
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';

const EXPECTED = [
  // Chromium's own notes on a refused call or a cut link, which tests cause.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // Paper asks for the native driver on every platform, with no way to opt out.
  /^Animated: `useNativeDriver` is not supported/,
];
// In a development bundle, libraries warn about each other's deprecations.
const UNWANTED = process.env.METRO_URL ? ['error'] : ['error', 'warning'];

export type Windows = ReturnType<typeof createWindows>;

/** Opens a browser context per person, and notes what no page should do. */
export function createWindows(browser: Browser) {
  const contexts: BrowserContext[] = [];
  const complaints: string[] = [];

  function watch(context: BrowserContext, origin: string) {
    context.on('weberror', failure =>
      complaints.push(String(failure.error().stack))
    );
    context.on('console', message => {
      if (
        UNWANTED.includes(message.type()) &&
        !EXPECTED.some(pattern => pattern.test(message.text()))
      ) {
        complaints.push(message.text().slice(0, 600));
      }
    });
    context.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol.startsWith('http') && url.origin !== origin) {
        complaints.push(`A request left the origin: ${url}`);
      }
    });
  }

  return {
    complaints,
    /** Notifications are allowed unless `permissions` is `[]`. */
    async open(url: string, options: BrowserContextOptions = {}) {
      const context = await browser.newContext({
        permissions: ['notifications'],
        ...options,
      });
      contexts.push(context);
      watch(context, new URL(url).origin);
      const page = await context.newPage();
      await page.goto(url);
      expect(complaints, 'the app loads').toEqual([]);
      return page;
    },
    async closeAll() {
      await Promise.all(contexts.splice(0).map(context => context.close()));
    },
  };
}
