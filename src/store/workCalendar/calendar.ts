import {
  CalendarRefusal,
  type EventProblem,
} from '../../domain/workCalendar/problems';
import {patch, remove} from '../../model/change';
import {
  MAX_EVENT_TITLE,
  type CalendarFailure,
  type WorkCalendar,
} from '../../model/workCalendar';
import {
  ERASE_ALL_EVENTS,
  loadEventsAfter,
} from '../../services/db/queries/eventQueries';
import {
  addressKey,
  withoutAddresses,
} from '../../services/workCalendar/addresses';
import {holdLivedTime} from '../day/holdLivedTime';
import type {AppThunk} from '../index';
import {readEvents, storeCalendar} from './storeCalendar';

export type CalendarOutcome =
  {count: number; problems: EventProblem[]} | {failure: CalendarFailure};

const currentCalendar =
  (): AppThunk<Promise<WorkCalendar | undefined>> =>
  async (_dispatch, _getState, {repository}) =>
    (await repository.read(read => read.all('workCalendar')))[0];

/** Any other error is the device's own, such as a full disk. */
function asFailure(error: unknown) {
  if (error instanceof CalendarRefusal) {
    return {failure: error.code};
  }
  throw error;
}

/** Each new source gets a new id, so a late reply for the old one is dropped. */
const replaceCalendar =
  (
    text: string,
    source: {fileName: string} | {address: string},
  ): AppThunk<Promise<CalendarOutcome>> =>
  async (dispatch, _getState, {calendarFeed, newId}) => {
    const {secrets} = calendarFeed;
    const reading = await dispatch(readEvents(text));
    const before = await dispatch(currentCalendar());
    const id = newId();
    const subscribed = 'address' in source;
    const name = reading.name || (subscribed ? '' : source.fileName);
    if (subscribed) {
      await secrets.setItem(addressKey(id), source.address);
    }
    await withoutAddresses(
      calendarFeed,
      before?.subscribed ? [before.id] : [],
      () =>
        dispatch(
          storeCalendar(
            {...reading, name: name.slice(0, MAX_EVENT_TITLE)},
            {id, subscribed},
          ),
        ),
    ).catch(async error => {
      await secrets.removeItem(addressKey(id));
      throw error;
    });
    return {count: reading.events.length, problems: reading.problems};
  };

/** A calendar that is refused leaves the stored one as it is. */
export const importCalendar =
  (fileName: string, text: string): AppThunk<Promise<CalendarOutcome>> =>
  dispatch =>
    dispatch(replaceCalendar(text, {fileName})).catch(asFailure);

export const subscribeToCalendar =
  (address: string): AppThunk<Promise<CalendarOutcome>> =>
  (dispatch, _getState, {calendarFeed}) =>
    calendarFeed
      .download(address)
      .then(text => dispatch(replaceCalendar(text, {address})))
      .catch(asFailure);

const fetchAgain =
  (id: string): AppThunk<Promise<CalendarOutcome>> =>
  async (dispatch, _getState, {calendarFeed}) => {
    const address = await calendarFeed.secrets.getItem(addressKey(id));
    if (!address) {
      return {failure: 'noAddress'};
    }
    const text = await calendarFeed.download(address);
    const reading = await dispatch(readEvents(text));
    await dispatch(
      storeCalendar(reading, {id, subscribed: true}, now => now?.id === id),
    );
    return {count: reading.events.length, problems: reading.problems};
  };

/** Fetches the subscription, if there is one. A failure keeps the events. */
export const refreshCalendar =
  (): AppThunk<Promise<CalendarOutcome | undefined>> =>
  async (dispatch, _getState, {repository}) => {
    const calendar = await dispatch(currentCalendar());
    if (!calendar?.subscribed) {
      return undefined;
    }
    const outcome = await dispatch(fetchAgain(calendar.id)).catch(asFailure);
    if ('failure' in outcome && outcome.failure !== calendar.failure) {
      await repository.run(({commit}) =>
        commit([patch('workCalendar', calendar.id, outcome)]),
      );
    }
    return outcome;
  };

export const removeCalendar =
  ({id, subscribed}: WorkCalendar): AppThunk<Promise<void>> =>
  (_dispatch, getState, {repository, calendarFeed}) =>
    withoutAddresses(calendarFeed, subscribed ? [id] : [], () =>
      repository.run(async ({read, commit}) => {
        const notice = await loadEventsAfter(read, '', 1);
        const changes = [
          patch('workCalendar', id, {deleted: true, name: ''}),
          ...notice.map(event => remove('calendarEvent', event.id)),
        ];
        await commit(await holdLivedTime(read, getState(), changes), [
          ERASE_ALL_EVENTS,
        ]);
      }),
    );
