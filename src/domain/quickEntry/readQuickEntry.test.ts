import fc from 'fast-check';
import {z} from 'zod';
import {MAX_INTERVAL, weekdaysSchema} from '../../model/repeat';
import {taskSchema} from '../../model/task';
import fixture from './fixtures/quick-entry.json';
import {readQuickEntry} from './readQuickEntry';

const read = (text, more = {}) =>
  readQuickEntry(text, {...fixture.context, locale: 'en', ...more});

test.each(fixture.cases)('$text', ({text, locale, expected}) => {
  expect(read(text, {locale})).toStrictEqual({
    ...expected,
    parts: expect.any(Array),
    refused: [],
  });
});

test('parts point into the text as it was typed', () => {
  expect(read('📞 İş  every   Friday !high').parts).toStrictEqual([
    {
      kind: 'recurrence',
      text: 'every   Friday',
      start: 7,
      end: 21,
      fields: {recurrence: 'weekly', date: '2027-01-08'},
    },
    {
      kind: 'priority',
      text: '!high',
      start: 22,
      end: 27,
      fields: {priority: 'high'},
    },
  ]);
});

test('the title is empty if only parts were typed', () => {
  expect(read('after Asr, tomorrow')).toMatchObject({
    title: '',
    parts: [{kind: 'anchor'}, {kind: 'date'}],
  });
});

test.each([
  ['Call Ali, tomorrow, after Asr', 'Call Ali'],
  ['Tomorrow: call Ali', 'call Ali'],
  ['Gym (45 min) with Ali', 'Gym with Ali'],
  ['Call Ali - tomorrow', 'Call Ali'],
  ['Call Ali tomorrow, then Omar', 'Call Ali, then Omar'],
  ['Call Ali tomorrow!', 'Call Ali!'],
])('%s leaves no stray punctuation', (text, title) => {
  expect(read(text).title).toBe(title);
});

test('of two phrases for one field, the earlier stays text', () => {
  expect(read('Cancel lunch on Friday tomorrow')).toMatchObject({
    title: 'Cancel lunch on Friday',
    date: '2027-01-07',
  });
});

describe('a part turned back into text', () => {
  test('is not read in smaller pieces', () => {
    const ignore = ['30 min after Asr', 'every Friday'];
    const title = 'Walk 30 min after Asr every Friday';
    expect(read(title, {ignore})).toStrictEqual({
      title,
      parts: [],
      refused: [],
    });
  });

  test('leaves its neighbours as they were', () => {
    expect(read('Gym 45 min tomorrow', {ignore: ['tomorrow']})).toMatchObject({
      title: 'Gym tomorrow',
      durationMin: 45,
    });
  });

  test('is read again once it grows into another phrase', () => {
    expect(read('Gym every Friday', {ignore: ['Friday']}).recurrence).toBe(
      'weekly',
    );
  });
});

test.each([
  ['tomorrow after Fajr', '2027-01-07'],
  ['today', '2027-01-06'],
  ['today after Dhuhr', '2027-01-07'],
  ['today before Fajr', '2027-01-07'],
  ['today after Isha', '2027-01-06'],
  ['this evening', '2027-01-07'],
  ['tonight before Fajr', '2027-01-07'],
  ['today at 9am', '2027-01-07'],
  ['tonight at 3', '2027-01-07'],
  ['on Thursday', '2027-01-07'],
  ['on Wednesday', '2027-01-13'],
  ['every Wednesday', '2027-01-13'],
])('between midnight and Fajr, "%s" is %s', (words, date) => {
  expect(read(`Pack ${words}`, {calendarToday: '2027-01-07'}).date).toBe(date);
});

test('a time from now counts from the clock, past midnight too', () => {
  expect(read('Check the oven in 20 min', {clock: '23:50'})).toMatchObject({
    title: 'Check the oven',
    fixedTime: '00:10',
    date: '2027-01-07',
  });
});

test('"just before" ends at the adhan, whatever the length in the form', () => {
  const text = 'Cook just before Maghrib';
  expect(read(text, {durationMin: 45}).offsetMin).toBe(45);
  expect(read(text, {durationMin: 300}).refused).toMatchObject([
    {text: 'just before Maghrib', reason: 'offset'},
  ]);
});

const WORDS =
  `Call Übung قرآن 😀 after nach before vor between and Asr Fajr Jumuah
  isha+15 for für 0 3 30 999 1.5h min hours Std at um from to bis 9am 14:30 24:00 2-3pm
  Uhr halb every jeden day daily Friday freitags next week in days tomorrow tonight
  morgen Abend on am 14.1. 31.2. 1/14 Jan 29th Feb 2199 9999-12-31 #Work !high , ( ) -
  until except Ramadan month monthly year other last first Mon weekdays just iqama sunrise
  later urgent or remind`.split(/\s+/);

const entries = fc.record({
  text: fc.oneof(
    {
      weight: 5,
      arbitrary: fc
        .array(fc.constantFrom(...WORDS), {maxLength: 12})
        .map(words => words.join(' ')),
    },
    {weight: 1, arbitrary: fc.string({unit: 'binary'})},
  ),
  locale: fc.constantFrom('en', 'de'),
});
const fieldsSchema = taskSchema
  .extend({
    recurrence: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
    interval: z.int().min(2).max(MAX_INTERVAL),
    weekdays: weekdaysSchema.min(2),
    nth: z.literal([1, 2, 3, 4, -1]),
    monthDay: z.literal(31),
    ramadanOnly: z.literal(true),
  })
  .partial();
const letters = text => text.replace(/[^\p{L}\p{N}]/gu, '');

test('any text gives valid fields, and loses no word outside its parts', () => {
  fc.assert(
    fc.property(entries, ({text, locale}) => {
      const {title, parts, refused, ...fields} = read(text, {locale});
      expect(fieldsSchema.parse(fields)).toStrictEqual(fields);
      const {recurrence, interval, weekdays, nth, untilDate, ramadanOnly} =
        fields;
      expect(Boolean(recurrence)).toBe(
        Boolean(
          recurrence ?? interval ?? weekdays ?? nth ?? untilDate ?? ramadanOnly,
        ),
      );
      expect(refused.filter(span => !title.includes(span.text))).toEqual([]);
      expect(Object.values(fields)).not.toContain(undefined);
      expect(parts.flatMap(part => Object.entries(part.fields))).toEqual(
        Object.entries(fields),
      );
      let rest = '';
      let done = 0;
      for (const part of parts) {
        expect(part.start).toBeGreaterThanOrEqual(done);
        expect(part.text).toBe(text.slice(part.start, part.end));
        rest += text.slice(done, part.start);
        done = part.end;
      }
      expect(letters(title)).toBe(letters(rest + text.slice(done)));
    }),
    {numRuns: 2000},
  );
});

test('turning each part back into text restores the whole title', () => {
  fc.assert(
    fc.property(entries, ({text, locale}) => {
      const ignore = [];
      let entry = read(text, {locale});
      for (let span; (span = entry.parts[0] ?? entry.refused[0]);) {
        expect(ignore).not.toContain(span.text);
        ignore.push(span.text);
        entry = read(text, {locale, ignore});
      }
      expect(entry).toStrictEqual({title: text.trim(), parts: [], refused: []});
    }),
    {numRuns: 500},
  );
});
