import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import {addMonths, clockToMinutes, daysBetween} from '../time/dates';
import {columnKey} from './cells';
import {readSheet, readTimetable} from './readTimetable';
import {splitLines} from './sheet/splitLines';
import {joinRuns} from './sheetConcerns';
import {
  BERLIN,
  JANUARY,
  inPairs,
  monthOfDays,
  sheetOf,
  timesOf,
  twelveHour,
} from './testing/sheets';
import {rowsXml, workbookOf} from './testing/workbooks';
import {workbookText} from './workbook';

const HEADER = 'Date,Fajr,Dhuhr,Asr,Maghrib,Isha';
const MONTHS = Array.from({length: 12}, (_, at) =>
  monthOfDays(addMonths('2027-01', at)),
);
const YEAR = MONTHS.flat();
const dated = day => [day.date, ...timesOf(day)];
const numbered = (day, {d}) => [+d, ...timesOf(day)];
const fixture = name => readFileSync(`${__dirname}/fixtures/${name}`, 'utf8');

function expectDays(text, days, options = {}) {
  const reading = readSheet(text, {...JANUARY, ...options});
  expect(reading.problems).toEqual([]);
  expect(reading.days).toEqual(days);
}

describe('valid CSV', () => {
  test('notes with quotes and commas cost no day', () => {
    const {days, problems} = readTimetable(
      fixture('quoted-notes.csv'),
      JANUARY,
    );
    expect(days.map(day => day.isha.adhan)).toEqual([
      '18:03',
      '18:04',
      '18:05',
    ]);
    expect(problems).toEqual([]);
  });

  test('nor in a whole year', () => {
    const notes = [
      '',
      'Bring a dish,',
      '"Isha at 19:00", then class,',
      ',',
      '\nOpen day',
      '"',
    ];
    const rows = YEAR.map((day, at) => [
      ...dated(day),
      notes[at % notes.length],
    ]);
    expectDays(Papa.unparse([[...HEADER.split(','), 'Notes'], ...rows]), YEAR);
  });

  test('always reads as the parser reads it', () => {
    const note = fc
      .array(fc.constantFrom('"', ',', ';', '\t', '\n', ' ', 'tea', '19:00'), {
        maxLength: 6,
      })
      .map(parts => parts.join(''));
    fc.assert(
      fc.property(
        fc.array(fc.tuple(note, note), {minLength: 3, maxLength: 8}),
        fc.constantFrom(',', ';', '\t'),
        fc.boolean(),
        (notes, delimiter, quotes) => {
          const rows = notes.map((pair, at) => [...dated(YEAR[at]), ...pair]);
          const {lines, problems} = splitLines(
            Papa.unparse(rows, {delimiter, quotes}),
          );
          expect(problems).toEqual([]);
          expect(
            lines.map(({cells}) => rows[0].map((_, at) => cells[at] ?? '')),
          ).toEqual(rows.map(row => row.map(cell => cell.trim())));
        },
      ),
      {numRuns: 300},
    );
  });

  test('ditto marks that pair up are not taken for a quoted cell', () => {
    const days = MONTHS[0].map(day => ({
      ...day,
      isha: {...day.isha, iqama: '19:30'},
    }));
    const row = (day, {d}) => [...dated(day), d === '01' ? '7:30' : '"'];
    expectDays(sheetOf(`${HEADER},Isha Iqama`, days, row), days);
  });
});

describe('months', () => {
  test('a year is read in one go, with or without its dates', () => {
    expectDays(sheetOf(HEADER, YEAR, dated), YEAR, {month: '2026-12'});
    expectDays(sheetOf(HEADER, YEAR, numbered), YEAR, {month: '2027-06'});
  });

  test('a sheet with no year runs on over New Year', () => {
    const days = [...monthOfDays('2026-12'), ...MONTHS[0]];
    const text = sheetOf(HEADER, days, (day, {m, d}) => [
      `${d}.${m}.`,
      ...timesOf(day),
    ]);
    ['2026-11', '2026-12', '2027-01'].forEach(month =>
      expectDays(text, days, {month}),
    );
  });

  test('a title whose umlaut was lost still names its month', () => {
    expectDays(
      sheetOf(`M\uFFFDrz 2027\n${HEADER}`, MONTHS[2], numbered),
      MONTHS[2],
    );
  });

  test('missing days are named, also a whole month and at its edges', () => {
    const text = sheetOf(
      HEADER,
      [...MONTHS[0].slice(0, 30), ...MONTHS[2].slice(1)],
      dated,
    );
    expect(joinRuns(readSheet(text, JANUARY).problems)).toEqual([
      {code: 'missingDay', date: '2027-01-31', until: '2027-03-01'},
    ]);
    const missingIn = month =>
      readTimetable(text, {...BERLIN, month}).problems.map(each => each.date);
    expect(missingIn('2027-01')).toEqual(['2027-01-31']);
    expect(missingIn('2027-02')).toEqual(MONTHS[1].map(day => day.date));
  });

  test('an old sheet is moved to this year, and a mistyped year is named', () => {
    const text = sheetOf(HEADER, MONTHS[0], dated);
    expect(readSheet(text.replaceAll('2027-', '2018-'), JANUARY)).toMatchObject(
      {days: MONTHS[0], problems: [{code: 'otherYear', value: '2018'}]},
    );
    expect(
      readSheet(text.replace('2027-01-09', '2072-01-09'), JANUARY).problems,
    ).toEqual([
      {code: 'missingDay', date: '2027-01-09'},
      {code: 'farDate', line: 10, value: '2072-01-09'},
    ]);
  });
});

