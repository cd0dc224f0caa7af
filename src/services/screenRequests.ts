import type {PremiumFeature} from '../domain/access';
import type {IsoDate} from '../model/basics';

/** A screen that something outside the screens, like a notification, opens. */
export type ScreenRequest =
  | {screen: 'Today' | 'Review'; date: IsoDate}
  | {screen: 'TaskEditor'; taskId: string}
  | {screen: 'Paywall'; feature: PremiumFeature};

let waiting: ScreenRequest | null = null;
let open: ((request: ScreenRequest) => void) | null = null;

/** Opens the screen now, or as soon as navigation is ready. */
export function requestScreen(request: ScreenRequest): void {
  waiting = open ? null : request;
  open?.(request);
}

export function serveScreenRequests(handler: (request: ScreenRequest) => void) {
  open = handler;
  if (waiting) {
    requestScreen(waiting);
  }
  return () => {
    open = null;
  };
}
