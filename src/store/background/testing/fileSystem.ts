const CACHE = '/cache';

/**
 * The native modules of react-native-fs, react-native-share and the document
 * picker, over files in memory.
 */
export function createFileSystem(phone) {
  const disk = new Map();
  const files = {
    disk,
    /** What the share sheet has handed on, as `{name, bytes}`. */
    shared: [],
    /** What the user does in the share sheet. */
    sharing: true,
    /** What the user picks next, as `{name, bytes}`, or null to cancel. */
    picking: null,
  };

  function bytesAt(path) {
    if (!disk.has(path)) {
      throw Object.assign(new Error(`ENOENT: ${path}`), {code: 'ENOENT'});
    }
    return disk.get(path);
  }
  const decode = base64 => Buffer.from(base64, 'base64');

  const RNFSManager = {
    RNFSCachesDirectoryPath: CACHE,
    RNFSFileTypeRegular: 0,
    writeFile: async (path, base64) => disk.set(path, decode(base64)),
    appendFile: async (path, base64) =>
      disk.set(path, Buffer.concat([bytesAt(path), decode(base64)])),
    readFile: async path => bytesAt(path).toString('base64'),
    async read(path, length, from) {
      const piece = bytesAt(path).subarray(from, from + length);
      if (piece.length === 0 && phone.os === 'android') {
        throw new Error(
          'RNFSManager.java cannot encode the -1 bytes at the end',
        );
      }
      return piece.toString('base64');
    },
    stat: async path => ({size: bytesAt(path).length, type: 0}),
    unlink: async path => bytesAt(path) && disk.delete(path),
  };

  const RNShare = {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),
    async open({url, urls = [url]}) {
      const path = decodeURIComponent(urls[0].replace('file://', ''));
      if (files.sharing) {
        files.shared.push({name: path.split('/').pop(), bytes: bytesAt(path)});
      }
      // Android's chooser ends as cancelled even after a share (RNShareImpl.java).
      const success = files.sharing && phone.os === 'ios';
      return {success, message: success ? 'SaveToFiles' : 'CANCELED'};
    },
  };

  const RNDocumentPicker = {
    async pick() {
      if (!files.picking) {
        throw Object.assign(new Error('cancelled'), {
          code: 'OPERATION_CANCELED',
        });
      }
      const {name, bytes} = files.picking;
      return [{uri: 'content://picked', name, size: bytes.length, type: null}];
    },
    async keepLocalCopy({files: [{uri, fileName}]}) {
      const path = `${CACHE}/a copy/${fileName}`;
      disk.set(path, files.picking.bytes);
      return [
        {
          status: 'success',
          sourceUri: uri,
          localUri: encodeURI(`file://${path}`),
        },
      ];
    },
  };

  return Object.assign(files, {
    nativeModules: {RNFSManager, RNShare, RNDocumentPicker},
  });
}
