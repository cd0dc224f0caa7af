import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Icon, type Glyph} from '../../components/basics/Icon';
import {
  isCalculated,
  withoutTime,
  type CalendarDay,
} from '../../domain/calendar/calendarDays';
import {useTranslation} from '../../i18n/useTranslation';
import {space, type Tone} from '../../theme';

interface DayMarksProps {
  day: CalendarDay;
  /** False if every day shown is calculated, which the legend says once. */
  marksCalculated: boolean;
}

interface Mark {
  key: 'noTime' | 'noRoom' | 'allDay' | 'calculated';
  icon: Glyph;
  tone: Tone;
  isOn(day: CalendarDay): boolean;
}

const MARKS: Mark[] = [
  {
    key: 'noTime',
    icon: 'alert-circle',
    tone: 'error',
    isOn: day => withoutTime(day).length > 0,
  },
  {
    key: 'noRoom',
    icon: 'tray-full',
    tone: 'warning',
    isOn: day => day.noRoom.length > 0,
  },
  {
    key: 'allDay',
    icon: 'calendar-blank',
    tone: 'heading',
    isOn: day => day.allDay.length > 0,
  },
  {
    key: 'calculated',
    icon: 'calculator-variant-outline',
    tone: 'muted',
    isOn: isCalculated,
  },
];

/** Signs for what a day has besides its blocks. */
export function DayMarks({day, marksCalculated}: DayMarksProps) {
  return MARKS.filter(
    ({key, isOn}) => isOn(day) && (key !== 'calculated' || marksCalculated),
  ).map(({key, icon, tone}) => (
    <Icon key={key} name={icon} size={13} tone={tone} />
  ));
}

/** Names the signs that these days have. */
export function Legend({days}: {days: CalendarDay[]}) {
  const {t} = useTranslation();
  const unavailable = days.some(day => day.source === 'unavailable');
  return (
    <View style={styles.legend}>
      {MARKS.filter(({isOn}) => days.some(isOn)).map(({key, icon, tone}) => (
        <AppText
          key={key}
          variant="caption"
          tone={key === 'noTime' ? 'error' : 'muted'}
          maxFontSizeMultiplier={1.3}>
          <Icon name={icon} size={13} tone={tone} />{' '}
          {key === 'calculated' && unavailable
            ? t('source.unavailable')
            : t(`calendar.legend.${key}`)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.ms,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
});
