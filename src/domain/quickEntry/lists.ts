import {isRepeat, refuse, type Phrase} from './phrase';
import type {RefusalReason} from './types';

const LISTED = /^,?\s*(?:and|or|und|oder|&|\/)\s*$/i;
const RANGED = /^\s*(?:to|through|thru|[-–—])\s*$/i;

const SUBJECTS: Partial<Record<Phrase['kind'], RefusalReason>> = {
  anchor: 'time',
  time: 'time',
  date: 'date',
  recurrence: 'repeat',
};

/**
 * A task has one date, one time and one repeat, so two that are listed become
 * one refusal. A range of dates is kept only as a series' start and end.
 */
export function joinLists(phrases: readonly Phrase[], text: string): Phrase[] {
  const repeats = phrases.some(isRepeat);
  const joined: Phrase[] = [];
  for (const phrase of phrases) {
    const last = joined[joined.length - 1];
    const subject = SUBJECTS[phrase.kind];
    if (!last || !subject || SUBJECTS[last.kind] !== subject) {
      joined.push(phrase);
      continue;
    }
    const gap = text.slice(last.end, phrase.start);
    const isRange =
      subject === 'date' &&
      (RANGED.test(gap) || (phrase.bound === 'end' && gap.trim() === ''));
    if (last.needs === 'range' || !(isRange || LISTED.test(gap))) {
      joined.push(phrase);
    } else if (isRange && repeats) {
      const start = last.end + gap.length - gap.trimStart().length;
      joined.push({...phrase, start, bound: 'end', needs: undefined});
    } else {
      joined[joined.length - 1] = {
        ...refuse({start: last.start, end: phrase.end}, subject),
        needs: last.needs && phrase.needs ? 'edge' : undefined,
      };
    }
  }
  return joined;
}
