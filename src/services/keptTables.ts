import type {KeyValueStore} from './core';

/** Starts the keys of a timetable's unpublished changes. */
export const keptTableKey = (...ids: (string | null)[]) =>
  ['timetable', ...ids.map(String)].join('/');

/** The key that lists the changed months of own times, and each month's. */
export async function keptTableKeys(storage: KeyValueStore, id: string) {
  const list = keptTableKey(id, 'months');
  const months: string[] = JSON.parse((await storage.getItem(list)) ?? '[]');
  return [list, ...months.map(month => keptTableKey(id, month))];
}
