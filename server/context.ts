import type { Rescues } from './emergencies/rescues';
import type { ServerParts } from './parts';

/** What every subject's routes are given. */
export interface ServerContext extends ServerParts {
  rescues: Rescues;
  /** The origin at which people reach the server, for links in mail. */
  publicUrl(): string;
}
