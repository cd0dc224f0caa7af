import {PRAYERS} from '../../../model/basics';
import {calculateDay} from '../../prayer/calculate';
import {clockToMinutes, datesOfMonth, minutesToClock} from '../../time/dates';
import {clockAt} from '../../time/zones';

export const BERLIN = {lat: 52.52, lng: 13.405, timeZone: 'Europe/Berlin'};
export const JANUARY = {...BERLIN, month: '2027-01'};

export const later = (time, minutes) =>
  minutesToClock(clockToMinutes(time) + minutes);

/** A month of believable days, with each of `kinds` 10 minutes on. */
export function monthOfDays(month, kinds = [], site = BERLIN) {
  return datesOfMonth(month).map(date => {
    const day = calculateDay({
      ...site,
      date,
      method: 'MWL',
      asrMadhab: 'standard',
      nightRule: 'allYear',
    });
    const prayers = PRAYERS.map(prayer => {
      const adhan = clockAt(day[prayer], site.timeZone);
      const others = kinds.map(kind => [kind, later(adhan, 10)]);
      return [prayer, {adhan, ...Object.fromEntries(others)}];
    });
    return {date, ...Object.fromEntries(prayers)};
  });
}

export const timesOf = (day, kind = 'adhan') =>
  PRAYERS.map(prayer => day[prayer][kind]);

export function withSunrise(day) {
  const [fajr, ...rest] = timesOf(day);
  return [fajr, later(fajr, 75), ...rest];
}

export const inPairs = (day, kind) =>
  PRAYERS.flatMap(prayer => [day[prayer].adhan, day[prayer][kind]]);

export function twelveHour(time, am = '', pm = '') {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}${hour < 12 ? am : pm}`;
}

export function sheetOf(header, days, rowOf, separator = ',') {
  const rows = days.map(day => {
    const [year, month, number] = day.date.split('-');
    return rowOf(day, {y: year, m: month, d: number}).join(separator);
  });
  return [header, ...rows].filter(Boolean).join('\n');
}
