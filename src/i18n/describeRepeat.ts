import type {IsoDate} from '../model/basics';
import {LAST, WORKDAYS, type Repeat} from '../model/repeat';
import type {createFormat} from './format';
import {i18n} from './index';

type Format = ReturnType<typeof createFormat>;

/** A leap year, so that 29 February has a name. */
const ANY_YEAR = 2028;
const NTH = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  [LAST]: 'last',
} as const;

/** "Mon–Fri", "Mon, Wed, Fri", or a single day's whole name. */
export function describeWeekdays(weekdays: readonly number[], format: Format) {
  const places = weekdays.map(weekday => (weekday + 6) % 7).sort();
  const style = places.length > 1 ? 'dayShort' : 'dayName';
  const names = places.map(place => format.weekday((place + 1) % 7, style));
  const isRun = places.every((place, at) => place - at === places[0]);
  return isRun && names.length > 3
    ? `${names[0]}–${names.at(-1)}`
    : names.join(', ');
}

function describePattern(repeat: Repeat, format: Format): string {
  const {t} = i18n;
  const {interval} = repeat;
  const context = interval > 1 ? 'nth' : 'each';
  switch (repeat.unit) {
    case 'day':
      return t(`repeat.${context}.day`, {interval});
    case 'week': {
      const days = describeWeekdays(repeat.weekdays, format);
      return interval === 1 && repeat.weekdays.join() === WORKDAYS.join()
        ? t('repeat.workdays', {days})
        : t(`repeat.${context}.week`, {interval, days});
    }
    case 'month':
    case 'monthByWeekday':
      return t(`repeat.${context}.month`, {
        interval,
        day: describeDayOfMonth(repeat, format),
      });
    case 'year': {
      const date = [ANY_YEAR, repeat.month, repeat.day]
        .map(part => String(part).padStart(2, '0'))
        .join('-');
      return t(`repeat.${context}.year`, {
        interval,
        day: format.date(date, 'long'),
      });
    }
  }
}

/** "on day 6", "on the last day" or "on the first Wednesday". */
export function describeDayOfMonth(
  repeat: Extract<Repeat, {unit: 'month' | 'monthByWeekday'}>,
  format: Format,
): string {
  if (repeat.unit === 'monthByWeekday') {
    return i18n.t(`repeat.onWeekday.${NTH[repeat.nth]}`, {
      weekday: format.weekday(repeat.weekday),
    });
  }
  return repeat.day === 31
    ? i18n.t('repeat.onLastDay')
    : i18n.t('repeat.onDay', {day: repeat.day});
}

/** The rule in plain words: "Every 2 weeks on Mon, Thu, until 5 Mar 2027". */
export function describeRepeat(
  repeat: Repeat,
  format: Format,
  untilDate: IsoDate | null = null,
): string {
  const pattern = describePattern(repeat, format);
  const rule = repeat.ramadanOnly
    ? i18n.t('repeat.inRamadan', {rule: pattern})
    : pattern;
  return untilDate
    ? i18n.t('repeat.until', {rule, date: format.date(untilDate, 'year')})
    : rule;
}

/** Short enough for a chip or a row: "Daily", "Mon–Fri", "Monthly". */
export function nameRepeat(repeat: Repeat, format: Format): string {
  const unit = repeat.unit === 'monthByWeekday' ? 'month' : repeat.unit;
  if (repeat.ramadanOnly) {
    return i18n.t('repeat.ramadan');
  }
  if (repeat.interval > 1) {
    return i18n.t(`repeat.every.${unit}`, {interval: repeat.interval});
  }
  return repeat.unit === 'week' && repeat.weekdays.length > 1
    ? describeWeekdays(repeat.weekdays, format)
    : i18n.t(`repeat.names.${unit}`);
}
