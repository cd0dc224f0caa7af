import type {PlacedItem} from '../domain/schedule/dayLayout';
import type {ListedTask} from '../domain/tasks/listedTask';
import {useTranslation} from '../i18n/useTranslation';
import type {Prayer} from '../model/basics';
import {useProjects} from '../queries/projects';
import {useAppDispatch, useFormat} from '../queries/useStore';
import {tickTask, untickTask} from '../store/tasks/status';
import {useAppNavigation} from './useAppNavigation';
import {useAdhanName, usePrayerNameOn} from './usePrayerName';

/** Words for what a placed item runs into, the gravest first. */
export function useClashWords() {
  const {t} = useTranslation();
  const format = useFormat();
  const nameOn = usePrayerNameOn();
  const adhanName = useAdhanName();

  return ({
    date,
    noTimeFor,
    moves,
    overruns,
    overrunMin,
    overlap,
  }: PlacedItem): string[] => {
    const name = (prayer: Prayer) => nameOn(date, prayer);
    function names(prayers: Prayer[]) {
      const all = prayers.map(name);
      const last = all.pop();
      return all.length > 0
        ? t('common.and', {first: all.join(', '), last})
        : last;
    }

    const moved =
      moves.length > 0 ? [t('task.movesPrayer', {prayers: names(moves)})] : [];
    const words: string[] = [];
    if (noTimeFor.length > 0) {
      words.push(
        [t('task.leavesNoTime', {prayers: names(noTimeFor)}), ...moved].join(
          ' · ',
        ),
      );
    } else if (overruns) {
      const duration = format.duration(overrunMin);
      words.push(
        overruns === 'bedtime'
          ? t('task.pastBedtime', {duration})
          : t('task.overruns', {prayer: adhanName(date, overruns), duration}),
      );
    }
    if (overlap) {
      const duration = format.duration(overlap.minutes);
      words.push(
        overlap.kind === 'prayer'
          ? t('task.overlapsPrayer', {prayer: name(overlap.prayer), duration})
          : t('task.overlaps', {title: overlap.title, duration}),
      );
    }
    return words.length > 0 ? words : moved;
  };
}

/** Gives a `PlanRow`'s props for a task. `lead` starts its detail line. */
export function useTaskRows() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {byId} = useProjects();
  const onOpen = (taskId: string) =>
    navigation.navigate('TaskEditor', {taskId});
  const onToggle = (id: string, done: boolean) =>
    dispatch(done ? tickTask(id) : untickTask(id));

  return (
    {task, checklist}: Pick<ListedTask, 'task' | 'checklist'>,
    lead?: string,
  ) => {
    const project = byId.get(task.projectId);
    const ticked = checklist.filter(item => item.done).length;
    const detail = [
      lead,
      format.duration(task.durationMin),
      project?.name,
      checklist.length > 0 && `${ticked}/${checklist.length}`,
      task.seriesId && t('task.repeats'),
    ];
    return {
      onOpen,
      onToggle,
      id: task.id,
      title: task.title,
      done: task.status === 'done',
      priority: task.priority,
      color: project?.color,
      detail: detail.filter(Boolean).join(' · '),
    };
  };
}
