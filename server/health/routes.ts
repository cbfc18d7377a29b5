import type { ServerContext } from '../context';
import { ESCALATION_TASK } from '../emergencies/rescues';
import type { Api } from '../http/api';
import type { Watched } from './watch';

/** Anyone may call /health, so its trial write is rationed. */
const PROBE_EVERY_MS = 250;

function verdict(working: boolean): 'ok' | 'failing' {
  return working ? 'ok' : 'failing';
}

export function healthRoutes(
  api: Api,
  { db, scheduler }: ServerContext,
  working: Watched['working']
): void {
  let probedAt = -Infinity;
  let writable = false;

  function canWrite(): boolean {
    if (performance.now() - probedAt < PROBE_EVERY_MS) return writable;
    probedAt = performance.now();
    try {
      // About as many pages as an SOS writes.
      db.run(
        'REPLACE INTO writeProbe (id, filler) VALUES (1, randomblob(32768))'
      );
      writable = true;
    } catch {
      writable = false;
    }
    return writable;
  }

  api.on('GET /health', ({ response }) => {
    const database = canWrite();
    const escalation = scheduler.isWorking(ESCALATION_TASK);
    if (!database || !escalation) response.status(503);
    return {
      database: verdict(database),
      escalation: verdict(escalation),
      mail: verdict(working.mail),
      push: verdict(working.push),
    };
  });
}
