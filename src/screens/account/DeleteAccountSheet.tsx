import {AppText} from '../../components/basics/AppText';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useServices,
} from '../../queries/useStore';
import {showToast} from '../../store/toast/slice';
import {PasswordSheet} from './PasswordSheet';
import {PlannerOnServer} from './PlannerOnServer';

interface DeleteAccountSheetProps {
  onClose(): void;
}

export function DeleteAccountSheet({onClose}: DeleteAccountSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {cloud} = useServices();
  const unsynced = useAppSelector(
    state => state.account.account?.planner === false,
  );

  async function remove(password: string) {
    await cloud.deleteAccount(password);
    onClose();
    dispatch(showToast({text: t('account.remove.done')}));
  }

  return (
    <PasswordSheet
      danger
      title={t('account.remove.title')}
      confirmLabel={t('account.remove.confirm')}
      onConfirm={remove}
      onClose={onClose}>
      <AppText>{t('account.remove.text')}</AppText>
      {unsynced && <PlannerOnServer />}
    </PasswordSheet>
  );
}
