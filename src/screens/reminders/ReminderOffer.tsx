import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {Icon} from '../../components/basics/Icon';
import {REVIEW_AFTER_ISHA_MIN} from '../../domain/reminders/dayReminders';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {chooseReminders} from '../../store/reminders/permission';
import {space} from '../../theme';

/** Explains reminders before the system asks, as it asks only once. */
export function ReminderOffer() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const undecided = useAppSelector(
    ({reminders, settings}) =>
      reminders.permission?.status === 'unasked' &&
      (settings.prayerReminders || settings.reviewReminder),
  );
  const exact = useAppSelector(state => state.reminders.permission?.exact);
  const choose = (on: boolean) =>
    dispatch(chooseReminders({prayerReminders: on, reviewReminder: on}));
  const duration = format.duration(REVIEW_AFTER_ISHA_MIN);

  return undecided ? (
    <Card pale style={styles.card}>
      <Icon name="bell-ring-outline" tone="primary" />
      <View style={styles.words}>
        <AppText variant="strong" tone="heading">
          {t('reminders.offerTitle')}
        </AppText>
        <AppText variant="small" tone="label">
          {t('reminders.offerText', {duration})}
          {exact ? '' : ` ${t('reminders.offerAlarms')}`}
        </AppText>
        <ChipRow>
          <Chip
            look="filled"
            label={t('reminders.turnOn')}
            onPress={() => choose(true)}
          />
          <Chip label={t('reminders.noThanks')} onPress={() => choose(false)} />
        </ChipRow>
      </View>
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: space.ms, paddingBottom: space.sm},
  words: {flex: 1, gap: space.xs},
});
