import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Touch} from '../../components/basics/Touch';
import {DAY_MINUTES} from '../../domain/calendar/calendarDays';
import {minuteOfDayAt} from '../../domain/time/zones';
import {useFormat, useServices} from '../../queries/useStore';
import {space, themedStyles} from '../../theme';
import {DayColumn} from './DayColumn';
import {DayNumber} from './DayNumber';
import {GUTTER, heightOf, type GridProps} from './grid';
import {HourGutter} from './HourGutter';

/** The minutes that show at first above the present, or else above Fajr. */
const LEAD = {now: 150, fajr: 30};

/** Days side by side, each from midnight to midnight. */
export function TimeGrid({days, today, projects, onDate}: GridProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const {now} = useServices();
  const scroller = useRef<ScrollView>(null);
  const named = days.find(day => day.date === today) ?? days[0];
  const lines = named?.lines ?? [];
  const fajr = lines.find(line => line.prayer === 'fajr')?.minute ?? 0;
  const scrolled = useRef(false);

  function scrollOnce() {
    if (!scrolled.current) {
      scrolled.current = true;
      const top =
        named?.date === today
          ? minuteOfDayAt(now(), named.timeZone) - LEAD.now
          : fajr - LEAD.fajr;
      const y = heightOf(Math.max(0, top));
      scroller.current?.scrollTo({y, animated: false});
    }
  }

  return (
    <>
      <View style={styles.heads}>
        {days.map(({date}) => (
          <Touch
            key={date}
            aria-label={t('calendar.showFrom', {
              date: format.date(date, 'full'),
            })}
            onPress={() => onDate(date)}
            style={styles.head}>
            <AppText
              variant="caption"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {format.date(date, 'dayShort')}
            </AppText>
            <DayNumber date={date} isToday={date === today} />
          </Touch>
        ))}
      </View>
      <ScrollView ref={scroller} onContentSizeChange={scrollOnce}>
        <View style={styles.grid}>
          <HourGutter lines={lines} timeZone={named?.timeZone} />
          {days.map(day => (
            <DayColumn
              key={day.date}
              day={day}
              isToday={day.date === today}
              wide={days.length <= 3}
              projects={projects}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(color => ({
  heads: {
    flexDirection: 'row',
    paddingLeft: GUTTER,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: color.outline,
  },
  head: {flex: 1, minWidth: 0, alignItems: 'center'},
  grid: {
    height: heightOf(DAY_MINUTES),
    flexDirection: 'row',
    marginBottom: space.md,
  },
}));
