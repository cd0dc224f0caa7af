const SOFT_HYPHEN = '\u00ad';
const VOWEL = '[aeiouyäöüéèáı]';
const CONSONANT = '[bcdfghj-np-tvwxzßçşğ]';
/** Letters that are never parted. */
const CLUSTER = 'sch[lmnrw]?|s[pt]r?|[cpstdgk]hr?|ck|qu|[bfgp][lr]|[cdkt]r';

/** A break goes before the letters that open a syllable, but never near an end. */
const breaksBefore = (opening: string) =>
  new RegExp(
    `(\\p{L}*?${VOWEL}\\p{L}*?)(?<=\\p{L}{2})(?=(?:${opening})${VOWEL}\\p{L})`,
    'giu',
  );

/**
 * A lone consonant between vowels may close a part of a German compound, as in
 * Stellen|anzeige, and so may an s, as in Gebets|erinnerung. So these break
 * only what is still too long after the surer breaks.
 */
const SURE = breaksBefore(
  `${CLUSTER}|(?<=${CONSONANT})(?!s)${CONSONANT}|(?<=s)s`,
);
const DOUBTFUL = breaksBefore(CONSONANT);

/**
 * Offers breaks between the syllables of each word that is too long for a
 * line. The rule is rough, and fits English and German about equally.
 */
export function withSoftHyphens(text: string, lettersALine: number) {
  const part = (words: string, breaks: RegExp) =>
    words.replace(/\p{L}+/gu, word =>
      word.length > lettersALine
        ? word.replace(breaks, `$1${SOFT_HYPHEN}`)
        : word,
    );
  return text.length > lettersALine ? part(part(text, SURE), DOUBTFUL) : text;
}
