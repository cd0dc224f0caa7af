import {TASK_LIMITS} from '../../../model/task';
import {endsIn, oneOf, re, rule, textRule} from '../patterns';
import {AS_TEXT, type Reading, type Rule} from '../types';
import {LENGTH, toMinutes} from './amounts';
import {ROUGHLY} from './anchors';

export function isValidDuration(minutes: number): boolean {
  return (
    minutes >= TASK_LIMITS.minDuration && minutes <= TASK_LIMITS.maxDuration
  );
}

function lasting(
  length?: string,
  needs?: Reading['needs'],
): Reading | typeof AS_TEXT {
  const durationMin = toMinutes(length);
  return isValidDuration(durationMin)
    ? {kind: 'duration', fields: {durationMin}, needs}
    : AS_TEXT;
}

const FOR = oneOf('for fue?r lasting takes duration:? dauer:? dauert');

/** "in 20 min", "every 2 hours" and "cut to 5 min" are not durations. */
const OTHER_SENSE = endsIn(re`in within every each by to of than under over
  after before at the a first last next only per or and alle nach vor um auf
  von bis als unter ue?ber die der ersten letzten oder und binnen -`);

/** "20 Min lesen": only a German verb follows, so it is not "2 Std Video". */
const ONLY_A_VERB =
  /^(?: +[a-zäöüß]+(?:en|ern|eln)){1,2}\s*(?:$|[,.#!]|(?:nach|vor|um|am|morgen|heute|jeden|täglich)\b)/;

export const DURATION_RULES: readonly Rule[] = [
  rule(`${FOR} ${ROUGHLY}(${LENGTH})(?: lang)?`, ([length], {after}) =>
    // "for 2 hour workshop" describes a thing, not the task.
    lasting(
      length,
      /^(?!an? |one |1 |half).* (?:hour|minute)$|^an? half/.test(
        length ?? '',
      ) && after !== ''
        ? 'edge'
        : undefined,
    ),
  ),
  rule(`${ROUGHLY}(${LENGTH}) lang`, ([length]) => lasting(length)),
  rule(`${ROUGHLY}(${LENGTH})`, ([length = ''], scene) => {
    const couldBeMetres = /^[\d.,]+ ?m$|^[a-z]+ ?[mh]$/.test(length);
    if (couldBeMetres || OTHER_SENSE.test(scene.before)) {
      return null;
    }
    const isAdverb =
      scene.context.locale === 'de' && ONLY_A_VERB.test(scene.typedAfter);
    return lasting(length, isAdverb ? undefined : 'edge');
  }),
  textRule(re`(?:${FOR} )?\d{1,3} ?(?:-|to|bis|or|oder) ?${LENGTH}`),
];
