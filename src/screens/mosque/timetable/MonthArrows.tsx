import {PeriodArrows} from '../../../components/layout/PeriodArrows';
import {addMonths} from '../../../domain/time/dates';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';

interface MonthArrowsProps {
  month: string;
  atStart?: boolean;
  onChange(month: string): void;
}

export function MonthArrows({month, atStart, onChange}: MonthArrowsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <PeriodArrows
      label={format.date(`${month}-01`, 'month')}
      previousLabel={t('timetable.previousMonth')}
      nextLabel={t('timetable.nextMonth')}
      atStart={atStart}
      onStep={step => onChange(addMonths(month, step))}
    />
  );
}
