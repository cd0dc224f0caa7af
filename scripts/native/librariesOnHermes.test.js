// The file readers' libraries, in the builds that Metro picks, with only the
// globals that Hermes and React Native have. Jest would pick those for Node.
const {readFileSync} = require('node:fs');
const {createContext, runInContext} = require('node:vm');
const {buildSync} = require('esbuild');

const [bundle] = buildSync({
  stdin: {
    resolveDir: `${__dirname}/../../src`,
    contents: `
      export {readCalendar} from './domain';
      export {workbookText} from './domain/timetable/workbook';
      export {rowsXml, workbookOf} from './domain/timetable/testing/workbooks';
      export {decodeText} from './services/device/textFile';
      export {fromBase64} from '@exodus/bytes/base64.js';`,
  },
  bundle: true,
  write: false,
  format: 'iife',
  globalName: 'app',
  platform: 'neutral',
  conditions: ['react-native'],
  mainFields: ['react-native', 'browser', 'main'],
  resolveExtensions: ['.native.js', '.ts', '.js', '.json'],
}).outputFiles;

const phone = createContext({setTimeout, clearTimeout, atob, btoa});
runInContext(
  `var global = globalThis, window = global, self = global, HermesInternal = {};
  var process = {env: {}}, navigator = {product: 'ReactNative'};
  // React Native's Blob takes no bytes, and nothing reads one without native code.
  var Blob = class {};
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Intl.PluralRules;
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  ${bundle.text}`,
  phone,
);
const {app} = phone;
const bytesOf = buffer => app.fromBase64(buffer.toString('base64'));

test('a workbook is read, however large its parts', async () => {
  const rows = Array.from({length: 3000}, (_, day) => [
    `März ${day}`,
    {time: 0.25},
  ]);
  const text = await app.workbookText(
    app.workbookOf({Gebetszeiten: app.rowsXml(rows)}),
  );
  expect(text).toContain('März 2999\t06:00');
});

test('a calendar is decoded and read', async () => {
  const file = readFileSync(
    'src/domain/workCalendar/fixtures/work-calendar.ics',
  );
  const text = await app.decodeText(bytesOf(file));
  const range = {
    from: '2027-01-01',
    to: '2027-04-30',
    timeZone: 'Europe/Berlin',
  };
  expect(text).toBe(file.toString());
  expect(JSON.stringify(app.readCalendar(text, range))).toBe(
    JSON.stringify(require('../../src/domain').readCalendar(text, range)),
  );
});

test.each([
  ['UTF-8', Buffer.from('März 🌙'), 'März 🌙'],
  ['UTF-16', Buffer.from('\ufeffMärz 🌙', 'utf16le'), 'März 🌙'],
  ['a bad byte', Buffer.from('März', 'latin1'), 'M\uFFFDrz'],
])('%s is decoded', async (_name, bytes, text) => {
  expect(await app.decodeText(bytesOf(bytes))).toBe(text);
});
