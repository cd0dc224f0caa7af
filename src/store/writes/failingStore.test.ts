import {sampleEntry} from '../../../server/testing/samples';
import {blankDraft, draftOf} from '../../domain/tasks/draft';
import {occurrenceId} from '../../domain/series/recurrence';
import {draftOf as cellsOf} from '../../domain/timetable/readDraft';
import {monthOfDays} from '../../domain/timetable/testing/sheets';
import {i18n} from '../../i18n';
import {patch} from '../../model/change';
import {NO_RULES} from '../../model/ownTimes';
import {DAILY, weeklyOn} from '../../model/repeat';
import {findTask} from '../../services/db/queries/dayQueries';
import {importBackup, prepareImport} from '../backup/importBackup';
import {exportText, inPieces} from '../backup/testing/backupText';
import {addPlannedTask} from '../review/addPlannedTask';
import {saveReviewText} from '../review/dayReview';
import {deleteFilter, renameFilter, saveFilter} from '../search/filters';
import {
  addMilestone,
  deleteMilestone,
  editMilestone,
} from '../projects/milestones';
import {removeOwnTimes, saveOwnTimes} from '../mosque/ownTimes';
import {importSoundDays, keepTable} from '../mosque/timetable';
import {addPractice, changePractice, deletePractice} from '../practices/edit';
import {logPractice} from '../practices/log';
import {
  correctPause,
  deletePause,
  endPause,
  startPause,
} from '../practices/pause';
import {markAsUsual, markPrayer} from '../day/prayerLog';
import {buyPremium, endPremium} from '../premium/purchases';
import {
  createProject,
  deleteProject,
  editProject,
  setArchived,
} from '../projects/projects';
import {chooseReminders, readPermission} from '../reminders/permission';
import {updateSettings} from '../settings/settings';
import {addTasks, removeTask, saveTask} from '../tasks/edit';
import {
  moveTask,
  moveToLater,
  moveToTomorrow,
  skipOccurrence,
} from '../tasks/move';
import {allowPrayingDuring} from '../tasks/prayDuring';
import {doNow, moveToNextRoom, replan, replanForToday} from '../tasks/replan';
import {
  restoreTask,
  tickChecklistItem,
  tickTask,
  untickTask,
} from '../tasks/status';
import {CALENDAR, FAULTS, openBreakable} from '../testing/openBreakable';
import {BERLIN} from '../testing/openPlanner';
import {correctDoneTime} from '../tracking/doneTime';
import {
  removeEntry,
  saveEntry,
  startTimer,
  stopTimer,
} from '../tracking/entries';
import {
  countAtPlannedTimes,
  lengthenSeries,
  moveToWindow,
} from '../tracking/findingActions';
import {
  importCalendar,
  refreshCalendar,
  removeCalendar,
  subscribeToCalendar,
} from '../workCalendar/calendar';
import {setPrayDuring} from '../workCalendar/prayDuring';
import {write} from '../write';

const TODAY = '2027-01-06';
const YESTERDAY = '2027-01-05';
const WITR = {name: 'Witr', anchorPrayer: 'isha', offsetMin: 60, active: true};
const FILTER = {projectIds: [], priorities: ['high'], status: null};
const MOSQUE = {
  id: 'm',
  name: 'Central',
  city: 'Berlin',
  lat: 52.5,
  lng: 13.4,
  timeZone: 'Europe/Berlin',
  publishedAt: null,
};
const BLANK = blankDraft(TODAY, 'dhuhr');

