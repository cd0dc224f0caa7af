import {Button} from '../../components/basics/Button';
import {Section} from '../../components/layout/Section';
import type {ListedTask} from '../../domain/tasks/listedTask';
import {useTranslation} from '../../i18n/useTranslation';
import type {DayReview} from '../../model/worship';
import type {TaskPages} from '../../queries/search';
import {PastReviewCard} from '../review/PastReviewCard';
import {ResultRow} from './ResultRow';

/** A row of a list of results. */
export type ResultItem = {key: string} & (
  | {type: 'task'; view: ListedTask}
  | {type: 'review'; review: DayReview; searched: string}
  | {type: 'heading'; title: string}
  | {type: 'more'; onPress(): void}
);

export const moreItem = (
  list: string,
  {more, showMore}: Pick<TaskPages, 'more' | 'showMore'>,
): ResultItem[] =>
  more ? [{type: 'more', key: `${list}/more`, onPress: showMore}] : [];

export const taskItems = (list: string, pages: TaskPages): ResultItem[] => [
  ...pages.views.map(view => ({
    type: 'task' as const,
    key: `${list}/${view.task.id}`,
    view,
  })),
  ...moreItem(list, pages),
];

export const reviewItem = (
  review: DayReview,
  searched: string,
): ResultItem => ({
  type: 'review',
  key: `review/${review.id}`,
  review,
  searched,
});

export const underHeading = (
  title: string,
  items: ResultItem[],
): ResultItem[] =>
  items.length > 0 ? [{type: 'heading', key: title, title}, ...items] : [];

function ShowMore({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  return <Button look="plain" label={t('search.more')} onPress={onPress} />;
}

export function renderResult(item: ResultItem) {
  switch (item.type) {
    case 'task':
      return <ResultRow view={item.view} />;
    case 'review':
      return <PastReviewCard review={item.review} searched={item.searched} />;
    case 'heading':
      return <Section title={item.title}>{null}</Section>;
    case 'more':
      return <ShowMore onPress={item.onPress} />;
  }
}
