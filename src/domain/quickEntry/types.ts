import type {ClockTime, IsoDate, Locale, Prayer} from '../../model/basics';
import type {AnchorMode, Priority} from '../../model/task';

export type Recurrence = 'daily' | 'weekly';

export interface QuickEntryContext {
  /** The Fajr-to-Fajr day. */
  today: IsoDate;
  /** The calendar date, which is a day later between midnight and Fajr. */
  calendarToday?: IsoDate;
  locale: Locale;
  projects: readonly {id: string; name: string}[];
  /** Texts of parts that the user has turned back into text. */
  ignore?: readonly string[];
}

export interface QuickFields {
  anchorPrayer?: Prayer;
  anchorMode?: AnchorMode;
  offsetMin?: number;
  fixedTime?: ClockTime;
  durationMin?: number;
  date?: IsoDate;
  recurrence?: Recurrence;
  priority?: Priority;
  projectId?: string;
}

export interface QuickPart {
  kind:
    | 'anchor'
    | 'time'
    | 'duration'
    | 'date'
    | 'recurrence'
    | 'project'
    | 'priority';
  /** Equal to `text.slice(start, end)` of the typed text. */
  text: string;
  start: number;
  end: number;
  /** No two parts of an entry set the same field. */
  fields: QuickFields;
}

export interface QuickEntry extends QuickFields {
  title: string;
  parts: QuickPart[];
}

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';

/** What a phrase means by itself, before it meets the other phrases. */
export interface Reading {
  kind: QuickPart['kind'];
  fields: QuickFields;
  /**
   * Set if the phrase could also be ordinary words. `edge`: it counts only
   * where a clause ends or another phrase follows. `date`: only beside a date.
   * `either`: one of the two is enough.
   */
  needs?: 'edge' | 'date' | 'either';
  /** The date must fall on this weekday (0 is Sunday). */
  weekday?: number;
  /** The date stands for its whole week. */
  wholeWeek?: boolean;
  /** The date was given as "today" or "tonight". */
  isToday?: boolean;
  /** The window is the night that leads up to the date. */
  beforeFajr?: boolean;
  dayPart?: DayPart;
  /** The time does not say which half of the day it is in. */
  twelveHour?: boolean;
}

/** The surroundings of a phrase. `before` and `after` are short and plain. */
export interface Scene {
  context: QuickEntryContext;
  before: string;
  after: string;
  /** The phrase and what follows it, as typed. */
  typed: string;
  typedAfter: string;
}

/** Keeps a whole phrase in the title, so that no piece of it is read. */
export const AS_TEXT = 'text';

export interface Rule {
  pattern: RegExp;
  /** Null leaves the words to other rules. */
  read(
    groups: readonly (string | undefined)[],
    scene: Scene,
  ): Reading | typeof AS_TEXT | null;
}
