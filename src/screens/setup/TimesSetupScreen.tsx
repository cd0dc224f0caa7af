import {Screen} from '../../components/layout/Screen';
import {useTranslation} from '../../i18n/useTranslation';
import {TimesForm} from './TimesForm';

export function TimesSetupScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('setup.title')}>
      <TimesForm />
    </Screen>
  );
}
