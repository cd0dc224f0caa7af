import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  countRenders,
  settle,
  showOnPhone,
} from '../../components/testing/showOnPhone';
import {
  FRANKFURT,
  ISTANBUL,
  MUNICH,
  appointment,
  eventOf,
  viewOf,
} from '../../domain/testing/builders';
import {create} from '../../model/change';
import {updateSettings} from '../../store/settings/settings';
import {restoreTask, tickTask} from '../../store/tasks/status';
import {openPlanner} from '../../store/testing/openPlanner';
import {write} from '../../store/write';
import {TodayScreen} from './TodayScreen';

const MONDAY = {place: FRANKFURT, at: '2027-01-11T07:00+01:00'};
const show = (planner, params?) =>
  showOnPhone(planner, {Today: TodayScreen}, params);

async function press(name, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, {name})));
  await settle();
}

const addMany = (planner, count, fields = {}) =>
  planner.dispatch(
    write(
      Array.from({length: count}, (_, index) =>
        create(
          'task',
          viewOf(
            {
              title: `Task ${index}`,
              createdAt: index,
              durationMin: 5,
              ...fields,
            },
            `t${index}`,
          ).task,
        ),
      ),
    ),
  );

test('a tick draws its row and its block’s head again, and no other', async () => {
  const planner = await openPlanner({at: '2027-01-06T06:00+01:00'});
  await addMany(planner, 4, {anchorPrayer: 'fajr'});
  await planner.addTask({title: 'Other', date: '2027-01-06'});
  planner.resumeAt('2027-01-06T12:41+01:00');
  await show(planner);
  const renders = await countRenders(() =>
    fireEvent.press(screen.getByRole('checkbox', {name: 'Done: Task 1'})),
  );
  expect(screen.getByRole('checkbox', {name: 'Done: Task 1'})).toBeChecked();
  expect(new Set(renders.of('PlanRow').map(props => props.id))).toEqual(
    new Set(['t1']),
  );
  expect(new Set(renders.of('EntryRow').map(props => props.entry.key))).toEqual(
    new Set(['t1', 'head/fajr']),
  );
  expect(renders.of('TodayHero')).toEqual([]);
});

test('no more rows are mounted for 1,000 tasks than for 100', async () => {
  const mounted = () => screen.getAllByLabelText(/^Done: /).length;
  async function showWith(count) {
    const planner = await openPlanner({at: '2027-01-06T06:30+01:00'});
    await addMany(planner, count, {anchorPrayer: 'fajr'});
    await show(planner);
  }
  await showWith(1000);
  const ofMany = mounted();
  expect(ofMany).toBeLessThan(40);
  screen.unmount();
  await showWith(100);
  // The list draws the rows just out of sight a moment after the others.
  await waitFor(() => expect(mounted()).toBeGreaterThanOrEqual(ofMany), {
    timeout: 20_000,
  });
});

test('the rows where a new task will stand are drawn ahead, and no more of them for a longer block', async () => {
  const planner = await openPlanner({at: '2027-01-06T22:30+01:00'});
  await addMany(planner, 300, {anchorPrayer: 'isha'});
  await show(planner);
  expect(screen.queryByText('Task 299')).toBeNull();
  await screen.findByText('Task 299', {}, {timeout: 20_000});
  expect(screen.getAllByLabelText(/^Done: /).length).toBeLessThan(40);
});

test('a prayer with no time is named on the row and the block, until a way out is taken', async () => {
  const planner = await openPlanner(MONDAY);
  await planner.addTask(appointment('Workshop', '16:00', 165));
  await show(planner);
  expect(screen.getByText(/Leaves no time for Maghrib/)).toHaveStyle({
    color: '#D12020',
  });
  expect(screen.getByText(/^No time for Maghrib/)).toHaveStyle({
    color: '#D12020',
  });
  await press(/Find time/);
  await press(/End at 18:20/);
  expect(screen.queryByText(/no time for Maghrib/i)).toBeNull();
  expect(screen.getByLabelText(/^Pray Maghrib 18:20/)).toBeOnTheScreen();
});

test('during a calendar event, Today says when to pray', async () => {
  const planner = await openPlanner({...MONDAY, at: '2027-01-11T13:10+01:00'});
  await planner.dispatch(
    write([
      create(
        'calendarEvent',
        eventOf(
          'Sprint planning',
          '2027-01-11T12:00+01:00',
          '2027-01-11T14:00+01:00',
        ),
      ),
    ]),
  );
  await show(planner);
  expect(
    screen.getByText('Dhuhr not marked · pray at 14:00'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Pray Dhuhr 14:00, after “Sprint planning”'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Work calendar · began before Dhuhr'),
  ).toBeOnTheScreen();
});

test('the coming week’s clashes are one line, and Friday says Jumu’ah', async () => {
  const planner = await openPlanner(MONDAY);
  await planner.addTask(appointment('Exam', '12:00', 60, {date: '2027-01-15'}));
  await planner.addTask(
    appointment('Trip', '16:00', 180, {date: '2027-01-18'}),
  );
  await planner.addTask(
    appointment('Too far ahead', '16:00', 180, {date: '2027-01-19'}),
  );
  await show(planner);
  await press(/^.?No time for Jumu’ah on Fri,? 15 Jan · 1 more/u);
  expect(screen.getByText('Jumu’ah 12:36')).toBeOnTheScreen();
});

