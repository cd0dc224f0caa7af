import {z} from 'zod';
import {
  checkMonth,
  changesIn,
  rebaseEdit,
  type MonthEdit,
} from '../../domain/timetable/monthEdit';
import {draftOf} from '../../domain/timetable/readDraft';
import {i18n} from '../../i18n';
import {mosqueSchema, type Mosque} from '../../model/mosque';
import {ApiError} from '../../services/api/apiError';
import type {Api} from '../../services/api/createApi';
import type {AppThunk} from '../index';
import {selectUserId} from '../selectors';
import {showToast} from '../toast/slice';
import {refreshMosque} from './cache';

/** One month of one mosque, as its admin has it. */
export interface OpenMonth extends MonthEdit {
  mosque: Mosque;
  month: string;
}

const draftSchema = z.record(z.string(), z.record(z.string(), z.string()));
const keptSchema = z.object({
  mosque: mosqueSchema,
  month: z.string(),
  published: draftSchema,
  draft: draftSchema,
});

const keyOf =
  (mosqueId: string, month: string): AppThunk<string> =>
  (_dispatch, getState) =>
    `timetable/${selectUserId(getState())}/${mosqueId}/${month}`;

async function fetchPublished(api: Api, id: string, month: string) {
  const days = await api.getMosqueDays({params: {id}, query: {month}});
  return draftOf(days.map(day => day.times));
}

/** The published month under the changes kept here, or offline those alone. */
export const openMonth =
  (id: string, month: string): AppThunk<Promise<OpenMonth>> =>
  async (dispatch, _getState, {api, storage}) => {
    const stored = await storage.getItem(dispatch(keyOf(id, month)));
    const kept = keptSchema.safeParse(JSON.parse(stored ?? 'null')).data;
    try {
      const [mosque, published] = await Promise.all([
        api.getMosque({params: {id}}),
        fetchPublished(api, id, month),
      ]);
      const edit = kept ?? {published, draft: published};
      return {mosque, month, ...rebaseEdit(edit, published)};
    } catch (error) {
      if (kept) {
        return kept;
      }
      throw error;
    }
  };

/** Keeps unpublished changes on the device, through a kill. */
export const keepMonth =
  (open: OpenMonth): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {storage}) => {
    const key = dispatch(keyOf(open.mosque.id, open.month));
    try {
      await (Object.keys(changesIn(open)).length > 0
        ? storage.setItem(key, JSON.stringify(open))
        : storage.removeItem(key));
    } catch {
      dispatch(showToast({text: i18n.t('timetable.notKept'), isError: true}));
    }
  };

/**
 * Sends the changed cells on top of what is published now, so that another
 * admin's changes to other cells stay. Gives the month as published.
 */
export const publishMonth =
  (open: OpenMonth): AppThunk<Promise<OpenMonth>> =>
  async (dispatch, _getState, {api}) => {
    const {month, published} = open;
    const {id} = open.mosque;
    const latest = rebaseEdit(
      {published, draft: checkMonth(open, open.mosque).tidy},
      await fetchPublished(api, id, month),
    );
    const {changedDays: days, errors, tidy} = checkMonth(latest, open.mosque);
    if (errors.length > 0) {
      throw new ApiError('impossibleTimes');
    }
    const mosque =
      days.length > 0
        ? await api.publishMosqueDays({params: {id}, body: {days}})
        : open.mosque;
    // A failure here is made up for by the next refresh.
    dispatch(refreshMosque()).catch(() => undefined);
    return {mosque, month, published: tidy, draft: tidy};
  };
