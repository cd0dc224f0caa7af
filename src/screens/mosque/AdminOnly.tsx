import type {ReactNode} from 'react';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector} from '../../queries/useStore';

/** Shows its screen to a signed-in user, and asks others to sign in. */
export function AdminOnly({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return useAppSelector(state => state.account.account !== null) ? (
    children
  ) : (
    <Screen title={t('mosqueAdmin.title')}>
      <EmptyState
        icon="mosque"
        title={t('mosqueAdmin.signInTitle')}
        text={t('mosqueAdmin.signInText')}>
        <Button
          label={t('mosqueAdmin.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </EmptyState>
    </Screen>
  );
}
