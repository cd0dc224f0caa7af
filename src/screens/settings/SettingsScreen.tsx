import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {useTranslation} from '../../i18n/useTranslation';
import {space} from '../../theme';
import {AccountSection} from '../account/AccountSection';
import {MosqueAdminSection} from '../mosque/MosqueAdminSection';
import {PremiumSection} from '../paywall/PremiumSection';
import {NotificationSection} from '../reminders/NotificationSection';
import {WorkCalendarSection} from '../workCalendar/WorkCalendarSection';
import {AboutSection} from './AboutSection';
import {AppearanceSection} from './AppearanceSection';
import {BackupSection} from '../backup/BackupSection';
import {TimesSection} from './TimesSection';

export function SettingsScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('more.Settings')}>
      <View style={styles.sections}>
        <TimesSection />
        <WorkCalendarSection />
        <AppearanceSection />
        <NotificationSection />
        <AccountSection />
        <PremiumSection />
        <MosqueAdminSection />
        <BackupSection />
        <AboutSection />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({sections: {gap: space.xl}});
