import type {Instant, IsoDate, PerPrayer} from '../../model/basics';
import type {Madhab, Method, NightRule} from '../../model/settings';
import {DAY, MINUTE, addDays, utcMidnight} from '../time/dates';
import {isRamadan} from '../time/hijri';
import {zoneOffset} from '../time/zones';
import {DEGREE, RISING, SETTING, passing, sunPath, type SunPath} from './sun';

export interface DayInput {
  date: IsoDate;
  lat: number;
  lng: number;
  timeZone: string;
  method: Method;
  asrMadhab: Madhab;
  nightRule?: NightRule;
  /** Minutes to add to each prayer. */
  adjustments?: PerPrayer<number>;
  lateRamadanIsha?: boolean | null;
  hijriShift?: number;
}

export type CalculatedDay = PerPrayer<Instant> & {
  sunrise: Instant;
  /** Which times come from a high-latitude rule and not from the sun. */
  estimated: PerPrayer<boolean>;
};

/** The sun's depression in degrees; Makkah's Isha is a fixed interval. */
export const METHOD_ANGLES: Record<
  Method,
  {fajr: number; isha: number | null}
> = {
  MWL: {fajr: 18, isha: 17},
  ISNA: {fajr: 15, isha: 15},
  Egypt: {fajr: 19.5, isha: 17.5},
  Makkah: {fajr: 18.5, isha: null},
  Karachi: {fajr: 18, isha: 18},
};
export const MAKKAH_ISHA_MIN = 90;
const MAKKAH_RAMADAN_ISHA_MIN = 120;
const HORIZON = -0.8333 * DEGREE;
/** How far the sun must clear the horizon for a day or a night to count. */
const CLEARANCE = 0.3 * DEGREE;

/** The mean solar noon that falls on the date by the zone's clocks. */
function meanNoonOf({date, lng, timeZone}: DayInput): Instant {
  const utcNoon = utcMidnight(date) + DAY / 2;
  const noon = utcNoon - (lng / 360) * DAY;
  const daysAhead = (noon + zoneOffset(noon, timeZone) - utcNoon) / DAY;
  return noon - Math.round(daysAhead) * DAY;
}

/** The nearest latitude at which the sun both rises and sets that day. */
function usableLatitude(latitude: number, {declination}: SunPath): number {
  const towardSun = Math.sign(latitude) * declination;
  const polarDay = Math.PI / 2 - towardSun + HORIZON - CLEARANCE;
  const polarNight = Math.PI / 2 + towardSun - CLEARANCE;
  const limit = Math.min(polarDay, polarNight);
  return Math.max(-limit, Math.min(limit, latitude));
}

/** An evening belongs to the next date's Hijri day. */
function makkahIshaMin({date, lateRamadanIsha, hijriShift = 0}: DayInput) {
  return lateRamadanIsha && isRamadan(addDays(date, 1), hijriShift)
    ? MAKKAH_RAMADAN_ISHA_MIN
    : MAKKAH_ISHA_MIN;
}

const toMinute = (instant: number, shift = 0) =>
  (Math.round(instant / MINUTE) + shift) * MINUTE;

/** The day's times by the sun alone, before they are put in order. */
function solarTimes(input: DayInput, meanNoon: Instant): CalculatedDay {
  const path = sunPath(meanNoon);
  const latitude = usableLatitude(input.lat * DEGREE, path);
  const moved = latitude !== input.lat * DEGREE;
  const sunrise = passing(path, latitude, HORIZON, RISING) ?? path.noon;
  const sunset = passing(path, latitude, HORIZON, SETTING) ?? path.noon;
  const bounded = input.nightRule === 'allYear';
  const angles = METHOD_ANGLES[input.method];

  // Sunset moves by this much a day, and sunrise as much the other way.
  const lengthening = (sunset + sunrise - 2 * path.noon) / (sunset - sunrise);
  const night = DAY - (sunset - sunrise);
  const fajrBound = sunrise - (night + lengthening * DAY) / 7;
  const ishaBound = sunset + (night - lengthening * DAY) / 7;

  const dawn = passing(path, latitude, -angles.fajr * DEGREE, RISING);
  const fajr =
    dawn === null || (bounded && dawn < fajrBound) ? fajrBound : dawn;
  const dusk =
    angles.isha === null
      ? sunset + makkahIshaMin(input) * MINUTE
      : passing(path, latitude, -angles.isha * DEGREE, SETTING);
  const isha =
    dusk === null || (bounded && angles.isha !== null && dusk > ishaBound)
      ? ishaBound
      : dusk;

  const shadow =
    (input.asrMadhab === 'hanafi' ? 2 : 1) +
    Math.tan(Math.abs(latitude - path.declination));
  const asr = passing(path, latitude, Math.atan(1 / shadow), SETTING);

  const shift = input.adjustments;
  return {
    fajr: toMinute(fajr, shift?.fajr),
    sunrise: toMinute(sunrise),
    dhuhr: toMinute(path.noon + MINUTE, shift?.dhuhr),
    asr: toMinute(asr ?? path.noon, shift?.asr),
    maghrib: toMinute(sunset, shift?.maghrib),
    isha: toMinute(isha, shift?.isha),
    estimated: {
      fajr: moved || fajr !== dawn,
      dhuhr: false,
      asr: moved,
      maghrib: moved,
      isha: moved || isha !== dusk,
    },
  };
}

/** Closer than this to a full day after Fajr, Isha may meet the next Fajr. */
const SHORT_NIGHT = 3 * 60 * MINUTE;

/** The five adhans and sunrise, rounded to the minute and always in order. */
export function calculateDay(input: DayInput): CalculatedDay {
  const meanNoon = meanNoonOf(input);
  const day = solarTimes(input, meanNoon);
  day.sunrise = Math.max(day.sunrise, day.fajr + MINUTE);
  day.dhuhr = Math.max(day.dhuhr, day.sunrise + MINUTE);
  day.asr = Math.max(day.asr, day.dhuhr + MINUTE);
  day.maghrib = Math.max(day.maghrib, day.asr + MINUTE);
  day.isha = Math.max(day.isha, day.maghrib + MINUTE);

  if (day.fajr + DAY - day.isha < SHORT_NIGHT) {
    const nextFajr = solarTimes(input, meanNoon + DAY).fajr;
    if (day.isha >= nextFajr) {
      day.maghrib = Math.min(day.maghrib, nextFajr - 2 * MINUTE);
      day.isha = toMinute((day.maghrib + nextFajr) / 2);
      day.estimated.isha = true;
    }
  }
  return day;
}
