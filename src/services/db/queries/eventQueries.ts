import type {Span} from '../../../domain/schedule/spans';
import {DAY} from '../../../domain/time/dates';
import type {Row} from '../../../model/entities';
import type {CalendarEvent} from '../../../model/workCalendar';
import {
  MAX_PARAMS,
  inChunks,
  placeholders,
  type Statement,
} from '../engine/database';
import type {Reader} from '../engine/reader';
import {insertRows} from '../engine/tables';

/** The few events that last longer have an index of their own. */
const LONG = 8 * DAY;

/** The work calendar's events that touch a span of time. */
export const loadEvents = (read: Reader, {start, end}: Span) =>
  read.select(
    'calendarEvent',
    `WHERE seq IN (
      SELECT seq FROM calendarEvent WHERE start >= ? AND start < ?
      UNION ALL SELECT seq FROM calendarEvent
        WHERE "end" - start > ${LONG} AND "end" > ?)
      AND +"end" > CAST(? AS INTEGER) AND +start < CAST(? AS INTEGER)
      AND deleted = 0`,
    [start - LONG, end, start, start, end],
  );

export const loadEventSeries = (read: Reader, seriesId: string) =>
  read.select('calendarEvent', 'WHERE seriesId = ? AND deleted = 0', [
    seriesId,
  ]);

/** Up to `limit` events in the order of their ids. */
export const loadEventsAfter = (read: Reader, id: string, limit: number) =>
  read.select('calendarEvent', `WHERE id > ? ORDER BY id LIMIT ${limit}`, [id]);

export const ERASE_ALL_EVENTS: Statement = ['DELETE FROM calendarEvent'];

/** Events are never synced, so they need no tombstones. */
export const eraseEvents = (ids: readonly string[]) =>
  inChunks(ids, MAX_PARAMS).map((chunk): Statement => [
    `DELETE FROM calendarEvent WHERE id IN (${placeholders(chunk.length)})`,
    chunk,
  ]);

/** Stores events in place of any with the same ids. */
export function putEvents(events: readonly CalendarEvent[]): Statement[] {
  const rows = events.map(event => {
    const row: Row<'calendarEvent'> = {...event, deleted: false};
    return {row, stamps: {'*': 0}};
  });
  return [
    ...eraseEvents(events.map(event => event.id)),
    ...insertRows('calendarEvent', rows),
  ];
}
