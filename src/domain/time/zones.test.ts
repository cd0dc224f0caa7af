import fc from 'fast-check';
import {MINUTE, addDays, datesOfMonth, startOfWeek} from './dates';
import {hijriDate} from './hijri';
import {clockAt, dateAt, instantOf} from './zones';

const ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Pacific/Apia',
];

test('wall clocks agree with Intl, and lead back to the instant', () => {
  const minutes = fc.integer({min: 27e6, max: 32e6});
  fc.assert(
    fc.property(minutes, fc.constantFrom(...ZONES), (minute, timeZone) => {
      const instant = minute * MINUTE;
      const [date, clock] = [
        dateAt(instant, timeZone),
        clockAt(instant, timeZone),
      ];
      expect(`${date} ${clock}:00`).toBe(
        new Date(instant).toLocaleString('sv-SE', {timeZone}),
      );
      const back = instantOf(date, clock, timeZone);
      expect(back).toBeLessThanOrEqual(instant);
      expect(clockAt(back, timeZone)).toBe(clock);
    }),
    {numRuns: 1000},
  );
});

test.each([
  [
    'a skipped time is the next valid one',
    '2027-03-28',
    '02:30',
    '2027-03-28T03:00+02:00',
  ],
  [
    'a repeated time is the first',
    '2027-10-31',
    '02:30',
    '2027-10-31T02:30+02:00',
  ],
  [
    'a time after the change is itself',
    '2027-10-31',
    '03:00',
    '2027-10-31T03:00+01:00',
  ],
])('%s', (_name, date, clock, expected) => {
  expect(instantOf(date, clock, 'Europe/Berlin')).toBe(Date.parse(expected));
});

test('dates cross months, years and leap days', () => {
  expect(addDays('2027-12-31', 60)).toBe('2028-02-29');
  expect(datesOfMonth('2028-02')).toHaveLength(29);
  expect(startOfWeek('2027-01-01', 1)).toBe('2026-12-28');
});

test('the Hijri date follows Umm al-Qura and its shift', () => {
  expect(hijriDate('2027-01-06', 0)).toEqual({day: 28, month: 6, year: 1448});
  expect(hijriDate('2027-01-06', -2).day).toBe(26);
  expect(hijriDate('2150-01-06', 0)).toBeNull();
});
