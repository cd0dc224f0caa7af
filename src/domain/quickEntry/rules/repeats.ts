import {MAX_INTERVAL} from '../../../model/repeat';
import {
  cued,
  endsIn,
  oneOf,
  re,
  refusalRule,
  rule,
  vocabulary,
} from '../patterns';
import {AS_TEXT, refusal, type Family, type Reading} from '../phrase';
import type {Recurrence} from '../types';
import {COUNT, TIME_UNIT, toNumber} from './amounts';
import {
  calendarDate,
  DAY_PART,
  EVERY,
  MONTH,
  monthPeriod,
  toDayPart,
  toMonth,
  toWeekday,
  WEEKDAY,
} from './dayWords';
import {PERIOD, toPeriod} from './periods';
import {nextDate, ORDINAL} from './writtenDates';

const NTHS = vocabulary([
  [1, 'first 1st erste[nrms]? 1\\.'],
  [2, 'second 2nd other alternate zweite[nrms]? 2\\.'],
  [3, 'third 3rd dritte[nrms]? 3\\.'],
  [4, 'fourth 4th vierte[nrms]? 4\\.'],
  [-1, 'last letzte[nrms]?'],
]);
const NTH = NTHS.any;

type Rate = readonly [Recurrence, number];

/** In English these are also adjectives, as in "daily standup". */
const ENGLISH_RATES = vocabulary<Rate>([
  [['daily', 1], 'daily everyday nightly'],
  [['weekly', 1], 'weekly'],
  [['weekly', 2], 'bi-?weekly fortnightly'],
  [['monthly', 1], 'monthly'],
  [['monthly', 3], 'quarterly'],
  [['monthly', 6], 'half[-_]yearly'],
  [['yearly', 1], 'yearly annually'],
]);
const GERMAN_RATES = vocabulary<Rate>([
  [['daily', 1], re`tae?glich tae?gl\.? tae?g\. tgl\.?`],
  [['weekly', 1], re`woe?chentlich woe?chtl\.? woe?chentl\.?`],
  [
    ['weekly', 2],
    '(?:zwei|2-?)woe?chentlich (?:vierzehn|14[-_]?)tae?g(?:ig|lich)',
  ],
  [['monthly', 1], re`monatlich monatl\.? mtl\.?`],
  [['monthly', 2], 'zweimonatlich'],
  [['monthly', 3], 'vierteljae?hrlich quartalsweise'],
  [['monthly', 6], 'halbjae?hrlich'],
  [['yearly', 1], re`jae?hrlich jae?hrl\.?`],
]);
const RATE = `(?:${ENGLISH_RATES.any}|${GERMAN_RATES.any})`;
const REPEAT = '(?:(?:repeat(?:s|ing)?|recurring) )?';
const ONCE = oneOf('once einmal 1_?x 1[-_]?mal');
const PER = `(?: ${oneOf('an? per every each pro die in_der am im')} | ?/ ?)`;
const SEVERAL_TIMES = `(?:twice|thrice|mehrmals|(?!ein ?mal|1 ?[xm-])(?:\\d-)?(?:${COUNT}|a few|several) ?(?:times|x|-?mal))`;
const isATopic = endsIn('about ue?ber');
const isAnAdjective = endsIn('the an? my our das zum im fue?r for of');

function repeating(
  [recurrence, interval]: Rate,
  more?: Partial<Reading>,
): Reading {
  return interval < 1 || interval > MAX_INTERVAL
    ? refusal('repeat')
    : {
        kind: 'recurrence',
        fields: {recurrence, ...(interval > 1 && {interval})},
        ...more,
      };
}

