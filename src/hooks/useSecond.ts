import {useEffect, useState} from 'react';
import type {Instant} from '../model/basics';
import {useServices} from '../queries/useStore';

const SECOND = 1000;

/** The time, to the second. Call it only in the leaf that shows seconds. */
export function useSecond(): Instant {
  const {now} = useServices();
  const [, redraw] = useState(0);
  const instant = now();
  useEffect(() => {
    const timer = setTimeout(
      () => redraw(count => count + 1),
      SECOND - (now() % SECOND),
    );
    return () => clearTimeout(timer);
  });
  return instant - (instant % SECOND);
}
