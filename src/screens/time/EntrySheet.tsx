import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {HOUR, MINUTE} from '../../domain/time/dates';
import {dateAt} from '../../domain/time/zones';
import {
  FORGOTTEN_AFTER_HOURS,
  MAX_ENTRY_HOURS,
  countedSpan,
  isForgotten,
} from '../../domain/tracking/entries';
import type {TitledEntry} from '../../queries/time';
import {useAppDispatch, useFormat, useServices} from '../../queries/useStore';
import type {Instant} from '../../model/basics';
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
  onClose(): void;
}

/** Adds, corrects or deletes a time entry, or asks for a forgotten timer's end. */
export function EntrySheet({entry, onClose}: EntrySheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const {now} = useServices();
  const isNew = entry.taskId === '';
  const [forgotten] = useState(() => isForgotten(entry, now()));
  const [opened] = useState(
    forgotten ? {...entry, end: entry.start + HOUR} : entry,
  );
  const [draft, setDraft] = useState(opened);
  const [refusal, setRefusal] = useState<EntryRefusal | null>(null);
  const [asking, setAsking] = useState<'discard' | 'delete' | null>(null);
  const {id, taskId, start, end} = draft;
  const counted = countedSpan(draft, now());

  function change(fields: Partial<TitledEntry>) {
    setRefusal(null);
    setDraft({...draft, ...fields});
  }

  /** Another day takes the end along. */
  function changeStart(next: Instant, part: 'date' | 'time') {
    change({
      start: next,
      end: part === 'date' && end !== null ? end + next - start : end,
    });
  }

  async function save() {
    const result = await dispatch(
      saveEntry({id, taskId, start, end, keptTitle: null, forgottenAt: null}),
    );
    if (result === true) {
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
      {forgotten && (
        <Banner
          kind="warning"
          text={t('time.forgotten.text', {hours: FORGOTTEN_AFTER_HOURS})}
        />
      )}
      <EntryTaskField
        date={dateAt(start, format.timeZone)}
        title={draft.title}
        error={refusal?.kind === 'noTask' ? refusalText(refusal) : null}
        onChange={task => change({taskId: task.id, title: task.title})}
      />
      <MomentField
        label={t('time.from')}
        value={start}
        onChange={changeStart}
      />
      {end !== null && (
        <MomentField
          label={t('time.to')}
          value={end}
          onChange={next => change({end: next})}
        />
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
