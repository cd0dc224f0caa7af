import type {Priority} from '../../../model/task';
import {endsIn, oneOf, rule, vocabulary} from '../patterns';
import type {Family, Position, Reading} from '../phrase';

const LEVELS = vocabulary<Priority>([
  [
    'high',
    'high hi h highest top urgent important hoch hohe[r]? hoe?chste[r]? wichtig dringend p?1',
  ],
  ['medium', 'medium med mid m normal normale mittel mittlere[r]? p?2'],
  ['low', 'low lo l niedrig niedrige[r]? gering geringe[r]? p?3'],
  ['none', 'none no keine'],
]);
const PRIORITY = oneOf('priority prio prioritae?t');
const VERY = `(?:${oneOf('very really super sehr ganz')} )?`;

/** "Tell him that it is urgent" passes the word on. */
const isReported = endsIn(
  "is are was as if how what's ist sind als wie the an?",
);

const ranked = (priority?: Priority, needs?: Position): Reading => ({
  kind: 'priority',
  fields: {priority},
  needs,
});

export const PRIORITIES: Family = {
  cue: /!|prio|\bp[123]\b|urgent|important|asap|dringend|wichtig|eil[it]/,
  rules: [
    rule(`!(${LEVELS.any})`, ([level]) => ranked(LEVELS.find(level))),
    rule('!!(!)?', ([third]) => ranked(third ? 'high' : 'medium')),
    rule('(p[123])', ([level]) => ranked(LEVELS.find(level), 'end')),
    rule(
      `(?:with |mit )?(?:(${LEVELS.any})[ -]${PRIORITY}|${PRIORITY}:? ?(${LEVELS.any}))`,
      ([first, last], {before}) =>
        isReported(before)
          ? null
          : ranked(
              LEVELS.find(first ?? last),
              before === '' ? undefined : 'edge',
            ),
    ),
    rule(
      `(?:(?<=^|[,(-] ?)(?:it's|its|it is|(?:es )?ist) )?(not |nicht )?${VERY}(urgent|important|wichtig|eilig|eilt|urgently|asap|dringend)`,
      ([not, word = ''], {before, typed}) => {
        if (isReported(before)) {
          return null;
        }
        // Adverbs, and a word in capitals, cannot describe a thing.
        const isSure =
          /ly$|asap|dringend/.test(word) || typed === typed.toUpperCase();
        return ranked(not ? 'low' : 'high', isSure ? undefined : 'end');
      },
    ),
  ],
};
