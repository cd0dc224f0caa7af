import {minutesToClock} from '../../time/dates';
import {mentions, oneOf, re} from '../patterns';
import type {Reading, Scene} from '../phrase';
import {NUMBER_WORD, toNumber} from './amounts';
import {DAY_PART, WEEKDAY_DE} from './dayWords';

export const HALF_DAY = 12 * 60;

export const AT = `(?:${oneOf(`at_around at_about at so_um so_gegen um_ca\\.? um gegen
  (?:ca\\.?|circa)(?=_\\d+:|_[\\d.]+_?uhr) ab around from start(?:ing|s)_at`)} |@ ?)`;
export const HOUR = re`(?:\d{1,2}|${NUMBER_WORD}|noon|midday)`;
/** In "um 9 am Bahnhof" and "9 am Montag", "am" is German. */
export const MARK = re`(?:a\.m\.?|p\.m\.?|(?<!um [\d:.]{1,5} )am(?! (?:${WEEKDAY_DE}|\d{1,2}\.|(?!morning|night|eve|aft)${DAY_PART}))|pm|(?<=\d)[ap]|uhr|o'? ?clock|baje|-?ish|noon)`;
/** Captures the hour, the minutes and the mark. */
export const CLOCK = re`(${HOUR})(?:[:.]([0-5]\d))?(?: ?(${MARK}))?`;

/** Near these, 18:10 is a verse. */
export const isNearScripture = mentions(re`read recite memori[sz]e revise review
  study reflect surah? sure aya[ht]? vers verses? qur'?an koran tafsir hifz lesen
  lernen rezitieren a(?:[lnrstz]|[sd]h?)-\w+`);

/** Tasks that tell the half of the day, with the hours for which they do. */
const TASK_HOURS = [
  {
    isNamed: mentions(re`wake get_up alarm su?e?a?h(?:oo|u|ou)?ri? sahoor
      tahaj+ud teheccue?d qiyam F+ S+ aufstehen aufwachen wecke[rn]`),
    from: 1,
    to: 6,
    isLate: false,
  },
  {
    isNamed: mentions(
      re`breakfast lie[-_]in sleep_in morning earlies early_shift frue?h\w* morgen(?!\b|s\b)\w+`,
    ),
    from: 4,
    to: 6,
    isLate: false,
  },
  {
    isNamed:
      mentions(re`dinner supper bbq barbecue M+ T+ pray_I+ I+_beten witr \w*abend\w*
      evening nights? bed bedtime sleep bett schlafen nacht\w*`),
    from: 7,
    to: 11,
    isLate: true,
  },
];

export const isMeridiem = (mark = '') => /^[ap]/.test(mark);

export const isTwelveHour = (hour = '', mark?: string) =>
  !isMeridiem(mark) && hour[0] !== '0' && toNumber(hour) <= 12;

/** Minutes from midnight, or undefined if no clock shows it. */
export function minutesOf(hourText?: string, minutes = '0', mark = '') {
  const hour = /noon|midday/.test(hourText ?? '') ? 12 : toNumber(hourText);
  if (isMeridiem(mark) && hour <= 12) {
    return (hour % 12) * 60 + +minutes + (mark[0] === 'p' ? HALF_DAY : 0);
  }
  return hour > 24 || mark[0] === 'a' ? undefined : hour * 60 + +minutes;
}

/** With no am or pm, one to six is after noon, unless the task tells otherwise. */
export function spoken(minutes: number, scene: Scene): number {
  const hour = Math.floor(minutes / 60);
  const told = TASK_HOURS.find(
    ({isNamed, from, to}) => hour >= from && hour <= to && isNamed(scene),
  );
  return (told?.isLate ?? hour <= 6) ? minutes + HALF_DAY : minutes;
}

export const fixedAt = (minutes: number, more?: Partial<Reading>): Reading => ({
  kind: 'time',
  fields: {anchorMode: 'fixed', fixedTime: minutesToClock(minutes)},
  ...more,
});
