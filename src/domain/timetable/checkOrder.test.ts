import {checkOrder} from './checkOrder';

const day = (changes = {}) => ({
  date: '2027-06-18',
  fajr: {adhan: '03:30', iqama: '04:00'},
  dhuhr: {adhan: '13:10', jamaa: '13:30'},
  asr: {adhan: '17:30'},
  maghrib: {adhan: '21:35', iqama: '21:35'},
  isha: {adhan: '23:50', iqama: '00:05'},
  jumuah: ['13:00', '14:00'],
  ...changes,
});
const named = days =>
  checkOrder(days).map(({code, prayer, kind}) => `${code} ${prayer} ${kind}`);

test('a day whose evening runs past midnight is in order', () => {
  expect(named([day()])).toEqual([]);
  const north = {maghrib: {adhan: '00:04'}, isha: {adhan: '01:10'}};
  expect(named([day(north)])).toEqual([]);
});

test.each([
  [{asr: {adhan: '05:30'}}, 'outOfOrder asr adhan'],
  [{isha: {adhan: '11:05'}}, 'outOfOrder isha adhan'],
  [{isha: {adhan: '21:35'}}, 'outOfOrder isha adhan'],
  [{asr: {adhan: '17:30', jamaa: '17:15'}}, 'beforeAdhan asr jamaa'],
  [{asr: {adhan: '17:30', iqama: '21:35'}}, 'afterWindow asr iqama'],
  [{jumuah: ['14:00', '13:00']}, 'outOfOrder dhuhr jumuah'],
  [{jumuah: ['01:30']}, 'outOfOrder dhuhr jumuah'],
  [{jumuah: ['22:00']}, 'afterWindow dhuhr jumuah'],
])('%j is named as %s', (changes, problem) => {
  expect(named([day(changes)])).toEqual([problem]);
});

test("an Isha after the next day's Fajr is named on its own day", () => {
  const late = day({isha: {adhan: '01:40'}});
  const next = day({date: '2027-06-19', fajr: {adhan: '01:30'}});
  expect(checkOrder([next, late])).toEqual([
    {
      code: 'afterWindow',
      date: '2027-06-18',
      prayer: 'isha',
      kind: 'adhan',
      time: '01:40',
    },
  ]);
});
