import {lull} from './background/lull';
import {createLocalBilling} from './billing/localBilling';
import {openCompanionLink} from './companion/companion';
import type {CoreServices} from './core';
import {openDatabase} from './db/drivers/openDatabase';
import {openRepository} from './db/engine/repository';
import {systemServices} from './device/system';
import {openDrafts} from './drafts';
import {keepErrorLog} from './errorLog';
import {createNotifier} from './reminders/notifier';
import {createCloudServices} from './sync/cloudServices';
import {calendarFeed} from './workCalendar/calendarFeed';

export type Services = Awaited<ReturnType<typeof openServices>>;

/** `onWait` is called if another browser tab has the database. */
export async function openServices(onWait?: () => void) {
  const system = systemServices();
  keepErrorLog(system.storage);
  const db = await openDatabase(onWait);
  const repository = await openRepository(db, system.now).catch(async error => {
    await db.close();
    throw error;
  });
  const core: CoreServices = {...system, repository};
  return {
    ...core,
    drafts: await openDrafts(core.storage),
    billing: createLocalBilling(core.storage),
    ...createCloudServices(core),
    calendarFeed,
    lull,
    notifier: createNotifier(),
    companion: openCompanionLink(),
  };
}
