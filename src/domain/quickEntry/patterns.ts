import {AS_TEXT, type Rule} from './types';

/*
 * Patterns match plain text (see plainText.ts): lower case, no accents, single
 * spaces, prayers marked. They are sticky and bounded, which keeps a scan linear.
 */

export const re = String.raw;

/** Alternatives, given as a space-separated list in which `_` is a space. */
export function oneOf(list: string): string {
  return `(?:${list.trim().replace(/\s+/g, '|').replace(/_/g, ' ')})`;
}

/** "Friday's", "2:255" and "asr.pdf" go on; "Friday," and "Asr." do not. */
const WORD_END = re`(?=$|[ ,;!?)\]]|[.:](?!\w))(?!,\d)`;

export function rule(source: string, read: Rule['read']): Rule {
  return {pattern: new RegExp(`(?:${source})${WORD_END}`, 'y'), read};
}

export const textRule = (source: string) => rule(source, () => AS_TEXT);

/** Tests whether the text before a phrase ends in one of these words. */
export const endsIn = (list: string) => new RegExp(`(?:^| )${oneOf(list)} $`);

/** Tests whether the text after a phrase begins with one of these words. */
export const beginsWith = (list: string) => new RegExp(re`^ ${oneOf(list)}\b`);

/** A table from spellings to values: one pattern for all, and the way back. */
export function vocabulary<T>(entries: readonly (readonly [T, string])[]) {
  const tests = entries.map(
    ([value, list]) => [value, new RegExp(`^${oneOf(list)}$`)] as const,
  );
  return {
    any: oneOf(entries.map(([, list]) => list).join(' ')),
    find: (word = '') => tests.find(([, test]) => test.test(word))?.[0],
  };
}
