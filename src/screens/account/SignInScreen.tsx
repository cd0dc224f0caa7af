import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCompact} from '../../hooks/useCompact';
import {useAppSelector, useServices} from '../../queries/useStore';
import {Handout} from './Handout';
import {SignInForm, type SignedIn} from './SignInForm';
import {usePlannerSync} from './usePlannerSync';

/** Goes back once the user is signed in and has seen all that they must. */
export function SignInScreen() {
  const {t} = useTranslation();
  const compact = useCompact();
  const navigation = useAppNavigation();
  const {cloud} = useServices();
  const signedIn = useAppSelector(state => state.account.userId !== null);
  const [settled, setSettled] = useState(signedIn);
  const [code, setCode] = useState<string>();
  const planner = usePlannerSync(() => setSettled(true));
  const finished = settled && !code;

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
    // The code is given once, so it shows even if the session cannot be stored.
    await cloud.enter(session).finally(() => setCode(session.recoveryCode));
    await planner.choose(syncsPlanner);
  }

  return (
    <>
      {code ? (
        <Screen
          first
          title={t('account.code.title')}
          footer={
            <Button
              label={t('account.code.saved')}
              onPress={() => setCode(undefined)}
            />
          }>
          <AppText>{t('account.code.text')}</AppText>
          <Handout
            text={code}
            variant={compact ? 'label' : 'subheading'}
            shareLabel={t('account.code.share')}
            copyLabel={t('account.code.copy')}
          />
        </Screen>
      ) : (
        !finished && <SignInForm onSession={enter} />
      )}
      {planner.question}
    </>
  );
}
