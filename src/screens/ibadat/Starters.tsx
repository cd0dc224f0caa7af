import {View} from 'react-native';
import {Icon, PRAYER_GLYPHS} from '../../components/basics/Icon';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {
  STARTERS,
  starterId,
  USUAL_ROUTINE,
  type StarterKey,
} from '../../domain/practices/list';
import {useTranslation} from '../../i18n/useTranslation';
import type {Practice} from '../../model/worship';
import {useTimingWords} from '../../queries/practices';
import {useAppDispatch} from '../../queries/useStore';
import {addPractice} from '../../store/practices/edit';

interface StartersProps {
  taken: Practice[];
}

/** The starters that the user has neither taken nor used the name of. */
export function useStarters(taken: Practice[]) {
  const {t} = useTranslation();
  return (Object.keys(STARTERS) as StarterKey[])
    .map(key => ({
      id: starterId(key),
      draft: {
        name: t(`ibadat.starter.${key}`),
        ...USUAL_ROUTINE,
        ...STARTERS[key],
      },
    }))
    .filter(
      ({id, draft}) =>
        !taken.some(each => each.id === id || each.name === draft.name),
    );
}

export function Starters({taken}: StartersProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const timingWords = useTimingWords();
  const starters = useStarters(taken);

  return starters.length === 0 ? null : (
    <Section title={t('ibadat.starters')}>
      <View>
        {starters.map(({id, draft}) => (
          <ListRow
            key={id}
            icon={PRAYER_GLYPHS[draft.anchorPrayer]}
            title={draft.name}
            detail={timingWords(draft)}
            end={<Icon name="plus-circle-outline" size={26} tone="primary" />}
            onPress={() => dispatch(addPractice(id, draft))}
          />
        ))}
      </View>
    </Section>
  );
}
