import {createSelector} from '@reduxjs/toolkit';
import type {CompanionLink} from '../../services/companion/companionLink';
import {readClock} from '../clock/clock';
import {servicesOf, watchState, type AppState, type AppStore} from '../index';
import {latestOnly} from '../../services/latestOnly';
import {selectFormat, selectPlanContext, selectToday} from '../selectors';
import {applyTick} from './applyTick';
import {loadSnapshot} from './snapshot';

const SHOWN_KINDS = ['task', 'practice', 'prayerLog', 'pause'] as const;

/** A new value whenever the snapshot may have changed. */
const selectSources = createSelector(
  [
    selectPlanContext,
    selectToday,
    selectFormat,
    ({writes}: AppState) =>
      SHOWN_KINDS.map(kind => writes.revisions[kind]).join(),
  ],
  (...sources) => sources,
);

function createPublisher(store: AppStore, link: CompanionLink) {
  const publish = latestOnly(async () =>
    link.publish(JSON.stringify(await store.dispatch(loadSnapshot()))),
  );
  // The last snapshot stays, and the next change or resume tries again.
  return () => publish().catch(() => undefined);
}

const servers = new WeakMap<AppStore, () => Promise<void>>();

/** Keeps the widgets and the watch up to date, and takes the watch's ticks. */
export function startCompanions(store: AppStore) {
  const {companion: link, onResume} = servicesOf(store);
  if (!link) {
    return;
  }
  const publish = createPublisher(store, link);
  // A tick that fails stays on the watch, which offers it again.
  const take = (tick: string) =>
    store.dispatch(applyTick(tick)).catch(() => null);

  const serve = async () => {
    // Timers rest in the background, so the store's clock may be days old.
    store.dispatch(readClock());
    for (const tick of await link.pendingTicks().catch(() => [])) {
      await take(tick);
    }
    await publish();
  };

  link.onTick(async tick => {
    store.dispatch(readClock());
    const id = await take(tick);
    if (id) {
      link.sendReceipt(id);
      await publish();
    }
  });
  watchState(store, selectSources, publish);
  onResume(serve);
  servers.set(store, serve);
  serve();
}

/** Takes the ticks that wait, and resolves once the watch has been answered. */
export async function serveWatch(store: AppStore): Promise<void> {
  await servers.get(store)?.();
}
