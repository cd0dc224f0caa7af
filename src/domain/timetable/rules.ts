import type {ClockTime, IsoDate} from '../../model/basics';
import {MAX_SITTINGS} from '../../model/mosque';
import {foldText} from '../fold';
import {clockToMinutes, minutesToClock, weekdayOf} from '../time/dates';
import {weekdayNamed} from './calendarWords';
import type {Column} from './cells';
import {isClock, minutesAfterAdhan, plainText, splitClocks} from './clock';
import {readLabel} from './sheet/labels';

export interface Rule {
  /** Minutes after the adhan, or the cell's text. */
  value: number | string;
  from: number;
  to: number;
  weekdays: number[];
  /** Rounds up to a multiple of this many minutes. */
  step: number;
}

const DAY_NUMBER = String.raw`(?:(?:the|dem|zum|den) )?(\d\d?)(?:st|nd|rd|th|\.)?(?![\d:])`;
const SPAN = new RegExp(
  String.raw` (?:(?:from|vom|von|ab) )?${DAY_NUMBER} ?- ?${DAY_NUMBER}`,
);
const FROM = new RegExp(` (?:from|vom|von|ab) ${DAY_NUMBER}`);
const UNTIL = new RegExp(` (?:to|until|till|through|bis) ${DAY_NUMBER}`);
const ONLY = new RegExp(String.raw` (?:on|am) ${DAY_NUMBER}`);
const ROUNDING =
  / (?:round(?:ed)?(?: up)? to|(?:auf)?gerundet auf|auf) (5|10|15|30)(?: ?min\w*)?(?: (?:auf)?gerundet)?\b/;
const WEEKEND = / (?:(?:at|on|am) )?(?:the )?(?:weekends?|wochenende)\b/;
const NAMED_DAY = / (?:(?:on|am|and|und) )?([a-z]{3,})\b/g;
const NOTHING = /^(none|clear|empty|keine?|leer|-)$/;

/** "Maghrib + 5" and "Dhuhr 13:30" name the prayer that they are for. */
function withoutOwnName(text: string, {prayer, kind}: Column): string {
  const [word = ''] = /^[\p{L}'’]+:?/u.exec(text) ?? [];
  const own = kind === 'jumuah' ? kind : prayer;
  return readLabel(word).name === own ? text.slice(word.length).trim() : text;
}

function readRule(typed: string, column: Column): Rule | null {
  let text = withoutOwnName(plainText(typed), column);
  const take = (pattern: RegExp) => {
    const match = pattern.exec(text);
    text = text.replace(pattern, '');
    return match?.slice(1).map(Number);
  };
  const [step = 1] = take(ROUNDING) ?? [];
  const span = take(SPAN);
  const [only] = take(ONLY) ?? [];
  const [from = only ?? 1] = span ?? take(FROM) ?? [];
  const [to = only ?? 31] = span?.slice(1) ?? take(UNTIL) ?? [];
  const weekdays = take(WEEKEND) ? [6, 0] : [];
  text = text.replace(NAMED_DAY, (whole, word: string) => {
    const weekday = weekdayNamed(foldText(word));
    return weekday === undefined ? whole : (weekdays.push(weekday), '');
  });
  text = text.replace(/[, ]+$/, '');

  const clocks = column.kind === 'jumuah' ? splitClocks(text) : [text];
  const isFixed =
    clocks.length > 0 && clocks.length <= MAX_SITTINGS && clocks.every(isClock);
  const fixed = isFixed ? text : null;
  const value = NOTHING.test(text) ? '' : (minutesAfterAdhan(text) ?? fixed);
  return value !== null && from >= 1 && from <= to && to <= 31
    ? {value, from, to, weekdays, step}
    : null;
}

function covers(rule: Rule, date: IsoDate): boolean {
  const day = Number(date.slice(8));
  const {from, to, weekdays} = rule;
  return (
    day >= from &&
    day <= to &&
    (weekdays.length === 0 || weekdays.includes(weekdayOf(date)))
  );
}

/**
 * Reads rules in English or German, such as "adhan + 10" or "13:30 ab dem 5.",
 * parted by semicolons. Null if one of them is not clear.
 */
export function readRules(text: string, column: Column): Rule[] | null {
  const rules = text
    .split(/[;\n]/)
    .filter(part => part.trim())
    .map(part => readRule(part, column));
  return rules.every(rule => rule !== null) ? rules : null;
}

/** The rule that decides a date: the last one that covers it. */
export const ruleOn = (rules: readonly Rule[], date: IsoDate) =>
  rules.filter(rule => covers(rule, date)).pop();

/** The cell that a rule gives, which is empty for "none". */
export function cellByRule({value, step}: Rule, adhan: ClockTime): string {
  return typeof value === 'string'
    ? value
    : minutesToClock(Math.ceil((clockToMinutes(adhan) + value) / step) * step);
}
