import fc from 'fast-check';
import {starterId} from '../../domain/practices/list';
import {isPracticeDue, practiceOn} from '../../domain/practices/routine';
import {streakAtStake} from '../../domain/practices/streaks';
import {addDays, dateRange, weekdayOf} from '../../domain/time/dates';
import {upgradeRow} from '../../model/upgradeRow';
import {addPractice, changePractice, deletePractice} from './edit';
import {correctPause, deletePause, endPause, startPause} from './pause';
import {openWithWitr} from './testing/habits';

const TODAY = '2027-01-06';
const evening = date => `${date}T21:00:00+01:00`;
const thresholds = async app =>
  (await app.all('badge')).map(badge => badge.threshold).sort((a, b) => a - b);

async function tickEachDay(app, from, to) {
  for (const date of dateRange(from, to)) {
    app.resumeAt(evening(date));
    await app.tick();
  }
}

describe('a slip', () => {
  test('ticking and unticking a day before the start leaves the week blank', async () => {
    const app = await openWithWitr();
    await app.tick('2026-12-30');
    await app.tick('2026-12-30', false);
    expect(await app.days('2026-12-30', '2027-01-05')).toEqual(
      Array(7).fill('blank'),
    );
  });

  test.each(['undo', 'tick'])(
    'an unticked "done" comes back as done by %s',
    async way => {
      const app = await openWithWitr();
      await app.tick();
      app.resumeAt(evening('2027-01-07'));
      await app.tick(TODAY, false);
      expect(await app.days(TODAY, TODAY)).toEqual(['missed']);
      await (way === 'undo' ? app.undo() : app.tick(TODAY));
      expect(await app.days(TODAY, TODAY)).toEqual(['done']);
    },
  );

  test('a day that was unticked on the day itself is made up later', async () => {
    const app = await openWithWitr();
    await app.tick();
    await app.tick(TODAY, false);
    app.resumeAt(evening('2027-01-07'));
    await app.tick(TODAY);
    expect(await app.days(TODAY, TODAY)).toEqual(['madeUp']);
  });

  test('a badge goes with the tick that earned it, and undo brings both back', async () => {
    const app = await openWithWitr();
    await tickEachDay(app, TODAY, '2027-01-12');
    const earned = await app.all('badge');
    await app.tick('2027-01-12', false);
    expect(await thresholds(app)).toEqual([]);
    await app.undo();
    expect(await app.all('badge')).toEqual(earned);
  });

  test('a badge stays if an earlier streak earned it', async () => {
    const app = await openWithWitr();
    await app.keptBetween('2026-11-01', '2026-11-07');
    await tickEachDay(app, TODAY, '2027-01-12');
    await app.tick('2027-01-12', false);
    expect(await thresholds(app)).toEqual([7]);
  });

  test('deleting a practice can be undone, with its history', async () => {
    const app = await openWithWitr();
    await tickEachDay(app, TODAY, '2027-01-12');
    await app.dispatch(deletePractice('witr'));
    await app.undo();
    expect([await app.streak(), await thresholds(app)]).toEqual([7, [7]]);
  });
});

describe('a wrong pause', () => {
  /** Four days kept, two missed and three kept, with a pause over the gap. */
  async function openPaused() {
    const app = await openWithWitr();
    await tickEachDay(app, TODAY, '2027-01-09');
    await tickEachDay(app, '2027-01-12', '2027-01-14');
    await app.dispatch(startPause('2027-01-10'));
    expect(await thresholds(app)).toEqual([7]);
    const [pause] = await app.all('pause');
    return {app, pause};
  }

  test.each([
    ['undone', app => app.undo()],
    ['deleted', (app, {id}) => app.dispatch(deletePause(id))],
    [
      'started later',
      (app, pause) =>
        app.dispatch(correctPause({...pause, startDate: '2027-01-11'})),
    ],
    [
      'ended sooner',
      (app, pause) =>
        app.dispatch(correctPause({...pause, endDate: '2027-01-10'})),
    ],
  ])('takes its badge with it when it is %s', async (_, correct) => {
    const {app, pause} = await openPaused();
    await correct(app, pause);
    expect([await app.streak(), await thresholds(app)]).toEqual([3, []]);
  });

  test('can be corrected months later, and that can be undone', async () => {
    const {app, pause} = await openPaused();
    await app.dispatch(endPause());
    app.resumeAt(evening('2027-05-01'));
    await app.dispatch(deletePause(pause.id));
    expect(await app.days('2027-01-10', '2027-01-11')).toEqual([
      'missed',
      'missed',
    ]);
    expect(await thresholds(app)).toEqual([]);
    await app.undo();
    expect(await app.days('2027-01-10', '2027-01-11')).toEqual([
      'excused',
      'excused',
    ]);
    expect(await thresholds(app)).toEqual([7]);
  });
});

