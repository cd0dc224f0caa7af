import {Segmented} from '../../../components/forms/Segmented';
import {useTranslation} from '../../../i18n/useTranslation';

const TENSES = ['coming', 'past'] as const;
export type Tense = (typeof TENSES)[number];

interface TenseChoiceProps {
  value: Tense;
  onChange(value: Tense): void;
}

/** Switches a finding's list between the days ahead and those that it counts. */
export function TenseChoice(props: TenseChoiceProps) {
  const {t} = useTranslation();
  return (
    <Segmented<Tense>
      {...props}
      label={t('insights.show')}
      options={TENSES.map(value => ({
        value,
        label: t(`insights.tense.${value}`),
      }))}
    />
  );
}
