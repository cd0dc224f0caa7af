import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/lists/ListRow';
import {useTranslation} from '../../i18n/useTranslation';
import {PRAYERS, perPrayer, type Prayer} from '../../model/basics';
import type {PrayerAlert} from '../../model/reminderSettings';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {selectSettings} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';
import {LeadRow} from './LeadRow';
import {PrayerAlertSheet} from './PrayerAlertSheet';

/** When each prayer's reminder comes, and the one before a prayer ends. */
export function PrayerAlerts() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const {prayerAlerts, prayerEndReminderMin} = useAppSelector(selectSettings);
  const [editing, setEditing] = useState<Prayer | null>(null);

  function describe({on, moment, minutesBefore}: PrayerAlert) {
    if (!on) {
      return t('reminders.off');
    }
    return minutesBefore === 0
      ? t(`reminders.at.${moment}`)
      : t(`reminders.before.${moment}`, {
          duration: format.duration(minutesBefore),
        });
  }

  function save(alert: PrayerAlert, prayers: readonly Prayer[]) {
    const alerts = perPrayer(prayer =>
      prayers.includes(prayer) ? alert : prayerAlerts[prayer],
    );
    dispatch(updateSettings({prayerAlerts: alerts}));
    setEditing(null);
  }

  return (
    <View style={styles.indented}>
      {PRAYERS.map(prayer => (
        <ListRow
          key={prayer}
          title={t(`prayer.${prayer}`)}
          detail={describe(prayerAlerts[prayer])}
          onPress={() => setEditing(prayer)}
        />
      ))}
      <LeadRow
        title={t('reminders.prayerEndSetting')}
        subtitle={t('reminders.prayerEndHint')}
        choices={[10, 15, 20, 30, 45]}
        value={prayerEndReminderMin}
        onChange={minutes =>
          dispatch(updateSettings({prayerEndReminderMin: minutes}))
        }
      />
      {editing && (
        <PrayerAlertSheet
          prayer={editing}
          stored={prayerAlerts[editing]}
          onSave={save}
          onClose={() => setEditing(null)}
        />
      )}
    </View>
  );
}

/** In line with the titles of the rows that have an icon. */
const styles = StyleSheet.create({indented: {paddingLeft: 34}});
