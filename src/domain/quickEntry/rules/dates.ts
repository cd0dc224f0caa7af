import type {IsoDate} from '../../../model/basics';
import {addDays, startOfWeek} from '../../time/dates';
import {
  beginsWith,
  endsIn,
  oneOf,
  re,
  rule,
  textRule,
  vocabulary,
} from '../patterns';
import {AS_TEXT, type Reading, type Rule, type Scene} from '../types';
import {COUNT, TIME_UNIT, toNumber} from './amounts';
import {
  calendarDate,
  DAY_PART,
  FULL_WEEKDAY,
  onOrAfter,
  SHORT_WEEKDAY_DE,
  SHORT_WEEKDAY_EN,
  toDayPart,
  toWeekday,
  WEEKDAY,
  WEEKDAY_DE,
  WEEKDAY_EN,
} from './dayWords';
import {nextDate, readDayAndMonth} from './writtenDates';

const LEAD = oneOf(`due_on due_by due by on starting_on starting_from starting
  bis_zum bis_spae?testens bis ab_dem ab am fae?llig_am fae?llig`);

/** After these a day is what the task is about: "slides for Monday". */
const ABOUT_A_DAY = endsIn(`for from of about since until till to before after
  last past previous the a an my our every each other than black good cyber
  easter palm ash first second third usa fue?r von vom seit vor nach auf ue?ber
  als letzte[nrm]? vorige[nrm]? vergangene[nrm]? der den dem des das ein
  eine[nm] gute[nrm] schoe?ne[nrm] frue?hen jede[nrm] ersten zweiten dritten
  zum im gestern`);
const NUMBERED = endsIn(re`chapter section version v release page verse ayah
  exercise room kapitel abschnitt seite vers aufgabe ue?bung punkt raum nr\.?`);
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
const ORDINAL = re`\d{1,2}(?:st|nd|rd|th|\.)?`;
/** Only narrows the words that chrono-node is asked about. */
const MONTH_LIKE = re`(?:ja|fe|ma|mr|ap|ju|au|se|o[ck]|no|de)[a-z]{1,7}`;
const NAMED_DAY = re`(?:${WEEKDAY}\.?,? )?(?:(?:the|den|dem|am) )?`;
const YEAR = re`(?:,? (20\d\d|19\d\d))?`;
const NO_UNIT = re`(?! ?(?:${TIME_UNIT}|[ap]m|uhr)\b)`;

type Day = Partial<Reading> & {date: IsoDate | undefined};

/** Adds what every date may have: a preposition, and a part of the day. */
function dateRule(
  source: string,
  read: (
    groups: readonly (string | undefined)[],
    scene: Scene & {lead: string | undefined; from: IsoDate},
  ) => Day | typeof AS_TEXT | null,
): Rule {
  const whole = `(?:(${LEAD}) )?(?:${source})(?:(?: (?:in the |am )?|(?=[mvnaf]))(${DAY_PART}))?`;
  return rule(whole, ([lead, ...groups], scene) => {
    const day = read(groups, {
      ...scene,
      lead,
      from: calendarDate(scene.context),
    });
    if (day === null || day === AS_TEXT) {
      return day;
    }
    const {date, ...rest} = day;
    const isTopic =
      lead === undefined &&
      (ABOUT_A_DAY.test(scene.before) || NUMBERED.test(scene.before));
    if (date === undefined || isTopic) {
      return AS_TEXT;
    }
    const dayPart = toDayPart(groups[groups.length - 1]);
    return {kind: 'date', fields: {date}, dayPart, ...rest};
  });
}

const inWeek = (from: IsoDate, weeks: number, name?: string) =>
  onOrAfter(addDays(startOfWeek(from, 1), weeks * 7), toWeekday(name));

const yearOf = (year?: string) =>
  year === undefined ? undefined : Number(year.padStart(4, '20'));

