import fc from 'fast-check';
import {mosqueDay} from '../../domain/testing/builders';
import {itemsOf} from '../../domain/schedule/layOutDay';
import {MINUTE} from '../../domain/time/dates';
import {PRAYERS, perPrayer} from '../../model/basics';
import {create} from '../../model/change';
import {DAILY} from '../../model/repeat';
import {markPrayer} from '../day/prayerLog';
import {updateSettings} from '../settings/settings';
import {tickTask, untickTask} from '../tasks/status';
import {BERLIN} from '../testing/openPlanner';
import {write} from '../write';
import {pressButton} from './buttons';
import {remindingPlanner} from './testing/remindingPlanner';

const DATE = '2027-01-14';
const at = (time, date = DATE) => Date.parse(`${date}T${time}+01:00`);
const open = () => remindingPlanner({at: at('09:00')});
const timeOf = (app, id) => app.system.waiting.get(id)?.at;
const appointment = (fixedTime, durationMin, more = {}) => ({
  title: 'Call the bank',
  anchorMode: 'fixed',
  fixedTime,
  durationMin,
  reminderMin: 10,
  ...more,
});

/** Dhuhr 12:15 with its jamaa at 12:30, Asr 13:55, Maghrib 16:10, Isha 18:10. */
async function openWithMosque() {
  const app = await open();
  const mosque = {...BERLIN, id: 'mosque', name: 'Central', city: 'Berlin'};
  await app.act(updateSettings({mosque: {...mosque, publishedAt: 1}}));
  await app.act(write([create('mosqueDay', mosqueDay(DATE))]));
  return app;
}

