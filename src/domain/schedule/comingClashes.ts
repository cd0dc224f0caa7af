import {PRAYERS, type IsoDate} from '../../model/basics';
import {isExcused} from '../practices/days';
import type {PrayerWindow} from '../prayer/prayerDay';
import {pinnedItems} from './pinnedItems';
import {layoutInputs, type DayRows, type PlanContext} from './planDays';
import {slotFor} from './prayerSlots';

/** The prayers of these days that have no time, in order. */
export function prayersWithoutTime(
  rows: DayRows,
  from: IsoDate,
  to: IsoDate,
  context: PlanContext,
): PrayerWindow[] {
  return layoutInputs(rows, from, to, context)
    .filter(input => !isExcused(rows, input.day.date))
    .flatMap(input => {
      const pinned = pinnedItems(input);
      return PRAYERS.map(prayer => input.day.windows[prayer]).filter(
        window => slotFor(input.day, window, pinned).state === 'noTime',
      );
    });
}
