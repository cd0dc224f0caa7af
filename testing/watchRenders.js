// React reports each commit to its developer tools' hook, which it looks for
// when it loads. Standing in for them shows which components rendered.
const PERFORMED_WORK = 1;
const watchers = new Set();

function nameOf(type) {
  return type?.displayName ?? type?.name ?? type?.render?.name;
}

function collect(fiber, found) {
  const before = fiber.alternate;
  const name = nameOf(fiber.type);
  // eslint-disable-next-line no-bitwise
  if (name && (!before || fiber.flags & PERFORMED_WORK)) {
    found.push({name, props: fiber.memoizedProps, mounted: !before});
  }
  if (fiber.child !== before?.child) {
    for (let child = fiber.child; child; child = child.sibling) {
      collect(child, found);
    }
  }
}

global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_renderer, root) =>
    watchers.forEach(found => collect(root.current, found)),
};

/** Each render while the action runs, as `{name, props, mounted}`. */
module.exports = async function watchRenders(action) {
  const found = [];
  watchers.add(found);
  try {
    await action();
  } finally {
    watchers.delete(found);
  }
  return found;
};
