import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {rrulestr} from 'rrule';
import {readCalendar} from '..';
import {DAY} from '../time/dates';
import {clockAt, dateAt} from '../time/zones';
import {readCalendarAddress} from './address';
import {MAX_CALENDAR_BYTES} from './problems';
import {calendarOf, stampOf} from './testing/calendars';

const timeZone = 'Europe/Berlin';
const SPRING = {from: '2027-03-01', to: '2027-04-30', timeZone};
const FILE = `${__dirname}/fixtures/work-calendar.ics`;
const SAMPLE = readFileSync(FILE, 'utf8');

const lineOf = ({title, start, end, allDay, busy}) =>
  [
    dateAt(start, timeZone).slice(5),
    allDay
      ? `to ${dateAt(end, timeZone).slice(5)}`
      : `${clockAt(start, timeZone)}-${clockAt(end, timeZone)}`,
    title,
    busy ? '' : '(free)',
  ]
    .filter(Boolean)
    .join(' ');

function linesOf(events, head = [], range = SPRING) {
  const reading = readCalendar(calendarOf(events, head), range);
  expect(reading.problems).toEqual([]);
  return reading.events.map(lineOf);
}
const problemsOf = text => readCalendar(text, SPRING).problems;

const EXPECTED = [
  '03-08 12:00-14:00 Planning, weekly',
  '03-10 16:00-16:45 Call overseas',
  '03-11 16:00-16:30 Büro aufräumen (free)',
  '03-17 15:00-15:45 Call overseas',
  '03-23 09:00-10:00 Planning, moved',
  '03-26 to 03-27 Office closed (free)',
  '03-29 12:00-14:00 Planning, weekly',
  '04-05 12:00-14:00 Planning, weekly',
];

