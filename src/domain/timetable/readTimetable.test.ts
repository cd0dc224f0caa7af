import fc from 'fast-check';
import {timetableDaySchema} from '../../model/mosque';
import {addMonths, weekdayOf} from '../time/dates';
import {readTimetable} from './readTimetable';
import {MAX_SHEET_LENGTH} from './sheet/readRows';
import {
  BERLIN,
  JANUARY,
  inPairs,
  later,
  monthOfDays,
  sheetOf,
  timesOf,
  twelveHour,
  withSunrise,
} from './testing/sheets';

const ADHANS = monthOfDays('2027-01');
const JAMAAS = monthOfDays('2027-01', ['jamaa']);
const IQAMAS = monthOfDays('2027-01', ['iqama']);
const YEAR = Array.from({length: 12}, (_, index) =>
  monthOfDays(addMonths('2027-01', index)),
);
const FIVE = 'Fajr,Dhuhr,Asr,Maghrib,Isha';
const PLAIN = sheetOf(`Date,${FIVE}`, ADHANS, day => [
  day.date,
  ...timesOf(day),
]);
const weekday = ({date}, names = 'Sun Mon Tue Wed Thu Fri Sat') =>
  names.split(' ')[weekdayOf(date)];
const hijri = d => ((+d + 21) % 30) + 1;

function expectClean(text, days, options = {}) {
  const reading = readTimetable(text, {...JANUARY, ...options});
  expect(reading.problems).toEqual([]);
  expect(reading.days).toEqual(days);
  return reading;
}
const problemsOf = (text, options = {}) =>
  readTimetable(text, {...JANUARY, ...options}).problems;

