import fc from 'fast-check';
import {
  dropIndex,
  endsItem,
  moveItem,
  readItems,
  rowAt,
  rowsInSight,
} from './checklist';

const newId = () => 'item';
const read = text =>
  readItems(text, 0, newId).map(item => [item.text, item.done]);

test('a pasted list loses its bullets and keeps its ticks', () => {
  expect(
    read('- [x] Dates\r\n\r\n2. 3 eggs\n• Milk\n☐ Rice\n-5 °C freezer'),
  ).toEqual([
    ['Dates', true],
    ['3 eggs', false],
    ['Milk', false],
    ['Rice', false],
    ['-5 °C freezer', false],
  ]);
  expect(readItems('a\nb', 199, newId)).toBeNull();
});

test('one pasted line is read like several, but a date keeps its number', () => {
  expect(['- [x] one', '1. [ ] two', '1. Mai\n'].flatMap(read)).toEqual([
    ['one', true],
    ['two', false],
    ['1. Mai', false],
  ]);
  expect([
    endsItem('', '- [x] one'),
    endsItem('- ', '- o'),
    endsItem('', 'one'),
  ]).toEqual([true, false, false]);
});

test('the rows in sight and the gaps between them are as tall as the list', () =>
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 44, max: 144}), {minLength: 1, maxLength: 200}),
      fc.nat(9000),
      fc.nat(199),
      (heights, from, kept) => {
        const parts = rowsInSight(
          heights,
          {from, to: from + 880},
          at => at === kept,
        );
        const drawn = parts.filter(part => !part.gap).map(part => part.index);
        const sum = list => list.reduce((a, b) => a + b, 0);
        expect(sum(parts.map(({index, gap}) => gap ?? heights[index]))).toBe(
          sum(heights),
        );
        expect(drawn.length).toBeLessThanOrEqual(22);
        expect(drawn.includes(kept)).toBe(kept < heights.length);
        expect(
          drawn.includes(rowAt(heights, from)) || from >= sum(heights),
        ).toBe(true);
      },
    ),
  ));

test('a drag keeps every item, and passes a row at its middle', () => {
  expect(
    [21, 23, 80, -500].map(distance =>
      dropIndex([44, 44, 44, 64], 1, distance),
    ),
  ).toEqual([1, 2, 3, 0]);
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({min: 44, max: 200}), {minLength: 1}),
      fc.nat(),
      fc.integer(),
      (rows, pick, distance) => {
        const from = pick % rows.length;
        const to = dropIndex(rows, from, distance);
        const moved = moveItem(rows, from, to);
        expect(moved[to]).toBe(rows[from]);
        expect([...moved].sort()).toEqual([...rows].sort());
      },
    ),
  );
});
