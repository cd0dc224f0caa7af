import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {useTranslation} from '../../i18n/useTranslation';
import {useServices} from '../../queries/useStore';
import {PasswordSheet} from './PasswordSheet';
import {RecoveryCode} from './RecoveryCode';

interface RecoveryCodeSheetProps {
  onClose(): void;
}

export function RecoveryCodeSheet({onClose}: RecoveryCodeSheetProps) {
  const {t} = useTranslation();
  const {api} = useServices();
  const [code, setCode] = useState<string>();

  async function renew(password: string) {
    setCode((await api.renewRecoveryCode({body: {password}})).recoveryCode);
  }

  return code ? (
    <Sheet title={t('account.code.title')} onClose={onClose}>
      <RecoveryCode code={code} />
      <Button label={t('account.code.saved')} onPress={onClose} />
    </Sheet>
  ) : (
    <PasswordSheet
      title={t('account.code.renew')}
      confirmLabel={t('account.code.renewConfirm')}
      onConfirm={renew}
      onClose={onClose}>
      <AppText>{t('account.code.renewText')}</AppText>
    </PasswordSheet>
  );
}
