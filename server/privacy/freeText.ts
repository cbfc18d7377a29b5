import { blackOut, wordKey, wordsOf } from '@/contract/redaction';
import type { ServerContext } from '../context';
import type { Db } from '../database/db';
import { saveRescue } from '../emergencies/save';
import { loadRescue } from '../emergencies/sql';

/** True of a row of `emergencies` that has anything left to erase. */
export const HOLDS_TEXT = `(
  EXISTS (SELECT 1 FROM notes WHERE id IN (noteId, closeNoteId))
  OR EXISTS (SELECT 1 FROM steps WHERE emergencyId = emergencies.id AND (text <> '' OR pupilInitials IS NOT NULL)))`;

/** Passes all that was typed through `edit`, and says whether any of it changed. */
function rewrite(
  db: Db,
  emergencyId: string,
  edit: (text: string) => string
): boolean {
  const rescue = loadRescue(db, emergencyId)!;
  const { emergency, steps } = rescue;
  const before = JSON.stringify([emergency, steps]);

  emergency.note = edit(emergency.note);
  emergency.closeNote = edit(emergency.closeNote);
  for (const step of steps) {
    step.text = edit(step.text);
    if (edit(step.pupilInitials ?? '') !== step.pupilInitials)
      step.pupilInitials = null;
  }
  if (JSON.stringify([emergency, steps]) === before) return false;

  emergency.version++;
  saveRescue(db, rescue, new Set([emergency, ...steps]));
  return true;
}

export function eraseText(db: Db, emergencyId: string): boolean {
  return rewrite(db, emergencyId, () => '');
}

export function redactWords(
  db: Db,
  emergencyId: string,
  words: string[]
): boolean {
  const keys = new Set(words.flatMap(wordsOf).map(wordKey));
  return rewrite(db, emergencyId, text => blackOut(text, keys));
}

/** The write-ahead log keeps old copies of pages until it is emptied. */
export function emptyJournal(db: Db): void {
  const { connection } = db;
  const patience = connection.pragma('busy_timeout', { simple: true });
  // If another process is reading, the next sweep tries again: alarms never wait.
  connection.pragma('busy_timeout = 0');
  try {
    connection.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    connection.pragma(`busy_timeout = ${patience}`);
  }
}

/** Has open apps drop their copies of the text. */
export function announceRemoval(
  { live }: ServerContext,
  schoolId: string
): void {
  live.changed(schoolId, ['emergencies', 'log']);
}
