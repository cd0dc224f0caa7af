import type {IsoDate} from '../model/basics';
import {useLiveRows} from './cache/useLiveQuery';

export const useReviewRows = (date: IsoDate) =>
  useLiveRows(['review', date], ['dayReview'], async read => ({
    dayReview: await read.selectIn('dayReview', 'id', [date]),
  }));
