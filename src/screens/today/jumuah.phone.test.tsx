import {screen} from '@testing-library/react-native';
import {showOnPhone} from '../../components/testing/showOnPhone';
import {BERLIN, appointment} from '../../domain/testing/builders';
import {NO_RULES} from '../../model/ownTimes';
import {updateSettings} from '../../store/settings/settings';
import {openPlanner} from '../../store/testing/openPlanner';
import {TodayScreen} from './TodayScreen';

async function showFriday(jumuah) {
  const planner = await openPlanner({at: '2027-01-08T11:00+01:00'});
  const {lat, lng, cityLabel, timeZone} = BERLIN;
  const place = {lat, lng, cityLabel, timeZone};
  const ownTimes = {id: 'own', place, rules: {...NO_RULES, jumuah}};
  await planner.dispatch(updateSettings({ownTimes}));
  await planner.addTask(
    appointment('Lunch', '12:00', 60, {date: '2027-01-08'}),
  );
  await showOnPhone(planner, {Today: TodayScreen});
}

test('with a later sitting, nothing says that Jumu’ah begins at the adhan', async () => {
  await showFriday('13:00');
  expect(screen.getByRole('timer')).toHaveTextContent(/^Dhuhr in 1:1/);
  expect(screen.getByText(/Overruns Dhuhr by/)).toBeOnTheScreen();
  expect(screen.queryByText(/Jumu’ah 13:00/)).toBeNull();
});

test('with no sitting known, the countdown is to Jumu’ah', async () => {
  await showFriday('');
  expect(screen.getByRole('timer')).toHaveTextContent(/^Jumu’ah in 1:1/);
});
