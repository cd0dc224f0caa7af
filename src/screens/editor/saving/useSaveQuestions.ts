import {movedRepeat, startAfterMove} from '../../../domain/series/pattern';
import {occursOn, parseOccurrenceId} from '../../../domain/series/recurrence';
import {
  changesSchedule,
  endsSeries,
  startTogether,
} from '../../../domain/series/saveChanges';
import {changesOnlyTicks} from '../../../domain/tasks/editorState';
import {describeRepeat} from '../../../i18n/describeRepeat';
import {useTranslation} from '../../../i18n/useTranslation';
import type {TaskDraft} from '../../../model/editorState';
import {useProjects} from '../../../queries/projects';
import {useFormat} from '../../../queries/useStore';
import type {SaveRequest} from '../../../store/tasks/edit';
import type {FormValues} from '../form/createForm';
import {useQuestions} from './useQuestions';

/** What Save has to ask first. For most tasks that is nothing. */
export function useSaveQuestions() {
  const {t} = useTranslation();
  const format = useFormat();
  const {byId} = useProjects();
  const {confirm, askScope, askOwnDays, sheet} = useQuestions();

  /** What each scope makes of a new date. */
  function moveDetails(id: string, draft: TaskDraft, opened: TaskDraft) {
    const {repeat, date} = draft;
    const slot = parseOccurrenceId(id)?.date ?? opened.date;
    if (!repeat || date === opened.date) {
      return undefined;
    }
    const replaces =
      startTogether(opened, draft) && occursOn({...opened, date: slot}, date);
    return {
      one: replaces ? t('editor.takesPlace') : undefined,
      following: t('editor.fromDate', {
        rule: describeRepeat(movedRepeat(repeat, slot, date), format),
        date: format.date(startAfterMove(repeat, slot, date)),
      }),
    };
  }

  async function askAll(
    {state: {id, isNew, opened}, refused}: FormValues,
    draft: TaskDraft,
  ): Promise<Pick<SaveRequest, 'scope' | 'ownDays'>> {
    const [phrase] = refused;
    if (phrase) {
      const losesRepeat =
        !draft.repeat && refused.some(each => each.reason === 'repeat');
      await confirm({
        title: t('editor.refusedTitle', {text: phrase.text}),
        subtitle: t(`editor.refused.${phrase.reason}`, {text: phrase.text}),
        yes: t(losesRepeat ? 'editor.saveOnce' : 'editor.saveAnyway'),
        no: t('editor.keepEditing'),
      });
    }
    const left = byId.get(opened.projectId);
    if (!isNew && left?.shared && draft.projectId !== left.id) {
      await confirm({
        title: t('editor.takeOutTitle', {name: left.name}),
        subtitle: t('editor.takeOutText'),
        yes: t('editor.takeOut'),
        no: t('editor.keepEditing'),
      });
    }
    if (changesSchedule(draft, opened)) {
      const ends = endsSeries(draft, opened);
      return {
        scope: 'following',
        ownDays: ends ? await askOwnDays(id) : 'keep',
      };
    }
    if (!opened.repeat || draft.later || changesOnlyTicks(draft, opened)) {
      return {scope: 'one'};
    }
    return {
      scope: await askScope({
        title: t('editor.scopeTitle'),
        subtitle: t('editor.scopeSave'),
        details: moveDetails(id, draft, opened),
      }),
    };
  }

  return {askAll, sheet};
}
