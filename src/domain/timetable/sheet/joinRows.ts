import {PRAYERS, dateSchema, type IsoDate} from '../../../model/basics';
import type {TimetableDay} from '../../../model/mosque';
import {twoDigits, weekdayOf} from '../../time/dates';
import {columnKey, type Draft, type Site} from '../cells';
import type {CellProblem, SheetProblem} from '../problems';
import {readDraft} from '../readDraft';
import type {SheetRow} from './readTable';

/** The row's date, moved by whole years, if there is such a date. */
export function dateOf({date}: SheetRow, years: number): IsoDate | undefined {
  const {year, month, day} = date;
  const text = `${year + years}-${twoDigits(month + 1)}-${twoDigits(day)}`;
  return dateSchema.safeParse(text).data;
}

/** Joins the rows by date. Of two that disagree, the first is kept. */
function gather(rows: SheetRow[], years: number) {
  const draft: Draft = {};
  const lines = new Map<IsoDate, number>();
  const problems: SheetProblem[] = [];
  let weekdaysFit = years === 0;
  for (const row of rows) {
    const {line} = row;
    const date = dateOf(row, years);
    if (!date) {
      problems.push({code: 'badDate', line, value: row.dateCell});
      continue;
    }
    if (weekdaysFit && (row.weekday ?? weekdayOf(date)) !== weekdayOf(date)) {
      weekdaysFit = false;
      problems.push({code: 'otherWeekday', line, date});
    }
    const cells = row.cellsOn(date);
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

/** Columns and cells that the sheet leaves out. */
function omissions(draft: Draft): SheetProblem[] {
  const dates = Object.keys(draft).sort();
  const problems: SheetProblem[] = [];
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

/** Makes days of rows, and names each `due` date that has none. */
export function joinRows(
  rows: SheetRow[],
  years: number,
  due: IsoDate[],
  site: Site,
) {
  const gathered = gather(rows, years);
  const missing = due
    .filter(date => !gathered.draft[date])
    .map((date): SheetProblem => ({code: 'missingDay', date}));
  const gaps = rows.length > 0 ? omissions(gathered.draft) : [];
  const read = readDraft(gathered.draft, site);
  const isNamedOnce = ({code, prayer}: CellProblem) =>
    code === 'noAdhan' &&
    gaps.some(gap => gap.code === 'missingColumn' && gap.prayer === prayer);

  const problems: (SheetProblem | CellProblem)[] = [
    ...new Set(rows.flatMap(row => row.doubts)),
    ...(looksLikeIqama(read.days) ? [{code: 'looksLikeIqama'} as const] : []),
    ...gathered.problems,
    ...missing,
    ...gaps,
    ...read.problems
      .filter(problem => !isNamedOnce(problem))
      .map(problem => ({...problem, line: gathered.lines.get(problem.date)})),
  ];
  return {days: read.days, problems, draft: read.tidy};
}
