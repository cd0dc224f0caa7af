import {View} from 'react-native';
import {Labelled} from '../../components/forms/Labelled';
import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {Stepper} from '../../components/forms/Stepper';
import {basisOf} from '../../domain/prayer/history';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useHijriName} from '../../hooks/useHijriName';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {placeName} from '../../i18n/placeName';
import {MAX_HIJRI_SHIFT, MAX_PRAYER_MIN} from '../../model/settings';
import {selectSettings, selectToday} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';
import {SleepField} from '../setup/SleepField';
import {AdjustmentsField} from './AdjustmentsField';
import {signed} from './signed';

export function TimesSection() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const settings = useAppSelector(selectSettings);
  const hijri = useHijriName(useAppSelector(selectToday));
  const basis = basisOf(settings);
  const source = [
    settings.place && placeName(settings.place, settings.locale),
    t(`setup.methods.${settings.method}`),
    settings.mosque?.name,
  ];

  return (
    <Section title={t('setup.title')}>
      <View>
        <ListRow
          icon="map-marker-outline"
          title={t('settings.times')}
          detail={
            basis ? source.filter(Boolean).join(' · ') : t('settings.noPlace')
          }
          onPress={() => navigation.navigate('TimesSetup')}
        />
        {basis && <AdjustmentsField basis={basis} />}
        <SleepField />
        <ListRow
          icon="mosque"
          title={t('settings.jumuah')}
          detail={t('settings.jumuahHint')}
          on={settings.attendsJumuah}
          onPress={() =>
            dispatch(updateSettings({attendsJumuah: !settings.attendsJumuah}))
          }
        />
      </View>
      <Labelled hint={t('settings.prayerMinHint')}>
        <Stepper
          label={t('settings.prayerMin')}
          value={settings.prayerMin}
          min={0}
          max={MAX_PRAYER_MIN}
          step={5}
          display={format.duration}
          onChange={prayerMin => dispatch(updateSettings({prayerMin}))}
        />
      </Labelled>
      <Labelled hint={hijri ? t('settings.hijriToday', {date: hijri}) : ''}>
        <Stepper
          label={t('settings.hijriShift')}
          value={settings.hijriShift}
          min={-MAX_HIJRI_SHIFT}
          max={MAX_HIJRI_SHIFT}
          display={days =>
            t('settings.hijriDays', {count: Math.abs(days), days: signed(days)})
          }
          onChange={hijriShift => dispatch(updateSettings({hijriShift}))}
        />
      </Labelled>
    </Section>
  );
}
