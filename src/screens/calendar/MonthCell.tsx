import {useTranslation} from 'react-i18next';
import Svg, {Line, Rect} from 'react-native-svg';
import {Touch} from '../../components/basics/Touch';
import {
  DAY_MINUTES,
  tasksOn,
  type CalendarDay,
} from '../../domain/calendar/calendarDays';
import {useFormat} from '../../queries/useStore';
import {NO_PROJECT_COLOR, radius, themedStyles, usePalette} from '../../theme';
import {DayNumber} from './DayNumber';
import type {ProjectsById} from './grid';

interface MonthCellProps {
  day: CalendarDay;
  isToday: boolean;
  chosen: boolean;
  /** In the month before or after. */
  outside: boolean;
  projects: ProjectsById;
  onPress(): void;
}

const HEIGHT = 44;
const THINNEST = 2.5;

const yOf = (minute: number) => (minute / DAY_MINUTES) * (HEIGHT - THINNEST);

/** A day in small, from midnight down: a mark a prayer and a bar a task. */
export function MonthCell({
  day,
  isToday,
  chosen,
  outside,
  projects,
  onPress,
}: MonthCellProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  const tasks = t('calendar.tasks', {count: tasksOn(day).length});
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={`${format.date(day.date, 'full')}, ${tasks}`}
      onPress={onPress}
      style={[styles.cell, !outside && styles.inside, chosen && styles.chosen]}>
      <DayNumber date={day.date} isToday={isToday} quiet={outside} />
      <Svg width="100%" height={HEIGHT} opacity={outside ? 0.4 : 1}>
        {day.lines.map(({prayer, adhan, minute}) => (
          <Line
            key={adhan}
            testID={`mark-${prayer}`}
            x1="6%"
            x2="20%"
            y1={yOf(minute)}
            y2={yOf(minute)}
            stroke={palette.accent}
            strokeWidth={1.5}
          />
        ))}
        {day.blocks.map(({item, start, end}) => (
          <Rect
            key={item.id}
            x="27%"
            width="65%"
            y={yOf(start)}
            height={Math.max(THINNEST, yOf(end - start))}
            rx={1}
            fill={
              projects.get(item.view.task.projectId)?.color ?? NO_PROJECT_COLOR
            }
          />
        ))}
      </Svg>
    </Touch>
  );
}

const useStyles = themedStyles(color => ({
  cell: {
    minWidth: 0,
    margin: 1,
    paddingTop: 1,
    borderWidth: 1,
    borderColor: color.clear,
    borderRadius: radius.sm,
  },
  inside: {borderColor: color.border, backgroundColor: color.surface},
  chosen: {borderColor: color.primary, backgroundColor: color.tint},
}));
