import {
  HEARTBEAT_MS,
  STREAM_URL,
  type Assignment,
  type StreamEvent,
} from '../../model/api/notices';
import {reportUnlessOffline} from '../api/apiError';
import {backoffMs, startTimer, type Timer} from '../api/backoff';
import type {Api, ApiOptions} from '../api/createApi';
import {
  createEventReader,
  openXhrStream,
  type OpenStream,
} from '../api/eventStream';
import {createLocalPush, type Push} from './push';

export interface PushOptions extends Pick<ApiOptions, 'address' | 'token'> {
  api: Pick<Api, 'registerDevice' | 'listNotices' | 'confirmNotices'>;
  /** Called when the server may have something to pull. */
  onChanged(): void;
  openStream?: OpenStream;
  timer?: Timer;
}

const SILENCE_MS = 2.5 * HEARTBEAT_MS;

/**
 * Holds a stream open while the app runs. The server keeps each notice until
 * the handlers have had it, so a closed app gets it when it next opens.
 */
export function createServerPush(options: PushOptions): Push & {
  /** Asks once for the notices that wait, with no stream. */
  fetchNotices(): Promise<void>;
} {
  const {api, openStream = openXhrStream, timer = startTimer} = options;
  const local = createLocalPush();
  let attempt = 0;
  let failures = 0;
  let close: (() => void) | undefined;
  let cancelTimer: (() => void) | undefined;

  function disconnect() {
    attempt++;
    close?.();
    cancelTimer?.();
  }

  function retry() {
    disconnect();
    cancelTimer = timer(registerDevice, backoffMs(++failures));
  }

  function expectText() {
    cancelTimer?.();
    cancelTimer = timer(retry, SILENCE_MS);
  }

  async function deliver(notice: Assignment) {
    await local.fire(notice);
    await api.confirmNotices({body: {ids: [notice.id]}});
  }

  async function fetchNotices() {
    for (const notice of await api.listNotices({})) {
      await deliver(notice);
    }
  }

  async function handle(event: StreamEvent) {
    failures = 0;
    if (event.type === 'changed') {
      options.onChanged();
    } else {
      await deliver(event.notice);
    }
  }

  /** Connects anew, or only disconnects if nobody is signed in. */
  async function registerDevice() {
    disconnect();
    const [token, mine] = [options.token(), attempt];
    if (!token) {
      return;
    }
    const registered = await api.registerDevice({}).catch(() => undefined);
    if (mine !== attempt) {
      return;
    }
    if (!registered) {
      retry();
      return;
    }
    const readEvents = createEventReader();
    expectText();
    close = openStream({
      url: options.address() + STREAM_URL,
      token,
      onEnd: retry,
      onText: text => {
        expectText();
        // An unconfirmed notice comes again with the next stream.
        readEvents(text).forEach(event =>
          handle(event).catch(error => reportUnlessOffline('notices', error)),
        );
      },
    });
  }

  return {registerDevice, fetchNotices, onAssignment: local.onAssignment};
}
