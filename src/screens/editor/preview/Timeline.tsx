import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {followingPrayer} from '../../../domain/prayer/prayerDay';
import {itemsOf} from '../../../domain/schedule/layOutDay';
import {lengthOf, overlapOf, type Span} from '../../../domain/schedule/spans';
import type {Preview} from '../../../domain/tasks/preview';
import {movedBy, resizedBy, stretchFor} from '../../../domain/tasks/timeline';
import {MINUTE} from '../../../domain/time/dates';
import {useFormat} from '../../../queries/useStore';
import type {Instant} from '../../../model/basics';
import type {Task} from '../../../model/task';
import {
  ON_PROJECT,
  TOUCH,
  lightPalette,
  radius,
  space,
  themedStyles,
} from '../../../theme';
import type {ChangeFields} from '../useEditorState';

interface TimelineProps {
  task: Task;
  outlook: Preview;
  now: Instant;
  color?: string;
  onChange: ChangeFields;
}

/** How far a finger must go sideways before a drag begins. */
const SLOP = 4;
/** The part of the bar's end that resizes, besides a thumb's width past it. */
const GRIP = 22;

/** The window with the prayer, the other tasks, and this one to drag. */
export function Timeline({
  task,
  outlook: {item, layout},
  now,
  color = lightPalette.primary,
  onChange,
}: TimelineProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {timeZone} = layout.day;
  const {window, kept} = layout.blocks[item.prayer];
  const width = useRef(0);
  const dragTo = useRef<((distance: number) => void) | null>(null);
  // The scale holds still during a drag, or the bar would slip under the finger.
  const [held, setHeld] = useState<Span | null>(null);
  const stretch = held ?? stretchFor(window, item);
  const share = (instant: Instant) =>
    Math.max(0, Math.min(1, (instant - stretch.start) / lengthOf(stretch)));

  function grab(x: number) {
    const [from, to] = [
      share(item.start) * width.current,
      share(item.end) * width.current,
    ];
    const resizes = x > to - Math.min(GRIP, (to - from) / 3) && x < to + TOUCH;
    let last = '';
    dragTo.current = at => {
      const minutes = (((at - x) / width.current) * lengthOf(stretch)) / MINUTE;
      const change = resizes
        ? resizedBy(task, minutes)
        : movedBy(task, window, item, minutes, timeZone);
      if (JSON.stringify(change) !== last) {
        last = JSON.stringify(change);
        onChange(change);
      }
    };
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-3 * SLOP, 3 * SLOP],
    onBegin: event => grab(event.x),
    onActivate: () => setHeld(stretch),
    onUpdate: event => dragTo.current?.(event.x),
    onFinalize: () => setHeld(null),
  });

  const over = ({start, end}: Span) =>
    ({
      left: `${share(start) * 100}%`,
      right: `${100 - share(end) * 100}%`,
    }) as const;
  const lineAt = (instant: Instant) =>
    ({left: `${share(instant) * 100}%`}) as const;
  const isInside = (instant: Instant) =>
    instant > stretch.start && instant < stretch.end;
  const others = itemsOf(layout).filter(
    each => each !== item && overlapOf(each, stretch) > 0,
  );
  const time = (instant: Instant) => format.time(instant, timeZone);
  const prayer = t(`prayer.${window.prayer}`);

  return (
    <View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('preview.timeline', {
            prayer,
            from: time(window.adhan),
            to: time(window.end),
            others: others.length,
          })}
          onLayout={event => (width.current = event.nativeEvent.layout.width)}
          style={styles.track}>
          {overlapOf(kept, stretch) > 0 && (
            <View style={[styles.bar, styles.prayer, over(kept)]}>
              <Icon name="mosque" size={14} tone="primary" />
            </View>
          )}
          {others.map(other => (
            <View
              key={other.id}
              style={[styles.bar, styles.other, over(other)]}
            />
          ))}
          <View
            style={[
              styles.bar,
              styles.own,
              over(item),
              {backgroundColor: color},
            ]}
          />
          {item.overrunMin > 0 && (
            <View
              style={[
                styles.bar,
                styles.own,
                styles.overrun,
                over({start: Math.max(item.start, window.end), end: item.end}),
              ]}
            />
          )}
          <View style={[styles.grip, lineAt(item.end)]} />
          {isInside(window.end) && (
            <View style={[styles.line, lineAt(window.end)]} />
          )}
          {isInside(now) && <View style={[styles.now, lineAt(now)]} />}
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.ends}>
        <AppText variant="caption" tone="muted">
          {stretch.start === window.adhan
            ? `${prayer} ${time(window.adhan)}`
            : time(stretch.start)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {stretch.end >= window.end
            ? `${t(`prayer.${followingPrayer(window.prayer)}`)} ${time(window.end)}`
            : time(stretch.end)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(color => ({
  track: {
    height: TOUCH,
    borderRadius: radius.sm,
    backgroundColor: color.sunken,
    cursor: 'pointer',
  },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
  prayer: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.sage,
  },
  other: {
    borderWidth: 1,
    borderColor: color.sunken,
    backgroundColor: color.outline,
  },
  own: {top: 6, bottom: 6, minWidth: 6},
  overrun: {
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
    backgroundColor: color.warningFill,
  },
  grip: {
    position: 'absolute',
    top: 14,
    bottom: 14,
    width: 3,
    marginLeft: -7,
    borderRadius: 2,
    backgroundColor: ON_PROJECT,
    pointerEvents: 'none',
  },
  line: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: 2,
    backgroundColor: color.heading,
    pointerEvents: 'none',
  },
  now: {
    position: 'absolute',
    bottom: -3,
    width: 6,
    height: 6,
    marginLeft: -3,
    borderRadius: 3,
    backgroundColor: color.heading,
    pointerEvents: 'none',
  },
  ends: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: space.xs,
  },
}));
