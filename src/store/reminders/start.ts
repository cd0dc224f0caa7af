import type {AppStore} from '../index';
import {readPermission} from './permission';

export function startReminders(store: AppStore) {
  store.dispatch(readPermission());
}
