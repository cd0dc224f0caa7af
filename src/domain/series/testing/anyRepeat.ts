import fc from 'fast-check';
import {LAST} from '../../../model/repeat';

const between = (min: number, max: number) => fc.integer({min, max});
const ofUnit = (unit: string, fields = {}) =>
  fc.record(
    {
      unit: fc.constant(unit),
      interval: between(1, 4),
      ramadanOnly: fc.constant(false),
      ...fields,
    },
    {noNullPrototype: true},
  );

export const anyRepeat = fc.oneof(
  ofUnit('day'),
  ofUnit('week', {
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
  }),
  ofUnit('month', {day: between(1, 31)}),
  ofUnit('monthByWeekday', {
    nth: fc.constantFrom(1, 2, 3, 4, LAST),
    weekday: between(0, 6),
  }),
  ofUnit('year', {month: between(1, 12), day: between(1, 29)}),
);
