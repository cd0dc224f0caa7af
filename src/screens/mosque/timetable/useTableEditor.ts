import {useState} from 'react';
import {mergeDrafts, type Draft} from '../../../domain/timetable/cells';
import {
  changesIn,
  monthsOf,
  pickDays,
} from '../../../domain/timetable/tableEdit';
import {useAppDispatch} from '../../../queries/useStore';
import {
  addCells,
  keepTable,
  publishTable,
  type OpenTable,
} from '../../../store/mosque/timetable';

/** A table's draft. Each change is kept on the device as it is made. */
export function useTableEditor(opened: OpenTable) {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(opened);
  // Steps are held as changes, since an import can bring in more months.
  const [earlier, setEarlier] = useState<Draft[]>([]);

  function keep(next: OpenTable, months?: string[]) {
    setOpen(next);
    return dispatch(keepTable(next, months));
  }

  /** A step that "Undo" takes back whole. */
  function step(next: OpenTable) {
    setEarlier([...earlier, changesIn(open)]);
    return keep(next);
  }

  return {
    open,
    canUndo: earlier.length > 0,
    replace: (draft: Draft) =>
      step({...open, draft: pickDays(draft, date => date >= open.since)}),
    add: async (cells: Draft) => step(await dispatch(addCells(open, cells))),
    /** A keystroke. Those in one visit to a day are one step. */
    type(cells: Draft, startsStep: boolean) {
      const next = {...open, draft: mergeDrafts(open.draft, cells)};
      if (startsStep) {
        step(next);
      } else {
        keep(next, monthsOf(cells));
      }
    },
    undo() {
      keep({...open, draft: mergeDrafts(open.published, earlier.at(-1) ?? {})});
      setEarlier(earlier.slice(0, -1));
    },
    async publish() {
      keep(await dispatch(publishTable(open)));
      setEarlier([]);
    },
  };
}
