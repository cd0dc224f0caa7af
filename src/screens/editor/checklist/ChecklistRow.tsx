import {memo, useRef, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {Icon} from '../../../components/basics/Icon';
import {IconButton} from '../../../components/basics/IconButton';
import {Labelled} from '../../../components/forms/Labelled';
import {Touch} from '../../../components/basics/Touch';
import type {DraftItem} from '../../../domain/tasks/draft';
import {isItemTooLong} from '../../../domain/tasks/editorState';
import {TASK_LIMITS} from '../../../model/task';
import {TOUCH, radius, softShadow, sora, themedStyles} from '../../../theme';
import type {ItemActions} from './useChecklist';

interface ChecklistRowProps {
  item: DraftItem;
  number: number;
  /** The row that last had the focus shows its delete button. */
  active: boolean;
  autoFocus: boolean;
  inputRef?: Ref<TextInput>;
  actions: ItemActions;
}

export const ChecklistRow = memo(function Row({
  item: {id, text, done},
  number,
  active,
  autoFocus,
  inputRef,
  actions,
}: ChecklistRowProps) {
  const {t} = useTranslation();
  const styles = useRowStyles();
  const [lifted, setLifted] = useState(false);
  const dragged = useRef(false);
  const grabbedAt = useRef(0);
  const distance = useSharedValue(0);
  const following = useAnimatedStyle(
    () => ({transform: [{translateY: distance.value}]}),
    [distance],
  );
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 4,
    onBegin: event => {
      dragged.current = false;
      grabbedAt.current = event.absoluteY;
    },
    onActivate: () => {
      dragged.current = true;
      setLifted(true);
    },
    onUpdate: event => distance.set(event.absoluteY - grabbedAt.current),
    onDeactivate: event => {
      actions.drop(
        id,
        event.canceled ? 0 : event.absoluteY - grabbedAt.current,
      );
      distance.set(0);
      setLifted(false);
    },
  });
  const moves = [
    {name: 'up', label: t('checklist.up')},
    {name: 'down', label: t('checklist.down')},
  ];

  return (
    <Animated.View
      onLayout={event => actions.measure(id, event.nativeEvent.layout.height)}
      style={[styles.row, lifted && styles.lifted, following]}>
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
        error={
          isItemTooLong(text)
            ? t('common.tooLong', {
                limit: TASK_LIMITS.checklistText,
                length: text.trim().length,
              })
            : null
        }
        style={styles.field}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('checklist.item', {number})}
          value={text}
          autoFocus={autoFocus}
          onFocus={() => actions.focus(id)}
          onChangeText={typed => actions.type(id, typed)}
          style={[styles.input, done && styles.done]}
        />
      </Labelled>
      {active && (
        <IconButton
          icon="close"
          size={18}
          tone="muted"
          label={t('checklist.remove', {text})}
          onPress={() => actions.remove(id)}
        />
      )}
      <GestureDetector gesture={pan}>
        <View collapsable={false}>
          <Touch
            aria-label={t('checklist.arrange', {text})}
            accessibilityActions={moves}
            onAccessibilityAction={event =>
              actions.shift(id, event.nativeEvent.actionName === 'up' ? -1 : 1)
            }
            onPress={() => {
              // A browser reports the end of a drag as a click too.
              actions.openMenu(dragged.current ? null : id);
              dragged.current = false;
            }}
            style={styles.control}>
            <Icon name="drag-horizontal-variant" tone="muted" />
          </Touch>
        </View>
      </GestureDetector>
    </Animated.View>
  );
});

export const useRowStyles = themedStyles(color => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: -10,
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
  lastField: {flex: 1, marginRight: 10},
  input: {
    minHeight: TOUCH,
    maxHeight: 240,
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
