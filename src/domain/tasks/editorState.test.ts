import {DAILY, LAST, weeklyOn} from '../../model/repeat';
import {berlinAlmanac} from '../testing/builders';
import {blankDraft} from './draft';
import {
  changeFields,
  faultyFields,
  finishDraft,
  hasChanges,
  openEditor,
  reuseTask,
  typeTitle,
} from './editorState';
import {readPasted} from './pastedLines';
import {completeTag, projectsForTag} from './projectTag';
import {atTime, steppedBy, withMode} from './timing';
import {atPresent, readEditor} from './titleSyntax';

const almanac = berlinAlmanac();
const contextAt = time => ({
  almanac,
  now: Date.parse(`2027-01-${time}+01:00`),
  locale: 'en',
  projects: [{id: 'home', name: 'New home'}],
  appointmentReminderMin: 10,
});
/** A Wednesday. */
const NOON = contextAt('06T12:41');
const blank = blankDraft('2027-01-06', 'dhuhr');
const typed = (title, context = NOON, opened = blank) =>
  typeTitle(openEditor('id', true, opened, context.now), title, context);
const draftOf = (state, context = NOON) => readEditor(state, context).draft;
const changed = (state, ...changes) =>
  changes.reduce((last, change) => changeFields(last, change, NOON), state);
const newId = () => 'item';

describe('the title’s syntax', () => {
  test('gives way to a field that is set by hand, and its other parts stay', () => {
    const state = changed(typed('Call after Asr tomorrow'), {
      date: '2027-01-09',
    });
    expect(readEditor(state, NOON)).toMatchObject({
      parts: [],
      draft: {title: 'Call', anchorPrayer: 'asr', date: '2027-01-09'},
    });
  });

  test.each([
    ['Stand-up every weekday at 9:30', weeklyOn(1, 2, 3, 4, 5)],
    ['Gym every Mon, Wed and Fri after Isha', weeklyOn(1, 3, 5)],
    ['Bins every other Tuesday', {...weeklyOn(2), interval: 2}],
    ['Rent monthly on the 1st', {...DAILY, unit: 'month', day: 1}],
    [
      'Report on the last Friday of every month',
      {...DAILY, unit: 'monthByWeekday', nth: LAST, weekday: 5},
    ],
    ['Zakat every year on 3 March', {...DAILY, unit: 'year', month: 3, day: 3}],
    ['Tarawih daily after Isha in Ramadan', {...DAILY, ramadanOnly: true}],
  ])('makes a rule of "%s"', (title, repeat) =>
    expect(draftOf(typed(title)).repeat).toEqual(repeat),
  );

  test.each([
    ['Suhoor at 3am', '06T21:00', '2027-01-07'],
    ['Suhoor before Fajr', '06T21:00', '2027-01-07'],
    ['Tahajjud at 2am', '07T00:20', '2027-01-07'],
    ['Gym after Fajr', '07T00:20', '2027-01-07'],
    ['Call today after Dhuhr', '07T00:30', '2027-01-07'],
    ['Witr after Isha', '07T00:20', '2027-01-06'],
    ['Witr today after Isha', '07T00:20', '2027-01-06'],
    ['Gym today after Fajr', '06T21:00', '2027-01-06'],
  ])(
    '"%s" typed at %s is for %s, unless a date is tapped',
    (title, at, date) => {
      const late = contextAt(at);
      expect(draftOf(typed(title, late), late).date).toBe(date);
      const tapped = changeFields(typed(title, late), {date: blank.date}, late);
      expect(draftOf(tapped, late).date).toBe(blank.date);
    },
  );

  test('keeps its dates in a draft that is reopened a day later', () => {
    const thursday = contextAt('07T09:00');
    const reopened = title => atPresent(typed(title), thursday);
    expect(
      ['Pay bill tomorrow', 'Pay bill'].map(title =>
        draftOf(reopened(title), thursday),
      ),
    ).toMatchObject(Array(2).fill({title: 'Pay bill', date: '2027-01-07'}));
    const retyped = typeTitle(
      reopened('Pay bill tomorrow'),
      'Pay rent tomorrow',
      thursday,
    );
    expect(draftOf(retyped, thursday).date).toBe('2027-01-08');
  });

  test('is not read in a saved title', () => {
    const state = openEditor('id', false, {
      ...blank,
      title: 'Plan for tomorrow after Asr',
    });
    expect(readEditor(state, NOON)).toEqual({
      draft: state.opened,
      parts: [],
      refused: [],
    });
    expect(hasChanges(state)).toBe(false);
  });

  test('still says what it cannot take once its parts have moved into the fields', () => {
    const state = changed(typed('Pills every 3 hours tomorrow'), {
      date: '2027-01-09',
    });
    expect(readEditor(state, NOON).refused).toMatchObject([{reason: 'repeat'}]);
  });

  test('wins over an earlier task’s habits, whose title is text', () => {
    const earlier = {
      ...blank,
      title: 'Gym after Isha',
      anchorPrayer: 'fajr',
      durationMin: 90,
    };
    expect(
      draftOf(reuseTask(typed('Gy for 20 min'), earlier, NOON)),
    ).toMatchObject({
      title: 'Gym after Isha',
      anchorPrayer: 'fajr',
      durationMin: 20,
    });
  });

  test('completes a project from any of its words', () => {
    const offered = title => projectsForTag(title, NOON.projects).length;
    expect(
      ['Paint #', 'Paint #ho', 'Paint #x', 'C#', 'Paint #ho '].map(offered),
    ).toEqual([1, 1, 0, 0, 0]);
    expect(draftOf(typed(completeTag('Paint #ho', 'New home')))).toMatchObject({
      title: 'Paint',
      projectId: 'home',
    });
  });
});

