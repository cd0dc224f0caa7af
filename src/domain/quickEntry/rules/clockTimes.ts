import {minutesToClock} from '../../time/dates';
import {beginsWith, endsIn, oneOf, re, rule, textRule} from '../patterns';
import {AS_TEXT, type Reading, type Rule, type Scene} from '../types';
import {NUMBER_WORD, TIME_UNIT, toNumber} from './amounts';
import {DAY_PART, toDayPart, WEEKDAY_DE} from './dayWords';
import {isValidDuration} from './durations';

export const HALF_DAY = 12 * 60;

const AT = `(?:${oneOf('at_around at_about at um gegen ab around from starting_at')} |@ ?)`;
const HOUR = re`(?:\d{1,2}|${NUMBER_WORD})`;
/** In "um 9 am Bahnhof" and "9 am Montag", "am" is German. */
const MARK = re`(?:a\.m\.?|p\.m\.?|(?<!um [\d:.]{1,5} )am(?! (?:${WEEKDAY_DE}|\d{1,2}\.|${DAY_PART}))|pm|uhr|o'? ?clock)`;
/** Captures the hour, the minutes and the mark. */
const CLOCK = re`(${HOUR})(?:[:.]([0-5]\d))?(?: ?(${MARK}))?`;
const OF_DAY = `(?: (?:in the |at |am |in der )(${DAY_PART})| (${DAY_PART})s| (frue?h))?`;
const TO = '(?: ?- ?| (?:to|until|till?|bis|and|und) )';

/** A deadline or a topic is not a start: "by 5pm", "the 9am train". */
const NOT_A_START = endsIn(`by before after until till? to for of than the a my
  our on bis vor nach auf fue?r von der die den dem das zum`);
const NOT_A_PLACE_IN_TIME = endsIn(`look(?:ing)? stop(?:ped)? set keep cap
  priced? sell`);
