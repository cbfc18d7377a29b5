import type { EmergencySummary } from '@/contract/emergency';
import type { Topic } from '@/contract/events';
import type { LiveLink } from './liveLink';
import { createChannel, type Channel } from './store';

/** Tells what the server may have changed since it was last fetched. */
export function watchForOutdated({ events }: LiveLink): Channel<Topic[]> {
  const outdated = createChannel<Topic[]>();
  const logRows = new Map<string, string>();

  function checkLog({ emergency }: { emergency: EmergencySummary }): void {
    const { id, status, level, handlerId } = emergency;
    const row = [status, level, handlerId].join();
    if (logRows.get(id) === row) return;
    logRows.set(id, row);
    outdated.emit(['log']);
  }

  events.on('alert.created', checkLog);
  events.on('emergency.updated', checkLog);
  events.on('school.changed', ({ topics }) => outdated.emit(topics));
  return outdated;
}
