import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {Segmented} from '../../components/forms/Segmented';
import {Stepper} from '../../components/forms/Stepper';
import {Sheet} from '../../components/sheets/Sheet';
import {useTranslation} from '../../i18n/useTranslation';
import {PRAYERS, type Prayer} from '../../model/basics';
import {
  MAX_PRAYER_LEAD_MIN,
  type PrayerAlert,
} from '../../model/reminderSettings';

interface PrayerAlertSheetProps {
  prayer: Prayer;
  stored: PrayerAlert;
  onSave(alert: PrayerAlert, prayers: readonly Prayer[]): void;
  onClose(): void;
}

export function PrayerAlertSheet(props: PrayerAlertSheetProps) {
  const {prayer, stored, onSave, onClose} = props;
  const {t} = useTranslation();
  const [alert, setAlert] = useState(stored);
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const blocked = alert.on && invalidText !== null;

  return (
    <Sheet
      title={t('reminders.alertTitle', {prayer: t(`prayer.${prayer}`)})}
      onClose={onClose}>
      <Segmented
        label={t('reminders.moment.label')}
        options={[
          {value: 'adhan', label: t('reminders.moment.adhan')},
          {value: 'iqama', label: t('reminders.moment.iqama')},
          {value: 'off', label: t('reminders.off')},
        ]}
        value={alert.on ? alert.moment : 'off'}
        onChange={moment =>
          setAlert(
            moment === 'off'
              ? {...alert, on: false}
              : {...alert, on: true, moment},
          )
        }
      />
      {alert.on && (
        <>
          <Stepper
            label={t('reminders.minutesBefore')}
            value={alert.minutesBefore}
            min={0}
            max={MAX_PRAYER_LEAD_MIN}
            step={5}
            onChange={minutesBefore => setAlert({...alert, minutesBefore})}
            invalidText={invalidText}
            onInvalid={setInvalidText}
          />
          <AppText variant="small" tone="muted">
            {alert.moment === 'iqama' ? `${t('reminders.noIqama')} ` : ''}
            {t('reminders.alsoAtSlot')}
          </AppText>
        </>
      )}
      <Button
        label={t('common.save')}
        disabled={blocked}
        onPress={() => onSave(alert, [prayer])}
      />
      <Button
        look="outlined"
        label={t('reminders.useForAll')}
        disabled={blocked}
        onPress={() => onSave(alert, PRAYERS)}
      />
    </Sheet>
  );
}
