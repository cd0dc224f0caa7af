import type {IsoDate} from '../../../model/basics';
import {addDays, FRIDAY, weekdayOf} from '../../time/dates';
import {beginsWith, oneOf, re, vocabulary} from '../patterns';
import {AS_TEXT, type Family} from '../phrase';
import {COUNT, toNumber} from './amounts';
import {dateRule, type DayScene} from './dateRule';
import {
  calendarDate,
  FULL_WEEKDAY,
  inWeek,
  monthPeriod,
  monthsLater,
  onOrAfter,
  SHORT_WEEKDAY_DE,
  SHORT_WEEKDAY_EN,
  toDayPart,
  toWeekday,
  WEEKDAY,
  WEEKDAY_DE,
  WEEKDAY_EN,
} from './dayWords';
import {PERIOD, periodLater, toPeriod} from './periods';

const precedesAVerb = beginsWith(`call ring buy pay send write read go meet
  visit email finish clean pick take book get do make check fix ask bring submit
  drop collect return renew order prepare cook wash study i we need`);
const precedesAMorningThing = beginsWith(
  'a[dz]h?kar routine duas? dhikr gebet',
);
const precedesATime =
  beginsWith(re`(?:at_|um_|ab_|@_?)\d+ \d+(?::\d\d|_?[ap]m|_?uhr|h)
  \d+-\d+ (?:after|before|nach|vor)_[A-Z]+ von_\d+`);

const RELATIVE_DAYS = vocabulary([
  [0, 'today tdy 2day heute heut'],
  [1, 'tomm?orr?ow tmrw? tmw tomo[zr]? tmo?rro?w? 2morr?ow? morgen'],
  [2, '(?:the_)?day_after_(?:tomm?orr?ow|tmrw?) ue?bermorgen'],
]);
const NEXT = oneOf('next nxt nae?chste[nrms]?');
const COMING = oneOf('this_coming this coming diese[nrms]? kommende[nrms]?');
const NEXT_WEEK = `(?:in der )?(?:${NEXT}|kommende[nr]?) (?:week|wk|woche)`;
const WEEK_AFTER_NEXT = '(?:(?:the )?week after next|ue?bernae?chste woche)';
const THIS_WEEK = '(?:this week|diese woche)';

const weekPeriod = (from: IsoDate, weeks: number): [IsoDate, IsoDate] => [
  inWeek(from, weeks, 'monday'),
  inWeek(from, weeks, 'sunday'),
];

/** The Monday of the next week with this ISO number that has not ended. */
function mondayOfWeek(from: IsoDate, week: number): IsoDate | undefined {
  const thisYear = Number(from.slice(0, 4));
  for (const year of [thisYear - 1, thisYear, thisYear + 1]) {
    // A week belongs to the year of its Thursday.
    const thursday = inWeek(`${year}-01-04`, week - 1, 'thursday');
    if (thursday.startsWith(String(year)) && addDays(thursday, 3) >= from) {
      return addDays(thursday, -3);
    }
  }
  return undefined;
}

function workdaysLater(from: IsoDate, count: number): IsoDate {
  let date = from;
  for (let left = count; left > 0;) {
    date = addDays(date, 1);
    left -= weekdayOf(date) % 6 === 0 ? 0 : 1;
  }
  return date;
}

/** "Sun", "do" and "so" are words, and "Mo" is a name. */
function isShortWeekday(name: string, scene: DayScene): boolean {
  const {lead, typed, after, context} = scene;
  const isCapital = /^[A-Z](?![A-Z])/.test(typed);
  if (name.length > 2) {
    return name !== 'sun' || isCapital || Boolean(lead) || precedesATime(after);
  }
  if (lead) {
    return /^(?:am|bis|ab|vo[mn])/.test(lead);
  }
  return (
    context.locale === 'de' &&
    (isCapital || (name !== 'so' && precedesATime(after)))
  );
}

