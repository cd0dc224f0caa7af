import type {Prayer} from '../../../model/basics';
import type {Madhab} from '../../../model/settings';
import {foldText} from '../../fold';
import type {TimeKind} from '../cells';

/** What the words of a column's heading say. */
export interface Label {
  /** `other` is a time that the app does not use, such as sunrise. */
  name?: Prayer | 'jumuah' | 'other';
  /** A prayer that it serves for, if that has no column: İmsak for Fajr. */
  standsFor?: Prayer;
  /** `any` is a time of the prayer to its left, such as "Salah". */
  kind?: TimeKind | 'any';
  madhab?: Madhab;
  calendar?: 'hijri' | 'date' | 'day' | 'month' | 'year';
}

type Vocabulary<T> = [T, RegExp][];

/** Matches folded words by their start, with or without the Arabic article. */
const starts = (spellings: string) =>
  new RegExp(`(?:^| )(?:al|el|ال)?(?:${spellings.replace(/ /g, '|')})`);

const NAMES: Vocabulary<Label['name']> = [
  [
    'fajr',
    starts(
      'fa(?:j|dj|dsch|g|z)[aei]?r fe[cd]j?r s[ou]u?b[ou]?h sabah morgen(?!d) fruh zora فجر صبح',
    ),
  ],
  [
    'dhuhr',
    starts('(?:dh?|zh?|th)[ou]+h+[aeou]?r (?:dh|z)ur\\b ogle mittag podne ظهر'),
  ],
  ['asr', starts('a+ss?[ae]?r ashar ikindi nachmittag عصر')],
  ['maghrib', starts('ma[gq]h?a?r[ie]+b aksam abend مغرب')],
  ['isha', starts('[ie](?:sh|ch|sch|sy)a yatsi nacht jacija عشاء')],
  [
    'jumuah',
    starts('d?j[ou]u?m dschum dzum cuma friday freitag kh[ou]tb hutbe جمعه'),
  ],
  [
    'other',
    starts(
      'sunrise sonnenauf [sc]c?[hy][ou]+r[ou]+[kq] gunes lever izlazak terbit tulu i[sc]hra[kq] dh?uha zaw+a+l midnight mitternacht tahaj+ud qiyam tara+w teravi kible qibla last شروق',
    ),
  ],
];
const STAND_INS: Vocabulary<Prayer> = [
  ['fajr', starts('imsak s[aeu]h[aeou]*r dawn morgend امساك')],
  ['maghrib', starts('iftar sunset sonnenunter coucher افطار')],
];
const KINDS: Vocabulary<Label['kind']> = [
  ['iqama', /i[qk]+a+m|kamet|اقامه/],
  ['jamaa', /jam+a|dscham|cemaat|congregation|gemeinschaft|جماعه/],
  ['adhan', /a(dh|th|z|dz)a+n|ezan|begin|start|anfang|debut|اذان/],
  ['any', starts('sala+[ht] prayer namaz gebet\\b')],
];
const MADHABS: Vocabulary<Madhab> = [
  ['hanafi', /han[ae]f|(mith?a?l|misl|asr) 2|2 (nd )?mith?l|\bsani\b/],
  [
    'standard',
    /shaf|schaf|standard|(mith?a?l|misl|asr) 1|1 (st )?mith?l|evvel/,
  ],
];
const CALENDAR: Vocabulary<Label['calendar']> = [
  [
    'hijri',
    starts(
      'hi(?:j|dsch|c|dj)r hegir islami lunar rama[dz]h?an muharram safar rabi jumad rajab shaban shawwal dhul هجري رمضان',
    ),
  ],
  ['date', starts('date datum tari[hk] gregorian miladi تاريخ')],
  ['day', starts('day tag\\b gun\\b jour يوم')],
  ['month', starts('month monat mois ay\\b شهر')],
  ['year', starts('year jahr annee yil')],
];
const ENDING = /\b(ends?|ende|until|fin)\b/;

/** Folded words, with "FajrIqama" and "Asr2" taken apart. */
export function wordsOf(text: string): string {
  return foldText(
    text
      // What is left of a letter in a file that is not UTF-8.
      .replace(/\uFFFD/g, '')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/([a-z])(?=\d)|(\d)(?=[a-z])/gi, '$1$2 '),
  );
}

export function readLabel(text: string): Label {
  const words = wordsOf(text);
  const find = <T>(vocabulary: Vocabulary<T>) =>
    vocabulary.find(([, pattern]) => pattern.test(words))?.[0];
  const calendar = find(CALENDAR);
  const standsFor = find(STAND_INS);
  const named = words.includes('jumad') ? undefined : find(NAMES);
  const isOther = named ? ENDING.test(words) && !standsFor : standsFor;
  return {
    name: isOther ? 'other' : named,
    standsFor,
    kind: find(KINDS),
    madhab: find(MADHABS),
    calendar,
  };
}
