import { once } from 'node:events';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { DateTime } from 'luxon';
import type { StorageSettings } from '../settings';

const NAME = "'aidbell-'yyyy-MM-dd'T'HHmmss.SSS'Z.sqlite'";

/** NaN for a file that is not one of ours. */
function takenAt(name: string): number {
  return DateTime.fromFormat(name, NAME, { zone: 'utc' }).toMillis();
}

async function newestFirst(folder: string): Promise<string[]> {
  await mkdir(folder, { recursive: true });
  return (await readdir(folder)).sort().reverse();
}

export async function backupTimes(folder: string): Promise<number[]> {
  return (await newestFirst(folder)).map(takenAt).filter(Boolean);
}

/** Also clears away copies that a crash cut short. */
async function rotate(
  { BACKUP_DIR, BACKUP_KEEP }: StorageSettings,
  latest: string
): Promise<void> {
  const older = (await newestFirst(BACKUP_DIR)).filter(name => name < latest);
  const surplus = older.filter(takenAt).slice(BACKUP_KEEP - 1);
  const unfinished = older.filter(
    name => name.endsWith('.partial') && takenAt(name.replace('.partial', ''))
  );
  for (const name of [...surplus, ...unfinished])
    await rm(join(BACKUP_DIR, name), { force: true });
}

/** Makes a checked copy, and only then deletes the oldest. Answers its path. */
export async function takeBackup(settings: StorageSettings): Promise<string> {
  const name = DateTime.utc().toFormat(NAME);
  const target = join(settings.BACKUP_DIR, name);
  await mkdir(settings.BACKUP_DIR, { recursive: true });
  const workerData = { source: settings.DATABASE_PATH, target };
  await once(
    new Worker(join(__dirname, 'copyWorker.js'), { workerData }),
    'exit'
  );
  await rotate(settings, name);
  return target;
}
