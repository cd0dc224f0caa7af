import {tasksBetween} from '../../../../domain/series/recurrence';
import {scheduleAt} from '../../../../domain/series/saveChanges';
import {draftOf} from '../../../../domain/tasks/draft';
import {addDays, dateRange} from '../../../../domain/time/dates';
import {create} from '../../../../model/change';
import {DAILY} from '../../../../model/repeat';
import {
  loadTaskRows,
  withChecklists,
} from '../../../../services/db/queries/dayQueries';
import {loadSeries} from '../../../../services/db/queries/taskQueries';
import {openPlanner} from '../../../testing/openPlanner';
import {write} from '../../../write';
import {saveTask} from '../../edit';

export const MONDAY = '2027-01-11';
export const day = index => addDays(MONDAY, index);
export const item = text => ({id: text, text, done: false});

/** Looks at a planner's series, and edits them as the editor does. */
export function seriesTools(planner) {
  const between = (from, to) =>
    planner.read(async read =>
      tasksBetween(
        await withChecklists(read, await loadTaskRows(read, from, to)),
        from,
        to,
      ),
    );
  const on = date => between(date, date);
  const first = async date => (await on(date))[0];

  /** `fields` may be a function of the draft as it was opened. */
  async function save(view, fields, scope = 'one', ownDays = undefined) {
    const {id, seriesId, date} = view.task;
    const {rules} = await planner.read(read =>
      loadSeries(read, seriesId ?? id, date),
    );
    const {repeat, untilDate} = scheduleAt(rules, date);
    const opened = draftOf(view, repeat, untilDate);
    const typed = typeof fields === 'function' ? fields(opened) : fields;
    const draft = {...opened, ...typed};
    expect(
      await planner.dispatch(saveTask({id, opened, draft, scope, ownDays})),
    ).toBe(true);
  }

  return {
    ...planner,
    between,
    on,
    first,
    save,
    idOn: async date => (await first(date)).task.id,
    edit: async (date, ...rest) => save(await first(date), ...rest),
    itemsOn: async date => (await first(date)).checklist.map(each => each.text),
    /** One field of each day's tasks, joined by "+". */
    column: (from, to, field = 'title') =>
      Promise.all(
        dateRange(from, to).map(async date =>
          (await on(date)).map(view => view.task[field]).join('+'),
        ),
      ),
    dates: async (from, to) =>
      (await between(from, to)).map(view => view.task.date).sort(),
    undo: () =>
      planner.dispatch(write(planner.store.getState().toast.current.undo)),
    /** Tracks an hour on an occurrence, which gives it a row as the timer does. */
    async track(view, id = 'entry') {
      await save(view, {});
      const entry = {id, taskId: view.task.id, start: 0, end: 3_600_000};
      await planner.dispatch(
        write([
          create('timeEntry', {...entry, keptTitle: null, forgottenAt: null}),
        ]),
      );
    },
  };
}

export async function withSeries(fields = {}, options = {}) {
  const planner = await openPlanner({at: `${MONDAY}T08:00+01:00`, ...options});
  await planner.addTask({
    title: 'Study',
    repeat: DAILY,
    checklist: ['Read', 'Note'].map(item),
    ...fields,
  });
  return seriesTools(planner);
}
