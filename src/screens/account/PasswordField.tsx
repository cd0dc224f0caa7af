import {useState} from 'react';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {TextField} from '../../components/forms/TextField';
import {useTranslation} from '../../i18n/useTranslation';

interface PasswordFieldProps {
  label: string;
  /** Lets a password manager suggest one. */
  isNew?: boolean;
  hint?: string;
  error?: string | null;
  value: string;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

export function PasswordField({isNew, ...field}: PasswordFieldProps) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <>
      <TextField
        {...field}
        secureTextEntry={!shown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        returnKeyType="go"
      />
      <ChipRow>
        <Chip
          icon={shown ? 'eye-outline' : 'eye-off-outline'}
          label={t('account.showPassword')}
          selected={shown}
          onPress={() => setShown(!shown)}
        />
      </ChipRow>
    </>
  );
}