export const NEAR_DAYS: Family = {
  cue: /to[dmn]|\bt[md]|2[dmn]|this |day after|heut|morgen/,
  rules: [
    dateRule(
      `(${RELATIVE_DAYS.any})(?: itself| noch)?`,
      ([word, dayPart], scene) => {
        if (
          word === 'morgen' &&
          !dayPart &&
          precedesAMorningThing(scene.after)
        ) {
          return AS_TEXT;
        }
        const days = RELATIVE_DAYS.find(word) ?? 0;
        // "Am Morgen" is the morning; in "work on tomorrow", "on" is the title's.
        return scene.lead === 'on' || scene.lead === 'am'
          ? null
          : {date: addDays(scene.context.today, days), isToday: days === 0};
      },
    ),
    dateRule('day after(?=$|[,.!]| (?:at|\\d|[#!]))', (_, {context}) => ({
      date: addDays(context.today, 2),
      needs: 'end',
    })),
    dateRule(
      'toni(?:ght|te)|2ni(?:ght|te)|this (morning|afternoon|arvo|evening|eve)',
      ([part], {context}) => ({
        date: part ? calendarDate(context) : context.today,
        isToday: !part,
        dayPart: toDayPart(part) ?? 'night',
      }),
    ),
  ],
};

export const WEEKDAYS: Family = {
  cue: /day|tag|mittwoch|sonnabend|\b(?:mon?|tues?|weds?|thu\w*|fri?|sat?|sun|di|mi|do|so)\b/,
  rules: [
    dateRule(`(${WEEKDAY_EN})`, ([name], {lead, from, before, after}) => ({
      date: onOrAfter(from, toWeekday(name)),
      // "Friday khutbah" and "Sunday school" name things.
      needs:
        lead || (before === '' && precedesAVerb(after)) ? undefined : 'edge',
    })),
    dateRule(`(${WEEKDAY_DE})`, ([name], {from}) => ({
      date: onOrAfter(from, toWeekday(name)),
    })),
    dateRule(
      re`(${SHORT_WEEKDAY_EN}|${SHORT_WEEKDAY_DE})\.?`,
      ([name = ''], scene) =>
        isShortWeekday(name, scene)
          ? {
              date: onOrAfter(scene.from, toWeekday(name)),
              needs: scene.lead === 'am' ? undefined : 'edge',
            }
          : null,
    ),
    dateRule(
      `(?:(${NEXT})|${COMING}) (${WEEKDAY})`,
      ([next, name = ''], {from, context}) =>
        name.length === 2 && context.locale === 'en'
          ? null
          : {
              date: next
                ? inWeek(from, 1, name)
                : onOrAfter(from, toWeekday(name)),
              needs: name.length < 6 ? 'edge' : undefined,
            },
    ),
    dateRule(
      `(?:(${NEXT_WEEK})|${THIS_WEEK}),? (?:on |am )?(${WEEKDAY})|(${WEEKDAY}) (?:of |der )?(?:(${NEXT_WEEK})|${THIS_WEEK})`,
      ([next, name, nameFirst, nextLast], {from, context}) => {
        if (context.locale === 'en' && (name ?? nameFirst)?.length === 2) {
          return null;
        }
        const date = inWeek(
          from,
          (next ?? nextLast) ? 1 : 0,
          name ?? nameFirst,
        );
        return {date: date < from ? undefined : date};
      },
    ),
  ],
};

