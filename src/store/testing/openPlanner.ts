import {planDay} from '../../domain/schedule/planDays';
import {blankDraft, draftOf} from '../../domain/tasks/draft';
import {BERLIN} from '../../domain/testing/builders';
import {findTask, loadDayRows} from '../../services/db/queries/dayQueries';
import {openNodeDatabase} from '../../services/db/drivers/nodeDatabase';
import {openRepository} from '../../services/db/engine/repository';
import {readClock} from '../clock/clock';
import {createAppStore} from '../index';
import {selectPlanContext, selectToday} from '../selectors';
import {updateSettings} from '../settings/settings';
import {startPlanner} from '../startPlanner';
import {saveTask} from '../tasks/edit';

export {BERLIN};

export function memoryStorage() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
}

/**
 * The real store on a real SQLite, with a clock that tests set. Pass an
 * earlier planner's `db` and `storage` to reopen it after a kill, and
 * `extend` to add a feature's services.
 */
export async function openPlanner({
  at = '2027-01-06T12:41:00+01:00',
  place = BERLIN,
  db = openNodeDatabase(),
  storage = memoryStorage(),
  extend = _core => ({}),
} = {}) {
  let clock = new Date(at).getTime();
  const now = () => clock;
  const resumeListeners = [];
  const core = {
    repository: await openRepository(db, now),
    storage,
    now,
    newId: () => crypto.randomUUID(),
    device: () => ({
      languageTag: 'en-GB',
      uses24Hours: true,
      timeZone: 'Europe/Berlin',
      country: 'DE',
    }),
    onResume: listener => resumeListeners.push(listener),
  };
  const services = {...core, ...extend(core)};
  const store = createAppStore(services);
  const {dispatch, getState} = store;
  const {read} = core.repository;
  await startPlanner(store);
  if (!getState().settings.onboarded) {
    await dispatch(updateSettings({place, onboarded: true}));
  }

  return {
    store,
    services,
    db,
    storage,
    dispatch,
    read,
    /** Moves the clock and resumes the app. */
    resumeAt(time) {
      clock = new Date(time).getTime();
      dispatch(readClock());
      resumeListeners.forEach(listener => listener());
    },
    /** Saves a new task, a millisecond after the last, and gives its id. */
    async addTask(fields) {
      const id = core.newId();
      const opened = blankDraft(selectToday(getState()), 'dhuhr');
      clock += 1;
      await dispatch(
        saveTask({id, opened, draft: {...opened, ...fields}, scope: 'one'}),
      );
      return id;
    },
    async editTask(id, fields, scope = 'one', repeat = null) {
      const opened = draftOf(
        await read(reader => findTask(reader, id)),
        repeat,
      );
      return dispatch(
        saveTask({id, opened, draft: {...opened, ...fields}, scope}),
      );
    },
    async layoutOf(date = selectToday(getState())) {
      const rows = await read(reader => loadDayRows(reader, date, date));
      return planDay(rows, date, selectPlanContext(getState()));
    },
  };
}
