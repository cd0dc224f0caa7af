import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {followingPrayer} from '../../../domain/prayer/prayerDay';
import {firstOverrun} from '../../../domain/tasks/remedies';
import {useFormat} from '../../../hooks/useStore';
import type {Recurrence} from '../../../model/task';
import type {Planned} from '../usePlanned';
import {Verdict} from './Verdict';

interface ForecastProps {
  planned: Planned;
  recurrence: Recurrence;
}

/** It lays out up to a year of days, so it waits for a drag to pause. */
const PAUSE = 150;

/** Says when a series first stops fitting as the seasons move. */
export function Forecast({planned: {task, around}, recurrence}: ForecastProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [overrun, setOverrun] = useState<ReturnType<typeof firstOverrun>>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => setOverrun(around ? firstOverrun(task, recurrence, around) : null),
      PAUSE,
    );
    return () => clearTimeout(timer);
  }, [task, around, recurrence]);

  if (!overrun) {
    return null;
  }
  const prayer = t(`prayer.${followingPrayer(overrun.prayer)}`);
  return (
    <Verdict
      kind="note"
      text={t('preview.forecast', {
        prayer,
        date: format.date(overrun.date, 'long'),
      })}
    />
  );
}
