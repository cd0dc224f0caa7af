import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Button} from '../../../components/basics/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {TextField} from '../../../components/forms/TextField';
import {FRIDAY, weekdayOf} from '../../../domain/time/dates';
import {
  JUMUAH,
  TIME_KINDS,
  columnKey,
  type Column,
  type DraftRow,
} from '../../../domain/timetable/cells';
import {isError, type CellProblem} from '../../../domain/timetable/problems';
import {useCramped} from '../../../hooks/useCompact';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import {PRAYERS, type IsoDate} from '../../../model/basics';
import {space} from '../../../theme';
import {useProblemText} from './ProblemList';
import {useColumnName} from './useColumnName';

interface DaySheetProps {
  date: IsoDate;
  row: DraftRow;
  problems: CellProblem[];
  onChange(cells: DraftRow): void;
  onClose(): void;
}

export function DaySheet({
  date,
  row,
  problems,
  onChange,
  onClose,
}: DaySheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const nameOf = useColumnName();
  const textOf = useProblemText();
  const cramped = useCramped();
  const [typingIn, setTypingIn] = useState<string>();
  // A half-typed time is not a mistake yet.
  const shown = problems.filter(problem => columnKey(problem) !== typingIn);

  function type(key: string, text: string) {
    setTypingIn(key);
    onChange({[key]: text});
  }

  const field = (column: Column) =>
    ({
      'aria-label': nameOf(column),
      value: row[columnKey(column)] ?? '',
      onChangeText: (text: string) => type(columnKey(column), text),
      onBlur: () => setTypingIn(undefined),
      keyboardType: 'numbers-and-punctuation',
      autoCorrect: false,
      selectTextOnFocus: true,
      maxLength: 60,
    }) as const;

  const notesOn = (isOwn: (problem: CellProblem) => boolean) =>
    shown.filter(isOwn).map(problem => (
      <AppText
        key={problem.kind}
        aria-live="polite"
        variant="small"
        tone={isError(problem) ? 'error' : 'warning'}>
        {`${nameOf(problem)}: ${textOf(problem)}`}
      </AppText>
    ));

  return (
    <Sheet
      title={format.date(date, 'full')}
      subtitle={t('timetable.dayHint')}
      onClose={onClose}>
      {PRAYERS.map(prayer => (
        <View key={prayer} style={styles.prayer}>
          <AppText variant="strong" tone="heading">
            {t(`prayer.${prayer}`)}
          </AppText>
          <View style={cramped ? styles.prayer : styles.row}>
            {TIME_KINDS.map(kind => (
              <View key={kind} style={!cramped && styles.cell}>
                <TextField
                  {...field({prayer, kind})}
                  label={t(`timetable.kind.${kind}`)}
                />
              </View>
            ))}
          </View>
          {notesOn(each => each.prayer === prayer && each.kind !== 'jumuah')}
        </View>
      ))}
      {weekdayOf(date) === FRIDAY && (
        <TextField
          {...field(JUMUAH)}
          label={t('jumuah')}
          hint={t('timetable.jumuahHint')}
        />
      )}
      {notesOn(each => each.kind === 'jumuah')}
      <Button label={t('common.done')} onPress={onClose} />
      {Object.keys(row).length > 0 && (
        <Button
          look="danger"
          label={t('timetable.clearDay')}
          onPress={() => {
            onChange(
              Object.fromEntries(Object.keys(row).map(key => [key, ''])),
            );
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  prayer: {gap: space.xs},
  row: {flexDirection: 'row', gap: space.sm},
  cell: {flex: 1},
});
