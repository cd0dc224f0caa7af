import {refuse, type Phrase} from '../phrase';
import {calendarDate, EVERY_DAY} from '../rules/dayWords';
import type {QuickEntryContext, Recurrence} from '../types';

const RAREST_FIRST: Recurrence[] = ['yearly', 'monthly', 'weekly', 'daily'];

const isAboutRepeat = (phrase: Phrase) =>
  phrase.kind === 'recurrence' || phrase.kind === 'until';

const refuseRepeat = (phrases: readonly Phrase[]) =>
  phrases.map(each => (isAboutRepeat(each) ? refuse(each, 'repeat') : each));

/** Makes one rule of "every 2 weeks", "on Mon and Thu" and "except Friday". */
export function settleRepeat(
  phrases: Phrase[],
  context: QuickEntryContext,
): Phrase[] {
  const named = phrases.find(phrase => phrase.fields.recurrence);
  const implied = RAREST_FIRST.flatMap(unit =>
    phrases.filter(phrase => phrase.implies === unit),
  )[0];
  const head = named ?? implied;
  if (!head) {
    return phrases;
  }
  const listed = phrases.find(phrase => phrase.onDays);
  const excepted = phrases.flatMap(phrase => phrase.exceptDays ?? []);
  let unit = head.fields.recurrence ?? head.implies;

  if (listed || excepted.length > 0) {
    const days = (listed?.onDays ?? EVERY_DAY).filter(
      day => !excepted.includes(day),
    );
    // "Alle 14 Tage dienstags" is every 2 weeks.
    const weeks = (head.fields.interval ?? 1) / 7;
    if (unit === 'daily' && Number.isInteger(weeks)) {
      head.fields = weeks > 1 ? {interval: weeks} : {};
      unit = 'weekly';
    }
    const isEachDay = unit === 'daily' && !head.fields.interval;
    if (days.length === 0 || !(isEachDay || (unit === 'weekly' && listed))) {
      return refuseRepeat(phrases);
    }
    unit = days.length === 7 && !head.fields.interval ? 'daily' : 'weekly';
    if (days.length === 1) {
      (listed ?? head).weekday = days[0];
    } else if (unit === 'weekly') {
      (listed ?? head).fields.weekdays = days;
    }
  }
  if (unit !== 'monthly' && phrases.some(phrase => phrase.fields.nth)) {
    return refuseRepeat(phrases);
  }
  head.fields.recurrence = unit;

  const dated = phrases.find(
    phrase => phrase.kind !== 'until' && (phrase.fields.date ?? phrase.period),
  );
  if (dated?.isMonthEnd && unit === 'monthly') {
    dated.fields.monthDay = 31;
  }
  if (dated?.period) {
    const [from, to] = dated.period;
    const today = calendarDate(context);
    dated.fields.date = from < today ? today : from;
    const isFrequent = unit === 'daily' || unit === 'weekly';
    if (
      isFrequent &&
      !dated.bound &&
      !phrases.some(each => each.kind === 'until')
    ) {
      dated.fields.untilDate = to;
    }
  }
  return phrases;
}

/** Counts a series' end from its start, once that is known. */
export function settleEnd(
  phrases: Phrase[],
  context: QuickEntryContext,
): Phrase[] {
  const start =
    phrases.find(phrase => phrase.fields.date)?.fields.date ?? context.today;
  return phrases.map(phrase => {
    if (phrase.kind !== 'until') {
      return phrase;
    }
    const typed = phrase.fields.untilDate;
    const untilDate = typed && typed >= start ? typed : phrase.endFrom?.(start);
    return untilDate && untilDate >= start
      ? {...phrase, fields: {untilDate}}
      : refuse(phrase, 'repeat');
  });
}
