import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE} from '../../domain/time/dates';
import {useServices} from '../../queries/useStore';

const LONG_AWAY = 30 * MINUTE;

/**
 * Counts the user's returns after a long time away, and calls `onReturn` at
 * each. A link that changes `shown` meanwhile has chosen what to show.
 */
export function useVisit(shown: string | undefined, onReturn: () => void) {
  const {now} = useServices();
  const [visit, setVisit] = useState(0);
  const begin = useEffectEvent(() => {
    setVisit(visit + 1);
    onReturn();
  });
  useEffect(() => {
    let leftAt = Infinity;
    const changes = AppState.addEventListener('change', state => {
      if (state === 'active' && now() - leftAt >= LONG_AWAY) {
        begin();
      }
      leftAt = state === 'active' ? Infinity : Math.min(leftAt, now());
    });
    return () => changes.remove();
  }, [now, shown]);
  return visit;
}
