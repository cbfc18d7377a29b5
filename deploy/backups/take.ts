import { once } from 'node:events';
import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { DateTime } from 'luxon';
import type { StorageSettings } from '../settings';

const NAME = "'aidbell-'yyyy-MM-dd'T'HHmmss.SSS'Z.sqlite'";
const RESERVE_BYTES = 100 * 2 ** 20;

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
    name => name.includes('.partial') && takenAt(name.split('.partial')[0])
  );
  for (const name of [...surplus, ...unfinished])
    await rm(join(BACKUP_DIR, name), { force: true });
}

/** A backup that filled the database's disk would stop the next SOS. */
async function requireRoom({
  DATABASE_PATH,
  BACKUP_DIR,
}: StorageSettings): Promise<void> {
  const { size } = await stat(DATABASE_PATH);
  const { bavail, bsize } = await statfs(BACKUP_DIR);
  if (bavail * bsize < size + RESERVE_BYTES) {
    throw Object.assign(
      new Error(`${BACKUP_DIR} has too little room for a backup.`),
      { code: 'ENOSPC' }
    );
  }
}

/** Makes a checked copy, and only then deletes the oldest. Answers its path. */
export async function takeBackup(settings: StorageSettings): Promise<string> {
  const name = DateTime.utc().toFormat(NAME);
  const target = join(settings.BACKUP_DIR, name);
  await mkdir(settings.BACKUP_DIR, { recursive: true });
  await requireRoom(settings);
  const workerData = { source: settings.DATABASE_PATH, target };
  await once(
    new Worker(join(__dirname, 'copyWorker.js'), { workerData }),
    'exit'
  );
  await rotate(settings, name);
  return target;
}
