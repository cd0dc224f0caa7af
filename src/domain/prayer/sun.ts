import type {Instant} from '../../model/basics';
import {DAY} from '../time/dates';

export const DEGREE = Math.PI / 180;
const J2000 = Date.UTC(2000, 0, 1, 12);
const MS_PER_RADIAN = DAY / (2 * Math.PI);

interface SunPosition {
  declination: number;
  /** Apparent minus mean solar time, in milliseconds. */
  equationOfTime: number;
}

/** The sun's place by the low-precision solar theory: about 0.01°. */
function sunAt(instant: Instant): SunPosition {
  const centuries = (instant - J2000) / DAY / 36525;
  const mean = (280.46646 + 36000.76983 * centuries) * DEGREE;
  const anomaly = (357.52911 + 35999.05029 * centuries) * DEGREE;
  const centre =
    (1.914602 - 0.004817 * centuries) * Math.sin(anomaly) +
    0.019993 * Math.sin(2 * anomaly);
  const aberration = 0.00569 * DEGREE;
  const longitude = mean + centre * DEGREE - aberration;
  const node = (125.04 - 1934.136 * centuries) * DEGREE;
  const tilt =
    (23.439291 - 0.0130042 * centuries + 0.00256 * Math.cos(node)) * DEGREE;
  const sine = Math.sin(longitude);
  const ascension = Math.atan2(Math.cos(tilt) * sine, Math.cos(longitude));
  const turns = (mean - aberration - ascension) / (2 * Math.PI);
  return {
    declination: Math.asin(Math.sin(tilt) * sine),
    equationOfTime: (turns - Math.round(turns)) * DAY,
  };
}

/** The sun's path through one day at one longitude. */
export interface SunPath {
  noon: Instant;
  declination: number;
  /** Change of declination per millisecond. */
  drift: number;
  /** Change of the equation of time per millisecond. */
  lag: number;
}

export function sunPath(meanNoon: Instant): SunPath {
  const morning = sunAt(meanNoon - DAY / 4);
  const evening = sunAt(meanNoon + DAY / 4);
  return {
    noon: meanNoon - (morning.equationOfTime + evening.equationOfTime) / 2,
    declination: (morning.declination + evening.declination) / 2,
    drift: (evening.declination - morning.declination) / (DAY / 2),
    lag: (evening.equationOfTime - morning.equationOfTime) / (DAY / 2),
  };
}

export const RISING = -1;
export const SETTING = 1;

/** When the sun passes an altitude, or null if it does not that day. */
export function passing(
  path: SunPath,
  latitude: number,
  altitude: number,
  side: typeof RISING | typeof SETTING,
): Instant | null {
  const sinAltitude = Math.sin(altitude);
  const sinLatitude = Math.sin(latitude);
  const cosLatitude = Math.cos(latitude);
  let fromNoon = 0;
  let cosine = 0;
  for (let round = 0; round < 3; round++) {
    const declination = path.declination + path.drift * fromNoon;
    cosine =
      (sinAltitude - sinLatitude * Math.sin(declination)) /
      (cosLatitude * Math.cos(declination));
    const hourAngle = Math.acos(Math.max(-1, Math.min(1, cosine)));
    fromNoon = side * hourAngle * MS_PER_RADIAN * (1 - path.lag);
  }
  return Math.abs(cosine) > 1 ? null : path.noon + fromNoon;
}
