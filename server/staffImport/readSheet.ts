import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CsvError, parse, type Info } from 'csv-parse';
import { LIMITS } from '@/contract/limits';
import { Refusal } from '../http/refusal';
import { Unreadable } from './problems';
import { columnNamed, type Column } from './words';

const DELIMITERS = [',', ';', '\t'];
const TITLE_ROWS = 50;
const MOST_COLUMNS = 500;
const LONGEST_ROW = 40_000;
const SLICE_BYTES = 1024;

interface Line {
  row: number;
  cells: string[];
}

export interface Sheet {
  columns: Partial<Record<Column, number>>;
  ignoredColumns: string[];
  /** How many cells the header has. */
  width: number;
  /** The rows under the header that hold anything. */
  lines: Line[];
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Unreadable(null, 'notUtf8');
  }
}

/** The server answers other calls between two slices. */
async function* slices(file: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < file.length; at += SLICE_BYTES) {
    yield file.subarray(at, at + SLICE_BYTES);
    await nextTurn();
  }
}

function tidy(cell: string): string {
  // Text copied from web pages and mail brings invisible marks with it.
  const text = cell
    .replace(/[\u00ad\u200b\u200e\u200f\ufeff]/g, '')
    .trim()
    .normalize();
  // The parser leaves the quotes on a cell that has a space after them.
  return /^\p{Pd}+$/u.test(text) ? '' : text.replace(/^"([^"]*)"$/, '$1');
}

async function* linesOf(file: Buffer, delimiter: string): AsyncGenerator<Line> {
  const source = Readable.from(slices(file));
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    ignore_last_delimiters: MOST_COLUMNS,
    max_record_size: LONGEST_ROW,
  });
  const records: AsyncIterable<{ record: string[]; info: Info }> =
    source.pipe(parser);
  try {
    for await (const { record, info } of records) {
      const cells = record.map(tidy);
      if (cells.some(Boolean))
        yield { row: info.records + info.empty_lines, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Unreadable(
      parser.info.records + parser.info.empty_lines + 1,
      'badQuotes'
    );
  } finally {
    source.destroy();
  }
}

/** The delimiter is the one that gives a row with a name and a mail heading. */
async function findHeader(file: Buffer): Promise<Line & { delimiter: string }> {
  let failure = new Unreadable(null, 'noHeader');
  for (const delimiter of DELIMITERS) {
    let seen = 0;
    try {
      for await (const line of linesOf(file, delimiter)) {
        const columns = new Set(line.cells.map(columnNamed));
        if (columns.has('email')) {
          if (columns.has('fullName') || columns.has('name'))
            return { ...line, delimiter };
          failure = new Unreadable(line.row, 'noNameColumn');
        }
        if (++seen > TITLE_ROWS) break;
      }
    } catch (error) {
      // Under the wrong delimiter, sound quotes look broken.
      if (!(error instanceof Unreadable)) throw error;
    }
  }
  throw failure;
}

function emptySheet({ row, cells }: Line): Sheet {
  const sheet: Sheet = {
    columns: {},
    ignoredColumns: [],
    width: cells.length,
    lines: [],
  };
  // Beside a "Roles" column, "Role" is the job title of a staff list.
  const hasRoles = cells.some(heading => columnNamed(heading) === 'roles');
  cells.forEach((heading, index) => {
    const column = columnNamed(heading);
    if (!column || (column === 'role' && hasRoles)) {
      if (heading) sheet.ignoredColumns.push(heading.slice(0, LIMITS.name));
    } else if (column in sheet.columns)
      throw new Unreadable(row, 'columnRepeated', heading);
    else sheet.columns[column] = index;
  });
  return sheet;
}

export async function readSheet(bytes: Uint8Array): Promise<Sheet> {
  // A spreadsheet may pad its end with a million rows of bare delimiters.
  const file = Buffer.from(decode(bytes).replace(/^[,;\t]+$/gm, ''));
  const header = await findHeader(file);
  const sheet = emptySheet(header);
  for await (const line of linesOf(file, header.delimiter)) {
    const repeatsHeader = header.cells.every(
      (heading, index) => heading === line.cells[index]
    );
    if (line.row < header.row || repeatsHeader) continue;
    if (sheet.lines.push(line) > LIMITS.importRows) {
      throw new Refusal(
        'tooLarge',
        `A staff list can have at most ${LIMITS.importRows} rows. Split the file.`
      );
    }
  }
  if (!sheet.lines.length) throw new Unreadable(null, 'noRows');
  return sheet;
}
