import {CalendarRefusal} from '../../domain/workCalendar/problems';

/** A browser does not say why it failed. Online, it is mostly CORS. */
export function explainSilence(error: unknown): never {
  const isSilent =
    error instanceof CalendarRefusal && error.code === 'unreachable';
  throw isSilent && navigator.onLine ? new CalendarRefusal('blocked') : error;
}
