import fc from 'fast-check';
import {berlinAlmanac} from '../testing/builders';
import {dropIndex, moveItem, readItems} from './checklist';
import {blankDraft} from './draft';
import {
  changeFields,
  faultyFields,
  finishDraft,
  hasChanges,
  openEditor,
  readEditor,
  reuseTask,
} from './editorState';

const context = {today: '2027-01-06', locale: 'en', projects: []};
const blank = blankDraft('2027-01-06', 'dhuhr');
const typed = title =>
  changeFields(openEditor('id', true, blank), {title}, context);
const newId = () => 'item';

test('a field set by hand wins over the syntax, whose other parts stay', () => {
  const state = changeFields(
    typed('Call after Asr tomorrow'),
    {date: '2027-01-09'},
    context,
  );
  expect(readEditor(state, context)).toMatchObject({
    parts: [],
    draft: {title: 'Call', anchorPrayer: 'asr', date: '2027-01-09'},
  });
});

test.each([
  ['Suhoor at 3am', '2027-01-06T21:00+01:00', '2027-01-07'],
  ['Tahajjud at 2am', '2027-01-07T00:20+01:00', '2027-01-07'],
  ['Gym after Fajr', '2027-01-07T00:20+01:00', '2027-01-07'],
  ['Witr after Isha', '2027-01-07T00:20+01:00', '2027-01-06'],
  ['Gym today after Fajr', '2027-01-06T21:00+01:00', '2027-01-06'],
])('"%s" typed at %s is for %s, unless a date is tapped', (title, at, date) => {
  const late = {
    ...context,
    moment: {now: Date.parse(at), almanac: berlinAlmanac()},
  };
  expect(readEditor(typed(title), late).draft.date).toBe(date);
  const tapped = changeFields(typed(title), {date: context.today}, late);
  expect(readEditor(tapped, late).draft.date).toBe(context.today);
});

test('a saved title is never read again', () => {
  const state = openEditor('id', false, {
    ...blank,
    title: 'Plan for tomorrow after Asr',
  });
  expect(readEditor(state, context)).toEqual({draft: state.opened, parts: []});
  expect(hasChanges(state)).toBe(false);
});

test('an earlier task lends its habits, but typed syntax wins and its title is text', () => {
  const earlier = {
    ...blank,
    title: 'Gym after Isha',
    anchorPrayer: 'fajr',
    durationMin: 90,
  };
  const {draft} = readEditor(
    reuseTask(typed('Gy for 20 min'), earlier, context),
    context,
  );
  expect(draft).toMatchObject({
    title: 'Gym after Isha',
    anchorPrayer: 'fajr',
    durationMin: 20,
  });
});

test('faults come in the order of the form', () => {
  const state = {
    ...typed(' '),
    nextItem: 'x'.repeat(501),
    invalid: {offsetMin: '999', durationMin: '2'},
  };
  expect(
    faultyFields({...state.draft, notes: 'x'.repeat(20001)}, state),
  ).toEqual(['title', 'durationMin', 'checklist', 'notes']);
});

test('Save takes the half-typed item and drops blank ones', () => {
  const draft = {...blank, checklist: [{id: 'a', text: ' ', done: false}]};
  expect(finishDraft(draft, ' Mil', newId).checklist).toEqual([
    {id: 'item', text: 'Mil', done: false},
  ]);
});

test('a pasted list loses its bullets and keeps its ticks', () => {
  const items = readItems(
    '- [x] Dates\r\n\r\n2. 3 eggs\n• Milk\n☐ Rice\n-5 °C freezer',
    0,
    newId,
  );
  expect(items.map(({text, done}) => [text, done])).toEqual([
    ['Dates', true],
    ['3 eggs', false],
    ['Milk', false],
    ['Rice', false],
    ['-5 °C freezer', false],
  ]);
  expect(readItems('1. Mai\n', 0, newId)).toMatchObject([{text: '1. Mai'}]);
  expect(readItems('a\nb', 199, newId)).toBeNull();
});

test('a drag keeps every item, and passes a row at its middle', () => {
  expect(
    [21, 23, 80, -500].map(distance =>
      dropIndex([44, 44, 44, 64], 1, distance),
    ),
  ).toEqual([1, 2, 3, 0]);
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({min: 44, max: 200}), {minLength: 1}),
      fc.nat(),
      fc.integer(),
      (rows, pick, distance) => {
        const from = pick % rows.length;
        const to = dropIndex(rows, from, distance);
        const moved = moveItem(rows, from, to);
        expect(moved[to]).toBe(rows[from]);
        expect([...moved].sort()).toEqual([...rows].sort());
      },
    ),
  );
});
