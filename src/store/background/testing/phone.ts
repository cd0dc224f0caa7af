import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {BERLIN, viewOf} from '../../../domain/testing/builders';
import {create} from '../../../model/change';
import {createSqliteModule} from '../../../services/db/drivers/testing/sqliteModule';
import {createDeviceModules} from './deviceModules';
import {createFileSystem} from './fileSystem';
import {createNetwork} from './network';
import {createNotificationCentre} from './notificationCentre';
import {openWindow} from './openWindow';
import {createRefreshScheduler} from './refreshScheduler';

const node = {setTimeout, clearTimeout};
const phones = [];

// With an empty cache, the first start has Babel compile the whole app.
jest.setTimeout(240_000);

/** Takes from this test file's globals what Hermes lacks. */
function becomeHermes() {
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Intl.PluralRules;
  for (const name of ['structuredClone', 'TextDecoder', 'Worker', 'fetch']) {
    delete global[name];
  }
}

/** Android runs timers only on screen or during a headless task. */
function installTimers(process, mayRun) {
  global.setTimeout = (run, delay, ...args) => {
    const fire = () => (mayRun() ? run(...args) : process.parked.push(fire));
    const timer = node.setTimeout(fire, delay);
    process.timers.push(timer);
    return timer;
  };
}

/** A process that has been killed gets no more answers. */
const whileAlive = (process, nativeModule) =>
  Object.fromEntries(
    Object.entries({
      addListener() {},
      removeListeners() {},
      ...nativeModule,
    }).map(([name, member]) => [
      name,
      typeof member === 'function'
        ? (...args) => (process.alive ? member(...args) : new Promise(() => {}))
        : member,
    ]),
  );

/**
 * A phone with the app installed. Each start runs index.js and the libraries'
 * real JavaScript afresh, over stand-ins for their native halves. What a phone
 * keeps between starts is kept: a SQLite file, storage and notifications.
 */
export function createPhone(os, at = '2027-01-14T09:00:00+01:00') {
  jest.useFakeTimers({
    now: new Date(at),
    advanceTimers: true,
    // Only the date is made up.
    doNotFake: `setTimeout clearTimeout setInterval clearInterval setImmediate
      clearImmediate nextTick queueMicrotask hrtime performance
      requestAnimationFrame cancelAnimationFrame`.split(/\s+/),
  });
  const folder = mkdtempSync(join(tmpdir(), 'phone-'));
  const phone = {
    os,
    timeZone: 'Europe/Berlin',
    /** Coordinates, 'noFix', or null if the user refuses. */
    location: null,
    intentLink: null,
    /** What the widget and the watch were last given. */
    snapshot: null,
    watch: {ticks: [], receipts: []},
    process: null,
    isInFront: () => phone.process?.state === 'active',
    emit: (event, body) => phone.process?.emitter.emit(event, body),
    start,
    kill,
    runHeadless,
    emitInBackground,
    moveTo,
    open,
  };
  const parts = {
    notifications: createNotificationCentre(phone),
    refresh: createRefreshScheduler(phone),
    network: createNetwork(phone),
    files: createFileSystem(phone),
  };
  const device = createDeviceModules(phone);

  function start(state) {
    jest.resetModules();
    jest.dontMock('react-native/Libraries/AppState/AppState');
    jest.dontMock('react-native/Libraries/Linking/Linking');
    const process = {
      state,
      alive: true,
      timers: [],
      parked: [],
      tasks: new Map(),
    };
    phone.process = process;
    installTimers(
      process,
      () => os === 'ios' || phone.isInFront() || process.tasks.size > 0,
    );

    const {Platform, NativeModules} = require('react-native');
    Platform.OS = os;
    process.sqlite = createSqliteModule({
      platform: os,
      file: join(folder, 'db'),
    });
    const modules = {
      ...device,
      ...parts.files.nativeModules,
      SQLite: process.sqlite,
      NotifeeApiModule: parts.notifications.nativeModule,
      RNBackgroundFetch: parts.refresh.nativeModule,
      Networking: parts.network.nativeModule,
      AppState: {
        getConstants: () => ({initialAppState: process.state}),
        getCurrentAppState() {},
      },
      HeadlessJsTaskSupport: {
        notifyTaskFinished: id => process.tasks.get(id)(),
      },
    };
    for (const [name, nativeModule] of Object.entries(modules)) {
      NativeModules[name] = whileAlive(process, nativeModule);
    }

    const {AppRegistry, DeviceEventEmitter} = require('react-native');
    process.emitter = DeviceEventEmitter;
    global.XMLHttpRequest =
      // eslint-disable-next-line @react-native/no-deep-imports -- a global on a phone
      require('react-native/Libraries/Network/XMLHttpRequest').default;
    require('../../../../testing/phoneSetup');
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    becomeHermes();
    require('../../../../index');
    process.Root = register.mock.lastCall[1]();
    return process;
  }

  async function kill() {
    const {process} = phone;
    if (process) {
      process.screen?.unmount();
      phone.process = null;
      process.alive = false;
      process.timers.forEach(timer => node.clearTimeout(timer));
      global.setTimeout = node.setTimeout;
      parts.network.dropAll();
      await new Promise(resolve => process.sqlite.close({}, resolve, resolve));
    }
  }

  const wakeTimers = ({parked}) => parked.splice(0).forEach(fire => fire());

  /** A process that was started for the task is killed the moment it finishes. */
  async function runHeadless(name, data) {
    const wasClosed = !phone.process;
    const process = phone.process ?? start('background');
    const id = process.tasks.size + Math.random();
    await new Promise(resolve => {
      process.tasks.set(id, resolve);
      wakeTimers(process);
      require('react-native').AppRegistry.startHeadlessTask(id, name, data);
    });
    process.tasks.delete(id);
    if (wasClosed && process.alive) {
      await kill();
    }
  }

  /** iOS launches the app with no scene. It does not learn when the work ends. */
  function emitInBackground(event, body) {
    (phone.process ?? start('background')).emitter.emit(event, body);
  }

  function moveTo(state) {
    phone.process.state = state;
    phone.emit('appStateDidChange', {app_state: state});
    if (state === 'active') {
      wakeTimers(phone.process);
    }
  }

  /** Brings the app to the front. Screens are drawn only by `show`. */
  async function open() {
    if (!phone.process) {
      start('background');
    }
    moveTo('active');
    const store = await require('../../launch').launch();
    const services = require('../../index').servicesOf(store);
    const {dispatch} = store;
    return {
      store,
      services,
      dispatch,
      read: services.repository.read,
      change: settings =>
        dispatch(require('../../settings/settings').updateSettings(settings)),
      addTask: (id, fields) =>
        dispatch(
          require('../../write').write([
            create('task', viewOf(fields, id).task),
          ]),
        ),
      show: link => openWindow(phone, link),
    };
  }

  phones.push({phone, folder});
  return Object.assign(phone, parts);
}

/** A phone whose app is open and set up for Berlin. */
export async function setUpPhone(os, at?) {
  const phone = createPhone(os, at);
  const app = await phone.open();
  await app.change({place: BERLIN, onboarded: true});
  return {phone, app};
}

afterEach(async () => {
  for (const {phone, folder} of phones.splice(0)) {
    await phone.kill();
    rmSync(folder, {recursive: true});
  }
  jest.useRealTimers();
});
