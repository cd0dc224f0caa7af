import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTranslation} from '../../i18n/useTranslation';
import {space, usePalette} from '../../theme';
import {Banner} from '../basics/Banner';

interface PendingProps {
  live: {data: unknown; failed: boolean; retry(): void};
}

/** A query's busy and error states. It draws nothing once the data is there. */
export function Pending({live}: PendingProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  if (live.failed) {
    return (
      <Banner
        kind="error"
        text={t('common.loadFailed')}
        action={{label: t('common.retry'), onPress: live.retry}}
      />
    );
  }
  return live.data === undefined ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.primary}
      style={styles.spinner}
    />
  ) : null;
}

const styles = StyleSheet.create({spinner: {padding: space.xl}});