function writtenDate(
  words: string,
  year: string | undefined,
  from: IsoDate,
  isSure: boolean,
): Day | null {
  const found = readDayAndMonth(words);
  return found
    ? {
        date: nextDate(from, found.day, found.month, yearOf(year)),
        needs: isSure || year ? undefined : 'edge',
      }
    : null;
}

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
      const isWord = isGerman || /^(?:sat|sun|wed)/.test(name);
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
  dateRule(NEXT_WEEK, (_, {from, before}) =>
    /^(?:plan|review) $/.test(before)
      ? AS_TEXT
      : {date: addDays(from, 7), wholeWeek: true},
  ),
  dateRule(
    `(?:(${FULL_WEEKDAY}) )?in (${COUNT}) (?:(days?|tag|tagen)|weeks?|wochen?)|(${COUNT}) (?:(days?)|weeks?) from (?:now|today)`,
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
  dateRule(
    re`${NAMED_DAY}(${ORDINAL})(?: of | |(?=[a-z]{3}))(${MONTH_LIKE})\.?${YEAR}`,
    ([day = '', month = '', year], {lead, from}) =>
      writtenDate(
        `${parseInt(day, 10)} ${month.replace(/^ma(?:e?rz)$/, 'märz')}`,
        year,
        from,
        lead !== undefined || /\D$/.test(day),
      ),
  ),
  dateRule(
    re`${NAMED_DAY}(${MONTH_LIKE})\.? (?:the )?(\d{1,2})(st|nd|rd|th)?${NO_UNIT}${YEAR}`,
    ([month, day, suffix, year], {lead, from}) =>
      writtenDate(`${day} ${month}`, year, from, Boolean(lead ?? suffix)),
  ),
  dateRule(re`(\d{4})-(\d\d)-(\d\d)`, ([year, month, day], {from}) => ({
    date: nextDate(from, Number(day), Number(month), Number(year)),
  })),
  dateRule(
    re`${NAMED_DAY}(\d{1,2})\.(\d{1,2})(\.(\d{4}|\d\d)?)?(?! ?uhr)`,
    ([day = '', month = '', dot, year], {lead, from, context}) => {
      // "1.5" is a number and "1.2.30" a version.
      const isDate =
        dot === undefined
          ? /am$|zum|dem/.test(lead ?? '')
          : lead !== undefined ||
            year?.length === 4 ||
            (context.locale === 'de' && (!year || day.length === 2));
      return isDate ? {date: nextDate(from, +day, +month, yearOf(year))} : null;
    },
  ),
  dateRule(
    re`(\d{1,2})/(\d{1,2})(?:/(\d{4}|\d\d))?`,
    ([first = '', second = '', year], {lead, from, context}) => {
      if (!lead && !year) {
        return null;
      }
      const [day, month] = +second > 12 ? [+second, +first] : [+first, +second];
      const isAmbiguous = context.locale === 'en' && day <= 12 && day !== month;
      return isAmbiguous
        ? AS_TEXT
        : {date: nextDate(from, day, month, yearOf(year)), needs: 'edge'};
    },
  ),
  dateRule(
    re`(?:(${FULL_WEEKDAY}),? )?(?:the |den )?(\d{1,2})(?:st|nd|rd|th|\.)`,
    ([name, day], {lead, from, typed}) => {
      if (
        !name &&
        (!lead || (/^(?:on|by|due)/.test(lead) && typed.endsWith('.')))
      ) {
        return null;
      }
      const date = nextDate(from, Number(day));
      const agrees =
        !name || (date && onOrAfter(date, toWeekday(name)) === date);
      return {date: agrees ? date : undefined, needs: 'edge'};
    },
  ),
  // A task has one date.
  textRule(
    `(?:(?:${LEAD}|from|von|between|zwischen) )?(?:${FULL_WEEKDAY}|${RELATIVE_DAYS.any})s?(?:, ${FULL_WEEKDAY}s?){0,5} (?:and|or|to|through|und|oder|bis|auf|&|-) (?:on |am )?(?:${FULL_WEEKDAY}|${RELATIVE_DAYS.any})s?`,
  ),
  textRule(
    re`(?:(?:${LEAD}|from|vom) )?${ORDINAL} ?(?:-|to|bis|and|und) ?${ORDINAL} (?:jan|feb|ma[eryi]|apr|ju[nl]|aug|sep|o[ck]t|nov|de[cz])[a-z]{0,6}`,
  ),
];
