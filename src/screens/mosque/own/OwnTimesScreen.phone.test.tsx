import {fireEvent, screen} from '@testing-library/react-native';
import {settle, showOnPhone} from '../../../components/testing/showOnPhone';
import {selectAlmanac} from '../../../store/selectors';
import {openPlanner} from '../../../store/testing/openPlanner';
import {OwnTimesScreen} from './OwnTimesScreen';

jest.mock('../../../services/device/location', () => ({}));
jest.mock('../../../services/device/files', () => ({}));

async function press(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await settle();
}

test('on the phone, a pasted sheet and a typed rule both come into use', async () => {
  const app = await openPlanner();
  await showOnPhone(app, {OwnTimes: OwnTimesScreen, Home: () => null});
  fireEvent.changeText(screen.getByLabelText('Maghrib iqama'), '+5');
  await press('Import a sheet');
  fireEvent.changeText(
    screen.getByLabelText('Or paste the cells'),
    'Date,Fajr,Dhuhr,Asr,Maghrib,Isha\n2027-01-07,6:10,12:15,1:55,4:12,6:10',
  );
  await settle();
  await press('Use 1 day');
  await screen.findByText('1 day imported');
  await press('Save');

  const {source, windows} = selectAlmanac(app.store.getState())('2027-01-07');
  expect(source).toBe('own');
  expect(windows.maghrib.iqama).toBe(Date.parse('2027-01-07T16:17:00+01:00'));
});
