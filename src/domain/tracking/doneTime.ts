import type {Instant} from '../../model/basics';
import type {Task} from '../../model/task';
import {HOUR} from '../time/dates';

/** What tells when a finished task was done, the best evidence first. */
export interface DoneEvidence extends Pick<Task, 'doneAt'> {
  /** The end of its last time entry on the day of the tick. */
  trackedUntil: Instant | null;
  /** Null unless the task is an appointment. */
  appointmentEnd: Instant | null;
  tickedAt: Instant;
}

/** People tick when they think of it, so the tick is the last resort. */
export function whenDone(evidence: DoneEvidence): Instant {
  const {doneAt, trackedUntil, appointmentEnd, tickedAt} = evidence;
  return (
    doneAt ?? trackedUntil ?? Math.min(tickedAt, appointmentEnd ?? tickedAt)
  );
}

/** Whether only a late tick says when the task was done. */
export function isLateTick(evidence: DoneEvidence, plannedEnd: Instant) {
  const {doneAt, trackedUntil, appointmentEnd, tickedAt} = evidence;
  return (
    (doneAt ?? trackedUntil ?? appointmentEnd) === null &&
    tickedAt - plannedEnd >= HOUR
  );
}
