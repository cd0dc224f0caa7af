import {perPrayer, type IsoDate} from '../../model/basics';
import {foldText} from '../fold';
import {calculateDay, type DayInput} from '../prayer/calculate';
import {
  FRIDAY,
  clockToMinutes,
  datesOfMonth,
  minutesToClock,
  weekdayOf,
} from '../time/dates';
import {clockAt} from '../time/zones';
import {weekdayNamed} from './calendarWords';
import {
  columnKey,
  mergeDrafts,
  type Column,
  type Draft,
  type Site,
} from './cells';
import {isClock, minutesAfterAdhan, plainText, splitClocks} from './clock';
import {draftOf, readDraft} from './readDraft';

/** A month of calculated adhans. */
export function calculatedDraft(
  month: string,
  input: Omit<DayInput, 'date'>,
): Draft {
  return draftOf(
    datesOfMonth(month).map(date => {
      const day = calculateDay({...input, date});
      const adhans = perPrayer(prayer => ({
        adhan: clockAt(day[prayer], input.timeZone),
      }));
      return {date, ...adhans};
    }),
  );
}

interface Rule {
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

function readRule(typed: string, column: Column): Rule | null {
  let text = plainText(typed);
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
  const fixed = clocks.length > 0 && clocks.every(isClock) ? text : null;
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

export type Filling =
  | {draft: Draft; dates: IsoDate[]}
  /** `needsAdhan`: the rule counts from an adhan that no day has yet. */
  | {refused: 'badRule' | 'needsAdhan' | 'noDays'};

/**
 * Fills a column by a rule in English or German, such as "adhan + 10" or
 * "13:30 ab dem 5.". Rules parted by semicolons apply in turn.
 */
export function fillByRule(
  draft: Draft,
  column: Column,
  text: string,
  {month, ...site}: Site & {month: string},
): Filling {
  const rules = text
    .split(/[;\n]/)
    .filter(part => part.trim())
    .map(part => readRule(part, column));
  if (rules.length === 0 || !rules.every(rule => rule !== null)) {
    return {refused: 'badRule'};
  }

  const {tidy} = readDraft(draft, site);
  const key = columnKey(column);
  const changes: Draft = {};
  let covered = false;
  for (const date of datesOfMonth(month)) {
    const rule = rules.filter(each => covers(each, date)).pop();
    if (!rule || (column.kind === 'jumuah' && weekdayOf(date) !== FRIDAY)) {
      continue;
    }
    covered = true;
    const adhan = tidy[date]?.[columnKey({...column, kind: 'adhan'})];
    if (typeof rule.value === 'string') {
      changes[date] = {[key]: rule.value};
    } else if (adhan && isClock(adhan)) {
      const minutes = clockToMinutes(adhan) + rule.value;
      const rounded = Math.ceil(minutes / rule.step) * rule.step;
      changes[date] = {[key]: minutesToClock(rounded)};
    }
  }

  const dates = Object.keys(changes);
  return dates.length > 0
    ? {draft: readDraft(mergeDrafts(draft, changes), site).tidy, dates}
    : {refused: covered ? 'needsAdhan' : 'noDays'};
}
