import {useEffect, useState} from 'react';
import type {Instant} from '../model/basics';
import {useAppSelector, useServices} from '../queries/useStore';
import {selectNow} from '../store/selectors';

const SECOND = 1000;

/** The time, to the second. Call it only in the leaf that shows seconds. */
export function useSecond(): Instant {
  const {now} = useServices();
  const minute = useAppSelector(selectNow);
  const [instant, setInstant] = useState(now);
  // The store's minute changes on a resume too, before any timer has fired.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      setInstant(now());
      timer = setTimeout(tick, SECOND - (now() % SECOND));
    };
    tick();
    return () => clearTimeout(timer);
  }, [now, minute]);
  return instant - (instant % SECOND);
}
