import {createContext, useContext, type Dispatch} from 'react';
import type {Prayer} from '../../model/basics';
import type {CalendarEvent} from '../../model/workCalendar';

export type BacklogName = 'carried' | 'later';

export type DaySheet =
  | {name: 'options'; taskId: string}
  | {name: 'event'; event: CalendarEvent}
  | {name: 'findTime'; prayer: Prayer}
  | {name: 'backlog'; list: BacklogName}
  /** With `list`, that list's tasks are chosen beforehand. */
  | {name: 'replan'; list?: BacklogName};

/** What the user has opened on Today. Rows unmount out of sight, so it is kept above them. */
export interface OpenParts {
  sheet: DaySheet | null;
  /** The past blocks that show their rows, by `<date>/<prayer>`. */
  unfolded: readonly string[];
  /** The tasks that show their checklists. */
  expanded: readonly string[];
}

type OpenPartsAction =
  | {type: 'sheet'; sheet: DaySheet | null}
  | {type: 'unfolded' | 'expanded'; key: string; open: boolean};

export const NOTHING_OPEN: OpenParts = {
  sheet: null,
  unfolded: [],
  expanded: [],
};

export function reduceOpenParts(
  view: OpenParts,
  action: OpenPartsAction,
): OpenParts {
  if (action.type === 'sheet') {
    return {...view, sheet: action.sheet};
  }
  const {type, key, open} = action;
  if (view[type].includes(key) === open) {
    return view;
  }
  return {
    ...view,
    [type]: open
      ? [...view[type], key]
      : view[type].filter(each => each !== key),
  };
}

export const OpenPartsContext = createContext<Dispatch<OpenPartsAction>>(
  () => {},
);

export const useOpenPart = () => useContext(OpenPartsContext);
