import {sumOf} from '../tally';

export const meanOf = (values: readonly number[]) =>
  sumOf(values) / values.length;

/** The squared distances of the values from their mean, summed. */
export function squaresOf(values: readonly number[]): number {
  const mean = meanOf(values);
  return sumOf(values.map(value => (value - mean) ** 2));
}

/**
 * How many times more daily counts vary than independent events would. Real
 * days differ, and a test that ignored it would take one busy day for a habit.
 */
export function dispersionOf(groups: readonly (readonly number[])[]): number {
  const used = groups.filter(counts => sumOf(counts) > 0);
  const freedom = sumOf(used.map(counts => counts.length - 1));
  const spread = sumOf(used.map(counts => squaresOf(counts) / meanOf(counts)));
  return Math.max(1, spread / Math.max(1, freedom));
}

/** The sum of daily counts, with the highest cut down to the second highest. */
export function withoutPeak(counts: readonly number[]): number {
  const [first = 0, second = 0] = [...counts].sort((a, b) => b - a);
  return sumOf(counts) - first + second;
}

/** A count, and the days or hours that it had to come about. */
export interface Rate {
  count: number;
  exposure: number;
}

export const pooled = (rates: readonly Rate[]): Rate => ({
  count: sumOf(rates.map(rate => rate.count)),
  exposure: sumOf(rates.map(rate => rate.exposure)),
});

export const perUnit = ({count, exposure}: Rate) =>
  exposure > 0 ? count / exposure : 0;

/** By how many standard errors one rate lies above another. */
export function rateLead(a: Rate, b: Rate, dispersion: number): number {
  const share = a.exposure / (a.exposure + b.exposure);
  const total = a.count + b.count;
  const variance = dispersion * total * share * (1 - share);
  return variance > 0 ? (a.count - total * share) / Math.sqrt(variance) : 0;
}

export interface Share {
  count: number;
  total: number;
}

export const shareOf = ({count, total}: Share) => count / total;

/** Fisher's exact test: the chance that `a` gets this many of the cases or more. */
export function chanceOfExcess(a: Share, b: Share): number {
  const cases = a.count + b.count;
  const logFactorials = [0];
  for (let n = 1; n <= a.total + b.total; n++) {
    logFactorials.push((logFactorials[n - 1] ?? 0) + Math.log(n));
  }
  const log = (n: number) => logFactorials[n] ?? 0;
  const ways = (n: number, k: number) => log(n) - log(k) - log(n - k);
  const all = ways(a.total + b.total, cases);
  let chance = 0;
  for (let k = a.count; k <= Math.min(a.total, cases); k++) {
    chance += Math.exp(ways(a.total, k) + ways(b.total, cases - k) - all);
  }
  return chance;
}
