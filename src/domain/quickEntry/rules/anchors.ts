import {PRAYERS, type Prayer} from '../../../model/basics';
import {TASK_LIMITS} from '../../../model/task';
import {FRIDAY} from '../../time/dates';
import {beginsWith, endsIn, oneOf, re, rule, textRule} from '../patterns';
import {AS_TEXT, type Reading, type Rule, type Scene} from '../types';
import {LENGTH, toMinutes} from './amounts';
import {PRAYER, toSalah} from './prayerWords';

const CLOSELY = `(?:${oneOf(`right just straight directly immediately shortly
  soon sometime some_time anytime direkt gleich sofort kurz unmittelbar
  irgendwann noch`)} )?`;
export const ROUGHLY = `(?:${oneOf(re`about around roughly approx\.? exactly
  etwa ca\.? circa ungefae?hr genau`)} |~ ?)?`;
const AFTER = '(?:after |post[ -]|nach |nachm )';
const BEFORE = `(?:${oneOf('before until till? by vor vorm bis bis_zu')} |pre[ -])`;
const EVERY = oneOf('every each jedem jeden');

/** Isha is also a first name. */
const PERSON_BEFORE = endsIn('look(?:s|ing|ed)? named ask(?:ing)? takes?');
const PERSON_AFTER = beginsWith(`arrives leaves calls comes gets is has goes
  replies returns fragen suchen schauen sehen erkundigen`);
const DAYS_BEFORE = endsIn('days? weeks? tage?n? wochen?');

function prayerOf(name?: string): Prayer {
  const salah = toSalah(name);
  return salah === undefined || salah === 'jumuah' ? 'dhuhr' : salah;
}

function previousPrayer(prayer: Prayer): Prayer {
  return PRAYERS[PRAYERS.indexOf(prayer) - 1] ?? 'isha';
}

function inWindow(anchorPrayer: Prayer, ...names: (string | undefined)[]) {
  const reading: Reading = {
    kind: 'anchor',
    fields: {anchorPrayer, anchorMode: 'window'},
  };
  if (names.some(name => toSalah(name) === 'jumuah')) {
    reading.weekday = FRIDAY;
  }
  return reading;
}

function atOffset(
  name: string | undefined,
  offsetMin: number,
): Reading | typeof AS_TEXT {
  const window = inWindow(prayerOf(name), name);
  return offsetMin > TASK_LIMITS.offsetMin
    ? AS_TEXT
    : {...window, fields: {...window.fields, anchorMode: 'offset', offsetMin}};
}

function meansSomethingElse({before, after, typed}: Scene): boolean {
  return (
    DAYS_BEFORE.test(before) ||
    (/^\w+ [ie]sc?ha$/i.test(typed) &&
      (PERSON_BEFORE.test(before) ||
        PERSON_AFTER.test(after) ||
        /^by /i.test(typed)))
  );
}

const between: Rule['read'] = ([first, second]) =>
  previousPrayer(prayerOf(second)) === prayerOf(first)
    ? inWindow(prayerOf(first), first, second)
    : AS_TEXT;

export const ANCHOR_RULES: readonly Rule[] = [
  rule(`${CLOSELY}${AFTER}${PRAYER}`, ([name], scene) =>
    meansSomethingElse(scene) ? AS_TEXT : inWindow(prayerOf(name), name),
  ),
  rule(`${CLOSELY}${BEFORE}${PRAYER}`, ([name], scene) =>
    meansSomethingElse(scene)
      ? AS_TEXT
      : {
          ...inWindow(previousPrayer(prayerOf(name)), name),
          beforeFajr: prayerOf(name) === 'fajr',
        },
  ),
  rule(
    `${CLOSELY}(?:between|zwischen) ${PRAYER} (?:and|und|&) ${PRAYER}`,
    between,
  ),
  rule(
    `(?:from|von|vom|ab|after|nach) ${PRAYER},? (?:(?:and|but|und|aber) )?(?:to |${BEFORE})${PRAYER}`,
    between,
  ),
  rule(`(?:in|im) ${PRAYER}[ -]?(?:window|block|fenster)`, ([name]) =>
    inWindow(prayerOf(name), name),
  ),
  rule(`${AFTER}${EVERY} ${PRAYER}`, ([name]) => {
    const window = inWindow(prayerOf(name), name);
    const recurrence = window.weekday === undefined ? 'daily' : 'weekly';
    return {...window, fields: {...window.fields, recurrence}};
  }),
  rule(
    re`${ROUGHLY}(${LENGTH}) ${AFTER}${PRAYER}(?: adhan| azan)?`,
    ([length, name]) => atOffset(name, toMinutes(length)),
  ),
  rule(
    re`(?:${AFTER}|at |@)?${PRAYER} ?(?:\+|plus) ?(${LENGTH}|\d{1,4})`,
    ([name, length]) => atOffset(name, toMinutes(length)),
  ),
  rule(`(?:at |@)${PRAYER}`, ([name], {before}) => {
    const reading = atOffset(name, 0);
    return reading === AS_TEXT || /look(?:ing)? $/.test(before)
      ? null
      : {...reading, needs: 'edge'};
  }),
  // A task has one anchor, and its offset is never negative.
  textRule(`${ROUGHLY}${LENGTH} (?:before|vor|vorm) ${PRAYER}`),
  textRule(re`${PRAYER} ?- ?${LENGTH}`),
  textRule(
    `(?:${AFTER}|${BEFORE})${PRAYER}(?:(?:,| and| or| und| oder| &) (?:${AFTER}|${BEFORE})?${PRAYER}){1,4}`,
  ),
  textRule(`(?:before|vor) (?:and|or|und|oder) ${AFTER}${PRAYER}`),
];
