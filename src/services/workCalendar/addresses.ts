import type {Reader} from '../db/engine/reader';
import type {CalendarFeed} from './calendarFeed';

/** Where the keychain holds a subscription's address. */
export const addressKey = (id: string) => `calendar/${id}`;

/** The ids of the subscriptions in the tables whose names start with `tables`. */
export async function subscriptionsIn(read: Reader, tables = '') {
  const rows = await read.query(
    `SELECT id FROM ${tables}workCalendar WHERE subscribed = 1`,
  );
  return rows.map(({id}) => String(id));
}

/**
 * Runs a write that ends these subscriptions. Their addresses go first, since
 * no row names them afterwards, and come back if it fails.
 */
export async function withoutAddresses(
  feed: Pick<CalendarFeed, 'secrets'>,
  ids: string[],
  write: () => Promise<void>,
) {
  const removed = new Map<string, string>();
  try {
    for (const key of ids.map(addressKey)) {
      const address = await feed.secrets.getItem(key);
      if (address) {
        await feed.secrets.removeItem(key);
        removed.set(key, address);
      }
    }
    await write();
  } catch (error) {
    for (const [key, address] of removed) {
      await feed.secrets.setItem(key, address);
    }
    throw error;
  }
}
