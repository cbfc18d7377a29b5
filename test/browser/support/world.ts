import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect, type BrowserContextOptions } from '@playwright/test';
import { securityHeaders } from '@/deploy/securityHeaders';
import { serveWebApp } from '@/deploy/webApp';
import { foundSchool, type SchoolPlan } from '@/dev/foundSchool';
import { proxyToMetro } from '@/dev/metroProxy';
import { startDevServer } from '@/dev/startDevServer';
import type { Windows } from './windows';

export type World = Awaited<ReturnType<typeof startWorld>>;

interface Session {
  id: string;
  memberId: string | null;
  deviceId: string | null;
}

/** A real server on its own database, serving the web app. */
export async function startWorld(windows: Windows) {
  const metroUrl = process.env.METRO_URL;
  const folder = mkdtempSync(join(tmpdir(), 'aidbell-browser-'));
  const server = await startDevServer({
    databasePath: join(folder, 'aidbell.sqlite'),
    beforeApi: metroUrl
      ? undefined
      : app => app.use(securityHeaders({ https: false })),
  });
  if (metroUrl) proxyToMetro(server, metroUrl);
  else server.pages.use(serveWebApp(resolve('dist/web')));

  const { db, live, scheduler, publicUrl } = server.context;
  const origin = publicUrl();

  const sessionsOf = (email: string) =>
    db.all<Session>(
      `SELECT sessions.id, members.id AS memberId, devices.id AS deviceId
       FROM users JOIN sessions ON sessions.userId = users.id
       LEFT JOIN members ON members.userId = users.id AND status = 'active'
       LEFT JOIN devices ON sessionId = sessions.id
       WHERE email = ?`,
      email
    );
  const isSettled = ({ id, memberId, deviceId }: Session) =>
    !memberId || (!!deviceId && live.isConnected(id));

  return {
    server,
    origin,
    mailbox: server.mailbox,
    push: server.push,
    school: (plan?: SchoolPlan) => foundSchool(server, plan),

    /** The server's clock. Moving it also runs whatever falls due. */
    clock: {
      now: server.clock.now,
      async set(instant: string | number) {
        server.clock.set(instant);
        await scheduler.tick();
      },
      async advance(ms: number) {
        server.clock.advance(ms);
        await scheduler.tick();
      },
    },

    /** A signed-out window. `path` is within the app. */
    visit: (path = '/', options?: BrowserContextOptions) =>
      windows.open(`${origin}/app${path}`, options),

    /** Follows the link in a sign-in mail, and waits until a member can ring. */
    async open(
      { email }: { email: string },
      { path, ...options }: BrowserContextOptions & { path?: string } = {}
    ) {
      const earlier = sessionsOf(email).map(session => session.id);
      const page = await windows.open(await server.requestLink(email), options);
      await expect
        .poll(
          () =>
            sessionsOf(email).some(
              each => !earlier.includes(each.id) && isSettled(each)
            ),
          {
            message: `${email} signs in, registers a device and connects`,
            intervals: [50],
            timeout: 45_000,
          }
        )
        .toBe(true);
      if (path) await page.goto(`${origin}/app${path}`);
      return page;
    },

    async end() {
      await server.close();
      rmSync(folder, { recursive: true });
    },
  };
}
