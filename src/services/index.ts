import {lull} from './background/lull';
import {createLocalBilling} from './billing/localBilling';
import {openCompanionLink} from './companion/companion';
import type {CoreServices} from './core';
import {checkForLoss} from './databaseLoss';
import {openDatabase} from './db/drivers/openDatabase';
import type {Database} from './db/engine/database';
import {openRepository, type Repository} from './db/engine/repository';
import {dropIncoming} from './db/incoming';
import {holdUntil} from './device/leaving';
import {systemServices} from './device/system';
import {openDrafts} from './drafts';
import {keepErrorLog} from './errorLog';
import {createNotifier} from './reminders/notifier';
import {applyStagedValues} from './stagedValues';
import {createCloudServices} from './sync/cloudServices';
import {calendarFeed} from './workCalendar/calendarFeed';

export type Services = Awaited<ReturnType<typeof openServices>>;

/** The stores, migrated and with no import or change of planner left half done. */
async function openStores(
  db: Database,
  system: Omit<CoreServices, 'repository'>,
) {
  const databaseLoss = await checkForLoss(db, system.storage);
  const core = {...system, repository: await openRepository(db, system.now)};
  await applyStagedValues(core);
  const [drafts] = await Promise.all([
    openDrafts({
      getItem: key => core.storage.getItem(key),
      setItem: (key, text) => holdUntil(core.storage.setItem(key, text)),
    }),
    dropIncoming(core.repository),
  ]);
  await core.repository.read(drafts.forgetStored);
  return {core, databaseLoss, drafts};
}

/** `onWait` is called if another browser tab has the database. */
export async function openServices(onWait?: () => void) {
  const system = systemServices();
  keepErrorLog(system.storage);
  const db = await openDatabase(onWait);
  const {core, databaseLoss, drafts} = await openStores(db, system).catch(
    async error => {
      await db.close();
      throw error;
    },
  );
  // Sync can be cut off at any moment, so only the user's writes hold the page.
  const repository: Repository = {
    ...core.repository,
    run: job => holdUntil(core.repository.run(job)),
  };
  return {
    ...core,
    repository,
    databaseLoss,
    drafts,
    billing: createLocalBilling(core.storage),
    ...createCloudServices(core),
    calendarFeed,
    lull,
    notifier: createNotifier(),
    companion: openCompanionLink(),
  };
}
