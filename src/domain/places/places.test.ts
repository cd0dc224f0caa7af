import fc from 'fast-check';
import data from '../../assets/cities.json';
import {timeZoneSchema} from '../../model/basics';
import {createGazetteer} from './cities';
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
