import {endsIn, rule, vocabulary} from '../patterns';
import type {DayPart, Family, Position, Reading} from '../phrase';
import {NUMBER_WORD} from './amounts';
import {DAY_PART, toDayPart} from './dayWords';

const isCounted = endsIn(`the for of \\d+ ${NUMBER_WORD}`);

const inPart = (word?: string, needs?: Position): Reading => ({
  kind: 'anchor',
  fields: {},
  dayPart: toDayPart(word),
  needs,
});

/** The turns of a working day, which tell its part as "abends" does. */
const ROUTINE = vocabulary<DayPart>([
  [
    'morning',
    'vor_der_arbeit (?:vor|nach)_dem_frue?hstue?ck vorm_frue?hstue?ck',
  ],
  ['afternoon', 'in_der_mittagspause nach_de[mr]_mittag(?:essen|spause)'],
  ['evening', 'nach_(?:dem_)?feierabend nach_der_arbeit vor_dem_abendessen'],
  ['night', 'nach_dem_abendessen (?:vor_dem|vorm)_schlafen(?:gehen)?'],
]);

export const DAY_PARTS: Family = {
  cue: /morn|noon|lunch|eve|ni[gt]|morgen|frue?h|mittag|abend|nacht|arbeit|schlafen/,
  rules: [
    rule(`(${ROUTINE.any})`, ([turn]) => ({
      ...inPart(),
      dayPart: ROUTINE.find(turn),
    })),
    rule(
      `(?:first thing |early |late )?(?:in the|at) (${DAY_PART})`,
      ([part]) => inPart(part, 'edge'),
    ),
    rule(`(?:am(?: frue?hen| spae?ten)?|in der) (${DAY_PART})e?`, ([part]) =>
      inPart(part),
    ),
    rule(`(?:frue?h ?|spae?t ?)?(${DAY_PART})s`, ([part = ''], {before}) => {
      // "Abends" is one evening, and "evenings" are all.
      if (!/ing|noon|time|ni[gt]|eve/.test(part)) {
        return inPart(part);
      }
      // "Nights" by itself is what night shifts are called.
      return isCounted(before) || /^ni/.test(part)
        ? null
        : {...inPart(part, 'edge'), implies: 'daily'};
    }),
    rule(`(${DAY_PART})`, ([part]) =>
      inPart(part, /^fr/.test(part ?? '') ? 'afterPhrase' : 'edgeAfterDay'),
    ),
  ],
};
