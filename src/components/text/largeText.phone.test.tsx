import {act, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';
import {TaskLine} from '../../screens/time/TaskLine';
import {openPlanner} from '../../store/testing/openPlanner';
import {showOnPhone} from '../testing/showOnPhone';
import {fitWords} from './fitWords';

function setPhone(width: number, fontScale: number) {
  const window = {width, height: 640, scale: 2, fontScale};
  act(() => Dimensions.set({window, screen: window}));
}

test('a word gets hyphens only where it is wider than its line', () => {
  const fitted = (maxScale?: number, taken?: number) =>
    fitWords('Quartalsbericht', 15, maxScale, taken).replaceAll('\u00ad', '-');
  setPhone(320, 1);
  expect(fitted()).toBe('Quartalsbericht');
  expect(fitted(undefined, 200)).toBe('Quar-tals-bericht');
  setPhone(320, 2);
  expect(fitted()).toBe('Quar-tals-bericht');
  expect(fitted(1.3)).toBe('Quartalsbericht');
});

test.each([
  [1, '40%'],
  [2, undefined],
])(
  'at a text size of %d, a line’s figure takes %s of the title’s width',
  async (fontScale, maxWidth) => {
    setPhone(320, fontScale);
    const Line = () => <TaskLine title="Report" figure="32 min" />;
    await showOnPhone(await openPlanner(), {Line});
    const style = StyleSheet.flatten(screen.getByText('32 min').props.style);
    expect(style.maxWidth).toBe(maxWidth);
  },
);
