import type {IsoDate} from '../../../model/basics';
import {FRIDAY, utcDate, weekdayOf} from '../../time/dates';
import {
  JUMUAH,
  columnKey,
  type Column,
  type DraftRow,
  type Site,
} from '../cells';
import {isClock, splitClocks} from '../clock';
import type {SheetProblem} from '../problems';
import {weekdayIn} from './dateCell';
import {
  describeColumns,
  findColumns,
  namesItsColumns,
  type ColumnChoices,
  type Layout,
  type SheetColumn,
} from './findColumns';
import {findDates, type Month, type RowDate} from './findDates';
import {proposeColumns, usualColumns} from './proposeColumns';
import type {Line} from './splitLines';
import type {Table} from './splitTables';

export interface SheetOptions extends Site, ColumnChoices {
  /** `YYYY-MM`: what a sheet is for if it does not name its month or year. */
  month: string;
  /** What the columns of times hold, for a sheet that does not name them. */
  columns?: (Column | null)[];
}

export interface SheetRow {
  /** With a day of 0 if it cannot be read, in the month of a row near it. */
  date: RowDate;
  dateCell: string;
  weekday?: number;
  line: number;
  /** Its times, of which Jumu'ah counts only if the date is a Friday. */
  cellsOn(date: IsoDate): DraftRow;
  /** What is doubtful about its table's columns. */
  doubts: SheetProblem[];
}

/** A column that the sheet does not name: its first time, and what it holds. */
export interface ProposedColumn {
  sample: string;
  column: Column | null;
}

interface TableReading {
  rows: SheetRow[];
  problems: SheetProblem[];
  hasBothAsrs?: boolean;
  hasPlainColumns?: boolean;
  proposal?: ProposedColumn[];
}

const SAMPLE_ROWS = 15;
const NO_TIME = /^([-–—_.x/]*|n\/?a|none|null|keine?)$/i;

/** A spreadsheet that takes 6.30 and 7.00 for numbers saves them as 6.3 and 7. */
function restoreZeros(cell: string): string {
  const [, hours, tens = '0'] = /^(\d\d?)(?:[.,](\d))?$/.exec(cell) ?? [];
  return hours ? `${hours}.${tens}0` : cell;
}

function cellsOf({cells}: Line, date: IsoDate, {times}: Layout): DraftRow {
  const row: DraftRow = {};
  const isFriday = weekdayOf(date) === FRIDAY;
  const decimal = times.some(({index}) =>
    /^\d\d?[.,]\d\d$/.test(cells[index] ?? ''),
  );
  for (const {index, ...column} of times) {
    const cell = cells[index] ?? '';
    const isDue = column.kind !== 'jumuah' || isFriday;
    if (isDue && !NO_TIME.test(cell)) {
      const listsSittings =
        column.prayer === 'dhuhr' &&
        column.kind !== 'adhan' &&
        isFriday &&
        splitClocks(cell).filter(isClock).length > 1;
      const key = columnKey(listsSittings ? JUMUAH : column);
      const text = decimal ? restoreZeros(cell) : cell;
      row[key] = row[key] ? `${row[key]} / ${text}` : text;
    }
  }
  return row;
}

function propose(
  {rows}: Table,
  timed: SheetColumn[],
  dates: (RowDate | null)[],
  options: SheetOptions,
) {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  const samples = rows.flatMap(({cells}, at) => {
    const date = dates[at];
    return date && at % step === 0
      ? {
          date: utcDate(Date.UTC(date.year, date.month, date.day)),
          cells: timed.map(({index}) => cells[index] ?? ''),
        }
      : [];
  });
  const {length} = timed;
  const {asrMadhab = 'standard', plainKind = 'adhan'} = options;
  const usual = usualColumns(length, plainKind);
  const columns =
    options.columns?.length === length
      ? options.columns
      : (usual ?? proposeColumns(samples, length, asrMadhab, options));
  const proposal = timed.map(({index}, at) => ({
    sample: rows.find(row => row.cells[index])?.cells[index] ?? '',
    column: columns[at] ?? null,
  }));
  const named = timed.map((each, at): SheetColumn => {
    const {prayer = 'other', kind} = columns[at] ?? {};
    return kind === 'jumuah'
      ? {...each, name: kind}
      : {...each, name: prayer, kind};
  });
  return {proposal, named, isGuess: !usual};
}

/** Reads the rows of one table, with the dates that it gives them. */
export function readTable(
  table: Table,
  wanted: Month,
  options: SheetOptions,
): TableReading {
  const refuse = (code: SheetProblem['code']) => ({
    rows: [],
    problems: [{code, line: table.rows[0]?.number}],
  });
  const described = describeColumns(table);
  const isNamed = namesItsColumns(table, described);
  const columns = isNamed ? described : describeColumns({...table, header: []});
  const rest = columns.filter(column => !column.holdsTimes && !column.name);
  const found = findDates(table, rest, wanted);
  if (!found || found.unclear) {
    return refuse(found ? 'unclearMonth' : 'noDates');
  }

  const timed = columns.filter(column => column.holdsTimes);
  const guess = isNamed
    ? undefined
    : propose(table, timed, found.dates, options);
  const layout = findColumns(table, guess?.named ?? columns, options);
  if (layout.times.length === 0) {
    return {...refuse('noHeader'), proposal: guess?.proposal};
  }
  const doubts: SheetProblem[] = guess?.isGuess
    ? [{code: 'proposedColumns'}, ...layout.problems]
    : layout.problems;

  let near = found.dates.find(Boolean);
  const rows = table.rows.flatMap((line, at) => {
    const own = found.dates[at];
    near = own ?? near;
    const weekday = rest
      .filter(column => column.calendar !== 'hijri')
      .map(({index}) => weekdayIn(line.cells[index] ?? ''))
      .find(each => each !== undefined);
    return near
      ? {
          date: own ?? {...near, day: 0},
          dateCell: line.cells[found.column.index] ?? '',
          weekday,
          line: line.number,
          cellsOn: (date: IsoDate) => cellsOf(line, date, layout),
          doubts,
        }
      : [];
  });
  const {hasBothAsrs} = layout;
  const hasPlainColumns = guess ? !guess.isGuess : layout.hasPlainColumns;
  return {
    rows,
    problems: [],
    hasBothAsrs,
    hasPlainColumns,
    proposal: guess?.proposal,
  };
}
