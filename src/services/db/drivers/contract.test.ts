import {readFileSync, writeFileSync} from 'node:fs';
import fc from 'fast-check';
import {migrate} from '../engine/migrate';
import {NewerDatabaseError} from '../engine/openErrors';
import {DRIVERS} from './testing/drivers';
import {scratchFile} from './testing/scratchFile';

const INSTANT = Date.UTC(2199, 11, 31, 23, 59, 59, 999);
const add = (id, at = null, note = null) => [
  'INSERT INTO item VALUES (?, ?, ?)',
  [id, at, note],
];
const idsIn = async db =>
  (await db.query('SELECT id FROM item ORDER BY id')).map(row => row.id);

describe.each(DRIVERS)('%s', (_name, open) => {
  async function withTable(file) {
    const db = await open(file);
    await db.batch([
      ['CREATE TABLE item (id TEXT PRIMARY KEY, at INTEGER, note TEXT)'],
    ]);
    return db;
  }

  test('gives back the values that it stored', async () => {
    const db = await withTable();
    const at = fc.option(fc.integer({min: 0, max: INSTANT}));
    const note = fc.option(fc.string({unit: 'binary'}));
    await fc.assert(
      fc.asyncProperty(at, note, async (...values) => {
        await db.batch([['DELETE FROM item'], add('a', ...values)]);
        expect(await db.query('SELECT at, note FROM item')).toEqual([
          {at: values[0], note: values[1]},
        ]);
      }),
      {
        examples: [
          [INSTANT, ''],
          [0, "007 ? ' الْقُرْآن 🌙\r\n"],
        ],
      },
    );
  });

  test('a query keeps the types of its parameters', async () => {
    const db = await withTable();
    await db.batch([add('a', INSTANT), add('b', 5)]);
    const rows = await db.query(
      `SELECT id, '?' AS "why?", ? AS text, ? IS NULL AS empty, 1-? AS less
        FROM item WHERE at + 0 > ? LIMIT ?`,
      ["12' OR ?", null, -1.5, INSTANT - 1, 10],
    );
    expect(rows).toEqual([
      {id: 'a', 'why?': '?', text: "12' OR ?", empty: 1, less: 2.5},
    ]);
    expect(await db.query('SELECT 1 FROM item WHERE id = ?', ['c'])).toEqual(
      [],
    );
  });

  test.each([
    '\n\t  INSERT INTO item VALUES (?, ?, ?)',
    'insert\ninto item VALUES (?, ?, ?)',
    'REPLACE INTO item VALUES (?, ?, ?)',
    'WITH one(a, b, c) AS (SELECT ?, ?, ?) INSERT INTO item SELECT * FROM one',
  ])('writes null and whole numbers with %j', async sql => {
    const db = await withTable();
    await db.batch([[sql, ['a', INSTANT, null]]]);
    expect(
      await db.query(
        '\n WITH each AS (SELECT * FROM item) SELECT *, typeof(at) AS type FROM each',
      ),
    ).toEqual([{id: 'a', at: INSTANT, note: null, type: 'integer'}]);
  });

  test.each([
    ['a broken constraint', add('a')],
    ['bad SQL', ['INSERT INTO nowhere VALUES (1)']],
    [
      'a failure that ends the transaction',
      ["INSERT OR ROLLBACK INTO item (id) VALUES ('a')"],
    ],
    ['a full disk', add('large', 1, 'x'.repeat(500_000))],
  ])('stores nothing of a batch after %s', async (_cause, failing) => {
    const db = await withTable();
    await db.batch([add('a')]);
    await db.query('PRAGMA max_page_count = 20');
    await expect(
      db.batch([add('before'), failing, add('after')]),
    ).rejects.toHaveProperty('message', expect.any(String));
    expect(await idsIn(db)).toEqual(['a']);
    await db.batch([add('later')]);
    expect(await idsIn(db)).toEqual(['a', 'later']);
  });

  test('a failed query rejects with its cause, and the next one runs', async () => {
    const db = await withTable();
    await expect(db.query('SELECT * FROM nowhere')).rejects.toHaveProperty(
      'message',
      expect.stringContaining('nowhere'),
    );
    expect(await idsIn(db)).toEqual([]);
  });

  test('calls run in order, and none sees half a batch', async () => {
    const db = await withTable();
    const [before, , , after] = await Promise.all([
      idsIn(db),
      db.batch([add('a'), add('b'), add('c')]),
      db.batch([]),
      idsIn(db),
    ]);
    expect([before, after]).toEqual([[], ['a', 'b', 'c']]);
  });

  test('the schema version changes with its batch, and is kept', async () => {
    const file = scratchFile();
    const db = await withTable(file);
    await db.batch([add('a'), ['PRAGMA user_version = 7']]);
    await expect(
      db.batch([['PRAGMA user_version = 8'], add('a')]),
    ).rejects.toBeDefined();
    await db.close();
    const again = await open(file);
    expect(await again.query('PRAGMA user_version')).toEqual([
      {user_version: 7},
    ]);
    expect(await idsIn(again)).toEqual(['a']);
  });

  test('migrating twice changes nothing', async () => {
    const db = await open();
    await migrate(db);
    const schema = await db.query('SELECT sql FROM sqlite_master');
    await migrate(db);
    expect(await db.query('SELECT sql FROM sqlite_master')).toEqual(schema);
    expect(schema.length).toBeGreaterThan(16);
  });

  test('a migration that fails leaves the database as it was', async () => {
    const db = await open();
    await db.batch([['CREATE TABLE taskDirty (clash)']]);
    await expect(migrate(db)).rejects.toBeDefined();
    expect(await db.query('SELECT name FROM sqlite_master')).toEqual([
      {name: 'taskDirty'},
    ]);
    expect(await db.query('PRAGMA user_version')).toEqual([{user_version: 0}]);
  });

  test("a later release's database is refused and left alone", async () => {
    const db = await withTable();
    await db.batch([add('a'), ['PRAGMA user_version = 999']]);
    await expect(migrate(db)).rejects.toBeInstanceOf(NewerDatabaseError);
    expect(await idsIn(db)).toEqual(['a']);
  });

  test('a damaged file is refused and left alone', async () => {
    const file = scratchFile();
    const content = 'not a database '.repeat(500);
    writeFileSync(file, content);
    await expect(open(file).then(migrate)).rejects.toBeDefined();
    expect(readFileSync(file, 'utf8')).toBe(content);
  });
});
