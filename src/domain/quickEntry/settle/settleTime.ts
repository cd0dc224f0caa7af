import type {Prayer} from '../../../model/basics';
import {TASK_LIMITS} from '../../../model/task';
import {USUAL_DURATION_MIN} from '../../schedule/windowTasks';
import {clockToMinutes, minutesToClock} from '../../time/dates';
import {refuse, type DayPart, type Phrase} from '../phrase';
import {HALF_DAY} from '../rules/hours';
import type {QuickEntryContext} from '../types';

/** "Tonight at 2" is after midnight, "tonight at 6" before it. */
export const SMALL_HOURS = 6 * 60;

const WINDOW_OF: Record<DayPart, Prayer> = {
  morning: 'fajr',
  afternoon: 'dhuhr',
  evening: 'maghrib',
  night: 'isha',
};
const PART_OF: Record<Prayer, DayPart> = {
  fajr: 'morning',
  dhuhr: 'afternoon',
  asr: 'afternoon',
  maghrib: 'evening',
  isha: 'night',
};

/** Beside a clock time, "after Maghrib" only tells the half of the day. */
export function windowAsHint(phrases: readonly Phrase[]): Phrase[] {
  const hasClock = phrases.some(phrase => phrase.fields.fixedTime);
  return phrases.map(phrase => {
    const {anchorPrayer, anchorMode, offsetMin} = phrase.fields;
    return hasClock && anchorPrayer && (anchorMode === 'window' || !offsetMin)
      ? {
          ...phrase,
          fields: {},
          dayPart: PART_OF[anchorPrayer],
          endsAtMoment: false,
        }
      : phrase;
  });
}

function inDayPart(time: string, dayPart: DayPart): string {
  const minutes = clockToMinutes(time) % HALF_DAY;
  const isEarly =
    (dayPart === 'morning' && minutes >= 60) ||
    (dayPart === 'night' && minutes < SMALL_HOURS) ||
    (dayPart === 'evening' && minutes < 60) ||
    (dayPart === 'afternoon' && minutes >= 11 * 60);
  return minutesToClock(isEarly ? minutes : minutes + HALF_DAY);
}

/** Applies the part of the day, and the length of a task that ends at a prayer. */
export function settleTime(
  phrases: Phrase[],
  context: QuickEntryContext,
): Phrase[] {
  const when = phrases.find(phrase => phrase.fields.anchorMode);
  const inPart = phrases.find(phrase => phrase.dayPart);
  if (inPart?.dayPart && !when) {
    inPart.fields.anchorPrayer = WINDOW_OF[inPart.dayPart];
    inPart.fields.anchorMode = 'window';
  }
  if (inPart?.dayPart && when?.twelveHour && when.fields.fixedTime) {
    when.fields.fixedTime = inDayPart(when.fields.fixedTime, inPart.dayPart);
  }
  if (when?.endsAtMoment) {
    const length =
      phrases.find(phrase => phrase.fields.durationMin)?.fields.durationMin ??
      context.durationMin ??
      USUAL_DURATION_MIN;
    if (length > TASK_LIMITS.offsetMin) {
      return phrases.map(each =>
        each === when ? refuse(each, 'offset') : each,
      );
    }
    when.fields.offsetMin = length;
  }
  return phrases;
}
