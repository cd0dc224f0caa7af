import {endsIn, oneOf, re, refusalRule, rule} from '../patterns';
import {refusal, type Family} from '../phrase';
import {ROUGHLY} from './amounts';
import {isAboutAChange} from './clockRanges';
import {NO_LENGTH} from './clockTimes';
import {isNumbered} from './dateRule';
import {CLOCK, isNearScripture, minutesOf} from './hours';

const LIMIT = oneOf(`by before after until '?till? no_later_than
  bis(?:_spae?testens)? spae?testens(?:_um)? vor nach`);
const FRACTION = oneOf('half(?:_past)? (?:a_)?quarter_(?:past|to) halb');
const NAMED_TIME = oneOf('noon midday midnight mitternacht');
const END_OF_DAY = oneOf(`eo[bdp] cob (?:the_)?end_of_(?:the_)?(?:day|play)
  close_of_(?:play|business)`);

/** "Divide by 4" and "look after 2" hold no hour. */
const takesANumber =
  endsIn(re`\d+ divided? multipl(?:y|ied) look(?:ing)? up down
  one two`);

/** A task has a start and no deadline, so "by noon" and "till 11" are refused. */
export const DEADLINES: Family = {
  cue: /by |before|after|til|than|bis|testens|vor|nach|due /,
  rules: [
    // The end of the day is the one deadline that a date can hold.
    rule(`(?:${LIMIT}|due(?: by)?) ${END_OF_DAY}`, () => ({
      kind: 'date',
      fields: {},
      isToday: true,
    })),
    refusalRule('time', `${LIMIT} ${ROUGHLY}${NAMED_TIME}`),
    rule(
      `${LIMIT} ${ROUGHLY}(${FRACTION} )?${CLOCK}${NO_LENGTH}`,
      ([fraction, hour, minutes, mark], scene) => {
        if (fraction ?? mark) {
          return refusal('time');
        }
        if (scene.typed.includes(':')) {
          return isNearScripture(scene) ? null : refusal('time');
        }
        const isANumber =
          minutesOf(hour, minutes) === undefined ||
          isAboutAChange(scene) ||
          isNumbered(scene.before) ||
          takesANumber(scene.before);
        return isANumber ? null : refusal('time', {needs: 'edge'});
      },
    ),
  ],
};
