import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCompact} from '../../hooks/useCompact';
import {
  lazyRow,
  radius,
  softShadow,
  space,
  themedStyles,
  usePalette,
} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon} from '../basics/Icon';
import {IconButton} from '../basics/IconButton';
import {Touch} from '../basics/Touch';

interface PlanRowProps {
  id: string;
  title: string;
  done: boolean;
  time?: string;
  /** The line under the title. */
  detail: string;
  warning?: string | null;
  /** The project's colour. */
  color?: string;
  onOpen(id: string): void;
  onToggle(id: string, done: boolean): void;
  onOptions?(id: string): void;
  /** A control before the tick. */
  action?: ReactNode;
}

/** A task or a practice in a list. Give it stable handlers: it is memoised. */
export const PlanRow = memo(function Row({
  id,
  title,
  done,
  time,
  detail,
  warning,
  color,
  onOpen,
  onToggle,
  onOptions,
  action,
}: PlanRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const compact = useCompact();
  return (
    <View style={[styles.row, done ? styles.done : styles.open]}>
      <Touch
        onPress={() => onOpen(id)}
        onLongPress={onOptions && (() => onOptions(id))}
        style={styles.main}>
        {time && !compact ? (
          <AppText variant="small" tone="heading" style={styles.time}>
            {time}
          </AppText>
        ) : null}
        <View
          style={[styles.bar, {backgroundColor: color ?? palette.outline}]}
        />
        <View style={styles.words}>
          <AppText
            variant="strong"
            tone={done ? 'muted' : 'heading'}
            numberOfLines={3}
            style={done && styles.struck}>
            {title}
          </AppText>
          <AppText variant="small" tone="muted">
            {time && compact ? `${time} · ${detail}` : detail}
          </AppText>
          {warning && !done ? (
            <AppText variant="captionStrong" tone="warning">
              <Icon name="alert-outline" size={13} tone="warning" /> {warning}
            </AppText>
          ) : null}
        </View>
      </Touch>
      {action}
      {onOptions && (
        <IconButton
          icon="dots-vertical"
          size={20}
          tone="muted"
          label={t('task.options', {title})}
          onPress={() => onOptions(id)}
        />
      )}
      <Touch
        role="checkbox"
        aria-checked={done}
        aria-label={t('task.complete', {title})}
        onPress={() => onToggle(id, !done)}
        style={styles.tick}>
        <Icon
          name={done ? 'check-circle' : 'circle-outline'}
          size={28}
          tone="primary"
        />
      </Touch>
    </View>
  );
});

const useStyles = themedStyles(color => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    ...lazyRow(60),
    borderRadius: radius.md,
  },
  open: {backgroundColor: color.surface, ...softShadow(color)},
  done: {backgroundColor: color.tint},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingLeft: space.ms,
  },
  time: {minWidth: 40},
  bar: {width: 4, alignSelf: 'stretch', borderRadius: 2},
  words: {flex: 1},
  struck: {textDecorationLine: 'line-through'},
  tick: {alignItems: 'center'},
}));
