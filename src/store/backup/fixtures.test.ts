import {copyFileSync, readFileSync} from 'node:fs';
import Sqlite from 'better-sqlite3';
import {KINDS, REGISTRY} from '../../model/entities';
import {openNodeDatabase} from '../../services/db/drivers/nodeDatabase';
import {DRIVERS} from '../../services/db/drivers/testing/drivers';
import {scratchFile} from '../../services/db/drivers/testing/scratchFile';
import {NewerDatabaseError} from '../../services/db/engine/openErrors';
import {openRepository} from '../../services/db/engine/repository';
import {NEW_TASK, openDrafts} from '../../services/drafts';
import {readSettings, storeSettings} from '../../services/storedSettings';
import {memoryStorage, openPlanner} from '../testing/openPlanner';
import {rescueBackup} from './exportBackup';
import {importText, loadEverything, textOf} from './testing/backupText';
import {version1Device} from './testing/version1Device';

const V1 = `${__dirname}/fixtures/v1`;
const text = readFileSync(`${V1}.json`, 'utf8');
const {data: stored, settings} = JSON.parse(text);
const REPEATS = {none: null, daily: {unit: 'day'}, weekly: {unit: 'week'}};
/** What version 1 stored, under the names that it has now. */
const data = {
  ...stored,
  task: stored.task.map(({recurrence, ...task}) => ({
    ...task,
    repeat: REPEATS[recurrence],
  })),
};

function copyOf(fullText) {
  const file = scratchFile();
  copyFileSync(`${V1}.${fullText}.sqlite`, file);
  return file;
}

async function importedFrom(backupText) {
  const planner = await openPlanner();
  await importText(planner, backupText);
  return planner;
}

test('the version 1 fixture has rows of every kind of that version', () => {
  const filled = KINDS.filter(kind => stored[kind]?.length > 0);
  expect(filled).toEqual(KINDS.filter(kind => !REGISTRY[kind].since));
});

test('a version 1 backup imports whole', async () => {
  const planner = await importedFrom(text);
  const rows = await planner.read(loadEverything);
  // Settings that version 1 lacked may start a further period.
  const placePeriod = rows.placePeriod.slice(0, data.placePeriod.length);
  expect({...rows, placePeriod}).toMatchObject(data);
  expect(planner.store.getState().settings).toMatchObject(settings);
});

test("a version 1 backup's time on a deleted task gets the task's title", async () => {
  const json = JSON.parse(text);
  const [{taskId}] = json.data.timeEntry;
  const task = json.data.task.find(({id}) => id === taskId);
  task.deleted = true;
  const {read} = await importedFrom(JSON.stringify(json));
  expect((await read(loadEverything)).timeEntry[0].keptTitle).toBe(task.title);
});

test.each(DRIVERS)(
  'a version 1 database opens with %s',
  async (_name, open) => {
    const {fullText} = await open();
    const db = await open(copyOf(fullText));
    const repository = await openRepository(db, Date.now);
    expect(await repository.read(loadEverything)).toMatchObject(data);
    expect(
      await db.query(
        "SELECT 1 FROM taskSearch WHERE taskSearch MATCH 'meeting'",
      ),
    ).not.toEqual([]);

    const fresh = openNodeDatabase(':memory:', fullText);
    await openRepository(fresh, Date.now);
    const schema = 'SELECT name, sql FROM sqlite_master ORDER BY name';
    expect(await db.query(schema)).toEqual(await fresh.query(schema));
  },
);

describe.each(['fts4', 'fts5'])('a version 1 database with %s', fullText => {
  test.each([0.1, 0.5, 0.99])(
    'opens whole after a kill %f of the way through its migration',
    async share => {
      const [file, afterKill] = [copyOf(fullText), scratchFile()];
      const db = openNodeDatabase(file, fullText);
      await openRepository(
        {
          ...db,
          batch: statements => killDuring(file, afterKill, statements, share),
        },
        Date.now,
      ).catch(() => undefined);
      expect(
        readFileSync(afterKill).equals(
          readFileSync(`${V1}.${fullText}.sqlite`),
        ),
      ).toBe(false);
      const repository = await openRepository(
        openNodeDatabase(afterKill, fullText),
        Date.now,
      );
      expect(await repository.read(loadEverything)).toMatchObject(data);
    },
  );

  test('can be exported without being migrated', async () => {
    const db = openNodeDatabase(copyOf(fullText), fullText);
    const backup = await rescueBackup(db, {
      storage: (await version1Device()).storage,
      now: Date.now,
    });
    expect(await db.query('PRAGMA user_version')).toEqual([{user_version: 1}]);
    const rescued = await textOf(backup);
    expect(JSON.parse(rescued).data).toMatchObject(data);
    const planner = await importedFrom(rescued);
    expect(planner.store.getState().settings.method).toBe('Karachi');
  });
});

/** Leaves at `copy` the files as a kill would: pages half written, and the journal. */
async function killDuring(file, copy, statements, share) {
  const db = new Sqlite(file);
  db.exec('PRAGMA cache_size = 1; BEGIN');
  for (const [sql, params = []] of statements.slice(
    0,
    statements.length * share,
  )) {
    db.prepare(sql).run(...params);
  }
  ['', '-journal'].forEach(end => copyFileSync(file + end, copy + end));
  db.close();
  throw new Error('Killed');
}

test('version 1 settings open whole', async () => {
  const {storage} = await version1Device();
  const written = JSON.parse(await storage.getItem('settings'));
  const read = await readSettings(storage, 'en');
  expect(read).toMatchObject(written);
  await storeSettings(storage, read);
  expect(await readSettings(storage, 'en')).toEqual(read);
});

test('settings from a later version are refused, not overwritten', async () => {
  const storage = memoryStorage();
  await storage.setItem('settings', '{"version":99}');
  await expect(readSettings(storage, 'en')).rejects.toThrow(NewerDatabaseError);
});

test('a version 1 draft opens whole', async () => {
  const drafts = await openDrafts((await version1Device()).storage);
  expect(drafts.get(NEW_TASK)).toMatchObject({
    id: 'draft-1',
    nextItem: 'Ask ab',
    draft: {
      title: 'Call the landlord',
      notes: 'About the heating',
      date: '2027-01-06',
      anchorPrayer: 'asr',
      repeat: {unit: 'week', weekdays: [3]},
      checklist: [{text: 'Find the contract'}],
    },
  });
});
