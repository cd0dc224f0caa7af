/** Letters that have no decomposition but are typed as a plainer one. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  ı: 'i',
  ø: 'o',
  æ: 'a',
  œ: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
};
const SPECIAL = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const SILENT = /[\p{M}‘’ʻʼʾʿـ]/gu;
const APOSTROPHES = /['`]/g;
const BEYOND_ASCII = /[\u0080-\uffff]/;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

const withoutMarks = (text: string) =>
  text
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .replace(SPECIAL, letter => PLAIN[letter] ?? letter);

/**
 * Reduces text to lower-case words without marks, so that "Prüfung",
 * "Pruefung" and "prufung" are one word. A prefix folds to a prefix.
 */
export function foldText(text: string): string {
  return (BEYOND_ASCII.test(text) ? withoutMarks(text) : text.toLowerCase())
    .replace(APOSTROPHES, '')
    .replace(/([aou])e+/g, '$1')
    .replace(SEPARATORS, ' ')
    .trim();
}
