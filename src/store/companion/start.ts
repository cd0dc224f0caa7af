import type {AppStore} from '../index';

export function startCompanions(_store: AppStore) {}
