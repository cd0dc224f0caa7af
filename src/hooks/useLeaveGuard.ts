import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {goBackOrHome, useAppNavigation} from './useAppNavigation';

/** Holds back any way out of a screen with changes, until the user answers. */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState(false);
  const held = useRef<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(dirty, ({data: {action}}) => {
    if (released.current) {
      navigation.dispatch(action);
    } else {
      held.current = action;
      setAsking(true);
    }
  });

  return {
    asking,
    /** Closes the question, and keeps the way out for `leave`. */
    answered: () => setAsking(false),
    stay() {
      held.current = null;
      setAsking(false);
    },
    /** Lets the screen be removed without the question. */
    release() {
      released.current = true;
    },
    leave() {
      released.current = true;
      if (held.current) {
        navigation.dispatch(held.current);
      } else {
        goBackOrHome(navigation);
      }
    },
  };
}
