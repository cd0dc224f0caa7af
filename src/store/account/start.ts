import type {AppStore} from '../index';

export async function startAccount(_store: AppStore) {}
