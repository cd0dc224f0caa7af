import {setTimeout as pause} from 'node:timers/promises';

/** Both must run out, as compiling a screen can take all the time at once. */
const PATIENCE = {seconds: 20, tries: 100};

/** Repeats a check until it passes, and gives its result. */
export async function eventually(check) {
  const deadline = process.uptime() + PATIENCE.seconds;
  for (let tries = 0; ; tries++) {
    try {
      return await check();
    } catch (error) {
      if (process.uptime() > deadline && tries > PATIENCE.tries) {
        throw error;
      }
      await pause(20);
    }
  }
}
