import {useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {OptionRow} from '../../components/forms/OptionRow';
import {TextField} from '../../components/forms/TextField';
import type {City} from '../../domain/places/cities';
import {cityOfFix} from '../../domain/places/cityOfFix';
import {distanceKm, type Point} from '../../domain/places/distance';
import {useTranslation} from '../../i18n/useTranslation';
import type {Place} from '../../model/settings';
import {useAppSelector, useServices} from '../../queries/useStore';
import {locateDevice} from '../../services/device/location';
import {loadGazetteer} from '../../services/gazetteer';
import {CoordinatesSheet} from './CoordinatesSheet';
import {useGazetteer} from './useGazetteer';

interface PlaceChooserProps {
  onChoose(place: Place, country: string): void;
}

const IN_TOWN_KM = 15;

const degrees = ({lat, lng}: Point) => `${lat.toFixed(1)}°, ${lng.toFixed(1)}°`;

/** Coordinates tell apart the rows that would read the same. */
function detailOf(city: City, all: City[]): string {
  const twins = all.filter(
    each =>
      each.cityLabel === city.cityLabel && each.regionName === city.regionName,
  );
  return twins.length > 1
    ? `${city.regionName} · ${degrees(city)}`
    : city.regionName;
}

export function PlaceChooser({onChoose}: PlaceChooserProps) {
  const {t} = useTranslation();
  const {device, now} = useServices();
  const locale = useAppSelector(state => state.settings.locale);
  const gazetteer = useGazetteer();
  const cityInput = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [gps, setGps] = useState<'idle' | 'busy' | 'denied' | 'unavailable'>(
    'idle',
  );
  const [typing, setTyping] = useState(false);
  const cities = gazetteer.data?.search(query, locale) ?? [];

  function chooseCity({lat, lng, cityLabel, timeZone, country}: City) {
    onChoose({lat, lng, cityLabel, timeZone}, country);
  }

  /** What is not given is taken from a city near the point. */
  function choosePoint(point: Point & Partial<Place>, city?: City) {
    const name = city?.cityLabel;
    const inTown = city && distanceKm(city, point) < IN_TOWN_KM;
    const cityLabel =
      name && !inTown
        ? t('setup.near', {city: name})
        : (name ?? degrees(point));
    const timeZone = city?.timeZone ?? device().timeZone;
    onChoose({cityLabel, timeZone, ...point}, city?.country ?? '');
  }

  const loadList = () => loadGazetteer().catch(() => undefined);

  async function locate() {
    setGps('busy');
    const [fix, list] = await Promise.all([locateDevice(), loadList()]);
    if (typeof fix === 'string') {
      setGps(fix);
      cityInput.current?.focus();
      return;
    }
    // Without the list the point's zone is not known, and the banner says why.
    if (list) {
      const {timeZone} = device();
      choosePoint(fix, cityOfFix(list, fix, {locale, timeZone, now: now()}));
    }
    setGps('idle');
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
          gazetteer.data && query.trim() && cities.length === 0
            ? t('setup.noCity')
            : undefined
        }
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => cities[0] && chooseCity(cities[0])}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {gazetteer.failed && (
        <Banner
          kind="error"
          text={t('places.listFailed')}
          action={{label: t('common.retry'), onPress: gazetteer.retry}}
        />
      )}
      {cities.map(city => (
        <OptionRow
          key={`${city.cityLabel} ${city.lat} ${city.lng}`}
          icon="map-marker-outline"
          label={city.cityLabel}
          detail={detailOf(city, cities)}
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
          needsZone={Boolean(gazetteer.failed)}
          onChoose={async point =>
            choosePoint(point, (await loadList())?.nearest(point, locale))
          }
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
