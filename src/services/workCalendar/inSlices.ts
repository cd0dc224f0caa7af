const SLICE_MS = 25;

/** Runs a generator to its end, and lets the screen draw between slices. */
export async function inSlices<T>(steps: Generator<unknown, T>): Promise<T> {
  for (let since = performance.now(); ; ) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (performance.now() - since > SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve));
      since = performance.now();
    }
  }
}
