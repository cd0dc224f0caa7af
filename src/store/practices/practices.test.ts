import fc from 'fast-check';
import {practiceDay} from '../../domain/practices/days';
import {addDays, dateRange} from '../../domain/time/dates';
import {create, remove} from '../../model/change';
import {REGISTRY} from '../../model/entities';
import {updateSettings} from '../settings/settings';
import {write} from '../write';
import {deletePractice} from './edit';
import {endPause, startPause} from './pause';
import {doneLog, openWithWitr} from './testing/habits';

const TODAY = '2027-01-06';
const LOS_ANGELES = {
  lat: 34.05,
  lng: -118.24,
  cityLabel: 'Los Angeles',
  timeZone: 'America/Los_Angeles',
};
const evening = date => `${date}T21:00:00+01:00`;
const thresholds = async app =>
  (await app.all('badge')).map(badge => badge.threshold);

describe('logging', () => {
  test('making up yesterday turns a broken streak of 5 into 6', async () => {
    const app = await openWithWitr();
    await app.keptBetween('2026-12-31', '2027-01-04');
    expect(await app.streak()).toBe(0);
    await app.tick('2027-01-05');
    expect(await app.streak()).toBe(6);
    expect((await app.all('practiceLog')).at(-1).state).toBe('madeUp');
  });

  test('seven days back can be changed, and no other past or future day', async () => {
    const app = await openWithWitr();
    await app.keptBetween('2026-12-28', '2026-12-28');
    expect(await app.tick('2026-12-30')).toBe(true);
    expect(await app.tick('2026-12-29')).toBe(false);
    expect(await app.tick('2026-12-28', false)).toBe(false);
    expect(app.toast()).toMatch(/today and the 7 days before/);
    expect(await app.tick('2027-01-07')).toBe(false);
    expect(await app.all('practiceLog')).toMatchObject([
      {date: '2026-12-28', state: 'done'},
      {date: '2026-12-30', state: 'madeUp'},
    ]);
  });

  test('witr ticked on Tuesday at 00:20 is done for Monday', async () => {
    const app = await openWithWitr({at: '2027-01-12T00:20:00+01:00'});
    await app.tick();
    expect(await app.all('practiceLog')).toMatchObject([
      {date: '2027-01-11', state: 'done'},
    ]);
  });

  test('a day that is done stays done when it is ticked again later', async () => {
    const app = await openWithWitr();
    await app.tick();
    app.resumeAt(evening('2027-01-07'));
    await app.tick(TODAY);
    expect(await app.all('practiceLog')).toMatchObject([{state: 'done'}]);
  });

  test('an open today breaks nothing, and unticking takes it back', async () => {
    const app = await openWithWitr();
    await app.keptBetween('2027-01-03', '2027-01-05');
    expect(await app.streak()).toBe(3);
    await app.tick();
    expect(await app.streak()).toBe(4);
    await app.tick(TODAY, false);
    expect(await app.streak()).toBe(3);
  });

  test('deleting a practice takes its logs and badges, and later ticks do nothing', async () => {
    const app = await openWithWitr();
    await app.keptBetween('2026-12-01', '2027-01-05');
    await app.tick();
    await app.dispatch(deletePractice('witr'));
    await app.tick();
    for (const kind of ['practice', 'practiceLog', 'badge']) {
      expect(await app.all(kind)).toEqual([]);
    }
  });
});

describe('badges', () => {
  test('six days in Berlin and the seventh in Los Angeles earn one', async () => {
    const app = await openWithWitr();
    for (const date of dateRange(TODAY, '2027-01-11')) {
      app.resumeAt(evening(date));
      await app.tick();
    }
    const before = await app.all('practiceLog');
    // In Berlin this is already the morning of the 13th.
    app.resumeAt('2027-01-12T23:00:00-08:00');
    await app.dispatch(updateSettings({place: LOS_ANGELES}));
    await app.tick();
    expect(await app.streak()).toBe(7);
    expect(await thresholds(app)).toEqual([7]);
    expect(await app.all('practiceLog')).toMatchObject([
      ...before,
      {date: '2027-01-12', state: 'done'},
    ]);
    expect(app.toast()).toBe('Badge earned: 7 days of Witr');
  });

  test('each is earned once, and outlasts its streak', async () => {
    const app = await openWithWitr();
    await app.keptBetween('2026-01-07', '2027-01-05');
    await app.tick();
    const earned = await app.all('badge');
    expect(await thresholds(app)).toEqual([7, 30, 100, 365]);
    earned.forEach(badge => REGISTRY.badge.schema.parse(badge));
    app.resumeAt(evening('2027-02-01'));
    for (const date of dateRange('2027-01-26', '2027-02-01')) {
      await app.tick(date);
    }
    expect(await app.streak()).toBe(7);
    expect(await app.all('badge')).toEqual(earned);
  });

  test('making up completes a week that a later miss has ended', async () => {
    const app = await openWithWitr();
    await app.keptBetween('2026-12-27', '2027-01-01');
    await app.tick('2027-01-02');
    expect(await app.streak()).toBe(0);
    expect(await thresholds(app)).toEqual([7]);
  });
});

