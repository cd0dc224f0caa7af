import {PRAYERS, type Prayer} from '../../../model/basics';
import {TASK_LIMITS} from '../../../model/task';
import {FRIDAY} from '../../time/dates';
import {
  cued,
  beginsWith,
  endsIn,
  oneOf,
  re,
  refusalRule,
  rule,
} from '../patterns';
import {
  AS_TEXT,
  refusal,
  type Family,
  type Reading,
  type Rule,
  type Scene,
} from '../phrase';
import type {QuickFields} from '../types';
import {LENGTH, ROUGHLY, toMinutes} from './amounts';
import {MARKED, toMoment, type Moment} from './prayerWords';

const JUST = oneOf(`right just straight directly immediately shortly a_bit
  a_little direkt gleich sofort kurz knapp unmittelbar`);
const LOOSELY = oneOf('soon sometime some_time any_?time irgendwann noch');
const AFTER = `(?:${oneOf("after aftr following nach nachm ba'?a?da?(?:_e)?")} |post[ -])`;
const BEFORE = `(?:${oneOf('before b4 prior_to ahead_of vor vorm')} |pre[ -])`;
const UNTIL = `${oneOf('until till? by bis bis_zu')} `;
/** Urdu and Turkish put the word behind the prayer. */
const AFTER_BEHIND = oneOf('k[ea]?y?_baa?d sonra');
const BEFORE_BEHIND = oneOf('se_p[ea]he?le once');

const IQAMA = oneOf('i[qk]aa?m[ae][ht]?');
const JAMAA = oneOf("jamaa?'?a?[ht]? congregation");
const ADHAN = oneOf('a(?:dh|th|z)aa?n ezan gebetsruf');
const CALL = `(?:${IQAMA}|${JAMAA}|${ADHAN})`;
const OF = oneOf('of for von vom zu zum des fue?r');
/** Captures a prayer with its call, or another moment of the day. */
const MOMENT = `((?:(?:the|der|dem) )?${CALL} (?:${OF} )?${MARKED}|${MARKED}(?:(?:'s)?[ -]${CALL})?)`;

/** Isha is also a first name. */
const followsPersonWord = endsIn('look(?:s|ing|ed)? named ask(?:ing)? takes?');
const precedesPersonWord = beginsWith(`arrives leaves calls comes gets is has
  goes replies returns fragen suchen schauen sehen erkundigen`);

const PRAYER_OF: Partial<Record<Moment, Prayer>> = {
  jumuah: 'dhuhr',
  taraweeh: 'isha',
  sunrise: 'fajr',
  lastThird: 'isha',
};

function momentOf(words = '') {
  const moment = toMoment(words) as Moment;
  const prayer = PRAYER_OF[moment] ?? (moment as Prayer);
  let point: QuickFields['anchorPoint'];
  if (moment === 'sunrise' || moment === 'lastThird') {
    point = moment;
  } else if (/i[qk]a|jama|congr/.test(words)) {
    point = 'iqama';
  }
  return {moment, prayer, point};
}

const previousPrayer = (prayer: Prayer) =>
  PRAYERS[PRAYERS.indexOf(prayer) - 1] ?? 'isha';

const anchored = (
  fields: QuickFields,
  ...named: (string | undefined)[]
): Reading => ({
  kind: 'anchor',
  fields,
  weekday: named.some(each => toMoment(each) === 'jumuah') ? FRIDAY : undefined,
});

const inWindow = (anchorPrayer: Prayer, ...named: (string | undefined)[]) =>
  anchored({anchorPrayer, anchorMode: 'window'}, ...named);

function pinned(
  anchorMode: 'offset' | 'before',
  words: string | undefined,
  offsetMin: number,
): Reading {
  const {moment, prayer, point} = momentOf(words);
  if (offsetMin > TASK_LIMITS.offsetMin) {
    return refusal('offset');
  }
  // The app does not know when taraweeh begins or ends.
  if (moment === 'taraweeh') {
    return refusal('time');
  }
  return anchored(
    {
      anchorPrayer: prayer,
      anchorMode,
      offsetMin,
      ...(point && {anchorPoint: point}),
    },
    words,
  );
}

function after(words = ''): Reading {
  const {prayer, point} = momentOf(words);
  // "After the jamaat" means once it is over, and a window begins there.
  return point && !/jama|congr/.test(words)
    ? pinned('offset', words, 0)
    : inWindow(prayer, words);
}

function before(words: string | undefined, isJust: boolean): Reading {
  const {moment, prayer, point} = momentOf(words);
  if (moment !== 'taraweeh' && (isJust || point || prayer === 'fajr')) {
    return {...pinned('before', words, 0), endsAtMoment: true};
  }
  return inWindow(previousPrayer(prayer), words);
}

const namesAPerson = (scene: Scene) =>
  /^\w+ [ie]sc?ha$/i.test(scene.typed) &&
  (followsPersonWord(scene.before) ||
    precedesPersonWord(scene.after) ||
    /^by /i.test(scene.typed));

const between: Rule['read'] = ([first, second]) => {
  const [from, to] = [momentOf(first), momentOf(second)];
  const isOneWindow =
    previousPrayer(to.prayer) === from.prayer ||
    (to.moment === 'sunrise' && from.moment === 'fajr');
  if (!isOneWindow) {
    return refusal('time');
  }
  return from.point ? after(first) : inWindow(from.prayer, first, second);
};

