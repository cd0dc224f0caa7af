import type {Instant, IsoDate} from '../../model/basics';
import {awakeIn} from './awake';
import type {Facts} from './facts';
import {livedTimesOf} from './livedTimes';
import {holds, type Period} from './period';
import {commitmentsOf, type Commitment} from './plan';
import {livedPrayersOf, type LivedPrayer} from './prayers';
import type {Segments} from './segments';
import {NO_PROJECT} from './tally';
import {workOf, type DonePiece, type Piece} from './work';

/** The facts, each put where it counts. Every figure is a sum over these. */
export interface Activity extends Pick<Facts, 'reach' | 'rules'> {
  segments: Segments;
  done: DonePiece[];
  minutes: Piece[];
  commitments: Commitment[];
  prayers: LivedPrayer[];
  awake: Pick<Piece, 'segment' | 'amount'>[];
  /** The day of the first finished task, time entry or marked prayer ever. */
  firstDate: IsoDate | null;
  today: IsoDate;
  now: Instant;
}

/** Null if no place was ever set, as there are no prayer windows then. */
export function buildActivity(facts: Facts, now: Instant): Activity | null {
  const times = livedTimesOf(facts, now);
  if (!times) {
    return null;
  }
  const {segments} = times;
  const {completions, done, minutes} = workOf(facts, times, now);
  const today = times.dateOf(now);
  // An appointment that was ticked days later counts before the first tick.
  const firstWork = done.reduce(
    (first, {start}) => Math.min(first ?? start, start),
    facts.firstWork,
  );
  const [firstDate = null] = [
    firstWork === null ? null : times.dateOf(firstWork),
    facts.firstPrayerLog,
  ]
    .filter(date => date !== null)
    .sort();
  const inUse = {firstDate: firstDate ?? today, now};

  return {
    segments,
    done,
    minutes,
    commitments: commitmentsOf(facts, completions, times, now),
    prayers: livedPrayersOf(facts, times, inUse),
    awake: awakeIn(segments, minutes.concat(done), inUse),
    reach: facts.reach,
    rules: facts.rules,
    firstDate,
    today,
    now,
  };
}

/** A project's id, `NO_PROJECT` for the tasks without one, or null for all. */
export type ProjectFilter = string | null;

/** Prayers and waking hours belong to no project, so they stay. */
export function narrowTo(activity: Activity, project: ProjectFilter): Activity {
  if (project === null) {
    return activity;
  }
  const keep = ({task}: Pick<Piece, 'task'>) =>
    (task.projectId ?? NO_PROJECT) === project;
  return {
    ...activity,
    done: activity.done.filter(keep),
    minutes: activity.minutes.filter(keep),
    commitments: activity.commitments.filter(keep),
  };
}

/** What of the activity falls on these days. */
export function within(activity: Activity, period: Period): Activity {
  const dated = ({date}: {date: IsoDate}) => holds(period, date);
  const placed = ({segment}: Pick<Piece, 'segment'>) => dated(segment);
  return {
    ...activity,
    segments: activity.segments.filter(dated),
    done: activity.done.filter(placed),
    minutes: activity.minutes.filter(placed),
    commitments: activity.commitments.filter(dated),
    prayers: activity.prayers.filter(dated),
    awake: activity.awake.filter(placed),
  };
}
