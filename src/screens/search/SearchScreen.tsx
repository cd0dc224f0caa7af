import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {IconButton} from '../../components/basics/IconButton';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {TextField} from '../../components/forms/TextField';
import {List, type ListHandle} from '../../components/lists/List';
import {NO_FILTER, sameFilter} from '../../domain/search/filter';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useReviewSearch,
  useSearchInsideWords,
  useTaskSearch,
} from '../../queries/search';
import {TASK_LIMITS} from '../../model/task';
import {TOUCH, space} from '../../theme';
import {FilterBar} from './FilterBar';
import {
  moreItem,
  renderResult,
  reviewItem,
  taskItems,
  underHeading,
} from './resultItems';

const FIRST_REVIEWS = 5;

export function SearchScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const filtered = !sameFilter(filter, NO_FILTER);
  const tasks = useTaskSearch({text, filter});
  const inside = useSearchInsideWords({text, filter});
  const past = useReviewSearch(filtered ? '' : text, FIRST_REVIEWS);
  const searches = [tasks.live, inside.live, past.live];
  const items = [
    ...taskItems('start', tasks),
    ...underHeading(t('search.insideWords'), taskItems('inside', inside)),
    ...underHeading(t('search.reviews'), [
      ...past.reviews.map(review => reviewItem(review, text)),
      ...moreItem('reviews', past),
    ]),
  ];

  const list = useRef<ListHandle>(null);
  useEffect(() => {
    list.current?.scrollToTop();
  }, [text]);

  const nothing =
    text.trim() === '' && !filtered ? (
      <EmptyState
        icon="magnify"
        title={t('search.noTasksTitle')}
        text={t('search.noTasksText')}>
        <Button
          icon="plus"
          label={t('projects.addTask')}
          onPress={() => navigation.navigate('TaskEditor')}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="magnify"
        title={t('search.noMatchTitle')}
        text={t(filtered ? 'search.noMatchFiltered' : 'search.noMatchText')}
      />
    );

  return (
    <Screen title={t('more.Search')} scrolls={false}>
      <View style={styles.field}>
        <TextField
          hideLabel
          autoFocus
          label={t('search.field')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          maxLength={TASK_LIMITS.title}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {text !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon="close-circle"
              size={20}
              tone="muted"
              label={t('search.clearText')}
              onPress={() => setText('')}
            />
          </View>
        )}
      </View>
      <List
        ref={list}
        items={items}
        keyOf={item => item.key}
        typeOf={item => item.type}
        renderItem={renderResult}
        gap={space.sm}
        header={
          <View style={styles.header}>
            <FilterBar filter={filter} onChange={setFilter} />
            <Pending live={searches.find(each => each.failed) ?? tasks.live} />
          </View>
        }
        empty={searches.every(each => each.current) ? nothing : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {marginHorizontal: space.md, marginVertical: space.xs},
  input: {paddingRight: TOUCH},
  clear: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
  },
  header: {gap: space.sm, paddingVertical: space.sm},
});
