import { pino } from 'pino';
import { startDevServer, type DevServer } from './startDevServer';

/** Starts the dev server as the environment says, until a signal ends it. */
export async function runDevServer(
  defaultDatabasePath: string
): Promise<DevServer> {
  const server = await startDevServer({
    port: Number(process.env.PORT || 3000),
    host: process.env.HOST || undefined,
    databasePath: process.env.DATABASE_PATH || defaultDatabasePath,
    publicUrl: process.env.PUBLIC_URL || undefined,
    log: pino({ level: 'warn' }),
  });

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping ??= server.close().finally(() => process.exit());
    });
  }
  return server;
}

export function exitWith(error: NodeJS.ErrnoException): never {
  const hint = error.code === 'EADDRINUSE' ? ' Set PORT to a free one.' : '';
  console.error(`Aidbell stopped: ${error.message}${hint}`);
  process.exit(1);
}
