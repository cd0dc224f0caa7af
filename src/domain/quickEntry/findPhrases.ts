import {oneOf, re, textRule} from './patterns';
import {toPlainText} from './plainText';
import {ANCHOR_RULES} from './rules/anchors';
import {CLOCK_RULES} from './rules/clockTimes';
import {DATE_RULES} from './rules/dates';
import {DURATION_RULES} from './rules/durations';
import {markPrayers} from './rules/prayerWords';
import {REPEAT_RULES} from './rules/repeats';
import {PRIORITY_RULE, projectReader} from './rules/tags';
import {WRITTEN_DATE_RULES} from './rules/writtenDates';
import {
  AS_TEXT,
  type QuickEntryContext,
  type Reading,
  type Rule,
} from './types';

export interface Phrase extends Reading {
  start: number;
  end: number;
}

/**
 * Rules run only on a text that has their cue, which also spares the first
 * keystroke from compiling them all. Of two matches of equal length, the
 * earlier rule's counts.
 */
const FAMILIES: readonly (readonly [RegExp, readonly Rule[]])[] = [
  [/["!]/, [textRule('"[^"]{1,200}"'), PRIORITY_RULE]],
  [/[A-Z]/, ANCHOR_RULES],
  [/.../, [...REPEAT_RULES, ...DATE_RULES]],
  [/\d/, WRITTEN_DATE_RULES],
  [/\S \S|\d|@/, CLOCK_RULES],
  [
    /\d ?[hm]|[ ½¼¾](?:h|m|hrs?|mins?)\b|hour|minute|stunde|std/,
    DURATION_RULES,
  ],
];

/** How many characters a rule sees on each side of its phrase. */
const SIGHT = 40;
const BEFORE_A_WORD = ' ([,;';
const CLAUSE_END = new RegExp(
  re`^\s*(?:$|[,;:.!?()\]#–—]|-\s|${oneOf('with at in about mit am bei beim im zum zur wegen')}\s)`,
  'i',
);

/** Goes through the words once, taking the longest phrase that starts at each. */
function scan(text: string, context: QuickEntryContext): Phrase[] {
  const {plain: unmarked, origin} = toPlainText(text);
  const plain = markPrayers(unmarked);
  const rules = FAMILIES.flatMap(([cue, family]) =>
    cue.test(plain) ? family : [],
  );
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
    for (const {pattern, read} of rules) {
      pattern.lastIndex = at;
      const match = pattern.exec(plain);
      const stop = pattern.lastIndex;
      if (!match || typedIndex(stop) <= done) {
        continue;
      }
      const end = typedIndex(stop);
      const reading = read(match.slice(1), {
        context,
        before: plain.slice(Math.max(0, at - SIGHT), at),
        after: plain.slice(stop, stop + SIGHT),
        typed: text.slice(start, end),
        typedAfter: text.slice(end, end + SIGHT),
      });
      if (reading) {
        best = reading;
        done = end;
      }
    }
    if (best && best !== AS_TEXT) {
      phrases.push({...best, start, end: done});
    }
  }
  return phrases;
}

/** The phrases that mean a field, without those that are likely plain words. */
export function findPhrases(
  text: string,
  context: QuickEntryContext,
): Phrase[] {
  const phrases = scan(text, context);
  const touch = (left?: Phrase, right?: Phrase) =>
    Boolean(
      left && right && /^[\s,]*$/.test(text.slice(left.end, right.start)),
    );
  const namesDay = (phrase?: Phrase) =>
    phrase?.kind === 'date' || phrase?.kind === 'recurrence';
  const kept: Phrase[] = [];
  // From the end, as in "Run 30 min daily" each phrase vouches for the one before.
  for (let index = phrases.length - 1; index >= 0; index--) {
    const phrase = phrases[index] as Phrase;
    const previous = phrases[index - 1];
    const next = kept[kept.length - 1];
    const atEdge =
      touch(phrase, next) ||
      CLAUSE_END.test(text.slice(phrase.end, phrase.end + SIGHT));
    const byDate =
      (namesDay(previous) && touch(previous, phrase)) ||
      (namesDay(next) && touch(phrase, next));
    const holds = {edge: atEdge, date: byDate, either: atEdge || byDate};
    if (phrase.needs === undefined || holds[phrase.needs]) {
      kept.push(phrase);
    }
  }
  return kept.reverse();
}
