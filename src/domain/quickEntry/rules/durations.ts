import {TASK_LIMITS} from '../../../model/task';
import {addDays, clockToMinutes, minutesToClock} from '../../time/dates';
import {
  cued,
  endsIn,
  mentions,
  oneOf,
  re,
  refusalRule,
  rule,
  textRule,
} from '../patterns';
import {
  AS_TEXT,
  refusal,
  type Family,
  type Position,
  type Reading,
} from '../phrase';
import {LENGTH, LENGTH_CUE, ROUGHLY, toMinutes} from './amounts';
import {calendarDate} from './dayWords';

export function isValidDuration(minutes: number): boolean {
  return (
    minutes >= TASK_LIMITS.minDuration && minutes <= TASK_LIMITS.maxDuration
  );
}

function lasting(length?: string, needs?: Position): Reading {
  const durationMin = toMinutes(length);
  return isValidDuration(durationMin)
    ? {kind: 'duration', fields: {durationMin}, needs}
    : refusal('duration', {kind: 'duration', needs});
}

const FOR = oneOf(`for fue?r lasting (?:it_)?(?:should_|will_)?takes? duration:?
  dauer:? dauert`);

/** "Within 20 min" and "cut to 5 min" are not durations. */
const hasOtherSense = endsIn(re`in within every each by to of than under over
  after before at the a an my first last next only per or and alle nach vor um
  auf von bis als unter ue?ber die der das ein eine[nm]? ersten letzten oder und
  binnen for`);
const isAboutMetres = mentions(re`swim run sprint dash buy order cable rope
  schwimmen laufen kaufen bestellen \w*kabel`);

export const DURATIONS: Family = {
  cue: LENGTH_CUE,
  rules: [
    cued(
      /for|fue?r|last|take|duration|dauer/,
      rule(
        `${FOR} ${ROUGHLY}(${LENGTH})(?! of )(?: lang| long)?`,
        ([length = ''], {after}) =>
          // "For 2 hour workshop" describes a thing, not the task.
          lasting(
            length,
            /^(?!an? |one |1 |half).* (?:hour|minute)$|^an? half/.test(
              length,
            ) && after !== ''
              ? 'edge'
              : undefined,
          ),
      ),
    ),
    rule(`${ROUGHLY}(${LENGTH})( lang| of)?`, ([length = '', tail], scene) => {
      const minutes = toMinutes(length);
      const couldBeMetres =
        /^[a-z]+ ?[mh]$/.test(length) ||
        (/^[\d.,]+ ?m$/.test(length) &&
          (minutes % 5 !== 0 || Boolean(tail) || isAboutMetres(scene)));
      if (couldBeMetres || hasOtherSense(scene.before)) {
        return null;
      }
      if (!isValidDuration(minutes)) {
        return AS_TEXT;
      }
      // German puts it anywhere; in English "edit 2 hour video" names a thing.
      const isSure =
        tail || scene.before === '' || scene.context.locale === 'de';
      return lasting(length, isSure ? undefined : 'edgeOrAfterPhrase');
    }),
    cued(
      /\bin /,
      rule(`in ${ROUGHLY}(${LENGTH})`, ([length], {context}) => {
        const needs = context.locale === 'de' ? undefined : 'edge';
        if (!context.clock) {
          return refusal('time', {needs});
        }
        const minutes = clockToMinutes(context.clock) + toMinutes(length);
        const date = addDays(
          calendarDate(context),
          Math.floor(minutes / (24 * 60)),
        );
        return {
          kind: 'time',
          fields: {
            anchorMode: 'fixed',
            fixedTime: minutesToClock(minutes),
            date,
          },
          needs,
        };
      }),
    ),
    cued(
      /\d ?(?:-|to|bis|or|oder)/,
      refusalRule(
        'duration',
        re`${FOR} \d{1,3} ?(?:-|to|bis|or|oder) ?${LENGTH}`,
      ),
    ),
    cued(
      /\d ?(?:-|to|bis|or|oder)/,
      textRule(re`\d{1,3} ?(?:-|to|bis|or|oder) ?${LENGTH}`),
    ),
  ],
};
