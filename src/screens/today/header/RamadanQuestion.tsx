import {AppText} from '../../../components/basics/AppText';
import {Card} from '../../../components/basics/Card';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import type {PrayerDay} from '../../../domain/prayer/prayerDay';
import {addDays} from '../../../domain/time/dates';
import {isRamadan} from '../../../domain/time/hijri';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppDispatch, useAppSelector} from '../../../queries/useStore';
import {updateSettings} from '../../../store/settings/settings';

/** Asks users of the Makkah method once, from Ramadan's first evening on. */
export function RamadanQuestion({day}: {day: PrayerDay}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const unasked = useAppSelector(
    ({settings}) =>
      settings.method === 'Makkah' && settings.lateRamadanIsha === null,
  );
  const calculated =
    day.source === 'calculated' || day.source === 'unavailable';
  if (
    !unasked ||
    !calculated ||
    !isRamadan(addDays(day.date, 1), day.hijriShift)
  ) {
    return null;
  }
  const answer = (lateRamadanIsha: boolean) =>
    dispatch(updateSettings({lateRamadanIsha}));
  return (
    <Card>
      <AppText variant="label">{t('ramadanIsha.question')}</AppText>
      <ChipRow>
        <Chip
          look="filled"
          label={t('ramadanIsha.later')}
          onPress={() => answer(true)}
        />
        <Chip
          look="action"
          label={t('ramadanIsha.usual')}
          onPress={() => answer(false)}
        />
      </ChipRow>
    </Card>
  );
}
