import {PRAYERS, type IsoDate} from '../../model/basics';
import type {CalendarEvent} from '../../model/workCalendar';
import type {TimesSource} from '../prayer/dayCalls';
import type {PrayerWindow} from '../prayer/prayerDay';
import type {PlacedEvent, PlacedTask, PrayerSlot} from '../schedule/dayLayout';
import {itemsOf, layOutDay, noRoomOf} from '../schedule/layOutDay';
import {
  layoutInputs,
  type DayRows,
  type PlanContext,
} from '../schedule/planDays';
import type {Span} from '../schedule/spans';
import type {TaskView} from '../series/recurrence';
import {MINUTE, addDays, dateRange} from '../time/dates';
import {dateAt, minuteOfDayAt} from '../time/zones';

export const DAY_MINUTES = 24 * 60;

/** A task's or an event's part of one date, in minutes on that date's clock. */
export interface CalendarBlock extends Span {
  item: PlacedTask | PlacedEvent;
  /** Whether it began on the date before. */
  continued: boolean;
}

export interface PrayerLine {
  window: PrayerWindow;
  slot: PrayerSlot;
  /** The adhan's. */
  minute: number;
}

/** One date from midnight to midnight, unlike the planner's days. */
export interface CalendarDay {
  date: IsoDate;
  timeZone: string;
  source: TimesSource;
  lines: PrayerLine[];
  /** In order of their start. */
  blocks: CalendarBlock[];
  allDay: CalendarEvent[];
  noRoom: TaskView[];
}

/** The rows must cover the day before `from`, whose night reaches into it. */
export function calendarDays(
  rows: DayRows,
  from: IsoDate,
  to: IsoDate,
  context: PlanContext,
): CalendarDay[] {
  const days = dateRange(from, to).map((date): CalendarDay => {
    const {timeZone, source} = context.almanac(date);
    return {
      date,
      timeZone,
      source,
      lines: [],
      blocks: [],
      allDay: [],
      noRoom: [],
    };
  });
  const byDate = new Map(days.map(day => [day.date, day]));
  const drawn = new Set<string>();

  for (const input of layoutInputs(rows, addDays(from, -1), to, context)) {
    const layout = layOutDay(input);
    const {date, timeZone} = layout.day;
    Object.assign(byDate.get(date) ?? {}, {
      allDay: layout.allDay,
      noRoom: noRoomOf(layout),
    });

    for (const {window, slot} of PRAYERS.map(each => layout.blocks[each])) {
      const minute = minuteOfDayAt(window.adhan, timeZone);
      byDate
        .get(dateAt(window.adhan, timeZone))
        ?.lines.push({window, slot, minute});
    }

    // An event of several days is overnight on each of them.
    for (const item of [...layout.overnight, ...itemsOf(layout)]) {
      if (item.kind !== 'practice' && !drawn.has(item.id)) {
        drawn.add(item.id);
        for (const [day, span] of partsOf(item, timeZone, from, to)) {
          byDate.get(day)?.blocks.push({item, ...span});
        }
      }
    }
  }

  days.forEach(day => day.blocks.sort((a, b) => a.start - b.start));
  return days;
}

/** Splits a span at each midnight. */
function partsOf(span: Span, timeZone: string, from: IsoDate, to: IsoDate) {
  const lastInstant = Math.max(span.start, span.end - 1);
  const [first, last] = [
    dateAt(span.start, timeZone),
    dateAt(lastInstant, timeZone),
  ];
  return dateRange(first > from ? first : from, last < to ? last : to).map(
    date => {
      const start = date === first ? minuteOfDayAt(span.start, timeZone) : 0;
      const clockEnd =
        date === last ? minuteOfDayAt(lastInstant, timeZone) + 1 : DAY_MINUTES;
      // The clock may be put back while it runs.
      const end =
        clockEnd > start ? clockEnd : start + (span.end - span.start) / MINUTE;
      return [date, {start, end, continued: date !== first}] as const;
    },
  );
}

/** How many tasks the date lists, those from the night before included. */
export const taskCountOf = (day: CalendarDay) =>
  day.blocks.filter(block => block.item.kind === 'task').length +
  day.noRoom.length;

export const withoutTime = (day: CalendarDay) =>
  day.lines
    .filter(line => line.slot.state === 'noTime')
    .map(line => line.window);

export const isCalculated = ({source}: CalendarDay) =>
  source === 'calculated' || source === 'unavailable';
