import type {IsoDate} from '../../model/basics';
import type {Column} from './cells';
import type {OrderProblem} from './checkOrder';

/** A cell that keeps its day from being published. */
type CellError = OrderProblem['code'] | 'badTime' | 'noAdhan';

/** A time that is kept as typed, but is worth a second look. */
type CellWarning = 'farFromCalculation' | 'farFromNeighbours';

export interface CellProblem extends Column {
  code: CellError | CellWarning;
  date: IsoDate;
  /** The cell's text. */
  value?: string;
  /** The time that was expected, for a warning. */
  expected?: string;
  /** The sheet's line, from 1. */
  line?: number;
}

export function isWarning({code}: CellProblem): boolean {
  return code === 'farFromCalculation' || code === 'farFromNeighbours';
}

/** What could not be taken from a sheet, or was taken with a doubt. */
export interface SheetProblem extends Partial<Column> {
  code:
    | 'tooLarge'
    | 'notText'
    | 'noTimes'
    | 'openQuote'
    | 'noHeader'
    | 'noDates'
    | 'unclearMonth'
    | 'otherMonth'
    | 'otherYear'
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
