import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type {PickedFile, TextFile} from './textFile';

/** Whole characters, few enough for react-native-fs to encode in JavaScript. */
const PIECE = /[\s\S]{1,250000}[\udc00-\udfff]?/g;

/** Hands a file to the share sheet. False if the user backed out. */
export async function saveTextFile({name, mimeType, text}: TextFile) {
  // The share provider serves the cache folder, but not the documents folder.
  const path = `${RNFS.CachesDirectoryPath}/${name}`;
  await RNFS.writeFile(path, '', 'utf8');
  for (const piece of text.match(PIECE) ?? []) {
    await RNFS.appendFile(path, piece, 'utf8');
  }
  const url = `file://${path}`;
  const result = await Share.open({url, type: mimeType, failOnCancel: false});
  return result.success;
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
    // Unlike react-native-fs, fetch decodes natively and accepts bad bytes.
    return size > maxBytes ? null : await (await fetch(copy.localUri)).text();
  } finally {
    await RNFS.unlink(path);
  }
}

/** Lets the user choose a file, and reads it as UTF-8. */
export async function pickTextFile(maxBytes: number): Promise<PickedFile> {
  try {
    const [{uri, name, size}] = await pick();
    const text = (size ?? 0) > maxBytes ? null : await readCopy(uri, maxBytes);
    return text === null ? 'tooLarge' : {name: name ?? '', text};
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