export const ANCHORS: Family = {
  cue: /[A-Z]|i[qk]aa?m|jama|a(?:dh|th|z)aa?n|ezan|prayer|salah|gebet/,
  rules: [
    rule(`(?:(?:${JUST}|${LOOSELY}) )?${AFTER}${MOMENT}`, ([words], scene) =>
      namesAPerson(scene) ? AS_TEXT : after(words),
    ),
    rule(
      `(?:(${JUST}) |${LOOSELY} )?(?:${BEFORE}|${UNTIL})${MOMENT}`,
      ([just, words], scene) =>
        namesAPerson(scene) ? AS_TEXT : before(words, Boolean(just)),
    ),
    cued(
      /ba+d|sonra/,
      rule(`${MOMENT} ${AFTER_BEHIND}`, ([words]) => after(words)),
    ),
    cued(
      /le\b|once/,
      rule(`${MOMENT} ${BEFORE_BEHIND}`, ([words], {typed}) =>
        // Without the Turkish ending, "once" is English.
        /(?<![dt][ae]n) once$/i.test(typed) ? null : before(words, false),
      ),
    ),
    cued(
      /betw|btw|b\/w|zw/,
      rule(
        `(?:${LOOSELY} )?(?:between|btw|b/w|zwischen|zw\\.?) ${MOMENT} (?:and|und|&) ${MOMENT}`,
        between,
      ),
    ),
    cued(
      /[A-Z][^A-Z]+[A-Z]/,
      rule(
        `(?:from|von|vom|ab|after|nach) ${MOMENT},? (?:(?:and|but|und|aber) )?(?:to |${BEFORE}|${UNTIL})${MOMENT}`,
        between,
      ),
    ),
    cued(
      /window|block|fenster/,
      rule(`(?:in|im) ${MOMENT}[ -]?(?:window|block|fenster)`, ([words]) =>
        inWindow(momentOf(words).prayer, words),
      ),
    ),
    cued(
      /every|each|jede/,
      rule(
        `(?:(${LENGTH}) )?(?:(${AFTER})|(${JUST} )?${BEFORE})(?:every|each|jede[mn]) ${MOMENT}`,
        ([length, isAfter, just, words]) => {
          const loosely = isAfter ? after(words) : before(words, Boolean(just));
          const reading = length
            ? pinned(isAfter ? 'offset' : 'before', words, toMinutes(length))
            : loosely;
          const implies = reading.weekday === undefined ? 'daily' : 'weekly';
          return reading.refused ? reading : {...reading, implies};
        },
      ),
    ),
    rule(
      `${ROUGHLY}(${LENGTH}) (?:(${AFTER})|${BEFORE})${MOMENT}`,
      ([length, isAfter, words]) =>
        pinned(isAfter ? 'offset' : 'before', words, toMinutes(length)),
    ),
    cued(
      /\+|plus|-|minus/,
      rule(
        re`(?:${AFTER}|at |@)?${MOMENT}(?: ?(\+|plus)|-| -(?! )| minus) ?(${LENGTH}|\d{1,4})`,
        ([words, plus, length]) =>
          pinned(plus ? 'offset' : 'before', words, toMinutes(length)),
      ),
    ),
    rule(`(?:at |around |@ ?|bei |ab )${MOMENT}`, ([words], scene) =>
      /look(?:ing)? $/.test(scene.before) ||
      /^bei [ie]sc?ha$/i.test(scene.typed)
        ? null
        : {
            ...pinned('offset', words, 0),
            needs: /^(?:bei|ab)/i.test(scene.typed) ? undefined : 'edge',
          },
    ),
    rule(MOMENT, ([words], {typed}) =>
      /third of|drittel der/i.test(typed) ||
      (/^zum /i.test(typed) && toMoment(words) !== 'jumuah')
        ? pinned('offset', words, 0)
        : null,
    ),
    cued(
      /L/,
      rule(`(?:in|im|during|(${LENGTH}) into) (L+)`, ([length, words]) =>
        pinned('offset', words, length ? toMinutes(length) : 0),
      ),
    ),
    cued(
      /once|when/,
      rule(`(?:once|when) ${MOMENT} is (?:done|over|finished)`, ([words]) =>
        after(words),
      ),
    ),
    cued(
      /J/,
      rule('(?:every|each|jede[ns]?) J+', () => ({
        kind: 'recurrence',
        fields: {},
        implies: 'weekly',
        onDays: [FRIDAY],
      })),
    ),
    cued(
      /[A-Z][^A-Z]+[A-Z]/,
      refusalRule(
        'time',
        `(?:${AFTER}|${BEFORE})${MARKED}(?:(?:,| and| or| und| oder| &) (?:${AFTER}|${BEFORE})?${MARKED}){1,4}`,
      ),
    ),
    // Which prayer's is not said.
    cued(
      /(?:after|before|nach|vor) [^A-Z]/,
      refusalRule(
        'time',
        `${LENGTH} (?:${AFTER}|${BEFORE})(?:(?:the|der|dem) )?(?:${CALL}|prayer|salah|gebet)`,
      ),
    ),
    cued(
      /before|vor/,
      refusalRule(
        'time',
        `(?:before|vor) (?:and|or|und|oder) ${AFTER}${MARKED}`,
      ),
    ),
  ],
};
