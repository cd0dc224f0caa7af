import fc from 'fast-check';
import {readBackup} from '../../domain/backup/readBackup';
import {writeBackup} from '../../domain/backup/writeBackup';
import {i18n} from '../../i18n';
import {describeBackupProblem} from '../../i18n/describeBackupProblem';
import {create, patch} from '../../model/change';
import {FIELD_SCHEMAS, KINDS} from '../../model/entities';
import {REVIEW_TEXT_LIMIT} from '../../model/worship';
import {DAILY} from '../../model/repeat';
import {findTask} from '../../services/db/queries/dayQueries';
import {entriesIn} from '../../services/db/queries/backupQueries';
import {DRIVERS} from '../../services/db/drivers/testing/drivers';
import {insertRows} from '../../services/db/engine/tables';
import {findEarlierTitles} from '../../services/db/queries/taskQueries';
import {setMeta} from '../../services/db/engine/writer';
import {applyStagedValues} from '../../services/stagedValues';
import {SETTINGS_KEY} from '../../services/storedSettings';
import {selectToday} from '../selectors';
import {updateSettings} from '../settings/settings';
import {removeTask} from '../tasks/edit';
import {memoryStorage, openPlanner} from '../testing/openPlanner';
import {write} from '../write';
import {exportBackup, rescueBackup} from './exportBackup';
import {importBackup, prepareImport} from './importBackup';
import {
  exportText,
  importText,
  inPieces,
  loadEverything,
  textOf,
} from './testing/backupText';
import {anyData, anySettings} from './testing/arbitraries';

const problemOf = (text, pieceLength) =>
  readBackup(inPieces(text, pieceLength), async () => undefined).then(
    () => undefined,
    error => error.problem ?? Promise.reject(error),
  );
const titlesOn = async ({read}) =>
  (await read(reader => reader.all('task'))).map(task => task.title);

async function withOneTask(options = {}) {
  const planner = await openPlanner(options);
  const project = {
    id: 'p',
    name: 'Work',
    color: '#2563EB',
    shared: false,
    ownerId: null,
    archived: false,
    createdAt: 1,
  };
  await planner.dispatch(write([create('project', project)]));
  await planner.addTask({title: 'Prüfung', projectId: 'p'});
  await planner.dispatch(updateSettings({prayerMin: 25}));
  return planner;
}

describe.each(DRIVERS)('on %s', (_name, open) => {
  test('export then import gives the same data, for every entity', async () => {
    const [from, to] = [
      await openPlanner({db: await open()}),
      await openPlanner({
        db: await open(),
        extend: () => ({calendarFeed: {secrets: memoryStorage()}}),
      }),
    ];
    const live = rows => rows.filter(row => !row.deleted);
    await fc.assert(
      fc.asyncProperty(anyData, anySettings, async (data, chosen) => {
        const settings = {...chosen, onboarded: false};
        await from.db.batch(
          KINDS.flatMap(kind => [
            [`DELETE FROM ${kind}`],
            ...insertRows(
              kind,
              data[kind].map(row => ({row, stamps: row.stamps})),
            ),
          ]),
        );
        const text = await textOf({
          write: append =>
            from.read(read =>
              writeBackup({settings, exportedAt: 1}, entriesIn(read), append),
            ),
        });
        expect(await importText(to, text, 97)).toBe(true);
        const restored = await to.read(loadEverything);
        // Time on a deleted task takes that task's title as it is imported.
        const untitled = ({timeEntry, ...rest}) => ({
          ...rest,
          timeEntry: timeEntry.map(entry => ({
            ...entry,
            keptTitle: null,
            stamps: entry.stamps['*'],
          })),
        });
        expect(untitled(restored)).toEqual(untitled(JSON.parse(text).data));
        KINDS.forEach(kind =>
          expect(live(untitled(restored)[kind])).toEqual(
            live(untitled(data)[kind]),
          ),
        );
        expect(to.store.getState().settings).toEqual(settings);
      }),
      {numRuns: 25},
    );
  });

  test('a deleted occurrence stays deleted, and a deleted task stays out', async () => {
    const from = await openPlanner({db: await open()});
    await from.addTask({title: 'Quran', repeat: DAILY});
    const [rule] = await from.read(reader => reader.all('task'));
    const secret = await from.addTask({title: 'Secret'});
    await from.dispatch(removeTask(secret, 'one'));
    await from.dispatch(removeTask(`${rule.id}@2027-01-07`, 'one'));
    const text = await exportText(from);
    expect(text).not.toContain('Secret');

    const to = await openPlanner({db: await open()});
    await importText(to, text);
    const on = date =>
      to.read(reader => findTask(reader, `${rule.id}@${date}`));
    expect(await on('2027-01-07')).toBeNull();
    expect((await on('2027-01-08')).task.title).toBe('Quran');
    expect(JSON.stringify(await to.layoutOf())).toContain('Quran');
    expect(
      await to.read(reader => findEarlierTitles(reader, 'qu')),
    ).toHaveLength(1);
    expect(
      await to.db.query(
        "SELECT 1 FROM taskSearch WHERE taskSearch MATCH 'quran'",
      ),
    ).toHaveLength(1);
  });
});

