import fc from 'fast-check';
import {PRAYERS} from '../../model/basics';
import {MADHABS, METHODS, NIGHT_RULES} from '../../model/settings';
import {MINUTE, addDays, dateRange} from '../time/dates';
import {clockAt, dateAt} from '../time/zones';
import {calculateDay} from './calculate';
import cases from './fixtures/prayer-times.json';

const berlin = {
  lat: 52.52,
  lng: 13.405,
  timeZone: 'Europe/Berlin',
  method: 'MWL',
  asrMadhab: 'standard',
};

function expectOrdered(input) {
  const day = calculateDay(input);
  const next = calculateDay({...input, date: addDays(input.date, 1)});
  const times = [...PRAYERS.map(prayer => day[prayer]), next.fajr];
  expect(times.every(time => time % MINUTE === 0)).toBe(true);
  expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
  return day;
}

test.each(cases)(
  '$city on $input.date is within a minute of the ephemeris',
  ({input, expected}) => {
    const day = calculateDay(input);
    for (const prayer of PRAYERS) {
      expect(
        Math.abs(day[prayer] - Date.parse(expected[prayer])),
      ).toBeLessThanOrEqual(MINUTE);
    }
  },
);

test('any place and date has five valid times in order', () => {
  const input = fc.record({
    date: fc.integer({min: 0, max: 20000}).map(n => addDays('2000-01-01', n)),
    lat: fc
      .oneof(
        fc.integer({min: -9000, max: 9000}),
        fc.integer({min: 4500, max: 7000}),
      )
      .map(n => n / 100),
    lng: fc.integer({min: -1500, max: 1500}).map(n => n / 10),
    timeZone: fc.constant('UTC'),
    method: fc.constantFrom(...METHODS),
    asrMadhab: fc.constantFrom(...MADHABS),
    nightRule: fc.constantFrom(...NIGHT_RULES),
  });
  fc.assert(
    fc.property(input, each => {
      expectOrdered(each);
    }),
    {numRuns: 5000},
  );
});

test.each(METHODS)('Tromsø has ordered times all year by %s', method => {
  const tromso = {...berlin, lat: 69.65, lng: 18.96, timeZone: 'Europe/Oslo'};
  const days = dateRange('2027-01-01', '2027-12-31').map(date =>
    expectOrdered({...tromso, method, date}),
  );
  expect(days[171].estimated).toMatchObject({fajr: true, maghrib: true});
  expect(days[354].estimated).toMatchObject({maghrib: true, dhuhr: false});
  expect(days[59].estimated).toMatchObject({fajr: false, maghrib: false});
});

test('Dhuhr falls on the asked date on both sides of the date line', () => {
  for (const place of [
    {lat: 1.87, lng: -157.4, timeZone: 'Pacific/Kiritimati'},
    {lat: -14.28, lng: -170.7, timeZone: 'Pacific/Pago_Pago'},
    {lat: -16.8, lng: 179.99, timeZone: 'Pacific/Fiji'},
  ]) {
    const {dhuhr} = calculateDay({...berlin, ...place, date: '2027-02-11'});
    expect(dateAt(dhuhr, place.timeZone)).toBe('2027-02-11');
  }
});

test('the all-year bound removes the jump of Fajr in May', () => {
  const largestStep = nightRule => {
    const fajrs = dateRange('2027-05-01', '2027-05-31').map(
      date => calculateDay({...berlin, date, nightRule}).fajr,
    );
    const steps = fajrs
      .slice(1)
      .map((fajr, at) => (fajr - fajrs[at]) / MINUTE - 1440);
    return Math.max(...steps.map(Math.abs));
  };
  expect(largestStep('whenNeeded')).toBeGreaterThan(120);
  expect(largestStep('allYear')).toBeLessThanOrEqual(3);
});

test('adjustments move each prayer by its own minutes', () => {
  const adjustments = {fajr: 0, dhuhr: 5, asr: 0, maghrib: -2, isha: 0};
  const day = calculateDay({...berlin, date: '2027-01-15', adjustments});
  expect(clockAt(day.dhuhr, berlin.timeZone)).toBe('12:22');
  expect(clockAt(day.maghrib, berlin.timeZone)).toBe('16:20');
});
