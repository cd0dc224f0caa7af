import type {TimetableDay} from '../../model/mosque';
import {NO_RULES, type OwnRules} from '../../model/ownTimes';
import {checkOrder} from './checkOrder';
import {columnOfRule, layRules} from './ownRules';

/**
 * What a rule gives on the first of these days, or for Jumu'ah the first Friday,
 * and the first day on which it falls outside its prayer.
 */
export function previewRule(
  name: keyof OwnRules,
  text: string,
  days: readonly TimetableDay[],
) {
  const {prayer, kind} = columnOfRule(name);
  const ruled = text ? days.map(layRules({...NO_RULES, [name]: text})) : [];
  const problem = checkOrder(ruled).find(
    each => each.prayer === prayer && each.kind === kind,
  );
  const iqama = ruled[0]?.[prayer].iqama;
  return {
    adhan: days[0]?.[prayer].adhan ?? '',
    times:
      name === 'jumuah'
        ? (ruled.find(day => day.jumuah?.length)?.jumuah ?? [])
        : [iqama ?? []].flat(),
    misfit: ruled.find(day => day.date === problem?.date),
  };
}
