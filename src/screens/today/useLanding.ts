import {useEffect, useState} from 'react';
import type {IsoDate, Prayer} from '../../model/basics';
import type {Entry} from './entries';

/** The day is drawn by then, and the editor's code is loaded. */
const AFTER_MS = 1500;
/** Half a screen of rows, on each side. */
const AROUND = 7;

/**
 * The keys of the rows around a block's end, where a new task will stand. Kept
 * drawn, they spare Save from drawing a whole screen in order to show it.
 */
export function useLanding(
  date: IsoDate,
  entries: readonly Entry[],
  block: Prayer,
) {
  const [settled, setSettled] = useState<IsoDate>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(date), AFTER_MS);
    return () => clearTimeout(timer);
  }, [date]);
  const end = entries.map(entry => entry.group).lastIndexOf(block) + 1;
  return settled === date
    ? entries.slice(Math.max(0, end - AROUND), end + AROUND).map(({key}) => key)
    : undefined;
}
