import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector, useServices} from '../../queries/useStore';
import {PasteInviteSheet} from '../join/PasteInviteSheet';
import {AsidePlanners} from './AsidePlanners';
import {ChangePasswordSheet} from './ChangePasswordSheet';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {RecoveryCodeSheet} from './RecoveryCodeSheet';
import {RemovePlannerSheet} from './RemovePlannerSheet';
import {ServerSheet} from './ServerSheet';
import {SignOutSheet} from './SignOutSheet';
import {SyncRow} from './SyncRow';

const SHEETS = {
  invite: PasteInviteSheet,
  server: ServerSheet,
  password: ChangePasswordSheet,
  code: RecoveryCodeSheet,
  signOut: SignOutSheet,
  erase: RemovePlannerSheet,
  delete: DeleteAccountSheet,
};

export function AccountSection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {cloud} = useServices();
  const {account, expired, address, planner} = useAppSelector(
    state => state.account,
  );
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const {send} = useSending();
  const OpenSheet = sheet && SHEETS[sheet];
  const owner = planner?.owner;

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
            onPress={() => send(() => cloud.syncPlanner(!account.planner))}
          />
        </>
      ) : (
        <ListRow
          icon="account-circle-outline"
          title={t('account.open')}
          detail={
            owner?.email
              ? t('account.belongsTo', {email: owner.email})
              : t('account.openDetail')
          }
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
      <AsidePlanners />
      {account && (
        <>
          <ListRow
            icon="form-textbox-password"
            title={t('account.change.title')}
            onPress={() => setSheet('password')}
          />
          <ListRow
            icon="key-outline"
            title={t('account.code.renew')}
            onPress={() => setSheet('code')}
          />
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
      {!account && owner && (
        <ListRow
          icon="cellphone-remove"
          tone="error"
          title={t('account.erase.title')}
          onPress={() => setSheet('erase')}
        />
      )}
      {OpenSheet && <OpenSheet onClose={() => setSheet(undefined)} />}
    </Section>
  );
}
