import {useState} from 'react';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector, useServices} from '../../queries/useStore';
import {
  ACCOUNT_ROUTES,
  PASSWORD_LENGTH,
  type Session,
} from '../../model/api/accounts';
import {NAME_LIMIT} from '../../model/project';

export type SignInMode = 'signIn' | 'signUp' | 'recover';

/** The fields of all three forms, checked by the server's own schemas. */
export function useSignInForm(mode: SignInMode) {
  const {t} = useTranslation();
  const {api} = useServices();
  const email = useAppSelector(state => state.account.expired?.email ?? '');
  const [typed, setTyped] = useState({
    name: '',
    email,
    password: '',
    recoveryCode: '',
  });
  const [checkedMode, setCheckedMode] = useState<SignInMode>();
  const issues = ACCOUNT_ROUTES[mode].body.safeParse(typed).error?.issues ?? [];
  const errors = {
    name: typed.name.trim()
      ? t('account.error.name', {limit: NAME_LIMIT})
      : t('naming.required'),
    email: t('account.error.email'),
    recoveryCode: t('account.error.recoveryCode'),
    password:
      mode === 'signIn' && !typed.password
        ? t('account.error.noPassword')
        : t('account.error.password', PASSWORD_LENGTH),
  };

  return {
    field: (key: keyof typeof typed) => ({
      value: typed[key],
      onChangeText: (text: string) =>
        setTyped(last => ({...last, [key]: text})),
      error:
        checkedMode === mode && issues.some(issue => issue.path[0] === key)
          ? errors[key]
          : null,
    }),
    /** Shows the errors, and gives whether there are none. */
    check() {
      setCheckedMode(mode);
      return issues.length === 0;
    },
    request: (): Promise<Session & {recoveryCode?: string}> =>
      api[mode]({body: typed}),
  };
}
