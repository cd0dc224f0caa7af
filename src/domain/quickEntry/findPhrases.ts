import {AS_TEXT, type Family, type Phrase, type Reading} from './phrase';
import {toPlainText} from './plainText';
import {ANCHORS} from './rules/anchors';
import {CLOCK_RANGES} from './rules/clockRanges';
import {CLOCK_TIMES, SPOKEN_TIMES} from './rules/clockTimes';
import {DAYS_AWAY, NEAR_DAYS, WEEKDAYS} from './rules/dates';
import {DAY_PARTS} from './rules/dayParts';
import {DEADLINES} from './rules/deadlines';
import {DURATIONS} from './rules/durations';
import {OPTIONS, QUOTES, REMINDERS} from './rules/options';
import {markPrayers} from './rules/prayerWords';
import {PRIORITIES} from './rules/priorities';
import {projectReader} from './rules/projects';
import {REPEAT_DAYS} from './rules/repeatDays';
import {REPEAT_LIMITS} from './rules/repeatLimits';
import {MONTHLY_DAYS, REPEATS} from './rules/repeats';
import {MONTH_DATES, NUMERIC_DATES} from './rules/writtenDates';
import type {QuickEntryContext} from './types';

/** Of two matches of equal length, the earlier rule's counts. */
const FAMILIES: readonly Family[] = [
  QUOTES,
  PRIORITIES,
  OPTIONS,
  REMINDERS,
  ANCHORS,
  REPEATS,
  MONTHLY_DAYS,
  REPEAT_DAYS,
  NEAR_DAYS,
  WEEKDAYS,
  DAYS_AWAY,
  MONTH_DATES,
  NUMERIC_DATES,
  REPEAT_LIMITS,
  DAY_PARTS,
  CLOCK_TIMES,
  SPOKEN_TIMES,
  CLOCK_RANGES,
  DEADLINES,
  DURATIONS,
];

/** How many characters a rule sees on each side of its phrase. */
export const SIGHT = 40;
const BEFORE_A_WORD = ' ([,;';

/** Goes through the words once, taking the longest phrase that starts at each. */
export function findPhrases(
  text: string,
  context: QuickEntryContext,
): Phrase[] {
  const {plain: unmarked, origin} = toPlainText(text);
  const plain = markPrayers(unmarked);
  const rules = FAMILIES.flatMap(family =>
    family.cue.test(plain) ? family.rules : [],
  ).filter(rule => rule.cue?.test(plain) ?? true);
  const typedIndex = (index: number) => origin[index] ?? text.length;
  const readProject = projectReader(context.projects);
  const phrases: Phrase[] = [];
  let done = 0;
  for (let at = 0; at < plain.length; at++) {
    const start = typedIndex(at);
    const startsWord = at === 0 || BEFORE_A_WORD.includes(plain.charAt(at - 1));
    if (
      start < done ||
      !startsWord ||
      BEFORE_A_WORD.includes(plain.charAt(at))
    ) {
      continue;
    }
    const tag = plain[at] === '#' ? readProject(text, start) : undefined;
    if (tag) {
      const {projectId, end} = tag;
      phrases.push({kind: 'project', fields: {projectId}, start, end});
      done = end;
      continue;
    }
    let best: Reading | typeof AS_TEXT | undefined;
    for (const rule of rules) {
      const pattern = rule.pattern();
      pattern.lastIndex = at;
      const match = pattern.exec(plain);
      const stop = pattern.lastIndex;
      if (!match || typedIndex(stop) <= done) {
        continue;
      }
      const end = typedIndex(stop);
      const reading = rule.read(match.slice(1), {
        context,
        before: plain.slice(Math.max(0, at - SIGHT), at),
        after: plain.slice(stop, stop + SIGHT),
        typed: text.slice(start, end),
      });
      if (reading) {
        best = reading;
        done = end;
      }
    }
    if (best && best !== AS_TEXT) {
      phrases.push({...best, fields: {...best.fields}, start, end: done});
    }
  }
  return phrases;
}