describe('headers', () => {
  test.each([
    'Day,Fajr,Shuruk,Duhr,Asr,Maghrib,Isha',
    'Gün;İmsak;Güneş;Öğle;İkindi;Akşam;Yatsı',
    'Jour;Sobh;Chourouk;Dohr;Asr;Maghreb;Icha',
    'Tag;Fadschr;Sonnenaufgang;Dhuhr;Assr;Maghrib;Ischa',
    'Tag;Morgengebet;Sonnenaufgang;Mittag;Nachmittag;Abend;Nachtgebet',
    'اليوم,الفجر,الشروق,الظهر,العصر,المغرب,العشاء',
    'Ramadan 1448,,\n\nDate,Sehri ends,Sunrise,Zohar,Asar,Iftar,Esha',
    'Jan,Fajr,Sunrise,Dhuhr / Jumuah,ʿAṣr,Maghrib / Iftar,‘Isha’',
    'Jame Masjid, Fajr to Isha; all times may change\nDay\tFajr\tSunrise\tZuhr\tAsr\tMaghrib\tIsha',
    'sep=;\nJanuar 2027\nStand: 12. Dezember 2026\nTag;Fajr;Shuruq;Dhur;Asr;Magrib;Ishaa',
    'Fajr jamaat is 20 minutes after it begins, Isha jamaat at 7:30\nDay,Fajr,Sunrise,Zuhr,Asr,Maghrib,Isha',
    'Day Fajr Sunrise Dhuhr Asr Maghrib Isha',
  ])('%j', header => {
    const [separator] = /[,;\t ](?=[^,;\t ]*$)/.exec(header);
    const row = (day, {d}) => [+d, ...withSunrise(day)];
    expectClean(sheetOf(header, ADHANS, row, separator), ADHANS);
  });

  const pairs = make => FIVE.split(',').flatMap(make).join(',');
  test.each([
    ['jamaa', `DATE,${pairs(name => [`${name} BEGINNING`, `${name} JAMAAH`])}`],
    ['iqama', `Date,${pairs(name => [`${name}Athan`, `${name}Iqama`])}`],
    ['iqama', `Date,${pairs(name => [name, 'Iqamah'])}`],
    ['jamaa', `Date,${pairs(name => [`${name} Azan`, `${name} Salah`])}`],
    [
      'jamaa',
      `Date,${pairs(name => [`"${name}\nBegins"`, `"${name}\nJama'at"`])}`,
    ],
    [
      'jamaa',
      `,${pairs(name => [name, ''])}\nDate,${pairs(() => ['Start', 'Jamat'])}`,
    ],
    [
      'jamaa',
      `Datum,${pairs(name => [name, ''])}\n,${pairs(() => ['Beginn', 'Gemeinschaft'])}`,
    ],
  ])('pairs of adhan and %s: %j', (kind, header) => {
    const days = kind === 'jamaa' ? JAMAAS : IQAMAS;
    const row = day => [day.date, ...inPairs(day, kind)];
    expectClean(sheetOf(header, days, row), days);
  });

  test.each([
    `,Beginning times,,,,,Jamaat times,,,,\nDate,${FIVE},${FIVE}`,
    `,,,Beginning,,,,,Jamaat,,\nDate,${FIVE},${FIVE}`,
    `Date,${FIVE},${FIVE}`,
  ])('a block of adhans, then one of jamaas: %j', header => {
    const row = day => [day.date, ...timesOf(day), ...timesOf(day, 'jamaa')];
    expectClean(sheetOf(header, JAMAAS, row), JAMAAS);
  });

  test('İmsak and sunset are left out where Fajr and Maghrib are given', () => {
    const text = sheetOf(`Date,Imsak,Sunset,${FIVE},Midnight`, ADHANS, day => [
      day.date,
      later(day.fajr.adhan, -10),
      later(day.maghrib.adhan, -3),
      ...timesOf(day),
      '00:10',
    ]);
    expectClean(text, ADHANS);
  });

  test.each([timesOf, withSunrise])('no header, with tabs', times => {
    const row = (day, {y, m, d}) => [`${d}/${m}/${y}`, ...times(day)];
    expectClean(sheetOf('', ADHANS, row, '\t'), ADHANS);
  });

  test('of two Asrs the standard one is taken, or the one asked for', () => {
    const hanafi = ADHANS.map(day => ({
      ...day,
      asr: {adhan: later(day.asr.adhan, 30)},
    }));
    const text = sheetOf(
      'd_date,fajr_begins,zuhr_begins,asr_mithl_1,maghrib_begins,isha_begins,asr_mithl_2,is_ramadan,hijri_date',
      ADHANS,
      day => [
        day.date.slice(2),
        ...timesOf(day),
        later(day.asr.adhan, 30),
        0,
        0,
      ],
    );
    expect(expectClean(text, ADHANS).hasBothAsrs).toBe(true);
    expectClean(text, hanafi, {asrMadhab: 'hanafi'});
  });

  test("a lone Maghrib jamaa is its adhan, and Friday's two jamaas are Jumu'ah", () => {
    const text = `Date,Fajr Begins,Zuhr Begins,Zuhr Jamaat,Asr Begins,Maghrib Jamaat,Isha Begins
      1,6:10,12:11,12:30 / 1:15,1:47,4:05,6:02`;
    expectClean(text, [
      {
        date: '2027-01-01',
        fajr: {adhan: '06:10'},
        dhuhr: {adhan: '12:11'},
        asr: {adhan: '13:47'},
        maghrib: {adhan: '16:05', jamaa: '16:05'},
        isha: {adhan: '18:02'},
        jumuah: ['12:30', '13:15'],
      },
    ]);
  });

  test("Jumu'ah columns count on Fridays only", () => {
    const text = sheetOf(`Date,${FIVE},1st Jumu'ah,Jummah 2`, ADHANS, day => [
      day.date,
      ...timesOf(day),
      '12:30',
      '1:15',
    ]);
    expectClean(
      text,
      ADHANS.map(day =>
        weekday(day) === 'Fri' ? {...day, jumuah: ['12:30', '13:15']} : day,
      ),
    );
  });
});

