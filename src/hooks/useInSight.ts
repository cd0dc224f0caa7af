import {NavigationContext} from '@react-navigation/native';
import {useContext, useSyncExternalStore} from 'react';

/** Whether this screen is the one shown. True outside of navigation too. */
export function useInSight(): boolean {
  const screen = useContext(NavigationContext);
  return useSyncExternalStore(
    onChange => {
      const stops = [
        screen?.addListener('focus', onChange),
        screen?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    () => screen?.isFocused() ?? true,
  );
}
