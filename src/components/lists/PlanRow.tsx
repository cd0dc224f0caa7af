import {startTransition, useOptimistic, type ReactNode} from 'react';
import {View} from 'react-native';
import {useCramped} from '../../hooks/useCompact';
import {useTranslation} from '../../i18n/useTranslation';
import {radius, softShadow, space, themedStyles} from '../../theme';
import {Icon} from '../basics/Icon';
import {IconButton} from '../basics/IconButton';
import {Touch} from '../basics/Touch';
import {RowWords, type RowWordsProps} from './RowWords';

interface PlanRowProps extends RowWordsProps {
  id: string;
  done: boolean;
  appointment?: boolean;
  onOpen(id: string): void;
  /** The row shows the new state until the promise, if there is one, settles. */
  onToggle(id: string, done: boolean): unknown;
  onOptions?(id: string): void;
  /** A control before the tick. */
  action?: ReactNode;
}

/** A task or a practice in a list. */
export function PlanRow({
  id,
  done: stored,
  appointment,
  onOpen,
  onToggle,
  onOptions,
  action,
  ...words
}: PlanRowProps) {
  const {t} = useTranslation();
  const styles = useRowStyles();
  const cramped = useCramped();
  // With its id, as a list may reuse this row for another task meanwhile.
  const [tapped, showTapped] = useOptimistic<{
    id: string;
    done: boolean;
  } | null>(null);
  const done = tapped?.id === id ? tapped.done : stored;
  const {title} = words;
  const ground = appointment ? styles.appointment : styles.open;

  const showOptions = onOptions && (() => onOptions(id));
  const toggle = () =>
    startTransition(async () => {
      showTapped({id, done: !done});
      await onToggle(id, !done);
    });

  const controls = (
    <>
      {action}
      {showOptions && (
        <IconButton
          icon="dots-vertical"
          size={20}
          tone="muted"
          label={t('task.options', {title})}
          onPress={showOptions}
        />
      )}
      <Touch
        role="checkbox"
        aria-checked={done}
        aria-label={t('task.complete', {title})}
        onPress={toggle}
        style={styles.tick}>
        <Icon
          name={done ? 'check-circle' : 'circle-outline'}
          size={28}
          tone="primary"
        />
      </Touch>
    </>
  );

  return (
    <View style={[styles.row, done ? styles.done : ground]}>
      <RowWords
        {...words}
        // The tick shows first. These lines go with the write, as that moves other rows.
        {...(stored && {overdue: false, warning: null})}
        done={done}
        controls={
          cramped ? 1 : 1 + [action, showOptions].filter(Boolean).length
        }
        onPress={() => onOpen(id)}
        onLongPress={showOptions}
      />
      {cramped ? <View style={styles.column}>{controls}</View> : controls}
    </View>
  );
}

export const useRowStyles = themedStyles(color => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.md,
  },
  open: {backgroundColor: color.surface, ...softShadow(color)},
  appointment: {backgroundColor: color.appointment},
  done: {backgroundColor: color.tint},
  column: {flexDirection: 'column-reverse'},
  tick: {alignItems: 'center'},
}));
