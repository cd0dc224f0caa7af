import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Banner} from '../../../components/basics/Banner';
import {Button} from '../../../components/basics/Button';
import {List} from '../../../components/lists/List';
import {Sheet} from '../../../components/sheets/Sheet';
import {isTitleValid} from '../../../domain/tasks/editorState';
import {MAX_PASTED_TASKS, readPasted} from '../../../domain/tasks/pastedLines';
import type {Reading} from '../../../domain/tasks/titleSyntax';
import {useDayName} from '../../../hooks/useDayName';
import {nameRepeat} from '../../../i18n/describeRepeat';
import {useTranslation} from '../../../i18n/useTranslation';
import type {TaskDraft} from '../../../model/editorState';
import {TASK_LIMITS} from '../../../model/task';
import {useFormat, useServices} from '../../../queries/useStore';
import {space} from '../../../theme';
import type {FieldProps} from '../form/useField';
import {useTimingWords} from '../when/useTimingWords';

interface PastedSheetProps extends FieldProps {
  onSave(drafts: TaskDraft[]): void;
  onClose(): void;
}

function Line({draft, refused: [phrase]}: Reading) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const timingWords = useTimingWords();
  const {title, repeat} = draft;
  const when = draft.later
    ? [t('editor.later')]
    : [dayName(draft.date), timingWords(draft)];
  return (
    <View>
      <AppText variant="strong" tone="heading" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="small" tone="muted">
        {[
          ...when,
          format.duration(draft.durationMin),
          ...(repeat ? [nameRepeat(repeat, format)] : []),
        ].join(' · ')}
      </AppText>
      {phrase && (
        <AppText variant="small" tone="warning">
          {t(`editor.refused.${phrase.reason}`, {text: phrase.text})}
        </AppText>
      )}
      {!isTitleValid(title) && (
        <AppText role="alert" variant="small" tone="error">
          {title
            ? t('common.tooLong', {
                limit: TASK_LIMITS.title,
                length: title.length,
              })
            : t('editor.titleRequired')}
        </AppText>
      )}
    </View>
  );
}

const renderLine = (line: Reading & {id: string}) => <Line {...line} />;

/** Shows what each pasted line would become, before any is saved. */
export function PastedSheet({form, onSave, onClose}: PastedSheetProps) {
  const {t} = useTranslation();
  const {newId} = useServices();
  const [{count, lines}] = useState(() => {
    const {state} = form.get();
    const {length} = state.pasted;
    const read =
      length > MAX_PASTED_TASKS ? [] : readPasted(state, form.context(), newId);
    return {
      count: length,
      lines: read.map((line, at) => ({...line, id: String(at)})),
    };
  });
  const drafts = lines.map(line => line.draft);
  const sound =
    drafts.length > 0 && drafts.every(({title}) => isTitleValid(title));

  return (
    <Sheet
      title={t('editor.pastedTitle', {count})}
      scrolls={false}
      onClose={onClose}
      footer={
        <>
          {lines.length === 0 && (
            <Banner
              kind="error"
              text={t('editor.tooManyLines', {limit: MAX_PASTED_TASKS})}
            />
          )}
          <Button
            label={t('editor.saveTasks', {count})}
            disabled={!sound}
            onPress={() => {
              onClose();
              onSave(drafts);
            }}
          />
          <Button
            look="plain"
            label={t('editor.keepOneTitle')}
            onPress={() => {
              onClose();
              form.update({pasted: []});
            }}
          />
        </>
      }>
      <List
        fit
        items={lines}
        keyOf={line => line.id}
        renderItem={renderLine}
        rowHeight={40}
        gap={space.ms}
      />
    </Sheet>
  );
}
