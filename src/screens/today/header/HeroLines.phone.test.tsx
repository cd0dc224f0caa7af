import {screen} from '@testing-library/react-native';
import {showOnPhone} from '../../../components/testing/showOnPhone';
import {BERLIN, appointment, mosqueDay} from '../../../domain/testing/builders';
import {create} from '../../../model/change';
import {updateSettings} from '../../../store/settings/settings';
import {openPlanner} from '../../../store/testing/openPlanner';
import {write} from '../../../store/write';
import {TodayScreen} from '../TodayScreen';

const show = planner => showOnPhone(planner, {Today: TodayScreen});

/** Dhuhr's daily jamaa is at 12:30, and Jumu'ah at 13:00. */
async function showFriday(time, settings = {}) {
  const planner = await openPlanner({at: `2027-01-08T${time}+01:00`});
  const {lat, lng, timeZone} = BERLIN;
  const mosque = {
    id: 'mosque',
    name: 'Central',
    city: 'Berlin',
    lat,
    lng,
    timeZone,
    publishedAt: 0,
  };
  const friday = mosqueDay('2027-01-08', {jumuah: ['13:00']});
  await planner.dispatch(write([create('mosqueDay', friday)]));
  await planner.dispatch(updateSettings({mosque, ...settings}));
  await show(planner);
}

test('Friday names the sitting, and not Dhuhr’s daily congregation', async () => {
  await showFriday('11:00');
  expect(
    screen.getByText('Jumu’ah · Starts at 13:00 · Central'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/12:30/)).toBeNull();
});

test('between Friday’s adhan and the sitting, it says when to pray', async () => {
  await showFriday('12:20');
  expect(screen.getByText(/^Jumu’ah .*pray at 13:00$/)).toBeOnTheScreen();
});

test('who does not attend Jumu’ah keeps Dhuhr’s congregation', async () => {
  await showFriday('11:00', {attendsJumuah: false});
  expect(screen.getByText('Jamaa 12:30 · Central')).toBeOnTheScreen();
});

test('after midnight Fajr is not tomorrow’s, and an empty Isha is neither full nor slept through', async () => {
  await show(await openPlanner({at: '2027-01-07T05:30+01:00'}));
  expect(screen.getByText(/^Isha \d/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Tomorrow|no time free|your sleep/)).toBeNull();
});

test('an Isha that comes after bedtime says so', async () => {
  await show(await openPlanner({at: '2027-05-15T20:00+02:00'}));
  expect(screen.getByText('during your sleep')).toBeOnTheScreen();
});

test('a clash of the next day is called tomorrow’s', async () => {
  const planner = await openPlanner();
  await planner.addTask(
    appointment('Workshop', '16:00', 180, {date: '2027-01-07'}),
  );
  await show(planner);
  expect(screen.getByText('No time for Maghrib tomorrow')).toBeOnTheScreen();
});
