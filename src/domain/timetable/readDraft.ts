import {PRAYERS, perPrayer, type IsoDate} from '../../model/basics';
import {
  MAX_SITTINGS,
  type PublishedPrayer,
  type SheetDay,
  type TimetableDay,
} from '../../model/mosque';
import {clockToMinutes, minutesToClock} from '../time/dates';
import {
  JUMUAH,
  TIME_KINDS,
  columnKey,
  type Column,
  type Draft,
  type DraftRow,
  type Site,
} from './cells';
import {checkOrder} from './checkOrder';
import {clockNear, minutesAfterAdhan, splitClocks} from './clock';
import {doubtfulTimes} from './doubtfulTimes';
import {expectedTimes} from './expectedTimes';
import type {CellProblem} from './problems';

export interface DraftReading {
  /** The days that have all five adhans, in order of date. */
  days: TimetableDay[];
  /** At most one for each cell, in order of date. */
  problems: CellProblem[];
  /** The draft with each readable cell as `HH:mm`. */
  tidy: Draft;
}

function readRow(date: IsoDate, row: DraftRow, site: Site) {
  const expected = expectedTimes(date, site);
  const problems: CellProblem[] = [];
  const tidy = {...row};

  const read = (column: Column, parse: (text: string) => string | null) => {
    const value = row[columnKey(column)]?.trim();
    const time = value ? parse(value) : null;
    if (time) {
      tidy[columnKey(column)] = time;
    } else if (value) {
      problems.push({code: 'badTime', date, ...column, value});
    } else if (column.kind === 'adhan') {
      problems.push({code: 'noAdhan', date, ...column});
    }
    return time;
  };

  const prayers = perPrayer(prayer => {
    const {usual} = expected[prayer];
    const adhan = read({prayer, kind: 'adhan'}, text => clockNear(text, usual));
    const times: PublishedPrayer = {adhan: adhan ?? ''};
    for (const kind of ['jamaa', 'iqama'] as const) {
      const delay = minutesAfterAdhan(row[columnKey({prayer, kind})] ?? '');
      if (delay !== null && !adhan) {
        continue;
      }
      const time = read({prayer, kind}, text =>
        delay === null
          ? clockNear(text, usual)
          : minutesToClock(clockToMinutes(times.adhan) + delay),
      );
      if (time) {
        times[kind] = time;
      }
    }
    return times;
  });

  const jumuah = read(JUMUAH, text => {
    const parts = splitClocks(text);
    const times = parts.map(part => clockNear(part, expected.dhuhr.usual));
    return times.length <= MAX_SITTINGS && times.every(Boolean)
      ? times.join(', ')
      : null;
  })?.split(', ');

  const complete = PRAYERS.every(prayer => prayers[prayer].adhan);
  const day = {date, ...prayers, ...(jumuah && {jumuah})};
  return {date, days: complete ? [day] : [], problems, tidy};
}

/** Turns typed cells into days, and says what is wrong or doubtful. */
export function readDraft(draft: Draft, site: Site): DraftReading {
  const rows = Object.entries(draft)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([date, row]) => readRow(date, row, site));
  const days = rows.flatMap(row => row.days);

  const byCell = new Map<string, CellProblem>();
  for (const problem of [
    ...rows.flatMap(row => row.problems),
    ...checkOrder(days).map(({time, ...where}) => ({...where, value: time})),
    ...doubtfulTimes(days, site),
  ]) {
    const cell = `${problem.date}/${PRAYERS.indexOf(problem.prayer)}/${problem.kind}`;
    byCell.set(cell, byCell.get(cell) ?? problem);
  }
  return {
    days,
    problems: [...byCell]
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([, problem]) => problem),
    tidy: Object.fromEntries(rows.map(row => [row.date, row.tidy])),
  };
}

/** Published days as cells to edit. */
export function draftOf(days: readonly SheetDay[]): Draft {
  const rowOf = (day: SheetDay): DraftRow =>
    Object.fromEntries(
      [
        ...PRAYERS.flatMap(prayer =>
          TIME_KINDS.map(kind => [
            columnKey({prayer, kind}),
            day[prayer][kind],
          ]),
        ),
        [columnKey(JUMUAH), day.jumuah?.join(', ')],
      ].filter(([, text]) => text),
    );
  return Object.fromEntries(days.map(day => [day.date, rowOf(day)]));
}
