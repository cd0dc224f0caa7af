import type {IsoDate} from '../model/basics';
import {loadReviewsBefore} from '../services/db/queries/worshipQueries';
import {useLiveQuery, useLiveRows} from './cache/useLiveQuery';

export const useReviewRows = (date: IsoDate) =>
  useLiveRows(['review', date], ['dayReview'], async read => ({
    dayReview: await read.selectIn('dayReview', 'id', [date]),
  }));

export const useReviewsBefore = (before: IsoDate, limit: number) =>
  useLiveQuery(['reviewsBefore', before, limit], ['dayReview'], read =>
    loadReviewsBefore(read, before, limit),
  );
