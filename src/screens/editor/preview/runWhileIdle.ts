import type {Form} from '../form/createForm';

/** How long the form must rest before the work goes on. */
const REST_MS = 200;
const SLICE_MS = 6;

/** Works through `steps` in short slices, and stands back whenever the form changes. */
export function runWhileIdle<T>(
  form: Pick<Form, 'subscribe'>,
  steps: Generator<void, T>,
  onDone: (result: T) => void,
) {
  let timer = setTimeout(slice, REST_MS);
  const unsubscribe = form.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(slice, REST_MS);
  });

  function stop() {
    clearTimeout(timer);
    unsubscribe();
  }

  function slice() {
    const until = performance.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && performance.now() < until) {
      step = steps.next();
    }
    if (step.done) {
      stop();
      onDone(step.value);
    } else {
      timer = setTimeout(slice);
    }
  }
  return stop;
}
