import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector, useServices} from '../../queries/useStore';
import {RemovePlannerSheet} from './RemovePlannerSheet';

interface SignOutSheetProps {
  onClose(): void;
}

export function SignOutSheet({onClose}: SignOutSheetProps) {
  const {t} = useTranslation();
  const {cloud} = useServices();
  const count = useAppSelector(
    ({account: {sync}}) => sync.pending + sync.rejected,
  );
  const {busy, send} = useSending();
  const [removing, setRemoving] = useState(false);

  return removing ? (
    <RemovePlannerSheet onClose={onClose} />
  ) : (
    <Sheet title={t('account.signOut.title')} onClose={onClose}>
      <AppText>{t('account.signOut.text')}</AppText>
      {count > 0 && <AppText>{t('account.signOut.unsent', {count})}</AppText>}
      <Button
        label={t('account.signOut.title')}
        busy={busy}
        onPress={() => send(() => cloud.signOut().then(onClose))}
      />
      <Button
        look="outlined"
        label={t('account.signOut.andRemove')}
        onPress={() => setRemoving(true)}
      />
      <Button look="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
