import {useState} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {IconButton} from '../../../components/basics/IconButton';
import {Labelled} from '../../../components/forms/Labelled';
import {PickerSheet} from '../../../components/sheets/PickerSheet';
import {useStepperStyles} from '../../../components/forms/Stepper';
import {Touch} from '../../../components/basics/Touch';
import {STEP_MIN} from '../../../domain/tasks/timing';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import type {ClockTime} from '../../../model/basics';

interface TimeFieldProps {
  time: ClockTime;
  onPick(time: ClockTime): void;
  onStep(minutes: number): void;
  style: StyleProp<ViewStyle>;
}

export function TimeField({time, onPick, onStep, style}: TimeFieldProps) {
  const {t} = useTranslation();
  const styles = useStepperStyles();
  const shown = useFormat().clock(time);
  const [picking, setPicking] = useState(false);
  const label = t('editor.time');

  return (
    <Labelled label={label} style={style}>
      <View style={styles.box}>
        <IconButton
          icon="minus"
          size={20}
          tone="primary"
          label={t('common.less', {label})}
          onPress={() => onStep(-STEP_MIN)}
        />
        <Touch
          aria-label={`${label} ${shown}`}
          onPress={() => setPicking(true)}
          style={styles.middle}>
          <AppText variant="strong" tone="heading">
            {shown}
          </AppText>
        </Touch>
        <IconButton
          icon="plus"
          size={20}
          tone="primary"
          label={t('common.more', {label})}
          onPress={() => onStep(STEP_MIN)}
        />
      </View>
      {picking && (
        <PickerSheet
          mode="time"
          title={label}
          value={time}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}
