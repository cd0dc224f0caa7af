import {prayerLogId} from '../../domain/schedule/planDays';
import type {IsoDate, Prayer} from '../../model/basics';
import {upsert} from '../../model/change';
import type {PrayerMark} from '../../model/worship';
import {write} from '../write';

export function prayerMarkChange(
  date: IsoDate,
  prayer: Prayer,
  status: PrayerMark,
) {
  const log = {id: prayerLogId(date, prayer), date, prayer, status};
  return upsert('prayerLog', log, {status});
}

export const markPrayer = (date: IsoDate, prayer: Prayer, status: PrayerMark) =>
  write([prayerMarkChange(date, prayer, status)]);
