import {useState} from 'react';
import {Linking, Platform} from 'react-native';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {appInviteLink} from '../../domain/inviteLink';
import {useAppNavigation, type ScreenProps} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector} from '../../queries/useStore';
import {readServerAddress} from '../../services/api/serverAddress';
import {ServerSheet} from '../account/ServerSheet';
import {Invitation} from './Invitation';

export function JoinScreen({route}: ScreenProps<'Join'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const userId = useAppSelector(state => state.account.account?.userId);
  const address = useAppSelector(state => state.account.address);
  const [switching, setSwitching] = useState(false);
  const {token, server} = route.params;
  const named = readServerAddress(String(server ?? ''));
  // A link never changes the server by itself: passwords are sent there.
  const other =
    'address' in named && named.address !== address && named.address;

  return (
    <Screen title={t('join.title')}>
      {other && (
        <>
          <EmptyState
            icon="server"
            title={t('join.otherServer')}
            text={t('join.otherServerText', {other, address})}
          />
          <Button
            label={t('join.changeServer')}
            onPress={() => setSwitching(true)}
          />
          {switching && (
            <ServerSheet
              suggested={other}
              onClose={() => setSwitching(false)}
            />
          )}
        </>
      )}
      {!other && userId && <Invitation key={userId} token={token} />}
      {!other && !userId && (
        <>
          <EmptyState
            icon="account-group-outline"
            title={t('join.invited')}
            text={t('join.signInText')}
          />
          <Button
            label={t('account.open')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      )}
      {Platform.OS === 'web' && !other && !userId && (
        <Button
          look="plain"
          icon="cellphone"
          label={t('join.inApp')}
          onPress={() => Linking.openURL(appInviteLink(address, token))}
        />
      )}
    </Screen>
  );
}
