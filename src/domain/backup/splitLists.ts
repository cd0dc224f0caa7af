/** Some elements of one list under `data`, as the text of a JSON array. */
export interface Page {
  list: string;
  json: string;
}

/** All up to the next bracket, or up to a string that the text leaves open. */
const PLAIN = /[^"[\]{}]*(?:"[^"\\]*(?:\\[^][^"\\]*)*"[^"[\]{}]*)*/y;
const LAST_KEY = /"([^"]*)"\s*:\s*$/;
const KEY_LENGTH = 200;
/** The file is at depth 1, `data` at 2 and each list at 3. */
const LIST_DEPTH = 3;

/**
 * Takes a backup's JSON in pieces that are cut anywhere, and hands out the
 * entries as they arrive, so that the file is never in memory whole. It only
 * finds their ends; `JSON.parse` judges them and the outline.
 */
export function createListSplitter() {
  /** The file so far, with its lists left empty. */
  let outline = '';
  /** Text that is not handed out yet, of which `scanned` characters are known. */
  let rest = '';
  let scanned = 0;
  let depth = 0;
  let inData = false;
  let list: string | undefined;
  let isFirstPage = true;

  const keyBefore = (at: number) =>
    (outline.slice(-KEY_LENGTH) + rest.slice(0, at))
      .slice(-KEY_LENGTH)
      .match(LAST_KEY)?.[1];

  function take(length: number) {
    const taken = rest.slice(0, length);
    rest = rest.slice(length);
    scanned -= length;
    return taken;
  }

  function takePage(name: string, length: number): Page {
    const text = take(length);
    // A later page starts with the comma that follows the one before.
    const json = isFirstPage ? `[${text}]` : `[${text.replace(/^\s*,/, '')}]`;
    isFirstPage = false;
    return {list: name, json};
  }

  return {
    push(text: string): Page[] {
      const pages: Page[] = [];
      let entriesEnd = 0;
      rest += text;
      for (;;) {
        PLAIN.lastIndex = scanned;
        PLAIN.test(rest);
        scanned = PLAIN.lastIndex;
        const mark = rest[scanned];
        if (mark === undefined || mark === '"') {
          break;
        }
        const at = scanned++;
        depth += mark === '{' || mark === '[' ? 1 : -1;
        if (list === undefined && mark === '{' && depth === LIST_DEPTH - 1) {
          inData = keyBefore(at) === 'data';
        } else if (
          list === undefined &&
          mark === '[' &&
          depth === LIST_DEPTH &&
          inData
        ) {
          [list, isFirstPage] = [keyBefore(at) ?? '', true];
          outline += take(scanned);
        } else if (list !== undefined && depth === LIST_DEPTH) {
          entriesEnd = scanned;
        } else if (list !== undefined && depth < LIST_DEPTH) {
          pages.push(takePage(list, at));
          [list, entriesEnd] = [undefined, 0];
        } else if (depth < LIST_DEPTH - 1) {
          inData = false;
        }
      }
      return list !== undefined && entriesEnd > 0
        ? [...pages, takePage(list, entriesEnd)]
        : pages;
    },
    /** How many characters it holds. */
    held: () => outline.length + rest.length,
    /** Once all is pushed, the file's JSON with empty lists. */
    outline: () => outline + rest,
  };
}
