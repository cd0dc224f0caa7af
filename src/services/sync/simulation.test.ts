import fc from 'fast-check';
import {serverText, syncAll} from './testing/openDevice';
import {
  USERS,
  act,
  anyAction,
  createWorld,
  maySee,
  signIn,
  sortOf,
} from './testing/simulation';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 10);

async function view(device, isShown = _task => true) {
  const byId = (a, b) => (a.id < b.id ? -1 : 1);
  const task = (await device.all('task')).filter(isShown).sort(byId);
  const checklistItem = (await device.all('checklistItem'))
    .filter(item => task.some(each => each.id === item.taskId))
    .sort(byId);
  return {task, checklistItem};
}

/** Every planner on every device is synced until nothing is left. */
async function settle(world) {
  for (const users of [USERS.map(() => 'guest'), USERS]) {
    for (const [at, user] of users.entries()) {
      await signIn(world, at, user);
    }
    await syncAll(...world.devices, ...world.devices);
  }
}

async function newDevice(world, user, planner) {
  const device = await world.open();
  await device.signIn(user, planner);
  await device.sync();
  return device;
}

async function check(world, memberSyncsPlanner) {
  const [phone, tablet, member] = world.devices;
  const fresh = {
    owner: await newDevice(world, 'owner', true),
    member: await newDevice(world, 'member', memberSyncsPlanner),
    guest: await newDevice(world, 'guest', true),
  };
  expect(await view(phone)).toEqual(await view(fresh.owner));
  expect(await view(tablet)).toEqual(await view(fresh.owner));
  // Without planner sync, private rows are on the one device alone.
  const own = (await member.all('task')).filter(task => !task.projectId);
  const isSynced = task =>
    memberSyncsPlanner || !own.some(each => each.id === task.id);
  expect(await view(member, isSynced)).toEqual(
    await view(fresh.member, isSynced),
  );
  const isKept = task => sortOf(task.id) === 'kept';
  expect(await view(member, isKept)).toEqual(await view(phone, isKept));

  const holders = {...fresh, kept: fresh.owner, member};
  for (const [id, {kind, fields}] of world.promised) {
    const row = await holders[sortOf(id)].find(kind, id);
    // A new session cannot tell that an earlier text was its own, and keeps that too.
    const notes = row?.notes?.split('\n')[0];
    expect({...row, notes}).toMatchObject({id, ...fields});
  }

  for (const [user, device] of Object.entries(fresh)) {
    world.leaks.push(
      ...(await device.ids('task')).filter(id => !maySee(user, id)),
    );
  }
  expect(world.leaks).toEqual([]);
  const stored = await serverText(
    world.server,
    `%${member.state.account.userId}`,
  );
  expect(memberSyncsPlanner || stored === '').toBe(true);
  expect(world.devices.map(({state}) => state.sync.pending)).toEqual([0, 0, 0]);
}

test(
  'three devices converge, lose no write and leak no row, whatever befalls them',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.boolean(),
        fc.array(anyAction, {minLength: 120, maxLength: 120}),
        async (memberSyncsPlanner, actions) => {
          const world = await createWorld(memberSyncsPlanner);
          try {
            for (const [step, each] of actions.entries()) {
              await act(world, each, step);
            }
            await settle(world);
            await check(world, memberSyncsPlanner);
          } finally {
            await world.server.close();
          }
        },
      ),
      {numRuns: RUNS, endOnFailure: true},
    ),
  600_000,
);