/** A Premium planner with something of each kind to change. */
async function openInUse() {
  const planner = await openBreakable();
  const {dispatch, addTask, read, services} = planner;
  await dispatch(buyPremium('yearly'));
  const {id: projectId} = await dispatch(createProject('Work'));
  const open = await addTask({
    title: 'Report',
    projectId,
    checklist: [{id: 'item', text: 'Print', done: false}],
  });
  const done = await addTask({title: 'Call'});
  const late = await addTask({title: 'Parcel', date: YESTERDAY});
  await addTask({title: 'Walk', repeat: DAILY});
  const milestone = {
    id: 'ms',
    projectId,
    title: 'Draft',
    dueDate: null,
    done: false,
  };
  const start = services.now() - 3 * 3_600_000;
  const entry = sampleEntry('e', open, {start, end: start + 600_000});
  await dispatch(tickTask(done));
  await dispatch(addMilestone(milestone));
  await dispatch(saveEntry(entry));
  await dispatch(startTimer(open));
  await dispatch(saveFilter('Urgent', FILTER));
  await dispatch(addPractice('witr', WITR));
  await dispatch(logPractice('witr', YESTERDAY, true));
  const [filter] = await read(reader => reader.all('savedFilter'));
  const [rule] = await read(reader =>
    reader.select('task', 'WHERE repeat IS NOT NULL'),
  );
  const repeat = occurrenceId(rule.id, '2027-01-08');
  return {
    ...planner,
    projectId,
    open,
    done,
    late,
    repeat,
    milestone,
    entry,
    filter,
  };
}

const newTask = fields =>
  saveTask({
    id: 'new',
    opened: BLANK,
    draft: {...BLANK, title: 'New', ...fields},
    scope: 'one',
  });

async function renaming({read}, id, scope, repeat) {
  const opened = draftOf(await read(reader => findTask(reader, id)), repeat);
  return saveTask({id, opened, draft: {...opened, title: 'Renamed'}, scope});
}

async function importing({dispatch}) {
  const {backup} = await dispatch(
    prepareImport(inPieces(await exportText({dispatch}))),
  );
  await dispatch(markPrayer(TODAY, 'fajr', 'late'));
  return importBackup({
    ...backup,
    settings: {...backup.settings, prayerMin: 25},
  });
}

const firstOf = async ({read}, kind) =>
  (await read(reader => reader.all(kind)))[0];

async function paused(app) {
  await app.dispatch(startPause(YESTERDAY));
  return firstOf(app, 'pause');
}

async function subscribed(app) {
  await app.dispatch(subscribeToCalendar('https://work.test/first.ics'));
  return firstOf(app, 'workCalendar');
}