const AN_AMOUNT = beginsWith(
  'kg kilo euro prozent grad cm meter seiten tage wochen punkte',
);
/** Near these, 18:10 is a verse. */
const SCRIPTURE =
  /\b(?:read|recite|memori[sz]e|revise|review|study|reflect|surah?|sure|aya[ht]?|vers|verses?|qur'?an|koran|tafsir|hifz|lesen|lernen|rezitieren|a(?:[lnrstz]|[sd]h?)-\w+)\b/;
const EARLY_RISING =
  /\b(?:wake|get up|alarm|su?e?a?h(?:oo|u|ou)?ri?|tahajjud|qiyam|F+|aufstehen|wecke[rn])\b/;
const EVENING_MEAL = /\b(?:dinner|supper|iftar|tara?w(?:i|ee)h|abendessen)\b/;

const isMeridiem = (mark = '') => /^[ap]/.test(mark);

function minutesOf(hourText?: string, minutes = '0', mark = '') {
  const hour = toNumber(hourText);
  if (isMeridiem(mark) && hour <= 12) {
    return (hour % 12) * 60 + +minutes + (mark[0] === 'p' ? HALF_DAY : 0);
  }
  return hour > 24 || mark[0] === 'a' ? undefined : hour * 60 + +minutes;
}

/** Spoken, one to six is after noon, unless the task tells otherwise. */
function spoken(minutes: number, {before, after}: Scene): number {
  const around = `${before} ${after}`;
  const lastLateHour = EVENING_MEAL.test(around) ? 11 : 6;
  const isLate = minutes >= 30 && minutes < (lastLateHour + 1) * 60;
  return isLate && !EARLY_RISING.test(around) ? minutes + HALF_DAY : minutes;
}

function fixedAt(
  minutes: number,
  more?: Partial<Reading>,
  durationMin?: number,
): Reading {
  return {
    kind: 'time',
    fields: {
      anchorMode: 'fixed',
      fixedTime: minutesToClock(minutes),
      ...(durationMin === undefined ? {} : {durationMin}),
    },
    ...more,
  };
}

const partOf = (words: readonly (string | undefined)[]) =>
  toDayPart(words.find(Boolean));

const isTwelveHour = (hour = '', mark?: string) =>
  !isMeridiem(mark) && hour[0] !== '0' && toNumber(hour) <= 12;

const readTime: Rule['read'] = (
  [at, hour = '', minutes, mark, ...part],
  scene,
) => {
  const time = minutesOf(hour, minutes, mark);
  const dayPart = partOf(part);
  const hasColon = scene.typed.includes(':');
  const isMarked =
    mark !== undefined || (dayPart !== undefined && at !== undefined);
  if (time === undefined || (!at && !isMarked && !hasColon)) {
    return null;
  }
  const isWord = !/^\d/.test(hour);
  if (/^eine/.test(hour) || (isWord && !at && mark === 'uhr')) {
    return null;
  }
  if (!at && NOT_A_START.test(scene.before)) {
    return AS_TEXT;
  }
  let needs: Reading['needs'];
  if (
    mark === 'am' &&
    scene.context.locale === 'de' &&
    / am$/i.test(scene.typed)
  ) {
    needs = 'edge';
  } else if (!isMarked && !at) {
    if (SCRIPTURE.test(`${scene.before} ${scene.after}`)) {
      return null;
    }
    needs = hour.length === 2 && time % 5 === 0 ? 'either' : 'date';
  } else if (!isMarked && !hasColon) {
    if (
      !/^(?:at|um|gegen|@)/.test(at ?? '') ||
      NOT_A_PLACE_IN_TIME.test(scene.before) ||
      AN_AMOUNT.test(scene.after)
    ) {
      return null;
    }
    if (at !== 'um ') {
      needs = 'edge';
    } else if (scene.before !== '') {
      needs = 'either';
    }
  }
  const twelveHour = isTwelveHour(hour, mark);
  const isExact =
    mark === 'uhr' ||
    (minutes !== undefined && (at === 'um ' || scene.context.locale === 'de'));
  return fixedAt(twelveHour && !isExact ? spoken(time, scene) : time, {
    needs,
    dayPart,
    twelveHour,
  });
};

const readRange: Rule['read'] = (groups, scene) => {
  const [lead = '', hour, minutes, mark, endHour, endMinutes, endMark] = groups;
  const isMarked = Boolean(mark ?? endMark);
  const hasColons = /:.*:/.test(scene.typed);
  const isListed =
    / (?:and|und) /i.test(scene.typed) && !/^(?:betw|zwi)/.test(lead);
  let start = minutesOf(hour, minutes, mark);
  let end = minutesOf(endHour, endMinutes, endMark);
  if (start === undefined || end === undefined) {
    return null;
  }
  if (
    !isMarked &&
    SCRIPTURE.test(`${scene.before} ${scene.after}`) &&
    !(lead && hasColons)
  ) {
    return AS_TEXT;
  }
  if (isListed) {
    return isMarked || hasColons ? AS_TEXT : null;
  }
  if (!isMarked && !lead && !/:\d\d$/.test(scene.typed) && !hasColons) {
    return null;
  }
  const isOpen = isTwelveHour(hour, mark);
  if (isOpen && isMeridiem(endMark)) {
    // "2-3pm" and "11-1pm": the latest such hour before the end.
    start = end - ((end - start + 2 * HALF_DAY) % HALF_DAY);
  } else if (
    isOpen &&
    scene.context.locale === 'en' &&
    endMark !== 'uhr' &&
    end < 13 * 60
  ) {
    start = spoken(start, scene);
  }
  const cycle =
    isTwelveHour(endHour, endMark) && start < 19 * 60 ? HALF_DAY : 2 * HALF_DAY;
  const length = (end - start + 4 * HALF_DAY) % cycle;
  if (
    !isValidDuration(length) ||
    /\b(?:move|verschieben)\b/.test(`${scene.before} ${scene.after}`)
  ) {
    return AS_TEXT;
  }
  return fixedAt(
    start,
    {
      needs:
        isMarked || (lead && scene.typed.includes(':'))
          ? undefined
          : hasColons
            ? 'either'
            : 'date',
      dayPart: partOf(groups.slice(7)),
      twelveHour: isOpen && !isMeridiem(endMark),
    },
    length,
  );
};

const FRACTIONS: Record<string, number> = {
  'half past': 30,
  'quarter past': 15,
  'quarter to': -15,
  halb: -30,
  'viertel nach': 15,
  'viertel vor': -15,
  dreiviertel: -15,
};

export const CLOCK_RULES: readonly Rule[] = [
  rule(re`(${AT})?${CLOCK}${OF_DAY}(?! ?${TIME_UNIT}\b)`, readTime),
  rule(
    `(${AT}|von |between |zwischen )?${CLOCK}${TO}${CLOCK}${OF_DAY}(?! ?${TIME_UNIT}\\b)`,
    readRange,
  ),
  rule(
    re`(?:um |gegen |ab |at |(?=\d+ uhr))(\d{1,2})(?: uhr |h|:(?=\d\d ?h))([0-5]\d)?(?: ?h)?(?! ?${TIME_UNIT}\b)`,
    ([hour, minutes]) => {
      const time = minutesOf(hour, minutes);
      return time === undefined ? null : fixedAt(time, {needs: 'either'});
    },
  ),
  rule(
    `${AT}(?:a )?(${Object.keys(FRACTIONS).join('|')}) (${HOUR})(?: ?(${MARK}))?${OF_DAY}`,
    ([fraction = '', hour, mark, ...part], scene) => {
      const full = minutesOf(hour, '0', mark);
      if (full === undefined) {
        return null;
      }
      const time = full + (FRACTIONS[fraction] ?? 0);
      const twelveHour = isTwelveHour(hour, mark);
      return fixedAt(twelveHour ? spoken(time, scene) : time, {
        twelveHour,
        dayPart: partOf(part),
      });
    },
  ),
  // In German "Montag 9h" is an hour of the day; few tasks last that long.
  rule('([7-9]|1\\d|2[0-3]) ?h', ([hour], {context}) =>
    context.locale === 'de'
      ? fixedAt(Number(hour) * 60, {needs: 'date'})
      : null,
  ),
  rule('(?:at|um) (?:12 )?(?:noon|midday|(midnight|mitternacht))', ([night]) =>
    night ? fixedAt(0, {dayPart: 'night'}) : fixedAt(HALF_DAY),
  ),
  // One of two times, or a time in another zone.
  textRule(`${AT}?${CLOCK} (?:or|oder) ${AT}?${CLOCK}`),
  textRule(
    `${AT}?${CLOCK} ${oneOf('utc gmt [ecmp][sd]t cet cest bst mez mesz')}`,
  ),
];
