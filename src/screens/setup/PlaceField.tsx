import {useState} from 'react';
import {Chip} from '../../components/forms/Chip';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {inSameArea} from '../../domain/places/distance';
import {usualMethod} from '../../domain/places/customs';
import {placeName} from '../../i18n/placeName';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import type {Method, Place} from '../../model/settings';
import {selectSettings} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';
import {PlaceChooser} from './PlaceChooser';

export function PlaceField() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {place, mosque, onboarded, method, locale} =
    useAppSelector(selectSettings);
  const [changing, setChanging] = useState(false);
  const [suggested, setSuggested] = useState<Method>();
  const [askingMosque, setAskingMosque] = useState(false);

  async function choose(chosen: Place, country: string) {
    // A method that the user chose, or has lived by, stays.
    const isOpen = !place || (!onboarded && method === suggested);
    const preset = isOpen ? {method: usualMethod(country)} : undefined;
    setSuggested(preset?.method);
    setChanging(false);
    if (await dispatch(updateSettings({place: chosen, ...preset}))) {
      setAskingMosque(mosque !== null && !inSameArea(mosque, chosen));
    }
  }

  const toggle = place && (
    <Chip
      look="action"
      label={t(changing ? 'common.cancel' : 'setup.change')}
      onPress={() => setChanging(!changing)}
    />
  );

  return (
    <Section title={t('setup.location')} action={toggle}>
      {place && !changing ? (
        <ListRow
          icon="map-marker"
          title={placeName(place, locale)}
          detail={place.timeZone}
          end={null}
          onPress={() => setChanging(true)}
        />
      ) : (
        <PlaceChooser onChoose={choose} />
      )}
      {askingMosque && mosque && (
        <ConfirmSheet
          title={t('setup.keepMosque', {name: mosque.name})}
          text={t('setup.keepMosqueText', {city: mosque.city})}
          confirmLabel={t('setup.dropMosque')}
          cancelLabel={t('setup.keep')}
          onConfirm={() => dispatch(updateSettings({mosque: null}))}
          onClose={() => setAskingMosque(false)}
        />
      )}
    </Section>
  );
}
