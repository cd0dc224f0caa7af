test('the phone writes a large file in pieces that split no character', async () => {
  const written = [];
  const store = async (_path, piece) => written.push(Buffer.from(piece));
  jest.doMock('react-native-fs', () => ({writeFile: store, appendFile: store}));
  jest.doMock('react-native-share', () => ({
    open: async () => ({success: true}),
  }));
  jest.doMock('@react-native-documents/picker', () => ({}));
  const {saveTextFile} = require('./files');
  const text = `\n${'🌙'.repeat(300_000)}`;

  expect(await saveTextFile({name: 'a.json', mimeType: '', text})).toBe(true);
  expect(written.length).toBeGreaterThan(2);
  expect(Buffer.concat(written).toString() === text).toBe(true);
});
