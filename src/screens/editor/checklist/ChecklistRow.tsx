import {memo} from 'react';
import {Platform, TextInput, View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {IconButton} from '../../../components/basics/IconButton';
import {Touch} from '../../../components/basics/Touch';
import {Labelled} from '../../../components/forms/Labelled';
import {isItemTooLong} from '../../../domain/tasks/checklist';
import type {DraftItem} from '../../../domain/tasks/draft';
import {useTranslation} from '../../../i18n/useTranslation';
import {TASK_LIMITS} from '../../../model/task';
import {TOUCH, radius, softShadow, sora, themedStyles} from '../../../theme';
import type {ItemActions} from './itemActions';

interface ChecklistRowProps {
  item: DraftItem;
  number: number;
  /** The row that last had the focus shows its delete button. */
  active: boolean;
  autoFocus: boolean;
  /** How far it is being dragged. */
  liftedBy?: number;
  actions: ItemActions;
  inputRef?(input: TextInput | null): void;
  onFocus(id: string): void;
  onMenu(id: string): void;
  onHeight(id: string, height: number): void;
}

function Row(props: ChecklistRowProps) {
  const {
    item,
    number,
    active,
    autoFocus,
    liftedBy,
    actions,
    inputRef,
    onFocus,
    onMenu,
    onHeight,
  } = props;
  const {id, text, done} = item;
  const {t} = useTranslation();
  const styles = useRowStyles();
  const size = {limit: TASK_LIMITS.checklistText, length: text.trim().length};
  const moves = [
    {name: 'up', label: t('checklist.up')},
    {name: 'down', label: t('checklist.down')},
  ];

  return (
    <View
      onLayout={event => onHeight(id, event.nativeEvent.layout.height)}
      style={[
        styles.row,
        liftedBy !== undefined && [
          styles.lifted,
          {transform: [{translateY: liftedBy}]},
        ],
      ]}>
      <Touch
        role="checkbox"
        aria-checked={done}
        aria-label={t('checklist.tick', {text})}
        onPress={() => actions.toggle(id)}
        style={styles.control}>
        <Icon
          name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone="primary"
        />
      </Touch>
      <Labelled
        error={isItemTooLong(text) ? t('common.tooLong', size) : null}
        style={styles.field}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('checklist.item', {number})}
          value={text}
          autoFocus={autoFocus}
          onFocus={() => onFocus(id)}
          onChangeText={typed => actions.type(item, typed)}
          style={[styles.input, done && styles.done]}
        />
      </Labelled>
      {active && (
        <IconButton
          icon="close"
          size={18}
          tone="muted"
          label={t('checklist.remove', {text})}
          onPress={() => actions.remove(item)}
        />
      )}
      <Touch
        aria-label={t('checklist.arrange', {text})}
        accessibilityActions={moves}
        onAccessibilityAction={event =>
          actions.shift(id, event.nativeEvent.actionName === 'up' ? -1 : 1)
        }
        onPress={() => onMenu(id)}
        style={[styles.control, DRAGS_NOT_SCROLLS]}>
        <Icon name="drag-horizontal-variant" tone="muted" />
      </Touch>
    </View>
  );
}

/** A key in one row leaves the others alone. */
export const ChecklistRow = memo(Row);

/** A browser would scroll the form under a finger on the handle. */
const DRAGS_NOT_SCROLLS: object =
  Platform.OS === 'web' ? {touchAction: 'none'} : {};

export const useRowStyles = themedStyles(color => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.sm,
  },
  lifted: {zIndex: 1, backgroundColor: color.tint, ...softShadow(color)},
  control: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  field: {flex: 1},
  input: {
    minHeight: TOUCH,
    maxHeight: 144,
    paddingHorizontal: 4,
    paddingTop: 12,
    paddingBottom: 10,
    fontFamily: sora.regular,
    fontSize: 15,
    color: color.text,
    outlineColor: color.primary,
    outlineOffset: -2,
  },
  done: {color: color.muted, textDecorationLine: 'line-through'},
}));
