import type {Locale} from '../../model/basics';
import type {Place} from '../../model/settings';
import {foldText} from '../fold';
import {distanceKm, type Point} from './distance';

/**
 * Built by scripts/build-cities.js. Cities are in order of size. `lines` and
 * `keys` are percent-encoded, as Hermes stores all but ASCII texts at twice the size.
 */
export interface CityData {
  zones: string[];
  /** By "DE" or "US.NJ": a state's name, or a country's in English and German. Other forms follow. */
  regions: Record<string, string[]>;
  /** A line for each city: `English;German|region|lat|lng|index of the zone`. */
  lines: string;
  /** A line for each city, from `keysOf`. Folding them all takes a phone seconds. */
  keys: string;
}

export interface City extends Place {
  country: string;
  /** "Germany", or "New Jersey, United States". */
  regionName: string;
}

const RESULTS = 8;
const LONGEST_QUERY = 120;
/** This near a city's centre, its name is better than a district's. */
const CENTRE_KM = 5;

const SHORT_FORMS: Record<string, string> = {
  saint: 'st',
  sankt: 'st',
  sainte: 'ste',
  fort: 'ft',
  mount: 'mt',
};
const shortened = (key: string) =>
  key.replace(
    /\b(sainte?|sankt|fort|mount)(?= )/g,
    word => SHORT_FORMS[word] ?? word,
  );

/** What a city is found by, with a semicolon on either side of each form. */
export function keysOf(names: string[]): string {
  const forms = names
    .map(foldText)
    .flatMap(key => [key, shortened(key), key.replace(/^ال/, '')]);
  return `;${[...new Set(forms)].join(';')};`;
}

const squeezed = (text: string) => foldText(text).replace(/ /g, '');

export function createGazetteer({zones, regions, ...data}: CityData) {
  const lines = decodeURIComponent(data.lines).split('\n');
  const keys = decodeURIComponent(data.keys).split('\n');

  function cityAt(index: number, locale: Locale): City {
    const [names = '', region = '', lat, lng, zone] = (
      lines[index] ?? ''
    ).split('|');
    const [en = '', de = en] = names.split(';');
    const country = region.slice(0, 2);
    const state =
      region === country ? [] : (regions[region]?.slice(0, 1) ?? []);
    return {
      cityLabel: {en, de}[locale],
      regionName: [...state, regions[country]?.[locale === 'de' ? 1 : 0]].join(
        ', ',
      ),
      country,
      lat: Number(lat),
      lng: Number(lng),
      timeZone: zones[Number(zone)] ?? 'UTC',
    };
  }

  const termsByRegion = new Map<string, string[]>();

  /** Whether the text begins a name of the city's state, country or both. */
  function liesIn(index: number, text: string): boolean {
    const region = lines[index]?.split('|')[1] ?? '';
    const terms =
      termsByRegion.get(region) ??
      [region, region.slice(0, 2)]
        .flatMap(code => regions[code] ?? [])
        .map(squeezed);
    termsByRegion.set(region, terms);
    const begins = (rest: string) => terms.some(term => term.startsWith(rest));
    return (
      begins(text) ||
      terms.some(
        term => text.startsWith(term) && begins(text.slice(term.length)),
      )
    );
  }

  function find(text: string): number[] {
    const words = shortened(foldText(text)).split(' ').filter(Boolean);
    const whole = words.join(' ');
    const splits = words.slice(1).map((_, at) => ({
      name: words.slice(0, -at - 1).join(' '),
      region: words.slice(-at - 1).join(''),
    }));
    const tries = [
      {part: `;${whole};`, region: ''},
      {part: `;${whole}`, region: ''},
      ...splits.map(({name, region}) => ({part: `;${name};`, region})),
      {part: ` ${whole}`, region: ''},
      ...splits.map(({name, region}) => ({part: `;${name}`, region})),
    ];
    const [first] = words;
    const near = first
      ? [...keys.keys()].filter(at => keys[at]?.includes(first))
      : [];
    const found = new Set<number>();
    for (const {part, region} of tries) {
      for (const index of near) {
        if (
          found.size < RESULTS &&
          keys[index]?.includes(part) &&
          (!region || liesIn(index, region))
        ) {
          found.add(index);
        }
      }
    }
    return [...found];
  }

  return {
    /** Whole names first, then beginnings. A state or country may follow. */
    search(typed: string, locale: Locale): City[] {
      const text = typed.slice(0, LONGEST_QUERY);
      const found = find(text);
      // What follows a comma may be a county or a region that is not listed.
      const indexes = found.length > 0 ? found : find(text.replace(/,.*/, ''));
      return indexes.map(index => cityAt(index, locale));
    },

    /**
     * The city that names a point and gives it its zone. Near a border it may
     * lie on either side, so one in a zone that `isLikely` comes first.
     */
    nearest(
      point: Point,
      locale: Locale,
      isLikely: (zone: string) => boolean = () => false,
    ): City {
      const distances = lines.map(line => {
        const [, , lat, lng] = line.split('|');
        return distanceKm(point, {lat: Number(lat), lng: Number(lng)});
      });
      const least = distances.reduce((a, b) => Math.min(a, b));
      const around = distances.flatMap((km, index) =>
        km <= 4 * least + CENTRE_KM ? {km, city: cityAt(index, locale)} : [],
      );
      const closestOf = (cities: typeof around) =>
        cities.reduce((best, each) => (each.km < best.km ? each : best));
      const likely = around.filter(({city}) => isLikely(city.timeZone));
      const closest = closestOf(likely.length > 0 ? likely : around).city;
      const centre = around.find(
        ({km, city}) => km < CENTRE_KM && city.timeZone === closest.timeZone,
      );
      return centre?.city ?? closest;
    },
  };
}

export type Gazetteer = ReturnType<typeof createGazetteer>;
