import {useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import type {Span} from '../../../domain/schedule/spans';
import {
  axisOf,
  sceneOf,
  shareOf,
  type AxisMark,
} from '../../../domain/tasks/timeline';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import type {Instant} from '../../../model/basics';
import {useFormat} from '../../../queries/useStore';
import {
  COLUMN,
  ON_PROJECT,
  TOUCH,
  lightPalette,
  radius,
  space,
  themedStyles,
  typeScale,
} from '../../../theme';
import type {FieldProps} from '../form/useField';
import {useBarDrag} from './useBarDrag';
import type {Planned} from './usePlanned';

interface TimelineProps extends FieldProps {
  planned: Planned;
  color?: string;
}

/** The screen's and the card's margins, on both sides. */
const MARGINS = 2 * (space.md + space.ms);
const AXIS_LABEL_WIDTH = 92;
const WIDTH_FOR_ICON = 16;
const WIDTH_FOR_NAME = 36;
const WIDTH_FOR_OWN_NAME = 76;
const BAR_TEXT = {numberOfLines: 1, maxFontSizeMultiplier: 1.2};

/** The window with sleep, the prayer, the other tasks, and this one to drag. */
export function Timeline({
  form,
  planned,
  color = lightPalette.primary,
}: TimelineProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const prayerName = usePrayerName();
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(screen.width, COLUMN) - MARGINS);
  const {pan, stretch} = useBarDrag(form, planned, width);
  const {outlook, around} = planned;
  const {item, block, layout} = outlook;
  const {sleep, slots, others, covers} = sceneOf(outlook, stretch);
  // The task takes the lower half where it would hide something.
  const behind = [styles.bar, covers && styles.upper];
  const scale = Math.min(screen.fontScale, BAR_TEXT.maxFontSizeMultiplier);
  const marks = axisOf(
    outlook,
    stretch,
    Math.min(0.5, (AXIS_LABEL_WIDTH * scale) / width),
  );

  const percent = (instant: Instant) => shareOf(stretch, instant) * 100;
  const at = (instant: Instant) => ({left: `${percent(instant)}%`}) as const;
  const over = ({start, end}: Span) =>
    ({...at(start), right: `${100 - percent(end)}%`}) as const;
  const widthOf = ({start, end}: Span) =>
    ((percent(end) - percent(start)) * width) / 100;
  const isInside = (instant: Instant) =>
    instant > stretch.start && instant < stretch.end;
  const time = (instant: Instant) => format.time(instant, layout.day.timeZone);
  const labelOf = ({prayer, at: instant}: AxisMark) =>
    prayer
      ? `${prayerName(layout.day.windows[prayer])} ${time(instant)}`
      : time(instant);
  const clashes = item && (item.overlap !== null || item.overrunMin > 0);
  const fill = item?.noTimeFor.length
    ? lightPalette.error
    : clashes
      ? lightPalette.warning
      : color;

  return (
    <View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('preview.timeline', {
            prayer: prayerName(block.window),
            from: time(stretch.start),
            to: time(stretch.end),
            others: others.length,
          })}
          onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
          style={styles.track}>
          {sleep.map(span => (
            <View key={span.start} style={[behind, styles.sleep, over(span)]}>
              {widthOf(span) >= WIDTH_FOR_ICON && (
                <Icon name="bed-outline" size={14} tone="muted" />
              )}
              {widthOf(span) >= WIDTH_FOR_OWN_NAME && (
                <AppText {...BAR_TEXT} variant="caption" tone="muted">
                  {t('preview.sleep')}
                </AppText>
              )}
            </View>
          ))}
          {others.map(other => (
            <View key={other.id} style={[behind, styles.other, over(other)]}>
              {widthOf(other) >= WIDTH_FOR_NAME && (
                <AppText {...BAR_TEXT} variant="caption" style={styles.name}>
                  {other.title}
                </AppText>
              )}
            </View>
          ))}
          {slots.map(slot => (
            <View key={slot.start} style={[behind, styles.prayer, over(slot)]}>
              {widthOf(slot) >= WIDTH_FOR_ICON && (
                <Icon name="mosque" size={14} tone="primary" />
              )}
            </View>
          ))}
          {marks
            .filter(mark => isInside(mark.at))
            .map(mark => (
              <View key={mark.at} style={[styles.line, at(mark.at)]} />
            ))}
          {item && (
            <View
              style={[
                styles.bar,
                styles.own,
                covers && styles.lower,
                over(item),
                {backgroundColor: fill},
              ]}>
              {widthOf(item) >= WIDTH_FOR_OWN_NAME && (
                <AppText
                  {...BAR_TEXT}
                  variant="captionStrong"
                  style={styles.ownName}>
                  {t('preview.thisTask')}
                </AppText>
              )}
              <View style={styles.grip} />
            </View>
          )}
          {isInside(around.now) && (
            <View style={[styles.now, at(around.now)]} />
          )}
        </View>
      </GestureDetector>
      <View
        aria-hidden
        style={[styles.axis, {height: typeScale.caption.lineHeight * scale}]}>
        {marks
          .filter(mark => mark.labelled)
          .map(mark => (
            <View key={mark.at} style={styles.labelRow}>
              <View style={{flexGrow: percent(mark.at)}} />
              <AppText {...BAR_TEXT} variant="caption" tone="muted">
                {labelOf(mark)}
              </AppText>
              <View style={{flexGrow: 100 - percent(mark.at)}} />
            </View>
          ))}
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
  sleep: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: color.outline,
    backgroundColor: color.surface,
  },
  prayer: {backgroundColor: color.sage},
  other: {
    justifyContent: 'flex-start',
    borderWidth: 1,
    borderColor: color.sunken,
    backgroundColor: color.border,
  },
  name: {flexShrink: 1, paddingHorizontal: space.xs},
  own: {top: 6, bottom: 6, minWidth: 6},
  upper: {paddingBottom: TOUCH / 2},
  lower: {top: TOUCH / 2, bottom: 0},
  ownName: {paddingRight: space.xs, color: ON_PROJECT},
  grip: {
    position: 'absolute',
    right: 4,
    top: '28%',
    bottom: '28%',
    width: 2,
    borderRadius: 1,
    backgroundColor: ON_PROJECT,
  },
  line: {
    position: 'absolute',
    top: -2,
    bottom: -4,
    width: 2,
    marginLeft: -1,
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
  axis: {marginTop: space.xs},
  labelRow: {position: 'absolute', left: 0, right: 0, flexDirection: 'row'},
}));
