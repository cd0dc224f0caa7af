import type {CalendarFailure} from '../../model/workCalendar';

export const MAX_CALENDAR_BYTES = 50_000_000;
export const MAX_OCCURRENCES = 100_000;

/** An event that was left out or taken with a doubt. */
export interface EventProblem {
  code: 'badEvent' | 'badRepeat' | 'unknownZone' | 'encoding';
  /** The event's title, or the zone's name. */
  value: string;
}

/** Refuses a whole calendar. It holds no address and none of the user's text. */
export class CalendarRefusal extends Error {
  constructor(readonly code: CalendarFailure) {
    super(code);
  }
}
