import fc from 'fast-check';
import {buildActivity} from '../../domain/insights/activity';
import {
  comingClashes,
  layOutComingDays,
  previewMoves,
} from '../../domain/insights/comingDays';
import {batchesBehind} from '../../domain/insights/lists';
import {periodAt, reachOf} from '../../domain/insights/period';
import {plannedEnds} from '../../domain/insights/plannedEnds';
import {buildReport} from '../../domain/insights/report';
import {itemsOf} from '../../domain/schedule/layOutDay';
import {addDays} from '../../domain/time/dates';
import {PRAYERS} from '../../model/basics';
import {DAILY} from '../../model/repeat';
import {findTask, loadDayRows} from '../../services/db/queries/dayQueries';
import {
  loadFacts,
  loadNextOccurrence,
} from '../../services/db/queries/insightQueries';
import {selectPlanContext} from '../selectors';
import {tickTask, untickTask} from '../tasks/status';
import {openPlanner} from '../testing/openPlanner';
import {write} from '../write';
import {correctDoneTime} from './doneTime';
import {
  countAtPlannedTimes,
  lengthenSeries,
  moveToWindow,
} from './findingActions';
import {selectViewer} from './viewer';

const TODAY = '2027-01-06';
const at = (time, date = TODAY) => Date.parse(`${date}T${time}+01:00`);

async function open() {
  const planner = await openPlanner({at: at('06:20')});
  const {store, read, dispatch, services} = planner;
  const context = () => selectPlanContext(store.getState());
  const rows = () =>
    read(reader => loadDayRows(reader, TODAY, addDays(TODAY, 6)));
  const toast = () => store.getState().toast.current;
  const period = periodAt(TODAY, 4, 0);
  return {
    ...planner,
    context,
    rows,
    toast,
    undo: () => dispatch(write(toast().undo)),
    comingDays: async () =>
      layOutComingDays(await rows(), context(), TODAY, services.now()),
    async report() {
      const facts = await read(reader =>
        loadFacts(reader, reachOf(period), selectViewer(store.getState())),
      );
      return buildReport(buildActivity(facts, services.now()), period, 1);
    },
  };
}

const windowsOf = ({done}) =>
  PRAYERS.filter(prayer => done.byPrayer[prayer] > 0);
const startsOf = ({days}) =>
  new Map(
    days.flatMap(({layout}) =>
      itemsOf(layout).map(item => [item.id, item.start]),
    ),
  );

describe('when a task was done', () => {
  async function tickedAtNight(...tasks) {
    const planner = await open();
    const ids = [];
    for (const fields of tasks) {
      ids.push(
        await planner.addTask({
          title: 'Letter',
          anchorPrayer: 'fajr',
          ...fields,
        }),
      );
    }
    planner.resumeAt(at('21:30'));
    for (const id of ids) {
      await planner.dispatch(tickTask(id));
    }
    return {...planner, ids};
  }
  const AT_EIGHT = {anchorMode: 'offset', offsetMin: 110, durationMin: 30};

  test('a late tick offers the planned end, which then counts', async () => {
    const {toast, dispatch, report} = await tickedAtNight(AT_EIGHT);
    expect(windowsOf(await report())).toEqual(['isha']);
    expect(toast().offer.label).toBe('Done at 08:30');
    await dispatch(write(toast().offer.changes));
    expect(windowsOf(await report())).toEqual(['fajr']);
  });

  test('an appointment needs no offer', async () => {
    const {toast, report} = await tickedAtNight({
      anchorMode: 'fixed',
      fixedTime: '07:30',
    });
    expect([toast().offer, windowsOf(await report())]).toEqual([
      undefined,
      ['fajr'],
    ]);
  });

  test('undoing an untick brings back the tick and its correction', async () => {
    const {dispatch, report, undo, resumeAt, read, ids} =
      await tickedAtNight(AT_EIGHT);
    await dispatch(correctDoneTime(ids[0], at('13:00')));
    resumeAt(at('12:00', '2027-01-20'));
    await dispatch(untickTask(ids[0]));
    expect(windowsOf(await report())).toEqual([]);
    await undo();
    expect(windowsOf(await report())).toEqual(['dhuhr']);
    expect(
      (await read(reader => findTask(reader, ids[0]))).task.completedAt,
    ).toBe(at('21:30'));
  });

  test('a batch of ticks can be counted as planned, and that undone', async () => {
    const {dispatch, report, rows, context, undo} = await tickedAtNight(
      {},
      {anchorPrayer: 'asr'},
      {anchorPrayer: 'isha'},
    );
    const ends = plannedEnds(
      batchesBehind((await report()).activity),
      await rows(),
      context(),
    );
    await dispatch(countAtPlannedTimes(ends));
    expect(windowsOf(await report())).toEqual(['fajr', 'asr', 'isha']);
    await undo();
    expect(windowsOf(await report())).toEqual(['isha']);
  });
});

