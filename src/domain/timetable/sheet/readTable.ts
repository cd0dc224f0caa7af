import {dateSchema, type IsoDate} from '../../../model/basics';
import {FRIDAY, twoDigits, weekdayOf} from '../../time/dates';
import {JUMUAH, columnKey, type DraftRow} from '../cells';
import {isClock, splitClocks} from '../clock';
import type {SheetProblem} from '../problems';
import {weekdayIn} from './dateCell';
import {findColumns, type ColumnChoices, type Layout} from './findColumns';
import {findDates, type RowDate} from './findDates';
import type {Line} from './splitLines';
import type {Table} from './splitTables';

export interface SheetRow {
  date: IsoDate;
  /** The year that the sheet gives, which may not be the wanted one. */
  year: number;
  line: number;
  cells: DraftRow;
}

interface TableReading {
  rows: SheetRow[];
  problems: SheetProblem[];
  hasBothAsrs: boolean;
  /** The `YYYY-MM` that the table begins in. */
  firstMonth?: string;
}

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

/** Takes the rows of one `YYYY-MM` from a table, whichever year they give. */
export function readTable(
  table: Table,
  month: string,
  choices: ColumnChoices,
): TableReading {
  const wanted = {year: +month.slice(0, 4), month: +month.slice(5, 7) - 1};
  const layout = findColumns(table, choices);
  const found = findDates(table, layout.rest, wanted);
  const {hasBothAsrs} = layout;
  if (layout.times.length === 0) {
    return {rows: [], problems: layout.problems, hasBothAsrs};
  }
  if (!found || found.unclear) {
    const code = found ? 'unclearMonth' : 'noDates';
    const problems: SheetProblem[] = [{code, line: table.rows[0]?.number}];
    return {rows: [], problems, hasBothAsrs};
  }

  const rows: SheetRow[] = [];
  const problems: SheetProblem[] = [];
  const isWanted = (date?: RowDate | null) => date?.month === wanted.month;
  table.rows.forEach((line, at) => {
    const {[at - 1]: before, [at]: own, [at + 1]: after} = found.dates;
    if (own ? !isWanted(own) : !isWanted(before) && !isWanted(after)) {
      return;
    }
    const date = `${month}-${twoDigits(own?.day ?? 0)}`;
    if (!own || !dateSchema.safeParse(date).success) {
      const value = line.cells[found.column.index];
      problems.push({code: 'badDate', line: line.number, value});
      return;
    }
    const cells = cellsOf(line, date, layout);
    rows.push({date, year: own.year, line: line.number, cells});

    const weekday = layout.rest
      .filter(column => column.calendar !== 'hijri')
      .map(({index}) => weekdayIn(line.cells[index] ?? ''))
      .find(each => each !== undefined);
    if (
      own.year === wanted.year &&
      (weekday ?? weekdayOf(date)) !== weekdayOf(date) &&
      !problems.some(problem => problem.code === 'otherWeekday')
    ) {
      problems.push({code: 'otherWeekday', line: line.number, date});
    }
  });

  const first = found.dates.find(Boolean);
  return {
    rows,
    problems: rows.length > 0 ? [...layout.problems, ...problems] : problems,
    hasBothAsrs,
    firstMonth: first
      ? `${first.year}-${twoDigits(first.month + 1)}`
      : undefined,
  };
}
