import type {Instant} from '../../model/basics';
import type {TimeEntry} from '../../model/timeEntry';
import {lengthOf, overlapOf} from '../schedule/spans';
import {MINUTE} from '../time/dates';
import {whenDone} from '../tracking/doneTime';
import {countedSpans} from '../tracking/entries';
import type {Facts, TaskFact} from './facts';
import type {LivedTimes} from './livedTimes';
import {indexAt, segmentAt, type Segment} from './segments';

export const METRICS = ['done', 'minutes'] as const;
export type Metric = (typeof METRICS)[number];
export type PerMetric<T> = Record<Metric, T>;

export function perMetric<T>(make: (metric: Metric) => T): PerMetric<T> {
  return {done: make('done'), minutes: make('minutes')};
}

/** One finished task, or the minutes of one time entry in one segment. */
export interface Piece {
  segment: Segment;
  /** The id is null where the task is deleted or out of reach. */
  task: Pick<TaskFact, 'title' | 'projectId'> & {id: string | null};
  /** Null for a finished task. */
  entry: TimeEntry | null;
  start: Instant;
  /** 1 for a finished task. */
  amount: number;
}

/** What is known of a task that I finished. */
export interface Completion {
  at: Instant;
  /** All that was tracked on it, on whichever day. */
  trackedMin: number;
  /** Known only by a tick that came right before or after another. */
  inBatch: boolean;
}

/** No task is this short, so ticks this close are catching up. */
const BATCH_GAP = 2 * MINUTE;

function tickedInBatches(finished: readonly {tickedAt: Instant}[]) {
  const ticks = finished.map(each => each.tickedAt).sort((a, b) => a - b);
  return new Set(
    ticks.filter(
      (tick, index) =>
        tick - (ticks[index - 1] ?? -Infinity) <= BATCH_GAP ||
        (ticks[index + 1] ?? Infinity) - tick <= BATCH_GAP,
    ),
  );
}

type Counted = ReturnType<typeof countedSpans<TimeEntry>>;

function completionsOf(facts: Facts, counted: Counted, times: LivedTimes) {
  const entriesByTask = new Map<string, Counted>();
  for (const each of counted) {
    const list = entriesByTask.get(each.entry.taskId) ?? [];
    entriesByTask.set(each.entry.taskId, list);
    list.push(each);
  }
  const finished = facts.tasks.flatMap(task =>
    task.completedAt === null || task.deleted || task.tickedByOther
      ? []
      : {task, tickedAt: task.completedAt},
  );
  const batched = tickedInBatches(finished);
  const completions = new Map<TaskFact, Completion>();

  for (const {task, tickedAt} of finished) {
    let trackedMin = 0;
    let trackedUntil: Instant | null = null;
    for (const {entry, span} of entriesByTask.get(task.id) ?? []) {
      const {end} = entry;
      trackedMin += lengthOf(span) / MINUTE;
      if (
        end !== null &&
        (end === tickedAt || times.dateOf(end) === times.dateOf(tickedAt))
      ) {
        trackedUntil = Math.max(end, trackedUntil ?? end);
      }
    }
    const {doneAt} = task;
    const appointment = task.anchorMode === 'fixed' && !task.later;
    const appointmentEnd = (appointment && times.pinnedSpan(task)?.end) || null;
    completions.set(task, {
      at: whenDone({doneAt, trackedUntil, appointmentEnd, tickedAt}),
      trackedMin,
      inBatch:
        (doneAt ?? trackedUntil ?? appointmentEnd) === null &&
        batched.has(tickedAt),
    });
  }
  return completions;
}

/** Tracked time outlives its task, under the title that it last had. */
function taskOf(entry: TimeEntry, task: TaskFact | undefined): Piece['task'] {
  return task && !task.deleted
    ? task
    : {
        id: null,
        title: entry.keptTitle ?? task?.title ?? '',
        projectId: task?.projectId ?? null,
      };
}

function minutePieces(facts: Facts, counted: Counted, {segments}: LivedTimes) {
  const tasks = new Map(facts.tasks.map(task => [task.id, task]));
  const pieces: Piece[] = [];
  for (const {entry, span} of counted) {
    const task = taskOf(entry, tasks.get(entry.taskId));
    for (let at = indexAt(segments, span.start); ; at++) {
      const segment = segments[at];
      const amount = segment ? overlapOf(segment, span) / MINUTE : 0;
      if (!segment || amount === 0) {
        break;
      }
      const start = Math.max(segment.start, span.start);
      pieces.push({segment, task, entry, start, amount});
    }
  }
  return pieces;
}

/** Puts each finished task and each tracked minute where it counts. */
export function workOf(facts: Facts, times: LivedTimes, now: Instant) {
  const counted = countedSpans(facts.entries, now);
  const completions = completionsOf(facts, counted, times);
  const done: DonePiece[] = [];
  for (const [task, {at, trackedMin, inBatch}] of completions) {
    const segment = segmentAt(times.segments, at);
    if (segment) {
      done.push({
        segment,
        task,
        entry: null,
        start: at,
        amount: 1,
        trackedMin,
        inBatch,
      });
    }
  }
  return {completions, done, minutes: minutePieces(facts, counted, times)};
}

export interface DonePiece extends Piece, Omit<Completion, 'at'> {
  task: TaskFact;
}