export const DAYS_AWAY: Family = {
  cue: /\bin |week|wk|woche|\bwe\b|kw|month|monat|from (?:now|tod)|year|jahr|after next|bernae?chst/,
  rules: [
    dateRule(
      `(?:(${NEXT})|${COMING}|on the|at the|over the|am) (?:weekend|wochenende)|(?:am|(nae?chstes)|dieses) we`,
      ([next, nextShort], {from}) => {
        const saturday = inWeek(from, (next ?? nextShort) ? 1 : 0, 'saturday');
        return {date: saturday < from ? from : saturday};
      },
    ),
    dateRule(
      re`(?:(${WEEKDAY})\.?,? )?(in )?(?:der )?(?:kw|kalenderwoche) ?(\d\d?)`,
      ([name, within, week], {lead, from}) => {
        // "Bericht KW 3" is about that week.
        if (!(lead ?? name ?? within)) {
          return null;
        }
        const monday = mondayOfWeek(from, Number(week));
        if (!monday) {
          return {date: undefined};
        }
        const date = name ? inWeek(monday, 0, name) : monday;
        return name
          ? {date: date < from ? undefined : date}
          : {date: date < from ? from : date, period: weekPeriod(monday, 0)};
      },
    ),
    dateRule(
      `in (${COUNT}) (?:(?:werk|arbeits)tag(?:en)?|(?:working|business) days?)`,
      ([count], {context}) => ({
        date: workdaysLater(context.today, toNumber(count)),
      }),
    ),
    dateRule(
      `${NEXT_WEEK}|(?:im )?${NEXT} (month|monat)`,
      ([month], {from, before}) =>
        /^(?:plan|review) $/.test(before)
          ? AS_TEXT
          : month
            ? {
                date: monthsLater(from, 1),
                period: monthPeriod(monthsLater(from, 1).slice(0, 7)),
              }
            : {date: addDays(from, 7), period: weekPeriod(from, 1)},
    ),
    dateRule(WEEK_AFTER_NEXT, (_, {from}) => ({
      date: addDays(from, 14),
      period: weekPeriod(from, 2),
    })),
    dateRule(
      `${WEEK_AFTER_NEXT},? (?:on |am )?(${WEEKDAY})|(${WEEKDAY}) (?:${WEEK_AFTER_NEXT}|after next)|ue?bernae?chsten (${WEEKDAY})`,
      ([first, second, third], {from}) => ({
        date: inWeek(from, 2, first ?? second ?? third),
      }),
    ),
    dateRule(
      `${oneOf('all(?:_of)? (?:die_)?ganze')} (?:(${NEXT_WEEK})|${THIS_WEEK}|week|woche)`,
      ([next], {from}) => ({
        date: from,
        period: weekPeriod(from, next ? 1 : 0),
        implies: 'daily',
        needs: 'edge',
      }),
    ),
    dateRule(
      `(?:at )?(?:the )?(?:(end of|ende)|start of|beginning of|anfang)(?: de[rs])? ${NEXT} (?:week|woche|(month|monats))`,
      ([end, month], {from}) => ({
        date: month
          ? monthPeriod(monthsLater(from, 1).slice(0, 7))[end ? 1 : 0]
          : inWeek(from, 1, end ? 'friday' : 'monday'),
      }),
    ),
    dateRule(`${THIS_WEEK}|(this month|diesen monat)`, ([month], {from}) => ({
      date: from,
      period: month ? monthPeriod(from.slice(0, 7)) : weekPeriod(from, 0),
      alone: 'text',
    })),
    dateRule(
      `(?:at |zum )?(?:(?:the )?end of (?:the |this )?(?:month|(week))|month[ -]end|ende des monats|monatsende|ende der (woche))`,
      ([week, woche], {from, typed}) => ({
        date:
          (week ?? woche)
            ? onOrAfter(from, FRIDAY)
            : monthPeriod(from.slice(0, 7))[1],
        isMonthEnd: !(week ?? woche),
        // "End of month report" names a thing.
        needs: /ende/i.test(typed) ? undefined : 'edge',
      }),
    ),
    dateRule(
      `(?:(${FULL_WEEKDAY}) )?in (${COUNT}) (${PERIOD})(?:'?s?'? time)?(?! of )(?: (?:on|am) (${FULL_WEEKDAY}))?|(${COUNT}) (${PERIOD}) from (?:now|today)`,
      ([name, count, unit, nameLast, countFirst, unitFirst], {context}) => {
        const period = toPeriod(
          toNumber(count ?? countFirst),
          unit ?? unitFirst,
        );
        const date = periodLater(context.today, period);
        const weekday = name ?? nameLast;
        return {date: weekday ? inWeek(date, 0, weekday) : date};
      },
    ),
    dateRule(
      `(?:a|one) week (?:on |from )?(${WEEKDAY_EN}|today|tomorrow)`,
      ([name], {from, context}) => {
        const days = RELATIVE_DAYS.find(name);
        const base =
          days === undefined
            ? onOrAfter(from, toWeekday(name))
            : addDays(context.today, days);
        return {date: addDays(base, 7)};
      },
    ),
  ],
};