test('while Fajr is unmarked the header says when it ends, and one tap marks it', async () => {
  await show(await openPlanner(MONDAY));
  expect(
    screen.getByText('Fajr not marked · ends at sunrise, 08:21'),
  ).toBeOnTheScreen();
  await press('Fajr status: Mark prayer');
  expect(
    screen.getByRole('button', {name: 'Fajr status: On time'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/not marked/)).toBeNull();
  expect(screen.getByText(/^Sunrise 08:21/)).toBeOnTheScreen();
});

test('the Hijri date turns at Maghrib', async () => {
  const planner = await openPlanner();
  await show(planner);
  expect(screen.getByText(/· 28 Rajab 1448$/)).toBeOnTheScreen();
  act(() => planner.resumeAt('2027-01-06T17:00+01:00'));
  expect(screen.getByText(/· Eve of 29 Rajab 1448$/)).toBeOnTheScreen();
});

test('Ramadan says suhoor and iftar, and asks Makkah’s users once about Isha', async () => {
  const planner = await openPlanner({at: '2027-02-10T09:00+01:00'});
  await planner.dispatch(updateSettings({method: 'Makkah'}));
  await show(planner);
  expect(screen.getByText(/^Suhoor ends 05:\d\d · Sunrise/)).toBeOnTheScreen();
  expect(screen.getByText(/^Iftar · /)).toBeOnTheScreen();
  await press('Yes, 120 min');
  expect(screen.queryByText(/120 minutes/)).toBeNull();
  expect(screen.getByText('Isha 19:09')).toBeOnTheScreen();
});

test('after a journey, yesterday has its own place’s name and times throughout', async () => {
  const planner = await openPlanner({
    place: MUNICH,
    at: '2027-01-11T09:00+01:00',
  });
  planner.resumeAt('2027-01-12T12:00+03:00');
  await planner.dispatch(updateSettings({place: ISTANBUL}));
  await show(planner, {date: '2027-01-11'});
  expect(screen.getByText('Munich')).toBeOnTheScreen();
  expect(screen.queryByText(/Istanbul/)).toBeNull();
  expect(screen.getByText('Maghrib 16:42')).toBeOnTheScreen();
  fireEvent(screen.getByRole('button', {name: /^Maghrib status/}), 'longPress');
  await settle();
  expect(screen.getByText(/11 Jan · 16:42$/)).toBeOnTheScreen();
});

test('23 carried tasks are a count and clear in three taps, and a restored one is in sight', async () => {
  const planner = await openPlanner({at: '2027-01-04T07:00+01:00'});
  const old = await planner.addTask({title: 'Old letter'});
  await planner.dispatch(tickTask(old));
  await planner.addTask({title: 'Urgent', priority: 'high'});
  await addMany(planner, 22);
  planner.resumeAt('2027-01-07T07:00+01:00');
  await show(planner);
  expect(
    screen.getByRole('button', {name: '23 carried over'}),
  ).toBeOnTheScreen();
  await act(() => planner.dispatch(restoreTask(old)));
  await settle();
  expect(
    within(screen.getAllByLabelText('Restored').at(-1)).getByText('Old letter'),
  ).toBeOnTheScreen();

  await press('24 carried over');
  expect(
    screen.getAllByRole('button', {name: /^Options for/})[0],
  ).toHaveAccessibleName('Options for Urgent');
  await press('Fit all into today');
  await press('Move 24 tasks');
  expect(screen.queryByRole('button', {name: /carried over/})).toBeNull();
  expect((await planner.layoutOf()).blocks.dhuhr.items[0].title).toBe('Urgent');
});

test('a past block with nothing open folds, but not under the finger', async () => {
  const planner = await openPlanner({at: '2027-01-06T06:30+01:00'});
  await planner.addTask({
    title: 'Mail',
    anchorPrayer: 'fajr',
    checklist: [{id: 'a', text: 'Reply', done: false}],
  });
  planner.resumeAt('2027-01-06T12:41+01:00');
  await show(planner);
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
  await press('Checklist of Mail: 0 of 1 done');
  await press(/Reply/, 'checkbox');
  expect(screen.getByText('1/1')).toBeOnTheScreen();
  await press('Done: Mail', 'checkbox');
  expect(screen.getByText('Mail')).toBeOnTheScreen();

  screen.unmount();
  await show(planner);
  expect(screen.queryByText('Mail')).toBeNull();
  await press(/1 of 1 done/);
  expect(screen.getByText('Mail')).toBeOnTheScreen();
});

test('a long time away brings today back, and a glance elsewhere does not', async () => {
  const planner = await openPlanner({at: '2027-01-06T22:00+01:00'});
  const listen = jest.mocked(AppState.addEventListener);
  listen.mockClear();
  await show(planner, {date: '2027-01-08'});
  const become = state =>
    listen.mock.calls.forEach(([, listener]) => listener(state));
  async function awayUntil(time) {
    await act(async () => {
      become('background');
      planner.resumeAt(time);
      become('active');
    });
    await settle();
  }

  await awayUntil('2027-01-06T22:05+01:00');
  expect(screen.getByText('Back to today')).toBeOnTheScreen();
  await awayUntil('2027-01-07T05:30+01:00');
  expect(screen.queryByText('Back to today')).toBeNull();
  expect(screen.getByText(/^Wed 6 Jan/)).toBeOnTheScreen();
});

test.each([
  ['is free', [], 'fajr'],
  ['is taken by a shift', [appointment('Early', '06:20', 400)], 'dhuhr'],
])(
  'when the morning %s, + opens the first block with room',
  async (_, tasks, prayer) => {
    const planner = await openPlanner({at: '2027-01-06T06:25+01:00'});
    await Promise.all(tasks.map(planner.addTask));
    const navigator = await showOnPhone(planner, {
      Today: TodayScreen,
      TaskEditor: () => null,
    });
    await press('Add a task');
    expect(navigator.getCurrentRoute().params).toEqual({
      date: '2027-01-06',
      prayer,
    });
  },
);
