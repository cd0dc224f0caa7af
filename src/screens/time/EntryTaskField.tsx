import {useState} from 'react';
import {useDayName} from '../../hooks/useDayName';
import {useTranslation} from '../../i18n/useTranslation';
import {useTasksToTime} from '../../queries/time';
import type {IsoDate} from '../../model/basics';
import type {Task} from '../../model/task';
import {AppText} from '../../components/basics/AppText';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {Labelled} from '../../components/forms/Labelled';
import {OptionRow} from '../../components/forms/OptionRow';
import {Pending} from '../../components/layout/Pending';
import {Sheet} from '../../components/sheets/Sheet';
import {TextField} from '../../components/forms/TextField';

interface EntryTaskFieldProps {
  /** The entry's date, whose tasks are offered first. */
  date: IsoDate;
  /** Empty while no task is chosen. */
  title: string;
  error: string | null;
  onChange(task: Task): void;
}

function TaskChooser({
  date,
  onChange,
  onClose,
}: Pick<EntryTaskFieldProps, 'date' | 'onChange'> & {onClose(): void}) {
  const {t} = useTranslation();
  const dayName = useDayName();
  const [text, setText] = useState('');
  const live = useTasksToTime(date, text);
  return (
    <Sheet title={t('time.chooseTask')} onClose={onClose}>
      <TextField
        label={t('time.findTask')}
        value={text}
        onChangeText={setText}
      />
      <Pending live={live} />
      {live.data?.length === 0 && (
        <AppText tone="muted">{t('time.noTasks')}</AppText>
      )}
      {live.data?.map(task => (
        <OptionRow
          key={task.id}
          label={task.title}
          detail={dayName(task.date)}
          onPress={() => {
            onClose();
            onChange(task);
          }}
        />
      ))}
    </Sheet>
  );
}

export function EntryTaskField({
  date,
  title,
  error,
  onChange,
}: EntryTaskFieldProps) {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <Labelled label={t('time.task')} error={error}>
      <ChipRow>
        <Chip
          look={title ? 'neutral' : 'action'}
          icon="checkbox-marked-circle-outline"
          label={title || t('time.chooseTask')}
          spoken={title ? `${t('time.task')}: ${title}` : undefined}
          onPress={() => setChoosing(true)}
        />
      </ChipRow>
      {choosing && (
        <TaskChooser
          date={date}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Labelled>
  );
}
