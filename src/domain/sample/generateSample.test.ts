import {REGISTRY, KINDS} from '../../model/entities';
import {generateSample} from './generateSample';

const now = Date.parse('2027-01-06T11:41:00Z');

test.each(['en', 'de'])('every %s row is valid and has its own id', locale => {
  const {rows} = generateSample({
    now,
    locale,
    olderTasks: 300,
    series: 9,
    projects: 5,
  });
  for (const kind of KINDS) {
    expect(rows[kind].map(row => REGISTRY[kind].schema.parse(row))).toEqual(
      rows[kind],
    );
    expect(new Set(rows[kind].map(row => row.id)).size).toBe(rows[kind].length);
  }
});

test('a seed always gives the same rows, and another seed others', () => {
  expect(generateSample({now})).toEqual(generateSample({now}));
  expect(generateSample({now, seed: 2})).not.toEqual(generateSample({now}));
});

test('it makes as many tasks and entries as asked', () => {
  const {rows} = generateSample({now, tasks: 3000, entries: 3000});
  const inRange = rows.task.filter(
    task => task.repeat === null && task.date <= '2027-01-06',
  );
  expect(inRange).toHaveLength(3000);
  expect(rows.timeEntry).toHaveLength(3000);
});

test('older tasks change none of the recent ones', () => {
  const {task} = generateSample({now}).rows;
  const more = generateSample({now, olderTasks: 500}).rows.task;
  expect(more.slice(500)).toEqual(task);
});

test('nothing is done in the future, and no two entries overlap', () => {
  const {task, timeEntry} = generateSample({now}).rows;
  expect(task.filter(each => each.completedAt > now)).toEqual([]);
  const clashes = timeEntry.filter(
    (entry, at) => entry.start < (timeEntry[at - 1]?.end ?? 0),
  );
  expect(clashes).toEqual([]);
});
