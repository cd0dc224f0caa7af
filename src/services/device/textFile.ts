export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export type Picked<Content> =
  ({name: string} & Content) | 'cancelled' | 'tooLarge';

/** UTF-8, or UTF-16 after its byte-order mark. A bad byte becomes U+FFFD. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const {legacyHookDecode} = await import('@exodus/bytes/encoding-lite.js');
  return legacyHookDecode(bytes);
}

export async function asText(
  file: Picked<{bytes: Uint8Array}>,
): Promise<Picked<{text: string}>> {
  return typeof file === 'string'
    ? file
    : {name: file.name, text: await decodeText(file.bytes)};
}
