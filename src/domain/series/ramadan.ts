import type {IsoDate} from '../../model/basics';
import {hijriDate} from '../time/hijri';

const RAMADAN = 8;
/** Converting a date is slow, and every rule asks about the same few. */
const known = new Map<IsoDate, boolean>();

export function isRamadan(date: IsoDate): boolean {
  const answer = known.get(date) ?? hijriDate(date, 0)?.month === RAMADAN;
  known.set(date, answer);
  return answer;
}
