import {perPrayer, type IsoDate, type PerPrayer} from '../../model/basics';
import {calculateDay, type DayInput} from '../prayer/calculate';
import {MINUTE, utcMidnight} from '../time/dates';
import {zoneOffset} from '../time/zones';
import type {Site} from './cells';

/** An adhan's place in the day, in minutes from the row's midnight. */
export interface Expected {
  usual: number;
  /** By each of the common conventions. */
  calculated: number[];
  earliest: number;
  latest: number;
}

/** Between them, these give each prayer's earliest and latest calculation. */
const CONVENTIONS = [
  {method: 'MWL', asrMadhab: 'standard', nightRule: 'allYear'},
  {method: 'Egypt', asrMadhab: 'standard'},
  {method: 'Karachi', asrMadhab: 'hanafi'},
  {method: 'ISNA', asrMadhab: 'standard', nightRule: 'allYear'},
  {method: 'Makkah', asrMadhab: 'standard'},
] satisfies Partial<DayInput>[];

/** Mosques add margins, and some use a smaller angle for twilight. */
const LEEWAY: PerPrayer<number> = {
  fajr: 35,
  dhuhr: 25,
  asr: 25,
  maghrib: 20,
  isha: 35,
};

type ExpectedDay = PerPrayer<Expected> & {sunrise: number};

function calculateExpected(
  date: IsoDate,
  {lat, lng, timeZone}: Site,
): ExpectedDay {
  const days = CONVENTIONS.map(rules =>
    calculateDay({lat, lng, timeZone, date, ...rules}),
  );
  const onRow = (instant: number) =>
    (instant + zoneOffset(instant, timeZone) - utcMidnight(date)) / MINUTE;
  const noon = onRow(days[0]?.dhuhr ?? 0);

  const adhans = perPrayer(prayer => {
    const calculated = days.map(day => onRow(day[prayer]));
    const times = [...calculated];
    const usual = times[0] ?? noon;
    // Where twilight lasts all night, mosques put it anywhere up to midnight.
    if (days[1]?.estimated[prayer] || days[2]?.estimated[prayer]) {
      times.push(prayer === 'fajr' ? noon - 720 : usual);
      times.push(prayer === 'isha' ? noon + 720 : usual);
    }
    return {
      usual,
      calculated,
      earliest: Math.min(...times) - LEEWAY[prayer],
      latest: Math.max(...times) + LEEWAY[prayer],
    };
  });
  return {...adhans, sunrise: onRow(days[0]?.sunrise ?? 0)};
}

/** A sheet is read again at each choice that the user makes about it. */
const KEPT_DAYS = 2000;
const kept = new Map<string, ExpectedDay>();

/** Where each adhan may fall, whichever method the mosque follows. */
export function expectedTimes(date: IsoDate, site: Site): ExpectedDay {
  const key = `${date} ${site.lat} ${site.lng} ${site.timeZone}`;
  const day = kept.get(key) ?? calculateExpected(date, site);
  if (kept.size >= KEPT_DAYS) {
    kept.clear();
  }
  kept.set(key, day);
  return day;
}
