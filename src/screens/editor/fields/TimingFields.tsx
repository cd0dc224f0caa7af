import {memo, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type TextInput,
} from 'react-native';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {PrayerStrip} from '../../../components/prayer/PrayerStrip';
import {Segmented} from '../../../components/forms/Segmented';
import {Stepper} from '../../../components/forms/Stepper';
import type {Almanac} from '../../../domain/prayer/prayerDay';
import {homeWindow} from '../../../domain/tasks/draft';
import {STEP_MIN, timingAt} from '../../../domain/tasks/remedies';
import {MINUTE} from '../../../domain/time/dates';
import {useFormat} from '../../../queries/useStore';
import type {Instant, Prayer} from '../../../model/basics';
import type {EditorState} from '../../../model/editorState';
import {ANCHOR_MODES, TASK_LIMITS, type AnchorMode} from '../../../model/task';
import {space} from '../../../theme';
import type {EditorActions} from '../useEditorState';
import type {Planned} from '../usePlanned';
import {TimeField} from './TimeField';

interface TimingFieldsProps {
  planned: Planned;
  almanac: Almanac;
  invalid: EditorState['invalid'];
  inputs: Record<keyof EditorState['invalid'], Ref<TextInput>>;
  actions: EditorActions;
}

const DURATIONS = [15, 30, 45, 60, 90, 120];
const QUARTER = 15 * MINUTE;
const COLUMN_WIDTH = 164;

export const TimingFields = memo(function Fields({
  planned: {task, outlook},
  almanac,
  invalid,
  inputs,
  actions,
}: TimingFieldsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {fontScale} = useWindowDimensions();
  const {change} = actions;
  const window = homeWindow(task, almanac);
  const day = almanac(window.date);
  const column = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: COLUMN_WIDTH * fontScale,
  };

  const appointmentFrom = (start: Instant) =>
    timingAt(
      {...task, anchorMode: 'fixed'},
      window,
      Math.ceil(start / QUARTER) * QUARTER,
      day.timeZone,
    );

  function choosePrayer(anchorPrayer: Prayer) {
    if (task.anchorMode !== 'fixed') {
      change({anchorPrayer});
    } else if (anchorPrayer !== window.prayer) {
      change(
        appointmentFrom(
          outlook?.layout.blocks[anchorPrayer].kept.end ??
            day.windows[anchorPrayer].adhan,
        ),
      );
    }
  }

  function chooseMode(anchorMode: AnchorMode) {
    if (anchorMode === task.anchorMode) {
      return;
    }
    change(
      anchorMode === 'fixed'
        ? appointmentFrom(outlook?.item.start ?? window.adhan)
        : {anchorMode, anchorPrayer: window.prayer, date: window.date},
    );
  }

  const minutesField = (field: keyof typeof invalid) => ({
    value: task[field],
    step: STEP_MIN,
    // Hours and minutes together would not fit between the buttons.
    display: (minutes: number) =>
      minutes % 60 ? t('unit.minutes', {minutes}) : format.duration(minutes),
    onChange: (minutes: number) => change({[field]: minutes}),
    invalidText: invalid[field],
    onInvalid: (text: string | null) => actions.setInvalid(field, text),
    inputRef: inputs[field],
    style: column,
  });

  return (
    <View style={styles.fields}>
      <PrayerStrip
        day={day}
        outlined={window.prayer}
        choiceLabel={t('editor.prayer')}
        onPress={choosePrayer}
      />
      <Segmented
        label={t('editor.mode')}
        options={ANCHOR_MODES.map(value => ({
          value,
          label: t(`editor.modes.${value}`),
        }))}
        value={task.anchorMode}
        onChange={chooseMode}
      />
      <View style={styles.numbers}>
        {task.anchorMode === 'offset' && (
          <Stepper
            {...minutesField('offsetMin')}
            label={t('editor.offset', {prayer: t(`prayer.${window.prayer}`)})}
            min={0}
            max={TASK_LIMITS.offsetMin}
          />
        )}
        {task.fixedTime && (
          <TimeField
            time={task.fixedTime}
            onChange={fixedTime => change({fixedTime})}
            style={column}
          />
        )}
        <Stepper
          {...minutesField('durationMin')}
          label={t('editor.duration')}
          min={TASK_LIMITS.minDuration}
          max={TASK_LIMITS.maxDuration}
        />
      </View>
      <View style={styles.presets}>
        <ChipRow scrolls label={t('editor.usualDurations')}>
          {DURATIONS.map(durationMin => (
            <Chip
              key={durationMin}
              label={format.duration(durationMin)}
              selected={durationMin === task.durationMin}
              onPress={() => change({durationMin})}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fields: {gap: space.ms},
  numbers: {flexDirection: 'row', flexWrap: 'wrap', gap: space.ms},
  presets: {marginVertical: -space.sm},
});
