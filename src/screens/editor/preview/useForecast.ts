import {useEffect, useState} from 'react';
import {layoutInput} from '../../../domain/schedule/planDays';
import {isRule} from '../../../domain/series/recurrence';
import {forecastOf, type Forecast} from '../../../domain/tasks/forecast';
import type {Form} from '../form/createForm';
import type {Planned} from './usePlanned';

/** How long the form must rest before the work goes on. */
const REST_MS = 200;
const SLICE_MS = 6;

/** Works through `steps` in short slices, and stands back whenever the form changes. */
function runWhileIdle<T>(
  form: Form,
  steps: Generator<void, T>,
  onDone: (result: T) => void,
) {
  let timer = setTimeout(slice, REST_MS);
  const unsubscribe = form.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(slice, REST_MS);
  });

  function stop() {
    clearTimeout(timer);
    unsubscribe();
  }

  function slice() {
    const until = performance.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && performance.now() < until) {
      step = steps.next();
    }
    if (step.done) {
      stop();
      onDone(step.value);
    } else {
      timer = setTimeout(slice);
    }
  }
  return stop;
}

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
