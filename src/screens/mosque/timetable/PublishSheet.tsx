import {AppText} from '../../../components/basics/AppText';
import {Button} from '../../../components/basics/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {datesOfMonth} from '../../../domain/time/dates';
import {checkTable, type StandIn} from '../../../domain/timetable/tableEdit';
import {useSending} from '../../../hooks/useRequest';
import {useTranslation} from '../../../i18n/useTranslation';
import type {IsoDate} from '../../../model/basics';
import {useFormat} from '../../../queries/useStore';
import type {OpenTable} from '../../../store/mosque/timetable';
import {FailureBanner} from '../RequestState';
import {ProblemList} from './ProblemList';

interface PublishSheetProps {
  open: OpenTable;
  standIn?: StandIn;
  onOpenDay(date: IsoDate): void;
  onPublish(): Promise<void>;
  onClose(): void;
}

/** Errors stop publishing; warnings are shown and can be overruled. */
export function PublishSheet({
  open,
  standIn,
  onOpenDay,
  onPublish,
  onClose,
}: PublishSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {busy, failure, send} = useSending();
  const {errors, warnings, changedDates, changedDays, withdrawn, tidy} =
    checkTable(open, open.mosque, standIn);
  const months = [...new Set(changedDates.map(date => date.slice(0, 7)))];
  const empty = months.flatMap(datesOfMonth).filter(date => !tidy[date]).length;
  const ends = [...new Set([months[0], months.at(-1)])];
  const words = open.isOwn ? 'own' : 'mosque';
  const title = t(`timetable.${words}.publishTitle`, {
    month: ends
      .flatMap(each => (each ? format.date(`${each}-01`, 'month') : []))
      .join(' – '),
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
  const effects = [
    changedDays.length > 0 &&
      t(`timetable.${words}.publishText`, {count: changedDays.length}),
    withdrawn.length > 0 && t('timetable.withdrawn', {count: withdrawn.length}),
    empty > 0 && !open.isOwn && t('timetable.emptyDays', {count: empty}),
  ];
  return (
    <Sheet title={title} onClose={() => !busy && onClose()}>
      <AppText>{effects.filter(Boolean).join(' ')}</AppText>
      {warnings.length > 0 && (
        <AppText variant="strong" tone="warning">
          {t('timetable.lookAgain', {count: warnings.length})}
        </AppText>
      )}
      <ProblemList problems={warnings} onOpen={busy ? undefined : onOpenDay} />
      <FailureBanner failure={failure} />
      <Button
        label={t(
          `timetable.${words}.${warnings.length ? 'publishAnyway' : 'publish'}`,
        )}
        busy={busy}
        onPress={() => send(onPublish)}
      />
    </Sheet>
  );
}
