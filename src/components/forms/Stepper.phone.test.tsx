import {fireEvent, render, screen} from '@testing-library/react-native';
import '../../i18n';
import {Stepper} from './Stepper';

function typeAndLeave(text, props) {
  const onChange = jest.fn();
  render(<Stepper label="Value" value={1} onChange={onChange} {...props} />);
  const field = screen.getByLabelText('Value');
  fireEvent(field, 'focus');
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(field, text.slice(0, length));
  }
  fireEvent(field, 'blur');
  return onChange.mock.calls.flat();
}

const MINUTES = {min: -60, max: 60};
const HOURS = {min: 0, max: 168, decimal: true};

test.each([
  ['75', MINUTES],
  ['7.5', MINUTES],
  ['200', HOURS],
  ['x', HOURS],
])('"%s" is refused, changes nothing, and keeps its error', (text, props) => {
  expect(typeAndLeave(text, props)).toEqual([]);
  expect(screen.getByRole('alert')).toHaveTextContent(
    new RegExp(`from ${props.min} to ${props.max}`),
  );
});

test.each([
  ['-12', MINUTES, -12],
  ['7.5', HOURS, 7.5],
  ['37,5', HOURS, 37.5],
])('"%s" counts once, on leaving the field', (text, props, value) => {
  expect(typeAndLeave(text, props)).toEqual([value]);
});

test('a typed number counts when its screen closes with the keyboard still open', () => {
  const onChange = jest.fn();
  render(<Stepper label="Value" value={1} onChange={onChange} {...MINUTES} />);
  fireEvent.changeText(screen.getByLabelText('Value'), '20');
  screen.unmount();
  expect(onChange.mock.calls).toEqual([[20]]);
});
