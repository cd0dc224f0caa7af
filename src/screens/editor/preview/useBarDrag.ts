import {useRef, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {lengthOf, type Span} from '../../../domain/schedule/spans';
import {
  movedBy,
  resizedBy,
  shareOf,
  stretchFor,
} from '../../../domain/tasks/timeline';
import {MINUTE} from '../../../domain/time/dates';
import {TOUCH} from '../../../theme';
import type {Form} from '../form/createForm';
import type {Planned} from './usePlanned';

/** How far a finger must go sideways before a drag begins. */
const SLOP = 4;
/** The part of the bar's end that resizes, besides a thumb's width past it. */
const GRIP = 22;

/** Moves the task's bar, or resizes it by its end. `width` is the timeline's. */
export function useBarDrag(
  form: Form,
  {task, outlook, around}: Planned,
  width: number,
) {
  const dragTo = useRef<((x: number) => void) | null>(null);
  const last = useRef('');
  // The scale holds still during a drag, or the bar would slip under the finger.
  const [held, setHeld] = useState<Span | null>(null);
  const stretch = held ?? stretchFor(outlook);

  function grab(x: number) {
    const {item} = outlook;
    const from = shareOf(stretch, item?.start ?? 0) * width;
    const to = shareOf(stretch, item?.end ?? 0) * width;
    const resizes = x > to - Math.min(GRIP, (to - from) / 3) && x < to + TOUCH;
    last.current = '';
    dragTo.current = at => {
      const minutes = (((at - x) / width) * lengthOf(stretch)) / MINUTE;
      const change = resizes
        ? resizedBy(task, minutes)
        : movedBy(task, outlook, minutes, around.almanac);
      if (JSON.stringify(change) !== last.current) {
        last.current = JSON.stringify(change);
        form.change(change);
      }
    };
  }

  const pan = usePanGesture({
    runOnJS: true,
    enabled: outlook.item !== null,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-3 * SLOP, 3 * SLOP],
    onBegin: event => grab(event.x),
    onActivate: () => setHeld(stretch),
    onUpdate: event => dragTo.current?.(event.x),
    onFinalize: () => setHeld(null),
  });
  return {pan, stretch};
}
