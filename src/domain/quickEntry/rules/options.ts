import {TASK_LIMITS} from '../../../model/task';
import {endsIn, lazyPattern, oneOf, rule, textRule} from '../patterns';
import {refusal, type Family} from '../phrase';
import {LENGTH, toMinutes} from './amounts';

export const QUOTES: Family = {cue: /"/, rules: [textRule('"[^"]{1,200}"')]};

/** "Save it for later" and "see you later" do not put the task off. */
const isPartOfTheTitle = endsIn(`for until till you or days? weeks? hours?
  minutes? fue?r auf bis oder tage? wochen? stunden? minuten`);

export const OPTIONS: Family = {
  cue: /later|some ?day|no date|eventually|spae?ter|irgendwann|ohne datum|pray|beten/,
  rules: [
    rule(
      `(irgendwann(?: mal)?|ohne datum|someday)|${oneOf('later some_day no_date eventually spae?ter')}`,
      ([sure], {before}) =>
        isPartOfTheTitle(before)
          ? null
          : {
              kind: 'date',
              fields: {later: true},
              needs: sure ? undefined : 'end',
            },
    ),
    rule(
      '(?:i )?can pray (?:during (?:this|it)|during|there)|(?:ich )?kann (?:dabei|dort|wae?hrenddessen) beten',
      () => ({kind: 'canPray', fields: {canPrayDuring: true}}),
    ),
  ],
};

const EARLIER = oneOf(
  'before(?:hand)? earlier ahead early in_advance vorher davor',
);

const REMIND_ME = '(?:(?:please|pls) )?remind me';
const asksForReminder = lazyPattern(`^${REMIND_ME} (?!.*\\b(?:to|about) )`);

export const REMINDERS: Family = {
  cue: /remind|erinner/,
  rules: [
    rule(`${REMIND_ME}( to| about)?`, ([link], {before}) =>
      before === ''
        ? {
            kind: 'reminder',
            fields: {reminderMin: 0},
            needs: link ? undefined : 'end',
          }
        : null,
    ),
    // The rest of that request, in "remind me at 4 to move the car".
    rule('to|about', (_, {before}) =>
      asksForReminder().test(before)
        ? {kind: 'reminder', fields: {}, needs: 'afterPhrase'}
        : null,
    ),
    rule(
      `(?:and |with (?:a )?|mit |und )?(?:remind(?: me)?|reminder:?|erinnerung:?|erinnern|erinnere? mich) (${LENGTH}) ${EARLIER}(?! [A-Z])|(${LENGTH}) ${EARLIER} erinnern`,
      ([length, lengthFirst]) => {
        const reminderMin = toMinutes(length ?? lengthFirst);
        return reminderMin > TASK_LIMITS.reminderMin
          ? refusal('time')
          : {kind: 'reminder', fields: {reminderMin}};
      },
    ),
  ],
};
