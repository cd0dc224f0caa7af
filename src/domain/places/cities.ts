import type {Locale} from '../../model/basics';
import type {Place} from '../../model/settings';
import {foldText} from '../fold';
import {distanceKm} from './distance';

/** `lines` has a city a line, largest first; see scripts/build-cities.js. */
export interface CityData {
  zones: string[];
  countries: Record<string, Record<Locale, string>>;
  lines: string;
}

export interface City extends Place {
  country: string;
  countryName: string;
}

const RESULTS = 6;

export function createGazetteer({zones, countries, lines}: CityData) {
  const entries = lines.split('\n').map(line => {
    const [joined = '', country = '', lat, lng, zone] = line.split('|');
    // English, then German, then other spellings.
    const names = joined.split(';');
    const timeZone = zones[Number(zone)] ?? 'UTC';
    return {
      names,
      keys: names.map(foldText),
      country,
      lat: Number(lat),
      lng: Number(lng),
      timeZone,
    };
  });
  type Entry = (typeof entries)[number];

  const cityOf = (
    {names: [en = '', de = en], country, lat, lng, timeZone}: Entry,
    locale: Locale,
  ): City => ({
    cityLabel: {en, de}[locale],
    countryName: countries[country]?.[locale] ?? country,
    country,
    lat,
    lng,
    timeZone,
  });

  return {
    /** Whole names first, then beginnings, then later words; "Name, Country" works. */
    search(text: string, locale: Locale): City[] {
      const [name = '', land = ''] = text.split(',').map(foldText);
      const inLand = ({country}: Entry) =>
        [country, ...Object.values(countries[country] ?? {})].some(each =>
          foldText(each).startsWith(land),
        );
      const tests = [
        (key: string) => key === name,
        (key: string) => key.startsWith(name),
        (key: string) => key.includes(` ${name}`),
      ];
      const found = new Set(
        tests.flatMap(test =>
          name ? entries.filter(entry => entry.keys.some(test)) : [],
        ),
      );
      const matches = land ? [...found].filter(inLand) : [...found];
      return matches.slice(0, RESULTS).map(entry => cityOf(entry, locale));
    },

    nearest(point: Pick<Place, 'lat' | 'lng'>, locale: Locale): City {
      const closest = entries.reduce((best, entry) =>
        distanceKm(entry, point) < distanceKm(best, point) ? entry : best,
      );
      return cityOf(closest, locale);
    },
  };
}
