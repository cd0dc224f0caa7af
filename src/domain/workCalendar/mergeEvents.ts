import type {Instant} from '../../model/basics';
import type {CalendarEvent} from '../../model/workCalendar';
import {DAY} from '../time/dates';
import type {Occurrence} from './occurrences';

const LAST_INSTANT = Date.UTC(2200, 0, 1);
const FIELDS = ['seriesId', 'title', 'start', 'end', 'allDay', 'busy'] as const;

interface Merging {
  /** The series in which the user can pray. */
  prayableSeries: readonly string[];
  /** Events that ended by then belong to days that have been lived. */
  livedUntil: Instant;
}

/**
 * What to store and erase so that the stored events become those just read.
 * Published calendars drop old events, so a calendar that is still the same
 * one keeps those of lived days.
 */
export function* mergeEvents(
  stored: ReadonlyMap<string, CalendarEvent>,
  read: readonly Occurrence[],
  {prayableSeries, livedUntil}: Merging,
) {
  const prayable = new Set<string | null>(prayableSeries);
  const gone = new Map(stored);
  const seriesStarts = new Map<string | null, Instant>();
  const put: CalendarEvent[] = [];
  for (const each of read) {
    const event = {
      ...each,
      start: Math.max(0, each.start),
      end: Math.min(LAST_INSTANT, each.end),
    };
    const before = stored.get(event.id);
    gone.delete(event.id);
    if (event.seriesId && !seriesStarts.has(event.seriesId)) {
      seriesStarts.set(event.seriesId, event.start);
    }
    if (!before || FIELDS.some(field => before[field] !== event[field])) {
      const canPrayDuring =
        before?.canPrayDuring ?? prayable.has(event.seriesId);
      put.push({...event, canPrayDuring});
    }
    yield;
  }

  const isSameCalendar = gone.size < stored.size;
  // A series that was changed as a whole comes with its past, under new ids.
  const stays = ({end, seriesId}: CalendarEvent) =>
    isSameCalendar &&
    end <= livedUntil &&
    end + DAY / 2 < (seriesStarts.get(seriesId) ?? Infinity);
  const erase = [...gone.values()].filter(event => !stays(event));
  return {put, erase: erase.map(event => event.id)};
}
