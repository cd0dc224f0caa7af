import fc from 'fast-check';
import {createAlmanac} from '../prayer/prayerDay';
import {BERLIN} from '../insights/testing/planner';
import {HOUR, MINUTE, minutesToClock} from '../time/dates';
import {clockAt} from '../time/zones';
import {withEndTime, withStart} from './correctTimes';
import {forgottenAfter, minutesWithin} from './entries';
import {spanOfDays, weekLines} from './week';

const ZONE = 'Europe/Berlin';
const almanac = createAlmanac(BERLIN);
const at = time => Date.parse(`2027-01-${time}+01:00`);

test.each([
  ['06T10:00', '06T22:00'],
  ['06T21:00', '07T03:00'],
  ['07T01:00', '07T05:00'],
  ['07T05:00', '07T17:00'],
])('a timer from %s is taken for forgotten after %s', (start, limit) => {
  expect(forgottenAfter(at(start), almanac('2027-01-06').sleep)).toBe(
    at(limit),
  );
});

describe('the dates follow the times', () => {
  const clock = {now: at('07T00:30'), timeZone: ZONE};
  const fresh = {start: at('07T00:00'), end: at('07T00:30')};

  test('a start that is still to come means last night', () => {
    expect(withStart(fresh, at('07T23:00'), 'time', clock)).toEqual({
      start: at('06T23:00'),
      end: fresh.end,
    });
  });

  test('another date takes the end along', () => {
    expect(withStart(fresh, at('04T00:00'), 'date', clock)).toEqual({
      start: at('04T00:00'),
      end: at('04T00:30'),
    });
  });

  test('an end has the chosen time within a day of the start, in either order of setting', () => {
    const minute = fc.nat(1439);
    fc.assert(
      fc.property(minute, minute, (from, to) => {
        const start = at('05T00:00') + from * MINUTE;
        const old = {start: at('05T12:00'), end: at('05T12:30')};
        const setStart = times => withStart(times, start, 'time', clock);
        const setEnd = times => withEndTime(times, minutesToClock(to), ZONE);
        const times = setEnd(setStart(old));
        expect(setStart(setEnd(old))).toEqual(times);
        expect(clockAt(times.end, ZONE)).toBe(minutesToClock(to));
        expect(times.end - start).toBeGreaterThanOrEqual(0);
        expect(times.end - start).toBeLessThan(24 * HOUR);
      }),
    );
  });
});

test('a week’s days and lines add up to its minutes, each counted once', () => {
  const week = {
    from: '2027-01-04',
    almanac,
    timeZone: ZONE,
    now: at('20T00:00'),
  };
  const span = spanOfDays(week.from, 7, almanac, ZONE);
  const stints = fc.array(fc.tuple(fc.nat(2000), fc.nat(600)), {maxLength: 8});
  fc.assert(
    fc.property(stints, pairs => {
      const instant = minute => at('04T00:00') + minute * MINUTE;
      const entries = pairs.map(([from, length]) => ({
        start: instant(from),
        end: instant(from + length),
      }));
      const minutes = pairs.flatMap(([from, length]) =>
        Array.from({length}, (_, index) => instant(from + index)),
      );
      const {size} = new Set(minutes.filter(each => each >= span.start));
      const lines = weekLines(entries, week);
      const sum = some => some.reduce((total, line) => total + line.minutes, 0);
      expect([
        minutesWithin(entries, span, week.now),
        sum(lines.filter(line => line.entry)),
        sum(lines.filter(line => !line.entry)),
      ]).toEqual([size, size, size]);
    }),
  );
});
