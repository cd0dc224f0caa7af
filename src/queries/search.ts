import {useState} from 'react';
import type {TaskFilter} from '../domain/search/filter';
import {PAGE_SIZE, searchTasks} from '../services/db/queries/searchQueries';
import {selectToday} from '../store/selectors';
import {useLiveQuery, useLiveRows} from './cache/useLiveQuery';
import {useAppSelector} from './useStore';

/** Live results, a page at a time. A new search starts at its first page. */
export function useTaskSearch(
  text: string,
  filter: TaskFilter,
  firstPage = PAGE_SIZE,
) {
  const today = useAppSelector(selectToday);
  const search = JSON.stringify([text, filter, today]);
  const [shown, setShown] = useState({search, limit: firstPage});
  const limit = shown.search === search ? shown.limit : firstPage;
  const live = useLiveQuery(
    ['search', search, limit],
    ['task', 'checklistItem'],
    read => searchTasks(read, {text, filter, today, limit}),
  );
  const more = live.data?.more ?? false;
  return {
    live,
    views: live.data?.views ?? [],
    more,
    showMore() {
      if (more && live.current) {
        setShown({search, limit: limit + PAGE_SIZE});
      }
    },
  };
}

export const useSavedFilterRows = () =>
  useLiveRows(['savedFilters'], ['savedFilter'], async read => ({
    savedFilter: await read.all('savedFilter'),
  }));
