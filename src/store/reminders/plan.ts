import {dayReminders, type Reminder} from '../../domain/reminders/dayReminders';
import {
  isPickSettled,
  pickReminders,
  reminderDays,
  type Room,
} from '../../domain/reminders/pickReminders';
import {planDay} from '../../domain/schedule/planDays';
import {dateRange} from '../../domain/time/dates';
import {loadDayRows} from '../../services/db/queries/dayQueries';
import type {TimedNotice} from '../../services/reminders/notifierTypes';
import type {AppThunk} from '../index';
import {selectPlanContext, selectToday} from '../selectors';
import {noticeOf} from './notices';

/** The coming reminders by Today's scheduler, as many as there is room for. */
export const planNotices =
  (room: Room): AppThunk<Promise<TimedNotice[]>> =>
  async (_dispatch, getState, {repository, lull}) => {
    const state = getState();
    const context = selectPlanContext(state);
    if (!context) {
      return [];
    }
    const {from, to} = reminderDays(selectToday(state));
    const rows = await repository.read(read => loadDayRows(read, from, to));
    const reminders: Reminder[] = [];
    for (const date of dateRange(from, to)) {
      // The screens get a turn between days.
      await lull(0);
      const fajr = context.almanac(date).windows.fajr.adhan;
      if (isPickSettled(reminders, fajr, room)) {
        break;
      }
      const layout = planDay(rows, date, context);
      reminders.push(...dayReminders(layout, rows, state.settings));
    }
    return pickReminders(reminders, room).map(each => noticeOf(state, each));
  };
