import type {CalendarDay} from '../../domain/calendar/calendarDays';
import type {IsoDate} from '../../model/basics';
import type {Project} from '../../model/project';

export type ProjectsById = ReadonlyMap<string | null, Project>;

/** What the grid of hours and the grid of a month are both given. */
export interface GridProps {
  days: CalendarDay[];
  today: IsoDate;
  projects: ProjectsById;
}

/** The width of the column that names the hours and prayers. */
export const GUTTER = 52;
const HOUR_HEIGHT = 72;

export const heightOf = (minutes: number) => (minutes * HOUR_HEIGHT) / 60;
export const percent = (share: number) => `${share * 100}%` as const;
