import type {Reader} from '../db/engine/reader';
import {setMeta} from '../db/engine/writer';

const KEY = 'watchTicks';

/** The ids of the latest ticks that have been dealt with. */
export async function loadTickIds(read: Reader): Promise<string[]> {
  return JSON.parse((await read.meta(KEY)) ?? '[]');
}

export const storeTickIds = (ids: string[]) =>
  setMeta(KEY, JSON.stringify(ids));
