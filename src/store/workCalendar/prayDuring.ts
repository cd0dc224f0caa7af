import {patch} from '../../model/change';
import {WORK_CALENDAR_ID, type CalendarEvent} from '../../model/workCalendar';
import {loadEventSeries} from '../../services/db/queries/eventQueries';
import {write} from '../write';

/** Sets "I can pray during this" for an event, or for all of its series. */
export const setPrayDuring = (
  {id, seriesId}: Pick<CalendarEvent, 'id' | 'seriesId'>,
  canPrayDuring: boolean,
  scope: 'one' | 'series',
) =>
  write(async read => {
    if (scope === 'one' || seriesId === null) {
      return [patch('calendarEvent', id, {canPrayDuring})];
    }
    const calendar = await read.find('workCalendar', WORK_CALENDAR_ID);
    const others = (calendar?.prayableSeries ?? []).filter(
      each => each !== seriesId,
    );
    const events = await loadEventSeries(read, seriesId);
    return [
      patch('workCalendar', WORK_CALENDAR_ID, {
        prayableSeries: canPrayDuring ? [...others, seriesId] : others,
      }),
      ...events.map(event => patch('calendarEvent', event.id, {canPrayDuring})),
    ];
  });
