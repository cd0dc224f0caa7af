import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {OptionRow} from '../../components/forms/OptionRow';
import {PickerSheet} from '../../components/sheets/PickerSheet';
import {Sheet} from '../../components/sheets/Sheet';
import {pauseProblem} from '../../domain/practices/days';
import {useTranslation} from '../../i18n/useTranslation';
import type {Pause} from '../../model/worship';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {correctPause, deletePause} from '../../store/practices/pause';
import {selectToday} from '../../store/selectors';

interface PauseSheetProps {
  pause: Pause;
  onClose(): void;
}

const ENDS = ['startDate', 'endDate'] as const;

/** Corrects a pause's days, or deletes it. */
export function PauseSheet({pause, onClose}: PauseSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [draft, setDraft] = useState(pause);
  const [picking, setPicking] = useState<(typeof ENDS)[number] | null>(null);
  const problem = pauseProblem(draft, today);

  async function finish(action: ReturnType<typeof deletePause>) {
    if (await dispatch(action)) {
      onClose();
    }
  }

  return (
    <Sheet title={t('pause.correct')} onClose={onClose}>
      {ENDS.map(end => {
        const date = draft[end];
        return (
          <OptionRow
            key={end}
            icon="calendar"
            label={t(`pause.${end}`)}
            detail={date ? format.date(date, 'full') : t('pause.stillRunning')}
            onPress={() => setPicking(end)}
          />
        );
      })}
      {problem && <Banner kind="error" text={t(`pause.${problem}`)} />}
      <AppText variant="small" tone="muted">
        {t('pause.correctHint')}
      </AppText>
      <Button
        label={t('common.save')}
        disabled={problem !== null}
        onPress={() => finish(correctPause(draft))}
      />
      <Button
        look="danger"
        label={t('pause.delete')}
        onPress={() => finish(deletePause(pause.id))}
      />
      {picking && (
        <PickerSheet
          mode="date"
          title={t(`pause.${picking}`)}
          value={draft[picking] ?? today}
          onPick={date => setDraft({...draft, [picking]: date})}
          onClose={() => setPicking(null)}
        />
      )}
    </Sheet>
  );
}
