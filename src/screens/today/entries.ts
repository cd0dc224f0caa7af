import type {PracticeDay} from '../../domain/practices/days';
import type {PrayerDay, PrayerWindow} from '../../domain/prayer/prayerDay';
import type {PrayerSlot} from '../../domain/schedule/dayLayout';
import type {Instant, IsoDate, Prayer} from '../../model/basics';
import type {ChecklistItem, Priority} from '../../model/task';
import type {CalendarEvent} from '../../model/workCalendar';
import type {Practice, PrayerMark} from '../../model/worship';

// Today is one flat list. Its entries hold only plain values and rows that keep
// their identity, so that an entry is drawn again only when it has changed.

export type Group = Prayer | 'beforeFajr' | 'restored' | 'allDay';

interface InGroup {
  key: string;
  group: Group;
}

export interface HeadEntry extends InGroup {
  type: 'head';
  day: PrayerDay;
  prayer: Prayer;
  mark: PrayerMark;
  noTime: boolean;
  /** Null once the block has ended. */
  freeMin: number | null;
  done: number;
  total: number;
  /** Null if it cannot fold. */
  folded: boolean | null;
  foldKey: string;
}

interface Timed extends InGroup {
  timeZone: string;
  warning: string | undefined;
  grave: boolean;
  /** The running prayer, if the row is shown in its block but began earlier. */
  beganBefore: PrayerWindow | null;
}

export interface TaskEntry extends Timed {
  type: 'task';
  id: string;
  title: string;
  /** Null for a task with no room, and for a restored one. */
  start: Instant | null;
  durationMin: number;
  /** A restored task's own day. */
  fromDate: IsoDate | null;
  done: boolean;
  overdue: boolean;
  appointment: boolean;
  repeats: boolean;
  priority: Priority;
  projectName: string | undefined;
  color: string | undefined;
  steps: number;
  stepsDone: number;
  expanded: boolean;
  /** Set in a past block, which a tick must not fold under the finger. */
  foldKey: string | null;
}

export interface EventEntry extends Timed {
  type: 'event';
  event: CalendarEvent;
}

export interface PracticeEntry extends InGroup {
  type: 'practice';
  practice: Practice;
  dueDate: IsoDate;
  start: Instant;
  timeZone: string;
  state: PracticeDay;
  foldKey: string | null;
}

export interface StepEntry
  extends InGroup, Pick<ChecklistItem, 'id' | 'taskId' | 'text' | 'done'> {
  type: 'step';
}

export interface SlotEntry extends InGroup, Pick<PrayerSlot, 'start'> {
  type: 'slot';
  day: PrayerDay;
  prayer: Prayer;
  /** What moved it, and on which side of that it now lies. */
  obstacle: string;
  side: 'prayAfter' | 'prayBefore';
}

export type Entry =
  | HeadEntry
  | TaskEntry
  | EventEntry
  | PracticeEntry
  | StepEntry
  | SlotEntry
  | (InGroup & {type: 'title'})
  | (InGroup & {type: 'now'});
