import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useCramped} from '../../hooks/useCompact';
import {space, themedStyles, type Tone} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, type Glyph} from '../basics/Icon';
import {Touch} from '../basics/Touch';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  iconColor?: string;
  tone?: Tone;
  onPress(): void;
  /** Makes the row a switch. */
  on?: boolean;
  /** Replaces the chevron. It must not be a control. */
  end?: ReactNode;
  disabled?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  iconColor,
  tone,
  on,
  end,
  ...rest
}: ListRowProps) {
  const styles = useStyles();
  const cramped = useCramped();
  const isSwitch = on !== undefined;
  return (
    <Touch
      {...rest}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={on}
      style={styles.row}>
      {icon && !cramped && (
        <Icon name={icon} tone={tone ?? 'primary'} color={iconColor} />
      )}
      <View style={styles.words}>
        <AppText tone={tone}>{title}</AppText>
        {detail ? (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {isSwitch && (
        <Icon
          name={on ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={44}
          tone={on ? 'primary' : 'muted'}
        />
      )}
      {!isSwitch &&
        (end === undefined ? <Icon name="chevron-right" tone="muted" /> : end)}
    </Touch>
  );
}

const useStyles = themedStyles(color => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: color.border,
  },
  words: {flex: 1},
}));
