import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {useAppDispatch, useServices} from '../../queries/useStore';
import {showToast} from '../../store/toast/slice';
import {useSending} from '../../hooks/useRequest';
import {CloudFailure} from './CloudFailure';
import {PasswordField} from './PasswordField';

interface DeleteAccountSheetProps {
  onClose(): void;
}

export function DeleteAccountSheet({onClose}: DeleteAccountSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {cloud} = useServices();
  const {busy, failure, send} = useSending();
  const [password, setPassword] = useState('');
  const wrong = failure === 'wrongPassword' || failure === 'invalid';

  const submit = () =>
    send(async () => {
      await cloud.deleteAccount(password);
      onClose();
      dispatch(showToast({text: t('account.remove.done')}));
    });

  return (
    <Sheet title={t('account.remove.title')} onClose={onClose}>
      <AppText>{t('account.remove.text')}</AppText>
      <PasswordField
        label={t('account.password')}
        error={wrong ? t('account.error.wrongPassword') : null}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      {!wrong && <CloudFailure failure={failure} />}
      <Button
        look="danger"
        label={t('account.remove.confirm')}
        busy={busy}
        onPress={submit}
      />
    </Sheet>
  );
}
