import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/basics/Banner';
import {Chip} from '../../../components/forms/Chip';
import {PrayerStrip} from '../../../components/prayer/PrayerStrip';
import {nextPrayer} from '../../../domain/prayer/prayerDay';
import {
  markOf,
  type DayRows,
  type PlanContext,
} from '../../../domain/schedule/planDays';
import {dateAt} from '../../../domain/time/zones';
import {useTranslation} from '../../../i18n/useTranslation';
import {perPrayer, type IsoDate, type Prayer} from '../../../model/basics';
import {useAppSelector, useFormat} from '../../../queries/useStore';
import {selectNow, selectToday} from '../../../store/selectors';
import {space} from '../../../theme';
import {OwnSheetBanner} from '../../mosque/OwnSheetBanner';
import {CalendarBanner} from '../../workCalendar/CalendarBanner';
import {ComingClashes} from './ComingClashes';
import type {HeroLinesProps} from './HeroLines';
import {LastNightsPlan} from './LastNightsPlan';
import {PlanChips} from './PlanChips';
import {RamadanQuestion} from './RamadanQuestion';
import {STRIP_OVERLAP, TodayHero} from './TodayHero';

interface DayHeaderProps extends Pick<
  HeroLinesProps,
  'slotState' | 'slotStart'
> {
  date: IsoDate;
  context: PlanContext;
  /** Undefined until the day is loaded. */
  prayerLog: DayRows['prayerLog'] | undefined;
  behind: boolean;
  onDate(date: IsoDate): void;
  onPrayer(prayer: Prayer): void;
}

/** All that stands above the first block. */
export function DayHeader({
  date,
  context,
  prayerLog,
  behind,
  slotState,
  slotStart,
  onDate,
  onPrayer,
}: DayHeaderProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useAppSelector(selectToday);
  const next = useAppSelector(state =>
    nextPrayer(context.almanac, selectNow(state)),
  );
  const calendarDate = useAppSelector(state =>
    dateAt(selectNow(state), format.timeZone),
  );
  const day = context.almanac(date);

  return (
    <>
      <TodayHero
        date={date}
        onDate={onDate}
        slotState={slotState}
        slotStart={slotStart}
      />
      <View style={styles.below}>
        <PrayerStrip
          day={day}
          outlined={next.date === date ? next.prayer : null}
          marks={
            prayerLog && perPrayer(prayer => markOf({prayerLog}, date, prayer))
          }
          onPress={onPrayer}
        />
        {date !== today && (
          <View style={styles.centred}>
            <Chip
              icon="calendar-today"
              look="action"
              label={t('today.backToToday')}
              onPress={() => onDate(today)}
            />
          </View>
        )}
        {/* These read more rows, so they wait until the day itself is there. */}
        {date === today && prayerLog && (
          <>
            <PlanChips behind={behind} />
            {calendarDate > today && (
              <Banner
                text={t('today.afterMidnight', {
                  day: format.date(today, 'dayName'),
                })}
                action={{
                  label: t('today.planComing', {
                    day: format.date(calendarDate, 'dayName'),
                  }),
                  onPress: () => onDate(calendarDate),
                }}
              />
            )}
            <RamadanQuestion day={day} />
            <OwnSheetBanner />
            <CalendarBanner />
            <LastNightsPlan today={today} />
            <ComingClashes today={today} context={context} onDate={onDate} />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  below: {
    gap: space.xs,
    marginTop: -STRIP_OVERLAP,
    paddingHorizontal: space.md,
  },
  centred: {alignItems: 'center'},
});
