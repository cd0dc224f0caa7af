import {StyleSheet, View} from 'react-native';
import {useCompact, useCramped} from '../../hooks/useCompact';
import {useTranslation} from '../../i18n/useTranslation';
import type {Priority} from '../../model/task';
import {space, usePalette, type Tone, TOUCH} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon} from '../basics/Icon';
import {Touch} from '../basics/Touch';

export interface RowWordsProps {
  title: string;
  done?: boolean;
  time?: string;
  endTime?: string;
  overdue?: boolean;
  priority?: Priority;
  /** The line under the title. */
  detail: string;
  warning?: string | null;
  /** Shows the warning in red: a prayer has no time. */
  grave?: boolean;
  /** The project's colour. */
  color?: string;
}

const FLAG_TONES: Record<Priority, Tone> = {
  none: 'muted',
  low: 'muted',
  medium: 'warning',
  high: 'error',
};

/** The widths that the title cannot use. */
const MARGINS = 62;
const TIMES = 50;

/** The tappable part of a row: its times, its title and what to know of it. */
export function RowWords({
  title,
  done,
  time,
  endTime,
  overdue,
  priority = 'none',
  detail,
  warning,
  grave,
  color,
  controls = 1,
  onPress,
  onLongPress,
}: RowWordsProps & {
  /** How many stand side by side at the row's end. */
  controls?: number;
  onPress(): void;
  onLongPress?(): void;
}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const compact = useCompact();
  const cramped = useCramped();
  const late = overdue ? t('today.overdue') : '';
  const flag = priority === 'none' ? '' : t(`priority.${priority}`);
  const span = compact && time ? [time, endTime].filter(Boolean).join('–') : '';
  const facts = [flag, detail].filter(Boolean).join(' · ');
  const warningTone = grave ? 'error' : 'warning';
  const spoken = [
    time ? `${time} ${title}` : title,
    endTime && t('today.until', {time: endTime}),
    late,
    facts,
    warning,
  ];

  return (
    <Touch
      aria-label={time && spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.main}>
      {time && !compact ? (
        <View style={styles.times}>
          <AppText
            variant={late ? 'smallStrong' : 'small'}
            tone={late ? 'warning' : 'heading'}>
            {time}
          </AppText>
          {endTime ? (
            <AppText variant="small" tone="muted">
              {endTime}
            </AppText>
          ) : null}
        </View>
      ) : null}
      <View style={[styles.bar, {backgroundColor: color ?? palette.outline}]} />
      <View style={styles.words}>
        <AppText
          variant="strong"
          tone={done ? 'muted' : 'heading'}
          numberOfLines={cramped ? 6 : 3}
          taken={(compact ? MARGINS : MARGINS + TIMES) + controls * TOUCH}
          style={done && styles.struck}>
          {title}
        </AppText>
        {span || late || facts ? (
          <AppText variant="small" tone="muted">
            {span && `${span}${late || facts ? ' · ' : ''}`}
            {late ? (
              <AppText variant="smallStrong" tone="warning">
                {late}
              </AppText>
            ) : null}
            {late && facts && ' · '}
            {flag ? (
              <Icon name="flag" size={14} tone={FLAG_TONES[priority]} />
            ) : null}
            {flag ? `\u00A0${facts}` : facts}
          </AppText>
        ) : null}
        {warning ? (
          <AppText variant="captionStrong" tone={warningTone}>
            <Icon
              name={grave ? 'alert-circle' : 'alert-outline'}
              size={13}
              tone={warningTone}
            />{' '}
            {warning}
          </AppText>
        ) : null}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 7,
    paddingLeft: space.ms,
  },
  times: {minWidth: 40},
  bar: {width: 4, alignSelf: 'stretch', borderRadius: 2},
  words: {flex: 1},
  struck: {textDecorationLine: 'line-through'},
});
