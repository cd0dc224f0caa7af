import type {IsoDate} from '../../model/basics';
import {
  MAX_PAST_ROUTINES,
  practiceRoutineSchema,
  type Practice,
} from '../../model/worship';
import {addDays, weekdayOf} from '../time/dates';

/** The practice with the time and the weekdays that it had on that date. */
export function practiceOn<P extends Practice>(practice: P, date: IsoDate): P {
  const past = practice.pastRoutines.find(({until}) => date <= until);
  return past ? {...practice, ...practiceRoutineSchema.parse(past)} : practice;
}

/**
 * Whether the date is one of its weekdays, and it was not stopped then. Such a
 * day before its start is not due, but can be logged.
 */
export function isPracticeDay(practice: Practice, date: IsoDate): boolean {
  const {active, weekdays} =
    practice.pastRoutines.find(({until}) => date <= until) ?? practice;
  return (
    (active || date < practice.startDate) && weekdays.includes(weekdayOf(date))
  );
}

export const isPracticeDue = (practice: Practice, date: IsoDate) =>
  date >= practice.startDate && isPracticeDay(practice, date);

/** The fields to write for a change that leaves the days before `date` alone. */
export function changeFrom(
  date: IsoDate,
  practice: Practice,
  changed: Partial<Practice>,
): Partial<Practice> {
  const until = addDays(date, -1);
  const before = practiceRoutineSchema.parse(practice);
  const after = practiceRoutineSchema.parse({...practice, ...changed});
  const lastUntil = practice.pastRoutines.at(-1)?.until ?? '';
  const hasHeldADay = until >= practice.startDate && until > lastUntil;
  if (!hasHeldADay || JSON.stringify(before) === JSON.stringify(after)) {
    return changed;
  }
  const pastRoutines = [...practice.pastRoutines, {...before, until}];
  return {...changed, pastRoutines: pastRoutines.slice(-MAX_PAST_ROUTINES)};
}
