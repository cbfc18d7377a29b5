import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Database } from 'better-sqlite3';
import { pino } from 'pino';
import { createServer, type AidbellServer } from '@/server/createServer';
import { openDatabase } from '@/server/database/open';
import { describeFault } from '@/server/health/describeFault';
import { scheduleBackups } from './backups/schedule';
import { runCommand } from './command';
import { createLinkGateway } from './linkGateway';
import { logRequests } from './requestLog';
import { securityHeaders } from './securityHeaders';
import { readSettings } from './settings';
import { createSmtpMailer } from './smtpMailer';
import { serveWebApp } from './webApp';

/** After a restart every device reconnects at once, and an SOS among them. */
const BACKLOG = 16_384;

/** SQLite's own errors name neither the setting nor the file. */
function openConfiguredDatabase(databasePath: string): Database {
  try {
    mkdirSync(dirname(databasePath), { recursive: true });
    return openDatabase(databasePath);
  } catch (error) {
    throw new Error(
      `Cannot open DATABASE_PATH (${databasePath}): ${(error as Error).message}`
    );
  }
}

runCommand(async () => {
  const settings = readSettings();
  const { DATABASE_PATH, PUBLIC_URL, HOST: host, PORT: port } = settings;
  // A log that cannot be written must not stop the alarms.
  const log = pino(
    { level: settings.LOG_LEVEL },
    process.stdout.on('error', () => {})
  );
  process.on('uncaughtException', error => {
    log.fatal({ fault: describeFault(error) }, 'crashed');
    process.exit(1);
  });

  const webApp = serveWebApp(`${dirname(__dirname)}/web`);
  const database = openConfiguredDatabase(DATABASE_PATH);
  // In KiB. The system caches the file too, so the driver's 16 MB is waste.
  database.pragma('cache_size = -2000');
  const server: AidbellServer = createServer({
    database,
    mailer: createSmtpMailer(settings),
    push: createLinkGateway(() => server.deviceLinks),
    clock: { now: Date.now },
    log,
    publicUrl: PUBLIC_URL,
    beforeApi: app =>
      app
        .set('trust proxy', settings.TRUST_PROXY)
        .use(
          logRequests(log),
          securityHeaders({ https: PUBLIC_URL.startsWith('https:') })
        ),
    afterApi: app => app.use(webApp),
  });
  scheduleBackups(server.context, settings);

  let stopping = false;
  async function stop(): Promise<void> {
    if (stopping) return;
    stopping = true;
    await server.close();
    database.close();
    log.info('stopped');
    process.exit();
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);

  await once(server.http.listen({ host, port, backlog: BACKLOG }), 'listening');
  log.info({ host, port, publicUrl: PUBLIC_URL }, 'listening');
});
