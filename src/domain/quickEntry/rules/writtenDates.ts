import {dateSchema, type IsoDate} from '../../../model/basics';
import {addMonths, weekdayOf} from '../../time/dates';
import {beginsWith, endsIn, re} from '../patterns';
import type {Family} from '../phrase';
import {TIME_UNIT} from './amounts';
import {dateRule, type Day} from './dateRule';
import {
  FULL_WEEKDAY,
  MONTH,
  monthPeriod,
  SHORT_WEEKDAY_EN,
  toMonth,
  toWeekday,
  WEEKDAY,
} from './dayWords';

export const ORDINAL = re`\d{1,2}(?:st|nd|rd|th|\.)?`;
const NAMED_DAY = re`(?:${WEEKDAY}\.?,? )?(?:(?:the|den|dem|am) )?`;
const YEAR = re`(?:,? (20\d\d|19\d\d))?`;
const NO_UNIT = re`(?! ?(?:${TIME_UNIT}|[ap]m|uhr)\b)`;
const precedesAClock = beginsWith(
  re`(?:at_|um_)\d+ \d+[:.]\d\d \d+_?(?:[ap]m|uhr)`,
);
const followsAClock = endsIn(re`\S*\d(?:[:.]\d\d|_?[ap]m|_?uhr)`);
const DAY_LINK = re`-|to|bis(?: zum)?|and|und|u\.|[/+&]`;
const YEARS_TO_A_LEAP_DAY = 8;

const validDate = (month: string, day: number) =>
  dateSchema.safeParse(`${month}-${String(day).padStart(2, '0')}`).data;

/** The first date from `today` on with this day, and month and year if given. */
export function nextDate(
  today: IsoDate,
  day: number,
  month?: number,
  year?: number,
): IsoDate | undefined {
  const first =
    month === undefined
      ? today.slice(0, 7)
      : `${year ?? today.slice(0, 4)}-${String(month).padStart(2, '0')}`;
  if (month !== undefined && (month < 1 || month > 12)) {
    return undefined;
  }
  const tries = year === undefined ? YEARS_TO_A_LEAP_DAY : 0;
  for (let step = 0; step <= tries; step++) {
    const months = month === undefined ? step : step * 12;
    const date = validDate(addMonths(first, months), day);
    if (date !== undefined && date >= today) {
      return date;
    }
  }
  return undefined;
}

const yearOf = (year?: string) =>
  year === undefined ? undefined : Number(year.padStart(4, '20'));

const writtenDate = (
  [day = '', month, year]: readonly (string | undefined)[],
  from: IsoDate,
  isSure: boolean,
): Day => ({
  date: nextDate(from, parseInt(day, 10), toMonth(month), yearOf(year)),
  needs: isSure || year ? undefined : 'edge',
});

/** The running month, or the next one, with this name. */
function namedMonth(from: IsoDate, name?: string) {
  const months = ((toMonth(name) ?? 1) - +from.slice(5, 7) + 12) % 12;
  return monthPeriod(addMonths(from.slice(0, 7), months));
}

/** "3 to 10 May" can only bound a series, and "3 and 4 May" is two dates. */
function severalDays(
  [first = '', link = '', last = '']: readonly (string | undefined)[],
  from: IsoDate,
  month?: number,
): Day {
  const end = nextDate(from, parseInt(last, 10), month);
  const start = end && validDate(end.slice(0, 7), parseInt(first, 10));
  return start && start < end && /^(?:-|to|bis)/.test(link)
    ? {date: start, period: [start, end], alone: 'date'}
    : {date: undefined};
}

