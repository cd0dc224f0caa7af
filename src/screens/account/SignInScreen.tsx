import {useEffect, useState} from 'react';
import {Button} from '../../components/basics/Button';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {enterAccount} from '../../store/account/enterAccount';
import {RecoveryCode} from './RecoveryCode';
import {SignInForm, type SignedIn} from './SignInForm';

/** Goes back once the user is signed in and has seen all that they must. */
export function SignInScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const signedIn = useAppSelector(state => state.account.account !== null);
  const [entered, setEntered] = useState(signedIn);
  const [code, setCode] = useState<string>();
  const finished = entered && !code;

  useEffect(() => {
    if (finished) {
      if (navigation.canGoBack()) {
        navigation.goBack();
      } else {
        navigation.replace('Home');
      }
    }
  }, [finished, navigation]);

  async function enter({session, syncsPlanner}: SignedIn) {
    // The code shows even if the session cannot be stored.
    await dispatch(enterAccount(session, syncsPlanner)).finally(() =>
      setCode(session.recoveryCode),
    );
    setEntered(true);
  }

  return code ? (
    <Screen
      first
      title={t('account.code.title')}
      footer={
        <Button
          label={t('account.code.saved')}
          onPress={() => setCode(undefined)}
        />
      }>
      <RecoveryCode code={code} />
    </Screen>
  ) : (
    !finished && <SignInForm onSession={enter} />
  );
}
