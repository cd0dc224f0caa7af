import {lazyPattern, oneOf, re, vocabulary} from '../patterns';

const NUMBER_WORDS = vocabulary([
  [1, 'one eine[rnms]? eins?'],
  [2, 'two zwei a_couple(?:_of)?'],
  [3, 'three drei'],
  [4, 'four vier'],
  [5, 'five fue?nf'],
  [6, 'six sechs'],
  [7, 'seven sieben'],
  [8, 'eight acht'],
  [9, 'nine neun'],
  [10, 'ten zehn'],
  [11, 'eleven elf'],
  [12, 'twelve zwoe?lf'],
  [14, 'fourteen vierzehn'],
  [15, 'fifteen fue?nfzehn'],
  [25, 'twenty[-_]?five fue?nfundzwanzig'],
  [20, 'twenty zwanzig'],
  [35, 'thirty[-_]?five fue?nfunddreissig'],
  [30, 'thirty dreissig'],
  [45, 'forty[-_]?five fue?nfundvierzig'],
  [40, 'forty vierzig'],
  [50, 'fifty fue?nfzig'],
  [60, 'sixty sechzig'],
  [90, 'ninety neunzig'],
]);

export const NUMBER_WORD = NUMBER_WORDS.any;
export const COUNT = re`(?:\d{1,4}|${NUMBER_WORD}|an?(?= ))`;

/** Reads digits, a number word, or "a". */
export function toNumber(word = ''): number {
  return /^\d/.test(word)
    ? Number(word.replace(',', '.'))
    : (NUMBER_WORDS.find(word) ?? 1);
}

const HOURS = oneOf(re`hours? hrs?\.? h stunden? std\.?`);
const MINUTES = oneOf(re`minutes? minuten mins?\.? m`);
/** Any text with a length of time in it matches this. */
export const LENGTH_CUE =
  /\d ?[hm]|[ ½¼¾](?:h|m|hrs?|mins?)\b|hour|min|stunde|std/;
export const ROUGHLY = `(?:${oneOf(re`about around roughly approx\.? exactly
  etwa ca\.? circa ungefae?hr genau`)} |~ ?)?`;
export const TIME_UNIT = `(?:${HOURS}|${MINUTES})`;
const DECIMAL = re`(?:\d{1,4}[.,]\d{1,2}|${COUNT})`;

type Form = readonly [string, (first?: string, second?: string) => number];

/** Longer forms stand before the forms that they begin with. */
const FORMS: readonly Form[] = [
  [re`(?:an? )?half(?: an)?[ -]hour|(?:1/2|½) ?(?:an )?${HOURS}`, () => 30],
  [re`(?:(?:ei|')?ner? )?halben? ${HOURS}`, () => 30],
  [re`(?:three quarters of an|3/4|¾) ?${HOURS}`, () => 45],
  [re`(?:einer? )?drei ?viertel ?stunde`, () => 45],
  [re`(?:a )?quarter(?: of an)?[ -]hour|(?:1/4|¼) ?${HOURS}`, () => 15],
  [re`(?:einer? )?viertel ?stunde`, () => 15],
  [re`anderthalb ${HOURS}`, () => 90],
  [
    re`(${COUNT})(?: and a half| ?einhalb| ?½| 1/2) ?${HOURS}`,
    hours => toNumber(hours) * 60 + 30,
  ],
  [re`(${COUNT}) hours? and a half`, hours => toNumber(hours) * 60 + 30],
  [
    re`(${COUNT}) ?${HOURS} ?(?:and |und )?(${COUNT}) ?${MINUTES}`,
    (hours, minutes) => toNumber(hours) * 60 + toNumber(minutes),
  ],
  [
    re`(\d{1,2})(?:h|hr| ?hrs? | ?std\.? |:(?=\d\d ?${HOURS}))([0-5]\d)(?: ?${HOURS})?`,
    (hours, minutes) => toNumber(hours) * 60 + toNumber(minutes),
  ],
  [re`(${DECIMAL}) ?${HOURS}`, hours => toNumber(hours) * 60],
  [re`(${DECIMAL})[ -]?${MINUTES}`, toNumber],
];

const WHOLE_FORMS = FORMS.map(
  ([source, read]) => [lazyPattern(`^(?:${source})$`), read] as const,
);

/** A length of time. It captures nothing. The lookahead keeps out "einem". */
export const LENGTH = `(?!einem )(?:${FORMS.map(([source]) =>
  source.replace(/\((?!\?)/g, '(?:'),
).join('|')})`;

/** Reads a match of `LENGTH`, or a bare number, as whole minutes. */
export function toMinutes(length = ''): number {
  for (const [pattern, read] of WHOLE_FORMS) {
    const match = pattern().exec(length);
    if (match) {
      return Math.round(read(match[1], match[2]));
    }
  }
  return toNumber(length);
}
