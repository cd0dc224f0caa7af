import fc from 'fast-check';
import data from '../../assets/cities.json';
import {timeZoneSchema} from '../../model/basics';
import {createGazetteer, keysOf} from './cities';
import {cityOfFix} from './cityOfFix';
import {readCoordinate} from './coordinates';
import {usualMethod} from './customs';

const gazetteer = createGazetteer(data);
const first = (text, locale = 'en') => gazetteer.search(text, locale)[0];

test.each(['München', 'Munich', 'Muenchen', 'munchen ', 'MÜN'])(
  '"%s" finds Munich',
  text => {
    expect(first(text, 'de')).toMatchObject({
      cityLabel: 'München',
      timeZone: 'Europe/Berlin',
    });
  },
);

test('the largest city of a name comes first, unless a country is given', () => {
  expect(first('london').country).toBe('GB');
  expect(first('London, Canada').timeZone).toBe('America/Toronto');
  expect(first('Tromso').cityLabel).toBe('Tromsø');
  expect(first('?')).toBeUndefined();
});

test('every zone in the list is valid', () => {
  expect(
    data.zones.filter(zone => !timeZoneSchema.safeParse(zone).success),
  ).toEqual([]);
});

const CITIES = decodeURIComponent(data.lines)
  .split('\n')
  .map(line => line.split('|'));

test("every city's zone is one of its own country", () => {
  const pairs = new Set(
    CITIES.map(
      ([, region, , , zone]) => `${region.slice(0, 2)} ${data.zones[zone]}`,
    ),
  );
  const foreign = [...pairs].filter(pair => {
    const [country, timeZone] = pair.split(' ');
    const {timeZones} = new Intl.Locale(`und-${country}`);
    const format = new Intl.DateTimeFormat('en', {timeZone});
    return !timeZones?.includes(format.resolvedOptions().timeZone);
  });
  // Kosovo has no zone of its own.
  expect(foreign).toEqual(['XK Europe/Belgrade']);
});

test('the stored keys are those that the search folds to', () => {
  const keys = decodeURIComponent(data.keys).split('\n');
  const stale = CITIES.filter(([names], at) => {
    const [, key] = keysOf(names.split(';')).split(';');
    return !keys[at].includes(`;${key};`);
  });
  expect(stale).toEqual([]);
});

test.each([
  ['Ayvalık', 'Ayvalık', 'Europe/Istanbul'],
  ['Kuala Selangor', 'Kuala Selangor', 'Asia/Kuala_Lumpur'],
  ['Chaman', 'Chaman', 'Asia/Karachi'],
  ['Madhubani', 'Madhubani', 'Asia/Kolkata'],
  ['Jayapura', 'Jayapura', 'Asia/Jayapura'],
  ['Arua', 'Arua', 'Africa/Kampala'],
  ['Yuma', 'Yuma', 'America/Phoenix'],
  ['Birmingham, UK', 'Birmingham', 'Europe/London'],
  ['birmingham u.s.a.', 'Birmingham', 'America/Chicago'],
  ['Birmingham, England, UK', 'Birmingham', 'Europe/London'],
  ['Paterson NJ', 'Paterson', 'America/New_York'],
  ['Portland, Maine, USA', 'Portland', 'America/New_York'],
  ['London ON', 'London', 'America/Toronto'],
  ['Newcastle NSW', 'Newcastle', 'Australia/Sydney'],
  ['Washington DC', 'Washington, D.C.', 'America/New_York'],
  ['Sharjah, UAE', 'Sharjah', 'Asia/Dubai'],
  ['St. Gallen', 'Sankt Gallen', 'Europe/Zurich'],
  ['Saint Louis, MO', 'St. Louis', 'America/Chicago'],
  ['Offenbach, Hessen', 'Offenbach', 'Europe/Berlin'],
  ['Tralee', 'Tralee', 'Europe/Dublin'],
  ['Hamtramck', 'Hamtramck', 'America/Detroit'],
  ['مكة', 'Makkah', 'Asia/Riyadh'],
  ['قاهره', 'Cairo', 'Africa/Cairo'],
  ['طرابلس لبنان', 'Tripoli', 'Asia/Beirut'],
])('"%s" finds %s in %s', (text, cityLabel, timeZone) => {
  expect(first(text)).toMatchObject({cityLabel, timeZone});
});

test('the Springfields are told apart by state', () => {
  const rows = gazetteer
    .search('Springfield', 'en')
    .map(city => city.regionName);
  expect(rows).toContain('Illinois, United States');
  expect(new Set(rows.slice(0, 6)).size).toBe(6);
});

test.each([
  [
    'in a small town',
    {lat: 38.88, lng: -7.16},
    'Europe/Lisbon',
    'Europe/Lisbon',
  ],
  ['in Istanbul', {lat: 41.01, lng: 28.97}, 'Europe/Berlin', 'Europe/Istanbul'],
  ['by the border', {lat: 59.375, lng: 28.2}, 'Europe/Moscow', 'Europe/Moscow'],
  [
    'by the border',
    {lat: 59.375, lng: 28.2},
    'Europe/Helsinki',
    'Europe/Tallinn',
  ],
])(
  'a fix %s at %j, with the phone in %s, is in %s',
  (_name, point, timeZone, zone) => {
    const device = {locale: 'en', timeZone, now: Date.UTC(2027, 0, 6)};
    expect(cityOfFix(gazetteer, point, device).timeZone).toBe(zone);
  },
);

test('a point takes its country, and so its method, from the nearest city', () => {
  expect(
    usualMethod(gazetteer.nearest({lat: 31.5, lng: 74.3}, 'en').country),
  ).toBe('Karachi');
  expect(usualMethod('DE')).toBe('MWL');
});

test.each([
  ['52,52', 'lat', 52.52],
  [' −0.13', 'lng', -0.13],
  ['33.87° S', 'lat', -33.87],
  ['13,4 O', 'lng', 13.4],
  ['91', 'lat', null],
  ['13.4 E', 'lat', null],
  ['-5 S', 'lat', null],
  ['52.52, 13.4', 'lat', null],
  ['', 'lng', null],
])('"%s" as %s is %s', (text, axis, expected) => {
  expect(readCoordinate(text, axis)).toBe(expected);
});

test('any text gives null or an angle in range', () => {
  fc.assert(
    fc.property(
      fc.string(),
      text => Math.abs(readCoordinate(text, 'lat') ?? 0) <= 90,
    ),
  );
});
