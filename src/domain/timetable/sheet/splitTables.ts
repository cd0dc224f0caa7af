import {monthNamed} from '../calendarWords';
import {plainText} from '../clock';
import type {SheetProblem} from '../problems';
import {readLabel, wordsOf} from './labels';
import {isDitto, isTimeCell, type Line} from './splitLines';

/** The month that a title names. It counts from 0. */
interface Heading {
  month: number;
  year?: number;
}

/** A run of days under one header. A sheet may hold one for each month. */
export interface Table {
  header: Line[];
  heading?: Heading;
  rows: Line[];
}

const HEADER_LINES = 3;

/** "March 2027" or "8 Feb – 9 Mar", but not "printed on 3 March" or "may". */
function headingOf({cells}: Line): Heading | undefined {
  const words = wordsOf(cells.join(' ')).split(' ');
  const year = words.find(word => /^(19|20|21)\d\d$/.test(word));
  const isDay = (word = '') => /^(\d\d?|st|nd|rd|th)$/.test(word);
  const named = words.flatMap((word, index) => {
    const month = monthNamed(word);
    const isVerb =
      word === 'may' && !year && !cells.some(cell => wordsOf(cell) === word);
    const dated = isDay(words[index - 1]) || isDay(words[index + 1]);
    return month === undefined || isVerb ? [] : {month, dated};
  });
  const [first] = named;
  return first && (!first.dated || named.length > 1)
    ? {month: first.month, year: year ? Number(year) : undefined}
    : undefined;
}

function isHeader({cells}: Line): boolean {
  const isSentence = (cell: string) =>
    cell.split(/\s+/).length > 6 || /\d:\d\d/.test(cell);
  const labels = cells.filter(cell => !isSentence(cell)).map(readLabel);
  const timed = labels.filter(
    label => label.name ?? label.kind ?? label.madhab,
  );
  return (
    timed.length > 1 ||
    (timed.length === 1 &&
      labels.some(label => label.calendar && !timed.includes(label)))
  );
}

const textOf = (lines: Line[]) => lines.map(line => line.cells).join('\n');

/** Puts the cell above in place of each ditto mark. */
function withoutDittos(line: Line, above?: Line): Line {
  const cells = line.cells.map((cell, index) =>
    isDitto(cell) ? above?.cells[index] || '"' : cell,
  );
  return {...line, cells};
}

/** Tells the rows of days from titles, headers and notes. */
export function splitTables(lines: Line[]): {
  tables: Table[];
  problems: SheetProblem[];
} {
  const tables: Table[] = [];
  const problems: SheetProblem[] = [];
  let header: Line[] = [];
  let heading: Heading | undefined;
  let above: Line | undefined;

  for (const line of lines) {
    const [first = '', ...rest] = line.cells;
    const times = rest.filter(
      cell => isTimeCell(cell) && !/^20\d\d$/.test(cell),
    );
    const text = line.cells.filter(Boolean).join(' ');
    const last = tables[tables.length - 1];
    const isNote =
      times.length < 4 &&
      readLabel(first).name === 'jumuah' &&
      !/^(fri|frei|cuma)/i.test(first);
    // A row of "tbc" is a day too, so that it is not dropped without a word.
    const fitsAbove =
      line.cells.length === above?.cells.length &&
      /\d/.test(first) &&
      !isHeader(line);
    const isDay =
      !isNote &&
      (fitsAbove || times.length >= (last || header.length > 0 ? 1 : 4));

    if (!isDay) {
      if (isHeader(line) && times.length === 0) {
        header = [...header, line].slice(-HEADER_LINES);
      } else if (isNote && /\d[:.]\d\d/.test(plainText(text))) {
        problems.push({code: 'skippedLine', line: line.number, value: text});
      }
      heading = headingOf(line) ?? heading;
      continue;
    }

    above = withoutDittos(line, above);
    const sameHeader =
      !header.length || textOf(header) === textOf(last?.header ?? []);
    const sameMonth = !heading || heading.month === last?.heading?.month;
    if (last && sameHeader && sameMonth) {
      last.rows.push(above);
    } else {
      tables.push({
        header: header.length > 0 ? header : (last?.header ?? []),
        heading: heading ?? last?.heading,
        rows: [above],
      });
    }
    header = [];
    heading = undefined;
  }
  return {tables, problems};
}
