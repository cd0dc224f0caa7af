import {PASSWORD, type TestServer} from '../../../../server/testing/testServer';
import {PROJECT, sampleTask} from '../../../../server/testing/samples';
import {create, patch, type Change} from '../../../model/change';
import {KINDS} from '../../../model/entities';
import {memoryStorage} from '../../../store/testing/openPlanner';
import {openNodeDatabase} from '../../db/drivers/nodeDatabase';
import {openRepository} from '../../db/engine/repository';
import {insertRows} from '../../db/engine/tables';
import {createCloud} from '../createCloud';

/** What a test needs to give `createCloud`: no sockets, and no timers. */
export function cloudStandIns(line: ReturnType<TestServer['link']>) {
  return {
    keychain: memoryStorage(),
    builtInServer: 'http://planner.test',
    adapter: line.adapter,
    timer: () => () => undefined,
    openStream: () => () => undefined,
  };
}

/** A device's real database and sync, which runs only when it is told to. */
export async function openDevice(
  server: TestServer,
  {now = Date.now, ...more} = {},
) {
  const db = openNodeDatabase();
  const storage = memoryStorage();
  const line = server.link();
  const standIns = {...cloudStandIns(line), ...more};
  let power = {on: true};

  async function boot() {
    const mine = power;
    // A killed process neither stores nor sends anything more.
    const mortal =
      job =>
      (...args) =>
        mine.on ? job(...args) : Promise.reject(new Error('Killed'));
    const batch = mortal(async statements => {
      await db.batch(statements);
      device.afterBatch?.();
    });
    const clock = () => now() + device.skewMs;
    const repository = await openRepository({...db, batch}, clock);
    const core = {
      repository,
      storage: {...storage, setItem: mortal(storage.setItem)},
      now: clock,
      onResume: () => undefined,
    };
    const services = createCloud(core, {
      ...standIns,
      adapter: mortal(line.adapter),
    });
    Object.assign(device, services, {repository});
    await services.cloud.start(state => mine.on && (device.state = state));
  }

  const device = {
    line,
    storage,
    keychain: standIns.keychain,
    skewMs: 0,
    kill() {
      power.on = false;
    },
    async restart() {
      device.kill();
      power = {on: true};
      await boot();
    },
    async signUp(name, planner = false) {
      const body = {name, email: `${name}@example.org`, password: PASSWORD};
      await device.cloud.enter(await device.api.signUp({body}));
      return device.cloud.syncPlanner(planner);
    },
    async signIn(name, planner = false) {
      const body = {email: `${name}@example.org`, password: PASSWORD};
      await device.cloud.enter(await device.api.signIn({body}));
      return device.cloud.syncPlanner(planner);
    },
    async join(link) {
      await device.cloud.join(link.split('/').pop());
    },
    sync: () => device.cloud.syncNow(),
    write: (...changes: Change[]) =>
      device.repository.run(({commit}) => commit(changes)),
    addProject: id =>
      device.write(
        create('project', {...PROJECT, id, shared: false, ownerId: null}),
      ),
    addTask: (id, fields = {}) =>
      device.write(create('task', sampleTask(id, fields))),
    addItem: (id, taskId) =>
      device.write(
        create('checklistItem', {id, taskId, text: id, done: false, order: 0}),
      ),
    edit: (id, fields) => device.write(patch('task', id, fields)),
    find: (kind, id) => device.repository.read(read => read.find(kind, id)),
    task: id => device.find('task', id),
    all: kind => device.repository.read(read => read.all(kind)),
    ids: async kind => (await device.all(kind)).map(row => row.id).sort(),
    /** Gives a function that does what importing today's backup would do. */
    async backUp() {
      const kept = await device.repository.read(read =>
        Promise.all(KINDS.map(kind => read.selectStored(kind))),
      );
      return () =>
        device.repository.run(({replace}) =>
          replace([
            ["DELETE FROM meta WHERE key LIKE 'sync.%'"],
            ['DELETE FROM taskSearch'],
            ...KINDS.flatMap((kind, at) => [
              [`DELETE FROM ${kind}`],
              ...insertRows(
                kind,
                kept[at].map(each => ({...each, unsent: ['*']})),
              ),
            ]),
          ]),
        );
    },
  };
  await boot();
  return device;
}

export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) {
    expect(await device.sync()).toBeNull();
  }
}

/** All that the server holds in synced rows, as text. */
export async function serverText(server: TestServer, spaces = '%') {
  const records = await server.db
    .selectFrom('record')
    .select('data')
    .where('spaceId', 'like', spaces)
    .execute();
  return records.map(record => record.data).join('\n');
}
