import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {useTranslation} from '../../i18n/useTranslation';
import {ACCOUNT_ROUTES, PASSWORD_LENGTH} from '../../model/api/accounts';
import {useAppDispatch, useServices} from '../../queries/useStore';
import {showToast} from '../../store/toast/slice';
import {PasswordField} from './PasswordField';
import {PasswordSheet} from './PasswordSheet';

interface ChangePasswordSheetProps {
  onClose(): void;
}

const {newPassword: schema} = ACCOUNT_ROUTES.changePassword.body.shape;

export function ChangePasswordSheet({onClose}: ChangePasswordSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {api} = useServices();
  const [newPassword, setNewPassword] = useState('');
  const [checked, setChecked] = useState(false);
  const usable = schema.safeParse(newPassword).success;

  async function change(password: string) {
    setChecked(true);
    if (usable) {
      await api.changePassword({body: {password, newPassword}});
      onClose();
      dispatch(showToast({text: t('account.change.done')}));
    }
  }

  return (
    <PasswordSheet
      title={t('account.change.title')}
      confirmLabel={t('account.submit.recover')}
      onConfirm={change}
      onClose={onClose}
      renderBelow={submit => (
        <PasswordField
          isNew
          label={t('account.newPassword')}
          hint={t('account.passwordHint', PASSWORD_LENGTH)}
          error={
            checked && !usable
              ? t('account.error.password', PASSWORD_LENGTH)
              : null
          }
          value={newPassword}
          onChangeText={setNewPassword}
          onSubmitEditing={submit}
        />
      )}>
      <AppText>{t('account.change.text')}</AppText>
    </PasswordSheet>
  );
}
