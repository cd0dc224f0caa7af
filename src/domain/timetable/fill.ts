import {perPrayer, type IsoDate} from '../../model/basics';
import {calculateDay, type DayInput} from '../prayer/calculate';
import {FRIDAY, datesOfMonth, weekdayOf} from '../time/dates';
import {clockAt} from '../time/zones';
import {
  columnKey,
  mergeDrafts,
  type Column,
  type Draft,
  type Site,
} from './cells';
import {isClock} from './clock';
import {draftOf, readDraft} from './readDraft';
import {cellByRule, readRules, ruleOn} from './rules';
import {pickDays} from './tableEdit';

/** A month of calculated adhans. */
export function calculatedDraft(
  month: string,
  input: Omit<DayInput, 'date'>,
): Draft {
  return draftOf(
    datesOfMonth(month).map(date => {
      const day = calculateDay({...input, date});
      const adhans = perPrayer(prayer => ({
        adhan: clockAt(day[prayer], input.timeZone),
      }));
      return {date, ...adhans};
    }),
  );
}

export type Filling =
  | {draft: Draft; dates: IsoDate[]}
  /** `needsAdhan`: the rule counts from an adhan that no day has yet. */
  | {refused: 'badRule' | 'needsAdhan' | 'noDays'};

/** Fills one column of a month. */
export function fillByRule(
  draft: Draft,
  column: Column,
  text: string,
  {month, since = '', ...site}: Site & {month: string; since?: IsoDate},
): Filling {
  const rules = readRules(text, column);
  if (!rules?.length) {
    return {refused: 'badRule'};
  }

  const ofMonth = pickDays(draft, date => date.startsWith(month));
  const {tidy} = readDraft(ofMonth, site);
  const key = columnKey(column);
  const changes: Draft = {};
  let covered = false;
  for (const date of datesOfMonth(month).filter(each => each >= since)) {
    const rule = ruleOn(rules, date);
    if (!rule || (column.kind === 'jumuah' && weekdayOf(date) !== FRIDAY)) {
      continue;
    }
    covered = true;
    const adhan = tidy[date]?.[columnKey({...column, kind: 'adhan'})] ?? '';
    if (typeof rule.value === 'string' || isClock(adhan)) {
      changes[date] = {[key]: cellByRule(rule, adhan)};
    }
  }

  const dates = Object.keys(changes);
  return dates.length > 0
    ? {
        draft: {
          ...draft,
          ...readDraft(mergeDrafts(ofMonth, changes), site).tidy,
        },
        dates,
      }
    : {refused: covered ? 'needsAdhan' : 'noDays'};
}
