import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {TextField} from '../../components/forms/TextField';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector, useServices} from '../../queries/useStore';
import {readServerAddress} from '../../services/api/serverAddress';
import {useSending} from '../../hooks/useRequest';

interface ServerSheetProps {
  suggested?: string;
  onClose(): void;
}

export function ServerSheet({suggested, onClose}: ServerSheetProps) {
  const {t} = useTranslation();
  const {cloud} = useServices();
  const {address, ownServer, account} = useAppSelector(state => state.account);
  const {busy, failure, send} = useSending();
  const [typed, setTyped] = useState(suggested ?? address);
  const [checked, setChecked] = useState<string>();
  const reading = readServerAddress(typed);
  const problem = 'problem' in reading ? reading.problem : failure && 'silent';

  const choose = (chosen: string | null) =>
    send(() => cloud.setServer(chosen).then(onClose));

  function submit() {
    setChecked(typed);
    if ('address' in reading) {
      choose(reading.address);
    }
  }

  return (
    <Sheet title={t('account.server.title')} onClose={onClose}>
      {account ? (
        <AppText>{t('account.server.signOutFirst', {address})}</AppText>
      ) : (
        <>
          <TextField
            label={t('account.server.address')}
            hint={t('account.server.hint')}
            error={
              problem && checked === typed
                ? t(`account.server.${problem}`)
                : null
            }
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button
            label={t('account.server.use')}
            busy={busy}
            onPress={submit}
          />
          {ownServer && (
            <Button
              look="plain"
              label={t('account.server.reset')}
              onPress={() => choose(null)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
