import ICAL from 'ical.js';
import type {Instant} from '../../model/basics';
import {MAX_EVENT_TITLE} from '../../model/workCalendar';
import {DAY} from '../time/dates';
import {UTC, type Zone} from './calendarZones';
import {named, textOf, type Property} from './components';
import {readStamp, type WallTime} from './wallTime';

/** A date or a time, as the file gives it. */
export interface Moment {
  wall: WallTime;
  zone: Zone;
  isDate: boolean;
}

export const instantAt = ({wall, zone}: Moment): Instant => zone(wall);

/** Days follow the clock over a clock change; milliseconds do not. */
export interface Length {
  days: number;
  ms: number;
}

/** One VEVENT: a single event, a series, or a change to an occurrence. */
export interface EventEntry {
  uid: string;
  sequence: number;
  title: string;
  start: Moment;
  length: Length;
  busy: boolean;
  cancelled: boolean;
  rules: string[];
  added: {start: Moment; length?: Length}[];
  excluded: Moment[];
  /** The occurrence that it replaces, and whether all later ones too. */
  replaces?: {start: Moment; onward: boolean};
}

export interface EventContext {
  /** The zone of dates and of times that name none. */
  local: Zone;
  zoneOf(id: string): Zone;
  /** Google names a calendar after its owner's address. */
  owner: string;
}

function lengthOf(duration: string): Length {
  const parts = ICAL.Duration.fromString(duration);
  const days = parts.weeks * 7 + parts.days;
  const ms = parts.toSeconds() * 1000 - days * DAY;
  return parts.isNegative ? {days: 0, ms: 0} : {days, ms};
}

function lengthBetween(start: Moment, end: Moment): Length {
  return start.isDate
    ? {days: Math.ceil((end.wall - start.wall) / DAY), ms: 0}
    : {days: 0, ms: Math.max(0, instantAt(end) - instantAt(start))};
}

const titleOf = (properties: Property[]) =>
  textOf(properties, 'summary').replace(/\s+/g, ' ').slice(0, MAX_EVENT_TITLE);

/** Throws if a date in it cannot be read. */
export function readEvent(
  properties: Property[],
  {local, zoneOf, owner}: EventContext,
): EventEntry {
  const says = (name: string, value: string) =>
    textOf(properties, name).toUpperCase() === value;
  const isAllDay = says('x-microsoft-cdo-alldayevent', 'TRUE');

  function momentOf(value: unknown, {tzid}: Property[1], bare = local): Moment {
    const {wall, isDate, isUtc} = readStamp(value);
    if (isDate || (isAllDay && wall % DAY === 0)) {
      return {wall, zone: local, isDate: true};
    }
    return {wall, zone: isUtc ? UTC : tzid ? zoneOf(tzid) : bare, isDate};
  }

  const [first] = named(properties, 'dtstart');
  const start = momentOf(first?.[3], first?.[1] ?? {});
  const each = <T>(
    name: string,
    read: (value: unknown, params: Property[1]) => T,
  ) =>
    named(properties, name).flatMap(([, params, , ...values]) =>
      values.filter(Boolean).map(value => read(value, params)),
    );
  const moment = (value: unknown, params: Property[1]) =>
    momentOf(value, params, start.zone);

  const [length = {days: 0, ms: 0}] = [
    ...each('dtend', (...end) => lengthBetween(start, moment(...end))),
    ...each('duration', value => lengthOf(String(value))),
  ];
  const declined = each('attendee', value => String(value).toLowerCase());
  const isFree =
    says('transp', 'TRANSPARENT') ||
    says('x-microsoft-cdo-busystatus', 'FREE') ||
    declined.includes(`mailto:${owner.toLowerCase()}`);

  return {
    uid: textOf(properties, 'uid'),
    sequence: Number(textOf(properties, 'sequence')) || 0,
    title: titleOf(properties),
    start,
    length: start.isDate
      ? {days: Math.max(1, length.days + Math.ceil(length.ms / DAY)), ms: 0}
      : length,
    busy: !start.isDate && !isFree,
    cancelled: says('status', 'CANCELLED'),
    rules: each('rrule', String),
    added: each('rdate', (value, params) => {
      const [from, to]: unknown[] = [value].flat();
      const begins = moment(from, params);
      if (!to) {
        return {start: begins};
      }
      return /^\+?P/.test(String(to))
        ? {start: begins, length: lengthOf(String(to))}
        : {start: begins, length: lengthBetween(begins, moment(to, params))};
    }),
    excluded: each('exdate', moment),
    replaces: each('recurrence-id', (value, params) => ({
      start: moment(value, params),
      onward: params.range?.toUpperCase() === 'THISANDFUTURE',
    }))[0],
  };
}
