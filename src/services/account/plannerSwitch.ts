import {pick} from '../../domain/fields';
import {KINDS} from '../../model/entities';
import type {Settings} from '../../model/settings';
import type {CoreServices, KeyValueStore} from '../core';
import type {Statement} from '../db/engine/database';
import type {Reader} from '../db/engine/reader';
import type {Transaction} from '../db/engine/repository';
import {emptyTables} from '../db/engine/wholeTables';
import {DRAFTS_KEY} from '../drafts';
import {applyStagedValues, stageValue, stagedValue} from '../stagedValues';
import {SETTINGS_KEY, decodeSettings, encodeSettings} from '../storedSettings';
import {sendToNewOwner} from '../sync/rowStates';
import {saveState} from '../sync/syncState';
import {createEraser} from './erase';
import {
  readPlanner,
  savePlanner,
  unrecordedOwner,
  type Account,
} from './planner';
import {
  bringBack,
  copyAside,
  dropAside,
  listAside,
  prefixOf,
  type AsidePlanner,
} from './putAside';

/** What a planner has outside SQLite. */
const OWN_KEYS = [SETTINGS_KEY, DRAFTS_KEY];

/** A new planner starts with these of the last one's settings. */
const LOOK: (keyof Settings)[] = ['locale', 'theme'];
const PLACE: (keyof Settings)[] = [
  'place',
  'method',
  'asrMadhab',
  'nightRule',
  'onboarded',
];

const clear = (read: Reader): Statement[] => [
  ...emptyTables(read),
  ['DELETE FROM meta'],
];

/**
 * What was assigned to or ticked by the earlier owner is now the new one's. The
 * stamps stay, so a server that still has these tasks keeps its own word.
 */
const handOver = (from: Account | null, to: Account) =>
  (from ? ['assigneeId', 'completedBy'] : []).map((column): Statement => [
    `UPDATE task SET ${column} = ? WHERE ${column} = ?`,
    [to.userId, from?.userId ?? null],
  ]);

/**
 * Opens, puts aside and removes planners. Each step is one batch, so a kill
 * leaves one planner or the other open, and neither in pieces.
 */
export function createPlannerSwitch(
  core: CoreServices,
  keychain: KeyValueStore,
) {
  const {repository, storage, now, newId} = core;
  const erase = createEraser(storage, keychain);

  async function isBlank(read: Reader) {
    const tables = KINDS.filter(kind => kind !== 'placePeriod');
    const [found] = await read.query(
      `SELECT ${tables.map(kind => `EXISTS (SELECT 1 FROM ${kind})`).join(' OR ')} AS any`,
    );
    return !found?.any && (await storage.getItem(DRAFTS_KEY)) === null;
  }

  /** Puts the open planner aside, unless it is nobody's and holds nothing. */
  async function putAside(read: Reader): Promise<Statement[]> {
    const planner = await readPlanner(read);
    if (!planner.owner && (await isBlank(read))) {
      return clear(read);
    }
    const values = OWN_KEYS.map(async key =>
      stageValue(key, await storage.getItem(key)),
    );
    return [
      savePlanner(planner),
      ...(await Promise.all(values)),
      ...(await copyAside(read, planner, now())),
      ...clear(read),
    ];
  }

  async function startNew(owner: Account | null, kept: (keyof Settings)[]) {
    const settings = decodeSettings(await storage.getItem(SETTINGS_KEY));
    return [
      savePlanner({id: newId(), owner}),
      stageValue(SETTINGS_KEY, encodeSettings(pick(settings, kept))),
      stageValue(DRAFTS_KEY, null),
    ];
  }

  /** Runs a job that stores one batch, and puts its staged values in place. */
  async function swap(job: (transaction: Transaction) => Promise<void>) {
    // A change of settings that a kill cut short belongs to the open planner.
    await applyStagedValues(core);
    await repository.run(job);
    await applyStagedValues(core);
  }

  const reopen = (aside: AsidePlanner, also: Statement[] = []) =>
    swap(async ({read, replace}) =>
      replace([
        ...(await putAside(read)),
        ...(await bringBack(read, aside)),
        ...also,
      ]),
    );

  const setOwner = (owner: Account | null) =>
    repository.run(async ({read, merge}) =>
      merge([], [savePlanner({...(await readPlanner(read)), owner})]),
    );

  return {
    setOwner,
    /** Records whose the planner is, if version 1 left that to be inferred. */
    noteOwner: (last: Account | null) =>
      repository.run(async ({read, merge}) => {
        const owner = await unrecordedOwner(read, last);
        const planner = await readPlanner(read);
        await merge([], owner ? [savePlanner({...planner, owner})] : []);
      }),
    reopen: (aside: AsidePlanner) => reopen(aside),

    /** Opens the account's planner: the open one, one put aside, or a new one. */
    async openFor(account: Account) {
      const isOwn = ({owner}: {owner: Account | null}) =>
        owner?.userId === account.userId;
      const [open, others] = await repository.read(read =>
        Promise.all([readPlanner(read), listAside(read)]),
      );
      const own = others.find(isOwn);
      if (isOwn(open) || (!open.owner && !own)) {
        await setOwner(account);
      } else if (own) {
        await reopen(own, [savePlanner({id: own.id, owner: account})]);
      } else {
        await swap(async ({read, replace}) =>
          replace([
            ...(await putAside(read)),
            ...(await startNew(account, [...LOOK, ...PLACE])),
          ]),
        );
      }
    },

    /** Makes a planner the account's, whose server has none of its rows. */
    takeOver: (aside: AsidePlanner, account: Account) =>
      reopen(aside, [
        savePlanner({id: aside.id, owner: account}),
        saveState(null),
        ...handOver(aside.owner, account),
        ...sendToNewOwner(),
      ]),

    removeOpen: () =>
      swap(async ({read, replace}) => {
        const settings = await storage.getItem(SETTINGS_KEY);
        const fresh = await startNew(null, LOOK);
        await erase(read, {tables: '', settings}, leftovers =>
          replace([...clear(read), ...leftovers, ...fresh]),
        );
      }),

    removeAside: (aside: AsidePlanner) =>
      swap(async ({read, merge}) => {
        const tables = prefixOf(aside);
        const settings = await stagedValue(read, SETTINGS_KEY, tables);
        const dropped = await dropAside(read, aside);
        await erase(read, {tables, settings}, leftovers =>
          merge([], [...dropped, ...leftovers]),
        );
      }),
  };
}
