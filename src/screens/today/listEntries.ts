import {isExcused, practiceDay} from '../../domain/practices/days';
import type {
  Block,
  DayLayout,
  PlacedItem,
} from '../../domain/schedule/dayLayout';
import {freeMinutes, itemsOf} from '../../domain/schedule/layOutDay';
import {
  markOf,
  prayerLogId,
  type DayRows,
} from '../../domain/schedule/planDays';
import {isOverdue} from '../../domain/schedule/replan';
import type {TaskView} from '../../domain/series/recurrence';
import {
  PRAYERS,
  type Instant,
  type IsoDate,
  type Prayer,
} from '../../model/basics';
import type {Project} from '../../model/project';
import type {OpenParts} from './openParts';
import type {Entry, Group, TaskEntry} from './entries';

export interface DayScene extends Pick<OpenParts, 'unfolded' | 'expanded'> {
  layout: DayLayout;
  rows: DayRows;
  restored: readonly TaskView[];
  now: Instant;
  today: IsoDate;
  projects: ReadonlyMap<string | null, Project>;
  clashWords(item: PlacedItem): string[];
}

/** Whether a prayer is still to be prayed, so that its slot matters. */
function isAhead({layout: {day}, rows, now}: DayScene, prayer: Prayer) {
  return (
    now < day.windows[prayer].lastsUntil &&
    markOf(rows, day.date, prayer) === 'unset' &&
    !isExcused(rows, day.date)
  );
}

function clashOf(scene: DayScene, item: PlacedItem) {
  const reachesNextFajr =
    item.date === scene.layout.day.date &&
    item.end > scene.layout.day.windows.isha.end;
  const ahead = (prayer: Prayer) =>
    prayer === 'fajr' && reachesNextFajr
      ? scene.now < item.end
      : isAhead(scene, prayer);
  const noTimeFor = item.noTimeFor.filter(ahead);
  const moves = item.moves.filter(ahead);
  const grave = noTimeFor.length > 0;
  // Nothing can be done about an event's overlaps, nor about the past's.
  const quiet = !grave && (item.kind === 'event' || item.end <= scene.now);
  const troubled = grave || item.overruns || item.overlap || moves.length > 0;
  const warning =
    troubled && !quiet
      ? scene.clashWords({...item, noTimeFor, moves})[0]
      : undefined;
  return {warning, grave};
}

function taskEntries(
  {layout, projects, expanded}: DayScene,
  {task, checklist}: TaskView,
  group: Group,
  own: Partial<TaskEntry>,
): Entry[] {
  const project = projects.get(task.projectId);
  const isExpanded = expanded.includes(task.id);
  const row: TaskEntry = {
    type: 'task',
    key: task.id,
    group,
    id: task.id,
    title: task.title,
    start: null,
    durationMin: task.durationMin,
    fromDate: null,
    timeZone: layout.day.timeZone,
    done: task.status === 'done',
    overdue: false,
    appointment: task.anchorMode === 'fixed',
    repeats: task.seriesId !== null,
    priority: task.priority,
    projectName: project?.name,
    color: project?.color,
    steps: checklist.length,
    stepsDone: checklist.filter(item => item.done).length,
    expanded: isExpanded,
    warning: undefined,
    grave: false,
    beganBefore: null,
    foldKey: null,
    ...own,
  };
  const steps = (isExpanded ? checklist : []).map(
    ({id, text, done}): Entry => ({
      type: 'step',
      key: id,
      group,
      id,
      taskId: task.id,
      text,
      done,
    }),
  );
  return [row, ...steps];
}

function itemEntries(
  scene: DayScene,
  item: PlacedItem,
  group: Group,
  foldKey: string | null = null,
): Entry[] {
  const {layout, rows, now, today} = scene;
  const {timeZone} = layout.day;
  const {id: key, start} = item;
  if (item.kind === 'practice') {
    const {practice, dueDate} = item;
    const state = practiceDay(rows, practice, dueDate, today);
    return [
      {
        type: 'practice',
        key,
        group,
        practice,
        dueDate,
        start,
        timeZone,
        state,
        foldKey,
      },
    ];
  }
  const beganBefore =
    Object.values(layout.day.windows).find(
      ({prayer, adhan}) => prayer === group && start < adhan,
    ) ?? null;
  // "Began before Dhuhr" already says that it overruns Dhuhr.
  const told = beganBefore ? {...item, overruns: null, moves: []} : item;
  const shared = {...clashOf(scene, told), beganBefore};
  return item.kind === 'event'
    ? [{type: 'event', key, group, event: item.event, timeZone, ...shared}]
    : taskEntries(scene, item.view, group, {
        ...shared,
        start,
        foldKey,
        overdue: isOverdue(item, now),
      });
}