describe('every export imports', () => {
  test('a prayer marked while the clock stood at 1970 is kept', async () => {
    const planner = await openPlanner({at: '1970-01-01T00:05:00+00:00'});
    const date = selectToday(planner.store.getState());
    const log = {id: `${date}/isha`, date, prayer: 'isha', status: 'onTime'};
    expect(await planner.dispatch(write([create('prayerLog', log)]))).toBe(
      true,
    );
    planner.resumeAt('2027-01-06T12:00:00Z');
    const fresh = await openPlanner();
    await importText(fresh, await exportText(planner));
    expect(await fresh.read(read => read.all('prayerLog'))).toMatchObject([
      {date: '1969-12-31'},
    ]);
  });

  test('because a write that an import would refuse is refused', async () => {
    const planner = await withOneTask();
    const [{id}] = await planner.read(read => read.all('task'));
    const field = fc.constantFrom(
      ...Object.keys(FIELD_SCHEMAS.task).filter(each => each !== 'id'),
    );
    const value = fc.oneof(
      fc.jsonValue({maxDepth: 1}),
      fc.constantFrom('', '1900-01-01', -1, 0.5),
    );
    await fc.assert(
      fc.asyncProperty(field, value, async (name, given) => {
        await planner.dispatch(write([patch('task', id, {[name]: given})]));
        expect(await problemOf(await exportText(planner))).toBeUndefined();
      }),
    );
  });
});

test('rows past one page keep their order', async () => {
  const planner = await openPlanner();
  const ids = Array.from({length: 2000}, (_, at) => String(5000 - at));
  await planner.dispatch(
    write(
      ids.map(id =>
        create('pause', {id, startDate: '2027-01-01', endDate: null}),
      ),
    ),
  );
  const {data} = JSON.parse(await exportText(planner));
  expect(data.pause.map(pause => pause.id)).toEqual(ids);
});

test('an import resets sync, and marks its rows as unsent', async () => {
  const planner = await withOneTask();
  await planner.db.batch([
    setMeta('sync.state', '{}'),
    setMeta('other', 'kept'),
    ['UPDATE task SET dirty = NULL'],
  ]);
  await importText(planner, await exportText(planner));
  expect(await planner.db.query('SELECT key FROM meta')).toEqual([
    {key: 'other'},
  ]);
  expect(await planner.db.query('SELECT resend FROM task')).toEqual([
    {resend: 1},
  ]);
});

test.each([0, 1, 2, 3])(
  'a kill after %i writes leaves the old data or the new',
  async allowed => {
    const text = await exportText(await withOneTask());
    const old = await openPlanner();
    await old.addTask({title: 'Old'});
    const {db, storage} = old;
    const {backup} = await old.dispatch(prepareImport(inPieces(text)));
    let left = allowed;
    const mortal =
      job =>
      (...args) =>
        left-- > 0 ? job(...args) : Promise.reject(new Error('Killed'));
    const dying = await openPlanner({
      db: {...db, batch: mortal(db.batch)},
      storage: {...storage, setItem: mortal(storage.setItem)},
    });
    await dying.dispatch(importBackup(backup));

    await applyStagedValues(old.services);
    const reopened = await openPlanner({db, storage});
    expect([
      await titlesOn(reopened),
      reopened.store.getState().settings.prayerMin,
    ]).toEqual(allowed === 0 ? [['Old'], 15] : [['Prüfung'], 25]);
    expect(await db.query('SELECT key FROM meta')).toEqual([]);
  },
);

test('a newer database with damaged settings can still be exported', async () => {
  const {db, storage, services} = await withOneTask();
  await db.batch([
    ['ALTER TABLE task ADD future TEXT'],
    ['PRAGMA user_version = 99'],
  ]);
  await storage.setItem(SETTINGS_KEY, '{"place');
  const fresh = await openPlanner();
  await importText(fresh, await textOf(await rescueBackup(db, services)));
  expect(await titlesOn(fresh)).toEqual(['Prüfung']);
});

