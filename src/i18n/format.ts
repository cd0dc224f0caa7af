import {
  DAY,
  clockToMinutes,
  twoDigits,
  utcMidnight,
} from '../domain/time/dates';
import {clockAt} from '../domain/time/zones';
import type {ClockTime, Instant, IsoDate, Locale} from '../model/basics';
import {translatorOf} from './index';

/** What the device says about formats. */
export interface Region {
  languageTag: string;
  uses24Hours: boolean;
}

const DATE_STYLES = {
  /** 6 Jan */
  short: {day: 'numeric', month: 'short'},
  /** Wed 6 Jan */
  weekday: {weekday: 'short', day: 'numeric', month: 'short'},
  /** 6 January */
  long: {day: 'numeric', month: 'long'},
  /** 6 Jan 2027 */
  year: {day: 'numeric', month: 'short', year: 'numeric'},
  /** Wednesday, 6 January 2027 */
  full: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
  /** January 2027 */
  month: {month: 'long', year: 'numeric'},
  dayName: {weekday: 'long'},
  dayShort: {weekday: 'short'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const A_SUNDAY = Date.UTC(2023, 0, 1);
const HOME_TAGS = {en: 'en-GB', de: 'de-DE'};

/**
 * The device's regional tag, if it is of the app's language and counts years
 * as the app does. `en-SA` gives Hijri dates on iOS, and `en-TH` Buddhist ones.
 */
function tagOf(locale: Locale, {languageTag}: Region): string {
  const home = HOME_TAGS[locale];
  const usable =
    languageTag !== home &&
    new RegExp(`^${locale}-[A-Z]{2}$`).test(languageTag) &&
    new Intl.DateTimeFormat(languageTag, {
      year: 'numeric',
      timeZone: 'UTC',
    }).format(A_SUNDAY) === '2023';
  return usable ? languageTag : home;
}

/** Formats in the user's language, with times in the place's zone. */
export function createFormat(locale: Locale, region: Region, timeZone: string) {
  const tag = tagOf(locale, region);
  const twelveHours = locale === 'en' && !region.uses24Hours;
  const t = translatorOf(locale);
  const numbers = new Intl.NumberFormat(tag, {maximumFractionDigits: 1});
  const dates: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  const day = (midnight: Instant, style: DateStyle) =>
    (dates[style] ??= new Intl.DateTimeFormat(tag, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    })).format(midnight);

  function clock(time: ClockTime): string {
    const hour = Math.floor(clockToMinutes(time) / 60);
    return twelveHours
      ? `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`
      : time;
  }

  function duration(totalMinutes: number): string {
    const whole = Math.round(totalMinutes);
    const parts = {hours: Math.floor(whole / 60), minutes: whole % 60};
    if (parts.hours === 0) {
      return t('unit.minutes', parts);
    }
    return t(parts.minutes ? 'unit.hoursMinutes' : 'unit.hours', parts);
  }

  return {
    tag,
    timeZone,
    twelveHours,
    clock,
    duration,
    time: (instant: Instant, zone = timeZone) => clock(clockAt(instant, zone)),
    date: (date: IsoDate, style: DateStyle = 'weekday') =>
      day(utcMidnight(date), style),
    /** 0 is Sunday. */
    weekday: (weekday: number, style: 'dayName' | 'dayShort' = 'dayName') =>
      day(A_SUNDAY + weekday * DAY, style),
    /** 1:05:09, for a countdown or a running timer. */
    stopwatch: (milliseconds: number) => {
      const seconds = Math.max(0, Math.floor(milliseconds / 1000));
      return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
    },
    /** With at most one decimal. */
    number: (value: number) => numbers.format(value),
  };
}
