import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {space} from '../../theme';
import {AppText} from '../basics/AppText';

interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string | null;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A form's rhythm: the label above, the error or a hint below. */
export function Labelled({label, hint, error, children, style}: LabelledProps) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="label" tone={error ? 'error' : 'label'}>
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="small" tone="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: space.xs}});
