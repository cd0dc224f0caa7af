import {useState} from 'react';
import type {Glyph} from '../../components/basics/Icon';
import {ListRow} from '../../components/lists/ListRow';
import {ChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';

interface LeadRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  choices: number[];
  /** Minutes, or null for no reminder. */
  value: number | null;
  disabled?: boolean;
  onChange(value: number | null): void;
}

/** A setting for how long before something its reminder comes. */
export function LeadRow(props: LeadRowProps) {
  const {subtitle, choices, value, onChange, ...row} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);

  function nameOf(minutes: number | null) {
    if (minutes === null) {
      return t('reminders.off');
    }
    return minutes === 0
      ? t('reminders.atStart')
      : t('reminders.earlier', {duration: format.duration(minutes)});
  }

  return (
    <>
      <ListRow
        {...row}
        detail={nameOf(value)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={row.title}
          subtitle={subtitle}
          options={[null, ...choices].map(minutes => ({
            value: minutes,
            label: nameOf(minutes),
          }))}
          value={value}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
