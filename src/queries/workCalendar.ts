import {useLiveRows} from './cache/useLiveQuery';

/** The work calendar, or null if there is none. */
export function useWorkCalendar() {
  const live = useLiveRows(['workCalendar'], ['workCalendar'], async read => ({
    workCalendar: await read.all('workCalendar'),
  }));
  const rows = live.data?.workCalendar;
  return {...live, data: rows && (rows.find(row => !row.deleted) ?? null)};
}
