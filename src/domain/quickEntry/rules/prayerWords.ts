import type {Prayer} from '../../../model/basics';
import {lazyPattern, oneOf, re, vocabulary} from '../patterns';

export type Moment = Prayer | 'jumuah' | 'taraweeh' | 'sunrise' | 'lastThird';

const GEBET = re`[-\s]?gebet(?:e?s)?`;

const NAMES = vocabulary<Moment>([
  [
    'fajr',
    `f[ae](?:jj?|dj|dsch|dz|g|c)[aeiu]?r fojor s[ou]u?bu?h sabah imsak dawn(?!_pray)
     (?:morning|dawn)_prayers? (?:morgen|frue?h)${GEBET} (?:ال)?فجر`,
  ],
  [
    'dhuhr',
    `(?:dh?|zh?|th)(?:u|o|ou)h[aeuo]?r (?:dh|z)u'?hu?r dhur zur zoher johor
     oe?gle(?:n|_?namazi)? podne (?:noon|midday)_prayers? mittags?${GEBET}
     (?:ال)?ظهر`,
  ],
  [
    'asr',
    `'?a'?a?ss?[ae]?r ashar asor ikindi(?:ja)? afternoon_prayers?
     nachmittags?${GEBET} (?:ال)?عصر`,
  ],
  [
    'maghrib',
    `ma(?:gh?|ghh)a?r(?:i|e|ee)bh? magrhib maghrb mahgrib aksh?am akscham
     iftaa?ri? sunset sundown sonnenuntergang fastenbrechen
     (?:sunset|evening)_prayers? abend${GEBET} (?:ال)?مغرب`,
  ],
  [
    'isha',
    `'?[ie](?:sh|sch|ch|sy)a'?a?[h']? isyak yatsi jacija night_prayers?
     nacht${GEBET} (?:ال)?عشاء`,
  ],
  [
    'jumuah',
    `(?:j|dj|dsch|dz)(?:u|ou|o)mm?(?:u|ou|o)?'?a'?a?[ht]? cuma
     friday_prayers? freitags?${GEBET} (?:ال)?جمعه`,
  ],
  ['taraweeh', 't[ae]ra{1,2}[wv](?:i|ee|ie)h?'],
  ['sunrise', 'sun[-_]?rise sonnenaufgang sh(?:u|ou)r(?:u|oo|ou)[qk] schuruk'],
  [
    'lastThird',
    `(?:last|final)_(?:third|1/3)(?:_of_(?:the_)?night|(?!_of))
     letzte[nms]?_(?:nachtdrittel|drittel(?:_der_nacht|(?!_de[rs])))`,
  ],
]);

const SALAH = oneOf('sala{1,2}[th]h? s[oh]o?lat nama{1,2}zi? prayers?');
const LEAD = re`(?:(?:the|dem|der|den|zum) )?(?:(?:praying|${SALAH}(?:ul|u)?)[ -](?:e[ -])?)?(?:(?:[aeu]l|a[dz]h?)[ -]?)?`;
/** The last group is the Turkish ending in "ikindiden sonra". */
const TRAIL = re`(?:[ -]${SALAH}|${GEBET}|[ -](?:time|zeit))?(?:'?n?[dt][ae]n(?= (?:sonra|once)))?`;

const MENTION = lazyPattern(
  `(?<![a-z'])${LEAD}(${NAMES.any})${TRAIL}(?![a-z'])`,
  'g',
);

const MARKS = vocabulary<Moment>([
  ['fajr', 'F+'],
  ['dhuhr', 'D+'],
  ['asr', 'A+'],
  ['maghrib', 'M+'],
  ['isha', 'I+'],
  ['jumuah', 'J+'],
  ['taraweeh', 'T+'],
  ['sunrise', 'S+'],
  ['lastThird', 'L+'],
]);

/**
 * Overwrites each mention of a moment with its capital initial, at the same
 * length: "after the asr prayer" becomes "after AAAAAAAAAAAAAA". The spellings
 * are thus compiled once, and not again in each rule.
 */
export function markPrayers(plain: string): string {
  return plain.replace(MENTION(), (mention, name: string) =>
    (NAMES.find(name) ?? '').charAt(0).toUpperCase().repeat(mention.length),
  );
}

export const MARKED = '[A-Z]+';

/** The first marked moment in a piece of plain text. */
export const toMoment = (text = '') => MARKS.find(/[A-Z]/.exec(text)?.[0]);
