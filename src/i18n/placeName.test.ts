import {placeName} from './placeName';

test.each([
  ['Cologne', 'Europe/Berlin', 'de', 'Köln'],
  ['Köln', 'Europe/Berlin', 'en', 'Cologne'],
  ['Near Munich', 'Europe/Berlin', 'de', 'Bei München'],
  ['Bei Bonn', 'Europe/Berlin', 'en', 'Near Bonn'],
  ['Venice', 'America/New_York', 'de', 'Venice'],
  ['Home', 'Europe/Berlin', 'de', 'Home'],
])('%s in %s is, in %s, %s', (cityLabel, timeZone, locale, name) => {
  expect(placeName({cityLabel, timeZone}, locale)).toBe(name);
});
