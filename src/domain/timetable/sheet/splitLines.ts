import Papa from 'papaparse';
import {isClock} from '../clock';
import type {SheetProblem} from '../problems';
import {readLabel} from './labels';

export interface Line {
  /** From 1, as an editor counts. */
  number: number;
  cells: string[];
}

const EXCEL_HINT = /^\uFEFF?"?sep=.*/i;
const LONGEST_CELL = 200;
const DITTO = '〃';
const DITTO_MARK =
  /^(?:-? ?(?:["“”„″〃]{1,2}|['’‘,]{2}) ?-?|dto\.?|ditt?o|same|idem)$/i;
export const isDitto = (cell: string) => DITTO_MARK.test(cell);
export const isTimeCell = (cell: string) => isDitto(cell) || isClock(cell);

/** A ditto mark that was not escaped, which would open a quoted field. */
const BARE_DITTO = /([,;|\t] *)"(?= *(?:[,;|\t]|$))/gm;
const TIME_THEN_GAP =
  /\d(?: ?(?:[ap]\.?m\.?|uhr))?["' ]{0,20}?([,;|\t]| (?=["\d]))["' ]{0,20}(?:[\d./-]{8,10}[ t])?\d\d?[:.,h]\d\d/gi;

/** What stands between the times. Titles and "6,15" mislead a CSV guesser. */
function separatorOf(text: string): string | undefined {
  const counts = new Map<string, number>();
  for (const [, gap = ''] of text.matchAll(TIME_THEN_GAP)) {
    counts.set(gap, (counts.get(gap) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** Text copied from a PDF: all before the first time or prayer is one cell. */
function splitAtSpaces(line: string): string[] {
  const words = line
    .trim()
    .replace(/\s+/g, ' ')
    .split(/ (?![ap]\.?m\b|uhr\b)/i);
  const first = words.findIndex(
    (word, index) =>
      (index > 0 && isTimeCell(word) && !/^\d{4}$/.test(word)) ||
      (readLabel(word).name && !/\d/.test(line)),
  );
  return first < 0
    ? [line.trim()]
    : [words.slice(0, first).join(' '), ...words.slice(first)];
}

/** The sheet's lines that are not blank. */
export function splitLines(sheet: string): {
  lines: Line[];
  problems: SheetProblem[];
} {
  const text = sheet
    .replace(EXCEL_HINT, '')
    .replace(/\r\n?/g, '\n')
    .replace(BARE_DITTO, `$1${DITTO}`);
  const delimiter = separatorOf(text);
  const {data, errors} =
    delimiter === ' '
      ? {data: text.split('\n').map(splitAtSpaces), errors: []}
      : Papa.parse<string[]>(text, {delimiter, newline: '\n'});

  let next = 1;
  const lines = data.map(cells => {
    const number = next;
    next += cells.join('').split('\n').length;
    const kept = cells.map(cell => cell.trim().slice(0, LONGEST_CELL));
    return {
      number,
      cells: kept.slice(0, kept.map(Boolean).lastIndexOf(true) + 1),
    };
  });
  const broken = errors.find(error => error.code === 'MissingQuotes');
  return {
    lines: lines.filter(line => line.cells.length > 0),
    problems: broken
      ? [{code: 'openQuote', line: lines[broken.row ?? 0]?.number}]
      : [],
  };
}
