import type {AppStore} from '../index';

export async function finishImport(_store: AppStore) {}
