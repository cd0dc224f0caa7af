import {View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {Touch} from '../../components/basics/Touch';
import {
  DAY_MINUTES,
  taskCountOf,
  type CalendarDay,
} from '../../domain/calendar/calendarDays';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import {NO_PROJECT_COLOR, radius, themedStyles, usePalette} from '../../theme';
import {DayMarks} from './DayMarks';
import {DayNumber} from './DayNumber';
import type {ProjectsById} from './grid';
import {useDayNotes} from './useDayNotes';

interface MonthCellProps {
  day: CalendarDay;
  isToday: boolean;
  chosen: boolean;
  /** In the month before or after. */
  outside: boolean;
  marksCalculated: boolean;
  projects: ProjectsById;
  onPress(): void;
}

const HEIGHT = 44;
const THINNEST = 2.5;

const yOf = (minute: number) => (minute / DAY_MINUTES) * (HEIGHT - THINNEST);

/** One path for each colour, however many tasks the day has. */
function barsByColor(
  {blocks}: CalendarDay,
  projects: ProjectsById,
  eventColor: string,
) {
  const paths = new Map<string, Set<string>>();
  for (const {item, start, end} of blocks) {
    const color =
      item.kind === 'event'
        ? eventColor
        : (projects.get(item.view.task.projectId)?.color ?? NO_PROJECT_COLOR);
    const height = Math.max(THINNEST, Math.round(yOf(end - start)));
    const bar = `M27 ${yOf(start).toFixed(1)}h65v${height}h-65z`;
    paths.set(color, (paths.get(color) ?? new Set<string>()).add(bar));
  }
  return paths;
}

/** A day in small, from midnight down: a mark a prayer and a bar a task. */
export function MonthCell({
  day,
  isToday,
  chosen,
  outside,
  marksCalculated,
  projects,
  onPress,
}: MonthCellProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  const notesOf = useDayNotes();
  const tasks = t('calendar.tasks', {count: taskCountOf(day)});
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={[format.date(day.date, 'full'), tasks, ...notesOf(day)].join(
        ', ',
      )}
      onPress={onPress}
      style={[styles.cell, !outside && styles.inside, chosen && styles.chosen]}>
      <DayNumber date={day.date} isToday={isToday} quiet={outside} />
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 100 ${HEIGHT}`}
        preserveAspectRatio="none"
        opacity={outside ? 0.4 : 1}>
        {day.lines.map(({window: {prayer, adhan}, slot, minute}) => (
          <Line
            key={adhan}
            testID={`mark-${prayer}`}
            x1="6%"
            x2="20%"
            y1={yOf(minute)}
            y2={yOf(minute)}
            stroke={slot.state === 'noTime' ? palette.error : palette.accent}
            strokeWidth={1.5}
          />
        ))}
        {[...barsByColor(day, projects, palette.outline)].map(
          ([color, bars]) => (
            <Path key={color} d={[...bars].join('')} fill={color} />
          ),
        )}
      </Svg>
      <View style={styles.marks}>
        <DayMarks day={day} marksCalculated={marksCalculated} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(color => ({
  cell: {
    minWidth: 0,
    marginVertical: 1,
    paddingTop: 1,
    borderWidth: 1,
    borderColor: color.clear,
    borderRadius: radius.sm,
  },
  marks: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderRadius: radius.xs,
    backgroundColor: color.surface,
  },
  inside: {borderColor: color.border, backgroundColor: color.surface},
  chosen: {borderColor: color.primary, backgroundColor: color.tint},
}));
