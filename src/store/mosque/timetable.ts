import {z} from 'zod';
import {mergeDrafts, type Draft} from '../../domain/timetable/cells';
import {
  changesIn,
  checkTable,
  monthsOf,
  pickDays,
  pickEdit,
  rebaseEdit,
  withMissingAdhans,
  type TableEdit,
} from '../../domain/timetable/tableEdit';
import {i18n} from '../../i18n';
import type {IsoDate} from '../../model/basics';
import {mosqueSchema, type Mosque} from '../../model/mosque';
import {ApiError} from '../../services/api/apiError';
import type {KeyValueStore} from '../../services/core';
import {reportError} from '../../services/errorLog';
import type {AppThunk} from '../index';
import {showToast} from '../toast/slice';
import {selectStandIn} from './ownTimes';
import {shelfOf} from './shelves';

/** A timetable in the editor: the open month, and all that have changes. */
export interface OpenTable extends TableEdit {
  mosque: Mosque;
  isOwn: boolean;
  /** The first date that can be changed. */
  since: IsoDate;
  months: string[];
}

const draftSchema = z.record(z.string(), z.record(z.string(), z.string()));
const keptSchema = z.object({
  mosque: mosqueSchema,
  month: z.string(),
  published: draftSchema,
  draft: draftSchema,
});

async function readKept(storage: KeyValueStore, key: string, open: string) {
  const json = async (name: string): Promise<unknown> =>
    JSON.parse((await storage.getItem(`${key}/${name}`)) ?? 'null');
  const changed = z.array(z.string()).safeParse(await json('months')).data;
  const months = [...new Set([open, ...(changed ?? [])])];
  const kept = await Promise.all(months.map(json));
  return kept.flatMap(each => keptSchema.safeParse(each).data ?? []);
}

/** What is published under the changes kept here, or offline those alone. */
export const openTable =
  (id: string, month: string): AppThunk<Promise<OpenTable>> =>
  async (dispatch, _getState, {storage}) => {
    const shelf = dispatch(shelfOf(id));
    const {isOwn, since} = shelf;
    const kept = await readKept(storage, shelf.storageKey, month);
    const months = [...new Set([month, ...kept.map(each => each.month)])];
    const edit = pickEdit(
      {
        published: Object.assign({}, ...kept.map(each => each.published)),
        draft: Object.assign({}, ...kept.map(each => each.draft)),
      },
      date => date >= since,
    );
    try {
      const [mosque, published] = await Promise.all([
        shelf.mosque(),
        shelf.read(months),
      ]);
      return {mosque, isOwn, since, months, ...rebaseEdit(edit, published)};
    } catch (error) {
      const mosque = kept.find(each => each.month === month)?.mosque;
      if (mosque) {
        return {mosque, isOwn, since, months, ...edit};
      }
      throw error;
    }
  };

/** Lays cells of any months over the table. */
export const addCells =
  (open: OpenTable, cells: Draft): AppThunk<Promise<OpenTable>> =>
  async (dispatch, getState) => {
    const wanted = pickDays(
      open.isOwn ? withMissingAdhans(cells, selectStandIn(getState())) : cells,
      date => date >= open.since,
    );
    const added = monthsOf(wanted).filter(each => !open.months.includes(each));
    // Offline they start empty, and publishing lays them over what is there.
    const more = await dispatch(shelfOf(open.mosque.id))
      .read(added)
      .catch(() => ({}));
    return {
      ...open,
      months: [...open.months, ...added],
      published: {...open.published, ...more},
      draft: mergeDrafts({...open.draft, ...more}, wanted),
    };
  };

/** Keeps the unpublished changes of these months on the device, through a kill. */
export const keepTable =
  (open: OpenTable, months = open.months): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {storage}) => {
    const {mosque} = open;
    const {storageKey} = dispatch(shelfOf(mosque.id));
    const changed = monthsOf(changesIn(open));
    const keep = (name: string, value: object | false) =>
      value
        ? storage.setItem(`${storageKey}/${name}`, JSON.stringify(value))
        : storage.removeItem(`${storageKey}/${name}`);
    try {
      await Promise.all([
        keep('months', changed.length > 0 && changed),
        ...months.map(month => {
          const edit = pickEdit(open, date => date.startsWith(month));
          return keep(
            month,
            changed.includes(month) && {mosque, month, ...edit},
          );
        }),
      ]);
    } catch (error) {
      reportError('keep timetable', error);
      dispatch(showToast({text: i18n.t('timetable.notKept'), isError: true}));
    }
  };

const check =
  (
    open: OpenTable,
    edit: TableEdit = open,
  ): AppThunk<ReturnType<typeof checkTable>> =>
  (_dispatch, getState) =>
    checkTable(
      edit,
      open.mosque,
      open.isOwn ? selectStandIn(getState()) : undefined,
    );

/**
 * Sends the changed cells on top of what is published now, so that another
 * admin's changes to other cells stay. Gives the table as published.
 */
export const publishTable =
  (open: OpenTable): AppThunk<Promise<OpenTable>> =>
  async dispatch => {
    const shelf = dispatch(shelfOf(open.mosque.id));
    const own = dispatch(check(open));
    const latest = rebaseEdit(
      {published: open.published, draft: own.tidy},
      await shelf.read(open.months),
    );
    const draft = pickDays(latest.draft, date => !own.withdrawn.includes(date));
    const {changedDays, withdrawn, errors, tidy} = dispatch(
      check(open, {...latest, draft}),
    );
    if (errors.length > 0) {
      throw new ApiError('impossibleTimes');
    }
    await shelf.write(changedDays, withdrawn);
    return {...open, published: tidy, draft: tidy};
  };

/**
 * Puts a sheet's sound days to use at once. Those with an error wait in the
 * table as unsaved changes. Gives the number of the first, and the others.
 */
export const importSoundDays =
  (
    id: string,
    month: string,
    cells: Draft,
  ): AppThunk<Promise<{count: number; flawed: IsoDate[]}>> =>
  async dispatch => {
    const open = await dispatch(
      addCells(await dispatch(openTable(id, month)), cells),
    );
    const {errors, changedDays, tidy} = dispatch(check(open));
    const flawed = [...new Set(errors.map(error => error.date))];
    const isSound = (date: IsoDate) =>
      !!cells[date] && date >= open.since && !flawed.includes(date);
    await dispatch(shelfOf(id)).write(
      changedDays.filter(day => isSound(day.date)),
      [],
    );
    const sound = pickDays(tidy, isSound);
    await dispatch(
      keepTable({
        ...open,
        published: {...open.published, ...sound},
        draft: {...open.draft, ...sound},
      }),
    );
    return {count: Object.keys(sound).length, flawed};
  };
