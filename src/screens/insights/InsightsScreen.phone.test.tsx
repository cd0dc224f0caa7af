import {fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {openPlanner} from '../../store/testing/openPlanner';
import {ExampleInsights} from './ExampleInsights';

jest.mock('../../hooks/useAppNavigation', () => ({
  useAppNavigation: () => ({}),
}));

test('the cards render as native views, with a spoken name for each bar', async () => {
  const {store} = await openPlanner();
  const onUnlock = jest.fn();
  render(
    <Provider store={store}>
      <ExampleInsights weeks={4} onUnlock={onUnlock} />
    </Provider>,
  );
  expect(screen.getAllByLabelText(/^\d\d:00 – \d\d:00: \d+ task/)).toHaveLength(
    24,
  );
  expect(screen.getAllByLabelText(/^\w+, \w+day: \d+ task/)).toHaveLength(35);
  fireEvent.press(screen.getByLabelText(/^Fajr: \d+ tasks/));
  expect(onUnlock).toHaveBeenCalledTimes(1);
}, 60_000);
