import {z} from 'zod';
import type {KeyValueStore} from './core';
import {describeError} from './describeError';
import {latestOnly} from './latestOnly';

const KEY = 'errorLog';
const MAX_ENTRIES = 50;

const entriesSchema = z.array(
  z.object({at: z.number(), text: z.string(), count: z.number()}),
);

let entries: z.infer<typeof entriesSchema> = [];
let store: KeyValueStore | undefined;

// A log that cannot be stored has nowhere to report that, and stays in memory.
const save = latestOnly(async () => {
  await store?.setItem(KEY, JSON.stringify(entries)).catch(() => undefined);
});

/** The one route for failures. `place` says what was tried, never with the user's text. */
export function reportError(place: string, error: unknown): void {
  const text = `${place}: ${describeError(error)}`;
  // A failure that repeats is counted, so that it cannot push the others out.
  const count = (entries.find(each => each.text === text)?.count ?? 0) + 1;
  entries = [
    ...entries.filter(each => each.text !== text),
    {at: Date.now(), text, count},
  ].slice(-MAX_ENTRIES);
  save();
}

/** Takes in the failures of earlier launches, and stores the log from now on. */
export async function keepErrorLog(storage: KeyValueStore): Promise<void> {
  const earlier = await storage
    .getItem(KEY)
    .then(text => entriesSchema.parse(JSON.parse(text ?? '[]')))
    .catch(() => []);
  const fresh = entries;
  const isNew = (text: string) => fresh.every(each => each.text !== text);
  entries = [...earlier.filter(({text}) => isNew(text)), ...fresh];
  store = storage;
  if (fresh.length > 0) {
    await save();
  }
}

/** The log as text, the latest failure first. */
export const readErrorLog = (): string =>
  entries
    .map(({at, text, count}) => {
      const times = count > 1 ? ` (${count} times)` : '';
      return `${new Date(at).toISOString()}${times} ${text}`;
    })
    .reverse()
    .join('\n');
