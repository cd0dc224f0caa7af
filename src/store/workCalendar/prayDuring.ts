import {patch, type Change} from '../../model/change';
import type {CalendarEvent} from '../../model/workCalendar';
import type {Reader} from '../../services/db/engine/reader';
import {loadEventSeries} from '../../services/db/queries/eventQueries';
import {holdLivedTime} from '../day/holdLivedTime';
import type {AppThunk} from '../index';
import {write} from '../write';

/** The calendar remembers it for the occurrences that a refresh brings. */
async function seriesChanges(
  read: Reader,
  seriesId: string,
  canPrayDuring: boolean,
): Promise<Change[]> {
  const calendars = await read.all('workCalendar');
  const events = await loadEventSeries(read, seriesId);
  return [
    ...calendars.map(({id, prayableSeries}) => {
      const others = prayableSeries.filter(each => each !== seriesId);
      return patch('workCalendar', id, {
        prayableSeries: canPrayDuring ? [...others, seriesId] : others,
      });
    }),
    ...events.map(({id}) => patch('calendarEvent', id, {canPrayDuring})),
  ];
}

/** Sets "I can pray during this" for an event, or for all of its series. */
export const setPrayDuring =
  (
    {id, seriesId}: Pick<CalendarEvent, 'id' | 'seriesId'>,
    canPrayDuring: boolean,
    scope: 'one' | 'series',
  ): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(
      write(async read => {
        const changes =
          scope === 'series' && seriesId !== null
            ? await seriesChanges(read, seriesId, canPrayDuring)
            : [patch('calendarEvent', id, {canPrayDuring})];
        return holdLivedTime(read, getState(), changes);
      }),
    );
