import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {followingPrayer} from '../domain/prayer/prayerDay';
import type {PlacedItem} from '../domain/schedule/layOutDay';
import type {TaskView} from '../domain/series/recurrence';
import {tickTask, untickTask} from '../store/tasks/status';
import {useAppNavigation} from './useAppNavigation';
import {useProjects} from '../queries/projects';
import {useAppDispatch, useFormat} from '../queries/useStore';

/** Words for what a placed item runs into, the overrun first. */
export function useClashWords() {
  const {t} = useTranslation();
  const format = useFormat();
  return ({overrunMin, overlap, prayer}: PlacedItem): string[] => {
    const words = [];
    if (overrunMin > 0) {
      const next = t(`prayer.${followingPrayer(prayer)}`);
      words.push(
        t('task.overruns', {
          prayer: next,
          duration: format.duration(overrunMin),
        }),
      );
    }
    if (overlap) {
      const duration = format.duration(overlap.minutes);
      words.push(
        overlap.kind === 'prayer'
          ? t('task.overlapsPrayer', {
              prayer: t(`prayer.${overlap.prayer}`),
              duration,
            })
          : t('task.overlaps', {title: overlap.title, duration}),
      );
    }
    return words;
  };
}

/** Gives a `PlanRow`'s props for a task. `lead` starts its detail line. */
export function useTaskRows() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {byId} = useProjects();
  const handlers = useMemo(
    () => ({
      onOpen: (taskId: string) => navigation.navigate('TaskEditor', {taskId}),
      onToggle: (id: string, done: boolean) =>
        dispatch(done ? tickTask(id) : untickTask(id)),
    }),
    [dispatch, navigation],
  );

  return (
    {task, checklist}: Pick<TaskView, 'task' | 'checklist'>,
    lead?: string,
  ) => {
    const project = byId.get(task.projectId);
    const ticked = checklist.filter(item => item.done).length;
    const detail = [
      lead,
      format.duration(task.durationMin),
      project?.name,
      checklist.length > 0 && `${ticked}/${checklist.length}`,
      task.priority !== 'none' && t(`priority.${task.priority}`),
      task.seriesId && t('task.repeats'),
    ];
    return {
      ...handlers,
      id: task.id,
      title: task.title,
      done: task.status === 'done',
      color: project?.color,
      detail: detail.filter(Boolean).join(' · '),
    };
  };
}