describe('a task’s reminder', () => {
  test('comes before its start, follows an edit, and goes with the tick', async () => {
    const app = await open();
    const id = await app.addTask(appointment('11:00', 15));
    expect(app.waiting()[0]).toMatchObject({
      at: at('10:50'),
      title: 'Call the bank',
      body: '11:00–11:15',
      opens: {screen: 'TaskEditor', taskId: id},
    });
    await app.editTask(id, {fixedTime: '11:30', reminderMin: 0});
    expect(timeOf(app, `task/${id}`)).toBe(at('11:30'));
    await app.act(tickTask(id));
    expect(app.topics()).not.toContain('tasks');
    await app.act(untickTask(id));
    expect(timeOf(app, `task/${id}`)).toBe(at('11:30'));
  });

  test('follows the timetable and the place', async () => {
    const app = await openWithMosque();
    const afterAsr = {anchorPrayer: 'asr', anchorMode: 'offset', offsetMin: 30};
    const id = await app.addTask({title: 'Walk', ...afterAsr, reminderMin: 5});
    expect(timeOf(app, `task/${id}`)).toBe(at('14:20'));
    await app.act(
      write([create('mosqueDay', mosqueDay(DATE, {asr: {adhan: '14:30'}}))]),
    );
    expect(timeOf(app, `task/${id}`)).toBe(at('14:55'));
    const place = {...BERLIN, lat: 50.94, lng: 6.96, cityLabel: 'Cologne'};
    await app.act(updateSettings({place, mosque: null}));
    expect(timeOf(app, `task/${id}`)).toBe(
      timeOf(app, `${DATE}/asr`) + 25 * MINUTE,
    );
  });

  test('comes at the start if it was written down too late for its notice', async () => {
    const app = await open();
    const id = await app.addTask(appointment('09:05', 15));
    expect(timeOf(app, `task/${id}`)).toBe(at('09:05'));
  });

  test('a day ahead, it names the date', async () => {
    const app = await open();
    await app.addTask(
      appointment('11:00', 15, {date: '2027-01-15', reminderMin: 24 * 60}),
    );
    expect(app.waiting()[0]).toMatchObject({
      at: at('11:00'),
      body: expect.stringMatching(/^Fri,? 15 Jan · 11:00–11:15$/),
    });
  });

  test('a task in Later, or without room, has none', async () => {
    const app = await open();
    const window = {anchorPrayer: 'maghrib', anchorMode: 'window'};
    const long = {...window, durationMin: 120, reminderMin: 0};
    await app.addTask({...long, title: 'First'});
    await app.addTask({...long, title: 'No room'});
    await app.addTask({title: 'Some day', later: true, reminderMin: 0});
    const tasks = app.waiting().filter(each => each.topic === 'tasks');
    expect(tasks.map(each => each.title)).toEqual(['First']);
  });

  test('each day of a series has its own', async () => {
    const app = await open();
    await app.addTask(appointment('11:00', 15, {repeat: DAILY}));
    const [first, second] = app
      .waiting()
      .filter(each => each.topic === 'tasks');
    await app.act(pressButton(await app.deliver(first.id), 'done'));
    expect(timeOf(app, second.id)).toBe(at('10:50', '2027-01-15'));
    const [done] = itemsOf(await app.layoutOf());
    expect(done.view.task.status).toBe('done');
  });

  test('once shown, it leaves when the task is ticked or moved', async () => {
    const app = await open();
    const ticked = await app.addTask(appointment('11:00', 15));
    const moved = await app.addTask(appointment('11:05', 15));
    await app.deliver(`task/${ticked}`);
    await app.deliver(`task/${moved}`);
    expect(app.system.shown.size).toBe(2);
    await app.act(tickTask(ticked));
    await app.editTask(moved, {fixedTime: '15:00'});
    expect(app.system.shown.size).toBe(0);
  });

  test('a snooze outlasts renewals, but not the tick', async () => {
    const app = await open();
    const id = await app.addTask(appointment('11:00', 15));
    await app.act(pressButton(await app.deliver(`task/${id}`), 'snooze'));
    await app.resume(at('10:55'));
    expect(timeOf(app, `task/${id}`)).toBe(at('11:00'));
    expect(app.waiting()).toHaveLength(50);
    await app.act(tickTask(id));
    expect(timeOf(app, `task/${id}`)).toBeUndefined();
  });

  test('after any actions, the waiting ones are those of Today’s open rows', () => {
    const anyTask = fc.record(
      {
        anchorPrayer: fc.constantFrom(...PRAYERS),
        anchorMode: fc.constantFrom('window', 'offset', 'before'),
        offsetMin: fc.nat(120),
        durationMin: fc.integer({min: 5, max: 150}),
        reminderMin: fc.constantFrom(null, 0, 10),
      },
      {noNullPrototype: true},
    );
    const anyStep = fc.tuple(
      fc.constantFrom('add', 'add', 'edit', 'tick', 'untick', 'move'),
      anyTask,
      fc.nat(),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(anyStep, {maxLength: 10}), async steps => {
        const app = await open();
        const [date, ids] = ['2027-01-16', []];
        for (const [step, fields, pick] of steps) {
          const id = ids[pick % ids.length];
          if (step === 'add' || !id) {
            ids.push(await app.addTask({title: 'Task', date, ...fields}));
          } else if (step === 'edit') {
            await app.editTask(id, fields);
          } else if (step === 'move') {
            await app.act(updateSettings({place: {...BERLIN, lat: pick % 55}}));
          } else {
            await app.act((step === 'tick' ? tickTask : untickTask)(id));
          }
        }
        const rows = [
          await app.layoutOf('2027-01-15'),
          await app.layoutOf(date),
        ]
          .flatMap(itemsOf)
          .map(({start, view: {task}}) => ({start, ...task}))
          .filter(task => task.status === 'open' && task.reminderMin !== null)
          .map(task => [task.id, task.start - task.reminderMin * MINUTE]);
        const waiting = app
          .waiting()
          .filter(each => each.topic === 'tasks')
          .map(each => [each.about.target, each.at]);
        expect(waiting.sort()).toEqual(rows.sort());
      }),
      {numRuns: 20},
    );
  });
});

