const SLICE_MS = 25;

/** Runs a generator to its end, and pauses between slices for the screen to draw. */
export async function inSlices<T>(
  steps: Generator<unknown, T>,
  pause: (milliseconds: number) => Promise<void>,
): Promise<T> {
  for (let since = performance.now(); ;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (performance.now() - since > SLICE_MS) {
      await pause(0);
      since = performance.now();
    }
  }
}
