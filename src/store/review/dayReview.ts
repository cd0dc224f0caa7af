import type {IsoDate} from '../../model/basics';
import {upsert} from '../../model/change';
import {REVIEW_TEXT_LIMIT} from '../../model/worship';
import {write} from '../write';

export const REVIEW_FIELDS = ['grateful', 'plan'] as const;
export type ReviewField = (typeof REVIEW_FIELDS)[number];

/** Stores one field only, so that another device's edit of the other holds. */
export const saveReviewText = (
  date: IsoDate,
  field: ReviewField,
  text: string,
) =>
  write([
    upsert(
      'dayReview',
      {id: date, date, grateful: '', plan: ''},
      {[field]: text.slice(0, REVIEW_TEXT_LIMIT), deleted: false},
    ),
  ]);
