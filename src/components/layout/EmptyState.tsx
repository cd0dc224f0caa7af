import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius, space, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, type Glyph} from '../basics/Icon';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  text?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({icon, title, text, children}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={34} tone="primary" />
      </View>
      <AppText variant="subheading" tone="heading" style={styles.words}>
        {title}
      </AppText>
      {text ? (
        <AppText variant="label" tone="muted" style={styles.words}>
          {text}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  empty: {
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
  disc: {
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: color.pale,
  },
  words: {textAlign: 'center'},
}));
