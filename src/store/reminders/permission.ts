import type {Settings} from '../../model/settings';
import type {KeyValueStore} from '../../services/core';
import {reportError} from '../../services/errorLog';
import type {NoticePermission} from '../../services/reminders/notifierTypes';
import type {AppThunk} from '../index';
import {updateSettings} from '../settings/settings';
import {permissionRead} from './slice';

const NOTIFICATIONS_KEY = 'notificationsAnswered';
const ALARMS_KEY = 'exactAlarmsAsked';

/** If this fails, the app merely offers the question once more. */
const noteAnswered = (storage: KeyValueStore, key: string) =>
  storage.setItem(key, 'yes').catch(() => undefined);

export const readPermission =
  (): AppThunk<Promise<NoticePermission>> =>
  async (dispatch, _getState, {notifier, storage}) => {
    const permission = {...(await notifier.permission())};
    const answered = await storage.getItem(NOTIFICATIONS_KEY);
    if (!answered && permission.status === 'granted') {
      await noteAnswered(storage, NOTIFICATIONS_KEY);
    }
    // Android reports a refusal before it has asked.
    if (!answered && permission.status === 'denied' && notifier.openSettings) {
      permission.status = 'unasked';
    }
    dispatch(permissionRead(permission));
    return permission;
  };

/**
 * Asks for notifications, and on Android then for exact alarms, each unless the
 * user has been asked before. It never rejects.
 */
export const askForNotifications =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {notifier, storage}) => {
    try {
      let {permission} = getState().reminders;
      if (permission?.status === 'unasked') {
        await notifier.ask();
        await noteAnswered(storage, NOTIFICATIONS_KEY);
        permission = await dispatch(readPermission());
      }
      const inexact = permission?.status === 'granted' && !permission.exact;
      if (inexact && !(await storage.getItem(ALARMS_KEY))) {
        await noteAnswered(storage, ALARMS_KEY);
        // Android has no dialog for this, only a page with a switch.
        await notifier.openSettings?.('alarms');
      }
    } catch (error) {
      reportError('ask for notifications', error);
    }
  };

export type ReminderChoice = Pick<
  Settings,
  'prayerReminders' | 'reviewReminder'
>;

/** Stores which reminders the user wants, and asks the system if need be. */
export const chooseReminders =
  (choice: ReminderChoice): AppThunk<Promise<unknown>> =>
  dispatch =>
    // A browser allows the question only in the tap's own turn.
    Promise.all([
      dispatch(updateSettings(choice)),
      (choice.prayerReminders || choice.reviewReminder) &&
        dispatch(askForNotifications()),
    ]);
