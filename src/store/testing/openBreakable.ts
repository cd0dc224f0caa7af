import {i18n} from '../../i18n';
import {createLocalBilling} from '../../services/billing/localBilling';
import {openNodeDatabase} from '../../services/db/drivers/nodeDatabase';
import {applyStagedValues} from '../../services/stagedValues';
import {loadSettings} from '../settings/settings';
import {hideToast} from '../toast/slice';
import {openPlanner} from './openPlanner';

export const FAULTS = {
  refusedBatch: 'the database refuses a batch',
  fullDatabase: 'SQLite runs out of pages at the end of a batch',
  refusedKeys: 'the key-value store refuses to write',
};
const ROOMY_PAGES = 1_000_000;
/** Small changes fit into the pages that exist, so this makes a batch need more. */
const BALLAST = ['INSERT INTO ballast VALUES (zeroblob(1000000))'];

/** A planner whose stores can be made to fail for the length of one action. */
export async function openBreakable() {
  let fault = null;
  const real = openNodeDatabase();
  await real.batch([['CREATE TABLE ballast (bytes)']]);
  const unless =
    (broken, job) =>
    async (...args) => {
      if (fault === broken) {
        throw new Error('Disk I/O error');
      }
      return job(...args);
    };
  const db = {
    ...real,
    batch: unless(FAULTS.refusedBatch, statements =>
      real.batch(
        fault === FAULTS.fullDatabase ? [...statements, BALLAST] : statements,
      ),
    ),
  };
  const items = new Map();
  const storage = {
    getItem: async key => items.get(key) ?? null,
    setItem: unless(FAULTS.refusedKeys, (key, text) => items.set(key, text)),
    removeItem: unless(FAULTS.refusedKeys, key => items.delete(key)),
  };
  let status = 'unasked';
  const notifier = {
    permission: async () => ({status, exact: true}),
    ask: async () => (status = 'granted'),
  };
  const extend = core => ({
    billing: createLocalBilling(core.storage),
    notifier,
  });
  const planner = await openPlanner({db, storage, extend});

  async function capDatabase(sparePages) {
    const [{page_count: pages}] = await real.query('PRAGMA page_count');
    await real.query(`PRAGMA max_page_count = ${pages + sparePages}`);
  }

  return {
    ...planner,
    capDatabase,
    toast: () => planner.store.getState().toast.current,
    async during(chosen, action) {
      planner.dispatch(hideToast());
      fault = chosen;
      await capDatabase(fault === FAULTS.fullDatabase ? 0 : ROOMY_PAGES);
      const result = await planner.dispatch(action);
      fault = null;
      return result;
    },
    /** Every table and key, and what screens draw from. */
    everything: () =>
      planner.read(async () => {
        const tables = await real.query(
          "SELECT name FROM sqlite_master WHERE type = 'table'",
        );
        const rows = await Promise.all(
          tables.map(({name}) => real.query(`SELECT * FROM "${name}"`)),
        );
        const {settings, premium, times, writes} = planner.store.getState();
        return {
          stored: {
            rows,
            keys: {
              ...Object.fromEntries(items),
              settings: JSON.parse(items.get('settings')),
            },
          },
          shown: {settings, premium, times, language: i18n.language},
          lastOverlay: writes.journal.at(-1),
        };
      }),
    async restart() {
      const next = await openPlanner({db, storage, extend});
      await applyStagedValues(next.services);
      await next.dispatch(loadSettings());
      return next;
    },
  };
}
