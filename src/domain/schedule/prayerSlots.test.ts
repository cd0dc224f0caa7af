import fc from 'fast-check';
import {PRAYERS} from '../../model/basics';
import {
  FRANKFURT,
  anyDate,
  anyTiming,
  appointment,
  eventOf,
  inputOf,
  mosqueDay,
} from '../testing/builders';
import {MINUTE} from '../time/dates';
import {clockAt} from '../time/zones';
import {itemsOf, layOutDay} from './layOutDay';
import {waysOut} from './waysOut';

const MONDAY = {date: '2027-01-11', place: FRANKFURT};
const FRIDAY = '2027-01-08';
const clock = instant => clockAt(instant, 'Europe/Berlin');
const layOut = (tasks, options = MONDAY) => layOutDay(inputOf(tasks, options));
const slotOf = (layout, prayer) => {
  const {state, start} = layout.blocks[prayer].slot;
  return state === 'noTime' ? state : `${state} ${clock(start)}`;
};

test('a workshop over all of Maghrib leaves it no time, and each way out gives it back', () => {
  const input = inputOf([appointment('Workshop', '16:00', 165)], MONDAY);
  const layout = layOutDay(input);
  const [workshop] = itemsOf(layout);
  expect(slotOf(layout, 'maghrib')).toBe('noTime');
  expect(workshop).toMatchObject({noTimeFor: ['maghrib'], moves: ['isha']});
  expect(
    waysOut(input, 'maghrib', workshop, 0).map(way => [
      way.kind,
      clock(way.at),
      clock(way.prayAt),
    ]),
  ).toEqual([
    ['endEarlier', '18:20', '18:20'],
    ['startLater', '17:00', '16:45'],
  ]);
  expect(
    waysOut(input, 'maghrib', workshop, Date.parse('2027-01-11T17:30+01:00')),
  ).toHaveLength(1);
});

test('after a meeting over its adhan, Dhuhr is prayed at 14:00', () => {
  const layout = layOut([
    appointment('Planning', '12:00', 120),
    {title: 'A', durationMin: 10},
  ]);
  expect(slotOf(layout, 'dhuhr')).toBe('moved 14:00');
  expect(clock(layout.blocks.dhuhr.items[0].start)).toBe('14:15');
});

test('a shift names each prayer that it covers, and none if one can pray during it', () => {
  const [shift] = itemsOf(layOut([appointment('Shift', '08:00', 600)]));
  expect(shift).toMatchObject({
    noTimeFor: ['dhuhr', 'asr'],
    moves: ['maghrib'],
  });
  const layout = layOut([
    appointment('Shift', '08:00', 600, {canPrayDuring: true}),
  ]);
  expect(itemsOf(layout)).toMatchObject([
    {noTimeFor: [], moves: [], overruns: null, overlap: null},
  ]);
  expect(PRAYERS.map(prayer => layout.blocks[prayer].slot.state)).toEqual(
    Array(5).fill('usual'),
  );
});

test('Fajr lasts until sunrise only, also under the previous night’s shift', () => {
  const night = [
    appointment('Night shift', '23:00', 555, {date: '2027-01-10'}),
  ];
  expect(slotOf(layOut(night), 'fajr')).toBe('noTime');
  expect(itemsOf(layOut(night, {...MONDAY, date: '2027-01-10'}))).toMatchObject(
    [{noTimeFor: ['fajr']}],
  );
});

test('a busy event and another block’s task are in the way, but not its own', () => {
  const meeting = more => ({
    ...MONDAY,
    events: [
      eventOf('Call', '2027-01-11T12:30+01:00', '2027-01-11T13:00+01:00', more),
    ],
  });
  expect(slotOf(layOut([], meeting({})), 'dhuhr')).toBe('moved 13:00');
  expect(slotOf(layOut([], meeting({busy: false})), 'dhuhr')).toBe(
    'usual 12:34',
  );
  expect(slotOf(layOut([{anchorMode: 'before', offsetMin: 10}]), 'dhuhr')).toBe(
    'moved 12:54',
  );
  const own = layOut([{anchorMode: 'offset', offsetMin: 5}]);
  expect(slotOf(own, 'dhuhr')).toBe('usual 12:34');
  expect(itemsOf(own)[0].overlap).toEqual({
    kind: 'prayer',
    prayer: 'dhuhr',
    minutes: 10,
  });
});

test('Jumu’ah moves only to another sitting', () => {
  const meeting = [appointment('Meeting', '12:00', 40)];
  const at = (jumuah, more = {}) =>
    slotOf(
      layOut(meeting, {
        date: FRIDAY,
        published: [mosqueDay(FRIDAY, {jumuah})],
        ...more,
      }),
      'dhuhr',
    );
  expect(at(['12:20'])).toBe('noTime');
  expect(at(['12:20', '13:10'])).toBe('moved 13:10');
  expect(at(['12:20'], {attendsJumuah: false})).toBe('moved 12:40');
  const {window, slot} = layOut([], {date: FRIDAY}).blocks.dhuhr;
  expect([window.isJumuah, slot.end - slot.start]).toEqual([true, 45 * MINUTE]);
});

test('a prayer has no time exactly when a search by the minute finds no gap', () => {
  const anyAppointment = fc
    .tuple(anyTiming, fc.boolean(), fc.boolean())
    .map(([timing, a, b]) => ({
      ...timing,
      anchorMode: 'fixed',
      canPrayDuring: a && b,
    }));
  let found = 0;
  fc.assert(
    fc.property(
      anyDate,
      fc.array(anyAppointment, {maxLength: 12}),
      fc.integer({min: 0, max: 60}),
      (date, tasks, prayerMin) => {
        const layout = layOut(tasks, {date, prayerMin, attendsJumuah: false});
        const obstacles = [...layout.beforeFajr, ...itemsOf(layout)].filter(
          item => !item.view.task.canPrayDuring,
        );
        const needed = Math.max(1, prayerMin) * MINUTE;
        const isFree = start =>
          obstacles.every(
            item => item.end <= start || item.start >= start + needed,
          );
        for (const prayer of PRAYERS) {
          const {window, slot} = layout.blocks[prayer];
          const until = prayer === 'fajr' ? layout.day.sunrise : window.end;
          let first = isFree(window.adhan) ? window.adhan : null;
          for (
            let at = window.adhan;
            first === null && at + needed <= until;
            at += MINUTE
          ) {
            first = isFree(at) ? at : null;
          }
          found += Number(first === null);
          expect(slot.state === 'noTime' ? null : slot.start).toBe(first);
        }
      },
    ),
    {numRuns: 300},
  );
  expect(found).toBeGreaterThan(50);
});
