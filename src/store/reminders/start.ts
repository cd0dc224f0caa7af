import type {AppStore} from '../index';

export function startReminders(_store: AppStore) {}
