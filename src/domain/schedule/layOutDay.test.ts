import fc from 'fast-check';
import {PRAYERS} from '../../model/basics';
import {PRACTICE_DEFAULTS} from '../../model/worship';
import {
  anyDate,
  anyTiming,
  appointment,
  eventOf,
  inputOf,
  mosqueDay,
} from '../testing/builders';
import {clockAt} from '../time/zones';
import {freeMinutes, itemsOf, layOutDay, noRoomOf} from './layOutDay';
import {overlapOf} from './spans';

const DATE = '2027-01-06';
const clock = instant => clockAt(instant, 'Europe/Berlin');
const layOut = (tasks, options?) => layOutDay(inputOf(tasks, options));
const practiceOf = fields => ({
  ...PRACTICE_DEFAULTS,
  id: 'p',
  name: 'Adhkar',
  active: true,
  startDate: DATE,
  ...fields,
});

const starts = layout =>
  itemsOf(layout).map(item => `${item.title} ${clock(item.start)}`);

test('window tasks fill the gaps around an offset task, and the last overruns', () => {
  const layout = layOut(
    [
      {title: 'offset', anchorMode: 'offset', offsetMin: 30},
      {title: 'A', durationMin: 15},
      {title: 'B'},
      {title: 'C', durationMin: 20},
      {title: 'next', anchorPrayer: 'asr'},
    ],
    {prayerMin: 15},
  );
  expect(starts(layout)).toEqual([
    'A 12:28',
    'offset 12:43',
    'B 13:13',
    'C 13:43',
    'next 14:18',
  ]);
  expect(itemsOf(layout).map(item => item.overrunMin)).toEqual([
    0, 0, 0, 11, 0,
  ]);
});

test('the next window makes way for a task that overruns', () => {
  const layout = layOut([
    {title: 'long', durationMin: 120},
    {title: 'next', anchorPrayer: 'asr'},
  ]);
  expect(starts(layout)).toEqual(['long 12:28', 'next 14:43']);
});

test('a higher priority goes first', () => {
  expect(
    starts(layOut([{title: 'old'}, {title: 'urgent', priority: 'high'}])),
  ).toEqual(['urgent 12:28', 'old 12:58']);
});

test('the gap before the iqama is used only when nothing fits after the prayer', () => {
  const published = [
    mosqueDay(DATE, {dhuhr: {adhan: '12:15', iqama: '13:00'}}),
  ];
  const layout = layOut([{title: 'first'}, {title: 'second'}], {published});
  expect(starts(layout)).toEqual(['second 12:15', 'first 13:15']);
});

test('Jumu’ah keeps 45 minutes from the chosen sitting', () => {
  const date = '2027-01-08';
  const published = [mosqueDay(date, {jumuah: ['12:20', '12:40']})];
  const task = [{title: 'A', durationMin: 15}];
  expect(starts(layOut(task, {date, published}))).toEqual(['A 13:05']);
  expect(starts(layOut(task, {date, published, jumuahSitting: 1}))).toEqual([
    'A 13:25',
  ]);
});

test('an overrun does not use up the next prayer’s minutes', () => {
  const withLong = more =>
    starts(
      layOut([
        {title: 'Long', anchorPrayer: 'maghrib', durationMin: 120, ...more},
        {title: 'Next', anchorPrayer: 'isha'},
      ]),
    );
  // Isha is at 18:08, and the long task ends at 18:24.
  expect(withLong({})).toEqual(['Long 16:24', 'Next 18:39']);
  expect(withLong({canPrayDuring: true})).toEqual(['Long 16:24', 'Next 18:24']);
});

test('overlaps are named, and free time counts from now', () => {
  const practices = [practiceOf({anchorPrayer: 'dhuhr', offsetMin: 20})];
  const layout = layOut(
    [{title: 'Call', anchorMode: 'fixed', fixedTime: '12:38'}],
    {practices},
  );
  expect(itemsOf(layout)[1].overlap).toEqual({
    kind: 'item',
    title: 'Adhkar',
    minutes: 5,
  });
  expect(freeMinutes(layout.blocks.dhuhr, 0)).toBe(49);
  expect(
    freeMinutes(layout.blocks.dhuhr, Date.parse(`${DATE}T13:42+01:00`)),
  ).toBe(10);
});

