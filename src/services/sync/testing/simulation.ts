import fc from 'fast-check';
import {startTestServer} from '../../../../server/testing/testServer';
import {DAY, HOUR} from '../../../domain/time/dates';
import {patch, remove} from '../../../model/change';
import {openDevice, syncAll} from './openDevice';

const SKEWS = [0, 0, 1500, -HOUR, HOUR, 365 * DAY, -365 * DAY];
const NETWORKS = ['online', 'online', 'lossy', 'offline', 'refusing'];
/** Whose each device is. The guest borrows them in turn. */
export const USERS = ['owner', 'owner', 'member'];
/** Each device alone writes one field, so its last value there must survive. */
const OWN_FIELDS = ['title', 'notes', 'createdAt'];

/**
 * A task's id starts with its sort. `kept` tasks stay where owner and member see
 * them. `loose` ones are also made private, moved out of sight and deleted. The
 * others are named for the one account that may ever see them.
 */
const PLACES = {
  kept: ['p', 'q'],
  loose: ['p', 'q', null, 'r'],
  owner: [null, 'r'],
  member: [null],
  guest: [null],
};
export const sortOf = id => id.match(/^[a-z]+/)[0];

export const maySee = (user, id) =>
  sortOf(id) === user ||
  (user !== 'guest' && ['kept', 'loose'].includes(sortOf(id)));

/** Two devices of the owner's, and a member of two of the three projects. */
export async function createWorld(memberSyncsPlanner) {
  const world = {
    clock: Date.UTC(2027, 0, 6),
    users: [...USERS],
    /** What must still be there at the end, by the row's id. */
    promised: new Map(),
    /** Rows that a reply carried to an account that may not see them. */
    leaks: [],
  };
  const now = () => ++world.clock;
  const server = await startTestServer({now});
  const open = () => openDevice(server, {now});
  const devices = [await open(), await open(), await open()];
  const [phone, tablet, member] = devices;
  await server.signUp('guest');
  await phone.signUp('owner', true);
  await tablet.signIn('owner', true);
  await member.signUp('member', memberSyncsPlanner);
  for (const id of ['p', 'q', 'r']) {
    await phone.addProject(id);
    const link = await phone.cloud.invite(id);
    if (id !== 'r') {
      await member.join(link);
    }
  }
  await syncAll(...devices);
  devices.forEach((device, at) => {
    device.line.rewriteReply = json => {
      const ids =
        json.match(/(?<="id":")(kept|loose|owner|member|guest)\d+/g) ?? [];
      world.leaks.push(...ids.filter(id => !maySee(world.users[at], id)));
      return json;
    };
  });
  return Object.assign(world, {
    server,
    devices,
    open,
    restore: await server.backUp(),
  });
}

export async function signIn(world, at, user) {
  const device = world.devices[at];
  world.users[at] = user;
  device.line.network = 'online';
  await device.signIn(user, user === 'guest' || undefined);
}

function promise({world}, kind, id, fields) {
  if (sortOf(id) !== 'loose') {
    const earlier = world.promised.get(id)?.fields;
    world.promised.set(id, {kind, fields: {...earlier, ...fields}});
  }
}

async function add(turn) {
  const {device, user, step, pick, choose} = turn;
  const sorts =
    user === 'guest' ? [user] : ['kept', 'loose', 'kept', 'loose', user];
  const sort = sorts[pick % sorts.length];
  const places = PLACES[sort].filter(id => id !== 'r' || user === 'owner');
  await device.addTask(sort + step, {projectId: choose(places)});
  promise(turn, 'task', sort + step, {});
}

async function edit(turn) {
  const {device, at, task, step} = turn;
  const fields = {[OWN_FIELDS[at]]: at === 2 ? step : `step ${step}.`};
  await device.edit(task.id, fields);
  promise(turn, 'task', task.id, fields);
}

async function sync({world, device, at, user, choose}, whileUnderWay) {
  if (!device.state.account) {
    // The restored server does not know a later session.
    await signIn(world, at, user);
  }
  device.line.network = choose(NETWORKS);
  device.line.beforeReply = () => {
    device.line.beforeReply = undefined;
    return whileUnderWay?.();
  };
  await device.sync();
  device.line.beforeReply = undefined;
}

const ACTIONS = {
  add,
  edit,
  sync: turn => sync(turn),
  contest: ({device, task, step}) =>
    device.edit(task.id, {durationMin: 5 + (step % 500)}),
  async move({device, user, task, choose}) {
    const sort = sortOf(task.id);
    // The app lets a member move no shared task, so only a loose one tries.
    if (user === 'owner' || sort === 'loose') {
      const places = PLACES[sort].filter(id => id !== 'r' || user === 'owner');
      await device.edit(task.id, {projectId: choose(places)});
    }
  },
  async item(turn) {
    const {device, task, step} = turn;
    await device.addItem(`${task.id}/${step}`, task.id);
    promise(turn, 'checklistItem', `${task.id}/${step}`, {});
  },
  async tickItem({device, choose}) {
    const item = choose(await device.all('checklistItem'));
    await (item &&
      device.write(patch('checklistItem', item.id, {done: !item.done})));
  },
  delete: ({device, task}) =>
    sortOf(task.id) === 'loose' && device.write(remove('task', task.id)),
  skew: ({device, choose}) => (device.skewMs = choose(SKEWS)),
  editInFlight: turn => sync(turn, () => edit(turn)),
  async kill(turn) {
    const {device, pick} = turn;
    await sync(turn, () => {
      // Before the reply is stored, or right after it is.
      device.afterBatch = device.kill;
      return pick % 2 && device.kill();
    });
    device.afterBatch = undefined;
    await device.restart();
  },
  switchAccount: ({world, at, user, pick}) =>
    signIn(world, at, user === 'guest' || pick % 2 ? USERS[at] : 'guest'),
  async backUpOrRestore({world, pick}) {
    if (pick % 2) {
      world.restore = await world.server.backUp();
    } else {
      await world.restore();
    }
  },
};

export const anyAction = fc.record({
  device: fc.nat(2),
  type: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'edit',
    'move',
    'sync',
    'sync',
    'sync',
  ),
  pick: fc.nat(1000),
  choice: fc.nat(1000),
});

export async function act(world, {device: at, type, pick, choice}, step) {
  const device = world.devices[at];
  const user = world.users[at];
  const tasks = await device.all('task');
  world.leaks.push(...tasks.map(({id}) => id).filter(id => !maySee(user, id)));
  world.clock += pick % 3 ? choice : 0;
  const task = tasks[pick % tasks.length];
  const choose = list => list[choice % list.length];
  await ACTIONS[task ? type : 'add']({
    world,
    device,
    at,
    user,
    task,
    step,
    pick,
    choose,
  });
}
