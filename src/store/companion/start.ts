import {followQuietly} from '../background/followQuietly';
import {
  selectPlanSources,
  selectPlannerId,
} from '../background/selectPlanSources';
import {servicesOf, type AppStore} from '../index';
import {publishSnapshot} from './snapshot';
import {takeTick, takeWaitingTicks} from './takeTicks';

/** Keeps the widgets and the watch up to date, and takes the watch's ticks. */
export function startCompanions(store: AppStore) {
  const {dispatch} = store;
  const {companion: link} = servicesOf(store);
  if (!link) {
    return;
  }
  link.onTick(async tick => {
    const id = await dispatch(takeTick(tick));
    if (id) {
      link.sendReceipt(id);
      await dispatch(publishSnapshot());
    }
  });
  followQuietly(store, selectPlanSources, () => dispatch(publishSnapshot()));
  followQuietly(store, selectPlannerId, async () => {
    await dispatch(takeWaitingTicks());
    await dispatch(publishSnapshot());
  });
}