describe('reading a file', () => {
  let text;
  beforeAll(async () => {
    text = await exportText(await withOneTask());
  });
  const edited = change => () => {
    const json = JSON.parse(text);
    change(json);
    return JSON.stringify(json, null, 2);
  };

  const sorted = (_key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).sort())
      : value;

  test.each([
    [
      'a byte-order mark and CRLF',
      () => `\ufeff${text.replace(/\n/g, '\r\n')}`,
    ],
    ['one line', () => JSON.stringify(JSON.parse(text))],
    [
      'sorted keys, which put the version last,',
      () => JSON.stringify(JSON.parse(text), sorted, 2),
    ],
  ])('a file with %s imports the same', async (_name, file) => {
    const planner = await openPlanner();
    await importText(planner, file(), 7);
    const {data, settings} = JSON.parse(text);
    expect(JSON.parse(await exportText(planner))).toMatchObject({
      data,
      settings,
    });
  });

  test.each([
    ['is empty', () => ' \n'],
    ['not a backup', () => 'title,date\n'],
    ['not a backup', () => 'null'],
    ['cut off', () => text.slice(0, -200)],
    ['text encoding', () => Buffer.from(text, 'latin1').toString()],
    ['text encoding', () => Buffer.from(text, 'utf16le').toString()],
    ['newer version', edited(json => (json.schemaVersion = 99))],
    ['“data.task” is missing', edited(json => delete json.data.task)],
    ['“data.extra”', edited(json => (json.data.extra = []))],
    ['“settings.method”', edited(json => (json.settings.method = 'x'))],
    [
      '“Prüfung” (entry 1 under Tasks) has no valid value for “date”',
      edited(json => (json.data.task[0].date = '2027-02-30')),
    ],
    ['no valid value', edited(json => json.data.task.push(5))],
    ['cut off', () => text.replace('"notes":', '"notes"')],
    ['not a backup', () => `["${'x'.repeat(9_000_000)}`],
    ['same id', edited(json => json.data.task.push(json.data.task[0]))],
    ['a project that is missing', edited(json => (json.data.project = []))],
  ])('names the cause: %s', async (cause, file) => {
    const planner = await openPlanner();
    const tables = () => planner.db.query('SELECT name FROM sqlite_master');
    const before = await tables();
    const {problem} = await planner.dispatch(
      prepareImport(inPieces(file(), 1_000_000)),
    );
    expect(await tables()).toEqual(before);
    await i18n.changeLanguage('de');
    const german = describeBackupProblem(problem);
    await i18n.changeLanguage('en');
    expect(describeBackupProblem(problem)).toContain(cause);
    expect(german).not.toBe(describeBackupProblem(problem));
  });

  test('a file that is cut anywhere is refused', async () => {
    for (let length = 0; length < text.trimEnd().length; length++) {
      expect(await problemOf(text.slice(0, length))).toBeDefined();
    }
  });
});

test('a file is checked and stored as it is read, never whole', async () => {
  const planner = await openPlanner();
  const pauses = Array.from({length: 3000}, (_, at) => ({
    id: `p${at}`,
    startDate: '2027-01-01',
    endDate: null,
  }));
  await planner.dispatch(write(pauses.map(pause => create('pause', pause))));
  const pieces = [];
  await (
    await planner.dispatch(exportBackup())
  ).write(async piece => pieces.push(piece));
  const text = pieces.join('');
  expect(Math.max(...pieces.map(piece => piece.length))).toBeLessThan(
    text.length / 2,
  );
  const pages = [];
  await readBackup(inPieces(text, 10_000), async (_kind, entries) =>
    pages.push(entries.length),
  );
  expect(Math.max(...pages)).toBeLessThan(200);
});

test('an export past the limit of an import says so', async () => {
  jest.resetModules();
  jest.doMock('../../model/backup', () => ({
    ...jest.requireActual('../../model/backup'),
    MAX_BACKUP_BYTES: 1_000_000,
  }));
  const limited = require('../../domain/backup/writeBackup');
  const plan = '🌙'.repeat(REVIEW_TEXT_LIMIT / 2);
  const review = id => ({
    id,
    date: '2027-01-06',
    grateful: plan,
    plan,
    deleted: false,
    stamps: {'*': 1},
  });
  const exportOf = count =>
    limited.writeBackup(
      {settings: {}, exportedAt: 1},
      async (kind, onPage) =>
        onPage(
          kind === 'dayReview'
            ? Array.from({length: count}, (_, at) => review(`${at}`))
            : [],
        ),
      async () => undefined,
    );
  expect([await exportOf(12), await exportOf(13)]).toEqual([
    undefined,
    {cause: 'tooLarge'},
  ]);
});
