import {oneOf, re, rule, textRule} from '../patterns';
import {AS_TEXT, type Reading, type Rule} from '../types';
import {COUNT} from './amounts';
import {
  DAY_PART,
  FULL_WEEKDAY,
  toDayPart,
  toWeekday,
  WEEKDAY,
  WEEKDAY_DE,
  WEEKDAY_EN,
} from './dayWords';

const EVERY = '(?:an )?(?:every|each|jede[nrm]?)';
const OF_DAY = `(?: ?(${DAY_PART})s?)?`;
const PERIODS = oneOf(
  'days? weeks? months? years? tage?n? wochen? monate?n? jahre?n?',
);
const DAILY = `(?:${EVERY} (?:single )?(?:day|tag)|once (?:a|per) day|(?:einmal )?tae?glich|tae?gl\\.)`;
const WEEKLY = `(?:${EVERY} (?:week|woche)|once (?:a|per) week|einmal (?:pro|die|in der) woche|(?:einmal )?woe?chentlich)`;
const ANY_REPEAT = `(?:${DAILY}|${WEEKLY}|daily|everyday|weekly|${EVERY} (?:${WEEKDAY}|${DAY_PART})|${FULL_WEEKDAY}s)`;
const A_DAY = re`(?:${EVERY} |on |am )?${WEEKDAY}s?\.?`;
const SOME_DAYS = `${A_DAY}(?:(?:,? (?:and|or|to|through|und|oder|bis|&) |, ?| ?[-/+] ?)${A_DAY})`;

const daily = (more?: Partial<Reading>): Reading => ({
  kind: 'recurrence',
  fields: {recurrence: 'daily'},
  ...more,
});

const weekly = (more?: Partial<Reading>): Reading => ({
  kind: 'recurrence',
  fields: {recurrence: 'weekly'},
  ...more,
});

const onWeekday = (name?: string, part?: string, needs?: Reading['needs']) =>
  weekly({weekday: toWeekday(name), dayPart: toDayPart(part), needs});

export const REPEAT_RULES: readonly Rule[] = [
  rule(DAILY, () => daily()),
  rule(WEEKLY, () => weekly()),
  rule(`${EVERY} (${DAY_PART})`, ([part]) => daily({dayPart: toDayPart(part)})),
  // Also adjectives ("daily standup") and names ("Guardian Weekly").
  rule('(?:repeats? )?(?:daily|everyday|(weekly))', ([isWeekly], scene) =>
    /(?:^| )(?:the|a|my|our|das|zum|im|fue?r|for) $/.test(scene.before) ||
    (/^[A-Z][a-z]/.test(scene.typed) && scene.before !== '')
      ? AS_TEXT
      : (isWeekly ? weekly : daily)({needs: 'edge'}),
  ),
  rule(
    re`(?:${EVERY}|(?:${WEEKLY}|weekly|immer)(?: on| am)?) (${WEEKDAY})(?:s|\.)?${OF_DAY}`,
    ([name = '', part], {typed}) =>
      name.length === 2 && !/^(?:an )?jede/i.test(typed)
        ? null
        : onWeekday(name, part, name.length < 6 ? 'edge' : undefined),
  ),
  rule(`(${WEEKDAY_DE})s${OF_DAY}`, ([name, part]) => onWeekday(name, part)),
  rule(`(${WEEKDAY_DE})(${DAY_PART})s`, ([name, part]) =>
    onWeekday(name, part),
  ),
  rule(`(on )?(${WEEKDAY_EN})s`, ([on, name], {before}) =>
    /(?:^| )(?:for|of|about|the|hate|love|except) $/.test(before)
      ? AS_TEXT
      : onWeekday(name, undefined, on ? undefined : 'edge'),
  ),
  // A series repeats each day or on one weekday, and has no exceptions or end.
  textRule(`(?:${EVERY} |(?:weekly|woe?chentlich|immer) )${SOME_DAYS}{1,6}`),
  textRule(`${EVERY} ${DAY_PART} (?:and|und|&) (?:${EVERY} )?${DAY_PART}`),
  textRule(
    re`(?:${A_DAY} )?(?:${EVERY}|alle) (?:other|second|third|first|last|zweite[nr]?|dritte[nr]?|erste[nr]?|letzte[nr]?|\d{1,2}(?:st|nd|rd|th|\.)|${COUNT}) (?:${PERIODS}(?: ${A_DAY})?|${WEEKDAY})`,
  ),
  textRule(
    re`(?:${EVERY} (?:month|year|monat|jahr)|monthly|yearly|monatlich|jae?hrlich|biweekly|fortnightly) (?:${A_DAY}|(?:on|am) (?:the )?\d{1,2}(?:st|nd|rd|th|\.)?(?:\d{1,2}\.)?)`,
  ),
  textRule(
    re`${ANY_REPEAT},? (?:except|but not|but|until|till|ausser|bis) (?:${A_DAY}|tomorrow|morgen|(?:zum )?\d{1,2}\.\d{1,2}\.\d{0,4}|(?:zum )?\d{1,2}(?:st|nd|rd|th|\.)? (?!uhr)[a-z]{3,9}|[a-z]{3,9} \d{1,2}(?:st|nd|rd|th)?|ramadan|eid|weekends?)`,
  ),
  textRule(`${ANY_REPEAT} (?:for|fue?r) ${COUNT} ${PERIODS}`),
  textRule(
    `(?:twice|${COUNT} ?(?:times|x)|(?!einmal|1 )${COUNT}[ -]?mal|bi|semi|almost|not|nicht) ${ANY_REPEAT}`,
  ),
];
