/** In sorted lines, any that start with a text follow right after where it would stand. */
function continuesIn(sorted: string[], text: string): boolean {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] =
      (sorted[middle] ?? '') < text ? [middle + 1, high] : [low, middle];
  }
  return sorted[low]?.startsWith(text) ?? false;
}

/**
 * Two versions of a text that were written without sight of each other: the
 * winner, and under it the loser's lines that it lacks. A line that the winner
 * has, or has continued, is not repeated, so merging again adds nothing.
 */
export function keepBoth(winner: string, loser: string): string {
  const kept = winner
    .split('\n')
    .map(line => line.trim())
    .sort();
  const lacking = loser
    .split('\n')
    .filter(line => !continuesIn(kept, line.trim()));
  return lacking.length === 0
    ? winner
    : [winner.trimEnd(), lacking.join('\n')].filter(Boolean).join('\n\n');
}
