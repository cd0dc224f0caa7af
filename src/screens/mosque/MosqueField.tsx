import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {Chip} from '../../components/forms/Chip';
import {Labelled} from '../../components/forms/Labelled';
import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {datesOf} from '../../domain/timetable/ownSheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {selectSettings, selectToday} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';
import {MosqueSearchSheet} from './MosqueSearchSheet';
import {SittingField} from './SittingField';
import {useMosqueDetail} from './useMosqueDetail';

export function MosqueField() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const detailOf = useMosqueDetail();
  const {mosque, place, ownTimes} = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const cached = useAppSelector(state => state.times.mosqueDays);
  const [searching, setSearching] = useState(false);

  const last = mosque && datesOf(cached, mosque.id).at(-1);

  const drop = mosque && (
    <Chip
      look="action"
      label={t('mosque.remove')}
      spoken={t('mosque.removeSpoken', {name: mosque.name})}
      onPress={() => dispatch(updateSettings({mosque: null}))}
    />
  );

  return (
    <Section title={t('mosque.title')} action={drop}>
      {mosque ? (
        <Labelled
          hint={
            last && last >= today
              ? t('mosque.cachedUntil', {date: format.date(last, 'long')})
              : t('mosque.nothingCached')
          }>
          <ListRow
            icon="mosque"
            title={mosque.name}
            detail={detailOf(mosque)}
            onPress={() => setSearching(true)}
          />
        </Labelled>
      ) : (
        <Labelled hint={t('mosque.optional')}>
          <Button
            look="outlined"
            icon="mosque"
            label={t('mosque.find')}
            onPress={() => setSearching(true)}
          />
        </Labelled>
      )}
      <ListRow
        icon="clock-edit-outline"
        title={t(ownTimes ? 'ownTimes.title' : 'ownTimes.open')}
        detail={t('ownTimes.detail')}
        onPress={() => navigation.navigate('OwnTimes')}
      />
      <SittingField />
      {searching && place && (
        <MosqueSearchSheet
          place={place}
          onChoose={chosen =>
            chosen.id !== mosque?.id &&
            dispatch(updateSettings({mosque: chosen, jumuahSitting: 0}))
          }
          onClose={() => setSearching(false)}
        />
      )}
    </Section>
  );
}
