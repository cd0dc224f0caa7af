import {PRAYERS, perPrayer, type IsoDate} from '../../model/basics';
import type {TimetableDay} from '../../model/mosque';
import type {OwnRules} from '../../model/ownTimes';
import {FRIDAY, clockToMinutes, weekdayOf} from '../time/dates';
import {JUMUAH, type Column} from './cells';
import {clockNear, splitClocks} from './clock';
import {cellByRule, readRules, ruleOn} from './rules';

export const columnOfRule = (name: keyof OwnRules): Column =>
  name === 'jumuah' ? JUMUAH : {prayer: name, kind: 'iqama'};

export const RULE_NAMES = [...PRAYERS, 'jumuah'] as const;

export const unclearRules = (typed: OwnRules) =>
  RULE_NAMES.filter(name => !readRules(typed[name], columnOfRule(name)));

/**
 * Gives a function that lays the rules over a day. It does not ask whether a
 * fixed time fits that day's adhans.
 */
export function layRules(typed: OwnRules) {
  const read = (name: keyof OwnRules) =>
    readRules(typed[name], columnOfRule(name)) ?? [];
  const rules = {...perPrayer(read), jumuah: read('jumuah')};

  function timesBy(name: keyof OwnRules, date: IsoDate, adhan: string) {
    const rule = ruleOn(rules[name], date);
    if (!rule) {
      return undefined;
    }
    const cell = cellByRule(rule, adhan);
    return (name === 'jumuah' ? splitClocks(cell) : [cell]).flatMap(
      text => clockNear(text, clockToMinutes(adhan)) ?? [],
    );
  }

  return (day: TimetableDay): TimetableDay => {
    const prayers = perPrayer(prayer => {
      const {adhan} = day[prayer];
      const times = timesBy(prayer, day.date, adhan);
      return times ? {adhan, iqama: times[0]} : day[prayer];
    });
    const sittings =
      weekdayOf(day.date) === FRIDAY
        ? timesBy('jumuah', day.date, day.dhuhr.adhan)
        : undefined;
    return {...day, ...prayers, jumuah: sittings ?? day.jumuah};
  };
}
