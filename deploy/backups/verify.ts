import Sqlite from 'better-sqlite3';
import { migrations } from '@/server/database/migrations';

/** Throws unless the file is a whole database that this release can open. */
export function verifyBackup(path: string): void {
  const backup = new Sqlite(path, { readonly: true });
  try {
    if (backup.pragma('integrity_check', { simple: true }) !== 'ok') {
      throw new Error('the file is damaged');
    }
    if (
      !backup
        .prepare("SELECT 1 FROM sqlite_schema WHERE name = 'emergencies'")
        .get()
    ) {
      throw new Error('the file is not an Aidbell database');
    }
    if (
      Number(backup.pragma('user_version', { simple: true })) >
      migrations.length
    ) {
      throw new Error('the file was written by a newer Aidbell');
    }
  } finally {
    backup.close();
  }
}