export const MONTH_DATES: Family = {
  cue: /(?:\b|\d)(?:jae?n|feb|ma[eryi]|mrz|apr|ju[nl]|aug|sep|o[ck]t|nov|de[cz])/,
  rules: [
    dateRule(
      re`${NAMED_DAY}(${ORDINAL})(?: of | |(?=[a-z]{3}))(${MONTH})\.?${YEAR}`,
      (groups, {lead, from}) =>
        writtenDate(
          groups,
          from,
          lead !== undefined || /\D$/.test(groups[0] ?? ''),
        ),
    ),
    dateRule(
      re`${NAMED_DAY}(${MONTH})\.? (?:the )?(\d{1,2})(st|nd|rd|th)?${NO_UNIT}${YEAR}`,
      ([month, day, suffix, year], {lead, from}) =>
        writtenDate([day, month, year], from, Boolean(lead ?? suffix)),
    ),
    dateRule(
      `(?:at )?(?:the )?(?:(end of|ende)|(mitte)|start of|beginning of|anfang) (${MONTH})`,
      ([end, middle, month], {from}) => ({
        date: end
          ? namedMonth(from, month)[1]
          : nextDate(from, middle ? 15 : 1, toMonth(month)),
      }),
    ),
    dateRule(`(?:in|im|during|throughout) (${MONTH})`, ([month], {from}) => {
      const period = namedMonth(from, month);
      return {date: period[0], period, alone: 'text'};
    }),
    dateRule(
      re`(?:the )?(${ORDINAL}) ?(${DAY_LINK}) ?(?:the )?(${ORDINAL})(?: of)? (${MONTH})`,
      (groups, {from}) => severalDays(groups, from, toMonth(groups[3])),
    ),
  ],
};

export const NUMERIC_DATES: Family = {
  cue: /\d(?:[./]|-\d\d-|st|nd|rd|th)/,
  rules: [
    dateRule(re`(\d{4})-(\d\d)-(\d\d)`, ([year, month, day], {from}) => ({
      date: nextDate(from, Number(day), Number(month), Number(year)),
    })),
    dateRule(
      re`(\d{1,2})\. ?(${DAY_LINK}) ?(\d{1,2})\.(\d{1,2})\.`,
      (groups, {from}) => severalDays(groups, from, Number(groups[3])),
    ),
    dateRule(
      re`${NAMED_DAY}(\d{1,2})\.(\d{1,2})(\.(\d{4}|\d\d)?)?(?! ?(?:uhr|[ap]m\b))`,
      ([day = '', month = '', dot, year], {lead, from, context, after}) => {
        // "1.5" is a number, "14.30" a time and "1.2.30" a version.
        const isDate =
          dot === undefined
            ? /am$|zum|dem/.test(lead ?? '') ||
              (context.locale === 'de' &&
                /^(?:0[1-9]|1[0-2])$/.test(month) &&
                precedesAClock(after))
            : lead !== undefined ||
              year?.length === 4 ||
              (context.locale === 'de' &&
                +month <= 12 &&
                (!year || day.length === 2));
        return isDate
          ? {date: nextDate(from, +day, +month, yearOf(year))}
          : null;
      },
    ),
    dateRule(
      re`(?:(${WEEKDAY}),? )?(\d{1,2})/(\d{1,2})(?:/(\d{4}|\d\d))?`,
      (
        [name, first = '', second = '', year],
        {lead, from, context, before, after},
      ) => {
        const dayFirst = nextDate(from, +first, +second, yearOf(year));
        const monthFirst = nextDate(from, +second, +first, yearOf(year));
        const [date, other] = [
          ...new Set(
            context.locale === 'de' ? [dayFirst] : [dayFirst, monthFirst],
          ),
        ].filter(
          each => each && (!name || weekdayOf(each) === toWeekday(name)),
        );
        // "1/2" is a fraction and "24/7" a saying.
        const isSure = Boolean(lead ?? year ?? name);
        const isLikely =
          date &&
          !other &&
          (second.length === 2 ||
            precedesAClock(after) ||
            followsAClock(before));
        return isSure || isLikely
          ? {
              date: other ? undefined : date,
              needs: name && date ? undefined : 'edge',
            }
          : null;
      },
    ),
    dateRule(
      re`(?:(${FULL_WEEKDAY}|${SHORT_WEEKDAY_EN}),? )?(?:the |den )?(\d{1,2})(?:st|nd|rd|th|\.)`,
      ([name, day], {lead, from, typed, after}) => {
        const isGerman = typed.endsWith('.');
        if (
          !name &&
          (!lead || (isGerman && !/^(?:am|ab|bis|vom|fa|spa)/.test(lead)))
        ) {
          return null;
        }
        const date = nextDate(from, Number(day));
        const agrees = !name || (date && weekdayOf(date) === toWeekday(name));
        // "Am 3. Miete zahlen" is a date, "am 15. Geburtstag" is not.
        const isBeforeAVerb = isGerman && /[a-z]{3}(?:en|ern|eln)$/.test(after);
        return {
          date: agrees ? date : undefined,
          needs: isBeforeAVerb || (name && agrees) ? undefined : 'edge',
        };
      },
    ),
  ],
};
