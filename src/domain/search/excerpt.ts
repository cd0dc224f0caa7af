import {foldText} from '../fold';

const WORDS_BEFORE = 3;
const WORDS_SHOWN = 40;

/** A short piece of a text, from just before the first word that was searched. */
export function excerptOf(text: string, searched: string): string {
  const wanted = foldText(searched).split(' ').filter(Boolean);
  const words = text.trim().split(/\s+/);
  const found =
    wanted.length === 0
      ? 0
      : words.findIndex(word =>
          wanted.some(each => foldText(word).includes(each)),
        );
  const from = Math.max(0, found - WORDS_BEFORE);
  return (
    (from > 0 ? '… ' : '') + words.slice(from, from + WORDS_SHOWN).join(' ')
  );
}
