/**
 * Two versions of a text that were written without sight of each other: the
 * winner, and under it the loser's lines that it lacks. A line that the winner
 * has, or has continued, is not repeated, so merging again adds nothing.
 */
export function keepBoth(winner: string, loser: string): string {
  const kept = winner.split('\n').map(line => line.trim());
  const lacking = loser
    .split('\n')
    .filter(line => !kept.some(each => each.startsWith(line.trim())));
  return lacking.length === 0
    ? winner
    : [winner.trimEnd(), lacking.join('\n')].filter(Boolean).join('\n\n');
}
