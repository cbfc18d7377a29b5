import {
  chmodSync,
  chownSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { runCommand } from '../command';
import { readStorageSettings } from '../settings';
import { verifyBackup } from './verify';

function isInUse(path: string): boolean {
  if (!existsSync(path)) return false;
  const database = new Sqlite(path, { timeout: 0 });
  try {
    database.pragma('locking_mode = EXCLUSIVE');
    database.exec('BEGIN EXCLUSIVE; ROLLBACK');
    return false;
  } catch (error) {
    // Any other error means damage, which is what a restore is for.
    return (error as { code?: string }).code === 'SQLITE_BUSY';
  } finally {
    database.close();
  }
}

/** A file that root creates would be unreadable to the server's account. */
function copyOwnership(sourcePath: string, targetPath: string): void {
  if (process.getuid?.() !== 0 || !existsSync(sourcePath)) return;
  const { uid, gid } = statSync(sourcePath);
  chownSync(targetPath, uid, gid);
}

runCommand(() => {
  const [backup] = process.argv.slice(2);
  if (!backup) throw new Error('Name the backup: npm run restore -- FILE');
  const { DATABASE_PATH: path } = readStorageSettings();
  if (isInUse(path)) throw new Error(`${path} is in use. Stop Aidbell first.`);

  const incoming = `${path}.restoring`;
  try {
    mkdirSync(dirname(path), { recursive: true });
    copyFileSync(backup, incoming);
    chmodSync(incoming, 0o600);
    verifyBackup(incoming);
    copyOwnership(path, incoming);
  } catch (error) {
    rmSync(incoming, { force: true });
    throw new Error(`${backup} was not restored: ${(error as Error).message}`);
  }

  const replaced = `${path}.replaced-${Date.now()}`;
  for (const part of ['', '-wal', '-shm']) {
    if (existsSync(path + part)) renameSync(path + part, replaced + part);
  }
  renameSync(incoming, path);
  console.log(`Restored ${backup} to ${path}.`);
  if (existsSync(replaced))
    console.log(
      `The former database is now ${replaced}. Delete it once all is well.`
    );
});
