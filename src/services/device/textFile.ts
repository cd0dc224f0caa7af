export type AppendText = (text: string) => Promise<void>;

export interface TextFile {
  name: string;
  mimeType: string;
  /** A long text is given piece by piece. */
  text: string | ((append: AppendText) => Promise<unknown>);
}

export const writeText = ({text}: TextFile, append: AppendText) =>
  typeof text === 'string' ? append(text) : text(append);

/** A chosen file, which need not fit into memory. */
export interface OpenFile {
  name: string;
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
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

const PIECE_BYTES = 1_000_000;

/** Decodes as `decodeText` does, a piece at a time. */
export const textInPieces = (file: OpenFile) => async (onText: AppendText) => {
  const {TextDecoder, getBOMEncoding} =
    await import('@exodus/bytes/encoding-lite.js');
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, file.size - start);
    const bytes = await file.read(start, length);
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
    await onText(decoder.decode(bytes, {stream: start + length < file.size}));
  }
};

export const readWhole = async ({name, size, read}: OpenFile) => ({
  name,
  bytes: await read(0, size),
});
