import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';
import {View, useWindowDimensions, type TextInput} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {ChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {isItemTooLong, rowsInSight} from '../../../domain/tasks/checklist';
import {useTranslation} from '../../../i18n/useTranslation';
import {TOUCH} from '../../../theme';
import {useField, type FieldProps} from '../form/useField';
import {ChecklistRow} from './ChecklistRow';
import type {ItemActions} from './itemActions';
import type {ScrollPosition} from './scrollPosition';
import {useRowDrag} from './useRowDrag';

interface ChecklistRowsProps extends FieldProps {
  actions: ItemActions;
  scroll: ScrollPosition;
  /** Where the list starts in the form. */
  top: number;
  addedId: string | null;
  onScrolled(): void;
}

/** Rows are drawn this far beyond the screen, and anew after as much scrolling. */
const AHEAD = 4 * TOUCH;

/**
 * Draws the rows that are in or near sight. They are fields in the form's own
 * scroller, so that the keyboard, the focus and a dragged row work as elsewhere.
 */
export function ChecklistRows({
  form,
  actions,
  scroll,
  top,
  addedId,
  onScrolled,
}: ChecklistRowsProps) {
  const {t} = useTranslation();
  const screen = useWindowDimensions();
  const items = useField(form, ({draft}) => draft.checklist);
  const offset = useSyncExternalStore(
    scroll.subscribe,
    () => Math.floor(scroll.get() / AHEAD) * AHEAD,
  );
  // The fields above may have grown, and a browser reports no mere move.
  const scrolled = useEffectEvent(onScrolled);
  useEffect(() => scrolled(), [offset]);
  const [tall, setTall] = useState<Record<string, number>>({});
  const [activeId, setActiveId] = useState<string | null>(null);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const heights = items.map(({id}) => tall[id] ?? TOUCH);
  const {pan, lifted, wasDrag} = useRowDrag(heights, (from, places) =>
    actions.shift(items[from]?.id ?? '', places),
  );
  const faultyId = items.find(item => isItemTooLong(item.text))?.id;
  const menuItem = items.find(item => item.id === menuFor);
  const sight = {
    from: offset - top - AHEAD,
    to: offset - top + screen.height + AHEAD,
  };
  const kept = [activeId, addedId, faultyId];

  const noteHeight = (id: string, height: number) =>
    setTall(known =>
      Math.abs((known[id] ?? TOUCH) - height) < 1 || height === 0
        ? known
        : {...known, [id]: height},
    );
  const openMenu = (id: string) => setMenuFor(wasDrag() ? null : id);
  const registerFault = (input: TextInput | null) =>
    form.register('checklistItem', input);

  const rows = rowsInSight(heights, sight, index =>
    kept.includes(items[index]?.id ?? ''),
  ).map(({index, gap}) => {
    const item = items[index];
    return !item || gap !== undefined ? (
      <View key={`gap ${index}`} style={{height: gap}} />
    ) : (
      <ChecklistRow
        key={item.id}
        item={item}
        number={index + 1}
        active={item.id === activeId}
        autoFocus={item.id === addedId}
        liftedBy={lifted?.index === index ? lifted.by : undefined}
        actions={actions}
        inputRef={item.id === faultyId ? registerFault : undefined}
        onFocus={setActiveId}
        onMenu={openMenu}
        onHeight={noteHeight}
      />
    );
  });

  return (
    <>
      <GestureDetector gesture={pan} touchAction="pan-y" userSelect="auto">
        <View collapsable={false}>{rows}</View>
      </GestureDetector>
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
              : actions.remove(menuItem)
          }
          onClose={() => setMenuFor(null)}
        />
      )}
    </>
  );
}
