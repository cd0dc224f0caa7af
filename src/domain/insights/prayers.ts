import {perPrayer, type Instant, type IsoDate} from '../../model/basics';
import type {PrayerMark} from '../../model/worship';
import {usualSlot} from '../schedule/prayerSlots';
import {overlapOf, type Span} from '../schedule/spans';
import type {Facts} from './facts';
import type {LivedTimes} from './livedTimes';
import {holds} from './period';
import {indexAt, windowStarts, type DayWindow} from './segments';

interface Appointment extends Span {
  title: string;
}

/** One prayer of one day that was not excused. */
export interface LivedPrayer extends DayWindow {
  weekday: number;
  status: PrayerMark;
  /** The appointment or event that lay across its usual time. */
  across: Appointment | null;
}

/** The appointments and events during which the user cannot pray. */
function appointmentsOf(
  {tasks, events}: Facts,
  times: LivedTimes,
): Appointment[] {
  const own = tasks.flatMap(task => {
    const inTheWay =
      task.anchorMode === 'fixed' &&
      !(task.canPrayDuring || task.later || task.deleted) &&
      !(task.assignedToOther || task.tickedByOther);
    const span = inTheWay && times.pinnedSpan(task);
    return span ? {title: task.title, ...span} : [];
  });
  const busy = events.filter(
    each => each.busy && !each.allDay && !each.canPrayDuring,
  );
  return [...own, ...busy];
}

/** Every prayer whose time has come, from the first day of use. */
export function livedPrayersOf(
  facts: Facts,
  times: LivedTimes,
  {firstDate, now}: {firstDate: IsoDate; now: Instant},
): LivedPrayer[] {
  const statuses = new Map(
    facts.prayerLogs.map(log => [log.date + log.prayer, log.status]),
  );
  const isExcused = (date: IsoDate) =>
    facts.pause.some(({startDate, endDate}) =>
      holds({from: startDate, to: endDate ?? date}, date),
    );
  const slots = windowStarts(times.segments)
    .filter(({date, start}) => date >= firstDate && start <= now)
    .filter(({date}) => !isExcused(date))
    .map(({date, prayer, weekday, day}) => {
      const status = statuses.get(date + prayer) ?? 'unset';
      const record: LivedPrayer = {
        date,
        prayer,
        weekday,
        status,
        across: null,
      };
      const {start, end} = usualSlot(day, day.windows[prayer]);
      return {start, end, record};
    });

  for (const event of appointmentsOf(facts, times)) {
    for (let at = indexAt(slots, event.start); ; at++) {
      const slot = slots[at];
      if (!slot || overlapOf(slot, event) === 0) {
        break;
      }
      slot.record.across ??= event;
    }
  }
  return slots.map(slot => slot.record);
}

export type StatusTally = Record<PrayerMark, number>;

export function tallyStatuses(records: readonly LivedPrayer[]): StatusTally {
  const tally = {jamaa: 0, onTime: 0, late: 0, missed: 0, unset: 0};
  for (const {status} of records) {
    tally[status] += 1;
  }
  return tally;
}

export const lateOrMissed = ({late, missed}: StatusTally) => late + missed;

export const markedOf = (tally: StatusTally) =>
  tally.jamaa + tally.onTime + lateOrMissed(tally);

/** One prayer's days: all, by weekday, and by whether something lay across it. */
function summarisePrayer(records: readonly LivedPrayer[]) {
  return {
    all: tallyStatuses(records),
    byWeekday: Array.from({length: 7}, (_, weekday) =>
      tallyStatuses(records.filter(each => each.weekday === weekday)),
    ),
    blocked: tallyStatuses(records.filter(each => each.across)),
    clear: tallyStatuses(records.filter(each => !each.across)),
  };
}
export type PrayerSummary = ReturnType<typeof summarisePrayer>;

export const summarisePrayers = (records: readonly LivedPrayer[]) =>
  perPrayer(prayer =>
    summarisePrayer(records.filter(each => each.prayer === prayer)),
  );
