import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, PRAYER_GLYPHS} from '../../components/basics/Icon';
import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {STARTERS} from '../../domain/practices/list';
import {useTimingWords} from '../../queries/practices';
import {useAppDispatch, useServices} from '../../queries/useStore';
import type {Practice} from '../../model/worship';
import {addPractice} from '../../store/practices/edit';

interface StartersProps {
  taken: Practice[];
}

/** The starters that the user has no practice of that name for. */
export function useStarters(taken: Practice[]) {
  const {t} = useTranslation();
  return STARTERS.map(({key, ...timing}) => ({
    name: t(`ibadat.starter.${key}`),
    ...timing,
  })).filter(({name}) => !taken.some(practice => practice.name === name));
}

export function Starters({taken}: StartersProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {newId} = useServices();
  const timingWords = useTimingWords();
  const starters = useStarters(taken);
  const adding = useRef(false);

  async function add(starter: (typeof starters)[number]) {
    if (!adding.current) {
      adding.current = true;
      await dispatch(addPractice(newId(), {...starter, active: true}));
      adding.current = false;
    }
  }

  return starters.length === 0 ? null : (
    <Section title={t('ibadat.starters')}>
      <View>
        {starters.map(starter => (
          <ListRow
            key={starter.name}
            icon={PRAYER_GLYPHS[starter.anchorPrayer]}
            title={starter.name}
            detail={timingWords(starter)}
            end={<Icon name="plus-circle-outline" size={26} tone="primary" />}
            onPress={() => add(starter)}
          />
        ))}
      </View>
    </Section>
  );
}
