import {PRAYERS} from '../../model/basics';
import type {Rows} from '../../model/entities';
import type {Practice} from '../../model/worship';

export type PracticeTiming = Pick<Practice, 'anchorPrayer' | 'offsetMin'>;

/** Common practices, each timed to follow its prayer. */
export const STARTERS = [
  {key: 'morningAdhkar', anchorPrayer: 'fajr', offsetMin: 30},
  {key: 'quran', anchorPrayer: 'fajr', offsetMin: 45},
  {key: 'eveningAdhkar', anchorPrayer: 'asr', offsetMin: 30},
  {key: 'witr', anchorPrayer: 'isha', offsetMin: 60},
] as const;

/** The practices in the order of the day. */
export function listedPractices({practice}: Rows<'practice'>): Practice[] {
  const rank = (each: Practice) => PRAYERS.indexOf(each.anchorPrayer);
  return practice
    .filter(each => !each.deleted)
    .sort((a, b) => rank(a) - rank(b) || a.offsetMin - b.offsetMin);
}
