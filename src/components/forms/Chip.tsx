import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {radius, space, themedStyles, type Tone} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, type Glyph} from '../basics/Icon';
import {Touch} from '../basics/Touch';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes it a toggle, announced as checked or not. */
  selected?: boolean;
  look?: keyof typeof TONES;
  icon?: Glyph;
  iconTone?: Tone;
  /** A project's colour. */
  dot?: string;
  /** What a screen reader says, if not the label. */
  spoken?: string;
  disabled?: boolean;
}

const TONES = {
  neutral: 'heading',
  action: 'primary',
  filled: 'onPrimary',
  chosen: 'primary',
} as const;

export function Chip({
  label,
  selected,
  look = 'neutral',
  icon,
  iconTone,
  dot,
  spoken,
  ...rest
}: ChipProps) {
  const styles = useStyles();
  const shown = selected ? 'chosen' : look;
  const tone = TONES[shown];
  return (
    <Touch
      {...rest}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={spoken ?? label}
      style={styles.target}>
      <View style={[styles.chip, styles[shown]]}>
        {dot && <View style={[styles.dot, {backgroundColor: dot}]} />}
        {icon && <Icon name={icon} size={16} tone={iconTone ?? tone} />}
        <AppText
          variant={shown === 'neutral' ? 'small' : 'smallStrong'}
          tone={tone}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touch>
  );
}

interface ChipRowProps {
  children: ReactNode;
  label?: string;
  /** Keeps the chips on one line that scrolls, instead of wrapping them. */
  scrolls?: boolean;
}

export function ChipRow({children, label, scrolls}: ChipRowProps) {
  const styles = useStyles();
  const group = label ? ({role: 'group', 'aria-label': label} as const) : null;
  return scrolls ? (
    <ScrollView
      {...group}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.line}>
      {children}
    </ScrollView>
  ) : (
    <View {...group} style={styles.wrap}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  target: {maxWidth: '100%', paddingVertical: 2},
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.ms,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
  dot: {width: 12, height: 12, borderRadius: radius.pill},
  neutral: {borderColor: color.outline},
  action: {borderColor: color.primary},
  filled: {borderColor: color.primary, backgroundColor: color.primary},
  chosen: {borderColor: color.primary, backgroundColor: color.pale},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  bleed: {marginHorizontal: -space.md, flexGrow: 0},
  line: {gap: space.sm, paddingHorizontal: space.md},
}));
