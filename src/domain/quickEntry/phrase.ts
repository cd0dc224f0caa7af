import type {IsoDate} from '../../model/basics';
import type {
  QuickEntryContext,
  QuickFields,
  QuickPart,
  Recurrence,
  RefusalReason,
} from './types';

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';

/**
 * Where a phrase must stand, if it could also be ordinary words:
 * - `end`: before another phrase, a punctuation mark or the end
 * - `edge`: there, or before a word that opens a clause
 * - `day`: beside a date or a repeat
 * - `edgeOrDay`: either of those
 * - `edgeAfterDay`: at an edge, and straight after a date or a repeat
 * - `edgeOrAfterPhrase`: at an edge, or straight after any phrase
 * - `afterPhrase`: straight after any phrase
 * - `range`: as the end of a range of dates
 */
export type Position =
  | 'end'
  | 'edge'
  | 'day'
  | 'edgeOrDay'
  | 'edgeAfterDay'
  | 'edgeOrAfterPhrase'
  | 'afterPhrase'
  | 'range';

/** What a phrase means by itself, before it meets the other phrases. */
export interface Reading {
  kind: QuickPart['kind'];
  fields: QuickFields;
  needs?: Position;
  /** It was meant as a field, but no task can hold it. */
  refused?: RefusalReason;

  /** The repeat that it stands for, unless another phrase names one. */
  implies?: Recurrence;
  /** It only qualifies a repeat. Without one it is text, or is refused. */
  alone?: 'text' | RefusalReason;
  /** The weekdays on which a series falls (0 is Sunday), or does not. */
  onDays?: number[];
  exceptDays?: number[];
  /** The date is a series' first or last. */
  bound?: 'start' | 'end';
  /** The days that a series covers, as in "every day next week". */
  period?: [from: IsoDate, to: IsoDate];
  /** A series' last day, given its first. */
  endFrom?(start: IsoDate): IsoDate | undefined;

  /** The date must fall on this weekday. */
  weekday?: number;
  /** The date was given as "today" or "tonight". With no date, it yields to any other. */
  isToday?: boolean;
  /** The date was given as the end of a month. */
  isMonthEnd?: boolean;

  dayPart?: DayPart;
  /** The time does not say which half of the day it is in. */
  twelveHour?: boolean;
  /** The task ends at its moment, so its offset is its length. */
  endsAtMoment?: boolean;
}

export interface Phrase extends Reading {
  start: number;
  end: number;
}

export const refusal = (
  refused: RefusalReason,
  more?: Partial<Reading>,
): Reading => ({
  kind:
    refused === 'repeat' ? 'recurrence' : refused === 'date' ? 'date' : 'time',
  fields: {},
  refused,
  ...more,
});

/** The phrase, refused, with all that it would have meant dropped. */
export const refuse = (
  {start, end}: Pick<Phrase, 'start' | 'end'>,
  reason: RefusalReason,
): Phrase => ({...refusal(reason), start, end});

export const isRepeat = (phrase: Reading) =>
  !phrase.alone && Boolean(phrase.fields.recurrence ?? phrase.implies);

/** The surroundings of a phrase. `before` and `after` are short and plain. */
export interface Scene {
  context: QuickEntryContext;
  before: string;
  after: string;
  /** The phrase as typed. */
  typed: string;
}

/** Keeps a whole phrase in the title, so that no piece of it is read. */
export const AS_TEXT = 'text';

export interface Rule {
  /** Spares a text without it from compiling the pattern. */
  cue?: RegExp;
  pattern(): RegExp;
  /** Null leaves the words to other rules. */
  read(
    groups: readonly (string | undefined)[],
    scene: Scene,
  ): Reading | typeof AS_TEXT | null;
}

/** Rules that run, and are compiled, only once a text has their cue. */
export interface Family {
  cue: RegExp;
  rules: readonly Rule[];
}
