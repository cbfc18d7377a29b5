import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { dirname } from 'node:path';
import { Router } from 'express';
import {
  createServer,
  type AidbellServer,
  type ServerOptions,
} from '@/server/createServer';
import { openDatabase } from '@/server/database/open';
import { controlRoutes, type StandIns } from './controls';
import { createMailbox } from './mailbox';
import { createMovableClock, type MovableClock } from './movableClock';
import { createRecordingPush } from './recordingPush';
import { signInThrough, type SignIn } from './signIn';

interface DevServerOptions extends Pick<
  ServerOptions,
  'log' | 'publicUrl' | 'beforeApi'
> {
  databasePath: string;
  /** By default, any free one. */
  port?: number;
  host?: string;
  clock?: MovableClock;
}

export interface DevServer extends AidbellServer, StandIns, SignIn {
  port: number;
  /** Where this machine reaches the server. */
  origin: string;
  /** Gets the requests that the API does not answer. */
  pages: Router;
}

/** The real server, listening, with stand-ins for mail, push and the clock. */
export async function startDevServer({
  databasePath,
  port: wantedPort = 0,
  host = '127.0.0.1',
  clock = createMovableClock(),
  ...options
}: DevServerOptions): Promise<DevServer> {
  mkdirSync(dirname(databasePath), { recursive: true });
  const database = openDatabase(databasePath);
  const mailbox = createMailbox();
  const push = createRecordingPush();
  const pages = Router();
  const server = createServer({
    ...options,
    database,
    mailer: mailbox,
    push,
    clock,
    afterApi: app => app.use(pages),
  });
  pages.use(
    controlRoutes({ mailbox, push, clock }, server.context.scheduler.tick)
  );

  await once(server.http.listen(wantedPort, host), 'listening');
  const { port } = server.http.address() as AddressInfo;
  const origin = `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${port}`;

  return {
    ...server,
    mailbox,
    push,
    clock,
    port,
    origin,
    pages,
    ...signInThrough(origin, mailbox),
    async close() {
      await server.close();
      database.close();
    },
  };
}