describe('the sample calendar', () => {
  test.each([
    ['as it is', SAMPLE],
    [
      'with a byte-order mark and CRLF',
      `\uFEFF${SAMPLE.replace(/\r?\n/g, '\r\n')}`,
    ],
    ['with CR alone', SAMPLE.replace(/\r?\n/g, '\r')],
    ['with blank lines', `\n${SAMPLE.replace(/\r?\n/g, '\n\n')}`],
    ['with folded lines', SAMPLE.replace(/^(DT.{15})/gm, '$1\r\n ')],
    [
      'without its zone',
      SAMPLE.replace(/BEGIN:VTIMEZONE[^]*END:VTIMEZONE/, ''),
    ],
    ['twice in one file', SAMPLE + SAMPLE],
  ])('%s', (_name, text) => {
    const {events, problems} = readCalendar(text, SPRING);
    expect(events.map(lineOf)).toEqual(EXPECTED);
    expect(problems).toEqual([]);
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'in a process in %s',
    TZ => {
      const script = `
      const {readCalendar} = require('./readCalendar');
      const text = require('fs').readFileSync(${JSON.stringify(FILE)}, 'utf8');
      console.log(JSON.stringify(readCalendar(text, ${JSON.stringify(SPRING)})));`;
      const output = execFileSync(
        process.execPath,
        ['-r', 'tsx/cjs', '-e', script],
        {
          cwd: __dirname,
          env: {...process.env, TZ},
        },
      );
      expect(JSON.parse(output).events.map(lineOf)).toEqual(EXPECTED);
    },
  );

  test('both dates of the range are included, and nothing else', () => {
    const range = {from: '2027-03-23', to: '2027-03-26', timeZone};
    expect(readCalendar(SAMPLE, range).events.map(lineOf)).toEqual(
      EXPECTED.slice(4, 6),
    );
  });

  test('damage never throws, and gives events with ids of their own', () => {
    const damage = fc.tuple(fc.nat(SAMPLE.length), fc.nat(40), fc.string());
    fc.assert(
      fc.property(fc.array(damage, {maxLength: 3}), cuts => {
        const text = cuts.reduce(
          (file, [at, length, put]) =>
            file.slice(0, at) + put + file.slice(at + length),
          SAMPLE,
        );
        const {events} = readCalendar(text, SPRING);
        expect(new Set(events.map(event => event.id)).size).toBe(events.length);
        expect(events.filter(event => !(event.end >= event.start))).toEqual([]);
      }),
      {numRuns: 60},
    );
  });
});

describe('zones', () => {
  test.each([
    ['Eastern Standard Time', '15:00'],
    ['"(UTC-05:00) Eastern Time (US & Canada)"', '15:00'],
    ['"(UTC+03:00) Istanbul"', '08:00'],
    ['/mozilla.org/20050126_1/America/New_York', '15:00'],
    [
      '/freeassociation.sourceforge.net/America/Argentina/Buenos_Aires',
      '14:00',
    ],
    ['"GMT+04:00"', '07:00'],
    ['UTC', '11:00'],
  ])('10:00 in %s, which the file does not define', (id, time) => {
    expect(linesOf([`DTSTART;TZID=${id}:20270317T100000`])).toEqual([
      `03-17 ${time}-${time}`,
    ]);
  });

  test("a zone of the file's own making", () => {
    const own = SAMPLE.replaceAll(
      'W. Europe Standard Time',
      'Customized Time Zone',
    );
    expect(readCalendar(own, SPRING).events.map(lineOf)).toEqual(EXPECTED);
  });

  test('letters that were not UTF-8 are named once', () => {
    const text = calendarOf([
      'SUMMARY:Büro | DTSTART:20270317T100000 | RRULE:FREQ=DAILY',
    ]);
    expect(problemsOf(text)).toEqual([]);
    expect(problemsOf(Buffer.from(text, 'latin1').toString())).toEqual([
      {code: 'encoding', value: 'B\ufffdro'},
    ]);
  });

  test('an unknown zone is named', () => {
    const text = calendarOf(['DTSTART;TZID=Head office:20270317T100000']);
    expect(problemsOf(text)).toEqual([
      {code: 'unknownZone', value: 'Head office'},
    ]);
  });

  test('a time that the clock change skips has the offset from before', () => {
    expect(
      linesOf(['DTSTART;TZID=Europe/Berlin:20270328T023000 | DURATION:PT1H']),
    ).toEqual(['03-28 03:30-04:30']);
  });
});

describe('events', () => {
  const DAILY =
    'UID:a | DTSTART;TZID=Europe/Berlin:20270301T090000 | DURATION:PT1H | RRULE:FREQ=DAILY;COUNT=3';
  const change = (day, rest) =>
    `UID:a | RECURRENCE-ID;TZID=Europe/Berlin:202703${day}T090000 | ${rest}`;

  test.each([
    [
      'a cancelled occurrence',
      [DAILY, change('02', 'DTSTART:20270302T080000Z | STATUS:CANCELLED')],
      ['03-01 09:00-10:00', '03-03 09:00-10:00'],
    ],
    [
      'a cancelled series',
      [`${DAILY} | STATUS:CANCELLED`, change('02', 'DTSTART:20270302T100000Z')],
      [],
    ],
    [
      'a change before its series',
      [change('01', 'DTSTART:20270304T100000Z'), DAILY],
      ['03-02 09:00-10:00', '03-03 09:00-10:00', '03-04 11:00-11:00'],
    ],
    [
      'an invitation to one occurrence',
      [change('02', 'DTSTART:20270302T100000Z')],
      ['03-02 11:00-11:00'],
    ],
    [
      'a change from a date on',
      [
        DAILY,
        'UID:a | RECURRENCE-ID;RANGE=THISANDFUTURE:20270302T080000Z | DTSTART:20270302T120000Z | DURATION:PT2H',
      ],
      ['03-01 09:00-10:00', '03-02 13:00-15:00', '03-03 13:00-15:00'],
    ],
    [
      'a change that names an older hour',
      [
        DAILY,
        'UID:a | RECURRENCE-ID;TZID=Europe/Lisbon:20270302T090000 | DTSTART:20270305T080000Z',
      ],
      ['03-01 09:00-10:00', '03-03 09:00-10:00', '03-05 09:00-09:00'],
    ],
    [
      'a change that was deleted later',
      [
        `${DAILY} | SEQUENCE:2 | EXDATE:20270302T080000Z`,
        change('02', 'SEQUENCE:1 | DTSTART:20270302T100000Z'),
      ],
      ['03-01 09:00-10:00', '03-03 09:00-10:00'],
    ],
    [
      'excluded dates without a time',
      [`${DAILY} | EXDATE;VALUE=DATE:20270301,20270303`],
      ['03-02 09:00-10:00'],
    ],
    [
      'added dates and periods',
      [
        'DTSTART:20270301T090000 | DURATION:PT1H | RDATE:20270305T090000 | RDATE;VALUE=PERIOD:20270306T090000/PT2H',
      ],
      ['03-01 09:00-10:00', '03-05 09:00-10:00', '03-06 09:00-11:00'],
    ],
    [
      'a newer version',
      [
        'UID:a | SEQUENCE:2 | DTSTART:20270302T090000',
        'UID:a | DTSTART:20270301T090000',
      ],
      ['03-02 09:00-09:00'],
    ],
    [
      'two events with one UID',
      ['UID:a | DTSTART:20270302T090000', 'UID:a | DTSTART:20270301T090000'],
      ['03-01 09:00-09:00', '03-02 09:00-09:00'],
    ],
    [
      'a date that does not say so',
      ['DTSTART:20270327 | DTEND:20270329'],
      ['03-27 to 03-29 (free)'],
    ],
    [
      "Outlook's all-day series",
      [
        'UID:a | DTSTART;VALUE=DATE:20270301 | RRULE:FREQ=DAILY;UNTIL=20270302T120000Z',
        'UID:a | RECURRENCE-ID:20270301T230000Z | DTSTART;VALUE=DATE:20270309',
      ],
      [
        '03-01 to 03-02 (free)',
        '03-03 to 03-04 (free)',
        '03-09 to 03-10 (free)',
      ],
    ],
    [
      "Outlook's all-day flag and free time",
      [
        'DTSTART;TZID=Asia/Dubai:20270301T000000 | DTEND;TZID=Asia/Dubai:20270302T000000 | X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
        'DTSTART:20270302T090000 | X-MICROSOFT-CDO-BUSYSTATUS:FREE',
      ],
      ['03-01 to 03-02 (free)', '03-02 09:00-09:00 (free)'],
    ],
    [
      'an alarm and a broken description',
      [
        'DTSTART:20270302T090000 | DESCRIPTION:a | b c | BEGIN:VALARM | SUMMARY:Ring | DURATION:PT5M | END:VALARM | SUMMARY:Talk',
      ],
      ['03-02 09:00-09:00 Talk'],
    ],
    [
      'a rule that no date fits',
      ['DTSTART:20270301T090000 | RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'],
      ['03-01 09:00-09:00'],
    ],
    [
      'a series that began long ago',
      ['DTSTART:19900102T090000 | RRULE:FREQ=WEEKLY;INTERVAL=4;UNTIL=20270331'],
      ['03-09 09:00-09:00'],
    ],
  ])('%s', (_name, events, expected) => {
    expect(linesOf(events)).toEqual(expected);
  });

  test("a meeting that the calendar's owner declined is free", () => {
    const declined = who =>
      `UID:${who} | DTSTART:20270302T090000 | ATTENDEE;PARTSTAT=DECLINED:mailto:${who}@example.org`;
    expect(
      linesOf(
        [declined('me'), declined('other')],
        ['X-WR-CALNAME:me@example.org'],
      ),
    ).toEqual(['03-02 09:00-09:00 (free)', '03-02 09:00-09:00']);
  });

  test('a bad event or rule is named, and costs no other', () => {
    const {events, problems} = readCalendar(
      calendarOf([
        'SUMMARY:No day | DTSTART:20270231T090000',
        'SUMMARY:Odd | DTSTART:20270302T090000 | RRULE:FREQ=SECONDLY',
        'SUMMARY:Good | DTSTART:20270303T090000',
      ]),
      SPRING,
    );
    expect(events.map(event => event.title)).toEqual(['Odd', 'Good']);
    expect(problems).toEqual([
      {code: 'badEvent', value: 'No day'},
      {code: 'badRepeat', value: 'Odd'},
    ]);
  });

  test('repeats agree with the rrule library', () => {
    const days = fc
      .subarray('MO TU WE TH FR SA SU'.split(' '), {minLength: 1})
      .map(String);
    const nth = fc.constantFrom(1, 2, 3, 4, -1);
    const day = fc.constantFrom('MO', 'WE', 'FR', 'SU');
    const month = fc.integer({min: 1, max: 12});
    const form = (make, ...parts) =>
      fc.tuple(...parts).map(values => make(...values));
    const rules = fc.oneof(
      fc.constantFrom(
        'DAILY',
        'WEEKLY',
        'MONTHLY',
        'YEARLY',
        'MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
      ),
      form(each => `DAILY;BYDAY=${each}`, days),
      form(
        (each, start) => `WEEKLY;BYDAY=${each};WKST=${start}`,
        days,
        fc.constantFrom('MO', 'SU'),
      ),
      form(
        date => `MONTHLY;BYMONTHDAY=${date}`,
        fc.constantFrom(1, 15, 29, 30, 31, -1, '1,15'),
      ),
      form((n, each) => `MONTHLY;BYDAY=${n}${each}`, nth, day),
      form((n, each) => `MONTHLY;BYDAY=${each};BYSETPOS=${n}`, nth, days),
      form(
        (n, each, m) => `YEARLY;BYMONTH=${m};BYDAY=${n}${each}`,
        nth,
        day,
        month,
      ),
      form(
        (n, each, m) => `YEARLY;BYMONTH=${m};BYDAY=${each};BYSETPOS=${n}`,
        nth,
        days,
        month,
      ),
      form(
        (m, date) => `YEARLY;BYMONTH=${m};BYMONTHDAY=${date}`,
        month,
        fc.constantFrom(1, 28, 29),
      ),
    );
    const [from, to] = [new Date('2026-06-01'), new Date('2028-06-01')];
    fc.assert(
      fc.property(
        rules,
        fc.integer({min: 1, max: 4}),
        fc.constantFrom('', ';COUNT=20', ';UNTIL=20270901T090000Z'),
        fc.oneof(fc.nat(1400), fc.constant(59)),
        (freq, interval, end, offset) => {
          const rule = `RRULE:FREQ=${freq};INTERVAL=${interval}${end}`;
          const oracle = start =>
            rrulestr(`DTSTART:${stampOf(start)}\n${rule}`);
          const seed = Date.UTC(2024, 0, 1, 9) + offset * DAY;
          const [start] = oracle(seed).between(new Date(seed), to, true);
          fc.pre(start !== undefined);
          const {events} = readCalendar(
            calendarOf([`DTSTART:${stampOf(start)} | ${rule}`]),
            {from: '2026-06-01', to: '2028-05-31', timeZone: 'UTC'},
          );
          expect(events.map(event => stampOf(event.start))).toEqual(
            oracle(start).between(from, to).map(stampOf),
          );
        },
      ),
      {numRuns: 150},
    );
  });
});

test.each([
  ['notCalendar', ''],
  ['notCalendar', '<!doctype html><form>Sign in</form>'],
  ['cutOff', SAMPLE.slice(0, SAMPLE.indexOf('UID:holiday'))],
  ['tooLarge', ' '.repeat(MAX_CALENDAR_BYTES + 1)],
  ['tooMany', calendarOf(Array(100_001).fill('DTSTART:20270302'))],
  [
    'tooMany',
    calendarOf(
      Array.from(
        {length: 80},
        (_, at) => `UID:${at} | DTSTART:20270301T000000 | RRULE:FREQ=HOURLY`,
      ),
    ),
  ],
])('refuses with %s, case %#', (code, text) => {
  expect(readCalendar(text, SPRING)).toMatchObject({
    events: [],
    problems: [{code}],
  });
});

test.each([
  [' webcal://example.org/a.ics?key=B ', 'https://example.org/a.ics?key=B'],
  ['<HTTPS://example.org/a>', 'https://example.org/a'],
  ['http://example.org/a.ics', null],
  ['file:///a.ics', null],
  ['my calendar', null],
])('the address %j is %s', (typed, address) => {
  expect(readCalendarAddress(typed)).toBe(address);
});
