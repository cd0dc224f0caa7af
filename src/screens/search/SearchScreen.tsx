import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {IconButton} from '../../components/basics/IconButton';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {TextField} from '../../components/forms/TextField';
import {useResultRow} from '../../components/lists/useResultRow';
import {NO_FILTER, sameFilter} from '../../domain/search/filter';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTaskSearch} from '../../queries/search';
import {TASK_LIMITS} from '../../model/task';
import {TOUCH, space} from '../../theme';
import {FilterBar} from './FilterBar';

export function SearchScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const resultRow = useResultRow();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const {live, views, more, showMore} = useTaskSearch(text, filter);
  const filtered = !sameFilter(filter, NO_FILTER);

  const list = useRef<ScrollView>(null);
  useEffect(() => {
    list.current?.scrollTo({y: 0, animated: false});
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
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}>
        <FilterBar filter={filter} onChange={setFilter} />
        <Pending live={live} />
        {views.map(resultRow)}
        {live.data && views.length === 0 && !more && nothing}
        {more && (
          <Button look="plain" label={t('search.more')} onPress={showMore} />
        )}
      </ScrollView>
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
  list: {
    gap: space.sm,
    padding: space.md,
    paddingTop: space.sm,
    // Room for the last row to clear a toast.
    paddingBottom: 140,
  },
});
