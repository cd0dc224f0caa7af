import type {TaskView} from '../../domain/series/recurrence';
import {draftOf} from '../../domain/tasks/draft';
import {i18n} from '../../i18n';
import {saveTask} from './edit';
import {moveTasks} from './move';

/** Says "I can pray during this" of a task, or of its series from there on. */
export function allowPrayingDuring(view: TaskView, always: boolean) {
  const {id, title} = view.task;
  const opened = draftOf(view);
  return always
    ? saveTask({
        id,
        opened,
        draft: {...opened, canPrayDuring: true},
        scope: 'following',
      })
    : moveTasks(
        [id],
        {canPrayDuring: true},
        i18n.t('findTime.prayingDuring', {title}),
      );
}
