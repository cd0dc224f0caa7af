import {fireEvent, screen} from '@testing-library/react-native';
import {settle, showOnPhone} from '../../components/testing/showOnPhone';
import {updateSettings} from '../../store/settings/settings';
import {openPlanner} from '../../store/testing/openPlanner';
import {TimeScreen} from './TimeScreen';

test.each([
  ['200', 600],
  ['7.5', 450],
  ['37,5', 2250],
])(
  'typing %s over a goal of 10 hours leaves %i minutes',
  async (text, minutes) => {
    const planner = await openPlanner();
    await planner.dispatch(updateSettings({weeklyGoalMin: 600}));
    await showOnPhone(planner, {Time: TimeScreen});
    const field = screen.getByLabelText('Weekly goal in hours');
    fireEvent(field, 'focus');
    for (let typed = 1; typed <= text.length; typed++) {
      fireEvent.changeText(field, text.slice(0, typed));
    }
    fireEvent(field, 'blur');
    await settle();
    expect(planner.store.getState().settings.weeklyGoalMin).toBe(minutes);
    expect(screen.queryAllByText(/from 0 to 168/)).toHaveLength(
      minutes === 600 ? 1 : 0,
    );
  },
);
