import fc from 'fast-check';
import {sampleEntry} from '../../../server/testing/samples';
import {startTestServer} from '../../../server/testing/testServer';
import {changeFrom, practiceOn} from '../../domain/practices/routine';
import {checklistsByTask} from '../../domain/series/recurrence';
import {HOUR, MINUTE} from '../../domain/time/dates';
import {create, patch, remove, upsert} from '../../model/change';
import {PRACTICE_DEFAULTS, REVIEW_TEXT_LIMIT} from '../../model/worship';
import {openDevice, serverText, syncAll} from './testing/openDevice';

const DATE = '2027-01-12';
let clock, server, a, b;
const now = () => clock++;

beforeEach(async () => {
  clock = Date.parse(`${DATE}T10:00:00+01:00`);
  server = await startTestServer({now});
  [a, b] = [await openDevice(server, {now}), await openDevice(server, {now})];
  await a.signUp('one', true);
  await b.signIn('one', true);
  await a.addTask('t', {notes: 'Agenda'});
  await syncAll(a, b);
});
afterEach(() => server.close());

const thank = (device, grateful) =>
  device.write(
    upsert(
      'dayReview',
      {id: DATE, date: DATE, grateful: '', plan: ''},
      {grateful},
    ),
  );
const onBoth = async (kind, id, field) => [
  (await a.find(kind, id))[field],
  (await b.find(kind, id))[field],
];
const twice = value => [value, value];

describe('texts', () => {
  test.each(['earlier', 'later'])(
    'both of two reviews are kept when the %s one arrives first',
    async first => {
      await thank(a, 'Rain');
      await thank(b, 'My parents');
      await (first === 'earlier' ? syncAll(a, b) : syncAll(b, a));
      expect(await onBoth('dayReview', DATE, 'grateful')).toEqual(
        twice('My parents\n\nRain'),
      );
    },
  );

  test('notes keep what each device added, and their common lines once', async () => {
    await a.edit('t', {notes: 'Agenda\nBudget'});
    await b.edit('t', {notes: 'Agenda\nHall'});
    await syncAll(a, b);
    expect(await onBoth('task', 't', 'notes')).toEqual(
      twice('Agenda\nHall\n\nBudget'),
    );
  });

  test('a text that was seen is replaced, also after a lost reply', async () => {
    await b.edit('t', {notes: 'First try'});
    b.line.network = 'lossy';
    await b.sync();
    b.line.network = 'online';
    await b.edit('t', {notes: 'Second'});
    await syncAll(b, a);
    await a.edit('t', {notes: 'Third'});
    await syncAll(a, b);
    expect(await onBoth('task', 't', 'notes')).toEqual(twice('Third'));
  });

  test('a text that is written while a later one is being pulled is kept', async () => {
    a.skewMs = -HOUR;
    await b.edit('t', {notes: 'From the tablet'});
    await b.sync();
    a.line.beforeReply = () => {
      a.line.beforeReply = undefined;
      return a.edit('t', {notes: 'From the phone'});
    };
    await syncAll(a, b);
    expect(await onBoth('task', 't', 'notes')).toEqual(
      twice('From the tablet\n\nFrom the phone'),
    );
  });

  test('two texts that are too long to join both stay where they are', async () => {
    const [first, second] = ['x', 'y'].map(letter =>
      letter.repeat(REVIEW_TEXT_LIMIT),
    );
    await thank(a, first);
    await thank(b, second);
    await syncAll(a, b);
    expect(await onBoth('dayReview', DATE, 'grateful')).toEqual([
      first,
      second,
    ]);
    expect(b.state.sync.rejected).toBe(1);
  });

  test('every line that anyone adds survives, once, in any order of syncs', () => {
    const step = fc.record({
      first: fc.boolean(),
      does: fc.constantFrom('write', 'write', 'online', 'lossy'),
    });
    let lines = 0;
    return fc.assert(
      fc.asyncProperty(
        fc.array(step, {maxLength: 14, size: 'max'}),
        async steps => {
          const id = `task ${lines++}`;
          await a.addTask(id);
          await syncAll(a, b);
          const written = [];
          for (const {first, does} of steps) {
            const device = first ? a : b;
            if (does === 'write') {
              written.push(`line ${lines++}.`);
              await device.edit(id, {
                notes: `${(await device.task(id)).notes}\n${written.at(-1)}`,
              });
            } else {
              device.line.network = does;
              await device.sync();
              device.line.network = 'online';
            }
          }
          await syncAll(a, b);
          const [notes, other] = await onBoth('task', id, 'notes');
          expect(other).toBe(notes);
          expect(notes.split('\n').filter(Boolean).sort()).toEqual(
            written.sort(),
          );
        },
      ),
      {numRuns: 30},
    );
  });
});

