import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {IconButton} from '../../components/basics/IconButton';
import {List} from '../../components/lists/List';
import {ListRow} from '../../components/lists/ListRow';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {usePractices, useTimingWords} from '../../queries/practices';
import type {Practice} from '../../model/worship';
import {space} from '../../theme';
import {WEEK_WIDTH} from './DayMark';
import {PauseBanner, PauseRow} from './PauseControls';
import {PauseList} from './PauseList';
import {PracticeCard} from './PracticeCard';
import {Starters} from './Starters';

interface PracticeItem {
  practice: Practice;
  /** Whether it is the first of the stopped ones. */
  first: boolean;
}

function StoppedPractice({practice, first}: PracticeItem) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const timingWords = useTimingWords();
  const row = (
    <ListRow
      title={practice.name}
      detail={timingWords(practice)}
      onPress={() => navigation.navigate('Practice', {practiceId: practice.id})}
    />
  );
  return first ? <Section title={t('ibadat.stopped')}>{row}</Section> : row;
}

const renderPractice = (item: PracticeItem) =>
  item.practice.active ? (
    <PracticeCard practice={item.practice} />
  ) : (
    <StoppedPractice {...item} />
  );

export function IbadatScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {width} = useWindowDimensions();
  // On a narrow phone the cards reach further out than the rest.
  const inset = Math.min(space.md, (width - WEEK_WIDTH) / 2);
  const margins = {marginHorizontal: space.md - inset};
  const live = usePractices();
  const practices = live.data ?? [];
  const stopped = practices.filter(practice => !practice.active);
  const empty = live.data?.length === 0;
  // The starters stay after the first is taken, so that more can follow.
  const [beganEmpty, setBeganEmpty] = useState(false);
  if (empty && !beganEmpty) {
    setBeganEmpty(true);
  }
  const add = () => navigation.navigate('PracticeEditor');

  const actions = (
    <>
      <IconButton
        icon="medal-outline"
        label={t('more.Badges')}
        onPress={() => navigation.navigate('Badges')}
      />
      <IconButton
        icon="plus"
        tone="primary"
        size={28}
        label={t('ibadat.add')}
        onPress={add}
      />
    </>
  );

  const header = (
    <View style={[styles.header, margins]}>
      <Pending live={live} />
      <PauseBanner />
      {empty && (
        <EmptyState
          icon="hands-pray"
          title={t('ibadat.emptyTitle')}
          text={t('ibadat.emptyText')}
        />
      )}
    </View>
  );
  const footer = (
    <View style={[styles.footer, margins]}>
      {beganEmpty && <Starters taken={practices} />}
      {empty && (
        <Button
          look="outlined"
          icon="plus"
          label={t('ibadat.addOwn')}
          onPress={add}
        />
      )}
      {live.data && <PauseRow />}
      <PauseList />
    </View>
  );

  return (
    <Screen tab scrolls={false} title={t('tab.Ibadat')} actions={actions}>
      <List
        items={[
          ...practices
            .filter(practice => practice.active)
            .map(practice => ({practice, first: false})),
          ...stopped.map((practice, index) => ({practice, first: index === 0})),
        ]}
        keyOf={item => item.practice.id}
        typeOf={item => (item.practice.active ? 'card' : 'row')}
        renderItem={renderPractice}
        rowHeight={140}
        gap={space.md}
        inset={inset}
        header={header}
        footer={footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: space.md, paddingBottom: space.sm},
  footer: {gap: space.md, paddingTop: space.sm},
});