/** Each gives the action to dispatch, after any preparation of its own. */
const ROW_WRITES = {
  'adding a task': () => newTask({}),
  'adding a series': () => newTask({repeat: weeklyOn(3)}),
  'editing a task': app => renaming(app, app.open, 'one', null),
  'editing one occurrence': app => renaming(app, app.repeat, 'one', DAILY),
  'editing the following': app => renaming(app, app.repeat, 'following', DAILY),
  'deleting a task': app => removeTask(app.open, 'one'),
  'deleting the following': app => removeTask(app.repeat, 'following'),
  'ticking a timed task': app => tickTask(app.open),
  'ticking an occurrence': app => tickTask(app.repeat),
  unticking: app => untickTask(app.done),
  'restoring a task': app => restoreTask(app.done),
  'moving a task': app => moveTask(app.open, {date: '2027-01-07'}),
  'replanning for today': app => replanForToday(app.late),
  undoing: app => write([patch('task', app.done, {status: 'open'})]),
  'marking a prayer': () => markPrayer(TODAY, 'dhuhr', 'jamaa'),
  'adding a project': () => createProject('Home'),
  'renaming a project': app => editProject(app.projectId, 'Job', '#112233'),
  'archiving a project': app => setArchived(app.projectId, true),
  'deleting a project': app => deleteProject(app.projectId),
  'adding a milestone': app => addMilestone({...app.milestone, id: 'next'}),
  'reaching a milestone': app => editMilestone(app.milestone, {done: true}),
  'deleting a milestone': app => deleteMilestone(app.milestone),
  'saving a filter': () => saveFilter('Other', FILTER),
  'renaming a filter': app => renameFilter(app.filter.id, 'Now'),
  'deleting a filter': app => deleteFilter(app.filter.id),
  'adding a practice': () => addPractice('other', WITR),
  'editing a practice': () => changePractice('witr', {offsetMin: 30}),
  'deleting a practice': () => deletePractice('witr'),
  'ticking a practice': () => logPractice('witr', TODAY, true),
  'unticking a practice': () => logPractice('witr', YESTERDAY, false),
  'starting a pause': () => startPause(YESTERDAY),
  'ending a pause': app => app.dispatch(startPause(TODAY)).then(endPause),
  'writing a review': () => saveReviewText(TODAY, 'grateful', 'Health'),
  'starting the timer': app => startTimer(app.repeat),
  'stopping the timer': app => stopTimer(app.open),
  'adding time': ({entry}) =>
    saveEntry({
      ...entry,
      id: 'more',
      start: entry.end,
      end: entry.end + 60_000,
    }),
  'correcting time': ({entry}) =>
    saveEntry({...entry, end: entry.end + 60_000}),
  'deleting time': app => removeEntry(app.entry),
  'importing a backup': importing,
  'adding several tasks': () =>
    addTasks(['Shop', 'Cook'].map(title => ({...BLANK, title}))),
  'adding a line of the plan': () =>
    addPlannedTask({draft: {...BLANK, title: 'Shop'}, anyTime: true}),
  'ticking a checklist item': async app =>
    tickChecklistItem(app.open, (await firstOf(app, 'checklistItem')).id, true),
  'skipping an occurrence': app => skipOccurrence(app.repeat),
  'moving to tomorrow': app => moveToTomorrow([app.open, app.late]),
  'moving to Later': app => moveToLater([app.open, app.late]),
  'moving to the next room': app => moveToNextRoom(app.open),
  'replanning the day': app => replan([app.open, app.late]),
  'doing a task now': app => doNow(app.late),
  'praying during a series': async app =>
    allowPrayingDuring(
      await app.read(reader => findTask(reader, app.repeat)),
      true,
    ),
  'praying during an event': async app => {
    await subscribed(app);
    return setPrayDuring(await firstOf(app, 'calendarEvent'), true, 'series');
  },
  'marking a prayer as usual': () => markAsUsual(TODAY, 'dhuhr', 'Dhuhr'),
  'correcting a pause': async app =>
    correctPause({...(await paused(app)), endDate: TODAY}),
  'deleting a pause': async app => deletePause((await paused(app)).id),
  'correcting when a task was done': app =>
    correctDoneTime(app.done, app.entry.end),
  'counting ticks as planned': app =>
    countAtPlannedTimes(new Map([[app.done, app.entry.end]])),
  'moving tasks to a better window': app => moveToWindow([app.open], 'asr'),
  'lengthening a series': app => lengthenSeries(app.repeat, 90),
};

/** These are stored as settings, and as a period of the place history. */
const TIMES_WRITES = {
  'changing the place': () =>
    updateSettings({place: {...BERLIN, lat: 53.5, cityLabel: 'North'}}),
  'changing the method': () => updateSettings({method: 'ISNA'}),
  'choosing a mosque': () => updateSettings({mosque: MOSQUE}),
  'changing the bedtime': () => updateSettings({bedtime: '22:00'}),
  'setting own iqamas': () => saveOwnTimes({...NO_RULES, dhuhr: '13:30'}),
  'removing own times': async app =>
    removeOwnTimes(await app.dispatch(saveOwnTimes())),
};

const KEY_WRITES = {
  'changing the language': () => updateSettings({locale: 'de'}),
  'setting the weekly goal': () => updateSettings({weeklyGoalMin: 600}),
  'choosing reminders': app =>
    app
      .dispatch(readPermission())
      .then(() =>
        chooseReminders({prayerReminders: true, reviewReminder: false}),
      ),
  'ending Premium': endPremium,
};

const failure = key => ({text: i18n.t(key), isError: true});

describe.each([
  [FAULTS.refusedBatch, {...ROW_WRITES, ...TIMES_WRITES}],
  [FAULTS.fullDatabase, {...ROW_WRITES, ...TIMES_WRITES}],
  [FAULTS.refusedKeys, {...KEY_WRITES, ...TIMES_WRITES}],
])('when %s', (fault, writes) => {
  test.each(Object.entries(writes))(
    '%s says so, changes nothing, and works when tried again',
    async (_name, prepare) => {
      const app = await openInUse();
      const action = await prepare(app);
      const before = await app.everything();
      await app.during(fault, action);
      expect(app.toast()).toEqual(failure('common.saveFailed'));
      expect(await app.everything()).toEqual(before);

      await app.during(null, action);
      expect(app.toast()?.isError).toBeFalsy();
      expect((await app.everything()).stored).not.toEqual(before.stored);
    },
  );
});