const isOpen = (entry: Entry) =>
  (entry.type === 'task' && !entry.done) ||
  (entry.type === 'practice' && entry.state === 'open');

/** The lines between a block's rows: now, and a prayer that had to move. */
function markersOf(scene: DayScene, {window, slot}: Block) {
  const {layout, now} = scene;
  const {prayer} = window;
  const markers: {at: Instant; entry: Entry}[] = [];
  if (now >= window.adhan && now < window.end) {
    markers.push({at: now, entry: {type: 'now', key: 'now', group: prayer}});
  }
  if (slot.state === 'moved' && isAhead(scene, prayer)) {
    const before = slot.inTheWay.find(item => item.end === slot.start);
    markers.push({
      at: slot.start,
      entry: {
        type: 'slot',
        key: `slot/${prayer}`,
        group: prayer,
        day: layout.day,
        prayer,
        start: slot.start,
        obstacle: (before ?? slot.inTheWay[0])?.title ?? '',
        side:
          (before ?? slot.inTheWay[0] ?? slot).start < slot.start
            ? 'prayAfter'
            : 'prayBefore',
      },
    });
  }
  return markers;
}

export const headKey = (prayer: Prayer) => `head/${prayer}`;

function blockEntries(
  scene: DayScene,
  block: Block,
  items: readonly PlacedItem[],
): Entry[] {
  const {layout, rows, now, today, unfolded} = scene;
  const {date, prayer, end} = block.window;
  const ended = now >= end;
  const foldKey = prayerLogId(date, prayer);
  const rowKey = ended ? foldKey : null;
  const timed = [
    ...markersOf(scene, block).map(({at, entry}) => ({at, entries: [entry]})),
    ...items.map(item => ({
      at: item.start,
      entries: itemEntries(scene, item, prayer, rowKey),
    })),
  ];
  const body = [
    ...timed.sort((a, b) => a.at - b.at).flatMap(each => each.entries),
    ...block.noRoom.flatMap(view =>
      taskEntries(scene, view, prayer, {foldKey: rowKey}),
    ),
  ];
  const tasks = body.filter(entry => entry.type === 'task');
  const folds =
    ended && date === today && body.length > 0 && !body.some(isOpen);
  const folded = folds ? !unfolded.includes(foldKey) : null;
  const head: Entry = {
    type: 'head',
    key: headKey(prayer),
    group: prayer,
    day: layout.day,
    prayer,
    mark: markOf(rows, date, prayer),
    noTime: block.slot.state === 'noTime' && isAhead(scene, prayer),
    freeMin: ended ? null : freeMinutes(block, now),
    done: tasks.filter(task => task.done).length,
    total: tasks.length,
    folded,
    foldKey,
  };
  return folded ? [head] : [head, ...body];
}

const titled = (group: Group, entries: Entry[]): Entry[] =>
  entries.length > 0 ? [{type: 'title', key: group, group}, ...entries] : [];

/** All of Today's list, from top to bottom. */
export function listEntries(scene: DayScene): Entry[] {
  const {layout, restored, now} = scene;
  const {day, blocks} = layout;
  const early = [...layout.overnight, ...layout.beforeFajr].sort(
    (a, b) => a.start - b.start,
  );

  // A meeting that is still going on is shown where the user is looking.
  const running = PRAYERS.find(
    prayer => now >= day.windows[prayer].adhan && now < day.windows[prayer].end,
  );
  const goesOn = (item: PlacedItem) =>
    running !== undefined &&
    item.start < day.windows[running].adhan &&
    item.end > now &&
    (item.kind === 'event' ||
      (item.kind === 'task' && item.view.task.anchorMode === 'fixed'));
  const staying = (items: readonly PlacedItem[]) =>
    items.filter(item => !goesOn(item));
  const goingOn = [...early, ...itemsOf(layout)].filter(goesOn);

  return [
    ...titled(
      'restored',
      restored.flatMap(view =>
        taskEntries(scene, view, 'restored', {
          key: `restored/${view.task.id}`,
          fromDate: view.task.date,
        }),
      ),
    ),
    ...layout.allDay.map((event): Entry => ({
      type: 'event',
      key: event.id,
      group: 'allDay',
      event,
      timeZone: day.timeZone,
      warning: undefined,
      grave: false,
      beganBefore: null,
    })),
    ...titled(
      'beforeFajr',
      staying(early).flatMap(item => itemEntries(scene, item, 'beforeFajr')),
    ),
    ...PRAYERS.flatMap(prayer =>
      blockEntries(scene, blocks[prayer], [
        ...(prayer === running ? goingOn : []),
        ...staying(blocks[prayer].items),
      ]),
    ),
  ];
}
