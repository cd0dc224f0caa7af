import {useState} from 'react';
import {Button} from '../../../components/basics/Button';
import {Pending} from '../../../components/layout/Pending';
import {List} from '../../../components/lists/List';
import {Sheet} from '../../../components/sheets/Sheet';
import type {DayLayout, LayoutInput} from '../../../domain/schedule/dayLayout';
import {previewReplan} from '../../../domain/schedule/previewReplan';
import {useDayName} from '../../../hooks/useDayName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useBacklog} from '../../../queries/day';
import {useProjects} from '../../../queries/projects';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../../queries/useStore';
import {selectNow} from '../../../store/selectors';
import {moveToLater} from '../../../store/tasks/move';
import {replan} from '../../../store/tasks/replan';
import type {BacklogName} from '../openParts';
import {ReplanRow, type ReplanRowProps} from './ReplanRow';

interface ReplanSheetProps {
  input: LayoutInput;
  layout: DayLayout;
  /** Its tasks are chosen beforehand, in place of today's own. */
  list?: BacklogName;
  onClose(): void;
}

/** Shows where each task would go, and then moves them in one step. */
export function ReplanSheet({input, layout, list, onClose}: ReplanSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const dayName = useDayName();
  const now = useAppSelector(selectNow);
  const backlog = useBacklog();
  const {lockedIds} = useProjects();
  const [flipped, setFlipped] = useState<readonly string[]>([]);
  const flip = (id: string) =>
    setFlipped(ids =>
      ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id],
    );

  const steps = previewReplan({
    input,
    layout,
    now,
    lockedIds,
    flipped,
    carried: backlog.carried,
    later: backlog.later,
    chosenFirst: list ?? 'behind',
  });
  const rows = steps.map(
    ({task, from, chosen, to}): Omit<ReplanRowProps, 'onFlip'> => {
      const elsewhere = task.later ? t('backlog.later') : dayName(task.date);
      const today = from === null ? t('replan.noRoom') : format.time(from);
      return {
        id: task.id,
        title: task.title,
        chosen,
        from: task.later || task.date < input.day.date ? elsewhere : today,
        to:
          typeof to === 'number'
            ? format.time(to)
            : t(to === 'stays' ? 'replan.stays' : 'day.tomorrow'),
      };
    },
  );
  const moving = steps
    .filter(({chosen, to}) => chosen && to !== 'stays')
    .map(({task}) => task.id);
  const postponable = steps
    .filter(
      ({chosen, task, comesAgain}) => chosen && !task.later && !comesAgain,
    )
    .map(({task}) => task.id);

  function finish(action: ReturnType<typeof replan>) {
    onClose();
    dispatch(action);
  }

  const footer = (
    <>
      <Button
        label={t('replan.apply', {count: moving.length})}
        disabled={moving.length === 0}
        onPress={() => finish(replan(moving))}
      />
      {postponable.length > 0 && (
        <Button
          look="plain"
          label={t('replan.allLater')}
          onPress={() => finish(moveToLater(postponable))}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={t('replan.title')}
      subtitle={t('replan.subtitle')}
      scrolls={false}
      footer={footer}
      onClose={onClose}>
      <Pending live={backlog.live} />
      {backlog.live.data && (
        <List
          fit
          items={rows}
          keyOf={row => row.id}
          rowHeight={48}
          renderItem={row => <ReplanRow {...row} onFlip={flip} />}
        />
      )}
    </Sheet>
  );
}
