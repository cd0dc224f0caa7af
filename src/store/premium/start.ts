import type {AppStore} from '../index';

export async function startPremium(_store: AppStore) {}
