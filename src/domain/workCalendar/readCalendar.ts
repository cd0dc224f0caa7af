import type {IsoDate} from '../../model/basics';
import {MAX_EVENT_TITLE, type CalendarFailure} from '../../model/workCalendar';
import type {Span} from '../schedule/spans';
import {DAY, utcMidnight} from '../time/dates';
import {namedZone, zoneFinder} from './calendarZones';
import {propertiesOf, splitCalendar, textOf, unfold} from './components';
import {occurrencesOf, type Occurrence} from './occurrences';
import {
  CalendarRefusal,
  MAX_CALENDAR_BYTES,
  MAX_OCCURRENCES,
  type EventProblem,
} from './problems';
import {readEvent, type EventContext, type EventEntry} from './readEvent';

/** Both dates are included. */
interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export interface CalendarOptions extends DateRange {
  /** The zone of the range, of all-day events and of times that name none. */
  timeZone: string;
  /** A narrower range for the repeats of a series, which may have no end. */
  repeats?: DateRange;
}

export interface CalendarReading {
  name: string;
  /** In the order of their starts. */
  events: Occurrence[];
  problems: EventProblem[];
}

/** Rules may try this many dates for each occurrence that is allowed. */
const TRIES = 3;
/** What a byte that is not UTF-8 is read as. */
const UNREADABLE = '\ufffd';

const touches = ({start, end}: Span, span: Span) =>
  start < span.end && (end > span.start || start >= span.start);

function* entriesByUid(
  bodies: string[],
  context: EventContext,
  problems: EventProblem[],
) {
  const byUid = new Map<string, EventEntry[]>();
  for (const body of bodies) {
    try {
      const entry = readEvent(propertiesOf(body), context);
      const uid = entry.uid || `${entry.start.wall} ${entry.title}`;
      const entries = byUid.get(uid) ?? [];
      entries.push(entry);
      byUid.set(uid, entries);
    } catch {
      const [, title = ''] = /^SUMMARY[^:]*:(.*)/im.exec(unfold(body)) ?? [];
      problems.push({code: 'badEvent', value: title.slice(0, MAX_EVENT_TITLE)});
    }
    yield;
  }
  return byUid;
}

/**
 * Reads an iCalendar file in steps so small that the caller can draw the screen
 * between any two. Throws a CalendarRefusal if it cannot be taken at all.
 */
export function* readCalendarInSteps(
  text: string,
  options: CalendarOptions,
): Generator<void, CalendarReading> {
  if (text.length > MAX_CALENDAR_BYTES) {
    throw new CalendarRefusal('tooLarge');
  }
  const parts = yield* splitCalendar(text);
  const head = propertiesOf(parts.head);
  const name = textOf(head, 'x-wr-calname').slice(0, MAX_EVENT_TITLE);
  const local = namedZone(options.timeZone);
  const findZone = zoneFinder(parts.zones);
  const problems: EventProblem[] = [];
  const unknownZones = new Set<string>();
  const zoneOf = (id: string) => findZone(id) ?? (unknownZones.add(id), local);
  const isCancellation = textOf(head, 'method').toUpperCase() === 'CANCEL';
  const byUid = yield* entriesByUid(
    isCancellation ? [] : parts.events,
    {local, zoneOf, owner: name},
    problems,
  );
  unknownZones.forEach(value => problems.push({code: 'unknownZone', value}));

  const spanOf = ({from, to}: DateRange) => ({
    start: local(utcMidnight(from)),
    end: local(utcMidnight(to) + DAY),
  });
  const range = spanOf(options);
  let tries = 0;
  const expansion = {
    within: spanOf(options.repeats ?? options),
    onTry() {
      if (++tries > TRIES * MAX_OCCURRENCES) {
        throw new CalendarRefusal('tooMany');
      }
    },
    onBadRule: ({title}: EventEntry) =>
      problems.push({code: 'badRepeat', value: title}),
  };

  const events: Occurrence[] = [];
  for (const [uid, entries] of byUid) {
    for (const event of occurrencesOf(uid, entries, expansion)) {
      const wanted = touches(event, event.seriesId ? expansion.within : range);
      if (wanted && events.push(event) > MAX_OCCURRENCES) {
        throw new CalendarRefusal('tooMany');
      }
      yield;
    }
    yield;
  }
  const garbled = events.find(event => event.title.includes(UNREADABLE));
  if (garbled) {
    problems.unshift({code: 'encoding', value: garbled.title});
  }
  return {name, events: events.sort((a, b) => a.start - b.start), problems};
}

/** Reads an iCalendar file at once. A refusal is its only problem. */
export function readCalendar(
  text: string,
  options: CalendarOptions,
): Omit<CalendarReading, 'problems'> & {
  problems: (EventProblem | {code: CalendarFailure})[];
} {
  try {
    const steps = readCalendarInSteps(text, options);
    for (;;) {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    }
  } catch (error) {
    if (error instanceof CalendarRefusal) {
      return {name: '', events: [], problems: [{code: error.code}]};
    }
    throw error;
  }
}
