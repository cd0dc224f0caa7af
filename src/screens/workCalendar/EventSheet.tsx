import {AppText} from '../../components/basics/AppText';
import {OptionRow} from '../../components/forms/OptionRow';
import {Sheet} from '../../components/sheets/Sheet';
import {HOUR} from '../../domain/time/dates';
import {dateAt} from '../../domain/time/zones';
import {useTranslation} from '../../i18n/useTranslation';
import type {Instant} from '../../model/basics';
import type {CalendarEvent} from '../../model/workCalendar';
import {useAppDispatch, useFormat} from '../../queries/useStore';
import {setPrayDuring} from '../../store/workCalendar/prayDuring';

interface EventSheetProps {
  event: CalendarEvent;
  onClose(): void;
}

/** A work calendar's event, which can only be marked as no bar to prayer. */
export function EventSheet({event, onClose}: EventSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const {start, end, allDay, busy, canPrayDuring, seriesId} = event;

  const dayOf = (instant: Instant) =>
    format.date(dateAt(instant, format.timeZone));
  // An all-day event's midnights may be those of another zone.
  const inset = allDay ? 11 * HOUR : 0;
  const [first, last] = [dayOf(start + inset), dayOf(end - inset)];
  const lastDay = last === first ? '' : `${last} `;
  const when = allDay
    ? `${[...new Set([first, last])].join(' – ')} · ${t('workCalendar.allDay')}`
    : `${first} ${format.time(start)} – ${lastDay}${format.time(end)}`;

  const option = (scope: 'one' | 'series') => (
    <OptionRow
      icon={canPrayDuring ? 'calendar-lock' : 'mosque'}
      label={t(
        canPrayDuring ? 'workCalendar.cannotPray' : 'workCalendar.canPray',
      )}
      detail={seriesId ? t(`workCalendar.scope.${scope}`) : undefined}
      onPress={() => {
        onClose();
        dispatch(setPrayDuring(event, !canPrayDuring, scope));
      }}
    />
  );

  return (
    <Sheet
      title={event.title || t('workCalendar.untitled')}
      subtitle={when}
      onClose={onClose}>
      <AppText variant="label" tone="muted">
        {t(busy ? 'workCalendar.readOnly' : 'workCalendar.holdsNoTime')}
      </AppText>
      {busy && option('one')}
      {busy && seriesId !== null && option('series')}
    </Sheet>
  );
}
