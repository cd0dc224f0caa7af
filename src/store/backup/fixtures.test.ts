import {copyFileSync, readFileSync} from 'node:fs';
import {readBackup} from '../../domain/backup/readBackup';
import {KINDS} from '../../model/entities';
import {loadEverything} from '../../services/db/queries/backupQueries';
import {openNodeDatabase} from '../../services/db/drivers/nodeDatabase';
import {DRIVERS} from '../../services/db/drivers/testing/drivers';
import {scratchFile} from '../../services/db/drivers/testing/scratchFile';
import {openRepository} from '../../services/db/engine/repository';
import {openPlanner} from '../testing/openPlanner';
import {importBackup} from './importBackup';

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

test('a version 1 backup, which has every kind, imports whole', async () => {
  expect(KINDS.filter(kind => data[kind]?.length === 0)).toEqual([]);
  const planner = await openPlanner();
  await planner.dispatch(importBackup(readBackup(text).backup));
  expect(await planner.read(loadEverything)).toMatchObject(data);
  expect(planner.store.getState().settings).toMatchObject(settings);
});

test.each(DRIVERS)(
  'a version 1 database opens with %s',
  async (_name, open) => {
    const {fullText} = await open();
    const file = scratchFile();
    copyFileSync(`${V1}.${fullText}.sqlite`, file);
    const db = await open(file);
    const repository = await openRepository(db, Date.now);
    expect(await repository.read(loadEverything)).toMatchObject(data);

    // A changed schema needs a migration: an edit of the first is not enough.
    const fresh = openNodeDatabase(':memory:', fullText);
    await openRepository(fresh, Date.now);
    const schema = 'SELECT name, sql FROM sqlite_master ORDER BY name';
    expect(await db.query(schema)).toEqual(await fresh.query(schema));
  },
);
