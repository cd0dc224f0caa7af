import {fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {settle, showOnPhone} from '../../components/testing/showOnPhone';
import {minutesToClock} from '../../domain/time/dates';
import {DAILY} from '../../model/repeat';
import {premiumChanged} from '../../store/premium/slice';
import {openPlanner} from '../../store/testing/openPlanner';
import {NO_PROJECT_COLOR} from '../../theme';
import {CalendarScreen} from './CalendarScreen';
import {inkOn} from './ink';

async function show(view, tasks) {
  const planner = await openPlanner();
  planner.dispatch(premiumChanged({active: true}));
  for (const task of tasks) {
    await planner.addTask({anchorMode: 'fixed', ...task});
  }
  await showOnPhone(planner, {Calendar: CalendarScreen});
  fireEvent.press(screen.getByRole('radio', {name: view}));
  await settle();
}

const nodesIn = node =>
  1 + (node.children ?? []).reduce((sum, child) => sum + nodesIn(child), 0);

test.each(['Week', 'Month'])(
  'the %s draws no more for five times the series',
  async view => {
    const nodes = [];
    for (const length of [40, 200]) {
      await show(
        view,
        Array.from({length}, (_, at) => ({
          title: `Series ${at}`,
          fixedTime: minutesToClock(9 * 60 + (at % 10) * 30),
          repeat: DAILY,
        })),
      );
      nodes.push(nodesIn(screen.toJSON()));
      screen.unmount();
    }
    expect(nodes[1]).toBeLessThan(nodes[0] * 1.1);
  },
  60_000,
);

test('the month lists an overnight task on the day after, too', async () => {
  await show('Month', [
    {title: 'Night train', fixedTime: '23:00', durationMin: 120},
  ]);
  fireEvent.press(
    screen.getByRole('radio', {name: /\b7 January 2027, 1 task/}),
  );
  await settle();
  expect(screen.getByText(/^From the day before/)).toBeTruthy();
  expect(
    screen.getByRole('checkbox', {name: 'Done: Night train'}),
  ).toBeTruthy();
});

test('the week names a prayer that has no time, and calculated times', async () => {
  await show('Week', [
    {title: 'Workshop', fixedTime: '16:00', durationMin: 165},
  ]);
  expect(
    screen.getByRole('button', {name: /6 January 2027, No time for Maghrib/}),
  ).toBeTruthy();
  expect(screen.getByText(/Calculated times/)).toBeTruthy();
});

test('the week paints its prayer lines first, so that they lie under the titles', async () => {
  await show('Week', [{title: 'Lunch', fixedTime: '11:30', durationMin: 90}]);
  const painted = screen
    .getByLabelText(/^Wednesday,? 6 January 2027$/)
    .findAll(node => typeof node.type === 'string');
  const line = painted.findIndex(node => node.props.testID === 'line-dhuhr');
  const block = painted.indexOf(screen.getByRole('button', {name: /^Lunch/}));
  expect(line).toBeGreaterThan(-1);
  expect(block).toBeGreaterThan(line);
  expect(painted[block]).toHaveStyle({backgroundColor: NO_PROJECT_COLOR});
  expect(
    painted.filter(node => StyleSheet.flatten(node.props.style)?.zIndex),
  ).toEqual([]);
});

test('the last period stays whole until the next one is read', async () => {
  await show('Week', [{title: 'Lunch', fixedTime: '11:30'}]);
  fireEvent.press(screen.getByRole('button', {name: 'Next week'}));
  expect(screen.getByRole('button', {name: /^Lunch/})).toBeTruthy();
  await settle();
  expect(screen.queryByRole('button', {name: /^Lunch/})).toBeNull();
  expect(screen.getByLabelText(/^Wednesday,? 13 January 2027$/)).toBeTruthy();
});

test('a title is black where white would be too faint', () => {
  expect(['#EA580C', '#F59E0B', '#2563EB', '#C2570C'].map(inkOn)).toEqual([
    'black',
    'black',
    '#FFFFFF',
    '#FFFFFF',
  ]);
});
