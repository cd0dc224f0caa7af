import type {IsoDate} from '../../model/basics';
import type {Fields} from '../../model/kind';
import {
  MAX_PAST_ROUTINES,
  practiceRoutineSchema,
  type Practice,
  type PracticeRoutine,
} from '../../model/worship';
import {pick} from '../fields';
import {addDays, daysBetween, weekdayOf} from '../time/dates';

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

type History = Pick<Practice, 'pastRoutines'> & Partial<PracticeRoutine>;

/** What each change set, with the last day before it. */
function changesOf({pastRoutines, ...present}: History) {
  return pastRoutines.map(({until, ...before}, at) => {
    const after: Fields = pastRoutines[at + 1] ?? present;
    const changed = Object.entries(before)
      .filter(([name]) => name in after)
      .filter(([name, was]) => String(after[name]) !== String(was))
      .map(([name]) => name);
    return {until, before, set: pick(after, changed)};
  });
}

/**
 * The past of a practice that two devices changed without sight of each other:
 * the changes of both, each from its own day. On one day the winner's come last.
 */
export function joinHistories(winner: History, loser: History) {
  const changes = [...changesOf(loser), ...changesOf(winner)].sort((a, b) =>
    daysBetween(b.until, a.until),
  );
  const joined: Practice['pastRoutines'] = [];
  let since: Partial<PracticeRoutine> = {};
  for (const {until, before, set} of changes) {
    if (until !== joined.at(-1)?.until) {
      joined.push({...(joined[0] ?? before), ...since, until});
    }
    since = {...since, ...set};
  }
  return joined.slice(-MAX_PAST_ROUTINES);
}
