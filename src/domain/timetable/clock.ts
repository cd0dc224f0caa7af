import type {ClockTime} from '../../model/basics';
import {minutesToClock} from '../time/dates';

/** Western digits and plain spaces, in lower case. */
export function plainText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\p{Cf}/gu, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

interface Reading {
  minutes: number;
  /** True for 1:00 to 12:59 with no am or pm. */
  eitherHalf: boolean;
}

/** A spreadsheet's date before a time, and a zone or footnote after it. */
const TRIMMINGS =
  /^'|^\d{1,4}[-/.]\d\d?[-/.]\d{1,4}[ t](?=\d\d?:)| ?(\([a-z+\-\d]{2,6}\)|\*+)$/g;
const CLOCK =
  /^(\d\d?)(?: ?[:.,h] ?(\d\d)(?::(\d\d)(?:\.\d+)?)?|(\d\d))? ?(?:([ap])\.? ?(?:m\.?)?|([صم])|(uhr|h))?$/;
const DAY_FRACTION = /^0[.,]\d{3,}$/;

function readClock(text: string): Reading | null {
  const plain = plainText(text).replace(TRIMMINGS, '');
  if (DAY_FRACTION.test(plain)) {
    const minutes = Math.round(Number(plain.replace(',', '.')) * 1440);
    return {minutes, eitherHalf: false};
  }
  const [, hours, parted, seconds = 0, joined, latin, arabic, unit] =
    CLOCK.exec(plain) ?? [];
  const half = latin ?? arabic;
  const minuteText = parted ?? joined;
  if (!hours || !(minuteText || half || unit)) {
    return null;
  }
  const hour = Number(hours);
  const minute = Number(minuteText ?? 0);
  const afternoon = half === 'p' || half === 'م';
  if (hour > 24 || minute > 59 || +seconds > 59) {
    return null;
  }
  if (half && hour > 12 && !afternoon) {
    return null;
  }
  const fullHour = half ? (hour % 12) + (afternoon ? 12 : 0) : hour;
  return {
    minutes: fullHour * 60 + minute + Math.round(+seconds / 60),
    eitherHalf: !half && hour >= 1 && hour <= 12,
  };
}

export function isClock(text: string): boolean {
  return text.length < 40 && /[\d٠-۹０-９]/.test(text) && !!readClock(text);
}

/**
 * Reads a time however it is written. One without am or pm goes in the half of
 * the day that is nearer to `near`, in minutes from midnight.
 */
export function clockNear(text: string, near: number): ClockTime | null {
  const reading = readClock(text);
  if (!reading) {
    return null;
  }
  const gap = (((reading.minutes - near) % 1440) + 1440) % 1440;
  const otherHalf = reading.eitherHalf && gap > 360 && gap < 1080;
  return minutesToClock(reading.minutes + (otherHalf ? 720 : 0));
}

/** "13:00 / 14:00" as its two times. */
export function splitClocks(text: string): string[] {
  return isClock(text)
    ? [text]
    : plainText(text)
        .split(/[/&;|+,]|\b(?:and|und)\b| (?=\d\d?[:.h]\d\d)/)
        .map(part => part.trim())
        .filter(Boolean);
}

const AFTER_ADHAN = [
  /^(?:(?:adhan|athan|azan|ezan) ?)?\+ ?(\d{1,3}) ?(?:min\w*\.?|')?$/,
  /^(\d{1,3}) ?min\w*\.?(?: (?:after|nach)(?: the| dem)? (?:adhan|athan|azan|ezan))?$/,
  /^(?:at |zum )?(?:adhan|athan|azan|ezan)()$/,
];

/** The minutes in "+10", "adhan + 10" or "10 min after the adhan". */
export function minutesAfterAdhan(text: string): number | null {
  const plain = plainText(text);
  const match = AFTER_ADHAN.map(form => form.exec(plain)).find(Boolean);
  return match ? Number(match[1]) : null;
}
