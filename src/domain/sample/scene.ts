import type {Instant, IsoDate, Locale} from '../../model/basics';
import type {Almanac} from '../prayer/prayerDay';
import type {Dice} from './random';

/** What every part of a sample is made from. */
export interface Scene {
  dice: Dice;
  almanac: Almanac;
  locale: Locale;
  now: Instant;
  today: IsoDate;
  /** The sample's weeks, which end with today. */
  dates: IsoDate[];
}
