import {fireEvent, screen, within} from '@testing-library/react-native';
import {settle, showOnPhone} from '../../components/testing/showOnPhone';
import {generateSample} from '../../domain/sample/generateSample';
import {create} from '../../model/change';
import {dateRange} from '../../domain/time/dates';
import {createLocalBilling} from '../../services/billing/localBilling';
import {storeSample} from '../../services/db/storeSample';
import {buyPremium} from '../../store/premium/purchases';
import {updateSettings} from '../../store/settings/settings';
import {tickTask} from '../../store/tasks/status';
import {openPlanner} from '../../store/testing/openPlanner';
import {write} from '../../store/write';
import {InsightsScreen} from './InsightsScreen';
import {SlipHint} from './SlipHint';

jest.mock('../../services/device/files', () => ({}));

async function premiumPlanner(at?) {
  const planner = await openPlanner({
    at,
    extend: ({storage}) => ({billing: createLocalBilling(storage)}),
  });
  await planner.dispatch(buyPremium('yearly'));
  return planner;
}

async function withSample(options = {}) {
  const planner = await premiumPlanner();
  await storeSample(
    planner.services.repository,
    generateSample({now: planner.services.now(), ...options}),
  );
  return planner;
}

const show = planner =>
  showOnPhone(planner, {Insights: InsightsScreen, Paywall: () => null});

async function press(element) {
  fireEvent.press(element);
  await settle();
}
const choose = name => press(screen.getByRole('radio', {name}));

test('a free user gets an example, whose bars lead to the paywall', async () => {
  const navigation = await show(await openPlanner());
  await press(screen.getByLabelText(/^Fajr: \d+ tasks/));
  expect(navigation.getCurrentRoute().name).toBe('Paywall');
});

test('each chart is one Svg', async () => {
  await show(await withSample());
  const svgsIn = title =>
    within(screen.getByLabelText(title)).UNSAFE_getAllByType('RNSVGSvgView')
      .length;
  const titles = [
    'By prayer',
    'By weekday',
    'By hour',
    'Prayer × weekday',
    'Week by week',
  ];
  expect(titles.map(svgsIn)).toEqual([1, 1, 1, 1, 1]);
});

test('a list of a thousand tasks draws only those near sight', async () => {
  await show(await withSample({tasks: 1000, weeks: 4}));
  await press(screen.getByLabelText(/^Tasks done: 9\d\d /));
  expect(screen.getAllByLabelText(/ · \d\d:\d\d · /).length).toBeLessThan(50);
});

test('the demo’s long window and busy window are told in one sentence', async () => {
  await show(await withSample());
  await choose('12 weeks');
  await press(screen.getByText(/more findings$/));
  expect(
    screen.getByText(
      /^You finish most after Fajr \(\d+ of \d+ tasks\); hour for hour, Dhuhr leads\.$/,
    ),
  ).toBeTruthy();
});

test('a slipping window opens with its numbers and the coming tasks', async () => {
  const planner = await withSample();
  await show(planner);
  await choose('12 weeks');
  await press(screen.getByText(/more findings$/));
  const finding = screen.getByText(/^Plans after Asr often slip/);
  const [share] = finding.props.children.at(-1).match(/\d+ of \d+/);
  await press(finding);
  expect(screen.getByText(`${share} slipped`)).toBeTruthy();
  const {length} = screen.getAllByRole('checkbox', {name: /→/, checked: true});
  await press(screen.getByText(new RegExp(`^Move ${length} tasks? to `)));
  expect(planner.store.getState().toast.current.text).toMatch(
    new RegExp(`^${length} tasks? moved to `),
  );
});

test('the editor’s line shows for the slipping window alone', async () => {
  const Both = () => (
    <>
      <SlipHint prayer="asr" />
      <SlipHint prayer="fajr" />
    </>
  );
  await showOnPhone(await withSample(), {TaskEditor: Both});
  const lines = await screen.findAllByText(/often slip/, {}, {timeout: 20_000});
  expect(lines.map(line => line.props.children)).toEqual([
    expect.stringMatching(/^Plans after Asr often slip: \d+ of \d+/),
  ]);
});

test('with marked prayers and no tasks, it opens on the prayers', async () => {
  const planner = await premiumPlanner();
  const logs = dateRange('2026-12-19', '2027-01-06').map(date =>
    create('prayerLog', {
      id: `${date}/fajr`,
      date,
      prayer: 'fajr',
      status: 'onTime',
    }),
  );
  await planner.dispatch(write(logs));
  await show(planner);
  expect(screen.getByText('Your prayers')).toBeTruthy();
  expect(screen.getByLabelText(/^Fajr: On time 19$/)).toBeTruthy();
});

test('the goal is counted over the weeks since the first use', async () => {
  const planner = await withSample({weeks: 4});
  await planner.dispatch(updateSettings({weeklyGoalMin: 100 * 60}));
  await show(planner);
  await choose('12 weeks');
  await choose('Time');
  expect(
    screen.getByText('You reached your goal of 100 h in 0 of 4 weeks.'),
  ).toBeTruthy();
});

test('a tick on Sunday at 02:53 is listed as Saturday night', async () => {
  const planner = await premiumPlanner('2027-01-10T02:53:00+01:00');
  await planner.dispatch(
    tickTask(await planner.addTask({title: 'Letter', anchorPrayer: 'isha'})),
  );
  await show(planner);
  await press(screen.getByLabelText('Saturday: 1 task'));
  expect(screen.getByText('9 Jan · Saturday night, 02:53 · Isha')).toBeTruthy();
});

test('an evening of ticks is named, previewed and counted as planned', async () => {
  const planner = await premiumPlanner('2027-01-06T06:20:00+01:00');
  const ids = [];
  while (ids.length < 10) {
    ids.push(await planner.addTask({title: 'Letter', anchorPrayer: 'fajr'}));
  }
  planner.resumeAt('2027-01-06T21:30:00+01:00');
  for (const id of ids) {
    await planner.dispatch(tickTask(id));
  }
  await show(planner);
  await press(screen.getByText(/^You ticked 10 of 10 tasks later in the day/));
  expect(screen.getByLabelText('Letter, Today · 21:30, → 07:00')).toBeTruthy();
  await press(screen.getByText('Count 10 tasks as planned'));
  expect(screen.getByLabelText('Fajr: 10 tasks')).toBeTruthy();
  expect(screen.queryByText(/^You ticked/)).toBeNull();
});
