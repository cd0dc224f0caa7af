import {useTranslation} from 'react-i18next';
import {Labelled} from '../../components/forms/Labelled';
import {PrayerStrip} from '../../components/prayer/PrayerStrip';
import {Segmented} from '../../components/forms/Segmented';
import type {PrayerDay} from '../../domain/prayer/prayerDay';
import {PRAYERS, type Prayer} from '../../model/basics';

interface AnchorChoiceProps {
  /** Null while there is no place, and so no times to show. */
  day: PrayerDay | null;
  value: Prayer;
  onChange(prayer: Prayer): void;
}

export function AnchorChoice({day, value, onChange}: AnchorChoiceProps) {
  const {t} = useTranslation();
  const label = t('practiceForm.prayer');
  return (
    <Labelled label={label}>
      {day ? (
        <PrayerStrip
          day={day}
          outlined={value}
          choiceLabel={label}
          onPress={onChange}
        />
      ) : (
        <Segmented
          label={label}
          options={PRAYERS.map(prayer => ({
            value: prayer,
            label: t(`prayer.${prayer}`),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Labelled>
  );
}
