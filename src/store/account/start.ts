import {servicesOf, type AppStore} from '../index';
import {cloudChanged} from './slice';

export async function startAccount(store: AppStore) {
  const {cloud} = servicesOf(store);
  await cloud.start(state => store.dispatch(cloudChanged(state)));
}
