import type {Instant, IsoDate} from '../../model/basics';
import type {Repeat} from '../../model/repeat';
import {TASK_LIMITS, type Task, type Timing} from '../../model/task';
import {windowAfter, type PrayerWindow} from '../prayer/prayerDay';
import {
  itemsOf,
  layOutDay,
  type LayoutInput,
  type PlacedItem,
} from '../schedule/layOutDay';
import {lengthOf} from '../schedule/spans';
import {MINUTE, addDays, minutesBetween} from '../time/dates';
import {clockAt, dateAt} from '../time/zones';
import {applyDraft, homeWindow, type EditContext} from './draft';
import {fits, previewTask, type Preview} from './preview';

export const STEP_MIN = 5;
const WINDOWS_TRIED = 5;
const FORECAST_DAYS = 366;

/** The days around the task that is being edited. */
export interface Surroundings extends EditContext {
  inputOn(date: IsoDate): LayoutInput;
}

export interface Outlook extends Preview {
  /** Other tasks that overrun only because of this one. */
  displaced: PlacedItem[];
}

function layoutWithout(task: Task, input: LayoutInput) {
  return layOutDay({
    ...input,
    tasks: input.tasks.filter(view => view.task.id !== task.id),
  });
}

export function outlookOf(
  task: Task,
  {almanac, inputOn}: Surroundings,
): Outlook | null {
  const input = inputOn(homeWindow(task, almanac).date);
  const preview = previewTask(input, task);
  const late = preview
    ? itemsOf(preview.layout).filter(
        item => item.overrunMin > 0 && item.id !== task.id,
      )
    : [];
  const before = late.length > 0 ? itemsOf(layoutWithout(task, input)) : [];
  const displaced = late.filter(item =>
    before.some(was => was.id === item.id && was.overrunMin === 0),
  );
  return preview && {...preview, displaced};
}

/** The timing that starts a task at an instant, by its prayer if it can. */
export function timingAt(
  task: Timing,
  window: PrayerWindow,
  start: Instant,
  timeZone: string,
): Partial<Timing> {
  const offsetMin = minutesBetween(window.adhan, start);
  return task.anchorMode === 'fixed' || offsetMin > TASK_LIMITS.offsetMin
    ? {
        anchorMode: 'fixed',
        date: dateAt(start, timeZone),
        fixedTime: clockAt(start, timeZone),
      }
    : {
        anchorMode: 'offset',
        date: window.date,
        anchorPrayer: window.prayer,
        offsetMin,
      };
}

export interface Remedy {
  kind: 'start' | 'shorten' | 'window';
  change: Partial<Timing>;
  /** Where the task then stands. */
  item: PlacedItem;
  date: IsoDate;
}

/** One fix of each kind. Each has been laid out, and troubles no other task. */
export function remediesFor(
  task: Task,
  {item, layout}: Preview,
  around: Surroundings,
): Remedy[] {
  const {window} = layout.blocks[item.prayer];
  const input = around.inputOn(window.date);
  const {gaps} = layoutWithout(task, input).blocks[item.prayer];
  const length = task.durationMin * MINUTE;
  const earliest = Math.min(around.now, item.start);

  const starts = gaps
    .map(gap => ({
      start: Math.max(gap.start, window.end > around.now ? earliest : 0),
      end: gap.end,
    }))
    .filter(gap => lengthOf(gap) >= length)
    .map(gap => Math.max(gap.start, Math.min(item.start, gap.end - length)))
    .sort((a, b) => Math.abs(a - item.start) - Math.abs(b - item.start));

  const durations = gaps
    .flatMap(gap =>
      [gap.start, item.start, task.notBefore ?? gap.start].map(from =>
        minutesBetween(from, gap.end),
      ),
    )
    .map(minutes => minutes - (minutes % STEP_MIN))
    .filter(
      minutes => minutes >= task.durationMin / 2 && minutes < task.durationMin,
    )
    .sort((a, b) => b - a);

  const windows = [window];
  // An appointment's time is given, so another window is no remedy for it.
  while (task.anchorMode !== 'fixed' && windows.length <= WINDOWS_TRIED) {
    windows.push(windowAfter(around.almanac, windows.at(-1) ?? window));
  }

  const candidates: [Remedy['kind'], Partial<Timing>[]][] = [
    [
      'start',
      starts.map(start => timingAt(task, window, start, input.day.timeZone)),
    ],
    ['shorten', [...new Set(durations)].map(durationMin => ({durationMin}))],
    [
      'window',
      windows
        .slice(1)
        .filter(each => each.end > around.now)
        .map(({date, prayer}) => ({
          date,
          anchorPrayer: prayer,
          anchorMode: 'window',
        })),
    ],
  ];
  return candidates.flatMap(([kind, changes]) => {
    for (const change of changes) {
      const outlook = outlookOf(
        applyDraft(task, {...task, ...change}, around),
        around,
      );
      if (outlook && fits(outlook.item) && outlook.displaced.length === 0) {
        return [
          {kind, change, item: outlook.item, date: outlook.layout.day.date},
        ];
      }
    }
    return [];
  });
}

/** The first later date on which a series overruns, within a year. */
export function firstOverrun(
  task: Task,
  repeat: Repeat | null,
  {almanac, inputOn}: Surroundings,
) {
  const step = repeat?.unit === 'week' ? 7 : 1;
  for (let days = step; days <= FORECAST_DAYS; days += step) {
    const later = {...task, date: addDays(task.date, days)};
    const input = inputOn(homeWindow(later, almanac).date);
    const tasks = input.tasks.filter(
      view => !task.seriesId || view.task.seriesId !== task.seriesId,
    );
    const item = previewTask({...input, tasks}, later)?.item;
    if (item && item.overrunMin > 0) {
      return {date: later.date, prayer: item.prayer};
    }
  }
  return null;
}
