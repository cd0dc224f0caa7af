import {JUMUAH} from './cells';
import {calculatedDraft, fillByRule} from './fill';
import {draftOf, readDraft} from './readDraft';
import {BERLIN, JANUARY, monthOfDays} from './testing/sheets';

const RULES = {...BERLIN, method: 'MWL', asrMadhab: 'standard'};
const START = calculatedDraft('2027-01', RULES);
const IQAMA = {prayer: 'dhuhr', kind: 'iqama'};

test('a calculated month can be published as it is, all year', () => {
  for (let month = 1; month <= 12; month++) {
    const draft = calculatedDraft(
      `2027-${String(month).padStart(2, '0')}`,
      RULES,
    );
    const {days, problems} = readDraft(draft, BERLIN);
    expect(days.length).toBeGreaterThanOrEqual(28);
    expect(problems.filter(({code}) => code !== 'farFromNeighbours')).toEqual(
      [],
    );
  }
});

test('published days come back from their draft unchanged', () => {
  const days = monthOfDays('2027-01', ['jamaa', 'iqama']);
  days[0].jumuah = ['12:30', '13:30'];
  expect(readDraft(draftOf(days), BERLIN).days).toEqual(days);
});

// Dhuhr is at 12:11 on Friday the 1st, 12:13 on the 5th and 12:21 on Sunday the 31st.
test.each([
  ['adhan + 10', '12:21 12:23 12:31'],
  ['+10', '12:21 12:23 12:31'],
  ['10 Minuten nach dem Adhan', '12:21 12:23 12:31'],
  ['Adhan + 10, rounded to 15', '12:30 12:30 12:45'],
  ['Adhan + 10 auf 5 gerundet', '12:25 12:25 12:35'],
  ['13:30 from the 5th', '- 13:30 13:30'],
  ['13.30 Uhr ab dem 5.', '- 13:30 13:30'],
  ['1:30 pm from 2 to 30', '- 13:30 -'],
  ['1:30 vom 2. bis zum 30.', '- 13:30 -'],
  ['13:30 2.–30.', '- 13:30 -'],
  ['13:30 until the 5th', '13:30 13:30 -'],
  ['13:30 am 5.', '- 13:30 -'],
  ['13:00; 13:30 on Sundays', '13:00 13:00 13:30'],
  ['13:00; 13:30 am Wochenende; keine freitags', '- 13:00 13:30'],
])('%s', (rule, expected) => {
  const {draft} = fillByRule(START, IQAMA, rule, JANUARY);
  const cells = ['01', '05', '31'].map(
    day => draft[`2027-01-${day}`]['dhuhr.iqama'] ?? '-',
  );
  expect(cells.join(' ')).toBe(expected);
});

test("Jumu'ah fills the Fridays with its sittings", () => {
  const {draft, dates} = fillByRule(START, JUMUAH, '12:30, 1:30', JANUARY);
  expect(dates.map(date => date.slice(8))).toEqual([
    '01',
    '08',
    '15',
    '22',
    '29',
  ]);
  expect(draft['2027-01-08']['dhuhr.jumuah']).toBe('12:30, 13:30');
});

test.each([
  ['badRule', START, ''],
  ['badRule', START, '10'],
  ['badRule', START, '25:00'],
  ['badRule', START, '13:30 in summer'],
  ['badRule', START, '13:30 from the 20th to the 5th'],
  ['noDays', START, '13:30 on the 5th on Sunday'],
  ['needsAdhan', {}, 'adhan + 10'],
])('%s, case %#', (refused, draft, rule) => {
  expect(fillByRule(draft, IQAMA, rule, JANUARY)).toEqual({refused});
});
