import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {
  useAppDispatch,
  useAppSelector,
  useServices,
} from '../../queries/useStore';
import {saveFailed} from '../../store/write';
import {PasteInviteSheet} from '../join/PasteInviteSheet';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {ServerSheet} from './ServerSheet';
import {SyncRow} from './SyncRow';
import {usePlannerSync} from './usePlannerSync';

export function AccountSection() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {cloud} = useServices();
  const {account, expired, address, sync} = useAppSelector(
    state => state.account,
  );
  const [sheet, setSheet] = useState<
    'invite' | 'server' | 'signOut' | 'delete'
  >();
  const planner = usePlannerSync();
  const close = () => setSheet(undefined);
  const failed = () => dispatch(saveFailed());
  const unsent =
    sync.pending > 0
      ? [t('account.signOut.unsent', {count: sync.pending})]
      : [];

  return (
    <Section title={t('account.section')}>
      {expired && <Banner kind="warning" text={t('account.expired')} />}
      {account ? (
        <>
          <AppText variant="label" tone="muted">
            {t('account.signedInAs', {
              name: account.name,
              email: account.email,
            })}
          </AppText>
          <SyncRow />
          <ListRow
            icon="cellphone-link"
            title={t('account.planner')}
            detail={t('account.plannerDetail')}
            on={account.planner}
            onPress={() => planner.choose(!account.planner).catch(failed)}
          />
        </>
      ) : (
        <ListRow
          icon="account-circle-outline"
          title={t('account.open')}
          detail={t('account.openDetail')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <ListRow
        icon="link-variant"
        title={t('join.paste.title')}
        onPress={() => setSheet('invite')}
      />
      <ListRow
        icon="server"
        title={t('account.server.title')}
        detail={address}
        onPress={() => setSheet('server')}
      />
      {account && (
        <>
          <ListRow
            icon="logout"
            title={t('account.signOut.title')}
            onPress={() => setSheet('signOut')}
          />
          <ListRow
            icon="account-remove-outline"
            tone="error"
            title={t('account.remove.title')}
            onPress={() => setSheet('delete')}
          />
        </>
      )}
      {planner.question}
      {sheet === 'invite' && <PasteInviteSheet onClose={close} />}
      {sheet === 'server' && <ServerSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
      {sheet === 'signOut' && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          text={[t('account.signOut.text'), ...unsent].join(' ')}
          confirmLabel={t('account.signOut.title')}
          onConfirm={() => cloud.signOut().catch(failed)}
          onClose={close}
        />
      )}
    </Section>
  );
}
