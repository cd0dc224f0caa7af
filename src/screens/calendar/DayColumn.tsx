import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {
  DAY_MINUTES,
  type CalendarDay,
} from '../../domain/calendar/calendarDays';
import {inLanes} from '../../domain/calendar/lanes';
import {minuteOfDayAt} from '../../domain/time/zones';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {selectNow} from '../../store/selectors';
import {themedStyles, usePalette} from '../../theme';
import {heightOf, type ProjectsById} from './grid';
import {TaskBlock} from './TaskBlock';

interface DayColumnProps {
  day: CalendarDay;
  isToday: boolean;
  wide: boolean;
  projects: ProjectsById;
}

/** A shorter task is drawn this long, so that it can be read and tapped. */
const SHORTEST_DRAWN = 15;
const HOURS = Array.from({length: 24}, (_, index) => (index + 1) * 60);

function across(minute: number) {
  const y = heightOf(minute);
  return {x1: 0, x2: '100%', y1: y, y2: y};
}

export function DayColumn({day, isToday, wide, projects}: DayColumnProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  const now = useAppSelector(state =>
    isToday ? minuteOfDayAt(selectNow(state), day.timeZone) : null,
  );
  const blocks = inLanes(
    day.blocks.map(block => {
      const start = Math.min(block.start, DAY_MINUTES - SHORTEST_DRAWN);
      return {
        ...block,
        start,
        end: Math.max(block.end, start + SHORTEST_DRAWN),
      };
    }),
  );
  const times = day.lines.map(
    ({prayer, adhan}) =>
      `${t(`prayer.${prayer}`)} ${format.time(adhan, day.timeZone)}`,
  );
  const date = format.date(day.date, 'full');

  return (
    <View
      role="group"
      aria-label={date}
      style={[styles.column, isToday && styles.today]}>
      <Svg width="100%" height={heightOf(DAY_MINUTES)}>
        {HOURS.map(hour => (
          <Line key={hour} {...across(hour)} stroke={palette.border} />
        ))}
      </Svg>
      {blocks.map(block => (
        <TaskBlock
          key={block.item.id}
          block={block}
          project={projects.get(block.item.view.task.projectId)}
          timeZone={day.timeZone}
          wide={wide}
        />
      ))}
      <View
        accessible
        role="img"
        aria-label={`${date}: ${times.join(', ')}`}
        style={[StyleSheet.absoluteFill, styles.over]}>
        <Svg width="100%" height={heightOf(DAY_MINUTES)}>
          {day.lines.map(({prayer, adhan, minute}) => (
            <Line
              key={adhan}
              testID={`line-${prayer}`}
              {...across(minute)}
              stroke={palette.accent}
              strokeWidth={2}
            />
          ))}
          {now !== null && (
            <Line
              {...across(now)}
              stroke={palette.error}
              strokeWidth={2}
              strokeDasharray="4 3"
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = themedStyles(color => ({
  column: {flex: 1, borderLeftWidth: 1, borderLeftColor: color.border},
  over: {pointerEvents: 'none'},
  today: {backgroundColor: color.tint},
}));
