import {endsIn, rule} from '../patterns';
import type {Family, Position, Reading} from '../phrase';
import {NUMBER_WORD} from './amounts';
import {DAY_PART, toDayPart} from './dayWords';

const isCounted = endsIn(`the for of \\d+ ${NUMBER_WORD}`);

const inPart = (word?: string, needs?: Position): Reading => ({
  kind: 'anchor',
  fields: {},
  dayPart: toDayPart(word),
  needs,
});

export const DAY_PARTS: Family = {
  cue: /morn|noon|lunch|eve|ni[gt]|morgen|frue?h|mittag|abend|nacht/,
  rules: [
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
