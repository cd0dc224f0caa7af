import type {Instant, IsoDate} from '../../model/basics';
import type {Task} from '../../model/task';
import {windowAfter, windowAt, type PrayerWindow} from '../prayer/prayerDay';
import {isTiedToItsMoment} from '../schedule/anchors';
import type {PlacedItem, PrayerSlot} from '../schedule/dayLayout';
import {lengthOf, type Span} from '../schedule/spans';
import {MINUTE, minutesBetween} from '../time/dates';
import {applyDraft, nextDateAhead, type TaskFields} from './draft';
import {
  fits,
  layoutWithout,
  outlookOf,
  type Outlook,
  type Preview,
  type Surroundings,
} from './preview';
import {STEP_MIN, timingAt} from './timing';

const WINDOWS_TRIED = 5;
/** Each try lays out a day. */
const TRIES_OF_A_KIND = 6;

type Change = Partial<TaskFields>;

export interface Remedy {
  kind: 'day' | 'start' | 'shorten' | 'window' | 'pray';
  change: Change;
  /** Where the task then stands. */
  item: PlacedItem;
  date: IsoDate;
}

const roundDown = (minutes: number) => minutes - (minutes % STEP_MIN);
const roundUp = (instant: Instant) =>
  Math.ceil(instant / (STEP_MIN * MINUTE)) * STEP_MIN * MINUTE;

function windowsFrom(first: PrayerWindow, {almanac}: Surroundings) {
  const windows = [first];
  while (windows.length <= WINDOWS_TRIED) {
    windows.push(windowAfter(almanac, windows.at(-1) ?? first));
  }
  return windows;
}

/** The starts that are nearest to `wanted`, one for each gap that is long enough. */
function startsIn(gaps: Span[], task: Task, wanted: Instant, from: Instant) {
  const length = task.durationMin * MINUTE;
  return gaps
    .map(({start, end}) => ({start: Math.max(start, from), end}))
    .filter(gap => lengthOf(gap) >= length)
    .map(gap => Math.max(gap.start, Math.min(wanted, gap.end - length)))
    .sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted));
}

/** The prayers that the task leaves no time for, with their slots. */
function crowdedOut({layout, item}: Preview) {
  return (item?.noTimeFor ?? [])
    .map(prayer => layout.blocks[prayer])
    .filter(({slot}) => slot.state === 'noTime');
}

const latestEnd = ({window, slot}: {window: PrayerWindow; slot: PrayerSlot}) =>
  window.isJumuah
    ? slot.start
    : window.lastsUntil - Math.max(MINUTE, lengthOf(slot));

/** The longest that the task can be and still leave time to pray afterwards. */
export function minutesLeavingTime(preview: Preview): number {
  const end = Math.min(...crowdedOut(preview).map(latestEnd));
  return preview.item && end < Infinity
    ? roundDown(minutesBetween(preview.item.start, end))
    : 0;
}

export const isWorthShortening = (task: Task, minutes: number) =>
  minutes >= Math.max(STEP_MIN, task.durationMin / 2) &&
  minutes < task.durationMin;

const isBoundToItsWindow = (task: Task) =>
  task.anchorMode === 'fixed' || isTiedToItsMoment(task);

function changesToTry(task: Task, outlook: Outlook, around: Surroundings) {
  const {now, almanac} = around;
  const {item, block, past} = outlook;
  const gapsIn = ({date, prayer}: PrayerWindow) =>
    layoutWithout(around.inputOn(date), task).blocks[prayer].gaps;
  const windows = windowsFrom(
    past ? windowAt(almanac, now) : block.window,
    around,
  );
  const gaps = past ? [] : gapsIn(block.window);
  const pinned = task.anchorMode !== 'window';

  const afterPrayer = crowdedOut(outlook).map(({slot}) => slot.end);
  const starts = past
    ? startsIn(pinned ? windows.flatMap(gapsIn) : [], task, now, roundUp(now))
    : [
        ...(item
          ? startsIn(gaps, task, item.start, Math.min(now, item.start))
          : []),
        ...afterPrayer,
      ];
  const durations = gaps
    .flatMap(gap =>
      [gap.start, item?.start ?? now, task.notBefore ?? gap.start].map(from =>
        roundDown(minutesBetween(from, gap.end)),
      ),
    )
    .concat(minutesLeavingTime(outlook))
    .filter(minutes => isWorthShortening(task, minutes))
    .sort((a, b) => b - a);
  const elsewhere =
    isBoundToItsWindow(task) || (past && pinned)
      ? []
      : windows.slice(past ? 0 : 1);
  const barsPrayer = item?.noTimeFor.length || item?.overlap?.kind === 'prayer';

  const tries: [Remedy['kind'], Change[]][] = [
    ['start', starts.map(start => timingAt(task, start, almanac))],
    ['shorten', [...new Set(durations)].map(durationMin => ({durationMin}))],
    [
      'window',
      elsewhere.map(({date, prayer}) => ({
        date,
        anchorPrayer: prayer,
        anchorMode: 'window',
        anchorPoint: 'adhan',
      })),
    ],
    ['day', past ? [{date: nextDateAhead(task, around)}] : []],
    [
      'pray',
      isBoundToItsWindow(task) && barsPrayer ? [{canPrayDuring: true}] : [],
    ],
  ];
  return tries;
}

/** A prayer with no time outweighs an overrun, so ending that is remedy enough. */
function mends(before: Outlook, after: Outlook): boolean {
  const hadNoTime = Boolean(before.item?.noTimeFor.length);
  const overlapMin = ({item}: Outlook) =>
    item?.overlap?.kind === 'item' ? item.overlap.minutes : 0;
  return hadNoTime && !after.past
    ? after.item?.noTimeFor.length === 0 &&
        overlapMin(after) <= overlapMin(before)
    : fits(after);
}

/** One fix of each kind. Each has been laid out, and mends what is wrong. */
export function remediesFor(
  task: Task,
  outlook: Outlook,
  around: Surroundings,
): Remedy[] {
  const remedies = changesToTry(task, outlook, around).flatMap(
    ([kind, changes]) => {
      for (const change of changes.slice(0, TRIES_OF_A_KIND)) {
        const after = outlookOf(
          applyDraft(task, {...task, ...change}, around),
          around,
        );
        if (after.item && mends(outlook, after)) {
          return [
            {kind, change, item: after.item, date: change.date ?? task.date},
          ];
        }
      }
      return [];
    },
  );
  const placeOf = ({item}: Remedy) => `${item.start}/${item.end}`;
  return remedies.filter(
    (remedy, at) =>
      remedies.findIndex(each => placeOf(each) === placeOf(remedy)) === at,
  );
}
