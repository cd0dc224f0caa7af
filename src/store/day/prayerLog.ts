import {prayerLogId} from '../../domain/schedule/planDays';
import {i18n} from '../../i18n';
import type {IsoDate, Prayer} from '../../model/basics';
import {upsert} from '../../model/change';
import type {PrayerMark} from '../../model/worship';
import {loadRecentMarks} from '../../services/db/queries/dayQueries';
import type {AppThunk} from '../index';
import {showToast} from '../toast/slice';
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

/** Marks a prayer "on time" or "in congregation", as it has lately been more often. */
export const markAsUsual =
  (date: IsoDate, prayer: Prayer, name: string): AppThunk<Promise<boolean>> =>
  dispatch =>
    dispatch(
      write(async read => {
        const recent = await loadRecentMarks(read, prayer, date);
        const count = (status: PrayerMark) =>
          recent.filter(log => log.status === status).length;
        const usual = count('jamaa') > count('onTime') ? 'jamaa' : 'onTime';
        dispatch(
          showToast({
            text: `${name}: ${i18n.t(`mark.${usual}`)}`,
            undo: [prayerMarkChange(date, prayer, 'unset')],
          }),
        );
        return [prayerMarkChange(date, prayer, usual)];
      }),
    );
