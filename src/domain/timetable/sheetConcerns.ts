import type {IsoDate} from '../../model/basics';
import {addDays} from '../time/dates';
import {columnKey, type Draft} from './cells';
import type {CellProblem, SheetProblem} from './problems';
import {ADHAN_KEYS} from './tableEdit';

type Problem = CellProblem | SheetProblem;

const hasColumn = (draft: Draft, key: string) =>
  Object.values(draft).some(row => row[key]);

/** Whether a sheet's problem matters for the table that it goes into. */
export function isOfConcern(
  {code, date, prayer, kind}: Problem,
  sheet: Draft,
  table: {isOwn: boolean; since: IsoDate; draft: Draft},
): boolean {
  if (code === 'missingColumn' && prayer && kind) {
    // A sheet of iqamas lacks nothing where the adhans come from elsewhere.
    return table.isOwn
      ? ADHAN_KEYS.some(key => hasColumn(sheet, key))
      : !hasColumn(table.draft, columnKey({prayer, kind}));
  }
  const isOfOneDay = code !== 'otherWeekday' && code !== 'emptyCells';
  return (
    code !== 'proposedColumns' && !(isOfOneDay && date && date < table.since)
  );
}

/** Tells of missing days in a row, or of far dates, as one problem. */
export function joinRuns(problems: readonly Problem[]) {
  const joined: (Problem & {until?: IsoDate})[] = [];
  for (const problem of problems) {
    const last = joined.at(-1);
    const lastDate = last?.code === 'missingDay' && (last.until ?? last.date);
    if (
      last &&
      lastDate &&
      problem.code === 'missingDay' &&
      problem.date === addDays(lastDate, 1)
    ) {
      last.until = problem.date;
    } else if (problem.code !== 'farDate' || last?.code !== 'farDate') {
      joined.push({...problem});
    }
  }
  return joined;
}
