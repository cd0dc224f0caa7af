import {useEffect, useLayoutEffect, useState, type ReactElement} from 'react';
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

/** A quicker start needs no spinner, which would only hold it up. */
const SLOW_START_MS = 1000;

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
  const [state, setState] = useState<LaunchState>();

  function open() {
    openPlanner(() => setState({step: 'otherTab'})).then(setPlanner, error =>
      setState({step: 'failed', error}),
    );
  }
  // A plain effect would wait for the first frame.
  useLayoutEffect(open, []);
  useEffect(() => {
    if (!planner) {
      const timer = setTimeout(
        () => setState(last => last ?? {step: 'opening'}),
        SLOW_START_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [planner]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {planner ??
        (state && (
          <AppFrame>
            <LaunchScreen state={state} onRetry={open} />
          </AppFrame>
        ))}
    </SafeAreaProvider>
  );
}
