import * as german from 'chrono-node/de';
import * as english from 'chrono-node/en';
import {dateSchema, type IsoDate} from '../../../model/basics';
import {addMonths} from '../../time/dates';
import {re, textRule} from '../patterns';
import {AS_TEXT, type Rule} from '../types';
import {TIME_UNIT} from './amounts';
import {dateRule, LEAD, type Day} from './dateRule';
import {FULL_WEEKDAY, onOrAfter, toWeekday, WEEKDAY} from './dayWords';

const ORDINAL = re`\d{1,2}(?:st|nd|rd|th|\.)?`;
/** Only narrows the words that chrono-node is asked about. */
const MONTH_LIKE = re`(?:ja|fe|ma|mr|ap|ju|au|se|o[ck]|no|de)[a-z]{1,7}`;
const NAMED_DAY = re`(?:${WEEKDAY}\.?,? )?(?:(?:the|den|dem|am) )?`;
const YEAR = re`(?:,? (20\d\d|19\d\d))?`;
const NO_UNIT = re`(?! ?(?:${TIME_UNIT}|[ap]m|uhr)\b)`;

/** Keeps chrono-node from reading the clock. */
const ANY_DAY = new Date(0);
const YEARS_TO_A_LEAP_DAY = 8;

const validDate = (month: string, day: number) =>
  dateSchema.safeParse(`${month}-${String(day).padStart(2, '0')}`).data;

/** The first date from `today` on with this day, and month and year if given. */
function nextDate(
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

/**
 * The month (1 to 12) that a plain word names, in either language. chrono-node
 * is asked for no more, as its date arithmetic depends on the device's zone.
 */
function readMonth(word: string): number | undefined {
  const inEnglish = `15 ${word} 2020`;
  const inGerman = `15. ${word.replace(/^mae?rz$/, 'märz')} 2020`;
  const result =
    english.strict
      .parse(inEnglish, ANY_DAY)
      .find(({text}) => text === inEnglish) ??
    german.strict.parse(inGerman, ANY_DAY).find(({text}) => text === inGerman);
  return result?.start.get('month') ?? undefined;
}

const yearOf = (year?: string) =>
  year === undefined ? undefined : Number(year.padStart(4, '20'));

function writtenDate(
  day: number,
  name: string | undefined,
  year: string | undefined,
  from: IsoDate,
  isSure: boolean,
): Day | null {
  const month = readMonth(name ?? '');
  return month
    ? {
        date: nextDate(from, day, month, yearOf(year)),
        needs: isSure || year ? undefined : 'edge',
      }
    : null;
}

export const WRITTEN_DATE_RULES: readonly Rule[] = [
  dateRule(
    re`${NAMED_DAY}(${ORDINAL})(?: of | |(?=[a-z]{3}))(${MONTH_LIKE})\.?${YEAR}`,
    ([day = '', month = '', year], {lead, from}) =>
      writtenDate(
        parseInt(day, 10),
        month,
        year,
        from,
        lead !== undefined || /\D$/.test(day),
      ),
  ),
  dateRule(
    re`${NAMED_DAY}(${MONTH_LIKE})\.? (?:the )?(\d{1,2})(st|nd|rd|th)?${NO_UNIT}${YEAR}`,
    ([month, day, suffix, year], {lead, from}) =>
      writtenDate(Number(day), month, year, from, Boolean(lead ?? suffix)),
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
    re`(?:(?:${LEAD}|from|vom) )?${ORDINAL} ?(?:-|to|bis|and|und) ?${ORDINAL} (?:jan|feb|ma[eryi]|apr|ju[nl]|aug|sep|o[ck]t|nov|de[cz])[a-z]{0,6}`,
  ),
];