describe('a routine', () => {
  test('five days switched off are blank, and the past stays on its days', async () => {
    const app = await openWithWitr();
    await app.tick();
    app.resumeAt(evening('2027-01-08'));
    await app.dispatch(changePractice('witr', {active: false}));
    const {blocks} = await app.layoutOf(TODAY);
    expect(blocks.isha.items).toMatchObject([{title: 'Witr'}]);
    app.resumeAt(evening('2027-01-13'));
    await app.dispatch(changePractice('witr', {active: true, offsetMin: 5}));
    expect(await app.days(TODAY, '2027-01-13')).toEqual([
      'done',
      'missed',
      ...Array(5).fill('blank'),
      'open',
    ]);
    const {practice} = await app.history();
    expect(practiceOn(practice, TODAY).offsetMin).toBe(60);
  });

  test('on Mondays and Thursdays counts those days', async () => {
    const app = await openWithWitr();
    await app.dispatch(changePractice('witr', {weekdays: [1, 4]}));
    for (const date of ['2027-01-07', '2027-01-11', '2027-01-14']) {
      await tickEachDay(app, date, date);
    }
    app.resumeAt(evening('2027-01-17'));
    expect(await app.streak()).toBe(3);
    app.resumeAt(evening('2027-01-20'));
    expect(await app.streak()).toBe(0);
    expect(streakAtStake(await app.history())).toEqual({
      date: '2027-01-18',
      count: 3,
    });
  });

  test('that was stopped in version 1 keeps the days before', () => {
    const row = {
      id: 'w',
      name: 'Witr',
      anchorPrayer: 'isha',
      offsetMin: 60,
      active: false,
      startDate: '2026-12-01',
    };
    const stamps = {'*': 1, active: Date.parse(evening('2026-12-20'))};
    const practice = upgradeRow('practice', {row, stamps, unsent: []}, 1).row;
    expect(
      ['2026-12-19', '2026-12-20'].map(date => isPracticeDue(practice, date)),
    ).toEqual([true, false]);
  });
});

test('a starter is added once, and starts anew after it was deleted', async () => {
  const app = await openWithWitr();
  const id = starterId('quran');
  const add = () =>
    app.dispatch(
      addPractice(id, {
        name: 'Quran',
        anchorPrayer: 'fajr',
        offsetMin: 45,
        active: true,
      }),
    );
  await Promise.all([add(), add()]);
  expect(await app.all('practice')).toHaveLength(2);
  await app.dispatch(deletePractice(id));
  app.resumeAt(evening('2027-02-01'));
  await add();
  expect((await app.all('practice'))[1]).toMatchObject({
    id,
    startDate: '2027-02-01',
  });
});

test('streaks and badges agree with a plain list of days, whatever is done', async () => {
  const action = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.tuple(fc.constant('keep'), fc.integer({min: 1, max: 5})),
    },
    fc.tuple(fc.constant('wait'), fc.integer({min: 1, max: 9})),
    fc.tuple(fc.constantFrom('tick', 'untick', 'pause'), fc.nat(7)),
    fc.tuple(fc.constantFrom('endPause', 'deletePause', 'switch')),
    fc.tuple(
      fc.constant('weekdays'),
      fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(action, {minLength: 5, maxLength: 16}),
      async actions => {
        const app = await openWithWitr();
        let routine = {active: true, weekdays: [0, 1, 2, 3, 4, 5, 6]};
        const days = [{date: TODAY, routine, kept: false}];
        const isDue = ({date, routine: {active, weekdays}}) =>
          active && weekdays.includes(weekdayOf(date));
        const nextDay = () => {
          days.push({date: addDays(days.at(-1).date, 1), routine, kept: false});
          app.resumeAt(evening(days.at(-1).date));
        };
        const log = async (day, kept) => {
          if (day.kept || isDue(day)) {
            day.kept = kept;
            await app.tick(day.date, kept);
          }
        };
        for (const [name, value] of actions) {
          const day = days.at(-1 - value) ?? days[0];
          if (name === 'keep' || name === 'wait') {
            for (let step = 0; step < value; step++) {
              await (name === 'keep' && log(days.at(-1), true));
              nextDay();
            }
          } else if (name === 'tick' || name === 'untick') {
            await log(day, name === 'tick');
          } else if (name === 'pause') {
            await app.dispatch(startPause(day.date));
          } else if (name === 'endPause') {
            await app.dispatch(endPause());
          } else if (name === 'deletePause') {
            await app.dispatch(
              deletePause((await app.all('pause'))[0]?.id ?? 'none'),
            );
          } else {
            routine = {
              ...routine,
              ...(value ? {weekdays: value} : {active: !routine.active}),
            };
            days.at(-1).routine = routine;
            await app.dispatch(changePractice('witr', routine));
          }
        }
        const pauses = await app.all('pause');
        let [run, longest] = [0, 0];
        for (const day of days) {
          const excused = pauses.some(
            ({startDate, endDate}) =>
              startDate <= day.date && day.date <= (endDate ?? '9'),
          );
          const missed = isDue(day) && !excused && day !== days.at(-1);
          run = day.kept ? run + 1 : missed ? 0 : run;
          longest = Math.max(longest, run);
        }
        expect(await app.streak()).toBe(run);
        expect(await thresholds(app)).toEqual(
          [7, 30].filter(each => each <= longest),
        );
      },
    ),
    {numRuns: 60},
  );
});
