import ICAL from 'ical.js';

/** What a zone's clocks show, as the instant at which UTC's show the same. */
export type WallTime = number;

const STAMP = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(Z)?)?/i;

/** Reads a date or a date with a time, with or without separators. */
export function readStamp(value: unknown) {
  const [, year, month, day, hour, minute = 0, second = 0, utc] =
    STAMP.exec(String(value)) ?? [];
  const midnight = Date.UTC(Number(year), Number(month) - 1, Number(day));
  if (new Date(midnight).getUTCMonth() + 1 !== Number(month)) {
    throw new Error('No such date');
  }
  const seconds = Number(hour ?? 0) * 3600 + +minute * 60 + +second;
  return {wall: midnight + seconds * 1000, isDate: !hour, isUtc: !!utc};
}

export function toIcalTime(wall: WallTime): ICAL.Time {
  const at = new Date(wall);
  return ICAL.Time.fromData({
    year: at.getUTCFullYear(),
    month: at.getUTCMonth() + 1,
    day: at.getUTCDate(),
    hour: at.getUTCHours(),
    minute: at.getUTCMinutes(),
    second: at.getUTCSeconds(),
  });
}

export const fromIcalTime = (time: ICAL.Time): WallTime =>
  Date.UTC(
    time.year,
    time.month - 1,
    time.day,
    time.hour,
    time.minute,
    time.second,
  );
