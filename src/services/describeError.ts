const MAX_FRAMES = 6;

/** SQLite's and the platforms' own words, which never hold a stored value. */
const KNOWN_CAUSES = new RegExp(
  [
    String.raw`SQLITE_[A-Z_]+|\bE[A-Z]{4,11}(?=:)`,
    String.raw`no such (table|column): [\w.]+`,
    String.raw`(UNIQUE|NOT NULL) constraint failed: [\w.]+`,
    'database or disk is full|database is locked|disk I/O error',
    'database disk image is malformed|file is not a database',
    'unable to open database file|SAH pool is full|no query solution',
    'syntax error|too many SQL variables|out of memory',
    'is not a function|is not defined|is not iterable|Invalid time value',
    'Cannot read propert(y|ies)|Maximum call stack size exceeded',
    'Network Error|Network request failed|Failed to fetch|timeout',
  ].join('|'),
  'gi',
);

/** A function's name, then a file's name and position without its address. */
const FRAME = /^\s*(?:at (?:async )?([\w$.<>]+) \(|at |([\w$.<>]*)@)/;
const POSITION = /([\w.-]{1,80}:\d+:\d+)\)?$/;

function framesOf({stack = '', message}: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .slice(0, MAX_FRAMES + 1)
    .flatMap(line => {
      const frame = line.match(FRAME);
      const position = line.slice(-100).match(POSITION)?.[1];
      return frame && position
        ? `at ${frame[1] || frame[2] || '?'} ${position}`
        : [];
    });
}

function causesOf(error: Error & {code?: unknown; failure?: unknown}) {
  const codes = [error.code, error.failure].filter(code =>
    /^[\w.]{1,60}$/.test(String(code ?? '')),
  );
  return [...codes, ...(error.message.slice(0, 500).match(KNOWN_CAUSES) ?? [])];
}

/**
 * A failure for the log. Messages quote what they choke on, be it a note or a
 * secret address, so only phrases that are known to be harmless are kept.
 */
export function describeError(error: unknown): string {
  if (typeof (error as Error | undefined)?.message !== 'string') {
    return `a thrown ${typeof error}`;
  }
  const thrown = error as Error;
  const name = /^\w{1,40}$/.test(String(thrown.name)) ? thrown.name : 'Error';
  const causes = [...new Set(causesOf(thrown))].join(', ');
  return [causes ? `${name}: ${causes}` : name, ...framesOf(thrown)].join(
    '\n  ',
  );
}
