import {rememberTick} from '../../domain/companion/ticks';
import type {Reader} from '../db/reader';
import type {Transaction} from '../db/repository';
import {setMeta} from '../db/writer';

const KEY = 'watchTicks';

/** The ids of the latest ticks that have been dealt with. */
export async function loadTickIds(read: Reader): Promise<string[]> {
  return JSON.parse((await read.meta(KEY)) ?? '[]');
}

export async function storeTickId({read, merge}: Transaction, id: string) {
  const ids = rememberTick(await loadTickIds(read), id);
  await merge([], [setMeta(KEY, JSON.stringify(ids))]);
}
