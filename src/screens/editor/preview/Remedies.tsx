import {Chip, ChipRow} from '../../../components/forms/Chip';
import type {Forecast} from '../../../domain/tasks/forecast';
import {fits} from '../../../domain/tasks/preview';
import {
  isWorthShortening,
  remediesFor,
  type Remedy,
} from '../../../domain/tasks/remedies';
import {addDays} from '../../../domain/time/dates';
import {useDayName} from '../../../hooks/useDayName';
import {usePrayerNameOn} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import type {TaskDraft} from '../../../model/editorState';
import {useFormat} from '../../../queries/useStore';
import type {FieldProps} from '../form/useField';
import type {Planned} from './usePlanned';

interface RemediesProps extends FieldProps {
  planned: Planned;
  forecast: Forecast;
}

type Offer = [label: string, change: Partial<TaskDraft>];

export function Remedies({
  form,
  planned: {task, outlook, around},
  forecast: {noTime},
}: RemediesProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const nameOn = usePrayerNameOn();
  const remedies =
    task.status === 'done' || fits(outlook)
      ? []
      : remediesFor(task, outlook, around);

  function nameOf({kind, change, item, date}: Remedy) {
    const elsewhere =
      date !== task.date && (kind === 'start' || kind === 'window');
    return t(
      elsewhere ? `preview.remediesOn.${kind}` : `preview.remedies.${kind}`,
      {
        time: format.time(item.start, around.almanac(item.date).timeZone),
        duration: format.duration(change.durationMin ?? 0),
        prayer: nameOn(item.date, item.prayer),
        day: dayName(date),
      },
    );
  }

  function forLaterDays({
    date,
    longestMin,
  }: Required<Forecast>['noTime']): Offer[] {
    const untilDate = addDays(date, -1);
    const shorten: Offer = [
      t('preview.remedies.shorten', {duration: format.duration(longestMin)}),
      {durationMin: longestMin},
    ];
    return [
      ...(isWorthShortening(task, longestMin) ? [shorten] : []),
      [
        t('preview.remedies.end', {date: format.date(untilDate, 'short')}),
        {untilDate},
      ],
    ];
  }

  const offers =
    noTime && !outlook.past && !outlook.item?.noTimeFor.length
      ? forLaterDays(noTime)
      : remedies
          // An appointment has that way out as the checkbox just above.
          .filter(({kind}) => kind !== 'pray' || task.anchorMode !== 'fixed')
          .map((remedy): Offer => [nameOf(remedy), remedy.change]);
  return (
    offers.length > 0 && (
      <ChipRow>
        {offers.map(([label, change]) => (
          <Chip
            key={label}
            look="action"
            label={label}
            onPress={() => form.change(change)}
          />
        ))}
      </ChipRow>
    )
  );
}
