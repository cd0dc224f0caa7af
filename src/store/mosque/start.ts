import type {AppStore} from '../index';

export function startMosque(_store: AppStore) {}
