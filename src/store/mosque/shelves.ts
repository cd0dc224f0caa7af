import {addMonths} from '../../domain/time/dates';
import type {Draft} from '../../domain/timetable/cells';
import {draftOf} from '../../domain/timetable/readDraft';
import {pickDays} from '../../domain/timetable/tableEdit';
import {MAX_DAYS_AT_ONCE} from '../../model/api/mosques';
import {FIRST_DATE, type IsoDate} from '../../model/basics';
import {
  timetableDaySchema,
  type Mosque,
  type SheetDay,
} from '../../model/mosque';
import type {OwnTimes} from '../../model/ownTimes';
import {inChunks} from '../../services/db/engine/database';
import {keptTableKey} from '../../services/keptTables';
import type {AppThunk} from '../index';
import {selectToday, selectUserId} from '../selectors';
import {refreshMosque} from './cache';
import {storeOwnDays} from './ownTimes';

/** Where a timetable is published: on the server, or on this device alone. */
export interface Shelf {
  isOwn: boolean;
  /** The first date that can be changed. */
  since: IsoDate;
  /** Where its unpublished changes are kept. */
  storageKey: string;
  mosque(): Promise<Mosque>;
  read(months: string[]): Promise<Draft>;
  write(days: SheetDay[], withdrawn: IsoDate[]): Promise<unknown>;
}

const inMonths = (draft: Draft, months: string[]) =>
  pickDays(draft, date => months.includes(date.slice(0, 7)));

const serverShelf =
  (id: string): AppThunk<Shelf> =>
  (dispatch, getState, {api}) => ({
    isOwn: false,
    since: FIRST_DATE,
    storageKey: keptTableKey(selectUserId(getState()), id),
    mosque: () => api.getMosque({params: {id}}),
    async read(months) {
      const replies = [...months]
        .sort()
        .reduce<string[]>(
          // One request brings a year.
          (starts, month) =>
            month < addMonths(starts.at(-1) ?? '1000-01', 12)
              ? starts
              : [...starts, month],
          [],
        )
        .map(month =>
          api.getMosqueDays({params: {id}, query: {month, months: 12}}),
        );
      const days = (await Promise.all(replies)).flat();
      return inMonths(draftOf(days.map(day => day.times)), months);
    },
    async write(days, withdrawn) {
      const params = {id};
      const whole = timetableDaySchema.array().parse(days);
      for (const chunk of inChunks(whole, MAX_DAYS_AT_ONCE)) {
        await api.publishMosqueDays({params, body: {days: chunk}});
      }
      for (const chunk of inChunks(withdrawn, MAX_DAYS_AT_ONCE)) {
        await api.publishMosqueDays({
          params,
          body: {days: [], withdrawn: chunk},
        });
      }
      // A failure here is made up for by the next refresh.
      dispatch(refreshMosque()).catch(() => undefined);
    },
  });

const ownShelf =
  (own: OwnTimes): AppThunk<Shelf> =>
  (dispatch, getState, {repository}) => {
    const {id, place} = own;
    const since = selectToday(getState());
    const {cityLabel: city, ...site} = place;
    return {
      isOwn: true,
      since,
      storageKey: keptTableKey(id),
      mosque: async () => ({id, name: city, city, ...site, publishedAt: null}),
      async read(months) {
        const days = await repository.read(read =>
          read.select(
            'mosqueDay',
            'WHERE date >= ? AND mosqueId = ? AND deleted = 0',
            [since, id],
          ),
        );
        return inMonths(draftOf(days.map(day => day.times)), months);
      },
      write: (days, withdrawn) => dispatch(storeOwnDays(own, days, withdrawn)),
    };
  };

/** `id` is a mosque's, or that of the user's own times. */
export const shelfOf =
  (id: string): AppThunk<Shelf> =>
  (dispatch, getState) => {
    const {ownTimes} = getState().settings;
    return dispatch(ownTimes?.id === id ? ownShelf(ownTimes) : serverShelf(id));
  };
