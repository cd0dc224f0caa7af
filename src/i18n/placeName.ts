import labels from './cityLabels.json';
import {LOCALES, type Locale} from '../model/basics';
import type {Place} from '../model/settings';
import {i18n} from './index';

/**
 * A place's label in a language: "Cologne" or "Köln", and "Near Cologne" or
 * "Bei Köln". A name that the user typed stays as it is.
 */
export function placeName(
  {cityLabel, timeZone}: Pick<Place, 'cityLabel' | 'timeZone'>,
  locale: Locale,
): string {
  const near = (lng: Locale, city: string) => i18n.t('setup.near', {city, lng});
  const lead = LOCALES.map(each => near(each, '')).find(words =>
    cityLabel.startsWith(words),
  );
  const name = cityLabel.slice(lead?.length ?? 0);
  const known = labels.find(
    city =>
      city.timeZone === timeZone && LOCALES.some(each => city[each] === name),
  );
  const city = known?.[locale] ?? name;
  return lead ? near(locale, city) : city;
}