/** These reject, and their screens say so. */
const IMPORTS = {
  'importing a calendar': () => importCalendar('work.ics', CALENDAR),
  'replacing a subscription by a file': app =>
    subscribed(app).then(() => importCalendar('work.ics', CALENDAR)),
  'subscribing to a calendar': () =>
    subscribeToCalendar('https://work.test/second.ics'),
  'refreshing a calendar': async app => {
    await subscribed(app);
    app.resumeAt('2027-01-06T14:00:00+01:00');
    return refreshCalendar();
  },
  'removing a calendar': async app => removeCalendar(await subscribed(app)),
  'importing own times': async app => {
    const {id} = await app.dispatch(saveOwnTimes());
    return importSoundDays(id, '2027-01', cellsOf(monthOfDays('2027-01')));
  },
};

describe.each([FAULTS.refusedBatch, FAULTS.fullDatabase])('when %s', fault => {
  test.each(Object.entries(IMPORTS))(
    '%s fails, changes nothing, and works when tried again',
    async (_name, prepare) => {
      const app = await openBreakable();
      const action = await prepare(app);
      const before = await app.everything();
      await expect(app.during(fault, action)).rejects.toMatchObject({
        message: expect.stringMatching(/disk/i),
      });
      expect(await app.everything()).toEqual(before);

      await app.during(null, action);
      expect((await app.everything()).stored).not.toEqual(before.stored);
    },
  );
});

describe(`when ${FAULTS.refusedKeys}`, () => {
  test('a purchase fails, and works when tried again', async () => {
    const app = await openBreakable();
    const before = await app.everything();
    expect(await app.during(FAULTS.refusedKeys, buyPremium('yearly'))).toBe(
      'failed',
    );
    expect(await app.everything()).toEqual(before);
    expect(await app.dispatch(buyPremium('yearly'))).toBe('purchased');
  });

  test('an import keeps its settings for the next start, and says so', async () => {
    const app = await openInUse();
    await app.during(FAULTS.refusedKeys, await importing(app));
    expect(app.toast()).toEqual(failure('backup.restart'));
    const {store, read} = await app.restart();
    expect(store.getState().settings.prayerMin).toBe(25);
    expect(await read(reader => reader.all('prayerLog'))).toEqual([]);
  });

  test('a timetable’s unpublished changes are reported as not kept', async () => {
    const app = await openBreakable();
    const draft = {[TODAY]: {'asr.iqama': '14:15'}};
    const action = keepTable({
      mosque: MOSQUE,
      months: ['2027-01'],
      published: {},
      draft,
    });
    await app.during(FAULTS.refusedKeys, action);
    expect(app.toast()).toEqual(failure('timetable.notKept'));
    await app.during(null, action);
    expect(app.toast()).toBeNull();
  });

  test('the answer to the question about notifications still counts', async () => {
    const app = await openBreakable();
    await app.dispatch(readPermission());
    await app.during(
      FAULTS.refusedKeys,
      chooseReminders({prayerReminders: true, reviewReminder: true}),
    );
    expect(app.store.getState().reminders.permission.status).toBe('granted');
  });
});

test('a database that fills up keeps every task that it accepted, also after a restart', async () => {
  const app = await openBreakable();
  await app.capDatabase(8);
  const saved = [];
  while (!app.toast() && saved.length < 1000) {
    saved.push(
      await app.addTask({
        title: `Task ${saved.length}`,
        notes: 'Long. '.repeat(100),
      }),
    );
  }
  expect(app.toast()).toEqual(failure('common.saveFailed'));
  const {read, dispatch} = await app.restart();
  const tasks = await read(reader => reader.all('task'));
  expect(tasks.length).toBeGreaterThan(5);
  expect(tasks.map(task => task.id).sort()).toEqual(saved.slice(0, -1).sort());
  expect(JSON.parse(await exportText({dispatch})).data.task).toHaveLength(
    tasks.length,
  );
  expect(await app.db.query('SELECT * FROM pragma_integrity_check')).toEqual([
    {integrity_check: 'ok'},
  ]);
});
