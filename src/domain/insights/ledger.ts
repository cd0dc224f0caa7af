import type {Instant, IsoDate} from '../../model/basics';
import type {TimeEntry} from '../../model/timeEntry';
import {erasOf} from '../prayer/history';
import {dayAt} from '../prayer/prayerDay';
import {overlapOf} from '../schedule/spans';
import {MINUTE} from '../time/dates';
import {countedSpan} from '../tracking/entries';
import type {Facts, TaskFact} from './facts';
import {spanAround} from './period';
import {commitmentsOf, type Commitment} from './plan';
import {
  buildTimeline,
  indexAt,
  slotAt,
  type Slot,
  type Timeline,
} from './timeline';

export const METRICS = ['done', 'minutes'] as const;
export type Metric = (typeof METRICS)[number];
export type PerMetric<T> = Record<Metric, T>;

export function perMetric<T>(make: (metric: Metric) => T): PerMetric<T> {
  return {done: make('done'), minutes: make('minutes')};
}

/** One tick, or the minutes of one time entry that fall in one slot. */
export interface Piece {
  slot: Slot;
  task: TaskFact;
  /** Null for a tick. */
  entry: TimeEntry | null;
  start: Instant;
  /** 1 for a tick. */
  amount: number;
}

/** The facts, each put where it counts. Every figure is a sum over these. */
export interface Ledger extends Pick<Facts, 'marks' | 'pause'> {
  timeline: Timeline;
  pieces: PerMetric<Piece[]>;
  commitments: Commitment[];
  /** The day of the first tick or time entry ever. */
  firstDate: IsoDate | null;
  now: Instant;
}

function ticksOf(tasks: readonly TaskFact[], timeline: Timeline): Piece[] {
  const pieces: Piece[] = [];
  for (const task of tasks) {
    const start = task.completedAt;
    const slot = start !== null && slotAt(timeline, start);
    if (slot) {
      pieces.push({slot, task, entry: null, start, amount: 1});
    }
  }
  return pieces;
}

function minutesOf(facts: Facts, timeline: Timeline, now: Instant): Piece[] {
  const tasks = new Map(facts.tasks.map(task => [task.id, task]));
  const pieces: Piece[] = [];
  for (const entry of facts.entries) {
    const task = tasks.get(entry.taskId);
    const span = countedSpan(entry, now);
    for (let at = indexAt(timeline, span.start); task; at++) {
      const slot = timeline[at];
      const amount = slot ? overlapOf(slot, span) / MINUTE : 0;
      if (!slot || amount === 0) {
        break;
      }
      const start = Math.max(slot.start, span.start);
      pieces.push({slot, task, entry, start, amount});
    }
  }
  return pieces;
}

/** Null if no place was ever set, as there are no prayer windows then. */
export function buildLedger(facts: Facts, now: Instant): Ledger | null {
  const {marks, pause, firstActivity} = facts;
  const eras = erasOf(facts.placePeriod, facts.mosqueDay);
  const current = eras[eras.length - 1];
  if (!current) {
    return null;
  }
  const timeline = buildTimeline(eras, spanAround(facts.reach));
  const mine = facts.tasks.filter(task => !task.tickedByOther);
  const planned = new Map(
    mine.filter(task => !task.assignedToOther).map(task => [task.id, task]),
  );
  const dateOf = (instant: Instant) =>
    dayAt((eras.find(era => instant < era.to) ?? current).almanac, instant)
      .date;

  return {
    timeline,
    pieces: {
      done: ticksOf(mine, timeline),
      minutes: minutesOf(facts, timeline, now),
    },
    commitments: commitmentsOf(planned, facts.pastPlan, {
      timeline,
      eras,
      now,
    }),
    marks,
    pause,
    firstDate: firstActivity === null ? null : dateOf(firstActivity),
    now,
  };
}

/** A project's id, `none` for the tasks without a project, or null for all. */
export type ProjectFilter = string | null;
export const NO_PROJECT = 'none';

/** Prayer marks belong to no project, so they stay. */
export function narrowTo(ledger: Ledger, project: ProjectFilter): Ledger {
  if (project === null) {
    return ledger;
  }
  const keep = ({task}: {task: TaskFact}) =>
    (task.projectId ?? NO_PROJECT) === project;
  return {
    ...ledger,
    pieces: perMetric(metric => ledger.pieces[metric].filter(keep)),
    commitments: ledger.commitments.filter(keep),
  };
}
