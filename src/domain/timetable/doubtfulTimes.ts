import {PRAYERS} from '../../model/basics';
import type {TimetableDay} from '../../model/mosque';
import {
  DAY,
  FRIDAY,
  MINUTE,
  daysBetween,
  minutesToClock,
  utcMidnight,
  weekdayOf,
} from '../time/dates';
import {zoneOffset} from '../time/zones';
import {TIME_KINDS, rowMinutes, type Site, type TimeKind} from './cells';
import {expectedTimes} from './expectedTimes';
import type {CellProblem} from './problems';

function farFromCalculation(day: TimetableDay, site: Site): CellProblem[] {
  const expected = expectedTimes(day.date, site);
  return PRAYERS.flatMap(prayer => {
    const {usual, earliest, latest} = expected[prayer];
    const value = day[prayer].adhan;
    const minutes = rowMinutes(prayer, value);
    return minutes >= earliest && minutes <= latest
      ? []
      : {
          code: 'farFromCalculation',
          date: day.date,
          prayer,
          kind: 'adhan',
          value,
          expected: minutesToClock(usual),
        };
  });
}

/** The adhan follows the sun; congregations move in steps. */
const LARGEST_STEP: Record<TimeKind, number> = {
  adhan: 20,
  jamaa: 50,
  iqama: 50,
};
const NEIGHBOUR_DAYS = 3;

/** The value nearest to `own` among the one or two in the middle. */
function middleOf(values: number[], own: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  const low = sorted[Math.floor((sorted.length - 1) / 2)] ?? own;
  const high = sorted[Math.floor(sorted.length / 2)] ?? own;
  return Math.max(low, Math.min(high, own));
}

/** Over a clock change an adhan moves by an hour; a congregation may stay. */
function farFromNeighbours(
  days: readonly TimetableDay[],
  {timeZone}: Site,
): CellProblem[] {
  return PRAYERS.flatMap(prayer =>
    TIME_KINDS.flatMap(kind => {
      const column = days.flatMap(({date, [prayer]: {[kind]: value}}) => {
        const isJumuah =
          prayer === 'dhuhr' && kind !== 'adhan' && weekdayOf(date) === FRIDAY;
        if (!value || isJumuah) {
          return [];
        }
        const wall = rowMinutes(prayer, value);
        const offset = zoneOffset(utcMidnight(date) + DAY / 2, timeZone);
        return {date, value, wall, solar: wall - offset / MINUTE};
      });

      return column.flatMap(({date, value, ...own}, at): CellProblem[] => {
        const near = column
          .slice(Math.max(0, at - NEIGHBOUR_DAYS), at + NEIGHBOUR_DAYS + 1)
          .filter(
            other => Math.abs(daysBetween(date, other.date)) <= NEIGHBOUR_DAYS,
          );
        const gapBy = (scale: 'wall' | 'solar') =>
          middleOf(
            near.map(other => other[scale]),
            own[scale],
          ) - own[scale];
        const gap = Math.min(
          Math.abs(gapBy('solar')),
          kind === 'adhan' ? Infinity : Math.abs(gapBy('wall')),
        );
        const expected = minutesToClock(own.wall + gapBy('solar'));
        return gap > LARGEST_STEP[kind]
          ? [{code: 'farFromNeighbours', date, prayer, kind, value, expected}]
          : [];
      });
    }),
  );
}

/** Times that are possible, but look like slips. */
export function doubtfulTimes(
  days: readonly TimetableDay[],
  site: Site,
): CellProblem[] {
  return [
    ...days.flatMap(day => farFromCalculation(day, site)),
    ...farFromNeighbours(days, site),
  ];
}
