import {calendarOf} from '../../domain/workCalendar/testing/calendars';
import {i18n} from '../../i18n';
import {createLocalBilling} from '../../services/billing/localBilling';
import {openNodeDatabase} from '../../services/db/drivers/nodeDatabase';
import {openDrafts} from '../../services/drafts';
import {applyStagedValues} from '../../services/stagedValues';
import {createCloud} from '../../services/sync/createCloud';
import {cloudStandIns} from '../../services/sync/testing/openDevice';
import {startAccount} from '../account/start';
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

export const CALENDAR = calendarOf([
  'UID:a | SUMMARY:Stand-up | DTSTART:20270107T090000 | DURATION:PT1H | RRULE:FREQ=DAILY;COUNT=3',
]);

/**
 * A planner whose stores can be made to fail for the length of one action. With
 * a test server, it has accounts too.
 */
export async function openBreakable(server?) {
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
  const secrets = new Map();
  const keychain = {
    getItem: async key => secrets.get(key) ?? null,
    setItem: async (key, text) => secrets.set(key, text),
    removeItem: async key => secrets.delete(key),
  };
  const drafts = await openDrafts(storage);
  const extend = core => ({
    billing: createLocalBilling(core.storage),
    notifier,
    drafts,
    calendarFeed: {secrets: keychain, download: async () => CALENDAR},
    lull: async () => undefined,
    ...(server &&
      createCloud(core, {...cloudStandIns(server.link()), keychain})),
  });
  const planner = await openPlanner({db, storage, extend});
  if (server) {
    await startAccount(planner.store);
  }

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
      try {
        return await planner.dispatch(action);
      } finally {
        fault = null;
        await capDatabase(ROOMY_PAGES);
      }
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
            secrets: Object.fromEntries(secrets),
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
