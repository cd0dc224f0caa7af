import {PRAYERS, type IsoDate} from '../../model/basics';
import type {TimetableDay} from '../../model/mosque';
import {dateRange} from '../time/dates';
import {columnKey, type Draft, type Site} from './cells';
import type {CellProblem, SheetProblem} from './problems';
import {readDraft} from './readDraft';
import type {ColumnChoices} from './sheet/findColumns';
import {readTable, type SheetRow} from './sheet/readTable';
import {splitLines} from './sheet/splitLines';
import {splitTables} from './sheet/splitTables';

/** A year with every column takes about 50,000. */
export const MAX_SHEET_LENGTH = 500_000;
const MAX_LINES = 5000;
const MAX_COLUMNS = 100;

export interface TimetableOptions extends Site, ColumnChoices {
  /** `YYYY-MM`. The sheet's other months are left out. */
  month: string;
}

export interface TimetableReading {
  /** The month's days that have all five adhans. */
  days: TimetableDay[];
  problems: (SheetProblem | CellProblem)[];
  /** Every cell of the month, also unreadable ones and lone iqamas. */
  draft: Draft;
  /** Whether `asrMadhab` made a difference. */
  hasBothAsrs: boolean;
}

function refusal(problems: SheetProblem[]): TimetableReading {
  return {days: [], problems, draft: {}, hasBothAsrs: false};
}

/** Joins the rows by date. Of two that disagree, the first is kept. */
function gather(rows: SheetRow[]) {
  const draft: Draft = {};
  const lines = new Map<IsoDate, number>();
  const problems: SheetProblem[] = [];
  for (const {date, line, cells} of rows) {
    const earlier = draft[date] ?? {};
    const differs = Object.entries(cells).some(
      ([key, text]) => (earlier[key] ?? text) !== text,
    );
    if (differs) {
      problems.push({code: 'repeatedDay', line, date});
    } else {
      draft[date] = {...earlier, ...cells};
      lines.set(date, lines.get(date) ?? line);
    }
  }
  return {draft, lines, problems};
}

/** Days, columns and cells that the sheet leaves out. */
function omissions(draft: Draft): SheetProblem[] {
  const dates = Object.keys(draft).sort();
  const problems = dateRange(dates[0] ?? '', dates[dates.length - 1] ?? '')
    .filter(date => !draft[date])
    .map((date): SheetProblem => ({code: 'missingDay', date}));

  for (const prayer of PRAYERS) {
    for (const kind of ['adhan', 'jamaa', 'iqama'] as const) {
      const key = columnKey({prayer, kind});
      const empty = dates.filter(date => !draft[date]?.[key]);
      if (kind === 'adhan' && empty.length === dates.length) {
        problems.push({code: 'missingColumn', prayer, kind});
      } else if (kind !== 'adhan' && empty.length > dates.length / 3) {
        // A sheet may give a time only on the day that it changes.
        if (empty.length < dates.length) {
          problems.push({code: 'emptyCells', prayer, kind, date: empty[0]});
        }
      }
    }
  }
  return problems;
}

/** The sun moves daily, so round times that stand still are congregations. */
function looksLikeIqama(days: TimetableDay[]): boolean {
  const isSet = (prayer: 'dhuhr' | 'asr' | 'isha') =>
    days.every(
      ({[prayer]: times}) =>
        /[05]$/.test(times.adhan) && !times.jamaa && !times.iqama,
    );
  return days.length >= 7 && isSet('dhuhr') && isSet('asr') && isSet('isha');
}

/**
 * Reads a month from a mosque's own sheet: CSV, or cells copied from a
 * spreadsheet. Whatever is not read with certainty is named in `problems`.
 */
export function readTimetable(
  text: string,
  {month, lat, lng, timeZone, ...choices}: TimetableOptions,
): TimetableReading {
  if (text.length > MAX_SHEET_LENGTH) {
    return refusal([{code: 'tooLarge'}]);
  }
  if (text.includes('\0') || text.startsWith('%PDF')) {
    return refusal([{code: 'notText'}]);
  }
  const split = splitLines(text);
  if (
    split.lines.length > MAX_LINES ||
    split.lines.some(line => line.cells.length > MAX_COLUMNS)
  ) {
    return refusal([{code: 'tooLarge'}]);
  }
  const {tables, problems: notes} = splitTables(split.lines);
  const readings = tables.map(table => readTable(table, month, choices));
  const problems = [
    ...split.problems,
    ...notes,
    ...readings.flatMap(reading => reading.problems),
  ];

  const found = readings.flatMap(reading => reading.rows);
  const wantedYear = Number(month.slice(0, 4));
  const year = found.some(row => row.year === wantedYear)
    ? wantedYear
    : found[found.length - 1]?.year;
  if (year === undefined) {
    const value = readings.find(reading => reading.firstMonth)?.firstMonth;
    if (value || tables.length === 0) {
      problems.push(value ? {code: 'otherMonth', value} : {code: 'noTimes'});
    }
    return refusal(problems);
  }
  if (year !== wantedYear) {
    problems.push({code: 'otherYear', value: String(year)});
  }

  const gathered = gather(found.filter(row => row.year === year));
  const gaps = omissions(gathered.draft);
  const read = readDraft(gathered.draft, {lat, lng, timeZone});
  if (looksLikeIqama(read.days)) {
    problems.push({code: 'looksLikeIqama'});
  }
  const isNamedOnce = ({code, prayer}: CellProblem) =>
    code === 'noAdhan' &&
    gaps.some(gap => gap.code === 'missingColumn' && gap.prayer === prayer);

  return {
    days: read.days,
    problems: [
      ...problems,
      ...gathered.problems,
      ...gaps,
      ...read.problems
        .filter(problem => !isNamedOnce(problem))
        .map(problem => ({...problem, line: gathered.lines.get(problem.date)})),
    ],
    draft: read.tidy,
    hasBothAsrs: readings.some(reading => reading.hasBothAsrs),
  };
}
