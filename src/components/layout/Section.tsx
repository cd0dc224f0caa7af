import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {AppText} from '../basics/AppText';

interface SectionProps {
  title: string;
  /** A control at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({title, action, children}: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <AppText
          role="heading"
          aria-level={2}
          variant="subheading"
          tone="heading"
          style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.sm},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
