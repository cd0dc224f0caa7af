import type {KeyValueStore} from '../../services/core';
import type {TimedNotice} from '../../services/reminders/notifierTypes';
import {requestScreen} from '../../services/screenRequests';

const TAPS_KEY = 'notificationTaps';
const TAPS_KEPT = 50;

let earlier: Promise<unknown> = Promise.resolve();

/**
 * Opens a tapped notice's screen, once. Android can report a launching tap
 * twice, and again whenever it restores the app from the recent apps.
 */
export function followTap(
  storage: KeyValueStore,
  {id, at, opens}: TimedNotice,
): Promise<unknown> {
  const key = `${id}@${at}`;
  async function follow() {
    const taps: string[] = JSON.parse(
      (await storage.getItem(TAPS_KEY)) ?? '[]',
    );
    if (!taps.includes(key)) {
      requestScreen(opens);
      const kept = [key, ...taps].slice(0, TAPS_KEPT);
      await storage.setItem(TAPS_KEY, JSON.stringify(kept));
    }
  }
  earlier = earlier.then(follow, follow);
  return earlier;
}
