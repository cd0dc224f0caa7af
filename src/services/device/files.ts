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
import {asText, type Picked, type TextFile} from './textFile';

/** Whole characters, few enough for react-native-fs to encode in JavaScript. */
const PIECE = /[\s\S]{1,250000}[\udc00-\udfff]?/g;

/** Hands a file to the share sheet. False if the user is known to have left it. */
export async function saveTextFile({name, mimeType, text}: TextFile) {
  // The share provider serves the cache folder, but not the documents folder.
  const path = `${RNFS.CachesDirectoryPath}/${name}`;
  await RNFS.writeFile(path, '', 'utf8');
  for (const piece of text.match(PIECE) ?? []) {
    await RNFS.appendFile(path, piece, 'utf8');
  }
  const url = `file://${path}`;
  const result = await Share.open({url, type: mimeType, failOnCancel: false});
  // Android's apps also answer "cancelled" after they have taken the file.
  return Platform.OS === 'android' || result.success;
}

async function readCopy(uri: string, maxBytes: number) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    const {size} = await RNFS.stat(path);
    return size > maxBytes
      ? null
      : fromBase64(await RNFS.readFile(path, 'base64'));
  } finally {
    await RNFS.unlink(path);
  }
}

/** Lets the user choose a file, and reads it. */
export async function pickFile(
  maxBytes: number,
): Promise<Picked<{bytes: Uint8Array}>> {
  try {
    const [{uri, name, size}] = await pick();
    const bytes = (size ?? 0) > maxBytes ? null : await readCopy(uri, maxBytes);
    return bytes === null ? 'tooLarge' : {name: name ?? '', bytes};
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return 'cancelled';
    }
    throw error;
  }
}

export const pickTextFile = (maxBytes: number) =>
  pickFile(maxBytes).then(asText);
