import type {SheetProblem} from '../problems';
import type {RowDate} from './findDates';
import {readTable, type SheetOptions, type SheetRow} from './readTable';
import {MAX_COLUMNS, MAX_LINES, splitLines} from './splitLines';
import {splitTables} from './splitTables';

/** A year with every column takes about 50,000. */
export const MAX_SHEET_LENGTH = 500_000;

const monthIndex = ({year, month}: Pick<RowDate, 'year' | 'month'>) =>
  year * 12 + month;

/** The steps from one month to the nearest of this number, from `-back` on. */
const stepsTo = (month: number, from: number, back: number) =>
  ((((month - from + back) % 12) + 12) % 12) - back;

/**
 * Gives a year to rows that name none: the one in which they run on from the
 * rows above, and in which the sheet holds the wanted month or lies near it.
 */
function withYears(rows: SheetRow[], wanted: number): SheetRow[] {
  const indexes = new Map<number, number>();
  let last: number | undefined;
  for (const {date} of rows) {
    const from = last ?? wanted;
    last = date.hasYear
      ? monthIndex(date)
      : (indexes.get(date.month) ??
        from + stepsTo(date.month, from, last === undefined ? 4 : 6));
    indexes.set(date.month, last);
  }
  const shift = rows.some(row => row.date.hasYear)
    ? 0
    : wanted - (indexes.get(wanted % 12) ?? wanted);
  return rows.map(row => {
    const index = (indexes.get(row.date.month) ?? 0) + shift;
    return row.date.hasYear
      ? row
      : {...row, date: {...row.date, year: Math.floor(index / 12)}};
  });
}

function split(text: string) {
  const refuse = (code: SheetProblem['code']) => ({
    tables: [],
    problems: [{code}] as SheetProblem[],
  });
  if (text.length > MAX_SHEET_LENGTH) {
    return refuse('tooLarge');
  }
  if (text.includes('\0') || text.startsWith('%PDF')) {
    return refuse('notText');
  }
  const {lines, problems} = splitLines(text);
  if (
    lines.length > MAX_LINES ||
    lines.some(line => line.cells.length > MAX_COLUMNS)
  ) {
    return refuse('tooLarge');
  }
  const {tables, problems: notes} = splitTables(lines);
  const none: SheetProblem[] = tables.length > 0 ? [] : [{code: 'noTimes'}];
  return {tables, problems: [...problems, ...notes, ...none]};
}

/** Every row of a sheet that is a day, with the date that the sheet gives it. */
export function readRows(text: string, options: SheetOptions) {
  const {month} = options;
  const wanted = {year: +month.slice(0, 4), month: +month.slice(5, 7) - 1};
  const {tables, problems} = split(text);
  // The user confirms the first table's columns, so the others take the same.
  let {columns} = options;
  const readings = tables.map(table => {
    const reading = readTable(table, wanted, {...options, columns});
    columns ??= reading.proposal?.map(each => each.column);
    return reading;
  });
  const rows = readings.flatMap(reading => reading.rows);
  return {
    wanted,
    rows: withYears(rows, monthIndex(wanted)),
    problems: [...problems, ...readings.flatMap(reading => reading.problems)],
    hasBothAsrs: readings.some(reading => reading.hasBothAsrs),
    hasPlainColumns: readings.some(reading => reading.hasPlainColumns),
    proposal: readings.find(reading => reading.proposal)?.proposal,
    namesYear: rows.every(row => row.date.hasYear),
  };
}
