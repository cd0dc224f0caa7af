import {useDeferredValue} from 'react';
import {dayAt} from '../../../domain/prayer/prayerDay';
import type {DayRows, PlanContext} from '../../../domain/schedule/planDays';
import {nextDate, type Schedule} from '../../../domain/series/recurrence';
import {changesSchedule} from '../../../domain/series/saveChanges';
import {applyDraft, blankDraft} from '../../../domain/tasks/draft';
import {scheduleOf} from '../../../domain/tasks/editorState';
import {
  outlookOf,
  surroundingsOf,
  withoutSeries,
  type Outlook,
  type Surroundings,
} from '../../../domain/tasks/preview';
import {daysBetween} from '../../../domain/time/dates';
import type {Task} from '../../../model/task';
import {useRowsAround} from '../../../queries/day';
import {useAppSelector} from '../../../queries/useStore';
import {selectNow} from '../../../store/selectors';
import type {Form, Placing} from '../form/createForm';
import {useField} from '../form/useField';

export interface Planned {
  /** The task as Save would store it; of a new series, its first day. */
  task: Task;
  /** Null for a one-off task. */
  schedule: Schedule | null;
  outlook: Outlook;
  around: Surroundings;
  rows: DayRows;
  context: PlanContext;
}

/** A new task is younger than any that is there. */
const LATEST = Number.MAX_SAFE_INTEGER;

/** Where the draft would stand. Typing a title or notes leaves this alone. */
export function usePlanned(
  form: Form,
  placing: Placing,
  stored: Task | undefined,
  context: PlanContext,
): Planned | null {
  const {almanac} = context;
  const now = useAppSelector(selectNow);
  const id = useField(form, ({state}) => state.id);
  const opened = useField(form, ({state}) => state.opened);
  const fields = {
    ...blankDraft(placing.date, placing.anchorPrayer),
    ...placing,
  };
  const rescheduled = changesSchedule(fields, opened);
  const schedule = placing.repeat && scheduleOf(placing);
  const {date: today, hijriShift} = dayAt(almanac, now);
  const first =
    rescheduled && schedule && nextDate(schedule, placing.date, hijriShift);
  const date = first || placing.date;
  const own = useRowsAround(date);
  // Save changes these rows, and should not wait for a new preview.
  const rows = useDeferredValue(own.current ? own.data : undefined);
  // A time that has passed is offered a free one from now on.
  const coming = useDeferredValue(
    useRowsAround(date < today ? today : date).data,
  );

  const around =
    rows &&
    coming &&
    surroundingsOf(
      day => (daysBetween(date, day) > 1 ? coming : rows),
      context,
      now,
    );
  if (!around || placing.later) {
    return null;
  }
  const seriesId = rescheduled ? stored?.seriesId : null;
  const others = seriesId ? withoutSeries(around, seriesId) : around;
  const task = applyDraft(
    stored ?? {id, createdAt: LATEST},
    {...fields, date},
    around,
  );
  return {
    task,
    schedule,
    outlook: outlookOf(task, others),
    around: others,
    rows,
    context,
  };
}
