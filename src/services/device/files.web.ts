import {asText, type Picked, type TextFile} from './textFile';

const DOWNLOAD_GRACE = 60_000;

export async function saveTextFile({name, mimeType, text}: TextFile) {
  const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE);
  return true;
}

export async function pickFile(
  maxBytes: number,
): Promise<Picked<{bytes: Uint8Array}>> {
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
  return file.size > maxBytes
    ? 'tooLarge'
    : {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
}

export const pickTextFile = (maxBytes: number) =>
  pickFile(maxBytes).then(asText);
