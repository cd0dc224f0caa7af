import type {Instant} from '../../model/basics';
import type {ScreenRequest} from '../screenRequests';

export interface LocalNotice {
  /** A later notice with the same id replaces this one. */
  id: string;
  /** Android users can silence each topic by itself. */
  topic: 'prayers' | 'review' | 'assignments';
  title: string;
  body: string;
  /** What a tap opens. */
  opens: ScreenRequest;
}

export interface TimedNotice extends LocalNotice {
  at: Instant;
}

export interface NoticePermission {
  /** Android says `denied` before the first question too. */
  status: 'granted' | 'denied' | 'unasked' | 'unsupported';
  /** False while Android withholds exact alarms. */
  exact: boolean;
}

export interface Notifier {
  /** False in a browser, which notifies only while the page is open. */
  worksWhenClosed: boolean;
  permission(): Promise<NoticePermission>;
  /** Shows the system's question, if the system still allows one. */
  ask(): Promise<void>;
  /** Shows a notice now. Without permission it does nothing. */
  show(notice: LocalNotice): Promise<void>;
  /** Makes these the only notices that wait. */
  schedule(notices: TimedNotice[]): Promise<void>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?(page: 'notifications' | 'alarms'): Promise<void>;
}

/** A tap's `key` differs for each showing, and repeats if it is reported again. */
export type NoticeEvent =
  {type: 'delivered'} | {type: 'tapped'; key: string; opens: ScreenRequest};