describe('timers', () => {
  const start = (device, id, at) =>
    device.write(
      create('timeEntry', sampleEntry(id, 't', {start: at, end: null})),
    );

  test('of two that were started offline, the later stops the earlier', async () => {
    const [early, late] = [clock - HOUR, clock - 10 * MINUTE];
    await start(a, 'early', early);
    await start(b, 'late', late);
    await syncAll(a, b);
    expect(await onBoth('timeEntry', 'early', 'end')).toEqual(twice(late));
    expect(await onBoth('timeEntry', 'late', 'end')).toEqual(twice(null));
  });

  test('an end that the user gave outranks the one from the merge', async () => {
    const early = clock - HOUR;
    await start(a, 'early', early);
    await a.sync();
    await a.write(patch('timeEntry', 'early', {end: early + MINUTE}));
    await start(b, 'late', clock);
    await syncAll(b, a);
    expect(await onBoth('timeEntry', 'early', 'end')).toEqual(
      twice(early + MINUTE),
    );
  });

  test('a forgotten one goes on waiting for its real end', async () => {
    await start(a, 'early', clock - 30 * HOUR);
    await start(b, 'late', clock);
    await syncAll(a, b);
    expect(await onBoth('timeEntry', 'early', 'end')).toEqual(twice(null));
  });
});

test('checklist items that were added apart stand in the same order', async () => {
  await a.addItem('y', 't');
  await b.addItem('x', 't');
  await syncAll(a, b);
  const order = async device =>
    checklistsByTask(await device.all('checklistItem')).get('t');
  expect(await order(a)).toHaveLength(2);
  expect(await order(a)).toEqual(await order(b));
});

describe('a deleted task', () => {
  beforeEach(async () => {
    await a.addItem('secret step', 't');
    await b.write(create('timeEntry', sampleEntry('e', 't')));
    await a.sync();
    await a.write(remove('task', 't'), remove('checklistItem', 'secret step'));
    await a.sync();
  });

  test('has no text on the server, also after a late edit', async () => {
    await b.edit('t', {notes: 'Written late'});
    await b.write(remove('timeEntry', 'e'));
    await syncAll(b, a);
    expect(await serverText(server)).not.toMatch(
      /Task t|Agenda|Written late|"text":"secret/,
    );
  });

  test('comes back with its text on undo', async () => {
    await syncAll(b, a);
    await a.write(
      patch('task', 't', {deleted: false}),
      patch('checklistItem', 'secret step', {deleted: false}),
    );
    await a.sync();
    const fresh = await openDevice(server, {now});
    await fresh.signIn('one', true);
    await syncAll(fresh, b);
    for (const device of [fresh, b]) {
      expect(await device.task('t')).toMatchObject({
        title: 'Task t',
        notes: 'Agenda',
      });
      expect(await device.all('checklistItem')).toMatchObject([
        {text: 'secret step'},
      ]);
    }
  });

  test('leaves its title with time that was tracked elsewhere', async () => {
    await syncAll(b, a);
    expect(await onBoth('timeEntry', 'e', 'keptTitle')).toEqual(
      twice('Task t'),
    );
  });
});

test.each(['earlier', 'later'])(
  'a practice keeps the past of both devices when the %s change arrives first',
  async first => {
    const change = async (device, date, fields) => {
      const set = changeFrom(date, await device.find('practice', 'w'), fields);
      await device.write(patch('practice', 'w', set));
    };
    await a.write(
      create('practice', {
        ...PRACTICE_DEFAULTS,
        id: 'w',
        name: 'Witr',
        anchorPrayer: 'isha',
        offsetMin: 10,
        active: true,
        startDate: '2027-01-01',
      }),
    );
    await change(a, '2027-01-02', {offsetMin: 20});
    await syncAll(a, b);
    await change(a, '2027-01-04', {active: false});
    await change(b, '2027-01-06', {offsetMin: 30});
    await change(a, '2027-01-08', {active: true});
    await change(b, '2027-01-10', {weekdays: [5]});
    await (first === 'earlier' ? syncAll(a, b) : syncAll(b, a));
    for (const device of [a, b]) {
      const practice = await device.find('practice', 'w');
      const days = ['01', '03', '05', '07', '09', '11'].map(day => {
        const on = practiceOn(practice, `2027-01-${day}`);
        return [on.offsetMin, on.active, on.weekdays.length];
      });
      expect(days).toEqual([
        [10, true, 7],
        [20, true, 7],
        [20, false, 7],
        [30, false, 7],
        [30, true, 7],
        [30, true, 1],
      ]);
    }
  },
);