test('coming tasks move to the times that the preview showed, and back on undo', async () => {
  const task = fc.record({
    date: fc.constantFrom(TODAY, addDays(TODAY, 1)),
    anchorPrayer: fc.constantFrom('asr', 'asr', 'dhuhr'),
    anchorMode: fc.constantFrom('window', 'offset'),
    durationMin: fc.constantFrom(15, 40, 90),
    priority: fc.constantFrom('none', 'high'),
    repeat: fc.constantFrom(null, null, DAILY),
  });
  const tasks = fc.array(task, {minLength: 1, maxLength: 5});
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      tasks,
      fc.constantFrom('fajr', 'dhuhr', 'isha'),
      async (planned, to) => {
        const {addTask, comingDays, dispatch, undo} = await open();
        for (const fields of planned) {
          await addTask({title: 'Errand', offsetMin: 20, ...fields});
        }
        const before = await comingDays();
        const proposals = previewMoves(before, {
          from: 'asr',
          to,
          project: null,
          staying: [],
        });
        proposals.forEach(each => seen.add(each.refusal));
        const moving = proposals.filter(each => each.newStart !== null);
        if (moving.length > 0) {
          await dispatch(
            moveToWindow(
              moving.map(each => each.task.id),
              to,
            ),
          );
          const starts = startsOf(await comingDays());
          expect(moving.map(each => starts.get(each.task.id))).toEqual(
            moving.map(each => each.newStart),
          );
          expect([...starts.keys()]).toEqual(
            expect.arrayContaining([...startsOf(before).keys()]),
          );
          await undo();
          expect(startsOf(await comingDays())).toEqual(startsOf(before));
        }
      },
    ),
    {numRuns: 25},
  );
  expect(seen).toEqual(new Set([null, 'noRoom', 'begun']));
});

test('a series gets the longer duration from its next occurrence on, until undone', async () => {
  const {addTask, read, dispatch, comingDays, undo} = await open();
  await addTask({title: 'Report', repeat: DAILY, durationMin: 30});
  const durations = async () =>
    (await comingDays()).days.map(
      ({layout}) => itemsOf(layout)[0].view.task.durationMin,
    );
  const [{seriesId}] = await read(reader => reader.all('task'));
  const next = await read(reader =>
    loadNextOccurrence(reader, seriesId, TODAY, 0),
  );
  await dispatch(lengthenSeries(next.id, 50));
  expect(await durations()).toEqual([30, 50, 50, 50, 50, 50, 50]);
  await undo();
  expect(await durations()).toEqual(Array(7).fill(30));
});

test('the coming clashes are the appointments across a prayer that are still ahead', async () => {
  const {addTask, comingDays, resumeAt} = await open();
  const meeting = {anchorMode: 'fixed', fixedTime: '13:30', durationMin: 60};
  await addTask({...meeting, title: 'Over'});
  await addTask({...meeting, title: 'Short', date: '2027-01-07'});
  await addTask({
    ...meeting,
    title: 'Long',
    date: '2027-01-09',
    durationMin: 170,
  });
  await addTask({
    ...meeting,
    title: 'Shift',
    date: '2027-01-10',
    canPrayDuring: true,
  });
  resumeAt(at('15:00'));
  const clashes = comingClashes(await comingDays(), 'asr');
  expect(clashes.map(({across, prayAt}) => [across.title, prayAt])).toEqual([
    ['Short', at('14:30', '2027-01-07')],
    ['Long', null],
  ]);
});
