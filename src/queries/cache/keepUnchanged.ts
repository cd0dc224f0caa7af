type Fields = Record<string, unknown>;

const isPlain = (value: unknown): value is Fields =>
  typeof value === 'object' &&
  value !== null &&
  Object.getPrototypeOf(value)?.constructor.name === 'Object';

/** A row has an id of its own, and a task's view has its task's. */
function idOf(item: unknown): unknown {
  return isPlain(item) ? (item.id ?? idOf(item.task)) : undefined;
}

function keepItems(before: unknown[], after: unknown[]) {
  let byId: Map<unknown, unknown> | undefined;
  const kept = after.map((item, index) => {
    const id = idOf(item);
    if (id === idOf(before[index])) {
      return keepUnchanged(before[index], item);
    }
    byId ??= new Map(before.map(each => [idOf(each), each]));
    return keepUnchanged(byId.get(id), item);
  });
  const same =
    kept.length === before.length &&
    kept.every((item, index) => item === before[index]);
  return same ? before : kept;
}

function keepFields(before: Fields, after: Fields) {
  const kept: Fields = {};
  const names = Object.keys(after);
  let same = names.length === Object.keys(before).length;
  for (const name of names) {
    kept[name] = keepUnchanged(before[name], after[name]);
    same &&= kept[name] === before[name] && name in before;
  }
  return same ? before : kept;
}

/**
 * `after`, with each part that equals its part of `before` replaced by that
 * one, so that React can skip it. Rows are matched by id, wherever they moved.
 */
export function keepUnchanged<T>(before: unknown, after: T): T {
  if (before === after) {
    return after;
  }
  if (Array.isArray(before) && Array.isArray(after)) {
    return keepItems(before, after) as T;
  }
  return isPlain(before) && isPlain(after)
    ? (keepFields(before, after) as T)
    : after;
}
