import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Touch} from '../../components/basics/Touch';
import type {CalendarDay} from '../../domain/calendar/calendarDays';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import {DayMarks} from './DayMarks';
import {DayNumber} from './DayNumber';
import {useDayNotes} from './useDayNotes';

interface DayHeadProps {
  day: CalendarDay;
  isToday: boolean;
  marksCalculated: boolean;
  onPress(): void;
}

export function DayHead({
  day,
  isToday,
  marksCalculated,
  onPress,
}: DayHeadProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const notesOf = useDayNotes();
  const label = t('calendar.list', {date: format.date(day.date, 'full')});
  return (
    <Touch
      aria-label={[label, ...notesOf(day)].join(', ')}
      onPress={onPress}
      style={styles.head}>
      <AppText
        variant="caption"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {format.date(day.date, 'dayShort')}
      </AppText>
      <DayNumber date={day.date} isToday={isToday} />
      <View style={styles.marks}>
        <DayMarks day={day} marksCalculated={marksCalculated} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  head: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  marks: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
