import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {OptionRow} from '../../components/forms/OptionRow';
import {TextField} from '../../components/forms/TextField';
import type {City} from '../../domain/places/cities';
import {distanceKm} from '../../domain/places/distance';
import {useAppSelector, useServices} from '../../queries/useStore';
import type {Place} from '../../model/settings';
import {locateDevice} from '../../services/device/location';
import {loadGazetteer} from '../../services/gazetteer';
import {CoordinatesSheet} from './CoordinatesSheet';
import {useGazetteer} from './useGazetteer';

interface PlaceChooserProps {
  onChoose(place: Place, country: string): void;
}

const IN_TOWN_KM = 15;

export function PlaceChooser({onChoose}: PlaceChooserProps) {
  const {t} = useTranslation();
  const {device} = useServices();
  const locale = useAppSelector(state => state.settings.locale);
  const gazetteer = useGazetteer();
  const cityInput = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [gps, setGps] = useState<'idle' | 'busy' | 'denied' | 'unavailable'>(
    'idle',
  );
  const [typing, setTyping] = useState(false);
  const cities = gazetteer?.search(query, locale) ?? [];

  function chooseCity({lat, lng, cityLabel, timeZone, country}: City) {
    onChoose({lat, lng, cityLabel, timeZone}, country);
  }

  /** What is not given is taken from the nearest city. */
  async function choosePoint(
    point: Pick<Place, 'lat' | 'lng'> & Partial<Place>,
  ) {
    const city = (await loadGazetteer()).nearest(point, locale);
    const inTown = distanceKm(city, point) < IN_TOWN_KM;
    const cityLabel = inTown
      ? city.cityLabel
      : t('setup.near', {city: city.cityLabel});
    onChoose({cityLabel, timeZone: city.timeZone, ...point}, city.country);
  }

  async function locate() {
    setGps('busy');
    const result = await locateDevice();
    if (typeof result === 'string') {
      setGps(result);
      cityInput.current?.focus();
    } else {
      await choosePoint({...result, timeZone: device().timeZone});
      setGps('idle');
    }
  }

  return (
    <>
      <Button
        look="outlined"
        icon="crosshairs-gps"
        label={t('setup.useGps')}
        busy={gps === 'busy'}
        onPress={locate}
      />
      {(gps === 'denied' || gps === 'unavailable') && (
        <Banner kind="warning" text={t(`setup.${gps}`)} />
      )}
      <TextField
        ref={cityInput}
        label={t('setup.city')}
        placeholder={t('setup.cityPlaceholder')}
        hint={
          gazetteer && query.trim() && cities.length === 0
            ? t('setup.noCity')
            : undefined
        }
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => cities[0] && chooseCity(cities[0])}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {cities.map(city => (
        <OptionRow
          key={`${city.lat},${city.lng}`}
          icon="map-marker-outline"
          label={city.cityLabel}
          detail={`${city.countryName} · ${city.lat.toFixed(1)}°, ${city.lng.toFixed(1)}°`}
          onPress={() => chooseCity(city)}
        />
      ))}
      <Button
        look="plain"
        label={t('setup.typeCoordinates')}
        onPress={() => setTyping(true)}
      />
      {typing && (
        <CoordinatesSheet
          name={query}
          onChoose={choosePoint}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
