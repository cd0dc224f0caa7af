import type {ReactNode} from 'react';
import {Labelled} from '../../components/forms/Labelled';
import {ListRow} from '../../components/lists/ListRow';
import {PrayerStrip} from '../../components/prayer/PrayerStrip';
import {Segmented} from '../../components/forms/Segmented';
import {HIGH_LATITUDE} from '../../domain/places/customs';
import {basisOf} from '../../domain/prayer/history';
import {createAlmanac} from '../../domain/prayer/prayerDay';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {MADHABS} from '../../model/settings';
import {selectSettings, selectToday} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';
import {MosqueField} from '../mosque/MosqueField';
import {MethodField} from './MethodField';
import {NightRuleField} from './NightRuleField';
import {PlaceField} from './PlaceField';

interface TimesFormProps {
  /** Shown once there is a place, above the long rest of the form. */
  afterPlace?: ReactNode;
}

/** All that decides the prayer times, with a preview of the result. */
export function TimesForm({afterPlace}: TimesFormProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const basis = basisOf(settings);

  return (
    <>
      <PlaceField />
      {basis && (
        <>
          {afterPlace}
          <Labelled label={t('setup.preview')}>
            <PrayerStrip day={createAlmanac(basis)(today)} />
          </Labelled>
          <MethodField />
          {settings.onboarded && basis.method === 'Makkah' && (
            <ListRow
              icon="weather-night"
              title={t('ramadanIsha.setting')}
              detail={t('ramadanIsha.settingHint')}
              on={basis.lateRamadanIsha === true}
              onPress={() =>
                dispatch(
                  updateSettings({lateRamadanIsha: !basis.lateRamadanIsha}),
                )
              }
            />
          )}
          <Labelled label={t('setup.madhab')} hint={t('setup.madhabHint')}>
            <Segmented
              label={t('setup.madhab')}
              options={MADHABS.map(value => ({
                value,
                label: t(`setup.madhabs.${value}`),
              }))}
              value={basis.asrMadhab}
              onChange={asrMadhab => dispatch(updateSettings({asrMadhab}))}
            />
          </Labelled>
          <MosqueField />
          {(settings.onboarded ||
            Math.abs(basis.place.lat) > HIGH_LATITUDE) && (
            <NightRuleField basis={basis} />
          )}
        </>
      )}
    </>
  );
}
