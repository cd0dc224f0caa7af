import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {followingPrayer} from '../../../domain/prayer/prayerDay';
import {firstOverrun} from '../../../domain/tasks/remedies';
import {useFormat} from '../../../queries/useStore';
import type {Repeat} from '../../../model/repeat';
import type {Planned} from '../usePlanned';
import {Verdict} from './Verdict';

interface ForecastProps {
  planned: Planned;
  repeat: Repeat | null;
}

/** It lays out up to a year of days, so it waits for a drag to pause. */
const PAUSE = 150;

/** Says when a series first stops fitting as the seasons move. */
export function Forecast({planned: {task, around}, repeat}: ForecastProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [overrun, setOverrun] = useState<ReturnType<typeof firstOverrun>>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => setOverrun(around ? firstOverrun(task, repeat, around) : null),
      PAUSE,
    );
    return () => clearTimeout(timer);
  }, [task, around, repeat]);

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
