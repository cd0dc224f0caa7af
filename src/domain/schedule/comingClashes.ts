import {PRAYERS, type IsoDate} from '../../model/basics';
import {isExcused} from '../practices/days';
import type {PrayerWindow} from '../prayer/prayerDay';
import {dateRange} from '../time/dates';
import {pinnedItems} from './pinnedItems';
import {layoutInput, type DayRows, type PlanContext} from './planDays';
import {slotFor} from './prayerSlots';

/** The prayers of these days that have no time, in order. */
export function prayersWithoutTime(
  rows: DayRows,
  from: IsoDate,
  to: IsoDate,
  context: PlanContext,
): PrayerWindow[] {
  return dateRange(from, to)
    .filter(date => !isExcused(rows, date))
    .flatMap(date => {
      const input = layoutInput(rows, date, context);
      const pinned = pinnedItems(input);
      return PRAYERS.map(prayer => input.day.windows[prayer]).filter(
        window => slotFor(input.day, window, pinned).state === 'noTime',
      );
    });
}
