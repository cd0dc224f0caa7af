import {repeatOn} from '../../../domain/series/pattern';
import {blankDraft} from '../../../domain/tasks/draft';
import {DAILY, weeklyOn} from '../../../model/repeat';
import {startTimer} from '../../tracking/entries';
import {findOwnDays, removeTask, saveTask} from '../edit';
import {skipOccurrence} from '../move';
import {MONDAY, day, item, withSeries} from './testing/withSeries';
import {tickTask} from '../status';

const [TUE, WED, THU, FRI, SAT, SUN] = [1, 2, 3, 4, 5, 6].map(day);
const adding = text => draft => ({checklist: [...draft.checklist, item(text)]});
const entriesOf = app => app.read(read => read.all('timeEntry'));

describe('"This and following"', () => {
  test('keeps the finished occurrence that it starts from', async () => {
    const app = await withSeries();
    await app.dispatch(tickTask(await app.idOn(TUE)));
    await app.edit(TUE, {title: 'Revise'}, 'following');
    expect(await app.column(MONDAY, WED)).toEqual(['Study', 'Study', 'Revise']);
    await app.dispatch(removeTask(await app.idOn(TUE), 'following'));
    expect(await app.column(MONDAY, WED, 'status')).toEqual([
      'open',
      'done',
      '',
    ]);
  });

  test('applies only what was changed just now', async () => {
    const app = await withSeries();
    await app.edit(THU, {title: 'Exam', anchorPrayer: 'asr'});
    await app.edit(FRI, {durationMin: 45}, 'following');
    await app.edit(THU, {priority: 'high'}, 'following');
    expect((await app.between(WED, SAT)).map(view => view.task)).toEqual(
      expect.arrayContaining(
        [
          [WED, 'Study', 'dhuhr', 30, 'none'],
          [THU, 'Exam', 'asr', 30, 'high'],
          [FRI, 'Study', 'dhuhr', 45, 'high'],
          [SAT, 'Study', 'dhuhr', 45, 'high'],
        ].map(([date, title, anchorPrayer, durationMin, priority]) =>
          expect.objectContaining({
            date,
            title,
            anchorPrayer,
            durationMin,
            priority,
          }),
        ),
      ),
    );
  });

  test('passes on a new offset without the day’s own prayer', async () => {
    const app = await withSeries({anchorMode: 'offset'});
    await app.edit(TUE, {anchorPrayer: 'asr'});
    await app.edit(TUE, {offsetMin: 40}, 'following');
    expect((await app.first(WED)).task).toMatchObject({
      anchorPrayer: 'dhuhr',
      offsetMin: 40,
    });
  });

  test('leaves a later day its own value of the same field', async () => {
    const app = await withSeries();
    await app.edit(THU, {title: 'Exam', notes: 'Room 4'});
    await app.edit(TUE, {title: 'Revise', durationMin: 50}, 'following');
    expect((await app.first(THU)).task).toMatchObject({
      title: 'Exam',
      notes: 'Room 4',
      durationMin: 50,
    });
  });

  test('keeps a day’s own checklist items', async () => {
    const app = await withSeries();
    await app.edit(FRI, adding('Kahf'));
    await app.edit(MONDAY, adding('Recite'), 'following');
    expect(await app.itemsOn(FRI)).toEqual(['Read', 'Note', 'Kahf', 'Recite']);
    await app.edit(
      TUE,
      ({checklist: [read, , recite]}) => ({
        checklist: [recite, item('Wudu'), {...read, text: 'Read aloud'}],
      }),
      'following',
    );
    expect([await app.itemsOn(THU), await app.itemsOn(FRI)]).toEqual([
      ['Recite', 'Wudu', 'Read aloud'],
      ['Recite', 'Kahf', 'Wudu', 'Read aloud'],
    ]);
  });

  test('counts from the date on screen', async () => {
    const app = await withSeries();
    const id = await app.idOn(WED);
    await app.edit(WED, {date: SUN});
    await app.dispatch(removeTask(id, 'following'));
    expect(await app.dates(MONDAY, day(9))).toEqual([
      MONDAY,
      TUE,
      THU,
      FRI,
      SAT,
    ]);
  });

  test('moves a weekly series with its edited and its deleted weeks', async () => {
    const app = await withSeries({date: WED, repeat: weeklyOn(3)});
    await app.edit('2027-01-20', {notes: 'Guests'});
    await app.track(await app.first('2027-01-20'));
    await app.dispatch(removeTask(await app.idOn('2027-01-27'), 'one'));
    await app.edit(WED, {date: FRI}, 'following');
    expect(await app.dates(MONDAY, '2027-02-07')).toEqual([
      FRI,
      '2027-01-22',
      '2027-02-05',
    ]);
    const {task} = await app.first('2027-01-22');
    expect(task.notes).toBe('Guests');
    expect(await entriesOf(app)).toMatchObject([{taskId: task.id}]);
  });

  test('moves a monthly series, and one weekday of several', async () => {
    const rent = await withSeries({repeat: repeatOn('month', MONDAY)});
    await rent.edit(MONDAY, {date: '2027-01-31'}, 'following');
    expect(await rent.dates(MONDAY, '2027-03-31')).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
    ]);
    const gym = await withSeries({repeat: weeklyOn(1, 3, 5)});
    await gym.edit(WED, {date: THU}, 'following');
    expect(await gym.dates(MONDAY, day(13))).toEqual(
      [0, 3, 4, 7, 10, 11].map(day),
    );
  });

  test.each([
    [[1, 2, 3, 4], 1, 2, 4, [0, 1, 3, 4, 7, 8, 10, 11]],
    [[0, 5, 6], 1, 4, 7, [5, 6, 7, 12, 13]],
    [[1, 3], 2, 0, 4, [2, 4]],
  ])(
    'swaps one of the weekdays %j (every %i weeks) for a later one, and keeps the days between',
    async (weekdays, interval, from, to, expected) => {
      const app = await withSeries({
        repeat: {...weeklyOn(...weekdays), interval},
      });
      await app.edit(day(from), {notes: 'Swapped'});
      await app.edit(day(from), {date: day(to)}, 'following');
      expect(await app.dates(MONDAY, day(13))).toEqual(expected.map(day));
      expect((await app.first(day(to))).task.notes).toBe('Swapped');
    },
  );

  test('keeps the count of a series that skips weeks', async () => {
    const app = await withSeries({repeat: {...weeklyOn(1), interval: 2}});
    await app.edit(MONDAY, {date: day(8)});
    await app.edit(day(8), {title: 'Revise'}, 'following');
    expect(await app.dates(MONDAY, day(30))).toEqual([8, 14, 28].map(day));
  });
});

