import {foldText} from '../fold';

/*
 * A word inside another is found in two steps, as FTS4 has no such search: the
 * index gives the texts that have its runs of three letters, and a GLOB over
 * each of those decides.
 */

const RUN = 3;
const ARABIC = /^[\u0600-\u06ff]/;
/** From this length on, a word may have lost its first letter in a compound. */
const LONG_WORD = 5;

function runsOf(word: string, step: number): string[] {
  const letters = [...word];
  const runs = [];
  for (let at = 0; at + RUN <= letters.length; at += step) {
    runs.push(letters.slice(at, at + RUN).join(''));
  }
  return runs;
}

/** Every run of three letters in a folded text's words, once. */
export const runsIn = (folded: string) =>
  [...new Set(folded.split(' ').flatMap(word => runsOf(word, 1)))].join(' ');

function patternOf(word: string) {
  // Folding drops the "e" where "Kino" meets "Eintritt".
  if (word.length >= LONG_WORD && word.startsWith('e')) {
    return {sure: word.slice(1), glob: `*[aeou]${word.slice(1)}*`};
  }
  if (word.length >= RUN) {
    return {sure: word, glob: `*${word}*`};
  }
  // A shorter word counts only at a word's start, or behind the Arabic article.
  return ARABIC.test(word)
    ? {sure: `ال${word}`, glob: `*${word}*`}
    : {sure: '', glob: `* ${word}*`};
}

/** GLOB patterns hold for a folded text with a space before it. */
export function insideQuery(text: string) {
  const words = [...new Set(foldText(text).split(' '))].filter(Boolean);
  const patterns = words.map(patternOf);
  return {
    /** Enough runs to narrow the search; none if every word is short. */
    runs: [
      ...new Set(
        patterns.flatMap(({sure}) => [
          ...runsOf(sure, RUN),
          ...runsOf(sure, 1).slice(-1),
        ]),
      ),
    ],
    anywhere: patterns.map(({glob}) => glob),
    atStart: words.map(word => `* ${word}*`),
  };
}
