import {AppText} from '../../components/basics/AppText';
import {IconButton} from '../../components/basics/IconButton';
import {Chip} from '../../components/forms/Chip';
import {Section} from '../../components/layout/Section';
import {PlanRow} from '../../components/lists/PlanRow';
import {layOutDay} from '../../domain/schedule/layOutDay';
import {leftoversOf} from '../../domain/schedule/leftovers';
import {layoutInput, type PlanContext} from '../../domain/schedule/planDays';
import {isToDo, recursNextDay} from '../../domain/schedule/replan';
import {useTaskRows} from '../../hooks/useTaskRows';
import {useTranslation} from '../../i18n/useTranslation';
import type {IsoDate} from '../../model/basics';
import {useRowsAround} from '../../queries/day';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {selectNow} from '../../store/selectors';
import {moveToTomorrow} from '../../store/tasks/move';
import {tickTask} from '../../store/tasks/status';

interface LeftoversProps {
  date: IsoDate;
  context: PlanContext;
}

/** As they are dealt with, the next ones move up. */
const SHOWN = 8;

/** What today has left open so far: tick what was done, and move the rest to tomorrow. */
export function Leftovers({date, context}: LeftoversProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const taskRow = useTaskRows();
  const rows = useRowsAround(date).data;
  if (!rows) {
    return null;
  }
  const input = layoutInput(rows, date, context);
  const open = leftoversOf(layOutDay(input), now);
  const movable = open
    .map(({view}) => view.task)
    .filter(task => !recursNextDay(input, task));
  // An appointment that is not ticked has most likely taken place.
  const toDos = movable.filter(isToDo);
  const move = (ids: string[]) => dispatch(moveToTomorrow(ids));

  return open.length === 0 ? null : (
    <Section
      title={t('review.leftovers')}
      action={
        toDos.length > 1 && (
          <Chip
            look="action"
            label={t('backlog.allTomorrow')}
            onPress={() => move(toDos.map(task => task.id))}
          />
        )
      }>
      {open.slice(0, SHOWN).map(({view, planned}) => (
        <PlanRow
          key={view.task.id}
          {...taskRow(view)}
          appointment={view.task.anchorMode === 'fixed'}
          time={planned ? format.time(planned.start) : undefined}
          onToggle={id => dispatch(tickTask(id, {planned, asPlanned: true}))}
          action={
            movable.includes(view.task) && (
              <IconButton
                icon="calendar-arrow-right"
                tone="primary"
                label={t('review.toTomorrow', {title: view.task.title})}
                onPress={() => move([view.task.id])}
              />
            )
          }
        />
      ))}
      {open.length > SHOWN && (
        <AppText variant="small" tone="muted">
          {t('review.more', {count: open.length - SHOWN})}
        </AppText>
      )}
    </Section>
  );
}
