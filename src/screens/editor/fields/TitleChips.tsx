import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {foldText} from '../../../domain/fold';
import {REUSED_FIELDS} from '../../../domain/tasks/editorState';
import {useEarlierTitles} from '../../../queries/editor';
import {useFormat} from '../../../queries/useStore';
import type {Task} from '../../../model/task';
import {TOUCH} from '../../../theme';
import type {useEditorState} from '../useEditorState';

interface TitleChipsProps {
  editor: ReturnType<typeof useEditorState>;
}

/** The parts read from the title, and earlier tasks that began the same way. */
export function TitleChips({
  editor: {draft, parts, actions, usable},
}: TitleChipsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const typed = foldText(draft.title);
  const prefix = useDeferredValue(typed);
  const found = useEarlierTitles(prefix);
  const projectOf = (task: Task) =>
    usable.find(project => project.id === task.projectId);
  const offers = (found.data ?? [])
    .filter(task => typed !== '' && foldText(task.title).startsWith(typed))
    .map(task => ({...task, projectId: projectOf(task)?.id ?? null}))
    .filter(
      task =>
        task.title !== draft.title ||
        (parts.length === 0 &&
          REUSED_FIELDS.some(key => task[key] !== draft[key])),
    );

  function describe(task: Task) {
    const prayer = t(`prayer.${task.anchorPrayer}`);
    const offset = task.anchorMode === 'offset' ? ` +${task.offsetMin}` : '';
    const anchor = task.fixedTime
      ? format.clock(task.fixedTime)
      : prayer + offset;
    return [
      task.title,
      anchor,
      format.duration(task.durationMin),
      projectOf(task)?.name,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  // The line keeps its height, so that nothing moves under the user's thumb.
  return (
    <View style={styles.line}>
      {parts.length + offers.length === 0 ? (
        <AppText variant="caption" tone="muted">
          {t('editor.syntaxHint')}
        </AppText>
      ) : (
        <ChipRow scrolls>
          {parts.map(({text, kind}) => (
            <Chip
              key={kind}
              look="chosen"
              icon="close"
              label={text}
              spoken={t('editor.keepAsText', {text})}
              onPress={() => actions.keepAsText(text)}
            />
          ))}
          {offers.map(task => (
            <Chip
              key={task.id}
              icon="history"
              label={describe(task)}
              spoken={t('editor.reuse', {task: describe(task)})}
              onPress={() => actions.reuse(task)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: TOUCH, justifyContent: 'center'},
});
