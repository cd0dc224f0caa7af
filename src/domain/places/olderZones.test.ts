import {clockAt} from '../time/zones';
import {timeZoneSchema} from '../../model/basics';

test('a phone with old zone data is given the older name', () => {
  const Real = Intl.DateTimeFormat;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((tag, options) => {
    if (/Kyiv|Nuuk|Yangon/.test(options.timeZone)) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new Real(tag, options);
  });
  const zones = ['Europe/Kyiv', 'America/Nuuk', 'Asia/Yangon'];
  const noon = Date.UTC(2027, 0, 6, 12);
  expect(zones.map(zone => timeZoneSchema.parse(zone))).toEqual(zones);
  expect(zones.map(zone => clockAt(noon, zone))).toEqual([
    '14:00',
    '10:00',
    '18:30',
  ]);
  expect(timeZoneSchema.safeParse('Europe/Atlantis').success).toBe(false);
});
