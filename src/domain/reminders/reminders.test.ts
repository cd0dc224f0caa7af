import fc from 'fast-check';
import {defaultSettings} from '../../model/settings';
import {basisOf} from '../prayer/history';
import {createAlmanac, dayAt, nextPrayer} from '../prayer/prayerDay';
import {DAY_KINDS, planDay} from '../schedule/planDays';
import {viewOf} from '../testing/builders';
import {DAY, MINUTE, dateRange} from '../time/dates';
import {DAILY} from '../../model/repeat';
import {dayReminders} from './dayReminders';
import {isPickSettled, pickReminders, reminderDays} from './pickReminders';

const PLACES = [
  [52.52, 13.405, 'Europe/Berlin'],
  [48.1374, 11.5755, 'Europe/Berlin'],
  [69.65, 18.96, 'Europe/Oslo'],
  [-36.85, 174.76, 'Pacific/Auckland'],
  [-33.45, -70.67, 'America/Santiago'],
].map(([lat, lng, timeZone]) => ({lat, lng, timeZone, cityLabel: timeZone}));

const NO_ROWS = Object.fromEntries(DAY_KINDS.map(kind => [kind, []]));

/** Each day's reminders, and the pick of them all. */
function plan(place, now, someRows = {}, chosen = {}) {
  const settings = {...defaultSettings('en'), place, ...chosen};
  const almanac = createAlmanac(basisOf(settings));
  const rows = {...NO_ROWS, ...someRows};
  const room = {now, capacity: 50};
  const {from, to} = reminderDays(dayAt(almanac, now).date);
  const days = dateRange(from, to).map(date => ({
    fajr: almanac(date).windows.fajr.adhan,
    all: dayReminders(
      planDay(rows, date, {almanac, userId: null}),
      rows,
      settings,
    ),
  }));
  const all = days.flatMap(day => day.all);
  return {almanac, room, days, all, picked: pickReminders(all, room)};
}

const anyPlace = fc.constantFrom(...PLACES);
const anyNow = fc
  .integer({min: 0, max: 365 * 1440})
  .map(minutes => Date.UTC(2027, 0, 10) + minutes * MINUTE);
/** Up to 40 daily tasks with reminders. */
const anyCrowd = fc
  .array(fc.tuple(fc.nat(240), fc.constantFrom(0, 10, 1440)), {
    maxLength: 40,
    size: 'max',
  })
  .map(tasks => ({
    task: tasks.map(([offsetMin, reminderMin], index) => {
      const fields = {
        title: 'Task',
        anchorMode: 'offset',
        offsetMin,
        reminderMin,
      };
      const id = `series${index}`;
      return {...viewOf(fields, id).task, repeat: DAILY, seriesId: id};
    }),
  }));
const few = {numRuns: 25};

test('Munich’s Isha after midnight, and its review, belong to the evening', () => {
  const now = Date.parse('2027-06-22T00:05:00+02:00');
  const [isha, review, fajr] = plan(PLACES[1], now).picked;
  expect(Math.abs(isha.at - now - 7 * MINUTE)).toBeLessThanOrEqual(MINUTE);
  expect([isha.id, review.id, fajr.id]).toEqual([
    '2027-06-21/isha',
    '2027-06-21/review',
    '2027-06-22/fajr',
  ]);
  expect(review.at).toBe(isha.at + 30 * MINUTE);
});

test('without tasks, no prayer is skipped, and only the end is marked', () => {
  fc.assert(
    fc.property(anyPlace, anyNow, (place, now) => {
      const {almanac, picked} = plan(place, now);
      expect(new Set(picked.map(each => each.id)).size).toBe(50);
      expect(picked.filter(each => each.last)).toEqual([picked.at(-1)]);
      let after = now;
      for (const each of picked.filter(({kind}) => kind === 'prayer')) {
        after = nextPrayer(almanac, after).adhan;
        expect(each.at).toBe(after);
      }
    }),
    few,
  );
});

test('a crowd of tasks leaves three days’ adhans, and the rest goes to the soonest', () => {
  fc.assert(
    fc.property(anyPlace, anyNow, anyCrowd, (place, now, rows) => {
      const {all, picked} = plan(place, now, rows);
      const ids = new Set(picked.map(each => each.id));
      const left = all.filter(each => each.at > now && !ids.has(each.id));
      const soonestLeft = Math.min(...left.map(each => each.at));
      const isKept = ({kind, at}) => kind === 'prayer' && at < now + 3 * DAY;
      expect(ids.size).toBe(50);
      expect(left.filter(isKept)).toEqual([]);
      expect(
        picked.filter(each => each.at > soonestLeft && !isKept(each)),
      ).toEqual([]);
      expect(picked.find(each => each.last).at).toBeLessThanOrEqual(
        soonestLeft,
      );
    }),
    few,
  );
});

test('stopping at the first settled day gives the same pick', () => {
  fc.assert(
    fc.property(anyPlace, anyNow, anyCrowd, (place, now, rows) => {
      const {days, room, picked} = plan(place, now, rows);
      const before = index => days.slice(0, index).flatMap(day => day.all);
      const stop = days.findIndex(({fajr}, index) =>
        isPickSettled(before(index), fajr, room),
      );
      const brief = list => list.map(({id, at, last}) => [id, at, last]);
      expect(stop).toBeGreaterThan(0);
      expect(brief(pickReminders(before(stop), room))).toEqual(brief(picked));
    }),
    few,
  );
});

test('a pause leaves the review only, within the reach of a browser’s timer', () => {
  const now = Date.UTC(2027, 0, 6, 12);
  const pause = [{startDate: '2027-01-06', endDate: null}];
  const {picked} = plan(PLACES[0], now, {pause});
  expect(new Set(picked.map(each => each.kind))).toEqual(new Set(['review']));
  expect(picked.at(-1).at - now).toBeLessThan(2 ** 31);
  expect(picked.at(-1).last).toBe(true);
});

test('a lone task’s reminder does not ask to open the app', () => {
  const task = [viewOf({title: 'Task', reminderMin: 0}).task];
  const none = {prayerReminders: false, reviewReminder: false};
  const {picked} = plan(PLACES[0], Date.UTC(2027, 0, 6, 8), {task}, none);
  expect(picked).toMatchObject([{kind: 'task', last: false}]);
});
