import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import {useUnsentCount} from '../../queries/unsent';
import {useAppDispatch, useServices} from '../../queries/useStore';
import {exportBackup} from '../../store/backup/exportBackup';
import {ExportBackupButton} from '../backup/ExportBackupButton';

interface RemovePlannerSheetProps {
  onClose(): void;
}

/** Says what only this device has, before the open planner is erased from it. */
export function RemovePlannerSheet({onClose}: RemovePlannerSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {cloud} = useServices();
  const count = useUnsentCount();
  const {busy, send} = useSending();

  async function remove() {
    await cloud.signOutAndRemove();
    onClose();
    navigation.popToTop();
  }

  return (
    <Sheet title={t('account.erase.title')} onClose={onClose}>
      <AppText>{t('account.erase.text')}</AppText>
      {count === 0 && <Banner text={t('account.erase.allSent')} />}
      {count ? (
        <Banner kind="warning" text={t('account.erase.unsent', {count})} />
      ) : null}
      <ExportBackupButton collect={() => dispatch(exportBackup())} />
      <Button
        look="danger"
        label={t('account.erase.confirm')}
        disabled={count === undefined}
        busy={busy}
        onPress={() => send(remove)}
      />
      <Button look="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
