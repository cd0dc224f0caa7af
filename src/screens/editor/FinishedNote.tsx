import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/basics/Banner';
import {dateAt} from '../../domain/time/zones';
import {useAppDispatch, useFormat} from '../../queries/useStore';
import type {Instant} from '../../model/basics';
import {restoreTask} from '../../store/tasks/status';

interface FinishedNoteProps {
  id: string;
  at: Instant;
}

export function FinishedNote({id, at}: FinishedNoteProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const day = format.date(dateAt(at, format.timeZone), 'year');
  return (
    <Banner
      text={t('editor.finished', {day, time: format.time(at)})}
      action={{
        label: t('editor.reopen'),
        onPress: () => dispatch(restoreTask(id)),
      }}
    />
  );
}
