import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
import {Button} from '../../components/basics/Button';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {Labelled} from '../../components/forms/Labelled';
import {OptionRow} from '../../components/forms/OptionRow';
import {Sheet} from '../../components/sheets/Sheet';
import {firstOpenDate, runningPauses} from '../../domain/practices/days';
import {dateRange} from '../../domain/time/dates';
import {useDayName} from '../../hooks/useDayName';
import {useTranslation} from '../../i18n/useTranslation';
import {useRunningPauseRows} from '../../queries/practices';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {endPause, startPause} from '../../store/practices/pause';
import {selectToday} from '../../store/selectors';

interface StartSheetProps {
  onClose(): void;
}

function useRunningPause() {
  const {data} = useRunningPauseRows();
  return data && runningPauses(data)[0];
}

/** Says that a pause is running, and ends it. */
export function PauseBanner() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const pause = useRunningPause();
  return pause ? (
    <Banner
      text={t('pause.running', {date: format.date(pause.startDate, 'long')})}
      action={{label: t('pause.end'), onPress: () => dispatch(endPause())}}
    />
  ) : null;
}

function StartSheet({onClose}: StartSheetProps) {
  const {t} = useTranslation();
  const dayName = useDayName();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [since, setSince] = useState(today);
  return (
    <Sheet title={t('pause.title')} onClose={onClose}>
      <AppText>{t('pause.text')}</AppText>
      <Labelled label={t('pause.startDate')}>
        <ChipRow scrolls label={t('pause.startDate')}>
          {dateRange(firstOpenDate(today), today)
            .reverse()
            .map(date => (
              <Chip
                key={date}
                label={dayName(date)}
                selected={date === since}
                onPress={() => setSince(date)}
              />
            ))}
        </ChipRow>
      </Labelled>
      <Button
        label={t('pause.start')}
        onPress={() => {
          onClose();
          dispatch(startPause(since));
        }}
      />
    </Sheet>
  );
}

/** Offers a pause while none is running. */
export function PauseRow() {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return useRunningPause() ? null : (
    <>
      <OptionRow
        icon="pause-circle-outline"
        label={t('pause.title')}
        detail={t('pause.summary')}
        onPress={() => setOpen(true)}
      />
      {open && <StartSheet onClose={() => setOpen(false)} />}
    </>
  );
}
