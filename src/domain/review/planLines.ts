const BULLET = /^(?:[-–*•]|\d{1,2}[.)])\s+/;

/** The different lines of a review's plan, without their bullets. */
export function planLines(plan: string): string[] {
  const lines = plan.split('\n').map(line => line.trim().replace(BULLET, ''));
  return [...new Set(lines)].filter(Boolean);
}
