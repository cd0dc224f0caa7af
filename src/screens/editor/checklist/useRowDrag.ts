import {useRef, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {dropIndex, rowAt} from '../../../domain/tasks/checklist';
import {TOUCH} from '../../../theme';

/** One gesture for the whole list, on the column of its handles. */
export function useRowDrag(
  heights: readonly number[],
  onDrop: (from: number, places: number) => void,
) {
  const grabbed = useRef({index: 0, y: 0, moved: false});
  const [lifted, setLifted] = useState<{index: number; by: number} | null>(
    null,
  );

  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 4,
    hitSlop: {right: 0, width: TOUCH},
    onBegin: event => {
      grabbed.current = {
        index: rowAt(heights, event.y),
        y: event.absoluteY,
        moved: false,
      };
    },
    onUpdate: event => {
      const {index, y} = grabbed.current;
      grabbed.current.moved = true;
      setLifted({index, by: event.absoluteY - y});
    },
    onDeactivate: event => {
      const {index, y} = grabbed.current;
      const to = dropIndex(
        heights,
        index,
        event.canceled ? 0 : event.absoluteY - y,
      );
      setLifted(null);
      onDrop(index, to - index);
    },
  });

  /** A browser reports the end of a drag as a click too. */
  function wasDrag() {
    const {moved} = grabbed.current;
    grabbed.current.moved = false;
    return moved;
  }

  return {pan, lifted, wasDrag};
}
