import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {HeroArt, useMosqueWidth} from '../../components/prayer/HeroArt';
import {Screen} from '../../components/layout/Screen';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {updateSettings} from '../../store/settings/settings';
import {radius, space, themedStyles} from '../../theme';
import {ImportBackupButton} from '../backup/ImportBackupButton';
import {LanguageField} from './LanguageField';
import {SleepField} from './SleepField';
import {TimesForm} from './TimesForm';

export function WelcomeScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const mosqueWidth = useMosqueWidth();
  const dispatch = useAppDispatch();
  const located = useAppSelector(state => state.settings.place !== null);
  const footer = (
    <Button
      look={located ? 'filled' : 'plain'}
      label={t(located ? 'setup.start' : 'setup.skip')}
      onPress={() => dispatch(updateSettings({onboarded: true}))}
    />
  );
  return (
    <Screen first title={t('appName')} footer={footer}>
      <View style={styles.hero}>
        <HeroArt />
        <AppText variant="heading" tone="onHero">
          {t('setup.welcome')}
        </AppText>
        <AppText
          variant="small"
          tone="onHero"
          style={{marginRight: mosqueWidth + space.sm}}>
          {t('setup.promise')}
        </AppText>
      </View>
      <LanguageField />
      <TimesForm afterPlace={<SleepField />} />
      {!located && <ImportBackupButton look="plain" />}
    </Screen>
  );
}

const useStyles = themedStyles(color => ({
  hero: {
    minHeight: 156,
    gap: space.sm,
    overflow: 'hidden',
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: color.hero,
  },
}));
