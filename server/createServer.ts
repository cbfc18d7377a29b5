import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Database } from 'better-sqlite3';
import express, { type Express } from 'express';
import { pino, type Logger } from 'pino';
import { accountRoutes } from './accounts/routes';
import { identify, type Caller } from './accounts/sessions';
import { changeLogRoutes } from './changeLog/routes';
import type { ServerContext } from './context';
import { createDb } from './database/db';
import { deviceRoutes } from './devices/routes';
import { drillRoutes } from './drills/routes';
import { createRescues } from './emergencies/rescues';
import { emergencyRoutes } from './emergencies/routes';
import { healthRoutes } from './health/routes';
import { createScheduler } from './health/scheduler';
import { watchPorts } from './health/watch';
import { createApi } from './http/api';
import { trackConnections } from './http/connections';
import { answerErrors } from './http/errors';
import { notFound } from './http/refusal';
import { serve } from './http/serve';
import { logRoutes } from './log/routes';
import { memberRoutes } from './members/routes';
import type { Clock, Mailer, PushGateway } from './ports';
import { privacyRoutes } from './privacy/routes';
import { readinessRoutes } from './readiness/routes';
import { createDeviceLinks, type DeviceLinks } from './realtime/deviceLinks';
import { createLive } from './realtime/live';
import { createSocketServer } from './realtime/sockets';
import { createRosters } from './recipients/roster';
import { reportRoutes } from './reports/routes';
import { schoolRoutes } from './schools/routes';
import { wallTime } from './shifts/duty';
import { shiftRoutes } from './shifts/routes';
import { siteRoutes } from './sites/routes';
import { staffImportRoutes } from './staffImport/routes';

export interface ServerOptions {
  /** From `openDatabase`. Whoever opened it closes it. */
  database: Database;
  mailer: Mailer;
  push: PushGateway;
  clock: Clock;
  log?: Logger;
  /** The origin for links in mail. By default, localhost at the bound port. */
  publicUrl?: string;
  /** An entry point's settings and headers, ahead of the API. */
  beforeApi?: (app: Express) => void;
  /** An entry point's own pages, behind the API. */
  afterApi?: (app: Express) => void;
}

export interface AidbellServer {
  /** Not yet listening. */
  http: Server;
  deviceLinks: DeviceLinks;
  context: ServerContext;
  close(): Promise<void>;
}

// Express tries routes in order, so the SOS comes first.
const SUBJECTS = [
  emergencyRoutes,
  accountRoutes,
  deviceRoutes,
  schoolRoutes,
  staffImportRoutes,
  memberRoutes,
  siteRoutes,
  shiftRoutes,
  logRoutes,
  reportRoutes,
  privacyRoutes,
  changeLogRoutes,
  readinessRoutes,
  drillRoutes,
];

const GRACE_MS = 2_000;

export function createServer(options: ServerOptions): AidbellServer {
  const { clock, log = pino({ enabled: false }) } = options;
  const db = createDb(options.database);
  const whose = (token: string | undefined): Caller | undefined =>
    identify(db, token, clock.now());

  const app = express().disable('x-powered-by').disable('etag');
  const http = serve(app);
  const cutConnections = trackConnections(http);
  const io = createSocketServer(http, whose);

  const { mailer, push, working } = watchPorts(options.mailer, options.push);
  const rosters = createRosters(db);
  const live = createLive(io, rosters);
  const scheduler = createScheduler(clock, log);
  const parts = { db, clock, mailer, push, log, live, rosters, scheduler };
  const context: ServerContext = {
    ...parts,
    rescues: createRescues(parts),
    publicUrl: () =>
      options.publicUrl ??
      `http://localhost:${(http.address() as AddressInfo | null)?.port}`,
  };

  // Loads the time-zone data now, rather than during the first SOS.
  wallTime(clock.now(), 'Europe/Rome');

  options.beforeApi?.(app);
  const api = createApi(app, whose);
  SUBJECTS.forEach(addRoutes => addRoutes(api, context));
  healthRoutes(api, context, working);
  options.afterApi?.(app);
  app.use((_request, _response, next) => next(notFound()));
  app.use(answerErrors(log));

  return {
    http,
    context,
    deviceLinks: createDeviceLinks(db, live),
    async close() {
      context.rescues.stopPushing();
      const patience = setTimeout(cutConnections, GRACE_MS);
      await io.close();
      clearTimeout(patience);
      await scheduler.stop();
      context.rescues.drain();
    },
  };
}