test('a practice is no overlap for what one can pray during, but a task is', () => {
  const practices = [practiceOf({anchorPrayer: 'dhuhr', offsetMin: 20})];
  const shift = appointment('Shift', '12:00', 100, {canPrayDuring: true});
  const overlaps = tasks =>
    itemsOf(layOut(tasks, {practices})).map(item => item.overlap?.title);
  expect(overlaps([shift])).toEqual([undefined, undefined]);
  expect(overlaps([shift, appointment('Call', '13:00', 5)])).toEqual([
    'Call',
    undefined,
    'Shift',
  ]);
});

test.each([
  [
    'suhoor',
    '22:00',
    {
      anchorMode: 'before',
      anchorPrayer: 'fajr',
      offsetMin: 40,
      date: '2027-01-07',
    },
  ],
  [
    'tahajjud',
    '22:00',
    {anchorMode: 'offset', anchorPrayer: 'isha', anchorPoint: 'lastThird'},
  ],
  [
    'iftar',
    '14:00',
    {anchorMode: 'offset', anchorPrayer: 'maghrib', canPrayDuring: true},
  ],
])(
  '%s overlaps a shift only if one cannot pray during it',
  (title, from, timing) => {
    const overlaps = canPrayDuring =>
      itemsOf(
        layOut([
          appointment('Shift', from, 480, {canPrayDuring}),
          {title, offsetMin: 0, ...timing},
        ]),
      ).map(item => item.overlap?.title);
    expect(overlaps(true)).toEqual([undefined, undefined]);
    expect(overlaps(false)).toEqual([title, 'Shift']);
  },
);

test('tasks and practices count from the iqama, sunrise and the last third', () => {
  const at = (title, anchorMode, anchorPrayer, anchorPoint, offsetMin) => ({
    title,
    anchorMode,
    anchorPrayer,
    anchorPoint,
    offsetMin,
  });
  const layout = layOut(
    [
      at('walk', 'offset', 'fajr', 'sunrise', 20),
      at('cook', 'before', 'maghrib', 'adhan', 60),
      at('no iqama', 'offset', 'asr', 'iqama', 20),
      at('leave', 'before', 'isha', 'iqama', 30),
    ],
    {
      published: [mosqueDay(DATE), mosqueDay('2027-01-07')],
      practices: [
        practiceOf({
          name: 'Tahajjud',
          anchorPrayer: 'isha',
          anchorPoint: 'lastThird',
          offsetMin: 0,
        }),
      ],
    },
  );
  expect(starts(layout)).toEqual([
    'walk 08:36',
    'no iqama 14:15',
    'cook 15:10',
    'leave 18:30',
    'Tahajjud 01:30',
  ]);
  expect(layout.blocks.asr.items.at(-1).title).toBe('cook');
});

test('a task before Fajr keeps that Fajr’s date, and shows on both days', () => {
  const suhoor = [
    {
      title: 'Suhoor',
      date: DATE,
      anchorMode: 'before',
      anchorPrayer: 'fajr',
      offsetMin: 45,
    },
  ];
  const own = layOut(suhoor);
  expect(itemsOf(own)).toEqual([]);
  const {start} = own.beforeFajr[0];
  expect(own.day.windows.fajr.adhan - start).toBe(45 * 60_000);
  expect(layOut(suhoor, {date: '2027-01-05'}).blocks.isha.items).toMatchObject([
    {start},
  ]);
});

test('window tasks keep clear of busy events only, and an all-day one holds no time', () => {
  const events = [
    eventOf('Call', `${DATE}T12:30+01:00`, `${DATE}T13:00+01:00`),
    eventOf('Maybe', `${DATE}T13:00+01:00`, `${DATE}T13:30+01:00`, {
      busy: false,
    }),
    eventOf('Holiday', `${DATE}T00:00+01:00`, '2027-01-07T00:00+01:00', {
      allDay: true,
    }),
  ];
  const layout = layOut([{title: 'A'}], {events});
  expect(starts(layout)).toEqual(['Call 12:30', 'Maybe 13:00', 'A 13:00']);
  expect(layout.allDay).toMatchObject([{title: 'Holiday'}]);
});

