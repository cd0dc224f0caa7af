export function pick<T, Key extends keyof T>(
  source: T,
  keys: readonly Key[],
): Pick<T, Key> {
  const picked = {} as Pick<T, Key>;
  for (const key of keys) {
    picked[key] = source[key];
  }
  return picked;
}

/** The fields of `after` that differ from `before`. */
export function differences<T extends object>(
  before: T,
  after: Partial<T>,
): Partial<T> {
  const keys = Object.keys(after) as (keyof T)[];
  return pick(
    after,
    keys.filter(key => before[key] !== after[key]),
  ) as Partial<T>;
}
