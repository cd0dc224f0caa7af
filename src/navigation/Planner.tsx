import {useAppSelector} from '../queries/useStore';
import {RenderGuard} from '../screens/recovery/RenderGuard';
import {AppFrame} from './AppFrame';
import {RootStack} from './RootStack';

/** The app once it has a store. */
export function Planner() {
  return (
    <AppFrame theme={useAppSelector(state => state.settings.theme)}>
      <RenderGuard>
        <RootStack />
      </RenderGuard>
    </AppFrame>
  );
}
