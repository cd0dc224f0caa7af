import {mosqueDayId} from '../../domain/prayer/dayCalls';
import {create, remove} from '../../model/change';
import type {MosqueDay} from '../../model/mosque';
import {ApiError} from '../../services/api/apiError';
import {holdToday} from '../day/holdLivedTime';
import type {AppThunk} from '../index';
import {selectToday} from '../selectors';
import {updateSettings} from '../settings/settings';

/** The running month and the next two years. */
const MONTHS = 25;

const isSame = (a: unknown, b: unknown) =>
  JSON.stringify(a) === JSON.stringify(b);
const contentOf = (day?: MosqueDay) => day && [day.timeZone, day.times];

/** Days before today are never stored, replaced or withdrawn. */
const storeDays =
  (id: string, published: MosqueDay[]): AppThunk<Promise<void>> =>
  (_dispatch, getState, {repository}) =>
    repository.run(async ({read, commit}) => {
      const today = selectToday(getState());
      const rows = await read.select(
        'mosqueDay',
        'WHERE date >= ? AND mosqueId = ? AND deleted = 0',
        [today, id],
      );
      const cached = new Map(rows.map(row => [row.date, row]));
      const dates = new Set(published.map(day => day.date));
      const changes = [
        ...published
          .filter(day => day.date >= today)
          .filter(
            day => !isSame(contentOf(day), contentOf(cached.get(day.date))),
          )
          .map(day =>
            create('mosqueDay', {...day, id: mosqueDayId(id, day.date)}),
          ),
        ...rows
          .filter(row => !dates.has(row.date))
          .map(row => remove('mosqueDay', row.id)),
      ];
      if (changes.length > 0) {
        await commit([...(await holdToday(read, getState())), ...changes]);
      }
    });

/** Caches the followed mosque's coming days, and drops those it withdrew. */
export const refreshMosque =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {api}) => {
    const id = getState().settings.mosque?.id;
    if (!id) {
      return;
    }
    const month = selectToday(getState()).slice(0, 7);
    const [mosque, days] = await Promise.all([
      api.getMosque({params: {id}}),
      api.getMosqueDays({params: {id}, query: {month, months: MONTHS}}),
    ]).catch(error => {
      const isRemoved =
        error instanceof ApiError && error.failure === 'notFound';
      return isRemoved
        ? ([null, []] as [null, MosqueDay[]])
        : Promise.reject(error);
    });
    await dispatch(storeDays(id, days));

    const chosen = getState().settings.mosque;
    if (mosque && chosen?.id === id && !isSame(chosen, mosque)) {
      await dispatch(updateSettings({mosque}));
    }
  };
