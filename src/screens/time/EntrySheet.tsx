import {useState} from 'react';
import {HOUR, MINUTE} from '../../domain/time/dates';
import {clockAt, dateAt} from '../../domain/time/zones';
import {
  MAX_ENTRY_HOURS,
  countedSpan,
  isForgotten,
} from '../../domain/tracking/entries';
import {withEndTime, withStart} from '../../domain/tracking/correctTimes';
import {dayOf} from '../../domain/tracking/week';
import {useTranslation} from '../../i18n/useTranslation';
import {selectAlmanac, selectNow, selectZoneAt} from '../../store/selectors';
import {showToast} from '../../store/toast/slice';
import {Chip} from '../../components/forms/Chip';
import {useNightName} from './useMomentName';
import type {TitledEntry} from '../../queries/time';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
  useServices,
} from '../../queries/useStore';
import type {Instant, IsoDate} from '../../model/basics';
import {
  removeEntry,
  saveEntry,
  type EntryRefusal,
} from '../../store/tracking/entries';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {EntryTaskField} from './EntryTaskField';
import {MomentField} from './MomentField';
import {Sheet} from '../../components/sheets/Sheet';

interface EntrySheetProps {
  /** A new one has an empty `taskId` until its task is chosen. */
  entry: TitledEntry;
  /** Told of the day that the entry counts for. */
  onSaved?(date: IsoDate): void;
  onClose(): void;
}

/** Adds, corrects or deletes a time entry, or asks for a forgotten timer's end. */
export function EntrySheet({entry, onSaved, onClose}: EntrySheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const {now} = useServices();
  const nightName = useNightName();
  const almanac = useAppSelector(selectAlmanac);
  const minute = useAppSelector(selectNow);
  const zoneAt = useAppSelector(selectZoneAt);
  const isNew = entry.taskId === '';
  const [forgotten] = useState(() => isForgotten(entry, now()));
  const [opened] = useState(
    forgotten ? {...entry, end: entry.start + HOUR} : entry,
  );
  const [draft, setDraft] = useState(opened);
  const [refusal, setRefusal] = useState<EntryRefusal | null>(null);
  const [asking, setAsking] = useState<'discard' | 'delete' | null>(null);
  const {id, taskId, start, end} = draft;
  const counted = countedSpan(draft, minute);
  const zone = zoneAt(start);
  const day = dayOf(start, almanac, zone);
  const night = nightName(start, zone, day);

  function change(fields: Partial<TitledEntry>) {
    setRefusal(null);
    setDraft({...draft, ...fields});
  }

  function changeStart(next: Instant, part: 'date' | 'time') {
    change(withStart(draft, next, part, {now: now(), timeZone: zone}));
  }

  async function save() {
    const result = await dispatch(saveEntry({id, taskId, start, end}));
    if (result === true) {
      if (night) {
        dispatch(showToast({text: t('time.savedUnder', {night})}));
      }
      onSaved?.(day);
      onClose();
    } else if (result) {
      setRefusal(result);
    }
  }

  function refusalText(reason: EntryRefusal): string {
    if (reason.kind !== 'overlap') {
      return t(`time.refusal.${reason.kind}`, {hours: MAX_ENTRY_HOURS});
    }
    const {title, start: from, end: to} = reason.other;
    return t('time.refusal.overlap', {
      title,
      from: format.time(from),
      to: to === null ? t('time.running') : format.time(to),
    });
  }

  const title = forgotten
    ? t('time.forgotten.title')
    : t(isNew ? 'time.add' : 'time.correct');
  return (
    <Sheet
      title={title}
      onClose={() => (draft === opened ? onClose() : setAsking('discard'))}>
      {forgotten && <Banner kind="warning" text={t('time.forgotten.text')} />}
      <EntryTaskField
        date={day}
        title={draft.title || (taskId && t('time.deletedTask'))}
        error={refusal?.kind === 'noTask' ? refusalText(refusal) : null}
        onChange={task => change({taskId: task.id, title: task.title})}
      />
      <MomentField
        label={t('time.from')}
        value={start}
        hint={night ? t('time.countsAs', {night}) : undefined}
        onChange={changeStart}
      />
      {end !== null && (
        <MomentField
          timeOnly
          label={t('time.to')}
          value={end}
          hint={
            dateAt(end, zone) > dateAt(start, zone)
              ? format.date(dateAt(end, zone))
              : undefined
          }
          onChange={next =>
            change(
              withEndTime(draft, clockAt(next, zoneAt(next)), zoneAt(next)),
            )
          }>
          {forgotten && minute - start < MAX_ENTRY_HOURS * HOUR && (
            <Chip
              look="action"
              label={t('time.untilNow')}
              onPress={() => change({end: now()})}
            />
          )}
        </MomentField>
      )}
      {refusal && refusal.kind !== 'noTask' ? (
        <Banner kind="error" text={refusalText(refusal)} />
      ) : (
        <AppText variant="label" tone="muted" aria-live="polite">
          {t('time.length', {
            duration: format.duration((counted.end - counted.start) / MINUTE),
          })}
        </AppText>
      )}
      <Button label={t('common.save')} onPress={save} />
      {!isNew && (
        <Button
          look="danger"
          label={t('time.delete')}
          onPress={() => setAsking('delete')}
        />
      )}
      {asking && (
        <ConfirmSheet
          danger
          title={t(`time.confirm.${asking}`)}
          confirmLabel={t(
            asking === 'delete' ? 'common.delete' : 'time.discard',
          )}
          onClose={() => setAsking(null)}
          onConfirm={() => {
            if (asking === 'delete') {
              dispatch(removeEntry(entry));
            }
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
