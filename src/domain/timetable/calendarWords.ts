import {foldText} from '../fold';

/** Looks a word up among names in English, German, Turkish, French and Arabic. */
function lookUp(names: string[], shortest: number) {
  const indexes = new Map<string, number>();
  names.forEach((spellings, index) => {
    for (const name of foldText(spellings).split(' ')) {
      for (let length = shortest; length < name.length; length++) {
        const start = name.slice(0, length);
        indexes.set(start, indexes.get(start) ?? index);
      }
    }
  });
  names.forEach((spellings, index) => {
    foldText(spellings)
      .split(' ')
      .forEach(name => indexes.set(name, index));
  });
  return (word: string) => indexes.get(word);
}

/** From 0, for a folded month name or its abbreviation. */
export const monthNamed = lookUp(
  [
    'January Januar Jänner Ocak janvier يناير',
    'February Februar Şubat février فبراير',
    'March März Mrz Mart mars مارس',
    'April Nisan avril أبريل',
    'May Mai Mayıs مايو',
    'June Juni Haziran juin يونيو',
    'July Juli Temmuz juillet يوليو',
    'August Ağustos août أغسطس',
    'September Eylül septembre سبتمبر',
    'October Oktober Ekim octobre أكتوبر',
    'November Kasım novembre نوفمبر',
    'December Dezember Aralık décembre ديسمبر',
  ],
  3,
);

const ENGLISH_AND_GERMAN = [
  'Sunday Sundays Sonntag sonntags',
  'Monday Mondays Montag montags',
  'Tuesday Tuesdays Dienstag dienstags',
  'Wednesday Wednesdays Mittwoch mittwochs',
  'Thursday Thursdays Donnerstag donnerstags',
  'Friday Fridays Freitag freitags',
  'Saturday Saturdays Samstag samstags',
];
const OTHERS = [
  'Pazar dimanche الأحد',
  'Pazartesi Pzt lundi الاثنين',
  'Salı mardi الثلاثاء',
  'Çarşamba mercredi الأربعاء',
  'Perşembe jeudi الخميس',
  'Cuma vendredi الجمعة',
  'Cumartesi Cmt samedi السبت',
];
const inEnglishOrGerman = lookUp(ENGLISH_AND_GERMAN, 2);
const inOthers = lookUp(OTHERS, 3);

/** From 0 for Sunday, for a folded weekday name or its abbreviation. */
export function weekdayNamed(word: string): number | undefined {
  return inEnglishOrGerman(word) ?? inOthers(word);
}
