import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {TimesForm} from './TimesForm';

export function TimesSetupScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('setup.title')}>
      <TimesForm />
    </Screen>
  );
}
