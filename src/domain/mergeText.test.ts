import fc from 'fast-check';
import {keepBoth} from './mergeText';

const text = fc.string({unit: fc.constantFrom('a', 'b', ' ', '\n')});

test.each([
  ['My team', 'tea', 'My team\n\ntea'],
  ['Family dinner', 'Family', 'Family dinner'],
  ['', 'Rain', 'Rain'],
  ['Agenda\nHall', 'Agenda\nBudget\n', 'Agenda\nHall\n\nBudget'],
])('%j over %j gives %j', (winner, loser, both) => {
  expect(keepBoth(winner, loser)).toBe(both);
});

test('the winner stands first, no line is lost, and merging again adds nothing', () => {
  fc.assert(
    fc.property(text, text, (winner, loser) => {
      const both = keepBoth(winner, loser);
      const lines = both.split('\n').map(line => line.trim());
      expect(both.startsWith(winner.trimEnd())).toBe(true);
      for (const line of loser.split('\n')) {
        expect(lines.some(each => each.startsWith(line.trim()))).toBe(true);
      }
      expect(keepBoth(both, loser)).toBe(both);
    }),
  );
});
