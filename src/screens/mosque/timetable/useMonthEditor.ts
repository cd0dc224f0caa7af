import {useMemo, useState} from 'react';
import {mergeDrafts, type Draft} from '../../../domain/timetable/cells';
import {checkMonth} from '../../../domain/timetable/monthEdit';
import {useAppDispatch} from '../../../queries/useStore';
import {
  keepMonth,
  publishMonth,
  type OpenMonth,
} from '../../../store/mosque/timetable';

/** A month's draft. Each change is kept on the device as it is made. */
export function useMonthEditor(opened: OpenMonth) {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(opened);
  const [earlier, setEarlier] = useState<Draft[]>([]);
  const check = useMemo(() => checkMonth(open, open.mosque), [open]);

  function keep(next: OpenMonth) {
    setOpen(next);
    dispatch(keepMonth(next));
  }

  /** A step that "Undo" takes back whole. */
  function replace(draft: Draft) {
    setEarlier([...earlier, open.draft]);
    keep({...open, draft});
  }

  return {
    open,
    check,
    replace,
    canUndo: earlier.length > 0,
    /** A keystroke. Those in one visit to a day are one step. */
    type(cells: Draft, startsStep: boolean) {
      const draft = mergeDrafts(open.draft, cells);
      if (startsStep) {
        replace(draft);
      } else {
        keep({...open, draft});
      }
    },
    undo() {
      keep({...open, draft: earlier[earlier.length - 1] ?? open.draft});
      setEarlier(earlier.slice(0, -1));
    },
    async publish() {
      keep(await dispatch(publishMonth(open)));
      setEarlier([]);
    },
  };
}
