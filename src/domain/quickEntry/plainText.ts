import {foldText} from '../fold';

const SIGNS: readonly (readonly [RegExp, string])[] = [
  [/\s/, ' '],
  [/[`´‘’ʻʼʾʿ]/, "'"],
  [/[“”„«»]/, '"'],
  [/[‐‑‒–—−]/, '-'],
  [/[\u0300-\u036f\u064b-\u0652\u200e\u200f]/, ''],
  [/،/, ','],
  [/[½¼¾]/, '$&'],
];

function plainCharacter(character: string): string {
  if (character >= ' ' && character <= '~' && character !== '`') {
    return character.toLowerCase();
  }
  const sign = SIGNS.find(([pattern]) => pattern.test(character));
  return sign ? character.replace(...sign) : foldText(character) || character;
}

/**
 * The text in lower case, without accents and with single spaces. `origin`
 * holds each character's index in the typed text, and then that text's length.
 */
export function toPlainText(text: string) {
  const characters: string[] = [];
  const origin: number[] = [];
  for (let index = 0; index < text.length; index++) {
    const plain = plainCharacter(text.charAt(index));
    if (plain === ' ' && (characters[characters.length - 1] ?? ' ') === ' ') {
      continue;
    }
    for (let at = 0; at < plain.length; at++) {
      characters.push(plain.charAt(at));
      origin.push(index);
    }
  }
  origin.push(text.length);
  return {plain: characters.join(''), origin};
}
