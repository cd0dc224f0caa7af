import {useLayoutEffect, useState, type ReactElement} from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {AppFrame} from './src/navigation/AppFrame';
import {
  LaunchScreen,
  type LaunchState,
} from './src/screens/recovery/LaunchScreen';
import {launch} from './src/store/launch';

/** The screens' code runs while the database opens. */
async function openPlanner(onWait: () => void) {
  const [store, {preparePlanner}] = await Promise.all([
    launch(onWait),
    import('./src/navigation/Planner'),
  ]);
  return preparePlanner(store);
}

export function App() {
  const [planner, setPlanner] = useState<ReactElement>();
  const [state, setState] = useState<LaunchState>({step: 'opening'});

  function open() {
    openPlanner(() => setState({step: 'otherTab'})).then(setPlanner, error =>
      setState({step: 'failed', error}),
    );
  }
  // A plain effect would wait for the first frame.
  useLayoutEffect(open, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {planner ?? (
        <AppFrame>
          <LaunchScreen state={state} onRetry={open} />
        </AppFrame>
      )}
    </SafeAreaProvider>
  );
}
