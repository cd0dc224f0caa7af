import {Labelled} from '../../components/forms/Labelled';
import {Segmented} from '../../components/forms/Segmented';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {LOCALES} from '../../model/basics';
import {updateSettings} from '../../store/settings/settings';

export function LanguageField() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.settings.locale);
  return (
    <Labelled label={t('language.label')}>
      <Segmented
        label={t('language.label')}
        options={LOCALES.map(value => ({value, label: t(`language.${value}`)}))}
        value={current}
        onChange={locale => dispatch(updateSettings({locale}))}
      />
    </Labelled>
  );
}
