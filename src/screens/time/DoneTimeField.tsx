import {useState} from 'react';
import {Chip} from '../../components/forms/Chip';
import {useTranslation} from '../../i18n/useTranslation';
import type {Instant} from '../../model/basics';
import {useDoneTime} from '../../queries/time';
import {useAppDispatch, useServices} from '../../queries/useStore';
import {correctDoneTime} from '../../store/tracking/doneTime';
import {MomentField} from './MomentField';

interface DoneTimeFieldProps {
  taskId: string;
}

/** When a finished task counts as done. A correction is stored at once. */
export function DoneTimeField({taskId}: DoneTimeFieldProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {now} = useServices();
  const done = useDoneTime(taskId);
  // A time in the future stays on screen, so that its date can be mended next.
  const [refused, setRefused] = useState<Instant | null>(null);
  if (!done) {
    return null;
  }

  function correct(at: Instant | null) {
    const future = at !== null && at > now();
    setRefused(future ? at : null);
    if (!future) {
      dispatch(correctDoneTime(taskId, at));
    }
  }

  return (
    <MomentField
      label={t('time.done.label')}
      value={refused ?? done.at}
      error={refused === null ? null : t('time.refusal.future')}
      onChange={correct}>
      {done.corrected && (
        <Chip
          look="action"
          label={t('time.done.reset')}
          onPress={() => correct(null)}
        />
      )}
    </MomentField>
  );
}
