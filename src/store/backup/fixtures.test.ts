import {copyFileSync, readFileSync} from 'node:fs';
import Sqlite from 'better-sqlite3';
import {KINDS, REGISTRY} from '../../model/entities';
import {FORMAT_VERSION} from '../../model/kind';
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
import {FROZEN_VERSIONS, fixturesOf, storageOf} from './testing/frozenVersions';

const REPEATS = {none: null, daily: {unit: 'day'}, weekly: {unit: 'week'}};

/** What a version stored, under the names that it has now. */
const asNow = (version, stored) =>
  version > 1
    ? stored
    : {
        ...stored,
        task: stored.task.map(({recurrence, ...task}) => ({
          ...task,
          repeat: REPEATS[recurrence],
        })),
      };

const backupOf = version => readFileSync(`${fixturesOf(version)}.json`, 'utf8');
const dataOf = version => asNow(version, JSON.parse(backupOf(version)).data);
const databaseOf = (version, fullText) =>
  `${fixturesOf(version)}.${fullText}.sqlite`;

function copyOf(version, fullText) {
  const file = scratchFile();
  copyFileSync(databaseOf(version, fullText), file);
  return file;
}

async function importedFrom(backupText) {
  const planner = await openPlanner();
  await importText(planner, backupText);
  return planner;
}

describe.each(FROZEN_VERSIONS)('version %i', version => {
  const text = backupOf(version);
  const {settings} = JSON.parse(text);
  const data = dataOf(version);

  test('it has rows of every kind', () => {
    const filled = KINDS.filter(kind => data[kind]?.length > 0);
    expect(filled).toEqual(
      KINDS.filter(kind => (REGISTRY[kind].since ?? 1) <= version),
    );
  });

  test('its backup imports whole', async () => {
    const planner = await importedFrom(text);
    const rows = await planner.read(loadEverything);
    // Settings that it lacked may start a further period.
    const placePeriod = rows.placePeriod.slice(0, data.placePeriod.length);
    expect({...rows, placePeriod}).toMatchObject(data);
    expect(planner.store.getState().settings).toMatchObject(settings);
  });

  test.each(DRIVERS)('its database opens with %s', async (_name, open) => {
    const {fullText} = await open();
    const db = await open(copyOf(version, fullText));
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
  });

  test('its settings open whole', async () => {
    const storage = await storageOf(version);
    const written = JSON.parse(await storage.getItem('settings'));
    const read = await readSettings(storage, 'en');
    expect({...read, version}).toMatchObject(written);
    await storeSettings(storage, read);
    expect(await readSettings(storage, 'en')).toEqual(read);
  });

  test('its draft opens whole', async () => {
    const drafts = await openDrafts(await storageOf(version));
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
});

test("a version 1 backup's time on a deleted task gets the task's title", async () => {
  const json = JSON.parse(backupOf(1));
  const [{taskId}] = json.data.timeEntry;
  const task = json.data.task.find(({id}) => id === taskId);
  task.deleted = true;
  const {read} = await importedFrom(JSON.stringify(json));
  expect((await read(loadEverything)).timeEntry[0].keptTitle).toBe(task.title);
});

const TO_MIGRATE = FROZEN_VERSIONS.filter(
  version => version < FORMAT_VERSION,
).flatMap(version => [
  [version, 'fts4'],
  [version, 'fts5'],
]);

describe.each(TO_MIGRATE)(
  'a version %i database with %s',
  (version, fullText) => {
    const data = dataOf(version);

    test.each([0.1, 0.5, 0.99])(
      'opens whole after a kill %f of the way through its migration',
      async share => {
        const [file, afterKill] = [copyOf(version, fullText), scratchFile()];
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
            readFileSync(databaseOf(version, fullText)),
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
      const db = openNodeDatabase(copyOf(version, fullText), fullText);
      const backup = await rescueBackup(db, {
        storage: await storageOf(version),
        now: Date.now,
      });
      expect(await db.query('PRAGMA user_version')).toEqual([
        {user_version: version},
      ]);
      const rescued = await textOf(backup);
      expect(JSON.parse(rescued).data).toMatchObject(data);
      const planner = await importedFrom(rescued);
      expect(planner.store.getState().settings.method).toBe('Karachi');
    });
  },
);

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

test('settings from a later version are refused, not overwritten', async () => {
  const storage = memoryStorage();
  await storage.setItem('settings', '{"version":99}');
  await expect(readSettings(storage, 'en')).rejects.toThrow(NewerDatabaseError);
});
