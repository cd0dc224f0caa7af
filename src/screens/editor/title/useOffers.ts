import type {Glyph} from '../../../components/basics/Icon';
import {foldText} from '../../../domain/fold';
import {REUSED_FIELDS, reuseTask} from '../../../domain/tasks/editorState';
import {completeTag, projectsForTag} from '../../../domain/tasks/projectTag';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useTranslation} from '../../../i18n/useTranslation';
import {TASK_LIMITS, type Task} from '../../../model/task';
import {useEarlierTitles} from '../../../queries/editor';
import {useProjects} from '../../../queries/projects';
import {useFormat} from '../../../queries/useStore';
import type {Form, FormValues} from '../form/createForm';
import {useTimingWords} from '../when/useTimingWords';

interface Offer {
  id: string;
  label: string;
  spoken: string;
  icon?: Glyph;
  dot?: string;
  onPress(): void;
}

/** Ways to finish the title: a project for its "#", or an earlier task that began alike. */
export function useOffers(
  form: Form,
  {state, draft, parts}: FormValues,
): Offer[] {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const timingWords = useTimingWords();
  const {projects, lockedIds} = useProjects();
  const prefix = foldText(draft.title.slice(0, TASK_LIMITS.title));
  const earlier = useEarlierTitles(prefix).data ?? [];
  const active = projects.filter(project => !project.archived);
  const projectOf = ({projectId}: Task) =>
    active.find(({id}) => id === projectId && !lockedIds.has(id));

  const tags = projectsForTag(state.draft.title, active)
    .filter(({id}) => !parts.some(part => part.fields.projectId === id))
    .map(({id, name, color}) => ({
      id,
      label: name,
      spoken: t('editor.completeTag', {name}),
      dot: color,
      icon: lockedIds.has(id) ? ('lock-outline' as const) : undefined,
      onPress() {
        if (lockedIds.has(id)) {
          navigation.navigate('Paywall', {feature: 'projects'});
        } else {
          form.typeTitle(completeTag(form.get().state.draft.title, name));
          form.focus('title');
        }
      },
    }));

  const reuses = earlier
    .filter(task => prefix !== '' && foldText(task.title).startsWith(prefix))
    .map(task => ({...task, projectId: projectOf(task)?.id ?? null}))
    .filter(
      task =>
        task.title !== draft.title ||
        (parts.length === 0 &&
          REUSED_FIELDS.some(key => task[key] !== draft[key])),
    )
    .map(task => {
      const label = [
        task.title,
        timingWords(task),
        format.duration(task.durationMin),
        projectOf(task)?.name,
      ]
        .filter(Boolean)
        .join(' · ');
      return {
        id: task.id,
        label,
        spoken: t('editor.reuse', {task: label}),
        icon: 'history' as const,
        onPress: () =>
          form.edit((last, context) => reuseTask(last, task, context)),
      };
    });
  return [...tags, ...reuses];
}
