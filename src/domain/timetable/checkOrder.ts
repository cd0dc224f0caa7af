import {PRAYERS, type ClockTime, type IsoDate} from '../../model/basics';
import type {TimetableDay} from '../../model/mosque';
import {addDays, clockToMinutes} from '../time/dates';
import {rowMinutes, type Column, type TimeKind} from './cells';

export interface OrderProblem extends Column {
  /**
   * - `outOfOrder`: an adhan or sitting that is not after the one before it
   * - `beforeAdhan`: a jamaa or iqama before its own adhan
   * - `afterWindow`: a time at or after the next prayer's adhan
   */
  code: 'outOfOrder' | 'beforeAdhan' | 'afterWindow';
  date: IsoDate;
  time: ClockTime;
}

function checkDay(day: TimetableDay, nextDay?: TimetableDay): OrderProblem[] {
  const {date} = day;
  const problems: OrderProblem[] = [];
  const adhans = PRAYERS.map(prayer => rowMinutes(prayer, day[prayer].adhan));
  const nextFajr = nextDay
    ? clockToMinutes(nextDay.fajr.adhan) + 1440
    : Infinity;

  PRAYERS.forEach((prayer, index) => {
    const report = (code: OrderProblem['code'], kind: TimeKind, time: string) =>
      problems.push({code, date, prayer, kind, time});
    const start = rowMinutes(prayer, day[prayer].adhan);
    const end = adhans[index + 1] ?? nextFajr;
    if (start <= (adhans[index - 1] ?? -1)) {
      report('outOfOrder', 'adhan', day[prayer].adhan);
    } else if (start >= nextFajr) {
      report('afterWindow', 'adhan', day[prayer].adhan);
    }
    for (const kind of ['jamaa', 'iqama'] as const) {
      const time = day[prayer][kind];
      if (time && rowMinutes(prayer, time) < start) {
        report('beforeAdhan', kind, time);
      } else if (time && end > start && rowMinutes(prayer, time) >= end) {
        report('afterWindow', kind, time);
      }
    }
  });

  // Some schools hold Jumu'ah before noon, and late sittings run into Asr.
  const sunset = rowMinutes('maghrib', day.maghrib.adhan);
  day.jumuah?.forEach((time, index, sittings) => {
    const where = {date, prayer: 'dhuhr', kind: 'jumuah', time} as const;
    if (time <= (sittings[index - 1] ?? day.fajr.adhan)) {
      problems.push({code: 'outOfOrder', ...where});
    } else if (clockToMinutes(time) >= sunset) {
      problems.push({code: 'afterWindow', ...where});
    }
  });
  return problems;
}

/** Names each time that cannot be right. Days with any cannot be published. */
export function checkOrder(days: readonly TimetableDay[]): OrderProblem[] {
  const byDate = new Map(days.map(day => [day.date, day]));
  return days.flatMap(day => checkDay(day, byDate.get(addDays(day.date, 1))));
}