describe('a new repeat', () => {
  test('leaves edited days, and brings back none that was only tidied away', async () => {
    const app = await withSeries();
    await app.edit(THU, {notes: 'Mine'});
    await app.edit(FRI, {});
    await app.edit(MONDAY, {repeat: weeklyOn(1)});
    expect(await app.dates(MONDAY, day(7))).toEqual([MONDAY, THU, day(7)]);
    await app.edit(MONDAY, {repeat: DAILY});
    expect(await app.dates(MONDAY, SAT)).toEqual([0, 1, 2, 3, 4, 5].map(day));
  });

  test('starts a series that had ended', async () => {
    const app = await withSeries();
    await app.dispatch(tickTask(await app.idOn(WED)));
    await app.dispatch(removeTask(await app.idOn(TUE), 'following'));
    await app.edit(WED, {repeat: DAILY});
    expect(await app.dates(MONDAY, FRI)).toEqual([MONDAY, WED, THU, FRI]);
  });

  test('an end date can be set, moved and taken away', async () => {
    const app = await withSeries({untilDate: WED});
    await app.edit(TUE, {durationMin: 45}, 'following');
    expect(await app.dates(MONDAY, SUN)).toHaveLength(3);
    await app.edit(MONDAY, {untilDate: THU});
    expect(await app.column(MONDAY, FRI, 'durationMin')).toEqual([
      '30',
      ...Array(3).fill('45'),
      '',
    ]);
    await app.edit(WED, {untilDate: null});
    expect(await app.dates(MONDAY, SUN)).toHaveLength(7);
  });

  test('begins on its first date, and saving twice makes one series', async () => {
    const app = await withSeries({repeat: null, date: day(40)});
    const opened = blankDraft(TUE, 'asr');
    const repeat = {...weeklyOn(1), interval: 2};
    const draft = {...opened, title: 'Bins', repeat};
    await app.dispatch(saveTask({id: 'bins', opened, draft, scope: 'one'}));
    await app.dispatch(saveTask({id: 'bins', opened, draft, scope: 'one'}));
    expect(await app.dates(MONDAY, day(30))).toEqual([7, 21].map(day));
  });
});

