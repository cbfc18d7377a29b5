import Sqlite, { type Database } from 'better-sqlite3';
import { migrations } from './migrations';

/** Opens the file, creating it if need be, and brings its format up to date. */
export function openDatabase(path: string): Database {
  // Waiting for another process's lock would hold up every alarm.
  const database = new Sqlite(path, { timeout: 250 });
  const format = database.pragma('user_version', { simple: true }) as number;
  if (format > migrations.length) {
    database.close();
    throw new Error(
      `${path} was written by a newer Aidbell (format ${format}; this release reads up to ${migrations.length}). Upgrade Aidbell to open it.`
    );
  }

  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  // Savepoints would otherwise spill pages, text included, to a scratch file.
  database.pragma('temp_store = MEMORY');

  migrations.slice(format).forEach((sql, index) => {
    database.transaction(() => {
      database.exec(sql);
      database.pragma(`user_version = ${format + index + 1}`);
    })();
  });
  return database;
}
