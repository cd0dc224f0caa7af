import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {firstDates} from '../../../domain/series/recurrence';
import {scheduleOf} from '../../../domain/tasks/editorState';
import {useDayName} from '../../../hooks/useDayName';
import {describeRepeat} from '../../../i18n/describeRepeat';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppSelector, useFormat} from '../../../queries/useStore';
import {radius, space, themedStyles} from '../../../theme';
import type {Placing} from '../form/createForm';

interface RepeatSummaryProps {
  placing: Placing;
}

const DATES_SHOWN = 3;

/** The rule in plain words, and its next dates. */
export function RepeatSummary({placing}: RepeatSummaryProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const dayName = useDayName();
  const hijriShift = useAppSelector(state => state.settings.hijriShift);
  const {repeat, untilDate} = placing;
  const dates = repeat
    ? firstDates(scheduleOf(placing), DATES_SHOWN, hijriShift)
    : [];
  return (
    <View aria-live="polite" style={styles.summary}>
      <AppText variant="strong" tone="heading">
        {repeat ? describeRepeat(repeat, format, untilDate) : t('repeat.never')}
      </AppText>
      {dates.length > 0 && (
        <AppText variant="small" tone="label">
          {placing.later
            ? t('editor.later')
            : t('repeat.next', {dates: dates.map(dayName).join(' · ')})}
        </AppText>
      )}
      {repeat && dates.length === 0 && (
        <AppText role="alert" variant="small" tone="error">
          {t('repeat.noDate')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  summary: {
    padding: space.ms,
    borderRadius: radius.md,
    backgroundColor: color.tint,
  },
}));
