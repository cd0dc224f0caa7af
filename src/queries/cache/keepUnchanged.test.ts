import fc from 'fast-check';
import {keepUnchanged} from './keepUnchanged';

const row = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  title: fc.constantFrom('x', 'y'),
  repeat: fc.option(fc.record({weekdays: fc.subarray([0, 5])})),
});
const rows = fc.uniqueArray(row, {selector: each => each.id});
const copy = value => JSON.parse(JSON.stringify(value));

test('the result equals the new value, and is the old one if nothing changed', () => {
  const json = fc.jsonValue({maxDepth: 3}).map(copy);
  fc.assert(
    fc.property(json, json, (before, after) => {
      expect(keepUnchanged(before, after)).toEqual(after);
      expect(keepUnchanged(before, copy(before))).toBe(before);
    }),
  );
});

test('a row keeps its identity exactly if it is unchanged, wherever it moved', () => {
  fc.assert(
    fc.property(rows.map(copy), rows.map(copy), (before, after) => {
      const {task} = keepUnchanged({task: before}, {task: after});
      expect(task).toEqual(after);
      for (const kept of task) {
        const old = before.find(each => each.id === kept.id);
        expect(kept === old).toBe(JSON.stringify(kept) === JSON.stringify(old));
      }
    }),
  );
});