describe('ending a series', () => {
  async function withSaturdayEdited() {
    const app = await withSeries();
    await app.edit(SAT, {notes: 'Bring the book'});
    await app.edit(FRI, {});
    return app;
  }

  test('names the days with own work, and keeps them unless told otherwise', async () => {
    const app = await withSaturdayEdited();
    expect(
      await app.dispatch(findOwnDays(await app.idOn(MONDAY))),
    ).toMatchObject([{date: SAT}]);
    await app.edit(MONDAY, {repeat: null});
    expect(await app.dates(MONDAY, SUN)).toEqual([MONDAY, SAT]);
    expect((await app.first(SAT)).task).toMatchObject({
      notes: 'Bring the book',
      seriesId: null,
    });
  });

  test.each([
    ['"Once"', app => app.edit(MONDAY, {repeat: null}, 'one', 'delete'), 1],
    [
      'deleting',
      async app =>
        app.dispatch(removeTask(await app.idOn(MONDAY), 'following', 'delete')),
      0,
    ],
  ])('by %s can be undone', async (_, end, left) => {
    const app = await withSaturdayEdited();
    const shown = async () =>
      (await app.between(MONDAY, SUN))
        .map(({task, checklist}) =>
          [task.date, task.seriesId, task.notes, checklist.length].join(),
        )
        .sort();
    const before = await shown();
    await end(app);
    expect(await shown()).toHaveLength(left);
    await app.undo();
    expect(await shown()).toEqual(before);
  });

  test('at a moved occurrence does not bring it back on its old day', async () => {
    const app = await withSeries({repeat: weeklyOn(1)});
    await app.edit(MONDAY, {date: THU});
    await app.edit(THU, {repeat: null});
    expect([await app.on(MONDAY), await app.dates(TUE, day(14))]).toEqual([
      [],
      [THU],
    ]);
  });
});

test.each([
  ['skipped', id => skipOccurrence(id)],
  ['deleted', id => removeTask(id, 'one')],
  ['deleted with the following', id => removeTask(id, 'following', 'delete')],
])('tracked time outlives an occurrence that is %s', async (_, action) => {
  const app = await withSeries();
  const id = await app.idOn(MONDAY);
  await app.dispatch(startTimer(id));
  app.resumeAt(app.services.now() + 3_600_000);
  await app.dispatch(action(id));
  const [{start, end, keptTitle}] = await entriesOf(app);
  expect([end - start, keptTitle]).toEqual([3_600_000, 'Study']);
});

test.each(['one', 'following'])(
  'a daily appointment that moves to tomorrow (%s) is there once',
  async scope => {
    const app = await withSeries({anchorMode: 'fixed', fixedTime: '09:00'});
    await app.edit(MONDAY, {date: TUE}, scope);
    expect(await app.dates(MONDAY, WED)).toEqual([TUE, WED]);
  },
);
