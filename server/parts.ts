import type { Logger } from 'pino';
import type { Db } from './database/db';
import type { Scheduler } from './health/scheduler';
import type { Clock, Mailer, PushGateway } from './ports';
import type { Live } from './realtime/live';
import type { Rosters } from './recipients/roster';

/** The server's machinery, on which the emergencies are built. */
export interface ServerParts {
  db: Db;
  clock: Clock;
  mailer: Mailer;
  push: PushGateway;
  log: Logger;
  live: Live;
  rosters: Rosters;
  scheduler: Scheduler;
}
