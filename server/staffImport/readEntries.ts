import { setImmediate as nextTurn } from 'node:timers/promises';
import * as fields from '@/contract/fields';
import type { ImportProblem } from '@/contract/staffImport';
import type { Role } from '@/contract/vocabulary';
import { Unreadable, problem } from './problems';
import { readSheet, type Sheet } from './readSheet';
import { roleNamed, saysNone, type Column } from './words';

const ROWS_PER_TURN = 100;
const LIST_SEPARATOR = /[,;|/+&\r\n]|\s(?:and|ed?)\s/i;

/** One person, as the file has them. */
export interface Entry {
  row: number;
  email: string;
  displayName: string;
  /** Undefined for an empty cell. */
  roles: Role[] | undefined;
  site: string;
  shifts: string;
}

export interface StaffList {
  entries: Entry[];
  problems: ImportProblem[];
  ignoredColumns: string[];
}

export function splitList(cell: string): string[] {
  return cell
    .split(LIST_SEPARATOR)
    .map(item => item.trim())
    .filter(Boolean);
}

function readEntry(
  { columns, width }: Sheet,
  { row, cells }: Sheet['lines'][number],
  problems: ImportProblem[]
): Entry {
  const cell = (column: Column): string => cells[columns[column] ?? -1] ?? '';
  const report = (code: ImportProblem['code'], value: string): number =>
    problems.push(problem(row, code, value));

  const spilt = cells.slice(width).find(Boolean);
  if (spilt) report('extraCells', spilt);

  const email = fields.email.safeParse(cell('email')).data ?? '';
  if (!email)
    report(cell('email') ? 'emailInvalid' : 'emailMissing', cell('email'));

  const typedName =
    cell('fullName') || `${cell('name')} ${cell('surname')}`.trim();
  // A stray quotation mark has swallowed the next person's row.
  if (typedName.includes('@') && /[\r\n]/.test(typedName))
    report('badQuotes', '');
  const displayName = fields.name.safeParse(typedName).data ?? '';
  if (!displayName || /[\p{Cc}\ufffd]/u.test(displayName))
    report(typedName ? 'nameInvalid' : 'nameMissing', typedName);

  const typedRoles = cell('roles') || cell('role');
  const words = saysNone(typedRoles) ? [] : splitList(typedRoles);
  const unknown = words.find(word => !roleNamed(word));
  if (unknown) report('roleUnknown', unknown);

  return {
    row,
    email,
    displayName,
    roles: typedRoles
      ? words.flatMap(word => roleNamed(word) ?? [])
      : undefined,
    site: cell('site'),
    shifts: cell('shifts'),
  };
}

async function readList(sheet: Sheet): Promise<StaffList> {
  const entries: Entry[] = [];
  const problems: ImportProblem[] = [];
  const emails = new Set<string>();
  for (const line of sheet.lines) {
    const entry = readEntry(sheet, line, problems);
    if (emails.has(entry.email))
      problems.push(problem(entry.row, 'emailRepeated', entry.email));
    if (entry.email) emails.add(entry.email);
    if (entries.push(entry) % ROWS_PER_TURN === 0) await nextTurn();
  }
  return { entries, problems, ignoredColumns: sheet.ignoredColumns };
}

/** All that can be learnt from the file without knowing the school. */
export async function readEntries(bytes: Uint8Array): Promise<StaffList> {
  try {
    return await readList(await readSheet(bytes));
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { entries: [], problems: [error.problem], ignoredColumns: [] };
  }
}
