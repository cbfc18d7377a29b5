import type { ServerContext } from '@/server/context';
import type { StorageSettings } from '../settings';
import { backupTimes, takeBackup } from './take';

const CHECK_EVERY_MS = 5 * 60_000;
const HOUR_MS = 3_600_000;

/** Goes by the files, so restarts neither skip a backup nor add one. */
export function scheduleBackups(
  { scheduler, clock, log }: ServerContext,
  settings: StorageSettings
): void {
  function isRecent(time: number): boolean {
    return Math.abs(clock.now() - time) < settings.BACKUP_EVERY_HOURS * HOUR_MS;
  }

  scheduler.every('backup', CHECK_EVERY_MS, async () => {
    if ((await backupTimes(settings.BACKUP_DIR)).some(isRecent)) return;
    log.info({ file: await takeBackup(settings) }, 'backup taken');
  });
}
