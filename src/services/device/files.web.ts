import {
  asText,
  readWhole,
  writeText,
  type OpenFile,
  type TextFile,
} from './textFile';

const DOWNLOAD_GRACE = 60_000;

export async function saveTextFile(file: TextFile) {
  const {name, mimeType} = file;
  // A browser keeps a blob outside the page's memory.
  const pieces: Blob[] = [];
  await writeText(file, async text => {
    pieces.push(new Blob([text]));
  });
  const href = URL.createObjectURL(new Blob(pieces, {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE);
  return true;
}

export async function withPickedFile<T>(
  maxBytes: number,
  job: (file: OpenFile) => Promise<T>,
): Promise<T | 'cancelled' | 'tooLarge'> {
  const input = Object.assign(document.createElement('input'), {type: 'file'});
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return 'cancelled';
  }
  const {name, size} = file;
  const read: OpenFile['read'] = async (start, length) =>
    new Uint8Array(await file.slice(start, start + length).arrayBuffer());
  return size > maxBytes ? 'tooLarge' : job({name, size, read});
}

export const pickFile = (maxBytes: number) =>
  withPickedFile(maxBytes, readWhole);

export const pickTextFile = (maxBytes: number) =>
  pickFile(maxBytes).then(asText);
