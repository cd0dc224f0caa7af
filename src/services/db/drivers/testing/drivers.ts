import {openNodeDatabase} from '../nodeDatabase';
import {createSqliteModule} from './sqliteModule';

/** The phone's driver and its library's real JavaScript, over the stand-in. */
function openPhoneDatabase(platform = 'android', file = ':memory:') {
  const NativeModules = {SQLite: createSqliteModule({platform, file})};
  let driver;
  // The library remembers its open databases, so each gets its own copy.
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({NativeModules}));
    driver = require('../openDatabase');
  });
  return driver.openDatabase();
}

/** For `describe.each`: a name, and a function that opens a file or memory. */
export const DRIVERS = [
  ['better-sqlite3 with FTS4', async file => openNodeDatabase(file, 'fts4')],
  ['better-sqlite3 with FTS5', async file => openNodeDatabase(file, 'fts5')],
  ['the phone driver on Android', file => openPhoneDatabase('android', file)],
  ['the phone driver on iOS', file => openPhoneDatabase('ios', file)],
];
