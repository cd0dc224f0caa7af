import type {IsoDate} from '../../model/basics';
import {DAILY, LAST, weeklyOn, type Repeat} from '../../model/repeat';
import {oncePerDate} from '../prayer/prayerDay';
import {DAY, utcDate, utcMidnight, weekdayOf} from '../time/dates';

// Dates are counted here as days since 1970, and months since the year 0.
const dayNumber = oncePerDate(date => utcMidnight(date) / DAY);
const monthNumber = (date: IsoDate) =>
  +date.slice(0, 4) * 12 + +date.slice(5, 7) - 1;
const firstDayOf = (month: number) =>
  Date.UTC(Math.floor(month / 12), month % 12) / DAY;
const weekdayOfNumber = (day: number) => (day + 4) % 7;
/** Weeks run from Monday. */
const weekNumber = (day: number) => Math.floor((day + 3) / 7);

/** The first of `origin`, `origin + step` and so on that is not below `from`. */
const stepUp = (origin: number, step: number, from: number) =>
  origin + Math.ceil((from - origin) / step) * step;

const dayOfMonth = (month: number, day: number) =>
  Math.min(firstDayOf(month) + day, firstDayOf(month + 1)) - 1;

function weekdayOfMonth(month: number, nth: number, weekday: number) {
  const from =
    nth === LAST
      ? firstDayOf(month + 1) - 7
      : firstDayOf(month) + 7 * (nth - 1);
  return from + ((weekday - weekdayOfNumber(from) + 7) % 7);
}

/** The one rule for a repeat's dates. `from` is not before `origin`. */
function nextDay(repeat: Repeat, origin: IsoDate, from: IsoDate): number {
  const {interval} = repeat;
  const first = dayNumber(from);
  function monthly(start: number, step: number, dayIn: (at: number) => number) {
    const month = stepUp(start, step, monthNumber(from));
    return dayIn(month) >= first ? dayIn(month) : dayIn(month + step);
  }

  switch (repeat.unit) {
    case 'day':
      return stepUp(dayNumber(origin), interval, first);
    case 'week': {
      const start = weekNumber(dayNumber(origin));
      const monday = stepUp(start, interval, weekNumber(first)) * 7 - 3;
      const days = repeat.weekdays.map(weekday => monday + ((weekday + 6) % 7));
      return Math.min(
        ...days.map(day => (day < first ? day + 7 * interval : day)),
      );
    }
    case 'month':
      return monthly(monthNumber(origin), interval, month =>
        dayOfMonth(month, repeat.day),
      );
    case 'monthByWeekday':
      return monthly(monthNumber(origin), interval, month =>
        weekdayOfMonth(month, repeat.nth, repeat.weekday),
      );
    case 'year':
      return monthly(
        +origin.slice(0, 4) * 12 + repeat.month - 1,
        12 * interval,
        month => dayOfMonth(month, repeat.day),
      );
  }
}

/** The first date from `from` on of a repeat that counts from `origin`. */
export function nextInPattern(repeat: Repeat, origin: IsoDate, from: IsoDate) {
  return utcDate(nextDay(repeat, origin, from < origin ? origin : from) * DAY);
}

type Pattern = {repeat: Repeat | null; date: IsoDate};

/** How many days after `from` the pattern's next date is: 0 on one of its own. */
export function daysToPattern({repeat, date: origin}: Pattern, from: IsoDate) {
  return repeat
    ? nextDay(repeat, origin, from < origin ? origin : from) - dayNumber(from)
    : Infinity;
}

/** Whatever the rule's end, and whether it is Ramadan. */
export const isInPattern = (rule: Pattern, date: IsoDate) =>
  daysToPattern(rule, date) === 0;

/** Where a series that may begin on `date` does: intervals count from there. */
export function startOf(repeat: Repeat, date: IsoDate): IsoDate {
  return nextInPattern({...repeat, interval: 1}, date, date);
}

/** Whether it comes at most once a week, so that a missed one matters. */
export function isWeeklyOrRarer(repeat: Repeat): boolean {
  switch (repeat.unit) {
    case 'day':
      return repeat.interval >= 7;
    case 'week':
      return repeat.weekdays.length <= repeat.interval;
    case 'month':
    case 'monthByWeekday':
    case 'year':
      return true;
  }
}

/** The plain repeat of a unit that falls on a date. */
export function repeatOn(unit: Repeat['unit'], date: IsoDate): Repeat {
  const day = +date.slice(8, 10);
  const weekday = weekdayOf(date);
  switch (unit) {
    case 'day':
      return DAILY;
    case 'week':
      return weeklyOn(weekday);
    case 'month':
      return {...DAILY, unit, day};
    case 'monthByWeekday': {
      const nth = ([1, 2, 3, 4] as const)[Math.ceil(day / 7) - 1] ?? LAST;
      return {...DAILY, unit, nth, weekday};
    }
    case 'year':
      return {...DAILY, unit, month: +date.slice(5, 7), day};
  }
}

/** The repeat after its occurrence on `from` has moved to `to`, for good. */
export function movedRepeat(repeat: Repeat, from: IsoDate, to: IsoDate) {
  if (startOf(repeat, to) === to) {
    return repeat;
  }
  if (repeat.unit === 'week' && repeat.weekdays.length > 1) {
    const others = repeat.weekdays.filter(each => each !== weekdayOf(from));
    return {...repeat, weekdays: [...others, weekdayOf(to)].sort()};
  }
  const {interval, ramadanOnly} = repeat;
  return {...repeatOn(repeat.unit, to), interval, ramadanOnly};
}

/**
 * Where the series goes on after that move. Swapping one weekday of several for
 * a later one leaves the days in between; any other move takes the series along.
 */
export function startAfterMove(old: Repeat, from: IsoDate, to: IsoDate) {
  const repeat = movedRepeat(old, from, to);
  const date = startOf(repeat, from);
  const isSwap = repeat !== old && dayNumber(to) - dayNumber(from) < 7;
  return isSwap && isInPattern({repeat, date}, to) ? date : startOf(repeat, to);
}

const keyOf = (repeat: Repeat | null) =>
  JSON.stringify(repeat, Object.keys(repeat ?? {}).sort());

export const sameRepeat = (a: Repeat | null, b: Repeat | null) =>
  keyOf(a) === keyOf(b);

function paceOf(repeat: Repeat | null) {
  const times = repeat?.unit === 'week' ? repeat.weekdays.length : 1;
  const unit = repeat?.unit === 'monthByWeekday' ? 'month' : repeat?.unit;
  return [unit, repeat?.interval, repeat?.ramadanOnly, times].join();
}

/** Whether two repeats come equally often, whatever their days. */
export const samePace = (a: Repeat | null, b: Repeat | null) =>
  paceOf(a) === paceOf(b);
