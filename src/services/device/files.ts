import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type {PickedFile, TextFile} from './textFile';

/** Hands a file to the share sheet. False if the user backed out. */
export async function saveTextFile({name, mimeType, text}: TextFile) {
  // The share provider serves the cache folder, but not the documents folder.
  const path = `${RNFS.CachesDirectoryPath}/${name}`;
  await RNFS.writeFile(path, text, 'utf8');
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
    return size > maxBytes ? null : await RNFS.readFile(path, 'utf8');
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
