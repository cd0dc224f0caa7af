import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {createSqliteModule} from '../services/db/drivers/testing/sqliteModule';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'en-GB'}],
  getCountry: () => 'DE',
  getTimeZone: () => 'Europe/Berlin',
  uses24HourClock: () => true,
}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-wear-connectivity', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));

const PATIENCE = {timeout: 20_000};
const find = (role, name) => screen.findByRole(role, {name}, PATIENCE);
const press = async (role, name) => fireEvent.press(await find(role, name));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);

// Nothing may still be reading or writing when Jest takes the modules away.
afterEach(async () => {
  const store = await require('../store/launch').launch();
  const {repository} = require('../store').servicesOf(store);
  for (let round = 0; round < 5; round++) {
    jest.clearAllTimers();
    await repository.run(() => new Promise(setImmediate));
  }
  jest.clearAllTimers();
});

test('the phone’s own files run from the first launch to a ticked task, and draw every tab', async () => {
  jest.useFakeTimers({
    now: Date.parse('2027-03-15T10:00+01:00'),
    advanceTimers: true,
    doNotFake: ['setImmediate', 'nextTick'],
  });
  NativeModules.SQLite = createSqliteModule({
    platform: 'ios',
    file: ':memory:',
  });
  const {App} = require('../../App');
  render(<App />);
  // The app answers its database in its own time, as on a phone.
  global.IS_REACT_ACT_ENVIRONMENT = false;

  await type('City', 'Berlin');
  fireEvent.press((await screen.findAllByText('Berlin', {}, PATIENCE))[0]);
  await press('button', 'Start planning');
  await press('button', 'Add a task after Maghrib');
  await type('Title', 'Call home 30 min after Maghrib');
  await type('Add item', 'Ask about Eid\n');
  await press('button', 'Save');
  await press('checkbox', 'Done: Call home');
  expect(
    await screen.findByRole(
      'checkbox',
      {name: 'Done: Call home', checked: true},
      PATIENCE,
    ),
  ).toBeTruthy();
  expect(screen.getByText('18:40')).toBeTruthy();

  for (const tab of ['Ibadat', 'Projects', 'Insights', 'More']) {
    await press('tab', tab);
    expect(await find('heading', tab)).toBeTruthy();
  }
  await press('button', /Settings/);
  expect(await find('heading', 'Settings')).toBeTruthy();
  await act(async () => screen.unmount());
}, 180_000);