export const REPEATS: Family = {
  cue: /every|each|jede|alle |(?:i|k|h|t|r|l)ly\b|lich|t(?:ae?)?gl?\b|tl\b|ae?gig|ahrl|weise|once|twice|thrice|times|mal|\d ?x|alternate| all|off\b/,
  rules: [
    rule(
      `${REPEAT}(?:${ONCE} )?(?:${EVERY}|alle) (?:single |(${NTH}) |(${COUNT}) ?)?(${PERIOD})`,
      ([nth, count, unit], {typed, before}) => {
        if (isATopic(before)) {
          return AS_TEXT;
        }
        const times = nth ? (NTHS.find(nth) ?? 1) : count ? toNumber(count) : 1;
        // "Alle Tage zählen" names no repeat.
        return /^alle \S+$/i.test(typed) && !count
          ? null
          : repeating(toPeriod(times, unit));
      },
    ),
    cued(
      /once|mal|1 ?x/,
      rule(`${ONCE}${PER}(${PERIOD})`, ([unit]) =>
        repeating(toPeriod(1, unit)),
      ),
    ),
    cued(
      /alternate/,
      rule(`(?:on )?alternate (${PERIOD})`, ([unit]) =>
        repeating(toPeriod(2, unit)),
      ),
    ),
    cued(
      /lich|gl|tl|rl|g\.|gig|weise/,
      rule(`(?:${ONCE} )?(${GERMAN_RATES.any})`, ([word]) =>
        repeating(GERMAN_RATES.find(word) as Rate),
      ),
    ),
    cued(
      /ly\b|everyday/,
      rule(
        `(${REPEAT}(?:once )?|on a )(${ENGLISH_RATES.any})( basis)?`,
        ([lead, word, basis], scene) => {
          // "Guardian Weekly" is a name, and in German "Daily" is a meeting.
          const isName =
            /^[A-Z][a-z]+$/.test(scene.typed) &&
            (scene.context.locale === 'de' ||
              (word === 'weekly' && scene.before !== '' && scene.after === ''));
          return !basis &&
            (isAnAdjective(scene.before) || isName || lead === 'on a ')
            ? AS_TEXT
            : repeating(ENGLISH_RATES.find(word) as Rate, {
                needs: lead ? undefined : 'edge',
                dayPart: word === 'nightly' ? 'night' : undefined,
              });
        },
      ),
    ),
    rule(`${EVERY} (${NTH} )?(${DAY_PART})`, ([nth, part]) => {
      const dayPart = toDayPart(part);
      return nth
        ? repeating(['daily', NTHS.find(nth.trim()) ?? 1], {dayPart})
        : {kind: 'recurrence', fields: {}, implies: 'daily', dayPart};
    }),
    cued(
      / (?:and|und|&) /,
      refusalRule(
        'repeat',
        `${EVERY} ${DAY_PART} (?:and|und|&) (?:${EVERY} )?${DAY_PART}`,
      ),
    ),
    cued(
      /twice|thrice|times|mal|x/,
      refusalRule('repeat', `${SEVERAL_TIMES}(?:${PER}${PERIOD}| ${RATE})`),
    ),
    cued(
      /off\b/,
      refusalRule('repeat', `${COUNT}(?: days)? on,? ${COUNT}(?: days)? off`),
    ),
    cued(
      /almost|not|fast|nicht/,
      refusalRule(
        'repeat',
        `(?:almost|not|fast|nicht) (?:${GERMAN_RATES.any}|jeden tag)|(?:almost|not) (?:daily|every day)`,
      ),
    ),
    cued(
      /hour|hr|min|stun|std|ndlich|\d ?[hm]/,
      refusalRule(
        'repeat',
        `(?:${EVERY}|alle) (?:(?:${COUNT}|half|halbe|other|few|paar) ?)?${TIME_UNIT}|(?:halb)?stue?ndlich`,
      ),
    ),
    cued(
      /few|several|paar|\d ?(?:-|to|or|bis|oder)/,
      refusalRule(
        'repeat',
        re`(?:${EVERY}|alle) (?:few|several|paar|\d+ ?(?:-|to|or|bis|oder) ?\d+) ${PERIOD}`,
      ),
    ),
    refusalRule(
      'repeat',
      `${EVERY} ${oneOf('ramad[h]?an eid summer winter spring autumn term semester sommer hijri_month islamic_month')}|hourly|(?:bi|semi)-?(?:monthly|annually)`,
      {needs: 'edge'},
    ),
    cued(
      /after|before|nach|vor/,
      refusalRule(
        'repeat',
        `(?:after|before|nach|vor) (?:${EVERY}|all|allen) ${oneOf('prayers? sala+[th] namaz meals? (?:pflicht)?gebet(?:en)? mahlzeit')}`,
      ),
    ),
  ],
};

const OF_MONTH = `(?: (?:of|in) (?:the|every|each|a) month| im monat| (?:des|jedes|jeden|eines) monats?| eines jeden monats)`;
const ON_THE =
  '(?:(?:due|fae?llig) )?(?:(?:immer )?(?:on|by|am|zum) )?(?:the )?';
const isRecurring = (typed: string) => /every|each|jede|immer/i.test(typed);

