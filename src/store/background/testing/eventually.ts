import {setTimeout as pause} from 'node:timers/promises';

const PATIENCE_S = 30;

/** Repeats a check until it passes, and gives its result. */
export async function eventually(check) {
  const deadline = process.uptime() + PATIENCE_S;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (process.uptime() > deadline) {
        throw error;
      }
      await pause(20);
    }
  }
}
