import {useEffect, useState} from 'react';
import {layoutInput} from '../../../domain/schedule/planDays';
import {isRule} from '../../../domain/series/recurrence';
import {forecastOf, type Forecast} from '../../../domain/tasks/forecast';
import type {Form} from '../form/createForm';
import {runWhileIdle} from './runWhileIdle';
import type {Planned} from './usePlanned';

/** What a later day of the series will bring. Empty until that is worked out. */
export function useForecast(
  form: Form,
  {task, schedule, rows, context}: Planned,
): Forecast {
  const [result, setResult] = useState<{key: string; forecast: Forecast}>();
  const key = JSON.stringify(schedule);
  useEffect(() => {
    if (schedule) {
      const series = {
        ...rows,
        task: rows.task.filter(isRule),
        checklistItem: [],
      };
      const steps = forecastOf(task, schedule, context.almanac, date =>
        layoutInput(series, date, context),
      );
      return runWhileIdle(form, steps, forecast => setResult({key, forecast}));
    }
  }, [form, key, task, schedule, rows, context]);
  return result?.key === key ? result.forecast : {};
}
