import {Provider} from 'react-redux';
import {readTodayAhead} from '../queries/day';
import {useAppSelector} from '../queries/useStore';
import {RenderGuard} from '../screens/recovery/RenderGuard';
import type {AppStore} from '../store';
import {AppFrame} from './AppFrame';
import {RootStack} from './RootStack';

function Planner() {
  return (
    <AppFrame theme={useAppSelector(state => state.settings.theme)}>
      <RenderGuard>
        <RootStack />
      </RenderGuard>
    </AppFrame>
  );
}

/** The app on its store, ready to draw Today whole. */
export async function preparePlanner(store: AppStore) {
  await readTodayAhead(store);
  return (
    <Provider store={store}>
      <Planner />
    </Provider>
  );
}
