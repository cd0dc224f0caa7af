import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Banner} from '../components/basics/Banner';
import {Labelled} from '../components/forms/Labelled';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const spoken = () => announce.mock.calls.map(([text]) => text);

beforeEach(() => announce.mockClear());

test('VoiceOver speaks a field’s error when it appears, not after each key', () => {
  const {rerender} = render(<Labelled hint="A hint" />);
  for (const error of ['201 of 200', '202 of 200', null, 'Required']) {
    rerender(<Labelled error={error} />);
  }
  expect(spoken()).toEqual(['201 of 200', 'Required']);
});

test('VoiceOver speaks a banner that warns, and not one that informs', () => {
  for (const kind of ['info', 'warning', 'error']) {
    render(<Banner kind={kind} text={kind} />);
  }
  expect(spoken()).toEqual(['warning', 'error']);
});
