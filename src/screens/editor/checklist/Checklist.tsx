import {
  memo,
  startTransition,
  useEffect,
  useState,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Banner} from '../../../components/basics/Banner';
import {ChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {Icon} from '../../../components/basics/Icon';
import {Labelled} from '../../../components/forms/Labelled';
import type {DraftItem} from '../../../domain/tasks/draft';
import {isItemTooLong} from '../../../domain/tasks/editorState';
import {TASK_LIMITS} from '../../../model/task';
import {TOUCH, usePalette} from '../../../theme';
import type {EditorActions} from '../useEditorState';
import {ChecklistRow, useRowStyles} from './ChecklistRow';
import {useChecklist} from './useChecklist';

interface ChecklistProps {
  items: DraftItem[];
  nextItem: string;
  /** True once the user may be heading for the end of the list. */
  wanted: boolean;
  /** Gets the first field with an error. */
  faultRef: RefObject<TextInput | null>;
  update: EditorActions['update'];
}

const FIRST_ROWS = 8;
const ROWS_PER_STEP = 24;

/** A long list reaches far below the fold, so its rest is drawn when wanted. */
function useRowsDrawn(total: number, wanted: boolean): number {
  const [drawn, setDrawn] = useState(
    total > FIRST_ROWS ? FIRST_ROWS : Infinity,
  );
  useEffect(() => {
    if (wanted) {
      const next = drawn + ROWS_PER_STEP;
      startTransition(() => setDrawn(next < total ? next : Infinity));
    }
  }, [drawn, total, wanted]);
  return drawn;
}

export const Checklist = memo(function Items({
  items,
  nextItem,
  wanted,
  faultRef,
  update,
}: ChecklistProps) {
  const {t} = useTranslation();
  const styles = useRowStyles();
  const palette = usePalette();
  const {actions, activeId, addedId, menuFor, removed, nextInput} =
    useChecklist(items, update);
  const drawn = useRowsDrawn(
    items.length,
    wanted || activeId !== null || nextItem !== '',
  );
  const progress = {
    done: items.filter(item => item.done).length,
    total: items.length,
  };
  const faulty = items.find(item => isItemTooLong(item.text));
  const menuItem = items.find(item => item.id === menuFor);
  const nextLines = nextItem.split('\n').filter(line => line.trim());
  const tooMany =
    items.length + nextLines.length > TASK_LIMITS.checklistItems &&
    t('checklist.tooMany', {limit: TASK_LIMITS.checklistItems});
  const tooLong =
    isItemTooLong(nextItem) &&
    t('common.tooLong', {
      limit: TASK_LIMITS.checklistText,
      length: nextItem.trim().length,
    });

  const rows = items
    .slice(0, drawn)
    .map((item, index) => (
      <ChecklistRow
        key={item.id}
        item={item}
        number={index + 1}
        active={item.id === activeId}
        autoFocus={item.id === addedId}
        inputRef={item === faulty ? faultRef : undefined}
        actions={actions}
      />
    ));
  if (removed) {
    const undo = {
      label: t('common.undo'),
      onPress: () => actions.restore(removed),
    };
    rows.splice(
      removed.index,
      0,
      <Banner
        key="removed"
        text={t('checklist.removed', {text: removed.item.text})}
        action={undo}
      />,
    );
  }

  return (
    <View role="group" aria-label={t('checklist.title')}>
      <AppText variant="label" tone="label">
        {items.length > 0
          ? t('checklist.progress', progress)
          : t('checklist.title')}
      </AppText>
      {rows}
      {drawn < items.length && (
        <View style={{height: (items.length - drawn) * TOUCH}} />
      )}
      <View style={styles.row}>
        <View style={styles.control}>
          <Icon name="plus" tone="primary" />
        </View>
        <Labelled error={tooMany || tooLong || null} style={styles.lastField}>
          <TextInput
            ref={input => {
              nextInput.current = input;
              faultRef.current = faulty ? faultRef.current : input;
            }}
            multiline
            aria-label={t('checklist.add')}
            placeholder={t('checklist.add')}
            placeholderTextColor={palette.primary}
            value={nextItem}
            onChangeText={actions.typeNext}
            style={styles.input}
          />
        </Labelled>
      </View>
      {menuItem && (
        <ChoiceSheet
          title={menuItem.text || t('checklist.title')}
          options={[
            {value: -1, label: t('checklist.up'), icon: 'arrow-up'},
            {value: 1, label: t('checklist.down'), icon: 'arrow-down'},
            {
              value: 0,
              label: t('common.delete'),
              icon: 'trash-can-outline',
              danger: true,
            },
          ]}
          onChoose={places =>
            places
              ? actions.shift(menuItem.id, places)
              : actions.remove(menuItem.id)
          }
          onClose={() => actions.openMenu(null)}
        />
      )}
    </View>
  );
});
