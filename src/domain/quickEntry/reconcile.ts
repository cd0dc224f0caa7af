import type {Prayer} from '../../model/basics';
import {
  addDays,
  clockToMinutes,
  minutesToClock,
  startOfWeek,
} from '../time/dates';
import type {Phrase} from './findPhrases';
import {HALF_DAY} from './rules/clockTimes';
import {calendarDate, onOrAfter} from './rules/dayWords';
import type {DayPart, QuickEntryContext} from './types';

const WINDOW_OF: Record<DayPart, Prayer> = {
  morning: 'fajr',
  afternoon: 'dhuhr',
  evening: 'maghrib',
  night: 'isha',
};
/** "Tonight at 2" is after midnight, "tonight at 6" before it. */
const SMALL_HOURS = 6 * 60;

/** Where two phrases set one field, the later counts and the earlier is text. */
function withoutRivals(phrases: readonly Phrase[]): Phrase[] {
  const taken = new Set<string>();
  const kept: Phrase[] = [];
  for (const phrase of [...phrases].reverse()) {
    const keys = Object.keys(phrase.fields);
    if (!keys.some(key => taken.has(key))) {
      keys.forEach(key => taken.add(key));
      kept.unshift({...phrase, fields: {...phrase.fields}});
    }
  }
  return kept;
}

function inDayPart(time: string, dayPart: DayPart): string {
  const minutes = clockToMinutes(time) % HALF_DAY;
  const isEarly =
    dayPart === 'morning' ||
    (dayPart === 'night' && minutes < SMALL_HOURS) ||
    (dayPart === 'afternoon' && minutes >= 11 * 60);
  return minutesToClock(isEarly ? minutes : minutes + HALF_DAY);
}

/** Settles what phrases mean for each other, as in "tonight at 9". */
export function reconcile(
  found: readonly Phrase[],
  context: QuickEntryContext,
): Phrase[] {
  const phrases = withoutRivals(found);
  const when = phrases.find(phrase => phrase.fields.anchorMode);
  const inPart = phrases.find(phrase => phrase.dayPart);
  const onWeekday = phrases.find(phrase => phrase.weekday !== undefined);
  const dated = phrases.find(phrase => phrase.fields.date) ?? onWeekday;

  if (inPart?.dayPart && !when) {
    inPart.fields.anchorPrayer = WINDOW_OF[inPart.dayPart];
    inPart.fields.anchorMode = 'window';
  }
  if (inPart?.dayPart && when?.twelveHour && when.fields.fixedTime) {
    when.fields.fixedTime = inDayPart(when.fields.fixedTime, inPart.dayPart);
  }
  if (!dated) {
    return phrases;
  }

  let date = dated.fields.date ?? calendarDate(context);
  if (onWeekday?.weekday !== undefined) {
    const from = dated.wholeWeek ? startOfWeek(date, 1) : date;
    date = onOrAfter(from, onWeekday.weekday);
  }
  const isNight = inPart?.dayPart === 'night' || inPart?.dayPart === 'evening';
  const time = when?.fields.fixedTime;
  if (time !== undefined) {
    // An appointment has a calendar date, not a Fajr-to-Fajr day.
    if (isNight && clockToMinutes(time) < SMALL_HOURS) {
      date = addDays(date, 1);
    } else if (dated.isToday && !onWeekday) {
      date = calendarDate(context);
    }
  } else if (when?.beforeFajr && !isNight && date > context.today) {
    date = addDays(date, -1);
  }
  dated.fields.date = date;
  return phrases;
}
