/** Runs a job after a wait, and gives a function that calls it off. */
export type Timer = (job: () => void, ms: number) => () => void;

export const startTimer: Timer = (job, ms) => {
  const handle = setTimeout(job, ms);
  return () => clearTimeout(handle);
};

const FIRST_MS = 2000;
const LONGEST_MS = 120_000;

/** Doubles with each failure, and is spread so that devices do not throng. */
export const backoffMs = (failures: number) =>
  Math.min(FIRST_MS * 2 ** (failures - 1), LONGEST_MS) *
  (0.5 + Math.random() / 2);
