import fc from 'fast-check';
import {startTestServer} from '../../../server/testing/testServer';
import {DAY, HOUR} from '../../domain/time/dates';
import {patch, remove} from '../../model/change';
import {openDevice, serverText, syncAll} from './testing/openDevice';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 12);
const SKEWS = [0, 0, 1500, -HOUR, HOUR, 365 * DAY, -365 * DAY];
const NETWORKS = ['online', 'online', 'lossy', 'offline', 'refusing'];
/** Each device alone writes one field, so its last value there must survive. */
const OWN_FIELDS = ['title', 'notes', 'createdAt'];

const action = fc.record({
  device: fc.nat(2),
  type: fc.constantFrom(
    ...['add', 'edit', 'edit', 'contest', 'move', 'move', 'item', 'tickItem'],
    ...['delete', 'sync', 'sync', 'sync', 'editInFlight', 'kill', 'skew'],
  ),
  pick: fc.nat(1000),
  choice: fc.nat(1000),
});

/** Two devices of the owner's, and a member of two of the three projects. */
async function setUp(memberSyncsPlanner) {
  const world = {clock: Date.UTC(2027, 0, 6)};
  const now = () => ++world.clock;
  const server = await startTestServer({now});
  const open = () => openDevice(server, {now});
  const devices = [await open(), await open(), await open()];
  const [phone, tablet, member] = devices;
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
  return Object.assign(world, {server, devices, open});
}

/**
 * Tasks named `kept…` stay where all three can see them and are never deleted.
 * The `loose…` ones are also made private, moved out of sight and deleted.
 */
async function act(world, promised, {device: at, type, pick, choice}, step) {
  const device = world.devices[at];
  const choose = list => list[choice % list.length];
  const tasks = await device.all('task');
  const task = tasks[pick % tasks.length];
  const places = id =>
    id.startsWith('kept')
      ? ['p', 'q']
      : ['p', 'q', null, ...(at < 2 ? ['r'] : [])];
  const promise = (kind, id, fields) => {
    if (id.startsWith('kept')) {
      promised.set(id, {
        kind,
        fields: {...promised.get(id)?.fields, ...fields},
      });
    }
  };
  const edit = async () => {
    const fields = {[OWN_FIELDS[at]]: at === 2 ? step : `step ${step}`};
    await device.edit(task.id, fields);
    promise('task', task.id, fields);
  };

  if (type === 'add' || !task) {
    const id = `${pick % 2 ? 'kept' : 'loose'}${step}`;
    await device.addTask(id, {projectId: choose(places(id))});
    promise('task', id, {});
  } else if (type === 'edit') {
    await edit();
  } else if (type === 'contest') {
    await device.edit(task.id, {durationMin: 5 + (step % 500)});
  } else if (type === 'move') {
    await device.edit(task.id, {projectId: choose(places(task.id))});
  } else if (type === 'item') {
    await device.addItem(`${task.id}/${step}`, task.id);
    promise('checklistItem', `${task.id}/${step}`, {});
  } else if (type === 'tickItem') {
    const items = await device.all('checklistItem');
    const item = choose(items);
    await device.write(
      ...(item ? [patch('checklistItem', item.id, {done: !item.done})] : []),
    );
  } else if (type === 'delete') {
    await device.write(
      ...(task.id.startsWith('kept') ? [] : [remove('task', task.id)]),
    );
  } else if (type === 'skew') {
    device.skewMs = choose(SKEWS);
  } else {
    device.line.network = choose(NETWORKS);
    device.line.beforeReply = async () => {
      device.line.beforeReply = undefined;
      if (type === 'editInFlight') {
        await edit();
      } else if (type === 'kill') {
        // Before the reply is stored, or right after it is.
        device.afterBatch = device.kill;
        return pick % 2 && device.kill();
      }
    };
    await device.sync();
    device.line.beforeReply = undefined;
    device.afterBatch = undefined;
    if (type === 'kill') {
      await device.restart();
    }
  }
}

async function view(device, isShown = _task => true) {
  const byId = (a, b) => (a.id < b.id ? -1 : 1);
  const task = (await device.all('task')).filter(isShown).sort(byId);
  const checklistItem = (await device.all('checklistItem'))
    .filter(item => task.some(each => each.id === item.taskId))
    .sort(byId);
  return {task, checklistItem};
}

test(
  'three devices converge and lose no write, whatever befalls them',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.boolean(),
        fc.array(action, {minLength: 120, maxLength: 120}),
        async (memberSyncsPlanner, actions) => {
          const world = await setUp(memberSyncsPlanner);
          const [phone, tablet, member] = world.devices;
          const promised = new Map();
          try {
            for (const [step, each] of actions.entries()) {
              world.clock += each.pick % 3 ? each.choice : 0;
              await act(world, promised, each, step);
            }
            world.devices.forEach(device => (device.line.network = 'online'));
            const [newPhone, newMember] = [
              await world.open(),
              await world.open(),
            ];
            await syncAll(phone, tablet, member);
            await newPhone.signIn('owner', true);
            await newMember.signIn('member', memberSyncsPlanner);
            await syncAll(newPhone, newMember);

            const truth = await view(newPhone);
            expect(await view(phone)).toEqual(truth);
            expect(await view(tablet)).toEqual(truth);

            // Without planner sync, private rows are on the one device alone.
            const own = (await member.all('task')).filter(
              task => !task.projectId,
            );
            const isSynced = task =>
              memberSyncsPlanner || !own.some(each => each.id === task.id);
            expect(await view(member, isSynced)).toEqual(
              await view(newMember, isSynced),
            );
            const isKept = task => task.id.startsWith('kept');
            expect(await view(member, isKept)).toEqual(
              await view(phone, isKept),
            );

            for (const [id, {kind, fields}] of promised) {
              expect(truth[kind].find(row => row.id === id)).toMatchObject(
                fields,
              );
            }
            const stored = await serverText(
              world.server,
              `%${member.state.account.userId}`,
            );
            expect(memberSyncsPlanner || stored === '').toBe(true);
            expect(
              world.devices.map(device => device.state.sync.pending),
            ).toEqual([0, 0, 0]);
          } finally {
            await world.server.close();
          }
        },
      ),
      {numRuns: RUNS, endOnFailure: true},
    ),
  600_000,
);
