import type {IsoDate} from '../../model/basics';
import type {TimetableDay} from '../../model/mosque';
import {dateRange, twoDigits} from '../time/dates';
import type {Draft} from './cells';
import type {CellProblem, SheetProblem} from './problems';
import {dateOf, joinRows} from './sheet/joinRows';
import {readRows} from './sheet/readRows';
import type {ProposedColumn, SheetOptions, SheetRow} from './sheet/readTable';

export interface TimetableReading {
  /** The days that have all five adhans. */
  days: TimetableDay[];
  problems: (SheetProblem | CellProblem)[];
  /** Every cell, also unreadable ones and lone iqamas. */
  draft: Draft;
  /** Whether `asrMadhab` made a difference. */
  hasBothAsrs: boolean;
  /** Whether `plainKind` made a difference. */
  hasPlainColumns: boolean;
  /** The columns of a sheet that does not name them, for the user to confirm. */
  proposal?: ProposedColumn[];
  /** If not, `month` decided what the sheet is for. */
  namesYear: boolean;
}

/** Further from the wanted year, a date is more likely a slip than a plan. */
const YEARS_BACK = 1;
const YEARS_AHEAD = 2;

/** Every date from the rows' first to their last. */
function rangeOf(rows: SheetRow[], years: number): IsoDate[] {
  const dates = rows.flatMap(row => dateOf(row, years) ?? []).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  return first && last ? dateRange(first, last) : [];
}

const otherYear = (year: number, years: number): SheetProblem[] =>
  years === 0 ? [] : [{code: 'otherYear', value: String(year)}];

/**
 * Reads every month of a mosque's sheet: CSV, or cells copied from a spreadsheet
 * or a PDF. Whatever is not read with certainty is named in `problems`. A sheet
 * that ended in an earlier year is moved to the year of `month`.
 */
export function readSheet(
  text: string,
  options: SheetOptions,
): TimetableReading {
  const {wanted, rows, problems, ...notes} = readRows(text, options);
  const given = rows.map(row => row.date.year).sort();
  const usual = given[Math.floor(given.length / 2)] ?? wanted.year;
  const isOld =
    notes.namesYear && !given.includes(wanted.year) && usual < wanted.year;
  const years = isOld ? wanted.year - usual : 0;
  const isNear = ({date}: SheetRow) =>
    date.year + years >= wanted.year - YEARS_BACK &&
    date.year + years <= wanted.year + YEARS_AHEAD;
  const far = rows
    .filter(row => !isNear(row))
    .map(({line, dateCell: value}): SheetProblem => ({
      code: 'farDate',
      line,
      value,
    }));

  const near = rows.filter(isNear);
  const joined = joinRows(near, years, rangeOf(near, years), options);
  return {
    ...notes,
    ...joined,
    problems: [
      ...problems,
      ...otherYear(usual, years),
      ...joined.problems,
      ...far,
    ],
  };
}

/** Reads only `month` from a sheet, from another year if it has no other. */
export function readTimetable(
  text: string,
  options: SheetOptions,
): TimetableReading {
  const {wanted, rows, problems, ...notes} = readRows(text, options);
  const ofMonth = rows.filter(row => row.date.month === wanted.month);
  const year = ofMonth.some(row => row.date.year === wanted.year)
    ? wanted.year
    : (ofMonth.at(-1)?.date.year ?? wanted.year);
  const years = wanted.year - year;

  const due = rangeOf(rows, years).filter(date =>
    date.startsWith(options.month),
  );
  const first = rows[0]?.date;
  if (first && ofMonth.length === 0 && due.length === 0) {
    const value = `${first.year}-${twoDigits(first.month + 1)}`;
    problems.push({code: 'otherMonth', value});
  }
  const joined = joinRows(
    ofMonth.filter(row => row.date.year === year),
    years,
    due,
    options,
  );
  return {
    ...notes,
    ...joined,
    problems: [...problems, ...otherYear(year, years), ...joined.problems],
  };
}
