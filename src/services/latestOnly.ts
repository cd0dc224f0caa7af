/**
 * Runs a job one at a time. Calls that arrive during a run share one further
 * run, which takes the last of their arguments.
 */
export function latestOnly<Args extends unknown[], Result>(
  job: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | null = null;
  let latest: Args;
  return (...args) => {
    latest = args;
    if (!waiting) {
      waiting = running.then(() => {
        waiting = null;
        return job(...latest);
      });
      running = waiting.catch(() => undefined);
    }
    return waiting;
  };
}
