import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import type { Language } from '@/contract/vocabulary';
import enLog from '@/locales/en/log';
import enVocabulary from '@/locales/en/vocabulary';
import itLog from '@/locales/it/log';
import itVocabulary from '@/locales/it/vocabulary';
import { secondsTo, type Entry } from './entries';

// A spreadsheet splits on its language's list separator. Dates in ISO order and
// whole seconds read the same in both.
const DIALECTS = {
  en: { delimiter: ',', ...enLog.csv, words: enVocabulary },
  it: { delimiter: ';', ...itLog.csv, words: itVocabulary },
};

type Cells = Record<keyof typeof enLog.csv.columns, string | number | null>;

/**
 * A spreadsheet in the other language splits a name at its own separator,
 * quoted or not, so what follows one must not start a formula either.
 */
function defused(name: string): string {
  return name.replace(/([,;]["\s]*)(?=[=+\-@])/g, "$1'");
}

export async function* csvChunks(
  chunks: AsyncIterable<Entry[]>,
  language: Language,
  timeZone: string
): AsyncGenerator<string> {
  const { delimiter, columns, yes, no, words } = DIALECTS[language];
  const options = {
    delimiter,
    columns,
    record_delimiter: 'windows',
    escape_formulas: true,
  };
  // Loading a locale is slow, so it gets a turn of its own.
  await nextTurn();
  // Swedish is the locale that writes 2027-07-02 00:30:00.
  const localTime = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });

  function cells(entry: Entry): Cells {
    return {
      date: localTime.format(entry.createdAt),
      site: defused(entry.siteName),
      level: words.level[entry.level],
      status: words.status[entry.status],
      handler: entry.handlerName && defused(entry.handlerName),
      outcome: entry.outcome && words.outcome[entry.outcome],
      toAccept: secondsTo(entry, entry.acceptedAt),
      toArrive: secondsTo(entry, entry.arrivedAt),
      duration: secondsTo(entry, entry.closedAt),
      escalated: entry.escalatedAt === null ? no : yes,
      drill: entry.drill ? yes : no,
      id: entry.id,
    };
  }

  yield stringify([], { ...options, bom: true, header: true });
  for await (const chunk of chunks) yield stringify(chunk.map(cells), options);
}
