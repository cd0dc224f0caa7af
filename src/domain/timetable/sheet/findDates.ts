import {DAY} from '../../time/dates';
import {monthNamed} from '../calendarWords';
import {plainText} from '../clock';
import {DATE_ORDERS, readDateCell, type DateParts} from './dateCell';
import type {SheetColumn} from './findColumns';
import {wordsOf} from './labels';
import type {Table} from './splitTables';

/** A row's date. It may not exist, like 30 February. Months count from 0. */
export type RowDate = Required<DateParts> & {hasYear: boolean};
export type Month = Pick<RowDate, 'year' | 'month'>;

interface Candidate {
  column: SheetColumn;
  dates: (RowDate | null)[];
  /** The days run into another month, and nothing says which. */
  unclear: boolean;
  /** Compared from the left; the greatest wins. */
  rank: number[];
}

const MONTHS_IN_YEAR = 12;
const runsOver = (before?: DateParts | null, date?: DateParts | null) =>
  !!before && !!date && before.day >= 28 && date.day === 1;

/** A month or year column's values, carried down through merged cells. */
function carriedDown(
  {rows}: Table,
  column: SheetColumn | undefined,
  read: (cell: string) => number | undefined,
) {
  let value: number | undefined;
  return rows.map(({cells}) => {
    const cell = column && cells[column.index];
    value = cell ? read(cell) : value;
    return value;
  });
}

function readMonthCell(cell: string): number | undefined {
  const number = parseInt(plainText(cell), 10);
  return number >= 1 && number <= MONTHS_IN_YEAR
    ? number - 1
    : monthNamed(wordsOf(cell).split(' ')[0] ?? '');
}

/** Gives day numbers their month: the last one named, or the next after it. */
function complete(
  parts: (DateParts | null)[],
  {heading}: Table,
  wanted: Month,
) {
  const bare = parts.every(part => part?.month === undefined);
  const overruns = parts.filter((part, at) => runsOver(parts[at - 1], part));
  const wholeYear = overruns.length === MONTHS_IN_YEAR - 1;
  const firstNamed = parts.find(part => part?.month !== undefined)?.month;
  let month = heading?.month ?? firstNamed ?? (wholeYear ? 0 : wanted.month);
  let yearsOn = 0;

  const dates = parts.map((part, at) => {
    if (!part) {
      return null;
    }
    const next =
      part.month ??
      (runsOver(parts[at - 1], part) ? (month + 1) % MONTHS_IN_YEAR : month);
    yearsOn += at > 0 && month === MONTHS_IN_YEAR - 1 && next === 0 ? 1 : 0;
    month = next;
    const titled = heading?.year && heading.year + yearsOn;
    const year = part.year ?? titled;
    return {day: part.day, month, year: year ?? wanted.year, hasYear: !!year};
  });
  const unclear = bare && !heading && !wholeYear && overruns.length > 0;
  return {dates, unclear, bare};
}

/** How many rows are a day or a week from the row before. */
function steadySteps(dates: (RowDate | null)[]): number {
  const days = dates.map(date =>
    date ? Date.UTC(date.year, date.month, date.day) / DAY : NaN,
  );
  return days.filter((day, at) =>
    [1, 7].includes(Math.abs(day - (days[at - 1] ?? NaN))),
  ).length;
}

function outranks(a: Candidate, b: Candidate): number {
  const at = a.rank.findIndex((value, index) => value !== b.rank[index]);
  return (b.rank[at] ?? 0) - (a.rank[at] ?? 0);
}

/**
 * Finds the column that holds the date and the order of its parts. 01/02/27
 * has three readings, but only one of them runs on from row to row.
 */
export function findDates(
  table: Table,
  columns: SheetColumn[],
  wanted: Month,
): Candidate | undefined {
  const cellsOf = ({index}: SheetColumn) =>
    table.rows.map(row => row.cells[index] ?? '');
  const monthColumn = columns.find(
    column =>
      column.calendar === 'month' ||
      (cellsOf(column).some(Boolean) &&
        cellsOf(column).every(
          cell => !cell || monthNamed(wordsOf(cell)) !== undefined,
        )),
  );
  const yearColumn = columns.find(column => column.calendar === 'year');
  const months = carriedDown(table, monthColumn, readMonthCell);
  const years = carriedDown(table, yearColumn, cell =>
    /^20\d\d$/.test(cell) ? Number(cell) : undefined,
  );

  const candidates = columns
    .filter(column => column !== monthColumn && column !== yearColumn)
    .filter(column => column.calendar !== 'hijri')
    .flatMap(column =>
      DATE_ORDERS.flatMap(order => {
        const parts = cellsOf(column).map((cell, at) => {
          const part = readDateCell(cell, order);
          const month = part?.month ?? months[at];
          return part && {...part, month, year: part.year ?? years[at]};
        });
        const {dates, unclear, bare} = complete(parts, table, wanted);
        const read = dates.filter(date => date !== null);
        const steps = steadySteps(dates);
        const inMonth = read.filter(date => date.month === wanted.month);
        const isTitledDate =
          column.calendar === 'date' ||
          monthNamed(wordsOf(column.title).split(' ')[0] ?? '') !== undefined;
        const rank = [
          Number(steps >= (dates.length - 1) / 2),
          Number(!bare),
          Number(isTitledDate),
          Number(!unclear),
          steps,
          read.length,
          inMonth.filter(date => date.year === wanted.year).length,
          inMonth.length,
        ];
        return read.length >= dates.length / 2
          ? {column, dates, unclear, rank}
          : [];
      }),
    );
  return candidates.sort(outranks)[0];
}