describe('dates', () => {
  test.each([
    ['Date', (_, {y, m, d}) => `${d}/${m}/${y}`],
    ['Date', (_, {y, m, d}) => `${+m}/${+d}/${y}`],
    ['Datum', (_, {m, d}) => `${d}.${m}.27`],
    ['Datum', (_, {m, d}) => `${d}.${m}.`],
    ['Datum', (_, {m, d}) => `${d}.${m}`],
    ['Date', (_, {m, d}) => `27-${m}-${d}`],
    ['Date', (_, {y, m, d}) => `${y}${m}${d}`],
    ['Date', (_, {d}) => `${+d}-Jan`],
    ['Date', (_, {d}) => `${d}-Jan-27`],
    ['Date', (_, {d}) => 46387 + +d],
    ['Date', day => `${day.date}T00:00:00Z`],
    ['Date', (day, {d}) => `"${weekday(day)}, January ${+d}, 2027"`],
    ['Tarih', (_, {d}) => `${d} Ocak 2027`],
    [
      'Tag,Datum',
      (day, {d}) => `${weekday(day, 'So Mo Di Mi Do Fr Sa')},${+d}.`,
    ],
    ['Day,Date,Hijri', (day, {d}) => `${weekday(day)},${+d},${hijri(d)} Rajab`],
    ['Rajab,Day,January', (day, {d}) => `${hijri(d)},${weekday(day)},${+d}`],
    [',', (_, {d}) => `${hijri(d)},${+d}`],
    ['Day of month', (_, {d}) => +d],
    ['Month/Day', (_, {d}) => `1/${+d}`],
    ['Year,Month,Day', (_, {y, d}) => `${y},January,${+d}`],
  ])('%s, form %#', (header, dateOf) => {
    const row = (day, parts) => [dateOf(day, parts), ...timesOf(day)];
    expectClean(sheetOf(`${header},${FIVE}`, ADHANS, row), ADHANS);
  });

  const numbered = (day, {d}) => [+d, ...timesOf(day)];
  const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
  test.each([
    sheetOf(`\uFEFFMonth,Day,${FIVE}`, YEAR.flat(), (day, {m, d}) => [
      `${d === '01' ? ',,,,,,\n' : ''}${+m}`,
      +d,
      ...timesOf(day).map(time => twelveHour(time)),
    ]),
    sheetOf(`Day,${FIVE}`, YEAR.flat(), numbered),
    YEAR.map((days, at) =>
      sheetOf(`${MONTHS[at]} 2027\nDay,${FIVE}`, days, numbered),
    ).join('\n\n'),
    sheetOf(`Date,${FIVE}`, YEAR.flat(), (day, {y, m, d}) => [
      `${m}/${d}/${y}`,
      ...timesOf(day),
    ]),
  ])('a whole year gives the month asked for, form %#', text => {
    YEAR.forEach(days =>
      expectClean(text, days, {month: days[0].date.slice(0, 7)}),
    );
  });

  test('days that run into the next month need a title that names it', () => {
    const ramadan = [...YEAR[1].slice(7), ...YEAR[2].slice(0, 9)];
    const text = sheetOf(`Date,${FIVE}`, ramadan, numbered);
    const march = {month: '2027-03'};
    expectClean(
      `8 February – 9 March 2027\n${text}`,
      YEAR[2].slice(0, 9),
      march,
    );
    expect(problemsOf(text, march)).toEqual([{code: 'unclearMonth', line: 2}]);
  });

  test('another month is refused, and 01/02 is not taken for 2 January', () => {
    const text = sheetOf(
      `Date,${FIVE}`,
      YEAR[1].slice(0, 9),
      (day, {y, m, d}) => [`${d}/${m}/${y}`, ...timesOf(day)],
    );
    expect(readTimetable(text, JANUARY)).toMatchObject({
      days: [],
      problems: [{code: 'otherMonth', value: '2027-02'}],
    });
  });

  test("another year's sheet is taken, and says so", () => {
    expect(
      readTimetable(PLAIN.replaceAll('2027-', '2018-'), JANUARY),
    ).toMatchObject({
      days: ADHANS,
      problems: [{code: 'otherYear', value: '2018'}],
    });
  });

  test('weekdays that do not fit the month are named', () => {
    const text = sheetOf(`Day,Date,${FIVE}`, ADHANS, (day, {d}) => [
      weekday(day, 'Mon Tue Wed Thu Fri Sat Sun'),
      +d,
      ...timesOf(day),
    ]);
    expect(problemsOf(text)).toEqual([
      {code: 'otherWeekday', line: 2, date: '2027-01-01'},
    ]);
  });

  test('29 February 2027 is named and left out', () => {
    const days = [...YEAR[1], {...YEAR[1][27], date: '2027-02-29'}];
    const text = sheetOf(`Date,${FIVE}`, days, day => [
      day.date.slice(2),
      ...timesOf(day),
    ]);
    expect(readTimetable(text, {...BERLIN, month: '2027-02'})).toMatchObject({
      days: YEAR[1],
      problems: [{code: 'badDate', line: 30, value: '27-02-29'}],
    });
  });

  test('a mistyped date leaves a repeated and a missing day', () => {
    expect(problemsOf(PLAIN.replace('2027-01-21', '2027-01-12'))).toEqual([
      {code: 'repeatedDay', line: 22, date: '2027-01-12'},
      {code: 'missingDay', date: '2027-01-21'},
    ]);
  });
});

