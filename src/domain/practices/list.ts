import {PRAYERS} from '../../model/basics';
import type {Rows} from '../../model/entities';
import {
  PRACTICE_DEFAULTS,
  type Practice,
  type PracticeRoutine,
} from '../../model/worship';

const {anchorMode, anchorPoint, weekdays} = PRACTICE_DEFAULTS;

export const USUAL_ROUTINE: PracticeRoutine = {
  anchorPrayer: 'fajr',
  anchorMode,
  anchorPoint,
  offsetMin: 30,
  weekdays,
  active: true,
};

/** Common practices, by how they differ from the usual routine. */
export const STARTERS = {
  morningAdhkar: {},
  quran: {offsetMin: 45},
  kahf: {offsetMin: 60, weekdays: [5]},
  eveningAdhkar: {anchorPrayer: 'asr'},
  fasting: {anchorPrayer: 'maghrib', offsetMin: 0, weekdays: [1, 4]},
  witr: {anchorPrayer: 'isha', offsetMin: 60},
  tahajjud: {anchorPrayer: 'isha', anchorPoint: 'lastThird', offsetMin: 0},
} satisfies Record<string, Partial<PracticeRoutine>>;
export type StarterKey = keyof typeof STARTERS;

/** The same on every device, so that two which take a starter end with one. */
export const starterId = (key: StarterKey) => `starter/${key}`;
export const isStarterId = (id: string) => id.startsWith('starter/');

/** Stands in for the time of day, which needs a place and a date. */
function rankOf(practice: Practice): number {
  const {anchorPrayer, anchorPoint: point, offsetMin} = practice;
  const afterAdhan = {adhan: 0, iqama: 15, sunrise: 90, lastThird: 400}[point];
  const offset = practice.anchorMode === 'before' ? -offsetMin : offsetMin;
  return PRAYERS.indexOf(anchorPrayer) * 1000 + afterAdhan + offset;
}

/** The practices in the order of the day. */
export const listedPractices = ({practice}: Rows<'practice'>): Practice[] =>
  practice.filter(each => !each.deleted).sort((a, b) => rankOf(a) - rankOf(b));
