import type {Settings} from '../../model/settings';
import type {KeyValueStore} from '../../services/core';
import type {NoticePermission} from '../../services/reminders/notifierTypes';
import type {AppThunk} from '../index';
import {updateSettings} from '../settings/settings';
import {permissionRead} from './slice';

const ANSWERED_KEY = 'notificationsAnswered';

/** If this fails, the app merely offers the question once more. */
const noteAnswered = (storage: KeyValueStore) =>
  storage.setItem(ANSWERED_KEY, 'yes').catch(() => undefined);

export const readPermission =
  (): AppThunk<Promise<NoticePermission>> =>
  async (dispatch, _getState, {notifier, storage}) => {
    const permission = {...(await notifier.permission())};
    const answered = await storage.getItem(ANSWERED_KEY);
    if (!answered && permission.status === 'granted') {
      await noteAnswered(storage);
    }
    // Android reports a refusal before it has asked.
    if (!answered && permission.status === 'denied' && notifier.openSettings) {
      permission.status = 'unasked';
    }
    dispatch(permissionRead(permission));
    return permission;
  };

/** Shows the system's question, unless the user has answered it before. */
export const askForNotifications =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {notifier, storage}) => {
    if (getState().reminders.permission?.status === 'unasked') {
      await notifier.ask();
      await noteAnswered(storage);
      await dispatch(readPermission());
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
