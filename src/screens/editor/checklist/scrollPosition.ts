export type ScrollPosition = ReturnType<typeof createScrollPosition>;

/** How far the form is scrolled, for the checklist alone to follow. */
export function createScrollPosition() {
  const listeners = new Set<() => void>();
  let offset = 0;
  return {
    get: () => offset,
    set(next: number) {
      offset = next;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
