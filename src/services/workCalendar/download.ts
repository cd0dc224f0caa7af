import {
  CalendarRefusal,
  MAX_CALENDAR_BYTES,
} from '../../domain/workCalendar/problems';
import type {CalendarFailure} from '../../model/workCalendar';
import {decodeText} from '../device/textFile';

/** A background run gets about 30 seconds. */
const TIMEOUT_MS = 25_000;

const BY_STATUS: Record<number, CalendarFailure> = {
  401: 'denied',
  403: 'denied',
  404: 'gone',
  410: 'gone',
};

/**
 * Fetches a calendar from the device. It rejects only with a CalendarRefusal,
 * since other errors would carry the address.
 */
export async function downloadCalendar(
  address: string,
  {timeoutMs = TIMEOUT_MS, maxBytes = MAX_CALENDAR_BYTES} = {},
): Promise<string> {
  const {default: axios} = await import('axios');
  const controller = new AbortController();
  let failure: CalendarFailure = 'unreachable';
  const stop = (reason: CalendarFailure) => {
    failure = reason;
    controller.abort();
  };
  const timer = setTimeout(() => stop('timedOut'), timeoutMs);
  const {status, data} = await axios
    .get<ArrayBuffer>(address, {
      responseType: 'arraybuffer',
      withCredentials: false,
      signal: controller.signal,
      validateStatus: () => true,
      onDownloadProgress: ({loaded, total = 0}) =>
        Math.max(loaded, total) > maxBytes && stop('tooLarge'),
    })
    .catch(() => {
      throw new CalendarRefusal(failure);
    })
    .finally(() => clearTimeout(timer));
  if (status !== 200) {
    throw new CalendarRefusal(BY_STATUS[status] ?? 'serverError');
  }
  if (data.byteLength > maxBytes) {
    throw new CalendarRefusal('tooLarge');
  }
  return decodeText(new Uint8Array(data));
}
