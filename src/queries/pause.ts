import {createContext} from 'react';

export type Pause = ReturnType<typeof createPause>;

/** Lets the queries under a `PauseContext` rest, as those of a hidden screen do. */
export function createPause() {
  const listeners = new Set<() => void>();
  let paused = false;
  return {
    isPaused: () => paused,
    set(on: boolean) {
      paused = on;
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

export const PauseContext = createContext(createPause());
