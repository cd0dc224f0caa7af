import {useEffect, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {rescue, troubleOf} from '../../store/recovery';
import {ExportBackupButton} from '../backup/ExportBackupButton';
import {systemServices} from '../../services/device/system';
import {reportError} from '../../services/errorLog';
import {usePalette} from '../../theme';
import {TroublePage} from './TroublePage';

export type LaunchState =
  {step: 'opening' | 'otherTab'} | {step: 'failed'; error: unknown};

interface LaunchScreenProps {
  state: LaunchState;
  onRetry(): void;
}

/** What shows until there is a store. Nothing here deletes or writes data. */
export function LaunchScreen({state, onRetry}: LaunchScreenProps) {
  const [{languageTag}] = useState(() => systemServices().device());
  const locale = languageTag.startsWith('de') ? 'de' : 'en';
  const {t, i18n} = useTranslation(undefined, {lng: locale});
  const palette = usePalette();
  const [retried, setRetried] = useState<LaunchState>();

  useLayoutEffect(() => {
    // While opening, the user's own choice of language may be loaded already.
    if (state.step !== 'opening') {
      i18n.changeLanguage(locale);
    }
  }, [i18n, locale, state]);

  useEffect(() => {
    if (state.step === 'failed') {
      reportError('launch', state.error);
    }
  }, [state]);

  if (state.step !== 'failed') {
    return state.step === 'otherTab' ? (
      <TroublePage trouble="otherTab" />
    ) : (
      <ActivityIndicator
        size="large"
        aria-label={t('common.loading')}
        color={palette.primary}
        style={styles.opening}
      />
    );
  }

  const trouble = troubleOf(state.error);
  return (
    <TroublePage trouble={trouble} error={state.error}>
      <Button
        label={t('common.retry')}
        busy={retried === state}
        onPress={() => {
          setRetried(state);
          onRetry();
        }}
      />
      {trouble !== 'noStorage' && (
        <ExportBackupButton collect={rescue} disabled={retried === state} />
      )}
      {trouble === 'failed' && (
        <AppText variant="small" tone="muted">
          {t('recovery.lastResort')}
        </AppText>
      )}
    </TroublePage>
  );
}

const styles = StyleSheet.create({opening: {flex: 1}});
