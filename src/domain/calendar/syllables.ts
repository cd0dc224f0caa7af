const SOFT_HYPHEN = '\u00ad';
const VOWEL = '[aeiouyäöüéèáı]';
const ONSET =
  '(?:sch|[cpstdgk]h|ck|qu|[bfgp][lr]|[cdkt]r|[bcdfghj-np-tvwxzßçşğ])';
/** A break goes before a consonant that opens a syllable, but never near an end. */
const SYLLABLE = new RegExp(
  `(\\p{L}*?${VOWEL}\\p{L}*?)(?<=\\p{L}{2})(?=${ONSET}${VOWEL}\\p{L})`,
  'giu',
);

/**
 * Offers a break between the syllables of each word that is too long for a
 * line. The rule is rough, and fits English and German about equally.
 */
export const withSoftHyphens = (text: string, lettersALine: number) =>
  text.replace(/\p{L}+/gu, word =>
    word.length > lettersALine
      ? word.replace(SYLLABLE, `$1${SOFT_HYPHEN}`)
      : word,
  );
