const failures: {place: string; error: unknown}[] = [];

/** The one route for failures. `place` says what was tried, never with the user's text. */
export function reportError(place: string, error: unknown): void {
  failures.push({place, error});
  failures.splice(0, failures.length - 50);
}
