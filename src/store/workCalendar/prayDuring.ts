import {patch} from '../../model/change';
import type {CalendarEvent} from '../../model/workCalendar';
import {loadEventSeries} from '../../services/db/queries/eventQueries';
import {write} from '../write';

/** Sets "I can pray during this" for an event, or for all of its series. */
export const setPrayDuring = (
  {id, seriesId}: Pick<CalendarEvent, 'id' | 'seriesId'>,
  canPrayDuring: boolean,
  scope: 'one' | 'series',
) =>
  write(async read => {
    const [calendar] = await read.all('workCalendar');
    if (scope === 'one' || seriesId === null || !calendar) {
      return [patch('calendarEvent', id, {canPrayDuring})];
    }
    const others = calendar.prayableSeries.filter(each => each !== seriesId);
    const events = await loadEventSeries(read, seriesId);
    return [
      patch('workCalendar', calendar.id, {
        prayableSeries: canPrayDuring ? [...others, seriesId] : others,
      }),
      ...events.map(event => patch('calendarEvent', event.id, {canPrayDuring})),
    ];
  });
