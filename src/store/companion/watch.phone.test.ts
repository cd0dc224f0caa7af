import {DeviceEventEmitter, NativeModules} from 'react-native';
import {markOf} from '../../domain/schedule/planDays';
import {openCompanionLink} from '../../services/companion/companion';
import NativeCompanion from '../../services/companion/specs/NativeCompanion';
import {loadDayRows} from '../../services/db/queries/dayQueries';
import {
  expectFixture,
  instant,
  pairedPlanner,
  planFixtureDay,
  readFixture,
  settled,
} from './testing/pairedPlanner';

// Only the two native modules are stand-ins; the library's JavaScript is real.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.WearConnectivity = {sendMessage: jest.fn()};
  reactNative.NativeModules.Companion = {
    publish: jest.fn(async () => {}),
    pendingTicks: jest.fn(async () => []),
  };
  return reactNative;
});

/** Encoded by the watch's Kotlin: ticks of Dhuhr and of a task, at 13:00. */
const MESSAGES = readFixture('watch-messages.txt')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

const lastSnapshot = () => JSON.parse(NativeCompanion.publish.mock.lastCall[0]);

async function openPhone() {
  const planner = await pairedPlanner({link: openCompanionLink()});
  const {transfer} = await planFixtureDay(planner);
  planner.resumeAt('2027-01-15T13:01:00+01:00');
  await settled();

  async function expectTicked() {
    const day = '2027-01-15';
    const rows = await planner.read(read => loadDayRows(read, day, day));
    expect(markOf(rows, day, 'dhuhr')).toBe('onTime');
    expect(rows.task.find(task => task.id === transfer)).toMatchObject({
      status: 'done',
      completedAt: instant('2027-01-15T13:00'),
    });
    expectFixture('snapshot-ticked.json', lastSnapshot());
  }
  return {...planner, expectTicked};
}

afterEach(() => DeviceEventEmitter.removeAllListeners('message'));

test('acceptance 12: Dhuhr ticked on the watch is on time on the phone', async () => {
  const phone = await openPhone();
  for (const message of MESSAGES) {
    DeviceEventEmitter.emit('message', message);
  }
  await settled();

  await phone.expectTicked();
  const [[receipt]] = NativeModules.WearConnectivity.sendMessage.mock.calls;
  expectFixture('receipt.json', receipt);
});
