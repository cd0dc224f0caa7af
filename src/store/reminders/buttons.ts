import {MINUTE} from '../../domain/time/dates';
import {i18n} from '../../i18n';
import {
  SNOOZE_MIN,
  type NoticeButton,
  type TimedNotice,
} from '../../services/reminders/notifierTypes';
import {selectPlannerId} from '../background/selectPlanSources';
import {tickOff} from '../background/tickables';
import type {AppThunk} from '../index';
import {selectAlmanac} from '../selectors';
import {write} from '../write';

/** Does what a reminder's button says. The system has taken the reminder away. */
export const pressButton =
  (notice: TimedNotice, button: NoticeButton): AppThunk<Promise<void>> =>
  async (dispatch, getState, {notifier, now}) => {
    const {about, planner} = notice;
    if (!about || planner !== selectPlannerId(getState())) {
      return;
    }
    const putOff = (at: number) =>
      notifier.schedule([{...notice, at, snoozed: true}]);
    if (button === 'snooze') {
      return putOff(now() + SNOOZE_MIN * MINUTE);
    }

    // A prayer cannot have been prayed before its adhan, so it is asked again.
    const adhan =
      about.kind === 'prayer' &&
      selectAlmanac(getState())?.(about.date).windows[about.target].adhan;
    if (adhan && adhan > now()) {
      return putOff(adhan);
    }

    const stored = await dispatch(
      write(read => tickOff(read, getState(), about, now())),
    );
    if (!stored) {
      await notifier.show({...notice, body: i18n.t('common.saveFailed')});
    }
  };
