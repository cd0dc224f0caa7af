import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {Chip} from '../../components/forms/Chip';
import {Labelled} from '../../components/forms/Labelled';
import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {Segmented} from '../../components/forms/Segmented';
import {FRIDAY, weekdayOf} from '../../domain/time/dates';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {selectSettings, selectToday} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';
import {MosqueSearchSheet} from './MosqueSearchSheet';
import {useMosqueDetail} from './useMosqueDetail';

export function MosqueField() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const detailOf = useMosqueDetail();
  const {mosque, place, jumuahSitting} = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const cached = useAppSelector(state => state.times.mosqueDays);
  const [searching, setSearching] = useState(false);

  const ahead = cached
    .filter(day => day.mosqueId === mosque?.id && day.date >= today)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  const last = ahead[ahead.length - 1];
  const friday = ahead.find(day => weekdayOf(day.date) === FRIDAY);
  const sittings = friday?.times.jumuah ?? [];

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
            last
              ? t('mosque.cachedUntil', {date: format.date(last.date, 'long')})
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
      {sittings.length > 1 && (
        <Labelled label={t('mosque.sitting')}>
          <Segmented
            label={t('mosque.sitting')}
            options={sittings.map((time, value) => ({
              value,
              label: format.clock(time),
            }))}
            value={jumuahSitting < sittings.length ? jumuahSitting : 0}
            onChange={value => dispatch(updateSettings({jumuahSitting: value}))}
          />
        </Labelled>
      )}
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
