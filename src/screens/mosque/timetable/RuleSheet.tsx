import {useState} from 'react';
import {Banner} from '../../../components/basics/Banner';
import {Button} from '../../../components/basics/Button';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {Labelled} from '../../../components/forms/Labelled';
import {Sheet} from '../../../components/sheets/Sheet';
import {TextField} from '../../../components/forms/TextField';
import {
  JUMUAH,
  columnKey,
  type Column,
  type Draft,
  type TimeKind,
} from '../../../domain/timetable/cells';
import {fillByRule} from '../../../domain/timetable/fill';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import {PRAYERS, type Prayer} from '../../../model/basics';
import type {OpenTable} from '../../../store/mosque/timetable';
import {KindChoice} from './KindChoice';
import {useColumnName} from './useColumnName';

interface RuleSheetProps {
  open: OpenTable;
  month: string;
  onFill(draft: Draft, kind: TimeKind): void;
  onClose(): void;
}

/** Stays open after a rule, since a month takes one for each prayer. */
export function RuleSheet({open, month, onFill, onClose}: RuleSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const nameOf = useColumnName();
  const [prayer, setPrayer] = useState<Prayer | 'jumuah'>('fajr');
  const [kind, setKind] = useState<TimeKind>('iqama');
  const [rule, setRule] = useState('');
  const [error, setError] = useState<string>();
  const [report, setReport] = useState<string>();
  const column: Column = prayer === 'jumuah' ? JUMUAH : {prayer, kind};

  function apply() {
    const {draft, mosque, since} = open;
    const filled = fillByRule(draft, column, rule, {...mosque, month, since});
    if ('refused' in filled) {
      setReport(undefined);
      setError(t(`timetable.refused.${filled.refused}`));
      return;
    }
    const [first = ''] = filled.dates;
    onFill(filled.draft, kind);
    setError(undefined);
    setReport(
      t('timetable.filled', {
        count: filled.dates.length,
        column: nameOf(column),
        date: format.date(first, 'short'),
        time: filled.draft[first]?.[columnKey(column)] ?? '–',
      }),
    );
  }

  return (
    <Sheet title={t('timetable.byRule')} onClose={onClose}>
      <Labelled label={t('timetable.whichColumn')}>
        <ChipRow label={t('timetable.whichColumn')}>
          {[...PRAYERS, 'jumuah' as const].map(each => (
            <Chip
              key={each}
              label={each === 'jumuah' ? t('jumuah') : t(`prayer.${each}`)}
              selected={each === prayer}
              onPress={() => setPrayer(each)}
            />
          ))}
        </ChipRow>
      </Labelled>
      {prayer !== 'jumuah' && (
        <KindChoice
          label={t('timetable.whichKind')}
          value={kind}
          onChange={setKind}
        />
      )}
      <TextField
        label={t('timetable.rule')}
        hint={t(
          prayer === 'jumuah' ? 'timetable.jumuahHint' : 'timetable.ruleHint',
        )}
        error={error}
        value={rule}
        onChangeText={setRule}
        onSubmitEditing={apply}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={500}
      />
      {report ? <Banner text={report} /> : null}
      <Button
        label={t('timetable.fill', {column: nameOf(column)})}
        onPress={apply}
      />
      <Button look="plain" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
