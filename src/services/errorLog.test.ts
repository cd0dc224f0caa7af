import fc from 'fast-check';
import {z} from 'zod';
import {memoryStorage} from '../store/testing/openPlanner';
import {openNodeDatabase} from './db/drivers/nodeDatabase';
import {describeError} from './describeError';

/** A new launch has a log of its own. */
function launch() {
  let log;
  jest.isolateModules(() => (log = require('./errorLog')));
  return log;
}

const caught = async job => {
  try {
    return await job();
  } catch (error) {
    return error;
  }
};

test('the log outlives the app, is short, and counts what repeats', async () => {
  const storage = memoryStorage();
  const first = launch();
  const error = await caught(() =>
    openNodeDatabase().query('SELECT * FROM task'),
  );
  first.reportError('before storage', error);
  await first.keepErrorLog(storage);
  for (let count = 0; count < 100; count++) {
    first.reportError('sync', error);
  }
  await new Promise(resolve => setImmediate(resolve));

  const second = launch();
  await second.keepErrorLog(storage);
  expect(second.readErrorLog()).toMatch(
    /^\S+ \(100 times\) sync: SqliteError: SQLITE_ERROR, no such table: task\n {2}at [^]*before storage/,
  );
  for (let count = 0; count < 100; count++) {
    second.reportError(`place ${count}`, 1);
  }
  expect(second.readErrorLog().split('\n')).toHaveLength(50);
});

test("a failure's description has neither the user's text nor an address", () =>
  fc.assert(
    fc.asyncProperty(fc.string(), fc.string(), async (before, after) => {
      const text = `${before} Confidential ${after}\n    at Confidential (Confidential.js:1:1)`;
      const address = 'https://calendar.example.org/Confidential/basic.ics';
      const errors = [
        text,
        new Error(text),
        new TypeError(`Failed to fetch ${address}`),
        Object.assign(new Error(), {
          stack: `Error\n at run (${address}/../main.js:1:2)`,
          code: text,
        }),
        await caught(() => JSON.parse(text)),
        await caught(() => z.record(z.string(), z.int()).parse({[text]: text})),
      ];
      expect(errors.map(describeError).join()).not.toMatch(
        /Confidential|example|\//i,
      );
    }),
    {numRuns: 30},
  ));
