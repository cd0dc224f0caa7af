import {act, fireEvent, screen} from '@testing-library/react-native';
import {settle, showOnPhone} from '../../components/testing/showOnPhone';
import {itemsOf} from '../../domain/schedule/layOutDay';
import {appointment} from '../../domain/testing/builders';
import {saveReviewText} from '../../store/review/dayReview';
import {openPlanner} from '../../store/testing/openPlanner';
import {TodayScreen} from '../today/TodayScreen';
import {ReviewScreen} from './ReviewScreen';

const plan = () => screen.getByLabelText('What do you plan next?');

async function doing(action) {
  await act(async () => action());
  await settle();
}
const press = (name, role = 'button') =>
  doing(() => fireEvent.press(screen.getByRole(role, {name})));

test('the review clears today’s leftovers and plans tomorrow, and Today shows the plan', async () => {
  const planner = await openPlanner({at: '2027-01-06T07:00+01:00'});
  const mail = await planner.addTask({title: 'Mail'});
  await planner.addTask({title: 'Taxes'});
  await planner.addTask(
    appointment('Workshop', '16:00', 180, {date: '2027-01-07'}),
  );
  planner.resumeAt('2027-01-06T21:00+01:00');
  await showOnPhone(planner, {Review: ReviewScreen});
  expect(screen.getByText(/Leaves no time for Maghrib/)).toBeOnTheScreen();

  await press('Done: Mail', 'checkbox');
  expect((await planner.read(read => read.find('task', mail))).doneAt).toBe(
    Date.parse('2027-01-06T12:58+01:00'),
  );
  await press('Move to tomorrow: Taxes');
  expect(screen.queryByText('Still open')).toBeNull();

  await doing(() =>
    fireEvent.changeText(plan(), '- Buy bread\nDentist at 9:30\nBe patient'),
  );
  await press('Make a task: Buy bread');
  await press('Make a task: Dentist at 9:30');
  expect(
    screen.getByRole('button', {name: 'Planned: Buy bread'}),
  ).toBeDisabled();
  expect(screen.getByText(/09:30\s+Dentist/)).toBeOnTheScreen();
  expect(itemsOf(await planner.layoutOf('2027-01-07'))).toMatchObject([
    {title: 'Buy bread'},
    {title: 'Dentist', view: {task: {reminderMin: 10}}},
    {title: 'Taxes'},
    {title: 'Workshop'},
  ]);

  screen.unmount();
  planner.resumeAt('2027-01-07T07:00+01:00');
  await showOnPhone(planner, {Today: TodayScreen});
  expect(screen.getByText('Be patient')).toBeOnTheScreen();
});

test('an early review leaves the rest of the evening’s plan alone', async () => {
  const planner = await openPlanner({at: '2027-01-06T07:00+01:00'});
  await planner.addTask({title: 'Mail'});
  await planner.addTask({title: 'Taxes'});
  await planner.addTask({
    title: 'Dinner',
    anchorPrayer: 'isha',
    priority: 'high',
  });
  await planner.addTask({title: 'Read', anchorPrayer: 'isha'});
  planner.resumeAt('2027-01-06T18:38+01:00');
  await showOnPhone(planner, {Review: ReviewScreen});
  await press('Done: Dinner', 'checkbox');
  await press('All to tomorrow');
  const titlesOn = async date =>
    itemsOf(await planner.layoutOf(date)).map(item => item.title);
  expect(await titlesOn('2027-01-06')).toEqual(['Dinner', 'Read']);
  expect(await titlesOn('2027-01-07')).toEqual(['Mail', 'Taxes']);
});

test('a text that arrives from another device shows, and typing never overwrites it', async () => {
  const planner = await openPlanner();
  const arrives = text =>
    planner.dispatch(saveReviewText('2027-01-06', 'plan', text));
  await showOnPhone(planner, {Review: ReviewScreen});
  await doing(() => fireEvent.changeText(plan(), 'Run'));
  await doing(() => arrives('Run\nRead'));
  expect(plan()).toHaveDisplayValue('Run\nRead');

  await doing(() => {
    arrives('Run\nRead\nRest');
    fireEvent.changeText(plan(), 'Run far\nRead');
  });
  const [review] = await planner.read(read => read.all('dayReview'));
  expect(review.plan).toBe('Run far\nRead\n\nRest');
  expect(plan()).toHaveDisplayValue(review.plan);
});
