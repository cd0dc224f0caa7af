import {View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {
  DAY_MINUTES,
  type CalendarDay,
} from '../../domain/calendar/calendarDays';
import {inLanes} from '../../domain/calendar/lanes';
import {minuteOfDayAt} from '../../domain/time/zones';
import {usePrayerName} from '../../hooks/usePrayerName';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {selectNow} from '../../store/selectors';
import {themedStyles, usePalette} from '../../theme';
import {heightOf, type ProjectsById} from './grid';
import {ItemBlock, OverflowBlock} from './ItemBlock';

interface DayColumnProps {
  day: CalendarDay;
  isToday: boolean;
  width: number;
  projects: ProjectsById;
  onAgenda(): void;
}

/** A shorter task is drawn this long, so that it can be read and tapped. */
const SHORTEST_DRAWN = 15;
const NARROWEST_LANE = 32;
const HOURS = Array.from({length: 24}, (_, index) => (index + 1) * 60);

function across(minute: number) {
  const y = heightOf(minute);
  return {x1: 0, x2: '100%', y1: y, y2: y};
}

function NowLine({timeZone}: {timeZone: string}) {
  const styles = useStyles();
  const minute = useAppSelector(state =>
    minuteOfDayAt(selectNow(state), timeZone),
  );
  return <View style={[styles.now, {top: heightOf(minute) - 1}]} />;
}

/** The lines lie under the blocks, so that none strikes through a title. */
export function DayColumn({
  day,
  isToday,
  width,
  projects,
  onAgenda,
}: DayColumnProps) {
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  const prayerName = usePrayerName();
  const {placed, overflows} = inLanes(
    day.blocks.map(block => {
      const start = Math.min(block.start, DAY_MINUTES - SHORTEST_DRAWN);
      return {
        ...block,
        start,
        end: Math.max(block.end, start + SHORTEST_DRAWN),
      };
    }),
    Math.max(2, Math.floor(width / NARROWEST_LANE)),
  );
  const times = day.lines.map(
    ({window}) =>
      `${prayerName(window)} ${format.time(window.adhan, day.timeZone)}`,
  );
  const date = format.date(day.date, 'full');

  return (
    <View
      role="group"
      aria-label={date}
      style={[styles.column, isToday && styles.today]}>
      <View accessible role="img" aria-label={`${date}: ${times.join(', ')}`}>
        <Svg width="100%" height={heightOf(DAY_MINUTES)}>
          <Path
            d={HOURS.map(hour => `M0 ${heightOf(hour)}h${width}`).join('')}
            stroke={palette.border}
          />
          {day.lines.map(({window, slot, minute}) => (
            <Line
              key={window.adhan}
              testID={`line-${window.prayer}`}
              {...across(minute)}
              stroke={slot.state === 'noTime' ? palette.error : palette.accent}
              strokeWidth={slot.state === 'noTime' ? 6 : 2}
            />
          ))}
        </Svg>
      </View>
      {isToday && <NowLine timeZone={day.timeZone} />}
      <View style={styles.blocks}>
        {placed.map(block => (
          <ItemBlock
            key={block.item.id}
            block={block}
            project={
              block.item.kind === 'task'
                ? projects.get(block.item.view.task.projectId)
                : undefined
            }
            timeZone={day.timeZone}
            columnWidth={width - INSET}
            onAgenda={onAgenda}
          />
        ))}
        {overflows.map(overflow => (
          <OverflowBlock
            key={overflow.start}
            overflow={overflow}
            onAgenda={onAgenda}
          />
        ))}
      </View>
    </View>
  );
}

/** Lets a prayer's line show beside the block that covers it. */
const INSET = 3;

const useStyles = themedStyles(color => ({
  column: {flex: 1, borderLeftWidth: 1, borderLeftColor: color.border},
  today: {backgroundColor: color.tint},
  blocks: {position: 'absolute', top: 0, bottom: 0, left: INSET, right: 0},
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: color.heading,
  },
}));
