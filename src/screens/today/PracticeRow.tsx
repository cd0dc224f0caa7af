import type {DayRows} from '../../domain/schedule/planDays';
import type {IsoDate} from '../../model/basics';
import type {Practice} from '../../model/worship';

interface PracticeRowProps {
  practice: Practice;
  date: IsoDate;
  time: string;
  rows: DayRows;
}

export function PracticeRow(_props: PracticeRowProps) {
  return null;
}