describe('columns without names', () => {
  const keysOf = ({proposal}) =>
    proposal.map(({column}) => column && columnKey(column));

  test('are proposed for text from a PDF, for the user to confirm', () => {
    const reading = readTimetable(fixture('pasted-no-names.txt'), JANUARY);
    expect(reading.problems).toEqual([{code: 'proposedColumns'}]);
    expect(reading.days).toHaveLength(3);
    expect(reading.days[2]).toEqual({
      date: '2027-01-03',
      fajr: {adhan: '06:11', jamaa: '07:00'},
      dhuhr: {adhan: '12:11', jamaa: '12:45'},
      asr: {adhan: '13:49', jamaa: '14:30'},
      maghrib: {adhan: '16:08', jamaa: '16:08'},
      isha: {adhan: '18:05', jamaa: '19:00'},
    });
  });

  test("the user's correction holds", () => {
    const text = fixture('pasted-no-names.txt');
    const columns = readSheet(text, JANUARY).proposal.map(each => each.column);
    columns[5] = {prayer: 'fajr', kind: 'iqama'};
    const reading = readSheet(text, {...JANUARY, columns});
    expect(keysOf(reading)[5]).toBe('fajr.iqama');
    expect(reading.days[0].fajr).toEqual({adhan: '06:11', iqama: '07:00'});
  });

  test('in pairs or in blocks, in any month and city', () => {
    const sites = [
      BERLIN,
      {lat: -33.87, lng: 151.21, timeZone: 'Australia/Sydney'},
      {lat: 23.81, lng: 90.41, timeZone: 'Asia/Dhaka'},
    ];
    const layouts = [
      day => inPairs(day, 'jamaa'),
      day => [...timesOf(day), ...timesOf(day, 'jamaa')],
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...sites),
        fc.nat(11),
        fc.constantFrom(...layouts),
        (site, at, layout) => {
          const month = addMonths('2027-01', at);
          const days = monthOfDays(month, ['jamaa'], site);
          const text = sheetOf(
            '',
            days,
            day => [day.date, ...layout(day).map(time => twelveHour(time))],
            ' ',
          );
          expect(readSheet(text, {...site, month}).days).toEqual(days);
        },
      ),
      {numRuns: 30},
    );
  });

  test('a column that fits no prayer is left out', () => {
    const row = day => [day.date, ...timesOf(day), '10:30', '10:45'];
    expect(
      keysOf(readSheet(sheetOf('', MONTHS[0], row), JANUARY)).slice(4),
    ).toEqual(['isha.adhan', null, null]);
  });
});

test('a line of 100,000 words is not searched word by word', () => {
  const labels = jest.spyOn(String.prototype, 'normalize');
  const {problems} = readTimetable(
    `6:10 6:11\n${'fajr '.repeat(99_990)}1`,
    JANUARY,
  );
  const searched = labels.mock.calls.length;
  labels.mockRestore();
  expect(problems).toEqual([{code: 'noTimes'}]);
  expect(searched).toBeLessThan(500);
});

describe('an .xlsx', () => {
  const cellsOf = day =>
    timesOf(day).map(time => ({time: clockToMinutes(time) / 1440}));

  test('with dates and times as Excel stores them', async () => {
    const rows = YEAR.map(day => [
      {date: daysBetween('1899-12-30', day.date)},
      ...cellsOf(day),
    ]);
    // So long a worksheet is one that the library would give to a Worker.
    const padding = ' '.repeat(600_000);
    expectDays(
      await workbookText(
        workbookOf({Plan: rowsXml([HEADER.split(','), ...rows]) + padding}),
      ),
      YEAR,
    );
  });

  test('with a worksheet for each month', async () => {
    const sheet = days =>
      rowsXml([
        HEADER.split(','),
        ...days.map((day, at) => [{number: at + 1}, ...cellsOf(day)]),
      ]);
    const bytes = workbookOf({
      Notes: rowsXml([['Read me']]),
      Feb: sheet(MONTHS[1]),
      März: sheet(MONTHS[2]),
    });
    expectDays(await workbookText(bytes), [...MONTHS[1], ...MONTHS[2]]);
  });

  test.each([
    ['tooLarge', () => workbookOf({A: ' '.repeat(21_000_000)})],
    [
      'tooLarge',
      () =>
        workbookOf({
          A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
        }),
    ],
    ['notText', () => workbookOf({A: ''}).slice(0, 200)],
  ])('is refused with %s, case %#', async (code, make) => {
    expect(await workbookText(make())).toEqual({code});
  });
});
