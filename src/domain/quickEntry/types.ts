import type {ClockTime, IsoDate, Locale, Prayer} from '../../model/basics';
import type {AnchorMode, AnchorPoint, Priority} from '../../model/task';

export type Recurrence = 'daily' | 'weekly' | 'monthly' | 'yearly';

export interface QuickEntryContext {
  /** The Fajr-to-Fajr day. */
  today: IsoDate;
  /** The calendar date, which is a day later between midnight and Fajr. */
  calendarToday?: IsoDate;
  /** The wall clock, without which "in 20 min" cannot be taken. */
  clock?: ClockTime;
  /** The task's length if none is typed: "just before Asr" ends at the adhan. */
  durationMin?: number;
  locale: Locale;
  projects: readonly {id: string; name: string}[];
  /** Texts of parts and refusals that the user has turned back into text. */
  ignore?: readonly string[];
}

export interface QuickFields {
  anchorPrayer?: Prayer;
  anchorMode?: AnchorMode;
  /** Unset for the adhan. */
  anchorPoint?: Exclude<AnchorPoint, 'adhan'>;
  offsetMin?: number;
  fixedTime?: ClockTime;
  durationMin?: number;
  /** For a series, its first day. */
  date?: IsoDate;
  later?: true;
  recurrence?: Recurrence;
  /** Only above 1. */
  interval?: number;
  /** Only for more than one; a single weekday is that of `date`. */
  weekdays?: number[];
  /** Monthly on the first to fourth, or the last (-1), weekday like `date`. */
  nth?: number;
  /** Monthly on this day, where `date` had to stand in for it: 31 in April. */
  monthDay?: number;
  ramadanOnly?: true;
  untilDate?: IsoDate;
  canPrayDuring?: true;
  reminderMin?: number;
  priority?: Priority;
  projectId?: string;
}

/** A piece of the typed text: `text` equals `typed.slice(start, end)`. */
export interface Span {
  text: string;
  start: number;
  end: number;
}

export interface QuickPart extends Span {
  kind:
    | 'anchor'
    | 'time'
    | 'duration'
    | 'date'
    | 'recurrence'
    | 'until'
    | 'reminder'
    | 'canPray'
    | 'project'
    | 'priority';
  /** No two parts of an entry set the same field. */
  fields: QuickFields;
}

/**
 * Why a phrase was not taken:
 * - `repeat`: no series can repeat like that
 * - `time`: it names several times, a deadline or another zone
 * - `offset`, `duration`: it is past the task's limits
 * - `date`: it names several days, or one that is past or does not exist
 */
export type RefusalReason = 'repeat' | 'time' | 'offset' | 'duration' | 'date';

/** A phrase that was meant as a field, but stays in the title. */
export interface QuickRefusal extends Span {
  reason: RefusalReason;
}

export interface QuickEntry extends QuickFields {
  title: string;
  parts: QuickPart[];
  refused: QuickRefusal[];
}
