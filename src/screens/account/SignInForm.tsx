import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/layout/Screen';
import {Segmented} from '../../components/forms/Segmented';
import {TextField} from '../../components/forms/TextField';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector} from '../../queries/useStore';
import {PASSWORD_LENGTH, type Session} from '../../model/api/accounts';
import {useSending} from '../../hooks/useRequest';
import {CloudFailure} from './CloudFailure';
import {PasswordField} from './PasswordField';
import {useSignInForm, type SignInMode} from './useSignInForm';

export interface SignedIn {
  session: Session & {recoveryCode?: string};
  syncsPlanner: boolean;
}

interface SignInFormProps {
  onSession(signedIn: SignedIn): Promise<void>;
}

export function SignInForm({onSession}: SignInFormProps) {
  const {t} = useTranslation();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [sentMode, setSentMode] = useState(mode);
  const [syncsPlanner, setSyncsPlanner] = useState<boolean>();
  const {busy, failure, send} = useSending();
  const form = useSignInForm(mode);
  const email = form.field('email').value.trim().toLowerCase();
  const syncedBefore = useAppSelector(({account: {planner, aside}}) =>
    [planner, ...aside].some(
      each => each?.owner?.email === email && each.owner.planner,
    ),
  );
  const syncs = syncsPlanner ?? syncedBefore;
  const recovering = mode === 'recover';

  function submit() {
    if (form.check()) {
      setSentMode(mode);
      send(async () =>
        onSession({session: await form.request(), syncsPlanner: syncs}),
      );
    }
  }
  const field: typeof form.field = key => ({
    ...form.field(key),
    onSubmitEditing: submit,
  });
  const wrongCode =
    recovering && sentMode === mode && failure === 'wrongCredentials';

  return (
    <Screen
      title={t(recovering ? 'account.recoverTitle' : 'account.title')}
      footer={
        <>
          {sentMode === mode && !wrongCode && (
            <CloudFailure failure={failure} />
          )}
          <Button
            label={t(`account.submit.${mode}`)}
            busy={busy}
            onPress={submit}
          />
        </>
      }>
      <AppText tone="muted" variant="label">
        {t(recovering ? 'account.recoverText' : 'account.purpose')}
      </AppText>
      {!recovering && (
        <Segmented<SignInMode>
          label={t('account.title')}
          value={mode}
          onChange={setMode}
          options={[
            {value: 'signIn', label: t('account.mode.signIn')},
            {value: 'signUp', label: t('account.mode.signUp')},
          ]}
        />
      )}
      {mode === 'signUp' && (
        <TextField
          {...field('name')}
          label={t('account.name')}
          hint={t('account.nameHint')}
          autoComplete="name"
        />
      )}
      <TextField
        {...field('email')}
        label={t('account.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {recovering && (
        <TextField
          {...field('recoveryCode')}
          {...(wrongCode && {error: t('account.error.wrongCode')})}
          label={t('account.code.label')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <PasswordField
        {...form.field('password')}
        onSubmitEditing={submit}
        label={t(recovering ? 'account.newPassword' : 'account.password')}
        isNew={mode !== 'signIn'}
        hint={
          mode === 'signIn'
            ? undefined
            : t('account.passwordHint', PASSWORD_LENGTH)
        }
      />
      <ListRow
        title={t('account.planner')}
        detail={t('account.plannerDetail')}
        on={syncs}
        onPress={() => setSyncsPlanner(!syncs)}
      />
      {mode !== 'signUp' && (
        <Button
          look="plain"
          label={t(recovering ? 'account.backToSignIn' : 'account.forgot')}
          onPress={() => setMode(recovering ? 'signIn' : 'recover')}
        />
      )}
    </Screen>
  );
}
