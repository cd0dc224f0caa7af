import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {TextField} from '../../components/forms/TextField';
import {findInvite} from '../../domain/inviteLink';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';

interface PasteInviteSheetProps {
  onClose(): void;
}

/** For a link that a chat app would not hand to this app. */
export function PasteInviteSheet({onClose}: PasteInviteSheetProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const [checked, setChecked] = useState(false);
  const invite = findInvite(text);

  function submit() {
    setChecked(true);
    if (invite) {
      onClose();
      navigation.navigate('Join', invite);
    }
  }

  return (
    <Sheet title={t('join.paste.title')} onClose={onClose}>
      <TextField
        label={t('join.paste.label')}
        error={checked && !invite ? t('join.paste.error') : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('common.continue')} onPress={submit} />
    </Sheet>
  );
}
