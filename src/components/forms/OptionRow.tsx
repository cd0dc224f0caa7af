import {View} from 'react-native';
import {radius, space, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, type Glyph} from '../basics/Icon';
import {Touch} from '../basics/Touch';

export interface OptionRowProps {
  label: string;
  detail?: string;
  icon?: Glyph;
  iconColor?: string;
  /** Makes it a radio button. */
  chosen?: boolean;
  /** With `chosen`, makes it a checkbox instead. */
  multiple?: boolean;
  danger?: boolean;
  onPress(): void;
}

/** A large option, as sheets and short lists of choices have them. */
export function OptionRow({
  label,
  detail,
  icon,
  iconColor,
  chosen,
  multiple,
  danger,
  onPress,
}: OptionRowProps) {
  const styles = useStyles();
  const choice = multiple ? 'checkbox' : 'radio';
  return (
    <Touch
      role={chosen === undefined ? 'button' : choice}
      aria-checked={chosen}
      aria-label={detail ? undefined : label}
      onPress={onPress}
      style={[styles.option, chosen && styles.chosen]}>
      {icon && (
        <Icon
          name={icon}
          tone={danger ? 'error' : 'primary'}
          color={iconColor}
        />
      )}
      <View style={styles.words}>
        <AppText variant="strong" tone={danger ? 'error' : 'heading'}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {multiple ? (
        <Icon
          name={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone="primary"
        />
      ) : (
        chosen && <Icon name="check-circle" tone="primary" />
      )}
    </Touch>
  );
}

const useStyles = themedStyles(color => ({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.md,
    backgroundColor: color.surface,
  },
  chosen: {borderColor: color.primary, backgroundColor: color.tint},
  words: {flex: 1},
}));
