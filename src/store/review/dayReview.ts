import {keepBoth} from '../../domain/mergeText';
import type {IsoDate} from '../../model/basics';
import {upsert} from '../../model/change';
import {REVIEW_TEXT_LIMIT} from '../../model/worship';
import type {AppThunk} from '../index';
import {write} from '../write';

export const REVIEW_FIELDS = ['grateful', 'plan'] as const;
export type ReviewField = (typeof REVIEW_FIELDS)[number];

/**
 * Stores one field only, so that another device's edit of the other holds. If
 * the stored text is no longer the one that was `seen`, its new lines are kept
 * under the typed ones. Gives the whole text, or null if it was not stored.
 */
export const saveReviewText =
  (
    date: IsoDate,
    field: ReviewField,
    typed: string,
    seen?: string,
  ): AppThunk<Promise<string | null>> =>
  async dispatch => {
    let text = typed;
    const saved = await dispatch(
      write(async read => {
        const stored = (await read.find('dayReview', date))?.[field] ?? '';
        if (seen !== undefined && stored !== seen.slice(0, REVIEW_TEXT_LIMIT)) {
          text = keepBoth(typed, stored);
        }
        const set = {[field]: text.slice(0, REVIEW_TEXT_LIMIT), deleted: false};
        return [
          upsert('dayReview', {id: date, date, grateful: '', plan: ''}, set),
        ];
      }),
    );
    return saved ? text : null;
  };
