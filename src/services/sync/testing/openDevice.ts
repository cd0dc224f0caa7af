import {PASSWORD, type TestServer} from '../../../../server/testing/testServer';
import {PROJECT, sampleTask} from '../../../../server/testing/samples';
import {create, patch, type Change} from '../../../model/change';
import {exportText, importText} from '../../../store/backup/testing/backupText';
import {createAppStore} from '../../../store/index';
import {memoryStorage} from '../../../store/testing/openPlanner';
import {openNodeDatabase} from '../../db/drivers/nodeDatabase';
import {openRepository} from '../../db/engine/repository';
import {applyStagedValues} from '../../stagedValues';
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
  {
    now = Date.now,
    db = openNodeDatabase(),
    storage = memoryStorage(),
    ...more
  } = {},
) {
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
      storage: {
        ...storage,
        setItem: mortal(storage.setItem),
        removeItem: mortal(storage.removeItem),
      },
      newId: () => crypto.randomUUID(),
      device: () => ({languageTag: 'en-GB', timeZone: 'Europe/Berlin'}),
      now: clock,
      onResume: () => undefined,
    };
    await applyStagedValues(core);
    const services = createCloud(core, {
      ...standIns,
      adapter: mortal(line.adapter),
    });
    Object.assign(device, services, {repository, store: createAppStore(core)});
    await services.cloud.start({
      onState: state => mine.on && (device.state = state),
    });
  }

  const device = {
    line,
    db,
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
      await device.cloud.enter(await device.api.signUp({body}), planner);
    },
    async signIn(name, planner) {
      const body = {email: `${name}@example.org`, password: PASSWORD};
      await device.cloud.enter(await device.api.signIn({body}), planner);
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
    /** Exports a backup, and gives a function that imports it. */
    async backUp() {
      const text = await exportText(device.store);
      return () => importText(device.store, text);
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
