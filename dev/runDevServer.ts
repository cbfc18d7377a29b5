import { pino } from 'pino';
import { startDevServer, type DevServer } from './startDevServer';

/** Starts the dev server as the environment says, until a signal ends it. */
export async function runDevServer(): Promise<DevServer> {
  const {
    PORT = '3000',
    HOST,
    DATABASE_PATH = 'data/dev.sqlite',
    PUBLIC_URL,
  } = process.env;
  const server = await startDevServer({
    port: Number(PORT),
    host: HOST,
    databasePath: DATABASE_PATH,
    publicUrl: PUBLIC_URL,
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
