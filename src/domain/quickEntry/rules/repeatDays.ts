import type {IsoDate} from '../../../model/basics';
import {endsIn, lazyPattern, oneOf, re, rule} from '../patterns';
import {
  AS_TEXT,
  refusal,
  type Family,
  type Reading,
  type Rule,
} from '../phrase';
import {isAboutAChange} from './clockRanges';
import {
  calendarDate,
  DAY_PART,
  EVERY,
  inWeek,
  onOrAfter,
  toDayPart,
  toWeekday,
  WEEKDAY,
} from './dayWords';

const WORK_WEEK = [1, 2, 3, 4, 5];
const WEEKEND = [0, 6];
const WORKDAY = oneOf(`week_?day work(?:ing)?_?day business_day school_?day
  (?:werk|wochen|arbeits|schul)tag(?:en)? unter_der_woche werktae?glich`);
const WEEKEND_DAY = oneOf('weekend wochenenden?');

const THROUGH = '(?: ?- ?| (?:to|through|thru|till?|until|bis) )';
const AND = `(?:,? ${oneOf('and und u\\. n')} | ?[,/+&] ?| )`;
const ONE_DAY = re`(?:${WEEKDAY}|${WORKDAY}|${WEEKEND_DAY})s?\.?`;
const DAYS = `${ONE_DAY}(?:(?:${THROUGH}|${AND})(?:${EVERY} |on |am )?${ONE_DAY}){0,6}`;
const OF_DAY = `(?: ?(${DAY_PART})s?)?`;

const eachDay = lazyPattern(
  re`(${THROUGH})?\b(?:(${WORKDAY})|(${WEEKEND_DAY})|(${WEEKDAY}))s?\b`,
  'g',
);
const isAboutDays = endsIn(
  'for of about the hate love my our fue?r die das mit with',
);

/** The weekdays that a match of `DAYS` names, and how it names them. */
function readDays(text = '') {
  const days: number[] = [];
  const names: string[] = [];
  let isRange = false;
  for (const [, through, workday, weekend, name] of text.matchAll(eachDay())) {
    const day = toWeekday(name);
    let last = days.at(-1) ?? day;
    isRange ||= Boolean(through);
    while (through && name && last !== day) {
      days.push((last = (last + 1) % 7));
    }
    days.push(...(workday ? WORK_WEEK : weekend ? WEEKEND : [day]));
    names.push(name ?? '');
  }
  return {days: [...new Set(days)].sort(), names, isRange};
}

const weeklyOn = (onDays: number[], more?: Partial<Reading>): Reading => ({
  kind: 'recurrence',
  fields: {},
  implies: 'weekly',
  onDays,
  ...more,
});

const readList: Rule['read'] = (
  [every, lead, list = '', part, always],
  scene,
) => {
  const {days, names, isRange} = readDays(list);
  const isGerman =
    /tag|woch|sonnabend/.test(list) || names.some(name => name.length === 2);
  const isShortGerman = names.some(name => name.length === 2);
  // "Do", "so" and "Mo" are English words too.
  if (
    isShortGerman &&
    scene.context.locale === 'en' &&
    !/^(?:an )?jede/.test(every ?? '') &&
    names.length < 3
  ) {
    return null;
  }
  // "Freitagabends" and "Friday evenings" repeat; "Freitag abends" is one day.
  const isPlural =
    /(?:day|end|tag|woch)s\b|tagen|enden|unter|lich/.test(list) ||
    (Boolean(part) && (isGerman ? /^\S+s$/ : /s$/).test(scene.typed));
  const reading = weeklyOn(days, {dayPart: toDayPart(part)});
  if (every ?? always) {
    return {
      ...reading,
      needs: !isGerman && list.length < 6 && !part ? 'edge' : undefined,
    };
  }
  if (names.length === 1 && !isPlural) {
    return null;
  }
  if (
    (!lead && isAboutDays(scene.before)) ||
    (isRange && isAboutAChange(scene))
  ) {
    return AS_TEXT;
  }
  // "Thursday and Friday" is likely two days of one week.
  const [first = 0, second = 0] = days;
  const isOneStretch = isRange
    ? days.length < 4
    : days.length === 2 && [1, 6].includes(second - first);
  const isSpeltOut = names.every(name => name.length > 5);
  return {
    ...reading,
    needs: lead || isGerman || names.length > 1 ? undefined : 'edge',
    alone: !isPlural && isOneStretch && isSpeltOut ? 'date' : undefined,
  };
};

/** "This Thu-Fri" and "next Mon, Tue and Sat" are a rota's days, and then end. */
const readOneWeek: Rule['read'] = ([next, list, part], scene) => {
  const {days, names, isRange} = readDays(list);
  if (isAboutDays(scene.before) || (isRange && isAboutAChange(scene))) {
    return AS_TEXT;
  }
  const today = calendarDate(scene.context);
  const periodIn = (weeks: number): [IsoDate, IsoDate] => {
    const first = inWeek(today, weeks, names[0]);
    const dates = days.map(day => onOrAfter(first, day)).sort();
    return [first, dates.at(-1) ?? first];
  };
  const isOver = periodIn(0)[1] < today;
  return weeklyOn(days, {
    period: periodIn(next || isOver ? 1 : 0),
    dayPart: toDayPart(part),
  });
};

const INITIALS: Record<string, number[]> = {
  mwf: [1, 3, 5],
  tth: [2, 4],
  mf: WORK_WEEK,
};

export const REPEAT_DAYS: Family = {
  cue: /day|tae?g|woch|weekend|sonnabend|\b(?:mon?|tues?|weds?|thu\w*|fri?|sat?|sun|di|mi|do|so|mwf|m-f|m\/w\/f|t\/?th)\b/,
  rules: [
    rule(
      `(?:(${EVERY}|immer(?: am| an)?|always on) |(on|an(?: den)?|am|from|von) )?(${DAYS})${OF_DAY}( immer| only)?`,
      readList,
    ),
    rule(
      `(?:on )?(?:(next|nae?chste woche|nae?chsten)|this(?: coming)?|diesen) (${WEEKDAY}(?:(?:${THROUGH}|${AND})${WEEKDAY}){1,6})${OF_DAY}`,
      readOneWeek,
    ),
    rule(`(?:(?:${EVERY}|on) )?(m/?w/?f|t/?th|m-f)`, ([initials = '']) =>
      weeklyOn(INITIALS[initials.replace(/\W/g, '')] ?? [], {needs: 'edge'}),
    ),
    rule(`${EVERY} (?:other|second|zweites?) ${WEEKEND_DAY}`, () => ({
      ...weeklyOn(WEEKEND),
      fields: {recurrence: 'weekly', interval: 2},
    })),
    rule(
      `(?:(${EVERY}) |on |am )?${ONE_DAY}(?:, ${ONE_DAY}){0,5},? (?:or|oder) (?:on |am )?${ONE_DAY}`,
      ([every], {typed}) =>
        refusal(every || /s$/.test(typed) ? 'repeat' : 'date'),
    ),
    rule(
      `${oneOf('except(?:_for)? excluding but(?:_not)? apart_from not ausser ohne (?:aber_)?nicht')} (?:on |am |an |at )?(?:the |den )?(${DAYS})`,
      ([list]) => ({
        kind: 'recurrence',
        fields: {},
        exceptDays: readDays(list).days,
        alone: 'text',
      }),
    ),
  ],
};
