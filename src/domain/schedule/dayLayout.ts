import type {Instant, IsoDate, PerPrayer, Prayer} from '../../model/basics';
import type {HeldTime} from '../../model/livedTime';
import type {CalendarEvent} from '../../model/workCalendar';
import type {Practice} from '../../model/worship';
import type {Almanac, PrayerDay, PrayerWindow} from '../prayer/prayerDay';
import type {TaskView} from '../series/recurrence';
import type {Span} from './spans';

export interface LayoutInput {
  day: PrayerDay;
  /** For the days on both sides, whose nights reach into this one. */
  almanac: Almanac;
  /** Those of the date, the one before and the one after. */
  tasks: readonly TaskView[];
  practices: readonly Practice[];
  events: readonly CalendarEvent[];
  heldTimes: ReadonlyMap<string, HeldTime>;
  livedUntil: ReadonlyMap<IsoDate, Instant>;
}

export type Overlap = {minutes: number} & (
  {kind: 'prayer'; prayer: Prayer} | {kind: 'item'; title: string}
);

export interface Placement extends Span {
  id: string;
  title: string;
  /** The Fajr-to-Fajr day that it stands in. */
  date: IsoDate;
  /** The block that it stands in, which is the one that holds its start. */
  prayer: Prayer;
  /** What it runs past: a prayer's adhan, or bedtime. */
  overruns: Prayer | 'bedtime' | null;
  overrunMin: number;
  overlap: Overlap | null;
  /** The prayers that it leaves no time for. */
  noTimeFor: Prayer[];
  /** The prayers whose slots it moves. */
  moves: Prayer[];
}

export type PlacedTask = Placement & {kind: 'task'; view: TaskView};
export type PlacedPractice = Placement & {
  kind: 'practice';
  practice: Practice;
  /** The day that it is logged for: before Fajr, that Fajr's. */
  dueDate: IsoDate;
};
export type PlacedEvent = Placement & {kind: 'event'; event: CalendarEvent};
export type PlacedItem = PlacedTask | PlacedPractice | PlacedEvent;

/** When to pray. With `noTime`, its span is the usual one. */
export interface PrayerSlot extends Span {
  state: 'usual' | 'moved' | 'noTime';
  /** What moved it or leaves it no time, in order of start. */
  inTheWay: (PlacedTask | PlacedEvent)[];
}

export interface Block {
  window: PrayerWindow;
  slot: PrayerSlot;
  /** @deprecated Read `slot`. */
  kept: Span;
  /** In order of their start. */
  items: PlacedItem[];
  /** Window tasks that cannot even start in it. They have no time. */
  noRoom: TaskView[];
  /** Its free time, which sleep is not. */
  gaps: Span[];
}

export interface DayLayout {
  day: PrayerDay;
  blocks: PerPrayer<Block>;
  /** What has this date but stands in the previous day's Isha block. */
  beforeFajr: PlacedItem[];
  /** What began on an earlier date and is still running at Fajr. */
  overnight: PlacedItem[];
  /** Calendar events of the whole date. They hold no time. */
  allDay: CalendarEvent[];
}
