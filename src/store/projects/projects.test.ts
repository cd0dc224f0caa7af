import {projectAllowance} from '../../domain/access';
import {projectRights} from '../../domain/projectRights';
import {occurrenceId} from '../../domain/series/recurrence';
import {NO_FILTER} from '../../domain/search/filter';
import {patch} from '../../model/change';
import {DAILY} from '../../model/repeat';
import {findTask} from '../../services/db/queries/dayQueries';
import {countOpenTasks} from '../../services/db/queries/searchQueries';
import {serveScreenRequests} from '../../services/screenRequests';
import {deleteFilter, renameFilter, saveFilter} from '../search/filters';
import {addMilestone, deleteMilestone, editMilestone} from './milestones';
import {premiumChanged} from '../premium/slice';
import {
  createProject,
  deleteProject,
  editProject,
  setArchived,
} from './projects';
import {selectAccess} from '../selectors';
import {removeTask} from '../tasks/edit';
import {tickTask} from '../tasks/status';
import {openPlanner} from '../testing/openPlanner';
import {write} from '../write';

async function open(projectCount) {
  const planner = await openPlanner();
  const {dispatch, read, resumeAt, services} = planner;
  const setPremium = active => dispatch(premiumChanged({active}));
  const later = () => resumeAt(services.now() + 1000);
  const ids = [];
  setPremium(true);
  while (ids.length < projectCount) {
    ids.push((await dispatch(createProject(`Project ${ids.length}`))).id);
    later();
  }
  setPremium(false);
  const all = kind => read(from => from.all(kind));
  return {...planner, ids, setPremium, later, all};
}

const launch = projectId => ({
  id: 'launch',
  projectId,
  title: 'Launch',
  dueDate: null,
  done: false,
});

describe('the free limits', () => {
  it('refuses a fourth active project, made or unarchived', async () => {
    const {dispatch, ids, all} = await open(3);
    expect(await dispatch(createProject('Fourth'))).toBe('limit');
    expect(await all('project')).toHaveLength(3);

    await dispatch(setArchived(ids[0], true));
    const twice = [createProject('Fourth'), createProject('Fifth')];
    expect(await Promise.all(twice.map(each => dispatch(each)))).toEqual([
      {id: expect.any(String)},
      'limit',
    ]);
    expect(await dispatch(setArchived(ids[0], false))).toBe('refused');
    expect((await all('project'))[0].archived).toBe(true);
  });

  it('keeps extra projects read-only until there is room', async () => {
    const {dispatch, ids, all} = await open(5);
    const rename = () => dispatch(editProject(ids[3], 'New name', '#000000'));
    expect(await rename()).toBe('refused');
    expect(await all('project')).toHaveLength(5);
    expect(await dispatch(deleteProject(ids[4]))).toBe('saved');
    await dispatch(setArchived(ids[0], true));
    expect(await rename()).toBe('saved');
    expect((await all('project'))[3].name).toBe('New name');
  });

  it('refuses a fourth filter, and keeps extra ones read-only', async () => {
    const {dispatch, setPremium, later, all} = await open(0);
    const save = name => {
      later();
      return dispatch(saveFilter(name, {...NO_FILTER, status: 'done'}));
    };
    for (const name of ['A', 'B', 'C']) {
      expect(await save(name)).toBe('saved');
    }
    expect(await save('D')).toBe('refused');
    setPremium(true);
    expect(await save('D')).toBe('saved');
    setPremium(false);
    const [first, , , extra] = await all('savedFilter');
    expect(await dispatch(renameFilter(extra.id, 'E'))).toBe('refused');
    await dispatch(deleteFilter(first.id));
    expect(await dispatch(renameFilter(extra.id, 'E'))).toBe('saved');
  });

  it('edits milestones only with Premium, and keeps them after it', async () => {
    const {dispatch, ids, setPremium, all} = await open(1);
    const milestone = launch(ids[0]);
    expect(await dispatch(addMilestone(milestone))).toBe('refused');
    setPremium(true);
    await dispatch(addMilestone(milestone));
    await dispatch(editMilestone(milestone, {done: true}));
    setPremium(false);
    expect(await dispatch(editMilestone(milestone, {title: 'X'}))).toBe(
      'refused',
    );
    expect(await all('milestone')).toMatchObject([
      {title: 'Launch', done: true},
    ]);
    await dispatch(deleteMilestone(milestone));
    expect(await all('milestone')).toEqual([]);
  });
});

