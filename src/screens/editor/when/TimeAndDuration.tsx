import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Stepper} from '../../../components/forms/Stepper';
import {momentOf} from '../../../domain/schedule/anchors';
import {hasOffset} from '../../../domain/tasks/draft';
import {
  STEP_MIN,
  atTime,
  pointsOf,
  steppedBy,
} from '../../../domain/tasks/timing';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import {TASK_LIMITS} from '../../../model/task';
import {useFormat} from '../../../queries/useStore';
import {space} from '../../../theme';
import {useField} from '../form/useField';
import {ChoiceHeading} from './ChoiceHeading';
import {TimeField} from './TimeField';
import type {WhenProps} from './whenProps';

const DURATIONS = [10, 15, 30, 45, 60, 90, 120, 180];
const COLUMN_WIDTH = 164;

/** The offset or the clock time that the mode needs, and the duration. */
export function TimeAndDuration({form, placing, almanac}: WhenProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {fontScale} = useWindowDimensions();
  const badOffset = useField(form, ({state}) => state.invalid.offsetMin);
  const badDuration = useField(form, ({state}) => state.invalid.durationMin);
  const {anchorMode, anchorPrayer, anchorPoint, fixedTime, date, later} =
    placing;
  const day = almanac(date);
  const prayer = usePrayerName()(day.windows[anchorPrayer]);
  const moment = t(`when.moments.${anchorPoint}`, {prayer});
  const side = anchorMode === 'before' ? 'before' : 'offset';
  const column = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: COLUMN_WIDTH * fontScale,
  };

  const minutesField = (field: 'offsetMin' | 'durationMin') => ({
    value: placing[field],
    step: STEP_MIN,
    display: format.duration,
    onChange: (minutes: number) => form.change({[field]: minutes}),
    onInvalid: (text: string | null) =>
      form.update({invalid: {...form.get().state.invalid, [field]: text}}),
    inputRef: (input: {focus(): void} | null) => form.register(field, input),
    style: column,
  });

  return (
    <View style={styles.columns}>
      {hasOffset(placing) && (!later || badOffset !== null) && (
        <Stepper
          {...minutesField('offsetMin')}
          label={t(`when.minutes.${side}`, {moment})}
          heading={
            <ChoiceHeading
              label={t(`when.sides.${side}`)}
              chosen={t(`when.points.${anchorPoint}`)}
              title={t('when.countFrom')}
              options={pointsOf(anchorPrayer).map(value => ({
                value,
                label: t(`when.pointNames.${value}`),
                detail: format.time(
                  momentOf(day, {anchorPrayer, anchorPoint: value}),
                  day.timeZone,
                ),
              }))}
              value={anchorPoint}
              onChoose={point => form.change({anchorPoint: point})}
            />
          }
          invalidText={badOffset}
          min={0}
          max={TASK_LIMITS.offsetMin}
        />
      )}
      {anchorMode === 'fixed' && fixedTime && !later && (
        <TimeField
          time={fixedTime}
          onPick={time => form.change(atTime(placing, time, almanac))}
          onStep={minutes => form.change(steppedBy({date, fixedTime}, minutes))}
          style={column}
        />
      )}
      <Stepper
        {...minutesField('durationMin')}
        label={t('editor.duration')}
        heading={
          <ChoiceHeading
            label={t('editor.duration')}
            title={t('editor.usualDurations')}
            options={DURATIONS.map(value => ({
              value,
              label: format.duration(value),
            }))}
            value={placing.durationMin}
            onChoose={durationMin => form.change({durationMin})}
          />
        }
        invalidText={badDuration}
        min={TASK_LIMITS.minDuration}
        max={TASK_LIMITS.maxDuration}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.lg,
  },
});
