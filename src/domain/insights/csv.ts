import Papa from 'papaparse';
import type {Locale, Prayer} from '../../model/basics';
import {clockAt, dateAt} from '../time/zones';
import type {Activity} from './activity';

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
 * A row for each finished task, and for each part of a time entry in one window and
 * hour, so that a pivot table on any column gives the matching chart.
 */
export function activityAsCsv({done, minutes}: Activity, words: CsvWords) {
  const data = [...done, ...minutes]
    .sort((a, b) => a.start - b.start)
    .map(({segment, task, entry, start, amount}) => [
      segment.date,
      words.weekday(segment.weekday),
      words.prayer(segment.prayer),
      segment.hour,
      `${dateAt(start, segment.day.timeZone)} ${clockAt(start, segment.day.timeZone)}`,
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
