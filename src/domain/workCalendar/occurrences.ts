import type {CalendarEvent} from '../../model/workCalendar';
import type {Span} from '../schedule/spans';
import {DAY, HOUR} from '../time/dates';
import {UTC} from './calendarZones';
import {CalendarRefusal} from './problems';
import {instantAt, type EventEntry, type Moment} from './readEvent';
import {repeatsOf} from './repeats';

export type Occurrence = Omit<CalendarEvent, 'canPrayDuring'>;

export interface Expansion {
  /** Where repeats are wanted. */
  within: Span;
  /** Told of each date that a rule tries. */
  onTry(): void;
  onBadRule(entry: EventEntry): void;
}

/** Outlook's ids can pass the length of ours. They differ at their ends. */
const shortened = (uid: string) =>
  uid.length > 160 ? uid.slice(0, 40) + uid.slice(-120) : uid;

function occurrenceOf(
  entry: EventEntry,
  ids: Pick<Occurrence, 'id' | 'seriesId'>,
  start = entry.start,
  {days, ms} = entry.length,
): Occurrence {
  return {
    ...ids,
    title: entry.title,
    start: instantAt(start),
    end: start.zone(start.wall + days * DAY) + ms,
    allDay: start.isDate,
    busy: entry.busy,
  };
}

const dayOf = (moment: Moment) => Math.floor(moment.wall / DAY);
const repeats = (entry: EventEntry) =>
  entry.rules.length + entry.added.length > 0;

/** Names an occurrence by its first start, whichever way a file writes that. */
function slotOf(moment: Moment, isAllDay: boolean): string {
  if (!isAllDay && !moment.isDate) {
    return String(instantAt(moment));
  }
  // Outlook gives the date of an all-day occurrence as its midnight in UTC.
  const wall = moment.wall + (moment.isDate ? 0 : 12 * HOUR);
  return `d${Math.floor(wall / DAY)}`;
}

function* startsOf(series: EventEntry, reach: Span, expansion: Expansion) {
  const {start} = series;
  yield {start, length: series.length};
  for (const added of series.added) {
    const isBareDate = added.start.isDate && !start.isDate;
    const wall = added.start.wall + (start.wall % DAY);
    yield {...added, start: isBareDate ? {...start, wall} : added.start};
  }
  for (const rule of series.rules) {
    try {
      for (const moment of repeatsOf(rule, start, reach, expansion.onTry)) {
        yield {start: moment, length: series.length};
      }
    } catch (error) {
      if (error instanceof CalendarRefusal) {
        throw error;
      }
      expansion.onBadRule(series);
    }
  }
}

/** Adds to `met` the slots that the series has, whether or not they are changed. */
function* seriesOccurrences(
  series: EventEntry,
  seriesId: string,
  changes: EventEntry[],
  expansion: Expansion,
  met: Set<string>,
) {
  const slotAt = (moment: Moment) => slotOf(moment, series.start.isDate);
  const excluded = new Set(series.excluded.map(slotAt));
  const replaced = changes.flatMap(change => change.replaces?.start ?? []);
  // Old changes can name the right day with the hour or zone of an earlier version.
  const isOnceADay =
    series.added.length === 0 && !/HOUR/i.test(series.rules.join());
  const taken = new Set([
    ...replaced.map(slotAt),
    ...replaced.flatMap(each =>
      isOnceADay && each.zone !== UTC && !series.start.isDate
        ? `d${dayOf(each)}`
        : [],
    ),
  ]);
  const onward = changes
    .flatMap(change =>
      change.replaces?.onward
        ? {change, since: instantAt(change.replaces.start)}
        : [],
    )
    .sort((a, b) => b.since - a.since);
  const {days, ms} = series.length;
  const margin = (onward.length > 0 ? 32 : 2) * DAY;
  const {within} = expansion;
  const reach = {
    start: within.start - margin - days * DAY - ms,
    end: within.end + margin,
  };

  for (const {start, length} of startsOf(series, reach, expansion)) {
    const slot = slotAt(start);
    const isAmong = (slots: Set<string>) =>
      slots.has(slot) || slots.has(`d${dayOf(start)}`);
    if (isAmong(excluded)) {
      continue;
    }
    met.add(slot).add(`d${dayOf(start)}`);
    if (isAmong(taken)) {
      continue;
    }
    taken.add(slot);
    const ids = {id: `${seriesId}/${slot}`, seriesId};
    const moved = onward.find(({since}) => since <= instantAt(start));
    if (!moved) {
      yield occurrenceOf(series, ids, start, length);
    } else if (!moved.change.cancelled) {
      const shift = instantAt(moved.change.start) - moved.since;
      yield occurrenceOf(moved.change, ids, {
        ...start,
        wall: start.wall + shift,
      });
    }
  }
}

/** Of several versions of one entry, the last of the highest sequence. */
function latest(entries: EventEntry[], keyOf: (entry: EventEntry) => string) {
  const byKey = new Map<string, EventEntry>();
  for (const entry of entries) {
    if (entry.sequence >= (byKey.get(keyOf(entry))?.sequence ?? 0)) {
      byKey.set(keyOf(entry), entry);
    }
  }
  return byKey;
}

/** All that the entries with one UID give, without what is cancelled. */
export function* occurrencesOf(
  uid: string,
  entries: EventEntry[],
  expansion: Expansion,
): Generator<Occurrence> {
  const id = shortened(uid);
  const originals = entries.filter(entry => !entry.replaces);
  const newest = originals.reduce(
    (most, each) => Math.max(most, each.sequence),
    0,
  );
  // Some programs give different events one UID. Their starts tell them apart.
  const mains = latest(
    originals.filter(entry => entry.sequence === newest),
    entry => slotOf(entry.start, false),
  );
  const [main] = mains.values();
  if (mains.size === 1 && main?.cancelled) {
    return;
  }
  const changes = latest(
    entries.filter(entry => entry.replaces),
    entry => slotOf(entry.replaces?.start ?? entry.start, !!main?.start.isDate),
  );

  const met = new Set<string>();
  for (const [slot, entry] of mains) {
    const ownId = mains.size > 1 ? `${id}#${slot}` : id;
    if (entry.cancelled) {
      continue;
    }
    if (repeats(entry) || changes.size > 0) {
      yield* seriesOccurrences(
        entry,
        ownId,
        [...changes.values()],
        expansion,
        met,
      );
    } else {
      yield occurrenceOf(entry, {id: ownId, seriesId: null});
    }
  }
  for (const [slot, change] of changes) {
    const was = instantAt(change.replaces?.start ?? change.start);
    const {within} = expansion;
    // A change to an occurrence that a later version of the series dropped.
    const isStale =
      change.sequence < newest &&
      !met.has(slot) &&
      was >= within.start &&
      was < within.end;
    if (!change.cancelled && !isStale) {
      yield occurrenceOf(change, {id: `${id}/${slot}`, seriesId: id});
    }
  }
}
