import type {IsoDate} from '../../../model/basics';
import {addDays} from '../../time/dates';
import {vocabulary} from '../patterns';
import type {Recurrence} from '../types';
import {monthsLater} from './dayWords';

type Period = readonly [Recurrence, number];

const PERIODS = vocabulary<Period>([
  [['daily', 1], 'days? tage?n?'],
  [['weekly', 1], 'weeks? wks? wochen? wo\\.?'],
  [['weekly', 2], 'fortnights?'],
  [['monthly', 1], 'months? mths? monate?n?'],
  [['monthly', 3], 'quarters? quartale?'],
  [['monthly', 6], 'half[-_]?year halbe[ns]?_jahr halbjahr'],
  [['yearly', 1], 'years? yrs? jahre?n?'],
]);

export const PERIOD = PERIODS.any;

/** "3 fortnights" is 6 weeks. */
export function toPeriod(count: number, word?: string): Period {
  const [unit, size] = PERIODS.find(word) ?? ['daily', 1];
  return [unit, count * size];
}

export function periodLater(date: IsoDate, [unit, count]: Period): IsoDate {
  return unit === 'daily' || unit === 'weekly'
    ? addDays(date, count * (unit === 'daily' ? 1 : 7))
    : monthsLater(date, count * (unit === 'monthly' ? 1 : 12));
}
