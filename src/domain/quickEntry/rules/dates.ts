import type {IsoDate} from '../../../model/basics';
import {addDays, startOfWeek} from '../../time/dates';
import {beginsWith, oneOf, textRule, vocabulary} from '../patterns';
import {AS_TEXT, type Rule} from '../types';
import {COUNT, toNumber} from './amounts';
import {dateRule, LEAD} from './dateRule';
import {
  calendarDate,
  FULL_WEEKDAY,
  onOrAfter,
  SHORT_WEEKDAY_DE,
  SHORT_WEEKDAY_EN,
  toDayPart,
  toWeekday,
  WEEKDAY_DE,
  WEEKDAY_EN,
} from './dayWords';

const A_VERB_FOLLOWS = beginsWith(`call buy pay send write read go meet visit
  email finish clean pick take book get do make check fix ask bring submit`);
const MORNING_THING = beginsWith('a[dz]h?kar routine duas? dhikr gebet');

const RELATIVE_DAYS = vocabulary([
  [0, 'today heute'],
  [1, 'tomm?orr?ow tmrw? tmw morgen'],
  [2, '(?:the_)?day_after_tomorrow ue?bermorgen'],
]);
const NEXT = oneOf('next nae?chste[nr]?');
const COMING = oneOf('this_coming this coming diese[nrm] kommende[nr]?');
const NEXT_WEEK = `(?:in der )?(?:${NEXT}|kommende) (?:week|woche)`;
const THIS_WEEK = '(?:this week|diese woche)';
const LISTED_DAY = `(?:${FULL_WEEKDAY}s?|${SHORT_WEEKDAY_EN}|${RELATIVE_DAYS.any})`;
const inWeek = (from: IsoDate, weeks: number, name?: string) =>
  onOrAfter(addDays(startOfWeek(from, 1), weeks * 7), toWeekday(name));

export const DATE_RULES: readonly Rule[] = [
  dateRule(`(${RELATIVE_DAYS.any})`, ([word, dayPart], scene) => {
    const isMorning =
      word === 'morgen' &&
      (scene.lead === 'am' || (!dayPart && MORNING_THING.test(scene.after)));
    const days = RELATIVE_DAYS.find(word) ?? 0;
    // In "work on tomorrow" the preposition belongs to the title.
    return isMorning
      ? AS_TEXT
      : scene.lead === 'on'
        ? null
        : {date: addDays(scene.context.today, days), isToday: days === 0};
  }),
  dateRule('tonight|this (morning|afternoon|evening)', ([part], {context}) => ({
    date: part === 'morning' ? calendarDate(context) : context.today,
    isToday: true,
    dayPart: toDayPart(part) ?? 'night',
  })),
  dateRule(`(${WEEKDAY_EN})`, ([name], {lead, from, before, after}) => ({
    date: onOrAfter(from, toWeekday(name)),
    // "Friday khutbah" and "Sunday school" name things.
    needs:
      lead || (before === '' && A_VERB_FOLLOWS.test(after))
        ? undefined
        : 'edge',
  })),
  dateRule(`(${WEEKDAY_DE})`, ([name], {from}) => ({
    date: onOrAfter(from, toWeekday(name)),
  })),
  dateRule(
    `(${SHORT_WEEKDAY_EN}|${SHORT_WEEKDAY_DE})\\.?`,
    ([name = ''], scene) => {
      const isGerman = name.length === 2;
      const isWord =
        isGerman ||
        (/^(?:sat|sun|wed)/.test(name) && !/^(?:Sat|Wed)/.test(scene.typed));
      const isMarked =
        (scene.lead !== undefined &&
          isGerman === /^(?:am|bis|ab)/.test(scene.lead)) ||
        (/^[A-Z]/.test(scene.typed) &&
          /^ (?:at |um )?\d{1,2}(?::\d\d| ?[ap]m| uhr)/.test(scene.after));
      return isWord && !isMarked
        ? null
        : {date: onOrAfter(scene.from, toWeekday(name)), needs: 'edge'};
    },
  ),
  dateRule(
    `(?:(${NEXT})|${COMING}) (${FULL_WEEKDAY}|${SHORT_WEEKDAY_EN})`,
    ([next, name = ''], {from}) => ({
      date: next ? inWeek(from, 1, name) : onOrAfter(from, toWeekday(name)),
      needs: name.length < 6 ? 'edge' : undefined,
    }),
  ),
  dateRule(
    `(?:(${NEXT_WEEK})|${THIS_WEEK}),? (?:on |am )?(${FULL_WEEKDAY})|(${FULL_WEEKDAY}) (?:(${NEXT_WEEK})|${THIS_WEEK})`,
    ([next, name, nameFirst, nextLast], {from}) => {
      const date = inWeek(from, (next ?? nextLast) ? 1 : 0, name ?? nameFirst);
      return {date: date < from ? undefined : date};
    },
  ),
  dateRule(
    `(?:(${NEXT})|${COMING}|on the|at the|over the|am) (?:weekend|wochenende)`,
    ([next], {from}) => {
      const saturday = inWeek(from, next ? 1 : 0, 'saturday');
      return {date: saturday < from ? from : saturday};
    },
  ),
  dateRule(NEXT_WEEK, (_, {from, before}) =>
    /^(?:plan|review) $/.test(before)
      ? AS_TEXT
      : {date: addDays(from, 7), wholeWeek: true},
  ),
  dateRule(
    `(?:(${FULL_WEEKDAY}) )?in (${COUNT}) (?:(days?|tag|tagen)|weeks?|wochen?)(?! of )|(${COUNT}) (?:(days?)|weeks?) from (?:now|today)`,
    ([name, count, inDays, countFirst, daysFirst], {context, from}) => {
      const days =
        toNumber(count ?? countFirst) * ((inDays ?? daysFirst) ? 1 : 7);
      return {
        date: name
          ? inWeek(addDays(from, days), 0, name)
          : addDays(context.today, days),
      };
    },
  ),
  // A task has one date.
  textRule(
    `(?:am )?${SHORT_WEEKDAY_DE}(?:(?:,| und| oder| bis) ${SHORT_WEEKDAY_DE}){1,6}`,
  ),
  textRule(`(?:on |am )?${LISTED_DAY}(?:, ${FULL_WEEKDAY}s?){2,6}`),
  textRule(
    `(?:(?:${LEAD}|from|von|between|zwischen) )?${LISTED_DAY}(?:, ${LISTED_DAY}){0,5},? (?:and|or|to|through|und|oder|bis|auf|&|-) (?:on |am )?${LISTED_DAY}`,
  ),
];
