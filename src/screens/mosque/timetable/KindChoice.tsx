import {Segmented} from '../../../components/forms/Segmented';
import {TIME_KINDS, type TimeKind} from '../../../domain/timetable/cells';
import {useTranslation} from '../../../i18n/useTranslation';

interface KindChoiceProps {
  label: string;
  value: TimeKind;
  onChange(kind: TimeKind): void;
}

export function KindChoice(props: KindChoiceProps) {
  const {t} = useTranslation();
  const options = TIME_KINDS.map(value => ({
    value,
    label: t(`timetable.kind.${value}`),
  }));
  return <Segmented {...props} options={options} />;
}
