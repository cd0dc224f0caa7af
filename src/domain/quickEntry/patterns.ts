import {AS_TEXT, refusal, type Reading, type Rule} from './phrase';
import type {RefusalReason} from './types';

/*
 * Patterns match plain text (see plainText.ts): lower case, no accents, single
 * spaces, prayers marked. They are sticky and bounded, which keeps a scan linear.
 */

export const re = String.raw;

/** Hermes compiles a pattern as it is made, so each waits for its first use. */
export function lazyPattern(source: string, flags?: string) {
  let pattern: RegExp | undefined;
  return () => (pattern ??= new RegExp(source, flags));
}

/** Alternatives, given as a space-separated list in which `_` is a space. */
export function oneOf(list: string): string {
  return `(?:${list.trim().replace(/\s+/g, '|').replace(/_/g, ' ')})`;
}

/** "Friday's", "2:255" and "asr.pdf" go on; "Friday," and "Asr." do not. */
const WORD_END = re`(?=$|[ ,;!?)\]]|[.:](?!\w))(?!,\d)`;

export function rule(source: string, read: Rule['read']): Rule {
  return {pattern: lazyPattern(`(?:${source})${WORD_END}`, 'y'), read};
}

export const cued = (cue: RegExp, only: Rule): Rule => ({...only, cue});

export const textRule = (source: string) => rule(source, () => AS_TEXT);

export const refusalRule = (
  reason: RefusalReason,
  source: string,
  more?: Partial<Reading>,
) => rule(source, () => refusal(reason, more));

function tester(source: string) {
  const pattern = lazyPattern(source);
  return (text: string) => pattern().test(text);
}

/** Tests whether the text before a phrase ends in one of these words. */
export const endsIn = (list: string) => tester(`(?:^| )${oneOf(list)} $`);

/** Tests whether the text after a phrase begins with one of these words. */
export const beginsWith = (list: string) => tester(re`^ ${oneOf(list)}\b`);

/** Tests whether one of these words stands on either side of a phrase. */
export function mentions(list: string) {
  const test = tester(re`\b${oneOf(list)}\b`);
  return ({before, after}: {before: string; after: string}) =>
    test(`${before} ${after}`);
}

/** A table from spellings to values: one pattern for all, and the way back. */
export function vocabulary<T>(entries: readonly (readonly [T, string])[]) {
  const each = lazyPattern(
    `^(?:${entries.map(([, list]) => `(${oneOf(list)})`).join('|')})$`,
  );
  return {
    any: oneOf(entries.map(([, list]) => list).join(' ')),
    find: (word = '') =>
      entries[each().exec(word)?.slice(1).findIndex(Boolean) ?? -1]?.[0],
  };
}
