import {act, fireEvent, screen} from '@testing-library/react-native';
import {settle, showOnPhone} from '../../../components/testing/showOnPhone';
import {appointment} from '../../../domain/testing/builders';
import {openPlanner} from '../../../store/testing/openPlanner';
import {TodayScreen} from '../TodayScreen';

const OwnTimes = () => null;

async function press(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', {name})));
  await settle();
}

test('a carried-over appointment shows its time, and "All to tomorrow" leaves it', async () => {
  const planner = await openPlanner({at: '2027-01-06T07:00+01:00'});
  await planner.addTask({title: 'Mail'});
  await planner.addTask(appointment('Dentist', '09:00', 60));
  planner.resumeAt('2027-01-07T07:00+01:00');
  await showOnPhone(planner, {Today: TodayScreen});
  await press('2 carried over');
  expect(screen.getByText(/^Yesterday, 09:00/)).toBeOnTheScreen();
  await press('All to tomorrow');
  const {blocks} = await planner.layoutOf('2027-01-08');
  expect([...blocks.fajr.items, ...blocks.dhuhr.items]).toMatchObject([
    {title: 'Mail'},
  ]);
});

test('a meeting across Jumu’ah names it, and leads to where its real time is entered', async () => {
  const planner = await openPlanner({at: '2027-01-08T12:30+01:00'});
  await planner.addTask(
    appointment('Client', '12:00', 60, {date: '2027-01-08'}),
  );
  const navigation = await showOnPhone(planner, {Today: TodayScreen, OwnTimes});
  expect(screen.getByText('began before Jumu’ah')).toBeOnTheScreen();
  await press(/Find time/);
  await press(/Jumu’ah time/);
  expect(navigation.getCurrentRoute().name).toBe('OwnTimes');
});
