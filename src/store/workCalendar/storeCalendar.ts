import {addDays} from '../../domain/time/dates';
import {instantOf} from '../../domain/time/zones';
import {mergeEvents} from '../../domain/workCalendar/mergeEvents';
import type {CalendarReading} from '../../domain/workCalendar/readCalendar';
import {FIRST_DATE, LAST_DATE} from '../../model/basics';
import {create, remove} from '../../model/change';
import type {CalendarEvent, WorkCalendar} from '../../model/workCalendar';
import {inChunks, type Statement} from '../../services/db/engine/database';
import type {Repository} from '../../services/db/engine/repository';
import {
  eraseEvents,
  loadEventsAfter,
  putEvents,
} from '../../services/db/queries/eventQueries';
import {inSlices} from '../../services/workCalendar/inSlices';
import {holdLivedTime} from '../day/holdLivedTime';
import type {AppThunk} from '../index';
import {selectTimeZone, selectToday} from '../selectors';

const PAGE = 1000;
const REPEAT_DAYS = {back: 366, ahead: 731};

/** Reads a calendar's text without holding up the screen. */
export const readEvents =
  (text: string): AppThunk<Promise<CalendarReading>> =>
  async (_dispatch, getState, {lull}) => {
    const {readCalendarInSteps} =
      await import('../../domain/workCalendar/readCalendar');
    const today = selectToday(getState());
    return inSlices(
      readCalendarInSteps(text, {
        from: addDays(FIRST_DATE, 1),
        to: addDays(LAST_DATE, -1),
        timeZone: selectTimeZone(getState()),
        repeats: {
          from: addDays(today, -REPEAT_DAYS.back),
          to: addDays(today, REPEAT_DAYS.ahead),
        },
      }),
      lull,
    );
  };

/** A page at a time, so that the screens' reads get their turn. */
async function storedEvents(repository: Repository) {
  const events = new Map<string, CalendarEvent>();
  for (let after: string | undefined = ''; after !== undefined;) {
    const id: string = after;
    const page = await repository.read(read => loadEventsAfter(read, id, PAGE));
    page.forEach(event => events.set(event.id, event));
    after = page[PAGE - 1]?.id;
  }
  return events;
}

function* statementsFor(put: CalendarEvent[], erase: string[]) {
  const statements: Statement[] = eraseEvents(erase);
  for (const chunk of inChunks(put, PAGE)) {
    statements.push(...putEvents(chunk));
    yield;
  }
  return statements;
}

const replaceStored =
  (
    {name, events, problems}: CalendarReading,
    {id, subscribed}: Pick<WorkCalendar, 'id' | 'subscribed'>,
    /** Whether it is still wanted, given the calendar as it now stands. */
    isWanted: (current?: WorkCalendar) => boolean = () => true,
  ): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {repository, now, lull}) => {
    const [before] = await repository.read(read => read.all('workCalendar'));
    const timeZone = selectTimeZone(getState());
    const {put, erase} = await inSlices(
      mergeEvents(await storedEvents(repository), events, {
        prayableSeries: before?.prayableSeries ?? [],
        livedUntil: instantOf(selectToday(getState()), '00:00', timeZone),
      }),
      lull,
    );
    // Too many rows go past the writer to make each a change. One of them is
    // one as well, which tells the screens to read events again.
    const notice = [
      ...put.slice(0, 1).map(event => create('calendarEvent', event)),
      ...erase.slice(0, 1).map(gone => remove('calendarEvent', gone)),
    ];
    const statements = await inSlices(statementsFor(put, erase), lull);

    await repository.run(async ({read, commit}) => {
      const [current] = await read.all('workCalendar');
      if (isWanted(current)) {
        const calendar = create('workCalendar', {
          id,
          name,
          subscribed,
          readAt: now(),
          failure: null,
          doubts: problems.length,
          prayableSeries: current?.prayableSeries ?? [],
        });
        const replaced =
          current && current.id !== id
            ? [remove('workCalendar', current.id)]
            : [];
        const changes = [calendar, ...replaced, ...notice];
        await commit(
          await holdLivedTime(read, getState(), changes),
          statements,
        );
      }
    });
  };

/** Each is worked out from the stored events, so it must wait for the last. */
const storing = new WeakMap<Repository, Promise<unknown>>();

/** Puts a reading in place of the stored calendar, in one batch. */
export const storeCalendar =
  (...args: Parameters<typeof replaceStored>): AppThunk<Promise<void>> =>
  (dispatch, _getState, {repository}) => {
    const run = () => dispatch(replaceStored(...args));
    const stored = (storing.get(repository) ?? Promise.resolve()).then(
      run,
      run,
    );
    storing.set(repository, stored);
    return stored;
  };