describe('times', () => {
  const FORMS = [
    time => twelveHour(time),
    time => twelveHour(time, '', ' PM'),
    time => twelveHour(time, 'a.m.', 'p.m.'),
    time => twelveHour(`${time}:00`, '\u202fAM', '\u202fPM'),
    time => twelveHour(time).replace(':', '.'),
    time => String(Number(time.replace(':', '.'))),
    time => `"${time.replace(':', ',')}"`,
    time => time.replace(':', 'h'),
    time => time.replace(':', ''),
    time => `${time} Uhr`,
    time => `${time} (CET)`,
    time => `1899-12-30 ${time}:00`,
    time => ((+time.slice(0, 2) * 60 + +time.slice(3)) / 1440).toFixed(6),
    time => time.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
  ];

  test('any form, separator, month and city reads the same', () => {
    const sites = [
      BERLIN,
      {lat: 64.15, lng: -21.94, timeZone: 'Atlantic/Reykjavik'},
      {lat: -33.87, lng: 151.21, timeZone: 'Australia/Sydney'},
      {lat: 23.81, lng: 90.41, timeZone: 'Asia/Dhaka'},
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...FORMS),
        fc.constantFrom(',', ';', '\t', '|'),
        fc.constantFrom(...sites),
        fc.nat(11),
        (form, separator, site, index) => {
          const month = addMonths('2027-01', index);
          const days = monthOfDays(month, [], site);
          const header = `Date,${FIVE}`.replaceAll(',', separator);
          const row = day => [day.date, ...timesOf(day).map(form)];
          expectClean(sheetOf(header, days, row, separator), days, {
            ...site,
            month,
          });
        },
      ),
      {numRuns: 150},
    );
  });

  test.each(['"', '""""', '”', "''", '-"-'])(
    '%s repeats the time above',
    mark => {
      const days = ADHANS.map(day => ({
        ...day,
        dhuhr: {...day.dhuhr, jamaa: '13:00'},
        isha: {...day.isha, jamaa: '19:30'},
      }));
      const text = sheetOf(
        `Day,Zohr Jamaah,${FIVE},Isha Jamaah`,
        days,
        (day, {d}) => [
          +d,
          d === '01' ? '1:00' : mark,
          ...timesOf(day),
          d === '01' ? '7:30' : mark,
        ],
      );
      expectClean(text, days);
    },
  );

  test('"+10" counts from the adhan, and a dash is no time', () => {
    const text = sheetOf(
      `Date,${FIVE},Maghrib Iqama,Isha Iqama`,
      ADHANS,
      day => [day.date, ...timesOf(day), '+10', '–'],
    );
    expectClean(
      text,
      ADHANS.map((day, at) => ({...day, maghrib: IQAMAS[at].maghrib})),
    );
  });

  test('a sheet of iqamas gives cells to merge', () => {
    const text = sheetOf(`Date,${FIVE}`, ADHANS, day => [
      day.date,
      '6:45,12:30,2:30,+5,7:00',
    ]);
    const {days, draft, problems} = readTimetable(text, {
      ...JANUARY,
      plainKind: 'iqama',
    });
    expect(days).toEqual([]);
    expect(problems.map(problem => problem.code)).toEqual(
      Array(5).fill('missingColumn'),
    );
    expect(draft['2027-01-31']).toEqual({
      'fajr.iqama': '06:45',
      'dhuhr.iqama': '12:30',
      'asr.iqama': '14:30',
      'maghrib.iqama': '+5',
      'isha.iqama': '19:00',
    });
    expect(problemsOf(text.replaceAll('+5', '4:50'))).toContainEqual({
      code: 'looksLikeIqama',
    });
  });
});