/** "The 1st of the month" alone is one day, and with "every" a series. */
const monthly = (
  fields: Reading['fields'],
  typed: string,
  more?: Partial<Reading>,
): Reading =>
  isRecurring(typed)
    ? {kind: 'recurrence', fields, implies: 'monthly', ...more}
    : {kind: 'date', fields, ...more};

export const MONTHLY_DAYS: Family = {
  cue: /every|each|jede|immer|month|monat|alternate/,
  rules: [
    rule(
      `(?:(${EVERY}) |${ON_THE})(${NTH}) (${WEEKDAY})s?(${OF_MONTH})?(?: (${DAY_PART}))?`,
      ([every, word = '', name, ofMonth, part]) => {
        const nth = NTHS.find(word) ?? 1;
        const common = {kind: 'recurrence', dayPart: toDayPart(part)} as const;
        if (nth === 2 && !ofMonth && (every || word === 'alternate')) {
          return {
            ...common,
            fields: {recurrence: 'weekly', interval: 2},
            onDays: [toWeekday(name)],
          };
        }
        return {
          ...common,
          fields: {nth},
          weekday: toWeekday(name),
          implies: 'monthly',
          alone: every || ofMonth ? undefined : 'text',
        };
      },
    ),
    rule(
      re`(?:${EVERY} |${ON_THE})(?:(${NTH})|(${ORDINAL}))(?: day| tag)?(${OF_MONTH})?`,
      ([word, digits = '', ofMonth], {context, typed, before, after}) => {
        const isOrdinal = word !== undefined || /\D$/.test(digits);
        const isSeries = ofMonth || (isOrdinal && isRecurring(typed));
        // "Monthly on the first" and "on the last day" lean on another phrase.
        const leansOnRepeat =
          (word && /^(?:on|am|zum) /i.test(typed)) ||
          (isOrdinal && /(?:month|monthly|monat\S*) $/.test(before)) ||
          (isOrdinal &&
            /^ (?:every month|each month|monthly|jeden monat|monatlich)/.test(
              after,
            ));
        if (!isSeries && !leansOnRepeat) {
          return null;
        }
        const from = calendarDate(context);
        const day = word ? (NTHS.find(word) ?? 1) : parseInt(digits, 10);
        const date =
          day < 0 ? monthPeriod(from.slice(0, 7))[1] : nextDate(from, day);
        const isSure =
          ofMonth || (/\d/.test(typed) && /[a-z]{3}en$/.test(after));
        return date
          ? monthly({date}, typed, {
              isMonthEnd: day < 0,
              needs: isSure ? undefined : 'edge',
              alone: isSeries ? undefined : 'text',
            })
          : refusal('repeat');
      },
    ),
    rule(
      `(?:at |am |zum )?(?:the )?(?:(end|ende)|start|beginning|anfang)(?: of (?:every|each) month| jede[ns] monats)|(?:jede[ns]|immer am|immer zum) monats(?:(ende)|anfang|ersten)`,
      ([end, ende], {context, typed}) => {
        const from = calendarDate(context);
        const isMonthEnd = Boolean(end ?? ende);
        const date = isMonthEnd
          ? monthPeriod(from.slice(0, 7))[1]
          : nextDate(from, 1);
        return monthly({date}, typed, {isMonthEnd});
      },
    ),
    rule(
      re`${EVERY} (?:(${ORDINAL})(?: of)? (${MONTH})|(${MONTH}) (${ORDINAL}))`,
      ([day, month, monthFirst, dayLast = ''], {context}) => {
        const date = nextDate(
          calendarDate(context),
          parseInt(day ?? dayLast, 10),
          toMonth(month ?? monthFirst),
        );
        return date
          ? {kind: 'recurrence', fields: {date}, implies: 'yearly'}
          : refusal('repeat');
      },
    ),
    refusalRule(
      'repeat',
      `(?:${EVERY} |${ON_THE})(?:${NTH}|${ORDINAL})(?:(?:,| and| und| &|(?<=\\d(?:st|nd|rd|th))) (?:the )?(?:${NTH}|${ORDINAL})){1,3}(?: ${WEEKDAY}s?${OF_MONTH}?|${OF_MONTH})`,
    ),
    refusalRule(
      'repeat',
      `(?:${EVERY} |${ON_THE})${NTH} ${oneOf('working_day business_day weekday weekend werktag arbeitstag wochenende')}${OF_MONTH}`,
    ),
  ],
};
