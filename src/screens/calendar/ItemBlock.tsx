import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Icon} from '../../components/basics/Icon';
import {Touch} from '../../components/basics/Touch';
import type {CalendarBlock} from '../../domain/calendar/calendarDays';
import type {Lane, Overflow} from '../../domain/calendar/lanes';
import {withSoftHyphens} from '../../domain/syllables';
import type {Span} from '../../domain/schedule/spans';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useClashWords} from '../../hooks/useTaskRows';
import {useTranslation} from '../../i18n/useTranslation';
import type {Project} from '../../model/project';
import {useFormat} from '../../queries/useStore';
import {NO_PROJECT_COLOR, TOUCH, radius, sora, usePalette} from '../../theme';
import {heightOf, percent} from './grid';
import {inkOn} from './ink';

interface ItemBlockProps {
  block: CalendarBlock & Lane;
  project: Project | undefined;
  timeZone: string;
  columnWidth: number;
  onAgenda(): void;
}

const LINE = 13;
const LETTER_WIDTH = 6.4;
/** From this width on, a block has room for its time as well. */
const ROOMY = 70;
const NARROW = 40;
const SMALL_TEXT = {allowFontScaling: false, variant: 'caption'} as const;

const placeOf = ({start, lane, lanes}: Span & Lane) => [
  styles.place,
  {
    top: heightOf(start),
    left: percent(lane / lanes),
    width: percent(1 / lanes),
  },
];

/** A task in its project's colour, or an event of the work calendar. */
export function ItemBlock({
  block,
  project,
  timeZone,
  columnWidth,
  onAgenda,
}: ItemBlockProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const navigation = useAppNavigation();
  const clashWords = useClashWords();
  const {item, start, end, lanes} = block;
  const isEvent = item.kind === 'event';
  const done = !isEvent && item.view.task.status === 'done';
  const grave = item.noTimeFor.length > 0 && !done;
  const ground = isEvent
    ? palette.appointment
    : (project?.color ?? NO_PROJECT_COLOR);
  const color = isEvent ? palette.heading : inkOn(ground);
  const width = columnWidth / lanes;
  const height = heightOf(end - start) - 1;
  // A narrow block reads downwards, like the spine of a book.
  const turned = width < NARROW && height > width;
  const [along, across] = turned ? [height, width] : [width, height];
  const lines = Math.max(1, Math.floor((across - 2) / LINE));
  const showsTime = along >= ROOMY && lines > 2;
  const spine = {
    position: 'absolute',
    width: height - 4,
    height: width - 2,
    left: (width - height) / 2 + 1,
    top: (height - width) / 2 + 1,
    justifyContent: 'center',
    transform: [{rotate: '90deg'}],
  } as const;
  const [from, to] = [item.start, item.end].map(at =>
    format.time(at, timeZone),
  );
  const spoken = [
    item.title,
    `${from}–${to}`,
    isEvent ? t('today.workCalendar') : project?.name,
    done && t('search.status.done'),
    grave && clashWords(item)[0],
  ];

  return (
    <View style={placeOf(block)}>
      <Touch
        aria-label={spoken.filter(Boolean).join(', ')}
        hitSlop={{bottom: Math.max(0, TOUCH - height)}}
        onPress={
          isEvent
            ? onAgenda
            : () => navigation.navigate('TaskEditor', {taskId: item.id})
        }
        style={[
          styles.block,
          {height, backgroundColor: ground},
          isEvent && [styles.outlined, {borderColor: palette.outline}],
        ]}>
        <View style={turned && spine}>
          <AppText
            {...SMALL_TEXT}
            android_hyphenationFrequency="normal"
            numberOfLines={showsTime ? lines - 1 : lines}
            style={[styles.text, styles.title, {color}]}>
            {(done || grave) && (
              <Icon
                name={done ? 'check-bold' : 'alert-circle'}
                size={10}
                color={color}
              />
            )}
            {withSoftHyphens(
              item.title,
              Math.floor((along - 6) / LETTER_WIDTH),
            )}
          </AppText>
          {showsTime && (
            <AppText
              {...SMALL_TEXT}
              numberOfLines={1}
              style={[styles.text, {color}]}>
              {from}
            </AppText>
          )}
        </View>
      </Touch>
    </View>
  );
}

interface OverflowBlockProps {
  overflow: Overflow;
  onAgenda(): void;
}

/** Stands for all that does not fit beside the others, and lists the day. */
export function OverflowBlock({overflow, onAgenda}: OverflowBlockProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {start, end, count} = overflow;
  return (
    <View style={placeOf(overflow)}>
      <Touch
        aria-label={t('calendar.more', {count})}
        onPress={onAgenda}
        style={[
          styles.block,
          styles.outlined,
          {
            height: heightOf(end - start) - 1,
            backgroundColor: palette.sunken,
            borderColor: palette.outline,
          },
        ]}>
        <AppText
          {...SMALL_TEXT}
          numberOfLines={1}
          tone="heading"
          style={styles.text}>
          +{count}
        </AppText>
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {position: 'absolute', paddingRight: 1},
  block: {
    minWidth: 0,
    minHeight: 0,
    justifyContent: 'flex-start',
    overflow: 'hidden',
    paddingTop: 2,
    paddingLeft: 2,
    borderRadius: radius.xs,
  },
  outlined: {borderWidth: 1, paddingTop: 1, paddingLeft: 1},
  text: {fontSize: 10.5, lineHeight: LINE, letterSpacing: -0.2},
  title: {fontFamily: sora.medium},
});
