/** The phone's adapter over stand-ins for its native modules. */
function onPhone(OS, {success = true, bytes = Buffer.alloc(0)} = {}) {
  const written = [];
  const removed = [];
  const store = async (_path, piece) => written.push(Buffer.from(piece));
  jest.resetModules();
  jest.doMock('react-native', () => ({Platform: {OS}}));
  jest.doMock('react-native-fs', () => ({
    writeFile: store,
    appendFile: store,
    stat: async () => ({size: bytes.length}),
    readFile: async (_path, encoding) => bytes.toString(encoding),
    read: async (_path, length, start, encoding) =>
      bytes.subarray(start, start + length).toString(encoding),
    unlink: async path => removed.push(path),
  }));
  jest.doMock('react-native-share', () => ({open: async () => ({success})}));
  jest.doMock('@react-native-documents/picker', () => ({
    pick: async () => [{uri: 'content://1', name: 'plan.csv', size: null}],
    keepLocalCopy: async () => [
      {status: 'success', localUri: 'file:///cache/a%20b/import'},
    ],
  }));
  return {...require('./files'), written, removed};
}

test('the phone writes a large file in pieces that split no character', async () => {
  const {saveTextFile, written} = onPhone('ios');
  const text = `\n${'🌙'.repeat(300_000)}`;

  expect(await saveTextFile({name: 'a.json', mimeType: '', text})).toBe(true);
  expect(written.length).toBeGreaterThan(2);
  expect(Buffer.concat(written).toString() === text).toBe(true);
});

test.each([
  ['android', true],
  ['ios', false],
])('a share without success on %s counts as saved: %s', async (OS, saved) => {
  const {saveTextFile} = onPhone(OS, {success: false});
  expect(await saveTextFile({name: 'a', mimeType: '', text: 'a'})).toBe(saved);
});

test.each([
  ['UTF-8 with its mark', Buffer.from('\uFEFFMärz'), 'März'],
  ['UTF-16', Buffer.from('\uFEFFMärz', 'utf16le'), 'März'],
  ['Windows-1252', Buffer.from('März', 'latin1'), 'M\uFFFDrz'],
])('a file in %s gives text', async (_name, bytes, text) => {
  const {pickTextFile, removed} = onPhone('ios', {bytes});
  expect(await pickTextFile(100)).toEqual({name: 'plan.csv', text});
  expect(removed).toEqual(['/cache/a b/import']);
});

test('a file of unknown size is measured before it is read', async () => {
  const {pickFile} = onPhone('android', {bytes: Buffer.alloc(101)});
  expect(await pickFile(100)).toBe('tooLarge');
});

test.each(['utf8', 'utf16le'])(
  'a large file in %s is read in pieces that split no character',
  async encoding => {
    const text = `x${'🌙ä'.repeat(400_000)}`;
    const {withPickedFile, removed} = onPhone('android', {
      bytes: Buffer.from(`\uFEFF${text}`, encoding),
    });
    const {textInPieces} = require('./textFile');
    const pieces = [];
    await withPickedFile(1e7, file =>
      textInPieces(file)(async piece => pieces.push(piece)),
    );
    expect([pieces.length, pieces.join('') === text, removed.length]).toEqual([
      3,
      true,
      1,
    ]);
  },
);
