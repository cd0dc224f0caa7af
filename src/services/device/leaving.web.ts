let running = 0;

const hold = (event: BeforeUnloadEvent) => event.preventDefault();

/** Makes the browser ask before it closes the page on unfinished work. */
export function holdUntil<T>(work: Promise<T>): Promise<T> {
  running++;
  window.addEventListener('beforeunload', hold);
  return work.finally(() => {
    if (--running === 0) {
      window.removeEventListener('beforeunload', hold);
    }
  });
}
