import fc from 'fast-check';
import {create} from '../../../model/change';
import {openNodeDatabase} from '../drivers/nodeDatabase';
import {openRepository} from './repository';

const days = ['2027-01-06', '2027-01-07'];
const untilOf = async (read, date) =>
  (await read.selectIn('livedDay', 'id', [date]))[0]?.until ?? null;

async function open() {
  const real = openNodeDatabase();
  const query = jest.fn(real.query);
  const repository = await openRepository({...real, query}, () => 0);
  query.mockClear();
  return {repository, query};
}

test('a write reuses what was read since the last batch, and a read never does', async () => {
  const {repository, query} = await open();
  await repository.read(read => read.all('project'));
  await repository.run(({read}) => read.all('project'));
  expect(query).toHaveBeenCalledTimes(1);
  await repository.read(read => read.all('project'));
  expect(query).toHaveBeenCalledTimes(2);
});

test('every job sees the writes asked before it and none after, however they overlap', async () => {
  const step = fc.record({
    does: fc.constantFrom('read', 'readInRun', 'commit', 'replace', 'fail'),
    key: fc.constantFrom(...days),
    turns: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 25}), async steps => {
      const {repository} = await open();
      const values = {};
      const expected = [];
      const jobs = steps.map(({does, key, turns}, at) => {
        const look = async read => {
          for (let turn = 0; turn < turns; turn++) {
            await read.meta('other');
          }
          return untilOf(read, key);
        };
        const change = create('livedDay', {id: key, date: key, until: at});
        const clear = ['DELETE FROM livedDay WHERE id = ?', [key]];
        if (does === 'commit' || does === 'replace') {
          values[key] = does === 'commit' ? at : null;
        }
        expected.push(values[key] ?? null);
        if (does === 'read') {
          return repository.read(look);
        }
        return repository.run(async ({read, commit, replace}) => {
          await look(read);
          await {
            readInRun: () => undefined,
            commit: () => commit([change]),
            replace: () => replace([clear]),
            fail: () => replace([clear, ['NOT SQL']]).catch(() => undefined),
          }[does]();
          return untilOf(read, key);
        });
      });
      expect(await Promise.all(jobs)).toEqual(expected);
    }),
    {numRuns: 40},
  );
});
