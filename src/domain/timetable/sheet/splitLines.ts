import Papa from 'papaparse';
import {monthNamed} from '../calendarWords';
import {isClock} from '../clock';
import type {SheetProblem} from '../problems';
import {readLabel, wordsOf} from './labels';

export interface Line {
  /** From 1, as an editor counts. */
  number: number;
  cells: string[];
}

export const MAX_LINES = 5000;
export const MAX_COLUMNS = 100;

const EXCEL_HINT = /^\uFEFF?"?sep=.*/i;
const LONGEST_CELL = 200;
const DITTO = '〃';
const DITTO_MARK =
  /^(?:-? ?(?:["“”„″〃]{1,2}|['’‘,]{2}) ?-?|dto\.?|ditt?o|same|idem)$/i;
export const isDitto = (cell: string) => DITTO_MARK.test(cell);
export const isTimeCell = (cell: string) => isDitto(cell) || isClock(cell);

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

/** "1 Fri 23 Rajab" is a day of the month and a Hijri date, in either order. */
function splitDates(words: string[]): string[] {
  const numbers = words.flatMap((word, at) => (/^\d\d?$/.test(word) ? at : []));
  const namesMonth = words.some(
    word => monthNamed(wordsOf(word)) !== undefined,
  );
  const second = numbers.length === 2 && !namesMonth ? numbers[1] : undefined;
  return [words.slice(0, second), words.slice(second ?? words.length)].map(
    part => part.join(' '),
  );
}

/** Text copied from a PDF: the date is all before the first time or prayer. */
function splitAtSpaces(line: string): string[] {
  const words = line
    .trim()
    .replace(/\s+/g, ' ')
    .split(/ (?![ap]\.?m\b|uhr\b)/i);
  const isHeader = !/\d/.test(line) && words.length <= MAX_COLUMNS;
  const first = words
    .slice(0, MAX_COLUMNS)
    .findIndex((word, index) =>
      isHeader && readLabel(word).name
        ? true
        : index > 0 && isTimeCell(word) && !/^\d{4}$/.test(word),
    );
  return first < 0
    ? [line.trim()]
    : [...splitDates(words.slice(0, first)), ...words.slice(first)];
}

/** Marks each quote that is a whole cell. Quoted cells are passed over whole. */
function withMarkedDittos(text: string, delimiter: string): string {
  const gap = `[${delimiter}]`;
  const cell = new RegExp(
    `(${gap}) *"(?= *(?:${gap}|$))|(?:^|${gap})"[^"]*(?:""[^"]*)*"`,
    'gm',
  );
  return text.replace(cell, (whole, before?: string) =>
    before ? before + DITTO : whole,
  );
}

/**
 * A quote that stands alone is a ditto mark to whoever typed it, and opens a
 * quoted cell to the parser. The parser's reading holds if it has no error and
 * gives the sounder table: more rows of full width, and fewer scraps.
 */
function parseCells(text: string, separator: string | undefined) {
  const parse = (source: string) =>
    Papa.parse<string[]>(source, {delimiter: separator, newline: '\n'});
  const plain = parse(text);
  const marked = withMarkedDittos(text, plain.meta.delimiter);
  if (marked === text) {
    return plain;
  }
  const dittoed = parse(marked);
  const width = plain.data.find(row => row.slice(1).some(isClock))?.length;
  const isScrap = (row: string[]) =>
    row.some(Boolean) && row.filter(isClock).length < 2;
  const soundness = ({data}: typeof plain) =>
    data.filter(row => row.length === width).length -
    data.filter(row => row.length !== width && isScrap(row)).length;
  const isValid = ({errors}: typeof plain) =>
    !errors.some(error => error.type === 'Quotes');
  return isValid(plain) &&
    (!isValid(dittoed) || soundness(plain) > soundness(dittoed))
    ? plain
    : dittoed;
}

/** The sheet's lines that are not blank. */
export function splitLines(sheet: string): {
  lines: Line[];
  problems: SheetProblem[];
} {
  const text = sheet.replace(EXCEL_HINT, '').replace(/\r\n?/g, '\n');
  const separator = separatorOf(text);
  const {data, errors} =
    separator === ' '
      ? {data: text.split('\n').map(splitAtSpaces), errors: []}
      : parseCells(text, separator);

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
  const broken = errors.find(error => error.type === 'Quotes');
  return {
    lines: lines.filter(line => line.cells.length > 0),
    problems: broken
      ? [{code: 'openQuote', line: lines[broken.row ?? 0]?.number}]
      : [],
  };
}
