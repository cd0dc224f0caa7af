import {strFromU8, unzipSync, zipSync} from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import {MINUTE, minutesToClock, utcDate} from '../time/dates';
import type {SheetProblem} from './problems';
import {MAX_LINES} from './sheet/splitLines';

const MAX_UNPACKED_BYTES = 20_000_000;
const LAST_TIME_ONLY = Date.UTC(1905, 0, 1);

/** A cell as the text that the importer reads. Times of day come as dates. */
function textOf(value: unknown): string {
  if (value instanceof Date) {
    const minutes = Math.round(value.getTime() / MINUTE);
    const clock = minutesToClock(minutes);
    const date = utcDate(minutes * MINUTE);
    if (value.getTime() < LAST_TIME_ONLY) {
      return clock;
    }
    return clock === '00:00' ? date : `${date} ${clock}`;
  }
  const isDayFraction = typeof value === 'number' && value > 0 && value < 1;
  return isDayFraction ? value.toFixed(6) : String(value ?? '');
}

/** read-excel-file fills in every cell above and left of one with a value. */
function reachesTooFar(xml: string): boolean {
  const filled = /<(?:\w+:)?c r="([A-Z]+)(\d+)"[^>]*(?<!\/)>/g;
  return [...xml.matchAll(filled)].some(
    ([, column = '', row]) => column.length > 2 || Number(row) > 2 * MAX_LINES,
  );
}

/**
 * An .xlsx file's worksheets as one text, each under its name, which may name
 * its month.
 */
export async function workbookText(
  bytes: Uint8Array,
): Promise<string | SheetProblem> {
  try {
    let size = 0;
    const parts = unzipSync(bytes, {
      filter: ({name, originalSize}) =>
        /\.(xml|rels)$/.test(name) &&
        (size += originalSize) <= MAX_UNPACKED_BYTES,
    });
    const isTooLarge =
      size > MAX_UNPACKED_BYTES ||
      Object.values(parts).some(part => reachesTooFar(strFromU8(part, true)));
    if (isTooLarge) {
      return {code: 'tooLarge'};
    }
    // To unpack a large part the library starts a Worker, which Hermes lacks.
    const stored = zipSync(parts, {level: 0});
    const sheets = await readWorkbook(stored.buffer as ArrayBuffer);
    return sheets
      .map(({sheet, data}) =>
        Papa.unparse([[sheet], ...data.map(row => row.map(textOf))], {
          delimiter: '\t',
          newline: '\n',
        }),
      )
      .join('\n');
  } catch {
    return {code: 'notText'};
  }
}
