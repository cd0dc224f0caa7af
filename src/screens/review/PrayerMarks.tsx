import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Card} from '../../components/basics/Card';
import {Icon, PRAYER_GLYPHS} from '../../components/basics/Icon';
import {MarkChip} from '../../components/prayer/MarkChip';
import {Pending} from '../../components/layout/Pending';
import {isExcused} from '../../domain/practices/days';
import {markOf} from '../../domain/schedule/planDays';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePrayerName} from '../../hooks/usePrayerName';
import {useTranslation} from '../../i18n/useTranslation';
import {useRowsAround} from '../../queries/day';
import {useAppSelector} from '../../queries/useStore';
import {PRAYERS, type IsoDate} from '../../model/basics';
import {selectAlmanac} from '../../store/selectors';
import {space} from '../../theme';

interface PrayerMarksProps {
  date: IsoDate;
}

/** A day's five prayer statuses, each of which can be changed. */
export function PrayerMarks({date}: PrayerMarksProps) {
  const {t} = useTranslation();
  const prayerName = usePrayerName();
  const navigation = useAppNavigation();
  const day = useAppSelector(selectAlmanac)?.(date);
  const live = useRowsAround(date);
  const rows = live.data;
  if (!day) {
    return (
      <Banner
        text={t('today.setupBanner')}
        action={{
          label: t('today.noPlace'),
          onPress: () => navigation.navigate('TimesSetup'),
        }}
      />
    );
  }
  if (!rows || live.failed) {
    return <Pending live={live} />;
  }
  return (
    <>
      {isExcused(rows, date) && <Banner text={t('review.excused')} />}
      <Card style={styles.card}>
        {PRAYERS.map(prayer => (
          <View key={prayer} style={styles.row}>
            <Icon name={PRAYER_GLYPHS[prayer]} tone="primary" />
            <AppText variant="strong" tone="heading" style={styles.name}>
              {prayerName(day.windows[prayer])}
            </AppText>
            <MarkChip
              window={day.windows[prayer]}
              mark={markOf(rows, date, prayer)}
            />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: space.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: {flexGrow: 1},
});
