import {Labelled} from '../../components/forms/Labelled';
import {Section} from '../../components/layout/Section';
import {Segmented} from '../../components/forms/Segmented';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {THEMES} from '../../model/settings';
import {updateSettings} from '../../store/settings/settings';
import {LanguageField} from '../setup/LanguageField';

export function AppearanceSection() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.settings.theme);
  return (
    <Section title={t('settings.appearance')}>
      <LanguageField />
      <Labelled label={t('settings.theme')}>
        <Segmented
          label={t('settings.theme')}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={current}
          onChange={theme => dispatch(updateSettings({theme}))}
        />
      </Labelled>
    </Section>
  );
}