describe('sleep', () => {
  const manchester = {
    lat: 53.48,
    lng: -2.24,
    cityLabel: 'Manchester',
    timeZone: 'Europe/London',
  };

  test('a morning task in June waits until getting up, unless that is at Fajr', () => {
    const startWith = settings => {
      const call = {anchorPrayer: 'fajr', durationMin: 15};
      const [item] = itemsOf(
        layOut([call], {date: '2027-06-15', place: manchester, ...settings}),
      );
      return clockAt(item.start, manchester.timeZone);
    };
    expect(startWith({})).toBe('06:30');
    expect(startWith({wakeTime: null})).toBe('03:55');
  });

  test('of ten hour-long tasks in Isha none starts after bedtime, where free time ends', () => {
    const layout = layOut(
      Array(10).fill({anchorPrayer: 'isha', durationMin: 60}),
    );
    const {items, noRoom, slot} = layout.blocks.isha;
    expect(items.map(item => item.overruns)).toEqual([
      null,
      null,
      null,
      null,
      'bedtime',
    ]);
    expect(clock(items.at(-1).start) < '23:00').toBe(true);
    expect(noRoom).toHaveLength(5);
    expect(freeMinutes(layout.blocks.isha, 0)).toBe(0);
    expect(freeMinutes(layOut([]).blocks.isha, 0)).toBe(
      (Date.parse(`${DATE}T23:00+01:00`) - slot.end) / 60_000,
    );
  });

  test('an appointment ignores it, and a night worker sleeps by day', () => {
    const tasks = [
      {title: 'A'},
      {title: 'B', anchorPrayer: 'isha', durationMin: 480},
      appointment('C', '10:00', 30),
    ];
    const layout = layOut(tasks, {bedtime: '08:00', wakeTime: '13:00'});
    expect(starts(layout).slice(0, 2)).toEqual(['C 10:00', 'A 13:00']);
    expect(layout.blocks.isha.items).toMatchObject([{overruns: null}]);
  });
});

test('of three 2-hour tasks in Maghrib’s window, two have no room', () => {
  const layout = layOut(
    Array(3).fill({anchorPrayer: 'maghrib', durationMin: 120}),
  );
  expect(itemsOf(layout)).toMatchObject([{id: 't0', overruns: 'isha'}]);
  expect(layout.blocks.maghrib.noRoom.map(view => view.task.id)).toEqual([
    't1',
    't2',
  ]);
});

test('a task that runs past Fajr makes the morning’s wait', () => {
  const tasks = [
    {
      title: 'night',
      date: '2027-01-05',
      anchorPrayer: 'isha',
      durationMin: 600,
    },
    appointment('visit', '18:30', 240, {date: '2027-01-05'}),
    {title: 'morning', anchorPrayer: 'fajr'},
  ];
  const layout = layOut(tasks);
  expect(layout.overnight).toMatchObject([{title: 'night'}]);
  expect(starts(layout)).toEqual(['morning 08:45']);
});

test('each task shows once, in the order of time, and a window task that is not flagged overlaps nothing', () => {
  fc.assert(
    fc.property(
      anyDate,
      fc.array(anyTiming, {maxLength: 25}),
      fc.integer({min: 0, max: 60}),
      fc.boolean(),
      (date, list, prayerMin, atMosque) => {
        const layout = layOut(list, {
          date,
          prayerMin,
          published: atMosque ? [mosqueDay(date)] : [],
        });
        const all = [...layout.beforeFajr, ...itemsOf(layout)];
        expect(all.length + noRoomOf(layout).length).toBe(list.length);
        const times = all.map(item => item.start);
        expect(times).toEqual([...times].sort((a, b) => a - b));

        const kept = [
          ...PRAYERS.map(prayer => layout.blocks[prayer].slot),
          ...layout.day.sleep,
        ];
        for (const item of all) {
          const others = all.filter(
            other => other !== item && overlapOf(item, other) > 0,
          );
          expect(others.length === 0 || item.overlap !== null).toBe(true);
          if (item.view.task.anchorMode === 'window' && !item.overruns) {
            const {adhan, end} =
              layout.day.windows[item.view.task.anchorPrayer];
            expect(item.start >= adhan && item.end <= end).toBe(true);
            expect(
              [
                ...kept,
                ...others.filter(
                  other =>
                    other.view.task.anchorMode !== 'window' || !other.overruns,
                ),
              ].filter(other => overlapOf(item, other) > 0),
            ).toEqual([]);
          }
        }
      },
    ),
    {numRuns: 300},
  );
});
