import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '../../components/basics/AppText';
import {EmptyState} from '../../components/layout/EmptyState';
import {useTranslation} from '../../i18n/useTranslation';
import {space} from '../../theme';
import {ShareLogButton} from './ShareLogButton';

interface TroublePageProps {
  trouble: keyof typeof ICONS;
  error?: unknown;
  /** The ways out. */
  children?: ReactNode;
}

const ICONS = {
  otherTab: 'tab',
  failed: 'database-alert-outline',
  lost: 'database-alert-outline',
  newer: 'update',
  noStorage: 'database-off-outline',
  render: 'alert-circle-outline',
} as const;

const DETAILS_LENGTH = 300;

/** A whole page that needs neither the store nor navigation. */
export function TroublePage({trouble, error, children}: TroublePageProps) {
  const {t} = useTranslation();
  const message = String(error instanceof Error ? error.message : error);
  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={ICONS[trouble]}
          title={t(`recovery.${trouble}.title`)}
          text={t(`recovery.${trouble}.text`)}
        />
        {children}
        {error ? <ShareLogButton /> : null}
        {error ? (
          <AppText selectable variant="caption" tone="muted">
            {t('recovery.details', {message: message.slice(0, DETAILS_LENGTH)})}
          </AppText>
        ) : null}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.ms,
    padding: space.md,
  },
});
