import {useState} from 'react';
import {Platform} from 'react-native';
import {version} from '../../../package.json';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {useTranslation} from '../../i18n/useTranslation';
import {saveTextFile} from '../../services/device/files';
import {readErrorLog, reportError} from '../../services/errorLog';

/** It needs no store, so that it also works when the app cannot start. */
export function ShareLogButton() {
  const {t} = useTranslation();
  const [outcome, setOutcome] = useState<'empty' | 'failed'>();

  function share() {
    const log = readErrorLog();
    setOutcome(log ? undefined : 'empty');
    if (log) {
      const text = `Prayer Day Planner ${version}, ${Platform.OS} ${Platform.Version}\n${log}\n`;
      saveTextFile({
        name: 'prayer-day-planner-log.txt',
        mimeType: 'text/plain',
        text,
      }).catch(error => {
        reportError('share the log', error);
        setOutcome('failed');
      });
    }
  }

  return (
    <>
      <Button
        look="outlined"
        icon="text-box-outline"
        label={t('recovery.log.share')}
        onPress={share}
      />
      {outcome && (
        <Banner
          kind={outcome === 'failed' ? 'error' : 'info'}
          text={t(`recovery.log.${outcome}`)}
        />
      )}
    </>
  );
}
