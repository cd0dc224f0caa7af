import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Chip} from '../../components/forms/Chip';
import {Pending} from '../../components/layout/Pending';
import {PrayerStrip} from '../../components/prayer/PrayerStrip';
import {nextPrayer} from '../../domain/prayer/prayerDay';
import {itemsOf} from '../../domain/schedule/layOutDay';
import {
  markOf,
  planDay,
  type PlanContext,
} from '../../domain/schedule/planDays';
import {dateAt} from '../../domain/time/zones';
import {useRowsAround} from '../../queries/day';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {perPrayer, type IsoDate} from '../../model/basics';
import {selectNow, selectToday} from '../../store/selectors';
import {space} from '../../theme';
import {CarriedOver} from './CarriedOver';
import {DayBlocks} from './DayBlocks';
import {DayEnd} from './DayEnd';
import {TaskOptions} from './TaskOptions';
import {STRIP_OVERLAP} from './TodayHero';
import {useRunningBlockInSight, type BlockScrolling} from './useBlockScrolling';

interface DayPlanProps {
  date: IsoDate;
  context: PlanContext;
  onDate(date: IsoDate): void;
  scrolling: BlockScrolling;
}

export function DayPlan({date, context, onDate, scrolling}: DayPlanProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const live = useRowsAround(date);
  const rows = live.data;
  const layout = useMemo(
    () => rows && planDay(rows, date, context),
    [rows, date, context],
  );
  const [optionsFor, setOptionsFor] = useState<string | null>(null);
  useRunningBlockInSight(scrolling, live.current && date === today);

  const day = context.almanac(date);
  const next = nextPrayer(context.almanac, now);
  const calendarDate = dateAt(now, format.timeZone);
  const items = layout ? [...layout.beforeFajr, ...itemsOf(layout)] : [];
  const chosen = items.find(item => item.id === optionsFor);

  return (
    <View style={styles.plan}>
      <PrayerStrip
        day={day}
        outlined={next.date === date ? next.prayer : null}
        marks={rows && perPrayer(prayer => markOf(rows, date, prayer))}
        onPress={scrolling.showBlock}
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
      {date === today && calendarDate > today && (
        <Banner
          text={t('today.afterMidnight', {day: format.date(today, 'dayName')})}
          action={{
            label: t('today.planComing', {
              day: format.date(calendarDate, 'dayName'),
            }),
            onPress: () => onDate(calendarDate),
          }}
        />
      )}
      {date === today && (
        <CarriedOver today={today} since={day.windows.fajr.adhan} />
      )}
      <Pending live={live} />
      {layout && rows && (
        <DayBlocks
          layout={layout}
          rows={rows}
          onOptions={setOptionsFor}
          blockRefs={scrolling.blocks}
        />
      )}
      {live.current && items.length === 0 && date >= today && (
        <AppText variant="small" tone="muted" style={styles.hint}>
          {t('today.firstTask')}
        </AppText>
      )}
      {layout && <DayEnd day={day} />}
      {chosen?.kind === 'task' && rows && (
        <TaskOptions
          item={chosen}
          rules={rows.task}
          day={day}
          onClose={() => setOptionsFor(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: {gap: space.ms, marginTop: -STRIP_OVERLAP, paddingHorizontal: space.md},
  centred: {alignItems: 'center'},
  hint: {marginTop: space.sm, textAlign: 'center'},
});
