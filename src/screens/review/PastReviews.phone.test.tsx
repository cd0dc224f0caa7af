import DateTimePicker from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {settle, showOnPhone} from '../../components/testing/showOnPhone';
import {dateRange} from '../../domain/time/dates';
import {saveReviewText} from '../../store/review/dayReview';
import {openPlanner} from '../../store/testing/openPlanner';
import {ReviewScreen} from './ReviewScreen';

const textOf = date => `Thanks on ${date}. ${'And much more. '.repeat(40)}End`;
const cards = () => screen.queryAllByText(/^Thanks on/);
const grateful = () => screen.getByLabelText(/grateful/i);

async function press(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await settle();
}

beforeEach(async () => {
  const planner = await openPlanner();
  for (const date of dateRange('2026-12-28', '2027-01-05')) {
    await planner.dispatch(saveReviewText(date, 'grateful', textOf(date)));
  }
  await showOnPhone(planner, {Review: ReviewScreen});
});

test('the latest three reviews are cards of two lines, which open the whole text', async () => {
  expect(cards().map(card => card.props.numberOfLines)).toEqual([2, 2, 2]);
  expect(cards()[2]).toHaveTextContent(/2027-01-03/);

  await press(/Thanks on 2027-01-04/);
  expect(grateful()).toHaveDisplayValue(textOf('2027-01-04'));
});

test('the date picker opens an older review', async () => {
  await press('Go to a date');
  act(() =>
    screen
      .UNSAFE_getByType(DateTimePicker)
      .props.onValueChange({}, new Date('2026-12-29')),
  );
  await press('Done');
  expect(grateful()).toHaveDisplayValue(textOf('2026-12-29'));
});