describe('a read-only project', () => {
  /** The last of five projects, with a task and a series made before the downgrade. */
  async function openLocked() {
    const app = await open(5);
    const projectId = app.ids[4];
    const checklist = [{id: 'item', text: 'Step', done: false}];
    app.setPremium(true);
    const task = await app.addTask({title: 'Report', projectId, checklist});
    await app.addTask({
      title: 'Walk',
      projectId,
      repeat: DAILY,
      checklist: [{...checklist[0], id: 'daily'}],
    });
    const free = await app.addTask({title: 'Free'});
    app.setPremium(false);
    const {seriesId} = (await app.all('task'))[1];
    const opened = [];
    const stop = serveScreenRequests(request => opened.push(request.screen));
    const friday = occurrenceId(seriesId, '2027-01-08');
    const rows = async () => [
      await app.all('task'),
      await app.all('checklistItem'),
    ];
    return {
      ...app,
      projectId,
      task,
      free,
      friday,
      checklist,
      opened,
      stop,
      rows,
    };
  }

  it.each([
    [
      'adding or duplicating a task',
      app => app.addTask({title: 'Copy', projectId: app.projectId}),
    ],
    ['renaming a task', app => app.editTask(app.task, {title: 'New'})],
    [
      'editing a checklist',
      app =>
        app.editTask(app.task, {
          checklist: [{...app.checklist[0], text: 'New'}],
        }),
    ],
    [
      'moving a task to another day',
      app => app.editTask(app.task, {date: '2027-02-01'}),
    ],
    [
      'moving a task in',
      app => app.editTask(app.free, {projectId: app.projectId}),
    ],
    ['moving a task out', app => app.editTask(app.task, {projectId: null})],
    [
      'editing an occurrence',
      app => app.editTask(app.friday, {notes: 'New'}, 'one', DAILY),
    ],
    [
      'editing a series',
      app => app.editTask(app.friday, {notes: 'New'}, 'following', DAILY),
    ],
  ])('answers %s with the paywall', async (_, edit) => {
    const app = await openLocked();
    const before = await app.rows();
    await edit(app);
    app.stop();
    expect(await app.rows()).toEqual(before);
    expect(app.opened).toEqual(['Paywall']);
  });

  it.each([
    ['ticking a task', app => app.dispatch(tickTask(app.task))],
    ['ticking an occurrence', app => app.dispatch(tickTask(app.friday))],
    [
      'ticking an item',
      app =>
        app.editTask(app.task, {
          checklist: [{...app.checklist[0], done: true}],
        }),
    ],
    ['deleting a task', app => app.dispatch(removeTask(app.task, 'one'))],
    [
      'deleting the rest of a series',
      app => app.dispatch(removeTask(app.friday, 'following')),
    ],
    ['deleting the project', app => app.dispatch(deleteProject(app.projectId))],
    [
      'editing a task outside it',
      app => app.editTask(app.free, {title: 'New'}),
    ],
  ])('allows %s', async (_, edit) => {
    const app = await openLocked();
    const before = await app.rows();
    await edit(app);
    app.stop();
    expect(await app.rows()).not.toEqual(before);
    expect(app.opened).toEqual([]);
  });

  it('says how many projects must be archived', async () => {
    const {dispatch, store, ids, all} = await open(5);
    const access = selectAccess(store.getState());
    const projects = await all('project');
    const {excess} = projectAllowance(projects, access);
    expect(projectRights(projects[4], projects, access).inTheWay).toBe(2);
    for (const id of ids.slice(0, excess)) {
      expect(await dispatch(createProject('New'))).toBe('limit');
      await dispatch(setArchived(id, true));
    }
    expect(await dispatch(createProject('New'))).toHaveProperty('id');
  });
});

it('leaves a shared project to its owner', async () => {
  const {dispatch, store, ids, all} = await open(4);
  const id = ids[3];
  await dispatch(
    write([patch('project', id, {shared: true, ownerId: 'other'})]),
  );
  const before = await all('project');
  for (const action of [
    editProject(id, 'Mine', '#000000'),
    setArchived(id, true),
    deleteProject(id),
    deleteMilestone(launch(id)),
  ]) {
    expect(await dispatch(action)).toBe('refused');
  }
  expect(await all('project')).toEqual(before);
  expect(
    projectRights(before[3], before, selectAccess(store.getState())),
  ).toMatchObject({locked: false, mayAddTasks: true});
});

it('keeps the tasks of a deleted project, and widens no filter', async () => {
  const {dispatch, addTask, read, ids, setPremium, all} = await open(2);
  const [projectId, other] = ids;
  setPremium(true);
  await dispatch(addMilestone(launch(projectId)));
  await dispatch(saveFilter('Both', {...NO_FILTER, projectIds: ids}));
  await dispatch(saveFilter('One', {...NO_FILTER, projectIds: [projectId]}));
  await dispatch(tickTask(await addTask({title: 'Done', projectId})));
  await addTask({title: 'Open', projectId});
  await addTask({title: 'Daily', projectId, repeat: DAILY});
  const {seriesId} = (await all('task'))[2];
  const skipped = occurrenceId(seriesId, '2027-01-07');
  await dispatch(removeTask(skipped, 'one'));
  const counts = await read(from => countOpenTasks(from, '2027-01-06'));
  expect([counts.get(projectId), counts.get(other)]).toEqual([2, 0]);

  await dispatch(deleteProject(projectId));
  expect(await all('task')).toMatchObject([
    {title: 'Done', status: 'done', projectId: null},
    {title: 'Open', projectId: null},
    {title: 'Daily', projectId: null},
  ]);
  expect(await read(from => findTask(from, skipped))).toBeNull();
  expect(await all('milestone')).toEqual([]);
  expect(await all('savedFilter')).toMatchObject([
    {name: 'Both', projectIds: [other]},
  ]);
});
