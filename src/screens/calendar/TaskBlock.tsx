import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Icon} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import type {CalendarBlock} from '../../domain/calendar/calendarDays';
import type {Lane} from '../../domain/calendar/lanes';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFormat} from '../../queries/useStore';
import type {Project} from '../../model/project';
import {NO_PROJECT_COLOR, ON_PROJECT, TOUCH, radius, sora} from '../../theme';
import {heightOf, percent} from './grid';

interface TaskBlockProps {
  block: CalendarBlock & Lane;
  project: Project | undefined;
  timeZone: string;
  /** Whether its column has room for more than a word. */
  wide: boolean;
}

const LINE = 14;

export function TaskBlock({block, project, timeZone, wide}: TaskBlockProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {item, start, end, lane, lanes} = block;
  const done = item.view.task.status === 'done';
  const height = heightOf(end - start) - 1;
  const lines = Math.max(1, Math.floor((height - 1) / LINE));
  const roomy = wide && lanes === 1;
  const [from, to] = [item.start, item.end].map(at =>
    format.time(at, timeZone),
  );
  const spoken = [
    item.title,
    `${from}–${to}`,
    project?.name,
    done && t('search.status.done'),
  ];
  const text = {allowFontScaling: false, variant: 'caption'} as const;

  return (
    <View
      style={[
        styles.place,
        {
          top: heightOf(start),
          left: percent(lane / lanes),
          width: percent(1 / lanes),
        },
      ]}>
      <Touch
        aria-label={spoken.filter(Boolean).join(', ')}
        hitSlop={{bottom: Math.max(0, TOUCH - height)}}
        onPress={() => navigation.navigate('TaskEditor', {taskId: item.id})}
        style={[
          styles.block,
          {height, backgroundColor: project?.color ?? NO_PROJECT_COLOR},
        ]}>
        <AppText
          {...text}
          numberOfLines={roomy ? Math.max(1, lines - 1) : undefined}
          style={[
            styles.text,
            styles.title,
            !roomy && [styles.cut, {maxHeight: lines * LINE}],
          ]}>
          {done && <Icon name="check-bold" size={11} color={ON_PROJECT} />}
          {item.title}
        </AppText>
        {roomy && lines > 1 && (
          <AppText {...text} numberOfLines={1} style={styles.text}>
            {from}
          </AppText>
        )}
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {position: 'absolute', paddingHorizontal: 1},
  block: {
    minWidth: 0,
    minHeight: 0,
    justifyContent: 'flex-start',
    overflow: 'hidden',
    paddingTop: 1,
    paddingLeft: 3,
    borderRadius: radius.xs,
  },
  text: {fontSize: 11, lineHeight: LINE, color: ON_PROJECT},
  title: {fontFamily: sora.medium},
  // Words keep whole lines and run off the edge, rather than break anywhere.
  cut: {minWidth: 72, overflow: 'hidden'},
});
