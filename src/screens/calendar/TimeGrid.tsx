import {useRef, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Sheet} from '../../components/sheets/Sheet';
import {DAY_MINUTES, isCalculated} from '../../domain/calendar/calendarDays';
import {minuteOfDayAt} from '../../domain/time/zones';
import type {IsoDate} from '../../model/basics';
import {useFormat, useServices} from '../../queries/useStore';
import {COLUMN, space, themedStyles} from '../../theme';
import {DayAgenda} from './DayAgenda';
import {DayColumn} from './DayColumn';
import {DayHead} from './DayHead';
import {GUTTER, heightOf, type GridProps} from './grid';
import {HourGutter} from './HourGutter';

/** The minutes that show at first above the present, or else above Fajr. */
const LEAD = {now: 150, fajr: 30};

/** Days side by side, each from midnight to midnight. */
export function TimeGrid({days, today, projects}: GridProps) {
  const styles = useStyles();
  const format = useFormat();
  const {now} = useServices();
  const width =
    (Math.min(useWindowDimensions().width, COLUMN) - GUTTER) / days.length;
  const [listedDate, setListedDate] = useState<IsoDate | null>(null);
  const listed = days.find(day => day.date === listedDate);
  const scroller = useRef<ScrollView>(null);
  const named = days.find(day => day.date === today) ?? days[0];
  const lines = named?.lines ?? [];
  const fajr = lines.find(line => line.window.prayer === 'fajr')?.minute ?? 0;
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
        {days.map(day => (
          <DayHead
            key={day.date}
            day={day}
            isToday={day.date === today}
            marksCalculated={!days.every(isCalculated)}
            onPress={() => setListedDate(day.date)}
          />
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
              width={width}
              projects={projects}
              onAgenda={() => setListedDate(day.date)}
            />
          ))}
        </View>
      </ScrollView>
      {listed && (
        <Sheet
          scrolls={false}
          title={format.date(listed.date, 'full')}
          onClose={() => setListedDate(null)}>
          <DayAgenda fit day={listed} />
        </Sheet>
      )}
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
  grid: {
    height: heightOf(DAY_MINUTES),
    flexDirection: 'row',
    marginBottom: space.md,
  },
}));
