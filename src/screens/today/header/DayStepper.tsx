import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {IconButton} from '../../../components/basics/IconButton';
import {PickerSheet} from '../../../components/sheets/PickerSheet';
import {Touch} from '../../../components/basics/Touch';
import {addDays} from '../../../domain/time/dates';
import {useHijriName} from '../../../hooks/useHijriName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import type {IsoDate} from '../../../model/basics';

interface DayStepperProps {
  date: IsoDate;
  onChange(date: IsoDate): void;
}

export function DayStepper({date, onChange}: DayStepperProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const names = [format.date(date), useHijriName(date)];

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        size={20}
        tone="onHero"
        label={t('today.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touch
        accessibilityHint={t('today.pickDay')}
        onPress={() => setPicking(true)}
        style={styles.date}>
        <AppText variant="small" tone="onHero">
          {names.filter(Boolean).join(' · ')}
        </AppText>
      </Touch>
      <IconButton
        icon="chevron-right"
        size={20}
        tone="onHero"
        label={t('today.nextDay')}
        onPress={() => onChange(addDays(date, 1))}
      />
      {picking && (
        <PickerSheet
          mode="date"
          title={t('today.pickDay')}
          value={date}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -16,
    marginVertical: -6,
  },
  date: {flexShrink: 1, paddingVertical: 8},
});
