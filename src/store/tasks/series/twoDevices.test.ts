import {PASSWORD, startTestServer} from '../../../../server/testing/testServer';
import {DAILY, weeklyOn} from '../../../model/repeat';
import {createCloud} from '../../../services/sync/createCloud';
import {cloudStandIns} from '../../../services/sync/testing/openDevice';
import {startAccount} from '../../account/start';
import {createProject} from '../../projects/projects';
import {openPlanner} from '../../testing/openPlanner';
import {MONDAY, day, item, seriesTools} from './testing/withSeries';

let server, a, b, projectId;

async function openApp(name) {
  const planner = await openPlanner({
    at: `${MONDAY}T08:00+01:00`,
    extend: core => createCloud(core, cloudStandIns(server.link())),
  });
  const {api, cloud} = planner.services;
  await startAccount(planner.store);
  const body = {name, email: `${name}@example.org`, password: PASSWORD};
  await cloud.enter(await api.signUp({body}));
  return {...seriesTools(planner), cloud};
}

async function sync() {
  for (const device of [a, b, a]) {
    expect(await device.cloud.syncNow()).toBeNull();
  }
}

async function share(fields) {
  const checklist = ['Read', 'Note'].map(item);
  await a.addTask({
    title: 'Study',
    repeat: DAILY,
    checklist,
    projectId,
    ...fields,
  });
  await sync();
}

/** What both devices show after a sync. */
async function onBoth(look) {
  await sync();
  const seen = await look(a);
  expect(await look(b)).toEqual(seen);
  return seen;
}

beforeEach(async () => {
  server = await startTestServer();
  [a, b] = [await openApp('a'), await openApp('b')];
  ({id: projectId} = await a.dispatch(createProject('Halaqa')));
  await b.cloud.join((await a.cloud.invite(projectId)).split('/').pop());
});
afterEach(() => server.close());

test.each([MONDAY, day(1)])(
  'a series from %s is shortened on one device and renamed on another, and both hold',
  async date => {
    await share({date});
    await a.edit(day(1), {durationMin: 15}, 'following');
    await b.edit(day(2), {title: 'Revise'}, 'following');
    const look = async app => [
      await app.column(day(1), day(4)),
      await app.column(day(1), day(4), 'durationMin'),
    ];
    const both = [['Study', 'Revise', 'Revise', 'Revise'], Array(4).fill('15')];
    expect(await onBoth(look)).toEqual(both);
    await b.edit(day(3), {priority: 'high'}, 'following');
    expect(await onBoth(look)).toEqual(both);
  },
);

test('new weekdays hold beside new notes, and both devices’ items are kept', async () => {
  await share({});
  await a.edit(
    day(1),
    ({checklist}) => ({
      repeat: weeklyOn(2, 4),
      checklist: [checklist[0], item('Recite')],
    }),
    'following',
  );
  await b.edit(
    day(2),
    ({checklist}) => ({
      notes: 'Room 4',
      checklist: [...checklist, item('Tea')],
    }),
    'following',
  );
  expect(
    await onBoth(async app => [
      await app.column(day(2), day(4), 'notes'),
      await app.itemsOn(day(3)),
    ]),
  ).toEqual([
    ['', 'Room 4', ''],
    ['Read', 'Recite', 'Tea'],
  ]);
});

test('a member cannot take the owner’s task out of the project', async () => {
  await share({repeat: null});
  const id = await b.idOn(MONDAY);
  expect(await b.editTask(id, {projectId: null})).toBe(false);
  expect(await onBoth(app => app.column(MONDAY, MONDAY, 'projectId'))).toEqual([
    projectId,
  ]);
});
