import {useState} from 'react';
import type {TaskFilter} from '../domain/search/filter';
import type {IsoDate} from '../model/basics';
import {
  PAGE_SIZE,
  searchInsideWords,
  searchReviews,
  searchTasks,
} from '../services/db/queries/searchQueries';
import {loadReviewsBefore} from '../services/db/queries/worshipQueries';
import {selectToday} from '../store/selectors';
import {useLiveQuery, useLiveRows} from './cache/useLiveQuery';
import {useAppSelector} from './useStore';

/** How many results to show. A new search starts at its first page. */
function usePaging(search: readonly unknown[], firstPage: number) {
  const key = JSON.stringify(search);
  const [shown, setShown] = useState({key, limit: firstPage});
  const limit = shown.key === key ? shown.limit : firstPage;
  return {limit, showMore: () => setShown({key, limit: limit + PAGE_SIZE})};
}

function useTaskPages(
  find: typeof searchTasks,
  name: string,
  {text, filter, firstPage = PAGE_SIZE}: TaskSearch,
) {
  const today = useAppSelector(selectToday);
  const hijriShift = useAppSelector(state => state.settings.hijriShift);
  const search = [
    name,
    text,
    JSON.stringify(filter),
    today,
    hijriShift,
  ] as const;
  const {limit, showMore} = usePaging(search, firstPage);
  const live = useLiveQuery(
    [...search, limit],
    ['task', 'checklistItem'],
    read => find(read, {text, filter, today, hijriShift, limit}),
  );
  return {
    live,
    views: live.data?.views ?? [],
    more: live.data?.more ?? false,
    showMore,
  };
}
export type TaskPages = ReturnType<typeof useTaskPages>;

interface TaskSearch {
  text: string;
  filter: TaskFilter;
  firstPage?: number;
}

/** Live results, a page at a time. */
export const useTaskSearch = (search: TaskSearch) =>
  useTaskPages(searchTasks, 'search', search);

export const useSearchInsideWords = (search: TaskSearch) =>
  useTaskPages(searchInsideWords, 'searchInside', search);

/** Without text it lists the reviews before a date, if one is given. */
export function useReviewSearch(
  text: string,
  firstPage: number,
  before?: IsoDate,
) {
  const search = ['searchReviews', text, before ?? ''] as const;
  const {limit, showMore} = usePaging(search, firstPage);
  const live = useLiveQuery([...search, limit], ['dayReview'], read =>
    before && text.trim() === ''
      ? loadReviewsBefore(read, before, limit + 1)
      : searchReviews(read, text, limit + 1),
  );
  const found = live.data ?? [];
  return {
    live,
    reviews: found.slice(0, limit),
    more: found.length > limit,
    showMore,
  };
}

export const useSavedFilterRows = () =>
  useLiveRows(['savedFilters'], ['savedFilter'], async read => ({
    savedFilter: await read.all('savedFilter'),
  }));
