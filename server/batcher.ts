interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Gathers the calls that arrive while earlier ones run and gives them to `run`
 * together, so that they share queries and a commit. A lone call waits for
 * nothing. If a batch fails, its calls are run one by one, so `run` must be
 * all-or-nothing.
 */
export function createBatcher<Input, Output>(
  run: (inputs: Input[]) => Promise<Output[]>,
  {size, lanes}: {size: number; lanes: number},
): (input: Input) => Promise<Output> {
  const waiting: Waiting<Input, Output>[] = [];
  let busy = 0;

  async function settle(batch: Waiting<Input, Output>[]) {
    try {
      const outputs = await run(batch.map(call => call.input));
      outputs.forEach((output, index) => batch[index]?.resolve(output));
    } catch (error) {
      await Promise.all(
        batch.map(call =>
          batch.length === 1 ? call.reject(error) : settle([call]),
        ),
      );
    }
  }

  async function work() {
    busy++;
    do {
      // Lets the requests that have already arrived be read first.
      await new Promise(resolve => setImmediate(resolve));
      if (waiting.length > 0) {
        await settle(waiting.splice(0, size));
      }
    } while (waiting.length > 0);
    busy--;
  }

  return input =>
    new Promise((resolve, reject) => {
      waiting.push({input, resolve, reject});
      if (busy < lanes) {
        work();
      }
    });
}
