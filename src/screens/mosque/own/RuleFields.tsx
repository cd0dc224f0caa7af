import {TextField} from '../../../components/forms/TextField';
import {RULE_NAMES} from '../../../domain/timetable/ownRules';
import {previewRule} from '../../../domain/timetable/previewRule';
import {useTranslation} from '../../../i18n/useTranslation';
import {MAX_RULE_LENGTH, type OwnRules} from '../../../model/ownTimes';
import {useAppSelector, useFormat} from '../../../queries/useStore';
import {selectAdhansAhead} from '../../../store/mosque/ownTimes';
import {useColumnName} from '../timetable/useColumnName';

interface RuleFieldsProps {
  rules: OwnRules;
  /** The fields whose rules could not be read at the last Save. */
  unclear: (keyof OwnRules)[];
  onChange(name: keyof OwnRules, text: string): void;
  onSubmit(): void;
}

/** A rule for each prayer's iqama and for Jumu'ah, with what it gives. */
export function RuleFields({
  rules,
  unclear,
  onChange,
  onSubmit,
}: RuleFieldsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const nameOf = useColumnName();
  const days = useAppSelector(selectAdhansAhead);

  function hintOf(name: keyof OwnRules) {
    const {adhan, times, misfit} = previewRule(name, rules[name], days);
    const clocks = times.map(format.clock).join(', ');
    if (name === 'jumuah') {
      return misfit
        ? t('ownTimes.jumuahMisfit')
        : clocks || t('timetable.jumuahHint');
    }
    return [
      t(clocks ? 'ownTimes.preview' : 'ownTimes.adhanOnly', {
        adhan: format.clock(adhan),
        iqama: clocks,
      }),
      misfit &&
        t('ownTimes.misfit', {
          date: format.date(misfit.date, 'long'),
          adhan: format.clock(misfit[name].adhan),
        }),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return RULE_NAMES.map(name => (
    <TextField
      key={name}
      label={
        name === 'jumuah' ? t('jumuah') : nameOf({prayer: name, kind: 'iqama'})
      }
      hint={hintOf(name)}
      error={unclear.includes(name) ? t('ownTimes.badRule') : null}
      value={rules[name]}
      onChangeText={text => onChange(name, text)}
      onSubmitEditing={onSubmit}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_RULE_LENGTH}
    />
  ));
}
