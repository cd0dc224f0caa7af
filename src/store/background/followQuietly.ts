import {servicesOf, watchState, type AppState, type AppStore} from '../index';

/** Longer than a screen takes to draw, and than the gap between quick ticks. */
const QUIET_MS = 600;

/**
 * Runs a job after the start, and whenever the app resumes or the selected
 * value changes. It waits until all that has stopped, so no action waits for it.
 */
export function followQuietly(
  store: AppStore,
  select: (state: AppState) => unknown,
  job: () => unknown,
) {
  const {lull, onResume} = servicesOf(store);
  let latest = 0;
  async function soon() {
    const call = ++latest;
    await lull(QUIET_MS);
    if (call === latest) {
      job();
    }
  }
  watchState(store, select, soon);
  onResume(soon);
  soon();
}
