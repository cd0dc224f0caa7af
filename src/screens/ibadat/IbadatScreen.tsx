import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {IconButton} from '../../components/basics/IconButton';
import {ListRow} from '../../components/lists/ListRow';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePractices, useTimingWords} from '../../queries/practices';
import {PauseBanner, PauseRow} from './PauseControls';
import {PracticeCard} from './PracticeCard';
import {Starters} from './Starters';

export function IbadatScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const timingWords = useTimingWords();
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

  return (
    <Screen tab title={t('tab.Ibadat')} actions={actions}>
      <Pending live={live} />
      <PauseBanner />
      {empty && (
        <EmptyState
          icon="hands-pray"
          title={t('ibadat.emptyTitle')}
          text={t('ibadat.emptyText')}
        />
      )}
      {practices
        .filter(practice => practice.active)
        .map(practice => (
          <PracticeCard key={practice.id} practice={practice} />
        ))}
      {beganEmpty && <Starters taken={practices} />}
      {empty && (
        <Button
          look="outlined"
          icon="plus"
          label={t('ibadat.addOwn')}
          onPress={add}
        />
      )}
      {stopped.length > 0 && (
        <Section title={t('ibadat.stopped')}>
          {stopped.map(practice => (
            <ListRow
              key={practice.id}
              title={practice.name}
              detail={timingWords(practice)}
              onPress={() =>
                navigation.navigate('Practice', {practiceId: practice.id})
              }
            />
          ))}
        </Section>
      )}
      {live.data && <PauseRow />}
    </Screen>
  );
}
