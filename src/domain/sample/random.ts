export type Dice = ReturnType<typeof createDice>;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Repeatable random choices, from a Lehmer generator. Not for secrets. */
export function createDice(seed: number) {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const next = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  // Small seeds begin with small values.
  next();
  next();
  const at = <T>(items: readonly T[], share: number) =>
    items[Math.floor(share * items.length)] as T;

  return {
    between: (low: number, high: number) => low + next() * (high - low),
    chance: (probability: number) => next() < probability,
    pick: <T>(items: readonly T[]) => at(items, next()),
    /** Favours the first items, as speech favours its common words. */
    pickCommon: <T>(items: readonly T[]) => at(items, next() ** 2),
    /** An index, each as likely as its weight says. */
    weighted(weights: readonly number[]): number {
      let left = next() * weights.reduce((sum, weight) => sum + weight, 0);
      const index = weights.findIndex(weight => (left -= weight) < 0);
      return Math.max(0, index);
    },
  };
}