describe('pasted text', () => {
  test('becomes a task for each line, read like a typed title', () => {
    const state = changed(
      typed('- Call after Isha\n\n- Pay rent monthly\r\nGym tomorrow'),
      {notes: 'Mine', priority: 'high'},
    );
    expect(
      readPasted(state, NOON, newId).map(line => line.draft),
    ).toMatchObject([
      {title: 'Call', anchorPrayer: 'isha', priority: 'high', notes: 'Mine'},
      {title: 'Pay rent', repeat: {unit: 'month'}, priority: 'high', notes: ''},
      {title: 'Gym', date: '2027-01-07', anchorPrayer: 'dhuhr'},
    ]);
  });

  test.each([' ', '\n', ' \n'])(
    'shrinks to its one letter after 200,000 times %j',
    space =>
      expect(typed(`${space.repeat(200_000)}a`).draft.title).toMatch(/^ ?a$/),
  );
});

describe('a field that is set by hand', () => {
  test('holds beside a typed repeat or date', () => {
    const untilDate = '2027-02-01';
    expect([
      draftOf(changed(typed('Read daily'), {untilDate})),
      draftOf(changed(typed('Read on Saturday'), {repeat: weeklyOn(3)})),
    ]).toMatchObject([
      {repeat: DAILY, untilDate},
      {repeat: weeklyOn(3), date: '2027-01-09'},
    ]);
  });

  test('takes a weekly repeat along to a new date, but not chosen weekdays', () => {
    const after = repeat =>
      changed(typed('Bins'), {repeat}, {date: '2027-01-07'}).draft.repeat;
    expect([weeklyOn(3), weeklyOn(5), weeklyOn(1, 3)].map(after)).toEqual([
      weeklyOn(4),
      weeklyOn(5),
      weeklyOn(1, 3),
    ]);
  });

  test('ends Later with a date, and a new repeat with Later', () => {
    const later = changed(typed('Read daily'), {later: true});
    expect(draftOf(later)).toMatchObject({
      title: 'Read',
      later: true,
      repeat: null,
    });
    expect(draftOf(changed(later, {date: '2027-01-08'})).later).toBe(false);
  });

  test('starts a series from today for a task that has waited in Later', () => {
    const waiting = {...blank, title: 'Read', date: '2026-03-01', later: true};
    expect(
      changed(openEditor('id', false, waiting), {repeat: DAILY}).draft,
    ).toMatchObject({later: false, date: '2027-01-06'});
  });

  test('decides the reminder, which is otherwise an appointment’s usual one', () => {
    const reminder = state => draftOf(state).reminderMin;
    const dentist = typed('Dentist at 15:00');
    expect([
      reminder(typed('Dentist')),
      reminder(dentist),
      reminder(changed(dentist, {anchorMode: 'window'})),
      reminder(changed(dentist, {reminderMin: null})),
    ]).toEqual([null, 10, null, null]);
  });
});

describe('a clock time', () => {
  const fixed = (date, fixedTime) => ({
    ...blank,
    anchorMode: 'fixed',
    date,
    fixedTime,
  });

  test('that is chosen from Monday’s Isha means the coming night', () => {
    const night = contextAt('11T23:00');
    const isha = blankDraft('2027-01-11', 'isha');
    const appointment = {
      ...isha,
      ...withMode(isha, 'fixed', night.now, almanac),
    };
    expect(atTime(appointment, '00:30', almanac).date).toBe('2027-01-12');
    expect(draftOf(typed('Call at 00:30', night, isha), night).date).toBe(
      '2027-01-12',
    );
    expect(draftOf(typed('Call at 00:30', NOON, isha)).date).toBe('2027-01-12');
  });

  test('that is chosen from the daytime keeps its date', () =>
    expect(atTime(fixed('2027-01-14', '09:00'), '05:00', almanac).date).toBe(
      '2027-01-14',
    ));

  test('steps across midnight into the next date, and back', () =>
    expect([
      steppedBy(fixed('2027-01-06', '23:55'), 5),
      steppedBy(fixed('2027-01-07', '00:00'), -5),
    ]).toEqual([
      {date: '2027-01-07', fixedTime: '00:00'},
      {date: '2027-01-06', fixedTime: '23:55'},
    ]));
});

test('faults come in the order of the form', () => {
  const state = {
    ...typed(' '),
    nextItem: 'x'.repeat(501),
    invalid: {offsetMin: '999', durationMin: '2'},
  };
  const draft = {
    ...state.draft,
    notes: 'x'.repeat(20001),
    repeat: weeklyOn(1),
    untilDate: '2027-01-08',
  };
  expect(faultyFields(draft, state, 0)).toEqual([
    'title',
    'durationMin',
    'repeat',
    'nextItem',
    'notes',
  ]);
});

test('Save takes the half-typed item and drops blank ones', () => {
  const draft = {...blank, checklist: [{id: 'a', text: ' ', done: false}]};
  expect(finishDraft(draft, ' Mil', newId).checklist).toEqual([
    {id: 'item', text: 'Mil', done: false},
  ]);
});
