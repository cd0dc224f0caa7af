import {mosqueDayId} from '../../domain/prayer/dayCalls';
import {addMonths} from '../../domain/time/dates';
import {create} from '../../model/change';
import type {MosqueDay} from '../../model/mosque';
import type {AppThunk} from '../index';
import {selectToday} from '../selectors';
import {updateSettings} from '../settings/settings';

/** With the running month, at least 59 days ahead. */
const MONTHS_AHEAD = [0, 1, 2];

const isSame = (a: unknown, b: unknown) =>
  JSON.stringify(a) === JSON.stringify(b);
const contentOf = (day?: MosqueDay) => day && [day.timeZone, day.times];

/**
 * Caches the chosen mosque's coming days. Days before today are never stored
 * or replaced, so that past insights stay as they were.
 */
export const refreshMosque =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {api, repository}) => {
    const id = getState().settings.mosque?.id;
    if (!id) {
      return;
    }
    const first = selectToday(getState()).slice(0, 7);
    const [mosque, ...months] = await Promise.all([
      api.getMosque({params: {id}}),
      ...MONTHS_AHEAD.map(ahead =>
        api.getMosqueDays({
          params: {id},
          query: {month: addMonths(first, ahead)},
        }),
      ),
    ]);

    await repository.run(async ({read, commit}) => {
      const today = selectToday(getState());
      const rows = await read.select(
        'mosqueDay',
        'WHERE date >= ? AND mosqueId = ? AND deleted = 0',
        [today, id],
      );
      const cached = new Map(rows.map(row => [row.date, row]));
      await commit(
        months
          .flat()
          .filter(day => day.date >= today)
          .filter(
            day => !isSame(contentOf(day), contentOf(cached.get(day.date))),
          )
          .map(day =>
            create('mosqueDay', {...day, id: mosqueDayId(id, day.date)}),
          ),
      );
    });

    const chosen = getState().settings.mosque;
    if (chosen?.id === id && !isSame(chosen, mosque)) {
      await dispatch(updateSettings({mosque}));
    }
  };
