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

function runsOf(word: string): string[] {
  const runs: string[] = [];
  let [first, second] = ['', ''];
  for (const third of word) {
    if (first) {
      runs.push(first + second + third);
    }
    first = second;
    second = third;
  }
  return runs;
}

/** Every run of three letters that does not open its word, once. */
export const runsIn = (folded: string) =>
  [...new Set(folded.split(' ').flatMap(word => runsOf(word).slice(1)))].join(
    ' ',
  );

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
    ? {sure: `ل${word}`, glob: `*${word}*`}
    : {sure: '', glob: `* ${word}*`};
}

/** GLOB patterns hold for a folded text with a space before it. */
export function insideQuery(text: string) {
  const words = [...new Set(foldText(text).split(' '))].filter(Boolean);
  const patterns = words.map(patternOf);
  return {
    /** For each word, the runs of a text in which that one stands inside. */
    runs: patterns
      .filter(({sure}) => runsOf(sure).length > 0)
      .map(inside => [
        ...new Set(
          patterns.flatMap(each =>
            runsOf(each.sure).filter((_, at, all) =>
              at === 0
                ? each === inside
                : at % RUN === 0 || at === all.length - 1,
            ),
          ),
        ),
      ]),
    anywhere: patterns.map(({glob}) => glob),
    atStart: words.map(word => `* ${word}*`),
  };
}
