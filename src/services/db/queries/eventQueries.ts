import type {Span} from '../../../domain/schedule/spans';
import type {Reader} from '../engine/reader';

/** The work calendars' events that touch a span of time. */
export const loadEvents = (read: Reader, {start, end}: Span) =>
  read.select(
    'calendarEvent',
    'WHERE "end" > ? AND start < ? AND deleted = 0',
    [start, end],
  );
