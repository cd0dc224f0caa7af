import {useEffect, useState} from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {useAppSelector} from './src/queries/useStore';
import {AppFrame} from './src/navigation/AppFrame';
import {RootStack} from './src/navigation/RootStack';
import {
  LaunchScreen,
  type LaunchState,
} from './src/screens/recovery/LaunchScreen';
import {RenderGuard} from './src/screens/recovery/RenderGuard';
import type {AppStore} from './src/store';
import {launch} from './src/store/launch';

function Planner() {
  return (
    <AppFrame theme={useAppSelector(state => state.settings.theme)}>
      <RenderGuard>
        <RootStack />
      </RenderGuard>
    </AppFrame>
  );
}

export function App() {
  const [store, setStore] = useState<AppStore>();
  const [state, setState] = useState<LaunchState>({step: 'opening'});

  function open() {
    launch(() => setState({step: 'otherTab'})).then(setStore, error =>
      setState({step: 'failed', error}),
    );
  }
  useEffect(open, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {store ? (
        <Provider store={store}>
          <Planner />
        </Provider>
      ) : (
        <AppFrame>
          <LaunchScreen state={state} onRetry={open} />
        </AppFrame>
      )}
    </SafeAreaProvider>
  );
}