describe('a pause', () => {
  test('5 done, 6 excused and 1 done are a streak of 6 with nothing missed', async () => {
    const app = await openWithWitr();
    await app.keptBetween(TODAY, '2027-01-10');
    app.resumeAt(evening('2027-01-11'));
    await app.dispatch(startPause(app.today()));
    app.resumeAt(evening('2027-01-16'));
    expect(await app.streak()).toBe(5);
    await app.dispatch(endPause());
    app.resumeAt(evening('2027-01-17'));
    await app.tick();
    expect(await app.streak()).toBe(6);
    const [practice] = await app.all('practice');
    const rows = {
      practiceLog: await app.all('practiceLog'),
      pause: await app.all('pause'),
    };
    expect(
      dateRange(TODAY, app.today()).map(date =>
        practiceDay(rows, practice, date, app.today()),
      ),
    ).toEqual([...Array(5).fill('done'), ...Array(6).fill('excused'), 'done']);
  });

  test('that starts in the past joins two streaks, and starts only once', async () => {
    const app = await openWithWitr();
    await app.keptBetween('2026-12-28', '2027-01-02');
    await app.tick();
    await Promise.all([1, 2].map(() => app.dispatch(startPause('2027-01-03'))));
    expect(await app.streak()).toBe(7);
    expect(await thresholds(app)).toEqual([7]);
    expect(await app.all('pause')).toHaveLength(1);
  });
});

describe('old days', () => {
  test('are counted again when a sync or an import changes them', async () => {
    const app = await openWithWitr();
    await app.keptBetween('2026-01-06', '2027-01-05');
    expect(await app.streak()).toBe(365);
    await app.dispatch(write([remove('practiceLog', 'witr/2026-12-01')]));
    expect(await app.streak()).toBe(35);
    const day = {startDate: '2026-12-01', endDate: '2026-12-01'};
    await app.dispatch(write([create('pause', {id: 'p', ...day})]));
    expect(await app.streak()).toBe(364);
    await app.services.repository.run(({replace}) =>
      replace([['DELETE FROM pause', []]]),
    );
    expect(await app.streak()).toBe(35);
  });

  test('are not read again for a tick', async () => {
    const app = await openWithWitr();
    await app.keptBetween('2017-01-06', '2027-01-05');
    expect(await app.streak()).toBe(3652);
    const reader = await app.read(async read => read);
    const scans = jest.spyOn(reader, 'query');
    await app.tick();
    expect(await app.streak()).toBe(3653);
    expect(scans.mock.calls.filter(([sql]) => /practiceLog/.test(sql))).toEqual(
      [],
    );
    app.resumeAt(evening('2027-01-07'));
    expect(await app.streak()).toBe(3653);
    expect(scans).toHaveBeenCalled();
  });

  test('give the streak that a day-by-day count gives', async () => {
    const stretch = fc.tuple(
      fc.oneof(
        {weight: 6, arbitrary: fc.constant('done')},
        fc.constantFrom('excused', 'doneInPause', 'missed'),
      ),
      fc.oneof(fc.integer({min: 1, max: 9}), fc.integer({min: 1, max: 90})),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(stretch, {maxLength: 10}), async stretches => {
        const app = await openWithWitr();
        const days = [];
        const changes = [];
        for (const [state, length] of stretches) {
          const endDate = addDays(TODAY, -days.length);
          const startDate = addDays(endDate, 1 - length);
          days.push(...Array(length).fill(state));
          if (state.startsWith('done')) {
            changes.push(...dateRange(startDate, endDate).map(doneLog));
          }
          if (state === 'excused' || state === 'doneInPause') {
            changes.push(create('pause', {id: endDate, startDate, endDate}));
          }
        }
        await app.dispatch(write(changes));
        const miss = days.indexOf('missed', 1);
        const run = miss < 0 ? days : days.slice(0, miss);
        expect(await app.streak()).toBe(
          run.filter(state => state.startsWith('done')).length,
        );
      }),
      {numRuns: 80},
    );
  });
});