describe('a prayer’s reminder', () => {
  test('comes before the adhan or the iqama, prayer by prayer', async () => {
    const app = await openWithMosque();
    const alert = {on: true, moment: 'iqama', minutesBefore: 10};
    const prayerAlerts = {
      ...perPrayer(() => alert),
      maghrib: {...alert, moment: 'adhan', minutesBefore: 5},
      fajr: {...alert, on: false},
    };
    await app.act(updateSettings({prayerAlerts, reviewReminder: false}));
    expect(
      app
        .waiting()
        .slice(0, 4)
        .map(each => each.at),
    ).toEqual(['12:20', '13:45', '16:05', '18:50'].map(time => at(time)));
    expect(app.waiting()[4].id).toBe('2027-01-15/dhuhr');
  });

  test('comes again at the slot that a meeting has moved', async () => {
    const app = await openWithMosque();
    const id = await app.addTask(appointment('12:00', 75, {reminderMin: null}));
    expect(app.waiting().slice(0, 2)).toMatchObject([
      {at: at('12:15'), body: 'Pray Dhuhr 13:15 · Jamaa 12:30 · Central'},
      {
        at: at('13:15'),
        title: 'Pray Dhuhr 13:15',
        body: 'Its time ends at 13:55.',
      },
    ]);
    await app.editTask(id, {durationMin: 120});
    expect(app.waiting()[0].body).toMatch(/^No time for Dhuhr/);
    await app.editTask(id, {canPrayDuring: true});
    expect(app.waiting().slice(0, 2)).toMatchObject([
      {body: 'Jamaa 12:30 · Central'},
      {id: `${DATE}/asr`},
    ]);
  });

  test('one more comes before it ends, until it is marked', async () => {
    const app = await openWithMosque();
    await app.act(updateSettings({prayerEndReminderMin: 20}));
    expect(app.waiting()[1]).toMatchObject({
      at: at('13:35'),
      title: 'Dhuhr is not marked yet',
    });
    const {sunrise} = (await app.layoutOf('2027-01-15')).day;
    expect(timeOf(app, '2027-01-15/fajr/prayerEnd')).toBe(
      sunrise - 20 * MINUTE,
    );
    expect(timeOf(app, `${DATE}/isha/prayerEnd`)).toBe(at('22:40'));

    await app.deliver(`${DATE}/dhuhr`);
    await app.act(markPrayer(DATE, 'dhuhr', 'jamaa'));
    expect(app.waiting()[0].id).toBe(`${DATE}/asr`);
    expect(app.system.shown.size).toBe(0);
  });

  const logs = app => app.read(read => read.all('prayerLog'));

  test('"Prayed" marks it, and keeps a status that it has', async () => {
    const app = await open();
    const dhuhr = await app.deliver(`${DATE}/dhuhr`);
    const asr = await app.deliver(`${DATE}/asr`);
    await app.act(markPrayer(DATE, 'dhuhr', 'jamaa'));
    await app.act(pressButton(dhuhr, 'prayed'));
    await app.act(pressButton(asr, 'prayed'));
    expect(await logs(app)).toMatchObject([
      {prayer: 'dhuhr', status: 'jamaa'},
      {prayer: 'asr', status: 'onTime'},
    ]);
  });

  test('"Prayed" before the adhan marks nothing, and asks again then', async () => {
    const app = await openWithMosque();
    const early = {on: true, moment: 'adhan', minutesBefore: 15};
    await app.act(updateSettings({prayerAlerts: perPrayer(() => early)}));
    await app.act(pressButton(await app.deliver(`${DATE}/dhuhr`), 'prayed'));
    await app.resume(at('12:05'));
    expect(await logs(app)).toEqual([]);
    expect(timeOf(app, `${DATE}/dhuhr`)).toBe(at('12:15'));
  });

  test('a button that cannot be stored says so, and can be pressed again', async () => {
    const app = await open();
    const notice = await app.deliver(`${DATE}/dhuhr`);
    jest.spyOn(app.db, 'batch').mockRejectedValueOnce(new Error('disk full'));
    await app.act(pressButton(notice, 'prayed'));
    const again = app.system.shown.get(notice.id);
    expect(again.body).toMatch(/not (be )?saved/);
    await app.act(pressButton(again, 'prayed'));
    expect(await logs(app)).toHaveLength(1);
  });

  test('one that is late stays for an hour', async () => {
    const app = await openWithMosque();
    await app.resume(at('13:14'));
    expect(timeOf(app, `${DATE}/dhuhr`)).toBe(at('12:15'));
    await app.resume(at('13:16'));
    expect(timeOf(app, `${DATE}/dhuhr`)).toBeUndefined();
  });
});
