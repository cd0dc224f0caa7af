import Papa from 'papaparse';
import type {Locale, Prayer} from '../../model/basics';
import {clockAt, dateAt} from '../time/zones';
import {METRICS, type Ledger} from './ledger';
import type {Period} from './period';
import {piecesIn} from './report';

const CSV_COLUMNS = [
  'day',
  'weekday',
  'prayer',
  'hour',
  'at',
  'task',
  'project',
  'done',
  'minutes',
] as const;

export interface CsvWords {
  locale: Locale;
  column(name: (typeof CSV_COLUMNS)[number]): string;
  weekday(weekday: number): string;
  prayer(prayer: Prayer): string;
  project(id: string | null): string;
}

/** What each language's spreadsheets take for the end of a cell. */
const DELIMITERS: Record<Locale, string> = {en: ',', de: ';'};
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;
/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * A row for each tick, and for each part of a time entry in one window and
 * hour, so that a pivot table on any column gives the matching chart.
 */
export function periodAsCsv(ledger: Ledger, period: Period, words: CsvWords) {
  const data = METRICS.flatMap(metric => piecesIn(ledger, metric, period))
    .sort((a, b) => a.start - b.start)
    .map(({slot, task, entry, start, amount}) => [
      slot.date,
      words.weekday(slot.weekday),
      words.prayer(slot.prayer),
      slot.hour,
      `${dateAt(start, slot.timeZone)} ${clockAt(start, slot.timeZone)}`,
      task.title,
      words.project(task.projectId),
      entry ? 0 : amount,
      entry ? amount : 0,
    ]);
  const table = Papa.unparse([CSV_COLUMNS.map(words.column), ...data], {
    delimiter: DELIMITERS[words.locale],
    escapeFormulae: FORMULA_START,
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
