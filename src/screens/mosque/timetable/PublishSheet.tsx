import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/basics/AppText';
import {Button} from '../../../components/basics/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {datesOfMonth} from '../../../domain/time/dates';
import type {MonthCheck} from '../../../domain/timetable/monthEdit';
import {useFormat} from '../../../queries/useStore';
import type {IsoDate} from '../../../model/basics';
import {FailureBanner} from '../RequestState';
import {useSending} from '../../../hooks/useRequest';
import {ProblemList} from './ProblemList';

interface PublishSheetProps {
  month: string;
  check: MonthCheck;
  onOpenDay(date: IsoDate): void;
  onPublish(): Promise<void>;
  onClose(): void;
}

/** Errors stop publishing; warnings are shown and can be overruled. */
export function PublishSheet({
  month,
  check: {errors, warnings, changedDays, tidy},
  onOpenDay,
  onPublish,
  onClose,
}: PublishSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {busy, failure, send} = useSending();
  const empty = datesOfMonth(month).filter(date => !tidy[date]).length;
  const title = t('timetable.publishTitle', {
    month: format.date(`${month}-01`, 'month'),
  });

  if (errors.length > 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <AppText role="alert">
          {t('timetable.fixFirst', {count: errors.length})}
        </AppText>
        <ProblemList problems={errors} onOpen={onOpenDay} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={() => !busy && onClose()}>
      <AppText>
        {t('timetable.publishText', {count: changedDays.length})}
        {empty > 0 && ` ${t('timetable.emptyDays', {count: empty})}`}
      </AppText>
      {warnings.length > 0 && (
        <AppText variant="strong" tone="warning">
          {t('timetable.lookAgain', {count: warnings.length})}
        </AppText>
      )}
      <ProblemList problems={warnings} onOpen={busy ? undefined : onOpenDay} />
      <FailureBanner failure={failure} />
      <Button
        label={t(
          warnings.length ? 'timetable.publishAnyway' : 'timetable.publish',
        )}
        busy={busy}
        onPress={() => send(onPublish)}
      />
    </Sheet>
  );
}
