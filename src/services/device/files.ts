import {fromBase64} from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {
  asText,
  readWhole,
  writeText,
  type OpenFile,
  type TextFile,
} from './textFile';

/** Whole characters, few enough for react-native-fs to encode in JavaScript. */
const PIECE = /[\s\S]{1,250000}[\udc00-\udfff]?/g;

/** Hands a file to the share sheet. False if the user is known to have left it. */
export async function saveTextFile(file: TextFile) {
  const {name, mimeType} = file;
  // The share provider serves the cache folder, but not the documents folder.
  const path = `${RNFS.CachesDirectoryPath}/${name}`;
  await RNFS.writeFile(path, '', 'utf8');
  await writeText(file, async text => {
    for (const piece of text.match(PIECE) ?? []) {
      await RNFS.appendFile(path, piece, 'utf8');
    }
  });
  const url = `file://${path}`;
  const result = await Share.open({url, type: mimeType, failOnCancel: false});
  // Android's apps also answer "cancelled" after they have taken the file.
  return Platform.OS === 'android' || result.success;
}

async function pickOne() {
  try {
    return (await pick())[0];
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
}

async function copyOf(uri: string) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

/** Lets the user choose a file, which is open for the length of the job. */
export async function withPickedFile<T>(
  maxBytes: number,
  job: (file: OpenFile) => Promise<T>,
): Promise<T | 'cancelled' | 'tooLarge'> {
  const picked = await pickOne();
  if (!picked || (picked.size ?? 0) > maxBytes) {
    return picked ? 'tooLarge' : 'cancelled';
  }
  const path = await copyOf(picked.uri);
  try {
    const {size} = await RNFS.stat(path);
    const read: OpenFile['read'] = async (start, length) =>
      fromBase64(
        await (length === size
          ? RNFS.readFile(path, 'base64')
          : RNFS.read(path, length, start, 'base64')),
      );
    return size > maxBytes
      ? 'tooLarge'
      : await job({name: picked.name ?? '', size, read});
  } finally {
    await RNFS.unlink(path);
  }
}

export const pickFile = (maxBytes: number) =>
  withPickedFile(maxBytes, readWhole);

export const pickTextFile = (maxBytes: number) =>
  pickFile(maxBytes).then(asText);
