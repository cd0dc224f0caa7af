import type {Instant} from '../../model/basics';
import type {Tickable} from '../../model/companion';
import type {ScreenRequest} from '../screenRequests';

export const SNOOZE_MIN = 10;

export const BUTTONS = {
  prayer: ['prayed'],
  task: ['done', 'snooze'],
} as const;
export type NoticeButton = (typeof BUTTONS)[Tickable['kind']][number];

export interface LocalNotice {
  /** A later notice with the same id replaces this one. */
  id: string;
  /** Android users can silence each topic by itself. */
  topic: 'prayers' | 'tasks' | 'review' | 'assignments';
  title: string;
  body: string;
  /** What a tap opens. */
  opens: ScreenRequest;
  /** What it reminds of, which decides its buttons. */
  about?: Tickable;
  /** It is withdrawn when another planner is opened. */
  planner?: string | null;
}

export interface TimedNotice extends LocalNotice {
  at: Instant;
  /** The user has put it off, so no plan lists it. */
  snoozed?: boolean;
}

/** Of a notice that it cannot read, the app knows only the id. */
export type HeldNotice = {id: string} & Partial<TimedNotice>;

export interface NoticePermission {
  /** Android says `denied` before the first question too. */
  status: 'granted' | 'denied' | 'unasked' | 'unsupported';
  /** False while Android withholds exact alarms. */
  exact: boolean;
}

export interface Notifier {
  /** False in a browser, which notifies only while the page is open. */
  worksWhenClosed: boolean;
  /** How many notices may wait. */
  capacity: number;
  permission(): Promise<NoticePermission>;
  /** Shows the system's question, if the system still allows one. */
  ask(): Promise<void>;
  /** Shows a notice now. Without permission it does nothing. */
  show(notice: LocalNotice): Promise<void>;
  /** Adds these to the notices that wait. */
  schedule(notices: TimedNotice[]): Promise<void>;
  /** What the system holds: for later, and on the screen. */
  list(): Promise<Record<'waiting' | 'shown', HeldNotice[]>>;
  withdraw(ids: Record<'waiting' | 'shown', string[]>): Promise<void>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?(page: 'notifications' | 'alarms'): Promise<void>;
}

/** Android may report one tap more than once. */
export type NoticeEvent =
  | {type: 'delivered'}
  | {type: 'tapped'; notice: TimedNotice}
  | {type: 'pressed'; notice: TimedNotice; button: NoticeButton};
