import {openPlanner} from '../../testing/openPlanner';
import {startReminders} from '../start';

/** The test database answers in microtasks. */
const settled = () => new Promise(resolve => setImmediate(resolve));

/** A notifier in memory. It answers as Android does, which never says "unasked". */
function memoryNotifier(system) {
  const add = (to, notices) => notices.forEach(each => to.set(each.id, each));
  return {
    capacity: 50,
    openSettings: async page => system.opened.push(page),
    permission: async () => ({status: system.status, exact: system.exact}),
    async ask() {
      system.questions += 1;
      system.status = system.answer;
    },
    show: async notice => add(system.shown, [notice]),
    async schedule(notices) {
      if (system.broken) {
        throw new Error('refused');
      }
      add(system.waiting, notices);
    },
    async list() {
      system.renewals += 1;
      const {waiting, shown} = system;
      return {waiting: [...waiting.values()], shown: [...shown.values()]};
    },
    async withdraw({waiting, shown}) {
      waiting.forEach(id => system.waiting.delete(id));
      shown.forEach(id => system.shown.delete(id));
    },
  };
}

/** The real planner at 09:00 on Friday 15 January 2027, with its reminders. */
export async function remindingPlanner({
  status = 'granted',
  answer = 'granted',
  exact = true,
  lull = async _milliseconds => {},
  ...options
} = {}) {
  const system = {
    status,
    answer,
    exact,
    waiting: new Map(),
    shown: new Map(),
    opened: [],
    questions: 0,
    renewals: 0,
    broken: false,
  };
  const planner = await openPlanner({
    at: '2027-01-15T09:00:00+01:00',
    extend: () => ({notifier: memoryNotifier(system), lull}),
    ...options,
  });
  startReminders(planner.store);
  await settled();

  const waiting = () =>
    [...system.waiting.values()].sort((a, b) => a.at - b.at);
  const andSettle =
    action =>
    async (...args) => {
      const result = await action(...args);
      await settled();
      return result;
    };
  const resume = andSettle((at = '2027-01-15T09:05:00+01:00') =>
    planner.resumeAt(at),
  );
  return {
    ...planner,
    system,
    waiting,
    resume,
    state: () => planner.store.getState().reminders,
    topics: () => [...new Set(waiting().map(each => each.topic))],
    act: andSettle(planner.dispatch),
    addTask: andSettle(planner.addTask),
    editTask: andSettle(planner.editTask),
    /** Moves the clock to a reminder, and shows it. */
    async deliver(id) {
      const notice = system.waiting.get(id);
      system.waiting.delete(id);
      system.shown.set(id, notice);
      await resume(notice.at);
      return notice;
    },
  };
}
