import {addDays, clockToMinutes} from '../../time/dates';
import type {Phrase} from '../phrase';
import {calendarDate, nthOnOrAfter, onOrAfter} from '../rules/dayWords';
import type {QuickEntryContext} from '../types';
import {SMALL_HOURS} from './settleTime';

/** Moves the date to a named weekday, and across midnight or Fajr. */
export function settleDate(phrases: Phrase[], context: QuickEntryContext) {
  const onWeekday = phrases.find(phrase => phrase.weekday !== undefined);
  const dated =
    phrases.find(phrase => phrase.fields.date) ??
    onWeekday ??
    phrases.find(phrase => phrase.isToday);
  const {fixedTime, anchorPrayer, anchorMode, anchorPoint} =
    phrases.find(phrase => phrase.fields.anchorMode)?.fields ?? {};
  const dayPart = phrases.find(phrase => phrase.dayPart)?.dayPart;
  const isNight = dayPart === 'night' || dayPart === 'evening';
  // These carry the calendar date, where all else carries the Fajr-to-Fajr day.
  const isPastMidnight = fixedTime
    ? clockToMinutes(fixedTime) < SMALL_HOURS
    : anchorPrayer === 'fajr' && anchorMode === 'before';
  const isInRunningNight = fixedTime
    ? dayPart === 'night'
    : anchorPrayer === undefined ||
      (anchorPrayer === 'isha' &&
        (anchorMode !== 'before' || anchorPoint === 'lastThird'));

  if (isNight && isPastMidnight) {
    phrases.forEach(({fields}) => {
      if (fields.weekdays) {
        fields.weekdays = fields.weekdays.map(day => (day + 1) % 7).sort();
      }
    });
  }
  if (!dated) {
    return;
  }

  let date = dated.fields.date ?? calendarDate(context);
  if (onWeekday?.weekday !== undefined) {
    const {weekday, fields} = onWeekday;
    const from = dated.period?.[0] ?? date;
    const first = from < context.today ? date : from;
    date = fields.nth
      ? nthOnOrAfter(first, fields.nth, weekday)
      : onOrAfter(first, weekday);
  }
  if (isNight && isPastMidnight) {
    date = addDays(date, 1);
  } else if (dated.isToday && !onWeekday && !isInRunningNight) {
    date = calendarDate(context);
  }
  dated.fields.date = date;
}
