import fc from 'fast-check';
import {capStamps, mergeFields} from './merge';

const NOW = 1_000_000;
const start = {row: {a: 0, b: 0, c: 0}, stamps: {'*': 0}};
const edits = fc
  .uniqueArray(
    fc.tuple(fc.integer({min: 1, max: 99}), fc.subarray(['a', 'b', 'c'])),
    {
      selector: ([stamp]) => stamp,
    },
  )
  .map(list =>
    list.map(([stamp, fields]) => ({
      row: Object.fromEntries(fields.map(field => [field, stamp])),
      stamps: {'*': stamp},
    })),
  );

test('in any order and however often, each field ends with its latest write', () => {
  fc.assert(
    fc.property(edits, list => {
      const latest = field =>
        Math.max(0, ...list.map(edit => edit.row[field] ?? 0));
      for (const order of [list, [...list].reverse(), [...list, ...list]]) {
        expect(order.reduce(mergeFields, start).row).toEqual({
          a: latest('a'),
          b: latest('b'),
          c: latest('c'),
        });
      }
    }),
  );
});

test('a tie goes to the settled version', () => {
  expect(mergeFields(start, {row: {a: 1}, stamps: {'*': 0}})).toEqual({
    ...start,
    won: [],
  });
});

test('a stamp from the future is capped once, and the same at every replay', () => {
  fc.assert(
    fc.property(fc.integer({min: 2001}), fc.nat(), (ahead, waited) => {
      const sent = {'*': 5, a: NOW + ahead};
      const first = capStamps(sent, undefined, NOW);
      expect(first.stamps).toEqual({'*': 5, a: NOW});
      expect(capStamps(sent, first, NOW + waited)).toEqual(first);
    }),
  );
});

test('a capped stamp still outranks what the row has', () => {
  const known = {stamps: {'*': NOW + 1500}};
  expect(capStamps({'*': 9 * NOW}, known, NOW).stamps).toEqual({
    '*': NOW + 1501,
  });
});
