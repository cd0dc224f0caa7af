import {useMemo} from 'react';
import {pick} from '../../domain/fields';
import type {LayoutInput} from '../../domain/schedule/layOutDay';
import {layoutInput, type PlanContext} from '../../domain/schedule/planDays';
import {TIMING_FIELDS, applyDraft, blankDraft} from '../../domain/tasks/draft';
import {outlookOf, type Surroundings} from '../../domain/tasks/remedies';
import {useRowsAround} from '../../queries/day';
import {useAppSelector, useServices} from '../../queries/useStore';
import type {IsoDate} from '../../model/basics';
import type {TaskDraft} from '../../model/editorState';
import type {Task} from '../../model/task';
import {selectNow} from '../../store/selectors';

export type Planned = ReturnType<typeof usePlanned>;

/** Where the draft would stand. Typing a title or notes leaves this alone. */
export function usePlanned(
  id: string,
  original: Task | undefined,
  draft: TaskDraft,
  context: PlanContext,
) {
  'use no memo';
  const services = useServices();
  const now = useAppSelector(selectNow);
  const rows = useRowsAround(draft.date).data;

  const around = useMemo((): Surroundings | undefined => {
    const inputs = new Map<IsoDate, LayoutInput>();
    return (
      rows && {
        now,
        almanac: context.almanac,
        inputOn: date => {
          const input =
            inputs.get(date) ??
            layoutInput({...rows, checklistItem: []}, date, context);
          inputs.set(date, input);
          return input;
        },
      }
    );
  }, [rows, context, now]);

  const placing = JSON.stringify(pick(draft, [...TIMING_FIELDS, 'priority']));
  return useMemo(() => {
    const fields = JSON.parse(placing);
    const base = original ?? {id, createdAt: services.now()};
    const task = applyDraft(
      base,
      {...blankDraft(fields.date, fields.anchorPrayer), ...fields},
      {now, almanac: context.almanac},
    );
    return {task, around, outlook: around && outlookOf(task, around)};
  }, [placing, original, id, services, now, context, around]);
}
