import {version} from '../../../package.json';
import {AppText} from '../../components/basics/AppText';
import {Section} from '../../components/layout/Section';
import {useTranslation} from '../../i18n/useTranslation';
import {ShareLogButton} from '../recovery/ShareLogButton';

const CREDITS = ['font', 'icons', 'cities'] as const;

export function AboutSection() {
  const {t} = useTranslation();
  return (
    <Section title={t('settings.about')}>
      <AppText variant="label">
        {t('settings.version', {name: t('appName'), version})}
      </AppText>
      {CREDITS.map(credit => (
        <AppText key={credit} variant="small" tone="muted">
          {t(`settings.credits.${credit}`)}
        </AppText>
      ))}
      <AppText variant="small" tone="muted">
        {t('recovery.log.about')}
      </AppText>
      <ShareLogButton />
    </Section>
  );
}
