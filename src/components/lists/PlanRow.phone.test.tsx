import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {openPlanner} from '../../store/testing/openPlanner';
import {Button} from '../basics/Button';
import {Screen} from '../layout/Screen';
import {showOnPhone} from '../testing/showOnPhone';
import {PlanRow} from './PlanRow';

test('at 200% text a title breaks at syllables, and only the bars stay smaller', async () => {
  const window = {width: 320, height: 640, scale: 2, fontScale: 2};
  act(() => Dimensions.set({window, screen: window}));
  const Day = () => (
    <Screen title="Day" footer={<Button label="Save" onPress={jest.fn()} />}>
      <PlanRow
        id="a"
        title="Quartalsbericht"
        detail=""
        done={false}
        onOpen={jest.fn()}
        onToggle={jest.fn()}
      />
    </Screen>
  );
  await showOnPhone(await openPlanner(), {Day});
  const title = screen.getByText('Quar\u00adtals\u00adbericht');
  expect(title.props.android_hyphenationFrequency).toBe('normal');
  expect(title.props.maxFontSizeMultiplier).toBeUndefined();
  for (const pinned of ['Day', 'Save']) {
    expect(screen.getByText(pinned).props.maxFontSizeMultiplier).toBe(1.3);
  }
});
