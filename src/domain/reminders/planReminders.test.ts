import fc from 'fast-check';
import {defaultSettings} from '../../model/settings';
import {basisOf} from '../prayer/history';
import {createAlmanac, nextPrayer} from '../prayer/prayerDay';
import {DAY, MINUTE} from '../time/dates';
import {MAX_REMINDERS, planReminders} from './planReminders';

const PLACES = [
  [52.52, 13.405, 'Europe/Berlin'],
  [48.1374, 11.5755, 'Europe/Berlin'],
  [69.65, 18.96, 'Europe/Oslo'],
  [-36.85, 174.76, 'Pacific/Auckland'],
  [-33.45, -70.67, 'America/Santiago'],
].map(([lat, lng, timeZone]) => ({lat, lng, timeZone, cityLabel: timeZone}));

function input(place, now, paused = false) {
  const settings = {...defaultSettings('en'), place};
  return {almanac: createAlmanac(basisOf(settings)), now, settings, paused};
}

const anyPlace = fc.constantFrom(...PLACES);
const anyNow = fc
  .integer({min: 0, max: 365 * 1440})
  .map(minutes => Date.UTC(2027, 0, 1) + minutes * MINUTE);

test('Munich’s Isha after midnight, and its review, belong to the evening', () => {
  const now = Date.parse('2027-06-22T00:05:00+02:00');
  const [isha, review, fajr] = planReminders(input(PLACES[1], now));
  expect(isha).toMatchObject({about: 'isha', date: '2027-06-21'});
  expect(Math.abs(isha.at - now - 7 * MINUTE)).toBeLessThanOrEqual(MINUTE);
  expect(review).toMatchObject({
    about: 'review',
    date: '2027-06-21',
    at: isha.at + 30 * MINUTE,
  });
  expect(fajr).toMatchObject({about: 'fajr', date: '2027-06-22'});
});

test('a window skips no prayer, fits both platforms, and marks its end', () => {
  fc.assert(
    fc.property(anyPlace, anyNow, (place, now) => {
      const given = input(place, now);
      const plan = planReminders(given);
      expect(new Set(plan.map(each => each.id)).size).toBe(MAX_REMINDERS);
      expect(plan.filter(each => each.last)).toEqual([plan.at(-1)]);
      let after = now;
      for (const each of plan.filter(({about}) => about !== 'review')) {
        const {prayer, adhan, date} = nextPrayer(given.almanac, after);
        expect(each).toMatchObject({about: prayer, at: adhan, date});
        after = adhan;
      }
    }),
  );
});

test('a renewal keeps the ids and times of all that still lies ahead', () => {
  fc.assert(
    fc.property(anyPlace, anyNow, fc.nat(3 * DAY), (place, now, later) => {
      const slots = at =>
        planReminders(input(place, at)).map(each => [each.id, each.at]);
      const ahead = slots(now).filter(([, at]) => at > now + later);
      expect(slots(now + later).slice(0, ahead.length)).toEqual(ahead);
    }),
  );
});

test('a pause leaves the review only, within the reach of a timer', () => {
  const now = Date.UTC(2027, 0, 6, 12);
  const plan = planReminders(input(PLACES[0], now, true));
  expect(new Set(plan.map(each => each.about))).toEqual(new Set(['review']));
  expect(plan.at(-1).at - now).toBeLessThan(2 ** 31);
});
