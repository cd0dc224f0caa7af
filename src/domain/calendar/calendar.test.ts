import fc from 'fast-check';
import {overlapOf} from '../schedule/spans';
import {addDays, datesOfMonth, weekdayOf} from '../time/dates';
import {inLanes} from './lanes';
import {datesShown, stepPeriod} from './periods';

it('never draws two spans over each other, and gives a lone one the width', () => {
  const span = fc
    .tuple(fc.nat(200), fc.integer({min: 1, max: 60}))
    .map(([start, length]) => ({start, end: start + length}));
  fc.assert(
    fc.property(fc.array(span, {maxLength: 15}), spans => {
      const {placed} = inLanes(spans, Infinity);
      expect(placed).toHaveLength(spans.length);
      for (const one of placed) {
        const met = placed.filter(
          other => other !== one && overlapOf(one, other) > 0,
        );
        expect(one.lane).toBeLessThan(one.lanes);
        expect(one.lanes === 1).toBe(met.length === 0);
        for (const other of met) {
          expect(other.lanes).toBe(one.lanes);
          expect(other.lane).not.toBe(one.lane);
        }
      }
    }),
  );
});

it('counts what does not fit the lanes, and draws nothing over another', () => {
  const span = fc
    .tuple(fc.nat(200), fc.integer({min: 1, max: 60}))
    .map(([start, length]) => ({start, end: start + length}));
  fc.assert(
    fc.property(
      fc.array(span, {maxLength: 30}),
      fc.integer({min: 2, max: 3}),
      (spans, most) => {
        const {placed, overflows} = inLanes(spans, most);
        const hidden = overflows.reduce((sum, each) => sum + each.count, 0);
        expect(placed.length + hidden).toBe(spans.length);
        const drawn = [...placed, ...overflows];
        for (const one of drawn) {
          expect(one.lane).toBeLessThan(Math.min(one.lanes, most));
          expect(
            drawn.filter(
              other => other.lane === one.lane && overlapOf(one, other) > 0,
            ),
          ).toEqual([one]);
        }
      },
    ),
  );
});

const anyDate = fc.nat(3000).map(days => addDays('2024-01-01', days));

it('shows a month in whole weeks from the first day of the week', () => {
  fc.assert(
    fc.property(anyDate, fc.nat(6), (date, weekStart) => {
      const shown = datesShown('month', date, weekStart);
      const month = datesOfMonth(date.slice(0, 7));
      expect(weekdayOf(shown[0])).toBe(weekStart);
      expect(shown.length % 7).toBe(0);
      expect(shown.slice(0, 7)).toContain(month[0]);
      expect(shown.slice(-7)).toContain(month.at(-1));
    }),
  );
});

it('steps to the next period without a gap', () => {
  fc.assert(
    fc.property(anyDate, fc.constantFrom('days', 'week'), (date, view) => {
      const [next] = datesShown(view, stepPeriod(view, date, 1), 1);
      expect(next).toBe(addDays(datesShown(view, date, 1).at(-1), 1));
    }),
  );
  expect(stepPeriod('month', '2027-01-31', 1)).toBe('2027-02-01');
  expect(stepPeriod('month', '2027-01-31', -1)).toBe('2026-12-01');
});
