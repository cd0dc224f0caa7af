import {
  PRAYERS,
  type Instant,
  type IsoDate,
  type Prayer,
} from '../../model/basics';
import {itemsOf, type PlacedTask} from '../schedule/layOutDay';
import {planDay, type DayRows, type PlanContext} from '../schedule/planDays';
import type {Span} from '../schedule/spans';
import {MINUTE, addDays, dateRange} from '../time/dates';
import {dateAt, minuteOfDayAt} from '../time/zones';

export const DAY_MINUTES = 24 * 60;

/** A task's part of one date. Its span is in minutes on that date's clock. */
export interface CalendarBlock extends Span {
  item: PlacedTask;
  /** Whether it began on the date before. */
  continued: boolean;
}

export interface PrayerLine {
  prayer: Prayer;
  adhan: Instant;
  minute: number;
}

/** One date from midnight to midnight, unlike the planner's days. */
export interface CalendarDay {
  date: IsoDate;
  timeZone: string;
  lines: PrayerLine[];
  /** In order of their start. */
  blocks: CalendarBlock[];
}

/** The rows must cover the day before `from`, whose night reaches into it. */
export function calendarDays(
  rows: DayRows,
  from: IsoDate,
  to: IsoDate,
  context: PlanContext,
): CalendarDay[] {
  const days = dateRange(from, to).map((date): CalendarDay => {
    const {timeZone} = context.almanac(date);
    return {date, timeZone, lines: [], blocks: []};
  });
  const byDate = new Map(days.map(day => [day.date, day]));

  for (const date of dateRange(addDays(from, -1), to)) {
    const layout = planDay(rows, date, context);
    const {timeZone, windows} = layout.day;
    const dayOf = (instant: Instant) => byDate.get(dateAt(instant, timeZone));

    for (const prayer of PRAYERS) {
      const {adhan} = windows[prayer];
      const minute = minuteOfDayAt(adhan, timeZone);
      dayOf(adhan)?.lines.push({prayer, adhan, minute});
    }

    for (const item of itemsOf(layout).filter(each => each.kind === 'task')) {
      const [first, last] = [dayOf(item.start), dayOf(item.end - 1)];
      const start = minuteOfDayAt(item.start, timeZone);
      const clockEnd = minuteOfDayAt(item.end - 1, timeZone) + 1;
      // The clock may be put back while it runs.
      const ownEnd =
        clockEnd > start ? clockEnd : start + (item.end - item.start) / MINUTE;
      const end = first === last ? ownEnd : DAY_MINUTES;
      first?.blocks.push({item, start, end, continued: false});
      if (last !== first) {
        last?.blocks.push({item, start: 0, end: clockEnd, continued: true});
      }
    }
  }

  days.forEach(day => day.blocks.sort((a, b) => a.start - b.start));
  return days;
}

/** The tasks that begin on the date. */
export const tasksOn = (day: CalendarDay): PlacedTask[] =>
  day.blocks.filter(block => !block.continued).map(block => block.item);
