import type {IsoDate} from '../../model/basics';
import type {Column} from './cells';

/** What keeps a cell's day from being published. */
const CELL_ERRORS = [
  'outOfOrder',
  'beforeAdhan',
  'afterWindow',
  'badTime',
  'noAdhan',
] as const;

/** A time that is kept as typed, but is worth a second look. */
type CellWarning = 'farFromCalculation' | 'farFromNeighbours';

export interface CellProblem extends Column {
  code: (typeof CELL_ERRORS)[number] | CellWarning;
  date: IsoDate;
  /** The cell's text. */
  value?: string;
  /** The time that was expected, for a warning. */
  expected?: string;
  /** The sheet's line, from 1. */
  line?: number;
}

/** What could not be taken from a sheet, or was taken with a doubt. */
export interface SheetProblem extends Partial<Column> {
  code:
    | 'tooLarge'
    | 'notText'
    | 'noTimes'
    | 'openQuote'
    | 'noHeader'
    | 'proposedColumns'
    | 'noDates'
    | 'unclearMonth'
    | 'otherMonth'
    | 'otherYear'
    | 'farDate'
    | 'otherWeekday'
    | 'unknownColumn'
    | 'missingColumn'
    | 'skippedLine'
    | 'badDate'
    | 'repeatedDay'
    | 'missingDay'
    | 'emptyCells'
    | 'looksLikeIqama';
  line?: number;
  date?: IsoDate;
  value?: string;
}

export function isError({code}: CellProblem | SheetProblem): boolean {
  return CELL_ERRORS.some(error => error === code);
}
