import type {Reader} from './reader';

const MAX_RESULTS = 100;
/** A longer result is part of an export or an import, and is asked for once. */
const MAX_ROWS = 1000;

type Select = (...args: never[]) => Promise<unknown[]>;

/**
 * Remembers the rows that were read since the last batch. A write mostly needs
 * those that its screen has just read, and each call to SQLite costs a frame.
 */
export function recentReads(reader: Reader) {
  const results = new Map<string, unknown[]>();

  function remember(key: string, rows: unknown[]) {
    if (rows.length <= MAX_ROWS) {
      results.set(key, rows);
    }
    if (results.size > MAX_RESULTS) {
      const [oldest = ''] = results.keys();
      results.delete(oldest);
    }
  }

  function readerThat(reuses: boolean): Reader {
    function noted<Name extends 'select' | 'selectIn' | 'all'>(name: Name) {
      const select: Select = async (...args) => {
        const key = JSON.stringify([name, args]);
        const rows =
          (reuses && results.get(key)) ||
          (await (reader[name] as Select)(...args));
        remember(key, rows);
        return [...rows];
      };
      return select as Reader[Name];
    }
    return {
      ...reader,
      select: noted('select'),
      selectIn: noted('selectIn'),
      all: noted('all'),
    };
  }

  return {
    fresh: readerThat(false),
    reusing: readerThat(true),
    forget: () => results.clear(),
  };
}
