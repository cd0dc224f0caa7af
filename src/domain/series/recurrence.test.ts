import fc from 'fast-check';
import {RRule} from 'rrule';
import {createFormat} from '../../i18n/format';
import {describeRepeat, nameRepeat} from '../../i18n/describeRepeat';
import {i18n} from '../../i18n';
import {DAILY, LAST, weeklyOn} from '../../model/repeat';
import {addDays, dateRange, utcDate, utcMidnight} from '../time/dates';
import {isWeeklyOrRarer, movedRepeat, repeatOn, startOf} from './pattern';
import {datesFrom, occursOn} from './recurrence';
import {anyRepeat} from './testing/anyRepeat';

const ruleOf = (repeat, date, more = {}) => ({
  repeat,
  date,
  untilDate: null,
  anchorMode: 'window',
  anchorPrayer: 'asr',
  ...more,
});
const anyDate = fc.nat(2000).map(days => addDays('2026-01-01', days));

function rruleOptions(repeat) {
  const weekday = day => RRule[['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'][day]];
  // The day itself or, in a shorter month, its last.
  const dayOrLast = day => ({
    bymonthday: [day, 28, 29, 30].filter(each => each <= day),
    bysetpos: -1,
  });
  return {
    day: () => ({freq: RRule.DAILY}),
    week: () => ({freq: RRule.WEEKLY, byweekday: repeat.weekdays.map(weekday)}),
    month: () => ({freq: RRule.MONTHLY, ...dayOrLast(repeat.day)}),
    monthByWeekday: () => ({
      freq: RRule.MONTHLY,
      byweekday: weekday(repeat.weekday).nth(repeat.nth),
    }),
    year: () => ({
      freq: RRule.YEARLY,
      bymonth: repeat.month,
      ...dayOrLast(repeat.day),
    }),
  }[repeat.unit]();
}

test('every rule has the dates that the rrule package gives', () =>
  fc.assert(
    fc.property(anyRepeat, anyDate, fc.nat(1500), (repeat, date, days) => {
      const untilDate = addDays(date, days);
      const expected = new RRule({
        ...rruleOptions(repeat),
        interval: repeat.interval,
        dtstart: new Date(utcMidnight(date)),
        until: new Date(utcMidnight(untilDate)),
      })
        .all()
        .map(each => utcDate(each.getTime()));
      const rule = ruleOf(repeat, date, {untilDate});
      expect([...datesFrom(rule, '2020-01-01')]).toEqual(expected);
      const around = dateRange(addDays(date, -40), addDays(untilDate, 40));
      expect(around.filter(each => occursOn(rule, each))).toEqual(expected);
    }),
    {numRuns: 150},
  ));

test('a moved repeat falls on the date that it was moved to', () =>
  fc.assert(
    fc.property(anyRepeat, anyDate, anyDate, (repeat, date, to) => {
      const moved = movedRepeat(repeat, startOf(repeat, date), to);
      expect(occursOn(ruleOf(moved, to), to)).toBe(true);
      expect(moved.weekdays?.length).toBe(repeat.weekdays?.length);
    }),
  ));

test('Ramadan follows the user’s Hijri date, and its nights come first', () => {
  const span = (more, shift) => {
    const dates = [
      ...datesFrom(
        ruleOf({...DAILY, ramadanOnly: true}, '2027-01-06', {
          untilDate: '2027-12-31',
          ...more,
        }),
        '2027-01-06',
        shift,
      ),
    ];
    return [dates[0], dates.at(-1), dates.length];
  };
  expect(span({}, 0)).toEqual(['2027-02-08', '2027-03-08', 29]);
  expect(span({}, -1)).toEqual(['2027-02-09', '2027-03-09', 29]);
  expect(span({anchorPrayer: 'isha'}, 0)).toEqual([
    '2027-02-07',
    '2027-03-07',
    29,
  ]);
});

test('only series of once a week or less count as rare', () =>
  expect(
    [
      DAILY,
      weeklyOn(1, 3),
      {...DAILY, interval: 7},
      weeklyOn(1),
      repeatOn('month', '2027-01-06'),
    ].map(isWeeklyOrRarer),
  ).toEqual([false, false, true, true, true]));

test.each([
  ['en', weeklyOn(1, 2, 3, 4, 5), 'Mon–Fri', 'Every weekday, Mon–Fri'],
  ['en', weeklyOn(0, 3), 'Wed, Sun', 'Every Wed, Sun'],
  [
    'en',
    {...weeklyOn(5), interval: 2},
    'Every 2 weeks',
    'Every 2 weeks on Friday',
  ],
  [
    'de',
    {...repeatOn('monthByWeekday', '2027-01-08'), nth: LAST},
    'Monatlich',
    'Jeden Monat am letzten Freitag',
  ],
  [
    'de',
    repeatOn('year', '2028-02-29'),
    'Jährlich',
    'Jedes Jahr am 29. Februar',
  ],
  ['en', {...DAILY, ramadanOnly: true}, 'In Ramadan', 'Every day in Ramadan'],
])('a rule in plain words (%s, %j)', async (locale, repeat, ...words) => {
  await i18n.changeLanguage(locale);
  const format = createFormat(locale, {languageTag: ''}, 'UTC');
  expect([nameRepeat(repeat, format), describeRepeat(repeat, format)]).toEqual(
    words,
  );
});
