import { closeSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { verifyBackup } from './verify';

// On a thread and a connection of its own, the copy holds up no alarm.
const { source, target } = workerData as { source: string; target: string };
const unfinished = `${target}.partial`;

try {
  const database = new Sqlite(source, { readonly: true });
  database.prepare('VACUUM INTO ?').run(unfinished);
  database.close();
  verifyBackup(unfinished);

  const file = openSync(unfinished, 'r+');
  fsyncSync(file);
  closeSync(file);
  renameSync(unfinished, target);
} catch (error) {
  rmSync(unfinished, { force: true });
  // The driver's own errors lose their message on the way out of a thread.
  const { message, code } = error as NodeJS.ErrnoException;
  throw Object.assign(new Error(`${source} was not backed up: ${message}`), {
    code,
  });
}
