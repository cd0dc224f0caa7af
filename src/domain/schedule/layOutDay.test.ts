import fc from 'fast-check';
import {PRAYERS} from '../../model/basics';
import {
  anyDate,
  anyTiming,
  berlinAlmanac,
  mosqueDay,
  viewOf,
} from '../testing/builders';
import {clockAt} from '../time/zones';
import {freeMinutes, itemsOf, layOutDay} from './layOutDay';
import {overlapOf} from './spans';

const DATE = '2027-01-06';
const clock = instant => clockAt(instant, 'Europe/Berlin');

function layOut(
  tasks,
  {date = DATE, published = [], practices = [], ...settings} = {},
) {
  return layOutDay({
    day: berlinAlmanac(published)(date),
    tasks: tasks.map((fields, index) =>
      viewOf({date, createdAt: index, ...fields}, `t${index}`),
    ),
    practices,
    settings: {prayerMin: 15, jumuahSitting: 0, ...settings},
  });
}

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
    'next 14:07',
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
  expect(starts(layout)).toEqual(['long 12:28', 'next 14:28']);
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

test('overlaps are named, and free time counts from now', () => {
  const practices = [
    {
      id: 'p',
      name: 'Adhkar',
      anchorPrayer: 'dhuhr',
      offsetMin: 20,
      active: true,
      startDate: DATE,
    },
  ];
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

test('a window task that is not flagged overlaps nothing and stays in its window', () => {
  const tasks = fc.array(anyTiming, {maxLength: 25});
  fc.assert(
    fc.property(
      anyDate,
      tasks,
      fc.integer({min: 0, max: 60}),
      fc.boolean(),
      (date, list, prayerMin, atMosque) => {
        const layout = layOut(list, {
          date,
          prayerMin,
          published: atMosque ? [mosqueDay(date)] : [],
        });
        const all = [...layout.beforeFajr, ...itemsOf(layout)];
        const kept = PRAYERS.map(prayer => layout.blocks[prayer].kept);
        expect(all).toHaveLength(list.length);
        for (const item of all.filter(
          each => each.view.task.anchorMode === 'window' && !each.overrunMin,
        )) {
          const {adhan, end} = layout.blocks[item.prayer].window;
          expect(item.start >= adhan && item.end <= end).toBe(true);
          expect(
            [...all, ...kept].filter(other => overlapOf(item, other) > 0),
          ).toEqual([item]);
        }
      },
    ),
    {numRuns: 400},
  );
});
