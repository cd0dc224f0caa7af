const SOFT_HYPHEN = '\u00ad';
const VOWEL = '[aeiouyäöüéèáı]';
const CONSONANT = '[bcdfghj-np-tvwxzßçşğ]';
/** Letters that are never parted. */
const CLUSTER = '(?:sch[lmnrw]?|s[pt]r?|[cpstdgk]hr?|ck|qu|[bfgp][lr]|[cdkt]r)';
/**
 * A lone consonant between vowels may close a part of a German compound, as in
 * Stellen|anzeige, and so may an s, as in Gebets|erinnerung. Neither is a break.
 */
const OPENING = `(?:${CLUSTER}|(?<=${CONSONANT})(?!s)${CONSONANT}|(?<=s)s)`;
const SYLLABLE = new RegExp(
  `(\\p{L}*?${VOWEL}\\p{L}*?)(?<=\\p{L}{2})(?=${OPENING}${VOWEL}\\p{L})`,
  'giu',
);

/**
 * Offers breaks in each word that is too long for a line. The rule is rough,
 * and leaves out a doubtful break, in English and German alike.
 */
export const withSoftHyphens = (text: string, lettersALine: number) =>
  text.length > lettersALine
    ? text.replace(/\p{L}+/gu, word =>
        word.length > lettersALine
          ? word.replace(SYLLABLE, `$1${SOFT_HYPHEN}`)
          : word,
      )
    : text;
