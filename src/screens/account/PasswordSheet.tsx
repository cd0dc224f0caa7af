import {useState, type ReactNode} from 'react';
import {Button} from '../../components/basics/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import {CloudFailure} from './CloudFailure';
import {PasswordField} from './PasswordField';

interface PasswordSheetProps {
  title: string;
  /** What stands above the password, and under it. */
  children: ReactNode;
  renderBelow?: (submit: () => void) => ReactNode;
  confirmLabel: string;
  danger?: boolean;
  onConfirm(password: string): Promise<void>;
  onClose(): void;
}

/** Asks for the password before a change to the account. */
export function PasswordSheet({
  title,
  children,
  renderBelow,
  confirmLabel,
  danger,
  onConfirm,
  onClose,
}: PasswordSheetProps) {
  const {t} = useTranslation();
  const {busy, failure, send} = useSending();
  const [password, setPassword] = useState('');
  const wrong = failure === 'wrongPassword' || failure === 'invalid';
  const submit = () => send(() => onConfirm(password));

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <PasswordField
        label={t('account.password')}
        error={wrong ? t('account.error.wrongPassword') : null}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      {renderBelow?.(submit)}
      {!wrong && <CloudFailure failure={failure} />}
      <Button
        look={danger ? 'danger' : 'filled'}
        label={confirmLabel}
        busy={busy}
        onPress={submit}
      />
    </Sheet>
  );
}
