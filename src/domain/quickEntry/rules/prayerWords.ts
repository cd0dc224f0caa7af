import type {Prayer} from '../../../model/basics';
import {oneOf, re, vocabulary} from '../patterns';

export type Salah = Prayer | 'jumuah';

const GEBET = '[-_]?gebet(?:e?s)?';

const NAMES = vocabulary<Salah>([
  [
    'fajr',
    `f[ae](?:jj?|dj|dsch|dz|g|c)[aeiu]?r fojor s[ou]u?bu?h sabah zora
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
    `ma(?:gh?|ghh)a?r(?:i|e|ee)bh? magrhib mahgrib aksh?am akscham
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
]);

const SALAH = oneOf('sala{1,2}[th]h? s[oh]o?lat nama{1,2}zi? prayers?');
const LEAD = re`(?:(?:the|dem|der|den|zum) )?(?:(?:praying|${SALAH}(?:ul|u)?)[ -](?:e[ -])?)?(?:(?:[aeu]l|a[dz]h?)[ -]?)?`;
const TRAIL = re`(?:[ -]${SALAH}|${GEBET}|[ -](?:time|zeit))?`;

/** A prayer with the words around it. It captures the name alone. */
export const PRAYER = `${LEAD}(${NAMES.any})${TRAIL}`;
export const toSalah = NAMES.find;
