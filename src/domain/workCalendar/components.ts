import ICAL from 'ical.js';
import {CalendarRefusal, MAX_OCCURRENCES} from './problems';

/** One line of a calendar, in ical.js's jCal form. */
export type Property = [
  name: string,
  params: Record<string, string | undefined>,
  type: string,
  ...values: unknown[],
];

const MARKER = /^(BEGIN|END):(VCALENDAR|VEVENT|VTIMEZONE)[ \t]*$/gim;
const USED =
  /^(?:UID|SUMMARY|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|STATUS|SEQUENCE|TRANSP|METHOD|X-WR-CALNAME|X-MICROSOFT-CDO-(?:BUSYSTATUS|ALLDAYEVENT))[;:]|^ATTENDEE;.*=DECLINED/i;

export const unfold = (text: string) =>
  text.replace(/\r*\n|\r/g, '\n').replace(/\n[ \t]/g, '');

/**
 * Cuts a calendar into its events and zones, so that each is parsed alone: one
 * damaged event then costs no other, and the work can pause between them.
 */
export function* splitCalendar(file: string) {
  const text = file.trim();
  if (!/^BEGIN:VCALENDAR/i.test(text)) {
    throw new CalendarRefusal('notCalendar');
  }
  const parts = {head: '', events: [] as string[], zones: [] as string[]};
  let open: RegExpExecArray | undefined;
  let ended = false;
  const markers = new RegExp(MARKER);
  for (let marker; (marker = markers.exec(text));) {
    const body = open && text.slice(open.index + open[0].length, marker.index);
    const name = open?.[2]?.toUpperCase();
    if (body && name === 'VCALENDAR') {
      parts.head ||= body;
    } else if (body) {
      parts[name === 'VEVENT' ? 'events' : 'zones'].push(body);
    }
    if (parts.events.length > MAX_OCCURRENCES) {
      throw new CalendarRefusal('tooMany');
    }
    open = /^BEGIN/i.test(marker[0]) ? marker : undefined;
    ended = /^END:VCALENDAR/i.test(marker[0]);
    yield;
  }
  if (!ended) {
    throw new CalendarRefusal('cutOff');
  }
  return parts;
}

function parseLine(line: string): Property {
  // A rule stays text here, as a bad one should cost the event only its repeats.
  const [, rule] = /^RRULE[^:]*:(.*)/i.exec(line) ?? [];
  return rule === undefined
    ? (ICAL.parse.property(line.trim()) as Property)
    : ['rrule', {}, 'text', rule];
}

/** The properties that the planner uses, without those of an event's alarms. */
export function propertiesOf(body: string): Property[] {
  const properties: Property[] = [];
  let depth = 0;
  for (const line of unfold(body).split('\n')) {
    if (/^(BEGIN|END):V/i.test(line)) {
      depth += /^B/i.test(line) ? 1 : -1;
    } else if (depth === 0 && USED.test(line)) {
      properties.push(parseLine(line));
    }
  }
  return properties;
}

export const named = (properties: Property[], name: string) =>
  properties.filter(property => property[0] === name);

export const textOf = (properties: Property[], name: string) =>
  String(properties.find(property => property[0] === name)?.[3] ?? '').trim();