describe('problems', () => {
  const changed = (days, changes) =>
    sheetOf(`Date,${FIVE}`, days, (day, {d}) => [
      day.date,
      ...timesOf({...day, ...changes[+d]}),
    ]);

  test('bad cells are named by line, day and prayer', () => {
    const text = changed(ADHANS, {
      3: {asr: {adhan: '13:7O'}},
      4: {isha: {adhan: ''}},
      5: {isha: {adhan: '15:00'}},
    });
    const {days, problems, draft} = readTimetable(text, JANUARY);
    expect(problems).toMatchObject([
      {
        code: 'badTime',
        line: 4,
        date: '2027-01-03',
        prayer: 'asr',
        value: '13:7O',
      },
      {code: 'noAdhan', line: 5, date: '2027-01-04', prayer: 'isha'},
      {code: 'outOfOrder', line: 6, date: '2027-01-05', prayer: 'isha'},
    ]);
    expect(days).toHaveLength(29);
    expect(draft['2027-01-03']['asr.adhan']).toBe('13:7O');
  });

  test('forgotten summer time is kept as typed, with a warning', () => {
    const text = changed(YEAR[2], {28: {dhuhr: {adhan: '12:13'}}});
    const {days, problems} = readTimetable(text, {...BERLIN, month: '2027-03'});
    expect(days[27].dhuhr.adhan).toBe('12:13');
    expect(problems).toMatchObject([
      {
        code: 'farFromCalculation',
        date: '2027-03-28',
        prayer: 'dhuhr',
        expected: '13:13',
      },
    ]);
  });

  test('a slip within the range of the methods is caught by its neighbours', () => {
    const slip = at => ({asr: {adhan: later(ADHANS[at].asr.adhan, 40)}});
    expect(
      problemsOf(changed(ADHANS, {16: slip(15), 17: slip(16)})),
    ).toMatchObject([
      {code: 'farFromNeighbours', date: '2027-01-16', prayer: 'asr'},
      {code: 'farFromNeighbours', date: '2027-01-17', prayer: 'asr'},
    ]);
  });

  test.each([
    ['noTimes', ''],
    ['noTimes', 'Assalamu alaikum'],
    ['notText', 'PK\u0003\u0004\0\0'],
    ['tooLarge', 'x'.repeat(MAX_SHEET_LENGTH + 1)],
    ['tooLarge', '6:15,'.repeat(500)],
    ['tooLarge', '1,6:15\n'.repeat(5001)],
    [
      'proposedColumns',
      sheetOf('', JAMAAS, day => [day.date, ...inPairs(day, 'jamaa')]),
    ],
    ['noDates', sheetOf(FIVE, ADHANS, day => timesOf(day))],
    ['unknownColumn', PLAIN.replace('Asr', 'Tea')],
    ['missingColumn', PLAIN.replace('Asr', 'Tea')],
    ['badTime', PLAIN.replace(/(01-31).*/, '$1,tbc,tbc,tbc,tbc,tbc')],
    ['openQuote', PLAIN.replace('2027-01-20', '"2027-01-20')],
    ['skippedLine', `${PLAIN}\nJumu'ah,13:00,14:00`],
    ['skippedLine', `${PLAIN}\nKhutbah starts at 1.15 pm`],
    [
      'emptyCells',
      PLAIN.replace('Isha', 'Isha,Isha Jamaat').replace(
        '\n2027-01-02',
        ',19:00$&',
      ),
    ],
  ])('%s, case %#', (code, text) => {
    expect(problemsOf(text).map(problem => problem.code)).toContain(code);
  });

  test('a damaged sheet gives valid days, or says why not', () => {
    const damage = fc.tuple(fc.nat(PLAIN.length), fc.nat(60), fc.string());
    fc.assert(
      fc.property(fc.array(damage, {maxLength: 5}), cuts => {
        const text = cuts.reduce(
          (sheet, [at, length, put]) =>
            sheet.slice(0, at) + put + sheet.slice(at + length),
          PLAIN,
        );
        const {days, problems} = readTimetable(text, JANUARY);
        days.forEach(day => timetableDaySchema.parse(day));
        expect(days.length + problems.length).toBeGreaterThan(0);
      }),
    );
  });
});
