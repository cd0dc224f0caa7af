import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {readQuickEntry} from './readQuickEntry';

/*
 * A line of a fixture is a typed title, then `|` and what it means in the
 * short form of MEANINGS. What stands in «marks» is read, and what stands in
 * ‹marks› is refused. The meanings are model-labelled.
 */

const context = {
  today: '2027-01-06', // a Wednesday
  projects: [
    {id: 'work', name: 'Work'},
    {id: 'trip', name: 'Work Trip'},
    {id: 'office', name: 'Büro'},
    {id: 'home', name: '🏠 Home'},
    {id: 'c', name: 'C'},
    {id: 'cpp', name: 'C++'},
    {id: 'quran', name: 'قرآن'},
  ],
};

const inYear = date => (date.length === 5 ? `2027-${date}` : date);

const MEANINGS = [
  [
    /^(fajr|dhuhr|asr|maghrib|isha)$/,
    anchorPrayer => ({anchorPrayer, anchorMode: 'window'}),
  ],
  [
    /^([a-z]+)([+-])(\d+)$/,
    (anchorPrayer, sign, minutes) => ({
      anchorPrayer,
      anchorMode: sign === '+' ? 'offset' : 'before',
      offsetMin: +minutes,
    }),
  ],
  [/^(iqama|sunrise|lastThird)$/, anchorPoint => ({anchorPoint})],
  [/^(\d\d:\d\d)$/, fixedTime => ({anchorMode: 'fixed', fixedTime})],
  [/^(\d+)m$/, minutes => ({durationMin: +minutes})],
  [/^([\d-]+)$/, date => ({date: inYear(date)})],
  [/^(daily|weekly|monthly|yearly)$/, recurrence => ({recurrence})],
  [/^x(\d+)$/, interval => ({interval: +interval})],
  [/^d(\d+)$/, days => ({weekdays: [...days].map(Number)})],
  [/^nth(-?\d)$/, nth => ({nth: +nth})],
  [/^day(\d+)$/, day => ({monthDay: +day})],
  [/^until(.+)$/, date => ({untilDate: inYear(date)})],
  [/^ramadan$/, () => ({ramadanOnly: true})],
  [/^later$/, () => ({later: true})],
  [/^pray$/, () => ({canPrayDuring: true})],
  [/^remind(\d+)$/, minutes => ({reminderMin: +minutes})],
  [/^!(.+)$/, priority => ({priority})],
  [/^#(.+)$/, projectId => ({projectId})],
  [/^no:(.+)$/, refusal => ({refusal})],
];

function meaningOf(word) {
  const [pattern, read] = MEANINGS.findLast(([each]) => each.test(word));
  return read(...pattern.exec(word).slice(1));
}

const words = text => text.match(/[\p{L}\p{N}]+/gu)?.join(' ');

describe.each(['en', 'de'])('%s', locale => {
  const lines = readFileSync(
    join(__dirname, `fixtures/phrasings.${locale}.txt`),
    'utf8',
  )
    .split('\n')
    .filter(line => line && !line.startsWith('# '));

  test.each(lines)('%s', line => {
    const [marked, meaning] = line.split(' | ');
    const {title, parts, refused, ...fields} = readQuickEntry(
      marked.replace(/[«»‹›]/g, ''),
      {...context, locale},
    );
    const {refusal, ...expected} = Object.assign(
      {},
      ...(meaning?.split(' ').map(meaningOf) ?? []),
    );
    expect({
      title: words(title),
      read: words(parts.map(part => part.text).join(' ')),
      fields,
      refused: refused.map(({text, reason}) => [text, reason]),
    }).toStrictEqual({
      title: words(marked.replace(/«.*?»/g, ' ')),
      read: words(marked.match(/«.*?»/g)?.join(' ') ?? ''),
      fields: expected,
      refused: (marked.match(/(?<=‹).*?(?=›)/g) ?? []).map(text => [
        text,
        refusal,
      ]),
    });
  });
});

const SPELLINGS = {
  fajr: 'Fajr Fajar Fadjr Fadschr Fecr Subh Sobh Subuh Sabah Frühgebet',
  dhuhr: 'Dhuhr Duhr Zuhr Zohr Zuhur Zohar Dhohr Dohr Dhouhr Thuhr Ẓuhr Öğle',
  asr: 'Asr ASR Asar Assr ʿAṣr al-Asr İkindi ikindi',
  maghrib: 'Maghrib Magrib Maghreb Magreb Maghrb Akşam Aksam',
  isha: "Isha Ishaa Isha'a ʿIshāʾ Esha Eshaa Icha Ischa Isya Yatsı Yatsi",
};

const after = name =>
  readQuickEntry(`Walk after ${name}`, {...context, locale: 'en'});

test.each(Object.entries(SPELLINGS))(
  'knows spellings of %s',
  (prayer, names) => {
    expect(
      names.split(' ').filter(name => after(name).anchorPrayer !== prayer),
    ).toEqual([]);
  },
);

test.each("Jumuah Jumu’ah Jummah Juma Jum'ah Joumoua Dschumua Cuma".split(' '))(
  'puts %s on Friday',
  name => {
    expect(after(name)).toMatchObject({
      title: 'Walk',
      anchorPrayer: 'dhuhr',
      date: '2027-01-08',
    });
  },
);
