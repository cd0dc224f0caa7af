import fc from 'fast-check';
import Papa from 'papaparse';
import {activityAsCsv} from './csv';
import {periodAt} from './period';
import {fact, activityOf} from './testing/planner';

const period = periodAt('2027-01-06', 1, 0);
const start = Date.parse('2027-01-06T13:30+01:00');
const end = Date.parse('2027-01-06T14:30+01:00');

function csvFor(title, locale, project = 'Büro') {
  const activity = activityOf(period, end, {
    tasks: [fact('a', {title, completedAt: end})],
    entries: [{id: 'e', taskId: 'a', start, end}],
  });
  const words = {locale, column: String, weekday: String, prayer: String};
  return activityAsCsv(activity, {...words, project: () => project});
}

test('an entry has a row for each window and hour that it touches', () => {
  expect(csvFor('Prüfung; Teil 1', 'de').split('\r\n')).toEqual([
    '\uFEFFday;weekday;prayer;hour;at;task;project;done;minutes',
    '2027-01-06;3;dhuhr;13;2027-01-06 13:30;"Prüfung; Teil 1";Büro;0;22',
    '2027-01-06;3;asr;13;2027-01-06 13:52;"Prüfung; Teil 1";Büro;0;8',
    '2027-01-06;3;asr;14;2027-01-06 14:00;"Prüfung; Teil 1";Büro;0;30',
    '2027-01-06;3;asr;14;2027-01-06 14:30;"Prüfung; Teil 1";Büro;1;0',
    '',
  ]);
});

test('any title reads back as text, never as a formula', () => {
  const unit = fc.constantFrom(...'=+-@",;\n aü1');
  const titles = fc.string({unit, minLength: 1});
  const languages = fc.constantFrom(['en', ','], ['de', ';']);
  fc.assert(
    fc.property(titles, languages, (title, [locale, delimiter]) => {
      const options = {delimiter, header: true, newline: '\r\n'};
      const [row] = Papa.parse(csvFor(title, locale, title), options).data;
      for (const cell of [row.task, row.project]) {
        expect(cell.replace(/^'/, '')).toBe(title);
        expect(cell).not.toMatch(/^\s*[=+\-@]/);
      }
    }),
  );
});
